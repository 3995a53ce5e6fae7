import type { checkIn as english } from "../en/check-in";

export const checkIn: typeof english = {
  title: "Revisar la entrega",
  correct: "Corregir tu recuento",
  task: "Revisa el pedido {{number}}",
  allRight: "Todo está bien",
  restIsRight: "El resto está bien",
  finish: "Terminar",
  done: "Pedido {{number}} revisado",
  claimLater: "Pedido {{number}} revisado. Envía la reclamación desde Hoy cuando tengas conexión.",
  difference: "Contaste {{counted, number}}; la distribuidora indica {{listed, number}}.",
  listed: "la distribuidora indica {{figure, number}}",
  question: "Entrega: otro teléfono contó {{stored, number}} y tú contaste {{entered, number}}",
  countedOf: "Recuento: {{counted, number}} de {{expected, number}}",
  matchingLines_one: "Pedido {{number}}: {{count, number}} línea correcta",
  matchingLines_other: "Pedido {{number}}: {{count, number}} líneas correctas",
  empty: {
    title: "Nada que revisar",
    message: "Podrás contar los ejemplares de un pedido cuando salga de la distribuidora.",
    action: "Ver el pedido",
  },
};
