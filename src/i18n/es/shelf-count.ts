import type { shelfCount as english } from "../en/shelf-count";

export const shelfCount: typeof english = {
  title: "Hacer recuento",
  open: "Recuento",
  hint: "No cuentes lo reservado, lo dañado ni lo del reparto.",
  toSell: "A la venta",
  sold: "{{figure, number}} vend.",
  tooMany_one: "Como mucho puede quedar {{count, number}} ejemplar. ¿Falta registrar una entrega?",
  tooMany_other:
    "Como mucho pueden quedar {{count, number}} ejemplares. ¿Falta registrar una entrega?",
  addsSales_one: "Suma {{count, number}} venta",
  addsSales_other: "Suma {{count, number}} ventas",
  removesSales_one: "Resta {{count, number}} venta",
  removesSales_other: "Resta {{count, number}} ventas",
  empty: {
    title: "Nada que contar",
    message:
      "Los títulos aparecen aquí cuando llegan a este puesto. Hasta entonces, usa Registrar día.",
  },
};
