import { configureStore } from "@reduxjs/toolkit";
import { act, renderHook } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { ClockProvider } from "@/src/components/shell/ClockProvider";
import { useClock, useToday } from "@/src/hooks/use-clock";
import { synchronizeClock } from "@/src/store/clock";
import { rootReducer } from "@/src/store/root-reducer";

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-07T23:58:30Z") }));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

function renderWithClock(useValue) {
  const store = configureStore({ reducer: rootReducer });
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ClockProvider>{children}</ClockProvider>
    </Provider>
  );
  return { store, ...renderHook(useValue, { wrapper }) };
}

function listRenderedValues(useValue, durationMs) {
  const values = [];
  renderWithClock(() => values.push(useValue()));
  // One `act` for each second, since React would batch the renders of a longer one.
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) advanceTime(1000);
  return values;
}

test("useClock renders once a minute", () => {
  const clocks = listRenderedValues(useClock, MINUTE_MS);

  expect(clocks.map(({ now }) => now)).toEqual([
    new Date("2027-01-07T23:58:00Z"),
    new Date("2027-01-07T23:59:00Z"),
  ]);
});

test("useToday renders again only at midnight", () => {
  expect(listRenderedValues(useToday, 3 * MINUTE_MS)).toEqual(["2027-01-07", "2027-01-08"]);
});

test("a new clock offset applies before the next sample", () => {
  const { store, result } = renderWithClock(useToday);

  act(() => store.dispatch(synchronizeClock("2027-01-08T04:30:00Z", Date.now())));

  expect(result.current).toBe("2027-01-08");
});

test("all hooks share one timer", () => {
  const setIntervalSpy = jest.spyOn(globalThis, "setInterval");

  renderWithClock(() => [useClock(), useClock(), useToday(), useToday()]);

  expect(setIntervalSpy).toHaveBeenCalledTimes(1);
});
