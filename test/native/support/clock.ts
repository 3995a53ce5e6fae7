import { act } from "@testing-library/react-native";
import { POLL_INTERVAL_MS } from "@/src/utils/requests/start-polling";
import { deliverRequests } from "./transport";

const STEP_MS = 50;
/** Outlasts the app's short delays: a filter's debounce and the outbox's first send. */
const IDLE_MS = 150;
const MAX_STEP_COUNT = 200;
const LONG_STEP_MS = 500;

/** Returns the number of requests that the step answered. */
async function runStep(durationMs: number) {
  const deliveredCount = await act(deliverRequests);
  await act(async () => jest.advanceTimersByTime(durationMs));
  return deliveredCount;
}

/** Calls `action`, then runs the app until it has sent no request for `IDLE_MS` of fake time. */
export async function settle(action?: () => unknown) {
  await act(async () => void action?.());
  let idleMs = 0;
  for (let stepCount = 0; idleMs < IDLE_MS; stepCount++) {
    if (stepCount === MAX_STEP_COUNT) {
      throw new Error(`The app still sends requests after ${MAX_STEP_COUNT * STEP_MS} ms.`);
    }
    idleMs = (await runStep(STEP_MS)) > 0 ? 0 : idleMs + STEP_MS;
  }
}

/** Runs the app, polls included, for `durationMs` of fake time, and then settles. */
export async function advanceTime(durationMs: number) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= LONG_STEP_MS) {
    await runStep(Math.min(remainingMs, LONG_STEP_MS));
  }
  await settle();
}

export const runPoll = () => advanceTime(POLL_INTERVAL_MS);

beforeEach(() => {
  // PostgreSQL's client and React's `act` need these three.
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });
});

afterEach(() => {
  jest.useRealTimers();
});
