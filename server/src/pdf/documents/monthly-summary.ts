import {
  type CalendarDate,
  getAbsoluteAmount,
  getBalanceStatus,
  getMonth,
  getMonthRange,
  getNetAmount,
  isZeroAmount,
  type Money,
  sumAmounts,
} from "@dawnstand/contract";
import type { PdfLayout, TableRow } from "../pdf-layout.ts";
import { createBaseLayout, createFormatters, type DocumentContext } from "./document-context.ts";
import { DOCUMENT_TEXT } from "./translations.ts";

export interface SummaryMovement {
  entry_number: string;
  date: CalendarDate;
  concept: string;
  debit: Money;
  credit: Money;
}

export interface MonthlySummary {
  kind: "monthly-summary";
  /** `YYYY-MM` */
  month: string;
  openingBalance: Money;
  /** Oldest first. */
  movements: SummaryMovement[];
}

export function createMonthlySummaryLayout(
  context: DocumentContext,
  { month, openingBalance, movements: monthMovements }: MonthlySummary,
): PdfLayout {
  const text = DOCUMENT_TEXT[context.language];
  const { summary } = text;
  const { formatAmount, formatCount, formatDate, formatMonth, formatPeriod } =
    createFormatters(context);
  const formatNonZeroAmount = (amount: Money) => (isZeroAmount(amount) ? "" : formatAmount(amount));
  const formatBalance = (amount: Money) =>
    getBalanceStatus(amount) === "owed"
      ? summary.formatOwed(formatAmount(getAbsoluteAmount(amount)))
      : formatAmount(amount);

  const { from, to: monthEnd } = getMonthRange(month);
  const to = getMonth(context.today) === month ? context.today : monthEnd;
  const movements = monthMovements.filter(({ date }) => date <= to);
  const notes = [summary.note];
  if (context.today <= monthEnd) notes.push(summary.provisionalNote);
  if (movements.length < monthMovements.length) {
    notes.push(summary.formatLaterNote(monthMovements.length - movements.length));
  }

  let balance = openingBalance;
  const movementRows: TableRow[] = [];
  for (const movement of movements) {
    balance = sumAmounts([balance, getNetAmount(movement)]);
    movementRows.push({
      cells: [
        formatDate(movement.date),
        movement.entry_number,
        movement.concept,
        formatNonZeroAmount(movement.debit),
        formatNonZeroAmount(movement.credit),
        formatBalance(balance),
      ],
    });
  }
  if (movements.length === 0) movementRows.push({ cells: ["", "", summary.noMovements] });

  const opening = formatBalance(openingBalance);
  const totalDebit = formatAmount(sumAmounts(movements.map(({ debit }) => debit)));
  const totalCredit = formatAmount(sumAmounts(movements.map(({ credit }) => credit)));
  const closingLabel = `${summary.closingBalance} · ${summary.status[getBalanceStatus(balance)]}`;

  return {
    ...createBaseLayout(context, [
      { label: text.period, value: formatPeriod(from, to) },
      { label: summary.movementCount, value: formatCount(movements.length) },
    ]),
    title: summary.title,
    subtitle: formatMonth(month),
    keyFigures: [
      { label: summary.openingBalance, value: opening },
      { label: summary.totalDebit, value: totalDebit },
      { label: summary.totalCredit, value: totalCredit },
      { label: summary.closingBalance, value: formatBalance(balance) },
    ],
    tables: [
      {
        columns: [
          { heading: text.date, type: "label" },
          { heading: summary.entryNumber, type: "label" },
          { heading: text.concept, type: "text" },
          { heading: text.debit, type: "number" },
          { heading: text.credit, type: "number" },
          { heading: text.balance, type: "number" },
        ],
        rows: [
          {
            cells: [formatDate(from), "", summary.openingBalance, "", "", opening],
            isEmphasized: true,
          },
          ...movementRows,
          { cells: ["", "", text.totals, totalDebit, totalCredit], isEmphasized: true },
          {
            cells: [
              formatDate(to),
              "",
              closingLabel,
              "",
              "",
              formatAmount(getAbsoluteAmount(balance)),
            ],
            isEmphasized: true,
          },
        ],
      },
    ],
    note: notes.join(" "),
  };
}
