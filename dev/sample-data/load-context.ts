import {
  addDays,
  countDaysBetween,
  getStartOfDay,
  getToday,
  type CalendarDate,
} from "@dawnstand/contract";
import { insertRows, type SqlClient } from "../postgres.ts";
import type { SampleDistributor } from "./accounts.ts";

const HISTORY_DAY_COUNT = 56;
const HOUR_MS = 60 * 60 * 1000;

export type LoadContext = ReturnType<typeof createLoadContext>;

export function createLoadContext(client: SqlClient, distributor: SampleDistributor, now: Date) {
  const today = getToday({ now, timeZone: distributor.time_zone });
  const getInstant = (date: CalendarDate, hour: number) =>
    new Date(getStartOfDay(date, distributor.time_zone).getTime() + hour * HOUR_MS);
  return {
    client,
    distributor,
    now,
    today,
    firstDate: addDays(today, -HISTORY_DAY_COUNT),
    getInstant,
    /** As `getInstant`, but never later than now. */
    getPastInstant: (date: CalendarDate, hour: number) =>
      new Date(Math.min(getInstant(date, hour).getTime(), now.getTime())),
    /** Returns the rows that were not there yet. Ids are seeded, so a second load adds nothing. */
    insertNewRows: <Row extends object>(table: string, rows: readonly Row[]) =>
      insertRows(client, table, rows, { skipExisting: true }),
  };
}

export function listDates(from: CalendarDate, to: CalendarDate): CalendarDate[] {
  return Array.from({ length: countDaysBetween(from, to) + 1 }, (_, index) => addDays(from, index));
}
