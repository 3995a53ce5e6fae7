import type { account as english } from "../en/account";

export const account: typeof english = {
  currentBalance: "Saldo actual",
  status: { owed: "Debes", in_favour: "A tu favor", settled: "No debes nada" },
  range: {
    label: "Intervalo de fechas",
    thisMonth: "Este mes",
    lastMonth: "Mes pasado",
    custom: "Fechas",
    from: "Desde",
    to: "Hasta",
    apply: "Ver movimientos",
  },
  movement: {
    title: "Movimiento",
    date: "Fecha",
    debit: "Cargo",
    credit: "Abono",
    debitAndCredit: "Cargo y abono",
    dueDate: "Vencimiento",
    balance: {
      owed: "A pagar {{amount}}",
      in_favour: "Saldo {{amount}}",
      settled: "Saldo {{amount}}",
    },
    balanceAfter: {
      owed: "Saldo resultante a pagar",
      in_favour: "Saldo resultante a tu favor",
      settled: "Saldo resultante",
    },
    viewOrder: "Ver el pedido",
    viewReturn: "Ver la devolución",
  },
  dues: {
    title: "Vencimientos",
    overdueAmount: "Vencido: {{amount}}",
    dueToday: "Vence hoy: {{amount}}",
    dueOn: "Vence el {{date}}: {{amount}}",
    overdue: "Vencido",
    today: "Hoy",
    undated: "Sin fecha de vencimiento",
    note: "Tus pagos y abonos se aplican a los cargos que vencen antes.",
  },
  totals: {
    count_one: "{{count, number}} movimiento",
    count_other: "{{count, number}} movimientos",
    debit: "Total de cargos",
    credit: "Total de abonos",
  },
  search: {
    open: "Buscar movimientos",
    close: "Cerrar la búsqueda",
    placeholder: "Buscar por concepto",
    partial: "Solo se ha buscado en los movimientos guardados en este teléfono.",
  },
  noMatch: {
    title: "No hay movimientos así",
    message: "Revisa cómo está escrito o prueba con menos palabras.",
  },
  export: { title: "CSV para tu contable", fileName: "cuenta" },
  receipt: {
    title: "Recibo",
    download: "Descargar recibo",
    downloadFor: "Descargar recibo: {{concept}}",
    fileName: "recibo",
  },
  summary: {
    title: "Resumen mensual",
    format: "Formato",
    formats: { pdf: "PDF", csv: "Hoja de cálculo (CSV)" },
    hints: {
      pdf: "El saldo inicial, todos los movimientos y el saldo final.",
      csv: "Para tu contable: todos los movimientos, y las ventas, el coste y el margen de cada puesto.",
    },
    currentMonth: "Hasta hoy",
    earlierMonths: "Meses anteriores",
    fileName: "resumen",
  },
  empty: {
    title: "Aún no hay movimientos",
    message: "Aquí verás los cargos de la distribuidora, tus pagos y los abonos por devoluciones.",
  },
  emptyRange: {
    title: "Sin movimientos en estas fechas",
    message: "El saldo de arriba incluye todas las fechas.",
    action: "Ver todas las fechas",
  },
  errors: {
    range_reversed: "La fecha final no puede ser anterior a la inicial",
    receipt_unavailable: "Falta el archivo de este recibo. Pide una copia a la distribuidora.",
    share_failed:
      "No se pudo abrir el archivo. Revisa el espacio libre del teléfono y reinténtalo.",
  },
};
