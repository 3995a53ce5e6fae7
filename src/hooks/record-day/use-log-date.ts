import { dateSchema, type CalendarDate } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import type { EditDraft } from "@/src/store/record-day/edit-draft";

/** Holds the date of the log on screen. At midnight it follows today unless `draft` has edits. */
export function useLogDate(draft: EditDraft, posId: string) {
  const today = useToday();
  const params = useLocalSearchParams<{ date?: string }>();
  const [date, setDate] = useState<CalendarDate>(dateSchema.safeParse(params.date).data ?? today);

  const [previousToday, setPreviousToday] = useState(today);
  // False except at midnight, so that a first edit does not render the screen.
  const keepsDate = useAppSelector(
    (state) =>
      today !== previousToday && draft.selectEdits(state, { pos_id: posId, date }).length > 0,
  );
  if (today !== previousToday) {
    setPreviousToday(today);
    if (date === previousToday && !keepsDate) setDate(today);
  }

  return { date, setDate };
}
