import { type CalendarDate, formatAmount, type Language, type Money } from "@dawnstand/contract";
import type { LabelledValue } from "../pdf-layout.ts";
import { DOCUMENT_TEXT } from "./translations.ts";

/** Who a document is from and for, and how it is localised. It is cloned into a worker thread. */
export interface DocumentContext {
  language: Language;
  locale: string;
  currency: string;
  today: CalendarDate;
  distributorName: string;
  vendorId: string;
  vendorName: string;
}

export function createFormatters(context: DocumentContext) {
  // A calendar date parses as midnight UTC, so it is formatted in UTC whatever the server's zone.
  function createDateFormatter(options: Intl.DateTimeFormatOptions) {
    const formatter = new Intl.DateTimeFormat(context.locale, { ...options, timeZone: "UTC" });
    return (date: CalendarDate) => formatter.format(new Date(date));
  }
  const formatDate = createDateFormatter({ day: "numeric", month: "short", year: "numeric" });
  const countFormatter = new Intl.NumberFormat(context.locale);
  return {
    formatDate,
    formatMonth: createDateFormatter({ month: "long", year: "numeric" }),
    formatPeriod: (from: CalendarDate, to: CalendarDate) =>
      `${formatDate(from)} – ${formatDate(to)}`,
    formatAmount: (amount: Money) => formatAmount(amount, context),
    formatCount: (count: number) => countFormatter.format(count),
  };
}

/** Returns the part of a layout that all documents share, with `details` after the common ones. */
export function createBaseLayout(context: DocumentContext, details: LabelledValue[]) {
  const text = DOCUMENT_TEXT[context.language];
  return {
    locale: context.locale,
    issuer: context.distributorName,
    formatPageNumber: text.formatPageNumber,
    details: [
      { label: text.vendor, value: context.vendorName },
      { label: text.vendorAccount, value: context.vendorId },
      { label: text.issuedOn, value: createFormatters(context).formatDate(context.today) },
      { label: text.currency, value: context.currency },
      ...details,
    ],
  };
}
