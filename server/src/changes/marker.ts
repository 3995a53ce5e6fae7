import { RESOURCES } from "@dawnstand/contract";
import type { ChangeSummary } from "../http/index.ts";

/** `figures` counts the phones' sales, saves and marks; `marks` only the last of these. */
export const COUNTER_NAMES = ["figures", "marks", ...RESOURCES] as const;
export type CounterName = (typeof COUNTER_NAMES)[number];

const RADIX = 36;
/** The counts follow the summary's four fields and `editHorizon`. */
const FIGURES_FIELD_INDEX = 5;

export interface Marker extends Omit<ChangeSummary, "changeCount"> {
  /** A transaction id that is lower than that of every product edit yet to commit. */
  editHorizon: number;
  /** In the order of `COUNTER_NAMES`. */
  counts: number[];
}

const encodeNumbers = (values: number[]) => values.map((value) => value.toString(RADIX)).join(".");

/** A marker's text starts with its summary, so that an idle poll does not decode the counts. */
function encodeSummary(summary: ChangeSummary): string {
  const { complaintVersion, epoch, newsTimeMs, changeCount } = summary;
  return `${complaintVersion}.${encodeNumbers([epoch, newsTimeMs, changeCount])}.`;
}

export function encodeMarker(marker: Marker): string {
  const { editHorizon, counts } = marker;
  // The sum omits `marks`, each of which `figures` counts too.
  const changeCount = counts.reduce((total, count) => total + count, 0) - getCount(marker, "marks");
  return encodeSummary({ ...marker, changeCount }) + encodeNumbers([editHorizon, ...counts]);
}

/** A marker of version 1.0.0 is a complaint version alone. It gets an epoch that no database has. */
export function decodeMarker(text: string): Marker {
  const [complaintVersion, ...fields] = text.split(".");
  const values = fields.map((field) => parseInt(field, RADIX));
  const [epoch = -1, newsTimeMs = 0, , editHorizon = 0, ...counts] = values;
  return { complaintVersion: Number(complaintVersion), epoch, newsTimeMs, editHorizon, counts };
}

/** Decodes only the `complaintVersion`. */
export function decodeComplaintVersion(text: string): number {
  return parseInt(text, 10);
}

/** Decodes only the count of `figures`. */
export function decodeFigureVersion(text: string): number {
  return parseInt(text.split(".", FIGURES_FIELD_INDEX + 1)[FIGURES_FIELD_INDEX] ?? "0", RADIX);
}

export function getCount({ counts }: Marker, name: CounterName): number {
  return counts[COUNTER_NAMES.indexOf(name)] ?? 0;
}

export function setCount(marker: Marker, name: CounterName, count: number): Marker {
  const counts = COUNTER_NAMES.map((other) => (other === name ? count : getCount(marker, other)));
  return { ...marker, counts };
}

/** Within an epoch no count falls, so an equal sum means that every count is equal. */
export function isMarkerCurrent(text: string, summary: ChangeSummary): boolean {
  return text.startsWith(encodeSummary(summary));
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
