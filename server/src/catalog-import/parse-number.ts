import type { Money } from "@dawnstand/contract";
import { CellError } from "./errors.ts";

// The ranges of `numeric(10, 2)` and `integer`.
const MAX_PRICE = 99_999_999.99;
const MAX_EDITION_NUMBER = 2_147_483_647;

const PLAIN_NUMBER = /^(?=[.,]?\d)(?<units>\d*)(?:[.,](?<fraction>\d+))?$/;
const GROUPED_NUMBER =
  /^(?<units>[1-9]\d{0,2}(?<mark>[ .,'’])\d{3}(?:\k<mark>\d{3})*)(?:(?!\k<mark>)[.,](?<fraction>\d+))?$/;
const EXPONENT_NUMBER = /^(?<units>\d)(?:[.,](?<fraction>\d+))?e(?<exponent>[+-]?\d+)$/i;

/** Reads a decimal point or comma, thousands marks and an exponent. `1.500` is read as 1500. */
export function parseNumber(text: string): number {
  if (/^[-−]\d/.test(text)) throw new CellError("is negative.");
  const match = GROUPED_NUMBER.exec(text) ?? PLAIN_NUMBER.exec(text) ?? EXPONENT_NUMBER.exec(text);
  if (!match?.groups) throw new CellError("is not a number.");
  const { units = "", fraction = "", exponent = "0" } = match.groups;
  if (Number(exponent) > fraction.length) {
    throw new CellError(
      "has lost digits to scientific notation. Format the column as text and enter the value again.",
    );
  }
  return Number(`${units.replace(/\D/g, "")}.${fraction}e${exponent}`);
}

function createAmbiguousMarkError(): CellError {
  return new CellError(
    "has either three decimals or a thousands mark. Remove the mark, or the surplus decimals.",
  );
}

export function parseEditionNumber(text: string): number {
  const digits = text.normalize("NFKC");
  // Any other three digits are a whole number only after a thousands mark.
  if (/^[1-9]\d{0,2}[.,]000$/.test(digits)) throw createAmbiguousMarkError();
  const edition = parseNumber(digits);
  if (!Number.isInteger(edition)) throw new CellError("is not a whole number.");
  if (edition > MAX_EDITION_NUMBER) throw new CellError(`is above ${MAX_EDITION_NUMBER}.`);
  return edition;
}

function getCurrencySymbol(currency: string): string {
  const parts = new Intl.NumberFormat("en", {
    style: "currency",
    currency,
    currencyDisplay: "narrowSymbol",
  }).formatToParts(0);
  return parts.find((part) => part.type === "currency")?.value ?? currency;
}

/** Returns a parser that accepts the code or symbol of `currency`, and of no other, beside a price. */
export function createPriceParser(currency: string): (text: string) => Money {
  const symbol = getCurrencySymbol(currency);
  return (text) => {
    const digits = text.normalize("NFKC").replace(currency, "").replace(symbol, "").trim();
    if (/\p{Sc}/u.test(digits))
      throw new CellError(`is not in ${currency}, the distributor's currency.`);
    if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) throw createAmbiguousMarkError();
    const amount = parseNumber(digits);
    if (amount > MAX_PRICE) throw new CellError(`is above ${MAX_PRICE}.`);
    const price = amount.toFixed(2);
    if (Number(price) !== amount) throw new CellError("has more than two decimals.");
    return price;
  };
}
