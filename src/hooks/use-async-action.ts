import { useRef, useState } from "react";
import { parseFailure } from "@/src/api/request-failure";
import { useServices } from "@/src/context/ServicesContext";
import { playHaptic } from "@/src/utils/play-haptic";

/**
 * Tracks a flow of several requests or prompts, and ignores a call while one is running.
 * `action` resolves to an error code or null. A rejection is parsed as a request failure.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<string | null>,
) {
  const { logger } = useServices();
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [errorCode, setErrorCode] = useState<string | null>(null);

  async function runAction(...args: Args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorCode(null);
    const code = await action(...args).catch((error: unknown) => {
      // A request failure is a plain object, so an Error is unexpected.
      if (error instanceof Error) logger.logError("An action threw an exception.", error);
      return parseFailure(error).code;
    });
    if (code) playHaptic("error");
    isRunningRef.current = false;
    setIsRunning(false);
    setErrorCode(code);
  }

  return {
    start: (...args: Args) => void runAction(...args),
    isRunning,
    errorCode,
    clearError: () => setErrorCode(null),
  };
}
