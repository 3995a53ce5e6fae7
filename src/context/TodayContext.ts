import type { CalendarDate } from "@dawnstand/contract";
import { createContext } from "react";

/** Separate from `ClockContext`, so that its consumers do not re-render every minute. */
export const TodayContext = createContext<CalendarDate | null>(null);
