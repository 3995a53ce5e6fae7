// What a screen test imports. The clock is fake, and each awaited step runs the app until it is
// idle, so a test asserts with `getBy`. `findBy` and `waitFor` deliver no request.
export { app } from "./app";
export { backend, backOffice } from "./backend";
export { advanceTime, runPoll, settle } from "./clock";
export { allowConsoleError } from "./console-errors";
export { getRow, getRows, getText, getTexts, press, scrollTo, typeText } from "./elements";
export { network } from "./network";
export { getVisibleByType, phone } from "./phone";
