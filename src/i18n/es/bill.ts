import type { bill as english } from "../en/bill";

export const bill: typeof english = {
  partAtCoverPrice_one: "{{received, number}} de {{count, number}} ejemplar a precio de portada",
  partAtCoverPrice_other:
    "{{received, number}} de {{count, number}} ejemplares a precio de portada",
  cost: "Coste para ti",
  listedCost: "Coste según la distribuidora",
  countedCost: "Coste de lo que contaste",
  unknown: "Sin datos",
  unknownHint: "La distribuidora no ha indicado el coste de todos los títulos.",
  overbilled: "{{amount}} de más según tu recuento",
  overbilledHint: "Los cargos del pedido, menos sus abonos, superan el coste de lo que contaste.",
};
