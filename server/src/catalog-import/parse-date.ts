import { type CalendarDate, dateSchema } from "@dawnstand/contract";
import { CellError } from "./errors.ts";

export const DATE_ORDERS = ["dmy", "mdy"] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const ORDER_ADVICE = "Pass --date-order dmy for day first, or --date-order mdy for month first.";

const MIDNIGHT_SUFFIX = /[ t](0?0:00(:00(\.0+)?)?z?|12:00(:00)? am)$/;
const YEAR_FIRST = /^(?<year>\d{4}) (?<month>\w+) (?<day>\d{1,2})$/;
const UNSEPARATED = /^(?<year>\d{4})(?<month>\d{2})(?<day>\d{2})$/;
const YEAR_LAST: Record<DateOrder, RegExp> = {
  dmy: /^(?<day>\d{1,2}) (?<month>\w+) (?<year>\d{2}|\d{4})$/,
  mdy: /^(?<month>\w+) (?<day>\d{1,2}) (?<year>\d{2}|\d{4})$/,
};
const TWO_DIGIT_YEAR = /^(?!\d{4})\w+ \w+ \d{2}$/;
const SERIAL_NUMBER = /^\d{5}( \d+)?$/;

const MONTH_NAMES = Array.from({ length: 12 }, (_, monthIndex) =>
  ["en", "es"].map((language) =>
    new Date(2000, monthIndex, 15).toLocaleString(language, { month: "long" }).toLowerCase(),
  ),
);

/** Returns the fields of a date in lower case, separated by single spaces. */
function normalizeDateText(text: string): string {
  return text
    .normalize("NFKC")
    .toLowerCase()
    .replace(MIDNIGHT_SUFFIX, "")
    .replace(/[\s/.,-]+/g, " ");
}

/** Returns 0 for text that is neither a number nor at least three letters of a month's name. */
function getMonthNumber(month: string): number {
  if (/^\d{1,2}$/.test(month)) return Number(month);
  if (month.length < 3) return 0;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(month))) + 1;
}

function readDate(fields: string, order: DateOrder): CalendarDate | undefined {
  const match =
    YEAR_FIRST.exec(fields) ?? UNSEPARATED.exec(fields) ?? YEAR_LAST[order].exec(fields);
  if (!match?.groups) return undefined;
  const { year = "", month = "", day = "" } = match.groups;
  const monthDigits = String(getMonthNumber(month)).padStart(2, "0");
  const fullYear = year.length === 2 ? `20${year}` : year;
  return dateSchema.safeParse(`${fullYear}-${monthDigits}-${day.padStart(2, "0")}`).data;
}

/** Returns the one order that the all-numeric dates of `cells` prove, or else both. */
function inferDateOrders(cells: readonly string[]): readonly DateOrder[] {
  const numericDates = [...new Set(cells)]
    .map(normalizeDateText)
    .filter((fields) => /^[\d ]+$/.test(fields));
  const provenOrders = new Set(
    numericDates.flatMap((fields) => {
      const validOrders = DATE_ORDERS.filter((order) => readDate(fields, order));
      return validOrders.length === 1 ? validOrders : [];
    }),
  );
  return provenOrders.size === 1 ? [...provenOrders] : DATE_ORDERS;
}

/** Returns the parser of a column of dates. Without `dateOrder`, its `cells` decide the order. */
export function createDateParser(
  cells: readonly string[],
  dateOrder: DateOrder | undefined,
): (text: string) => CalendarDate {
  const orders = dateOrder ? [dateOrder] : inferDateOrders(cells);
  return (text) => {
    const fields = normalizeDateText(text);
    if (SERIAL_NUMBER.test(fields)) {
      throw new CellError("is a spreadsheet's serial number. Format the column as dates.");
    }
    const [date, otherDate] = new Set(orders.flatMap((order) => readDate(fields, order) ?? []));
    if (!date) {
      throw new CellError(`is not a valid date as YYYY-MM-DD or in ${orders.join(" or ")} order.`);
    }
    if (otherDate) throw new CellError(`is either ${date} or ${otherDate}. ${ORDER_ADVICE}`);
    if (!dateOrder && TWO_DIGIT_YEAR.test(fields)) {
      throw new CellError(`has a two-digit year, which could be first or last. ${ORDER_ADVICE}`);
    }
    return date;
  };
}
