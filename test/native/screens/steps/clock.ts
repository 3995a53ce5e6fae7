import { POLL_INTERVAL_MS } from "@/src/utils/requests/start-polling";
import { getTestInstant } from "../../../support/back-office";
import { advanceTime, network, typeText } from "../../support/harness";

const CLOCK_SAMPLE_INTERVAL_MS = 1000;
const SEARCH_DELAY_MS = 300;

/** Moves the phone's clock forward without running the timers of the days in between. */
export async function advanceDate(dayCount: number) {
  jest.setSystemTime(new Date(getTestInstant(dayCount)));
  await advanceTime(CLOCK_SAMPLE_INTERVAL_MS);
}

export const runNextPoll = () => advanceTime(POLL_INTERVAL_MS);

/** Ends a fault that netinfo never reported, so that only a poll can detect the recovery. */
export async function restoreApi() {
  await network.restore();
  await runNextPoll();
}

export const runSearchDebounce = () => advanceTime(SEARCH_DELAY_MS);

/** Types into a field that searches on the server, and runs its debounce. */
export async function typeSearchText(testId: string, text: string) {
  await typeText(testId, text);
  await runSearchDebounce();
}
