import { RESOURCES } from "@dawnstand/contract";
import type { ChangeSummary } from "../http/index.ts";

/** `figures` counts the phones' sales, saves and marks; `marks` only the last of these. */
export const COUNTER_NAMES = ["figures", "marks", ...RESOURCES] as const;
export type CounterName = (typeof COUNTER_NAMES)[number];

const RADIX = 36;

export interface Marker extends Omit<ChangeSummary, "changeCount"> {
  /** In the order of `COUNTER_NAMES`. */
  counts: number[];
}

export function encodeMarker({ complaintVersion, epoch, newsTimeMs, counts }: Marker): string {
  const fields = [epoch, newsTimeMs, ...counts].map((value) => value.toString(RADIX));
  return [complaintVersion, ...fields].join(".");
}

/** A marker of version 1.0.0 is a complaint version alone. It gets an epoch that no database has. */
export function decodeMarker(text: string): Marker {
  const [complaintVersion, ...fields] = text.split(".");
  const [epoch = -1, newsTimeMs = 0, ...counts] = fields.map((field) => parseInt(field, RADIX));
  return { complaintVersion: Number(complaintVersion), epoch, newsTimeMs, counts };
}

export function getCount({ counts }: Marker, name: CounterName): number {
  return counts[COUNTER_NAMES.indexOf(name)] ?? 0;
}

/** Within an epoch no count falls, so an equal sum means that every count is equal. */
export function isMarkerCurrent(marker: Marker, summary: ChangeSummary): boolean {
  return (
    marker.complaintVersion === summary.complaintVersion &&
    marker.epoch === summary.epoch &&
    marker.newsTimeMs === summary.newsTimeMs &&
    marker.counts.reduce((sum, count) => sum + count, 0) === summary.changeCount
  );
}

/** Returns null when `previous` does not come from the history that led to `current`. */
export function listChangedCounters(previous: Marker, current: Marker): Set<CounterName> | null {
  const getIncrease = (name: CounterName) => getCount(current, name) - getCount(previous, name);
  if (previous.epoch !== current.epoch || COUNTER_NAMES.some((name) => getIncrease(name) < 0)) {
    return null;
  }
  const names = new Set(COUNTER_NAMES.filter((name) => getIncrease(name) > 0));
  if (previous.complaintVersion !== current.complaintVersion) names.add("subscriber-complaints");
  if (previous.newsTimeMs !== current.newsTimeMs) names.add("news");
  return names;
}
