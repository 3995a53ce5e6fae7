import type { AppStore } from "./types";

/** A swipe back reveals a screen before it has the focus, so it catches up after this pause. */
export const COVERED_SCREEN_DELAY_MS = 1000;

export interface ScreenFocus {
  isFocused: () => boolean;
  /** Returns the function that removes `listener`. */
  addListener: (type: "focus", listener: () => void) => () => void;
}

/**
 * Returns `store` with a `subscribe` that is debounced while the screen is not focused. Covered
 * screens and other tabs stay mounted, and would otherwise render before every tap is painted.
 */
export function createScreenStore(store: AppStore, focus: ScreenFocus): AppStore {
  function subscribe(listener: () => void) {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function notifyListener() {
      clearTimeout(timer);
      listener();
    }

    const unsubscribe = store.subscribe(() => {
      if (focus.isFocused()) return notifyListener();
      clearTimeout(timer);
      timer = setTimeout(listener, COVERED_SCREEN_DELAY_MS);
    });
    const removeFocusListener = focus.addListener("focus", notifyListener);

    return () => {
      clearTimeout(timer);
      unsubscribe();
      removeFocusListener();
    };
  }

  return { ...store, subscribe };
}
