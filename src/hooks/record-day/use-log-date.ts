import { dateSchema, type CalendarDate } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useToday } from "@/src/hooks/use-clock";
import { useUnsavedLogs } from "./use-unsaved-logs";

/** Holds the date that Record day shows. At midnight it follows today unless figures are unsaved. */
export function useLogDate(posId: string) {
  const today = useToday();
  const params = useLocalSearchParams<{ date?: string }>();
  const [date, setDate] = useState<CalendarDate>(dateSchema.safeParse(params.date).data ?? today);
  const unsavedDates = useUnsavedLogs()
    .filter((key) => key.pos_id === posId)
    .map((key) => key.date);

  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    if (date === previousToday && !unsavedDates.includes(date)) setDate(today);
  }

  return { date, setDate, unsavedDates };
}
