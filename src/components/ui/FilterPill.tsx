import { useEffect, useEffectEvent, useState, type ComponentProps } from "react";
import { SearchPill } from "./SearchPill";

const FILTER_DELAY_MS = 50;

/**
 * A `SearchPill` that delays `onChangeText`, so that a keystroke is painted before its screen renders.
 * FlashList updates its layouts while it renders, which makes `useDeferredValue` unsafe.
 */
export function FilterPill({
  value,
  onChangeText,
  ...pillProps
}: ComponentProps<typeof SearchPill>) {
  /** Null once the parent has the typed text. */
  const [pendingText, setPendingText] = useState<string | null>(null);

  const reportText = useEffectEvent((text: string) => {
    setPendingText(null);
    onChangeText(text);
  });
  useEffect(() => {
    if (pendingText === null) return;
    const timer = setTimeout(() => reportText(pendingText), FILTER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [pendingText]);

  return <SearchPill {...pillProps} value={pendingText ?? value} onChangeText={setPendingText} />;
}
