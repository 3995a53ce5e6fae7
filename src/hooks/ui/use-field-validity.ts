import { useCallback, useState } from "react";

/** Tracks whether any of a list's steppers holds invalid text. `reportValidity` is stable. */
export function useFieldValidity() {
  const [invalidCount, setInvalidCount] = useState(0);
  const reportValidity = useCallback(
    (isValid: boolean) => setInvalidCount((count) => count + (isValid ? -1 : 1)),
    [],
  );
  return { hasInvalidField: invalidCount > 0, reportValidity };
}
