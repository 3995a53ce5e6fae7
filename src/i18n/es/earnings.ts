import type { earnings as english } from "../en/earnings";

export const earnings: typeof english = {
  title: "Ganancias",
  previousMonth: "Mes anterior",
  nextMonth: "Mes siguiente",
  result: "Margen tras las pérdidas",
  soldCount_one: "{{count, number}} ejemplar vendido en mostrador",
  soldCount_other: "{{count, number}} ejemplares vendidos en mostrador",
  uncostedTakings: "Ventas de coste desconocido",
  cost: "Coste de lo vendido",
  margin: "Margen",
  losses: "Pérdidas",
  lostCopies_one: "Pérdidas: {{count, number}} ejemplar",
  lostCopies_other: "Pérdidas: {{count, number}} ejemplares",
  uncosted_one: "Se desconoce el coste de {{count, number}} ejemplar",
  uncosted_other: "Se desconoce el coste de {{count, number}} ejemplares",
  uncostedHint:
    "Coste, margen y pérdidas solo incluyen las entregas cuyo coste ha indicado la distribuidora.",
  best: "Los títulos que más dejan",
  soldFor_one: "{{count, number}} vendido por {{amount}}",
  soldFor_other: "{{count, number}} vendidos por {{amount}}",
  costUnknown: "Coste desconocido",
  note: "No incluye los ejemplares de abonados. Las pérdidas son los ejemplares perdidos, a su coste; los dañados aún se pueden devolver.",
  emptyTitle: "No hay ventas en mostrador en este mes",
};
