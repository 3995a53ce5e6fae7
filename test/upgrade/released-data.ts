// `fixtures/` holds what the app and the server of commit 82cbe2a wrote in one run; its README lists
// the contents. A day locks and a form closes, so every date in it is moved to the present.
import assert from "node:assert/strict";
import { hash } from "node:crypto";
import { readFileSync } from "node:fs";
import { addDays, countDaysBetween, getMonth } from "@dawnstand/contract";
import { getTestDate, TEST_TIME_ZONE } from "../support/back-office.ts";

const DATE_OR_INSTANT = /\d{4}-\d\d-\d\d([T ][\d:.]+(?:Z|\+00(?::00)?))?/g;
const JSON_EPOCH_MS = /(?<=": )1\d{12}\b/g;

const readFixture = (name) => readFileSync(new URL(`fixtures/${name}`, import.meta.url), "utf8");

const recording = JSON.parse(readFixture("recording.json"));
const elapsedMs = Date.now() - Date.parse(recording.recordedAt);
const elapsedDayCount = countDaysBetween(recording.date, getTestDate());

/** It is about noon in both time zones, so an instant stays on its calendar date. */
function shiftTimes(text) {
  const shiftInstant = (instant) => new Date(Date.parse(instant) + elapsedMs).toISOString();
  return text
    .replace(DATE_OR_INSTANT, (match, time) =>
      time ? shiftInstant(match) : addDays(match, elapsedDayCount),
    )
    .replace(JSON_EPOCH_MS, (epochMs) => Number(epochMs) + elapsedMs)
    .replaceAll(recording.timeZone, TEST_TIME_ZONE);
}

/** The released server's `request_hash`. It shares no code with today's, which must still match. */
function hashRequest({ method, url, body }) {
  const sortedKeys = JSON.stringify(body)
    .match(/\w+(?=":)/g)
    .sort();
  return hash("sha256", JSON.stringify([method, url, body], sortedKeys));
}

/** The ids of the records that tests refer to, by name. */
export const { ids, token } = recording;
export const migrationHashes = JSON.parse(readFixture("migration-hashes.json"));
/** The `{key, method, url, body}` of each row of `idempotency_keys`. */
export const appliedRequests = JSON.parse(shiftTimes(JSON.stringify(recording.appliedRequests)));

/** Returns the SQL that inserts the released rows. A request's hash follows its shifted dates. */
export function readReleasedRows() {
  let sql = shiftTimes(readFixture("database.sql"));
  for (const [index, request] of recording.appliedRequests.entries()) {
    assert(sql.includes(hashRequest(request)), `database.sql has no hash of key ${request.key}`);
    sql = sql.replace(hashRequest(request), hashRequest(appliedRequests[index]));
  }
  // The first day of a month does not move by days. Every movement is dated today.
  return `${sql} UPDATE public.monthly_movement_totals SET month = '${getMonth(getTestDate())}-01';`;
}

/** Returns the phone's storage as `[key, text]` pairs. */
export function readReleasedStorage() {
  const values = JSON.parse(shiftTimes(readFixture("storage.json")));
  return Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
}
