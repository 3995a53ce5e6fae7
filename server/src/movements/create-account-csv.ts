import {
  type CalendarDate,
  getNetAmount,
  isMarginUnknown,
  languageSchema,
  type Money,
  sumAmounts,
} from "@dawnstand/contract";
import { stringify } from "csv-stringify/sync";
import type { StandEarnings } from "../earnings/earnings.service.ts";
import { CSV_TEXT, type CsvColumn } from "./csv-translations.ts";
import type { AccountMonth } from "./load-account-month.ts";

interface AccountExport extends AccountMonth {
  stands: StandEarnings[];
  /** The date of the stands' rows. */
  lastDate: CalendarDate;
  currency: string;
  locale: string;
}

/** Sets an amount apart from text, so that its minus sign is not escaped as a formula. */
interface AmountCell {
  amount: Money;
}

type CsvRow = Partial<Record<CsvColumn, string | number | AmountCell | null>>;

function listMovementRows({ openingBalance, movements }: AccountMonth): CsvRow[] {
  let balance = openingBalance;
  return movements.map((movement) => {
    balance = sumAmounts([balance, getNetAmount(movement)]);
    return {
      date: movement.date,
      entryNumber: movement.entry_number,
      concept: movement.concept,
      debit: { amount: movement.debit },
      credit: { amount: movement.credit },
      balance: { amount: balance },
      dueDate: movement.due_date,
      order: movement.order_number,
      pointOfSale: movement.pos_name,
    };
  });
}

function createStandRow(stand: StandEarnings): CsvRow {
  return {
    pointOfSale: stand.name,
    takings: { amount: stand.takings },
    cost: isMarginUnknown(stand) ? null : { amount: stand.cost },
    margin: isMarginUnknown(stand) ? null : { amount: stand.margin },
    loss: { amount: stand.loss },
    uncostedCount: stand.uncosted_count + stand.uncosted_lost_count,
  };
}

/** Returns a row for each movement and then for each stand, as a spreadsheet in `locale` reads them. */
export function createAccountCsv(content: AccountExport): string {
  const { stands, lastDate, currency, locale } = content;
  const text = CSV_TEXT[languageSchema.parse(new Intl.Locale(locale).language)];
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(",");
  const rows = [
    ...listMovementRows(content),
    ...stands.map((stand) => ({
      date: lastDate,
      concept: text.counterSales,
      ...createStandRow(stand),
    })),
  ];

  return stringify(
    rows.map((row) => ({ ...row, currency })),
    {
      columns: text.headings,
      header: true,
      // Without it, Excel does not read the file as UTF-8.
      bom: true,
      delimiter: hasDecimalComma ? ";" : ",",
      record_delimiter: "windows",
      quoted_match: /[,;\t\r\n]/,
      escape_formulas: true,
      cast: {
        // `escape_formulas` tests only the first character, and a spreadsheet may skip blank ones.
        string: (value) => value.replace(/^[\s\p{Cc}\p{Cf}]+/u, ""),
        object: (cell) => {
          const { amount } = cell as unknown as AmountCell;
          const value = hasDecimalComma ? amount.replace(".", ",") : amount;
          return { value, escape_formulas: false, quoted_match: [] };
        },
      },
    },
  );
}
