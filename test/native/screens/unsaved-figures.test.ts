import { screen } from "@testing-library/react-native";
import { TRANSITION_TIMEOUT_MS } from "@/src/components/ui/AfterTransition";
import { addStockedStand } from "../../support/scenarios";
import {
  advanceTime,
  app,
  backOffice,
  getRow,
  getTexts,
  network,
  press,
  runPoll,
  typeText,
} from "../support/harness";
import { advanceDate } from "./steps/clock";
import { getRecordElement } from "./steps/queries";

const getCounterInput = () => getRecordElement("Garden Life", "record-counter-input");

let stand;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
  await app.signIn(stand.vendor);
  await press("today-record-day");
  await typeText(getCounterInput(), "3");
});

test("leaving asks first, and staying keeps the figures", async () => {
  await press("screen-back");
  await press("confirm-cancel");

  expect(getCounterInput()).toHaveDisplayValue("3");
});

test("discarding on leaving clears the figures", async () => {
  await press("screen-back");
  await press("confirm-accept");
  await press("today-record-day");

  expect(getCounterInput()).toHaveDisplayValue("0");
});

test("leaving asks nothing once the till has saved the figures of the covered screen", async () => {
  await press("record-till");
  await advanceTime(TRANSITION_TIMEOUT_MS);
  await press("confirm-accept");

  await press("tab-today");

  expect(screen.getByTestId("today-sales-total")).toBeOnTheScreen();
});

test("another day leads back to the unsaved figures", async () => {
  await press("record-date-yesterday");
  expect(getCounterInput()).toHaveDisplayValue("0");
  await press("record-unsaved-elsewhere");

  expect(getCounterInput()).toHaveDisplayValue("3");
});

test("after a restart, Today leads back to the unsaved figures", async () => {
  await app.restart();
  await press("task-unsaved-log");

  expect(getCounterInput()).toHaveDisplayValue("3");
});

test("at midnight the figures stay with the day that they were typed for", async () => {
  await network.enableAirplaneMode();
  await advanceDate(1);

  expect(screen.getByTestId("record-date-yesterday")).toBeChecked();
  expect(getCounterInput()).toHaveDisplayValue("3");
});

test("figures that missed the cutoff stay readable", async () => {
  await network.enableAirplaneMode();
  await advanceDate(2);

  expect(screen.getByTestId("record-unsaved-at-cutoff")).toBeOnTheScreen();
  expect(getCounterInput()).toHaveDisplayValue("3");
  expect(getTexts("record-total")).toEqual(["€0.00"]);
});

test("the till saves the figures before it adds to them", async () => {
  await press("record-till");
  await press("confirm-accept");
  await press(getRow("till-sell", "Garden Life"));

  expect(getRow("till-sell", "Garden Life")).toHaveTextContent(/4 sold/);
});

test("leaving from a screen above returns to the figures and asks", async () => {
  await typeText(getCounterInput(), "0");
  await press("record-date-yesterday");
  await typeText(getCounterInput(), "2");
  await press("record-till");
  await press("tab-today");
  await press("confirm-cancel");

  expect(getCounterInput()).toHaveDisplayValue("2");
});

test("signing out warns of the figures", async () => {
  await press("tab-more");
  await press("more-settings");
  await press("settings-sign-out");

  expect(screen.getByTestId("sign-out-unsaved")).toBeOnTheScreen();
});

test("a figure stored meanwhile shows beside the one that would replace it", async () => {
  await backOffice.addDailyLog(stand.pos, stand.magazine, { counter_sold: 7 });
  await runPoll();

  expect(screen.getByRole("img", { name: "Saving replaces 7" })).toBeOnTheScreen();
  expect(getCounterInput()).toHaveDisplayValue("3");
});
