import { type Money, parseCents, serializeCents } from "../common/money.ts";

/** A BCP 47 locale, such as `es-AR`, and an ISO 4217 currency code. */
interface AmountFormat {
  readonly locale: string;
  readonly currency: string;
}

const formattersByKey = new Map<string, Intl.NumberFormat>();

function getCurrencyFormatter({ locale, currency }: AmountFormat, hasCents: boolean) {
  const key = `${locale} ${currency} ${hasCents}`;
  let formatter = formattersByKey.get(key);
  if (!formatter) {
    // A currency without a minor unit, such as CLP, would otherwise round the cents away.
    const precision = hasCents ? { minimumFractionDigits: 2 } : {};
    formatter = new Intl.NumberFormat(locale, { style: "currency", currency, ...precision });
    formattersByKey.set(key, formatter);
  }
  return formatter;
}

/**
 * Formats `amount` for display, exactly at any size. Hermes formats only floats, which lose digits
 * past 2^53, so Intl lays out a template of the same length and the real digits replace its own.
 */
export function formatAmount(amount: Money, format: AmountFormat): string {
  const cents = parseCents(amount);
  const digits = serializeCents(cents).replace(/\D/g, "");
  const template = Number(`${cents < 0n ? "-" : ""}${"1".repeat(digits.length - 2)}.111`);
  let digitIndex = 0;
  return getCurrencyFormatter(format, cents % 100n !== 0n)
    .format(template)
    .replace(/\p{Nd}/gu, () => digits[digitIndex++] ?? "0");
}
