import { RESOURCES } from "@dawnstand/contract";
import type { ChangeSummary } from "../http/index.ts";

/** `figures` counts the phones' sales, saves and marks; `marks` only the last of these. */
export const COUNTER_NAMES = ["figures", "marks", ...RESOURCES] as const;
export type CounterName = (typeof COUNTER_NAMES)[number];

const RADIX = 36;

export interface Marker extends Omit<ChangeSummary, "changeCount"> {
  /** From `loadEditHorizon`. */
  editHorizon: number;
  /** In the order of `COUNTER_NAMES`. */
  counts: number[];
}

export function encodeMarker(marker: Marker): string {
  const { complaintVersion, epoch, newsTimeMs, editHorizon, counts } = marker;
  const fields = [epoch, newsTimeMs, editHorizon, ...counts].map((value) => value.toString(RADIX));
  return [complaintVersion, ...fields].join(".");
}

/** A marker of version 1.0.0 is a complaint version alone. It gets an epoch that no database has. */
export function decodeMarker(text: string): Marker {
  const [complaintVersion, ...fields] = text.split(".");
  const values = fields.map((field) => parseInt(field, RADIX));
  const [epoch = -1, newsTimeMs = 0, editHorizon = 0, ...counts] = values;
  return { complaintVersion: Number(complaintVersion), epoch, newsTimeMs, editHorizon, counts };
}

export function getCount({ counts }: Marker, name: CounterName): number {
  return counts[COUNTER_NAMES.indexOf(name)] ?? 0;
}

export function setCount(marker: Marker, name: CounterName, count: number): Marker {
  const counts = COUNTER_NAMES.map((other) => (other === name ? count : getCount(marker, other)));
  return { ...marker, counts };
}

/**
 * Within an epoch no count falls, so an equal sum means that every count is equal. The sum omits
 * `marks`, each of which `figures` counts too.
 */
export function isMarkerCurrent(marker: Marker, summary: ChangeSummary): boolean {
  const sum = marker.counts.reduce((total, count) => total + count, 0);
  return (
    marker.complaintVersion === summary.complaintVersion &&
    marker.epoch === summary.epoch &&
    marker.newsTimeMs === summary.newsTimeMs &&
    sum - getCount(marker, "marks") === summary.changeCount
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
