import type { outbox as english } from "../en/outbox";

export const outbox: typeof english = {
  title: "Sin enviar",
  explanation_one:
    "La distribuidora no aceptó este cambio. Se queda en este teléfono hasta que lo reenvíes o lo descartes.",
  explanation_other:
    "La distribuidora no aceptó estos {{count, number}} cambios. Se quedan en este teléfono hasta que los reenvíes o los descartes.",
  waiting_one: "{{count, number}} cambio pendiente de envío",
  waiting_other: "{{count, number}} cambios pendientes de envío",
  waitingDetail: "Todo está guardado en este teléfono. El envío es automático.",
  unreadable_one: "No se puede leer {{count, number}} cambio guardado",
  unreadable_other: "No se pueden leer {{count, number}} cambios guardados",
  unreadableDetail: "Revisa tus últimas cifras y tu ruta.",
  enteredAt: "Anotado el {{time}}",
  lockedAdvice: "Comunica estas cifras a tu distribuidora antes de descartarlas.",
  locked: {
    entryCount_one: "{{count, number}} cambio",
    entryCount_other: "{{count, number}} cambios",
    legend: "Una cifra con + o − modifica la ya registrada. Las demás son el total del día.",
    share: "Compartir",
    shareTitle: "Cifras sin enviar al cierre del día",
    shareFailed: "No se pudieron compartir las cifras. Inténtalo de nuevo.",
  },
  resend: "Reenviar",
  resendAll: "Reenviar todo",
  refusedAlert: "Un cambio no se envió. Toca para ver por qué.",
  figures: {
    counter: "Mostrador {{count, number}}",
    subscription: "Abonados {{count, number}}",
    added: "{{scheme}} +{{quantity, number}}",
    removed: "{{scheme}} −{{quantity, number}}",
    counted: "Recuento: {{left, number}} sin vender",
    sold_one: "{{count, number}} ejemplar vendido",
    sold_other: "{{count, number}} ejemplares vendidos",
    saleUndone_one: "{{count, number}} venta anulada",
    saleUndone_other: "{{count, number}} ventas anuladas",
    marked: "Marcada como entregada",
    unmarked: "Marcada como no entregada",
  },
  discard: {
    action: "Descartar",
    all: "Descartar todo",
    keep: "Conservar",
    title_one: "¿Descartar este cambio?",
    title_other: "¿Descartar {{count, number}} cambios?",
    message: "La distribuidora no tiene estas cifras y se borrarán de este teléfono.",
  },
  empty: {
    title: "No queda nada por enviar",
    message: "Si la distribuidora no acepta un cambio, se guarda aquí con sus cifras.",
  },
  storageFailure: {
    outbox:
      "No se guardó: el almacenamiento del teléfono está lleno o falla. Libera espacio e inténtalo de nuevo.",
    write:
      "El almacenamiento del teléfono está lleno o falla. Libera espacio para no perder borradores ni listas sin conexión.",
    read: "No se pudo leer el almacenamiento del teléfono. Cierra Dawnstand y vuelve a abrirlo.",
  },
  errors: {
    day_locked:
      "Este día está cerrado. Las cifras se pueden cambiar hasta las 23:59 del día siguiente.",
    day_in_future: "Este día aún no ha empezado.",
    duplicate_product: "Hay un título repetido.",
  },
};
