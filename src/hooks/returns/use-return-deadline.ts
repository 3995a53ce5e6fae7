import { checkReturnDeadline } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { useClock } from "@/src/hooks/use-clock";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { Tone } from "@/src/theme";

interface DeadlineStatus {
  tone: Tone;
  description: string;
  /** Null once the deadline has passed. */
  timeLeft: string | null;
}

export function useReturnDeadline(deadline: string): DeadlineStatus {
  const { t } = useTranslation();
  const { formatDateTime, formatTimeLeft } = useFormatters();
  const clock = useClock();
  const values = { deadline: formatDateTime(deadline) };

  if (checkReturnDeadline(deadline, clock)) {
    return { tone: "red", description: t("returns.closedOn", values), timeLeft: null };
  }
  return {
    tone: "amber",
    description: t("returns.submitBy", values),
    timeLeft: formatTimeLeft(deadline, clock.now),
  };
}
