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
    balance: "Saldo {{amount}}",
    balanceAfter: "Saldo resultante",
    viewOrder: "Ver el pedido",
    viewReturn: "Ver la devolución",
  },
  receipt: {
    title: "Recibo",
    download: "Descargar recibo",
    downloadFor: "Descargar recibo: {{concept}}",
    fileName: "recibo",
  },
  summary: {
    title: "Resumen mensual",
    hint: "Un PDF con el saldo inicial, todos los movimientos y el saldo final.",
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
    action: "Ver todos los movimientos",
  },
  errors: {
    range_reversed: "La fecha final no puede ser anterior a la inicial",
    receipt_unavailable: "Falta el archivo de este recibo. Pide una copia a la distribuidora.",
    share_failed: "No se pudo abrir el PDF. Revisa el espacio libre del teléfono y reinténtalo.",
  },
};
