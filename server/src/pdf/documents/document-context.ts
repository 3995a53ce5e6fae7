import {
  type CalendarDate,
  formatAmount,
  formatCalendarDate,
  formatCalendarMonth,
  type Language,
  type Money,
} from "@dawnstand/contract";
import type { LabelledValue } from "../pdf-layout.ts";
import { DOCUMENT_TEXT } from "./translations.ts";

/** Who a document is from and for, and how it is localised. It is cloned into a worker thread. */
export interface DocumentContext {
  language: Language;
  locale: string;
  currency: string;
  today: CalendarDate;
  distributorName: string;
  /** The address by which the vendor signs in and the back office names the account. */
  vendorEmail: string;
  vendorName: string;
}

export function createFormatters(context: DocumentContext) {
  const { language } = context;
  const formatDate = (date: CalendarDate) => formatCalendarDate(date, { language });
  const countFormatter = new Intl.NumberFormat(context.locale);
  return {
    formatDate,
    formatMonth: (month: string) => formatCalendarMonth(month, language),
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
      { label: text.vendorAccount, value: context.vendorEmail },
      { label: text.issuedOn, value: createFormatters(context).formatDate(context.today) },
      { label: text.currency, value: context.currency },
      ...details,
    ],
  };
}
