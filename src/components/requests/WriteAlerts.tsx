import { useTranslation } from "react-i18next";
import { useWriteSettlements } from "@/src/hooks/requests/use-write-settlements";
import { useToast } from "@/src/hooks/use-toast";

/** Tells the vendor, on any screen, what became of an online write. */
export function WriteAlerts() {
  const { t } = useTranslation();
  const showToast = useToast();

  useWriteSettlements(({ kind, saved }) => {
    const message = saved ? kind.describeSaved?.(t, saved) : kind.describeNotSaved?.(t);
    if (message) showToast({ tone: saved ? "green" : "red", message });
  });

  return null;
}
