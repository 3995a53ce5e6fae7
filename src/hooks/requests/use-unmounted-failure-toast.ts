import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/src/api/describe-failure";
import type { RequestFailure } from "@/src/api/request-failure";
import { useToast } from "@/src/hooks/use-toast";

/** Returns a function that shows a failed save as a toast if the vendor has left its screen. */
export function useUnmountedFailureToast() {
  const { t } = useTranslation();
  const showToast = useToast();
  const isMounted = useRef(true);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  return (failure: RequestFailure) => {
    if (isMounted.current) return;
    const reason = describeFailure(t, failure);
    showToast({ tone: "red", message: t("common.saveFailure", { reason }) });
  };
}
