import { dateSchema, type CalendarDate } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useToday } from "@/src/hooks/use-clock";
import type { EditDraft } from "@/src/store/record-day/edit-draft";
import { useUnsavedLogs } from "./use-unsaved-logs";

/** Holds the date of the log on screen. At midnight it follows today unless `draft` has edits. */
export function useLogDate(draft: EditDraft, posId: string) {
  const today = useToday();
  const params = useLocalSearchParams<{ date?: string }>();
  const [date, setDate] = useState<CalendarDate>(dateSchema.safeParse(params.date).data ?? today);
  const unsavedDates = useUnsavedLogs(draft)
    .filter((key) => key.pos_id === posId)
    .map((key) => key.date);

  const [previousToday, setPreviousToday] = useState(today);
  if (today !== previousToday) {
    setPreviousToday(today);
    if (date === previousToday && !unsavedDates.includes(date)) setDate(today);
  }

  return { date, setDate, unsavedDates };
}
