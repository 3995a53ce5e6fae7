import { configureStore } from "@reduxjs/toolkit";
import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { COVERED_SCREEN_DELAY_MS, createScreenStore } from "@/src/store/create-screen-store";

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function setUpScreen({ isFocused }) {
  const store = configureStore({ reducer: (actionCount = 0) => actionCount + 1 });
  const focusListeners = new Set();
  const screenStore = createScreenStore(store, {
    isFocused: () => isFocused,
    addListener(_type, focusListener) {
      focusListeners.add(focusListener);
      return () => focusListeners.delete(focusListener);
    },
  });
  const listener = vi.fn();
  return {
    listener,
    unsubscribe: screenStore.subscribe(listener),
    changeState: () => store.dispatch({ type: "changed" }),
    focusScreen: () => focusListeners.forEach((focusListener) => focusListener()),
  };
}

test("a focused screen is notified at once", () => {
  const { listener, changeState } = setUpScreen({ isFocused: true });
  changeState();
  expect(listener).toHaveBeenCalledOnce();
});

test("a covered screen is notified once, after the last change of a series", () => {
  const { listener, changeState } = setUpScreen({ isFocused: false });
  for (let index = 0; index < 3; index += 1) {
    changeState();
    vi.advanceTimersByTime(COVERED_SCREEN_DELAY_MS - 1);
  }
  expect(listener).not.toHaveBeenCalled();

  vi.advanceTimersByTime(1);
  expect(listener).toHaveBeenCalledOnce();
});

test("a covered screen is notified when it gains the focus", () => {
  const { listener, changeState, focusScreen } = setUpScreen({ isFocused: false });
  changeState();
  focusScreen();
  expect(listener).toHaveBeenCalledOnce();
});

test("unsubscribing cancels a pending notification", () => {
  const { listener, changeState, focusScreen, unsubscribe } = setUpScreen({ isFocused: false });
  changeState();
  unsubscribe();
  focusScreen();
  vi.runAllTimers();
  expect(listener).not.toHaveBeenCalled();
});
