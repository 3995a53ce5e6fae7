import type { orderComplaints as english } from "../en/order-complaints";

export const orderComplaints: typeof english = {
  title: "Reclamación",
  listTitle: "Reclamaciones de pedidos",
  file: "Reclamar",
  wholeOrder: "Todo el pedido",
  lastDay: "Hoy es el último día para reclamar",
  openUntil: "Puedes reclamar hasta el {{date}}",
  reasons: { missing: "Faltante", damaged: "Dañado", wrong: "Producto equivocado", other: "Otro" },
  reasonTitles: {
    missing: "Faltan ejemplares",
    damaged: "Ejemplares dañados",
    wrong: "Producto equivocado",
    other: "Otro problema",
  },
  states: {
    open: "Abierta",
    in_review: "En revisión",
    resolved: "Resuelta",
    rejected: "Rechazada",
  },
  form: {
    prefilled_one: "Preparada para {{count, number}} ejemplar que falta. Revísala y envíala.",
    prefilled_other:
      "Preparada para los {{count, number}} ejemplares que faltan. Revísala y envíala.",
    reason: "Motivo",
    lines: "Líneas afectadas",
    noLinesHint: "No marques ninguna si afecta a todo el pedido.",
    markedCount_one: "{{count, number}} línea marcada",
    markedCount_other: "{{count, number}} líneas marcadas",
    delivered: "{{delivered, number}} de {{ordered, number}} recibidos",
    findLine: "Buscar un título",
    noLineFound: "Ninguna línea de este pedido coincide",
    text: "¿Qué ha pasado?",
    textPlaceholder: "Cuántos ejemplares y qué has encontrado",
    send: "Enviar reclamación",
    sent: "Reclamación enviada",
    sentEarlier: "La primera versión ya había llegado. Envía el texto nuevo como respuesta.",
  },
  shortage: {
    summary_one: "En el pedido {{number}} falta {{count, number}} ejemplar.",
    summary_other: "En el pedido {{number}} faltan {{count, number}} ejemplares.",
    value: "Son {{value}} a precio de portada.",
    valueAndCost: "Son {{value}} a precio de portada, {{cost}} a precio de coste.",
    line: "{{name}}: he recibido {{delivered, number}} de {{ordered, number}}.",
  },
  empty: {
    title: "No hay reclamaciones",
    message: "Si una entrega llega incompleta, dañada o equivocada, abre su pedido para reclamar.",
    action: "Ir a los pedidos",
  },
  errors: {
    order_not_dispatched: "Solo se reclaman pedidos en reparto o entregados",
    complaint_window_closed: "Han pasado los 7 días para reclamar esta entrega",
    complaint_already_open: "Este pedido ya tiene una reclamación abierta",
    line_not_in_order: "Una línea marcada no pertenece a este pedido",
  },
};
