import type { Language } from "@dawnstand/contract";

const en = {
  /** In the order of the file's columns. */
  headings: {
    date: "Date",
    entryNumber: "Entry no.",
    concept: "Concept",
    debit: "Debit",
    credit: "Credit",
    balance: "Balance",
    dueDate: "Due date",
    order: "Order",
    pointOfSale: "Point of sale",
    takings: "Takings",
    cost: "Cost",
    margin: "Margin",
    loss: "Losses",
    uncostedCount: "Copies of unknown cost",
    currency: "Currency",
  },
  counterSales: "Counter sales for the month",
};

const es: typeof en = {
  headings: {
    date: "Fecha",
    entryNumber: "Apunte",
    concept: "Concepto",
    debit: "Cargo",
    credit: "Abono",
    balance: "Saldo",
    dueDate: "Vencimiento",
    order: "Pedido",
    pointOfSale: "Punto de venta",
    takings: "Ventas",
    cost: "Coste",
    margin: "Margen",
    loss: "Pérdidas",
    uncostedCount: "Ejemplares de coste desconocido",
    currency: "Moneda",
  },
  counterSales: "Ventas en mostrador del mes",
};

export type CsvColumn = keyof typeof en.headings;

export const CSV_TEXT: Record<Language, typeof en> = { en, es };
