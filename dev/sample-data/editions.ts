import {
  addDays,
  countDaysBetween,
  getMonth,
  getMonthRange,
  getWeekdayIndex,
  type CalendarDate,
} from "@dawnstand/contract";
import { listDates, type LoadContext } from "./load-context.ts";
import { PUBLICATIONS, type Frequency, type Publication } from "./publications.ts";
import { getSeededId, getSeededInteger } from "./seeded-random.ts";

export interface Edition {
  id: string;
  publication: Publication;
  number: number;
  date: CalendarDate;
  /** The day before the next edition. */
  lastSaleDate: CalendarDate;
}

const NUMBERING_EPOCH = "2020-01-01";
const ANNOUNCED_DAY_COUNTS: Record<Frequency, number> = { daily: 7, weekly: 21, monthly: 62 };

/** Returns the periodical barcode 977 + `issn` (7 digits) + 00 + the EAN-13 check digit. */
export function createPeriodicalBarcode(issn: number): string {
  const digits = `977${issn}00`;
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3),
    0,
  );
  return `${digits}${(10 - (weightedSum % 10)) % 10}`;
}

function findRelease({ title, frequency }: Publication, date: CalendarDate) {
  const dayNumber = countDaysBetween(NUMBERING_EPOCH, date);
  const firstNumber = getSeededInteger(1, 300, title, "number");
  switch (frequency) {
    case "daily":
      return { number: firstNumber * 60 + dayNumber, lastSaleDate: date };
    case "weekly":
      if (getWeekdayIndex(date) !== getSeededInteger(0, 5, title, "weekday")) return null;
      return {
        number: firstNumber * 4 + Math.floor(dayNumber / 7),
        lastSaleDate: addDays(date, 6),
      };
    case "monthly": {
      const dayOfMonth = getSeededInteger(1, 28, title, "day");
      if (Number(date.slice(8)) !== dayOfMonth) return null;
      const month = getMonthRange(getMonth(date));
      const monthNumber = Math.round(countDaysBetween(NUMBERING_EPOCH, month.from) / 30.4375);
      return { number: firstNumber + monthNumber, lastSaleDate: addDays(month.to, dayOfMonth) };
    }
  }
}

export function listEditions({ distributor, firstDate, today }: LoadContext): Edition[] {
  return PUBLICATIONS.flatMap((publication) => {
    const lastDate = addDays(today, ANNOUNCED_DAY_COUNTS[publication.frequency]);
    return listDates(firstDate, lastDate).flatMap((date) => {
      const release = findRelease(publication, date);
      const id = getSeededId(distributor.id, publication.title, date);
      return release ? [{ id, publication, date, ...release }] : [];
    });
  });
}

function getKind(edition: Edition, today: CalendarDate) {
  if (edition.date > today) return "future";
  return edition.lastSaleDate < today ? "replacement" : "current";
}

export async function loadEditions(
  context: LoadContext,
  editions: Edition[],
  coverOrigin: string,
): Promise<void> {
  const { client, distributor, today } = context;
  const products = editions.map((edition) => {
    const { title, description, price } = edition.publication;
    return {
      id: edition.id,
      distributor_id: distributor.id,
      barcode: createPeriodicalBarcode(getSeededInteger(1_000_000, 9_999_999, title, "issn")),
      title,
      description,
      price,
      edition: edition.number,
      edition_date: edition.date,
      cover_url: `${coverOrigin}/covers/${encodeURIComponent(title)}/${edition.number}`,
      kind: getKind(edition, today),
      orderable: edition.lastSaleDate >= addDays(today, -21),
    };
  });
  await context.insertNewRows("products", products);
  await client.query(
    `UPDATE products SET kind = aged.kind, orderable = aged.orderable, cover_url = aged.cover_url
     FROM jsonb_populate_recordset(NULL::products, $1) aged
     WHERE aged.id = products.id AND (products.kind, products.orderable, products.cover_url)
       IS DISTINCT FROM (aged.kind, aged.orderable, aged.cover_url)`,
    [JSON.stringify(products)],
  );
}
