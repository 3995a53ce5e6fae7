import type { route as english } from "../en/route";

export const route: typeof english = {
  section: "Ruta",
  sections: "Ruta o reclamaciones",
  empty: {
    title: "No hay ruta para hoy",
    message: "Tus paradas aparecerán aquí en cuanto la distribuidora las publique.",
    action: "Volver a comprobar",
  },
  progress: "{{deliveredCount, number}} de {{stopCount, number}} entregadas",
  copiesInBag_one: "{{count, number}} en la bolsa",
  copiesInBag_other: "{{count, number}} en la bolsa",
  finished: "Reparto terminado",
  goToNextStop: "Siguiente · {{seq}}",
  stop: {
    toggle: "Entregado: {{address}}, {{name}}",
    missed: "Faltó el {{day}}",
    missedToday: "Faltó hoy",
    productCopies: "{{count, number}} × {{title}}",
    waiting: "En espera",
    sent: "Enviado",
    not_sent: "Sin enviar",
  },
  countsToward: "Se anota en {{name}}",
  noPointOfSale: "Aún sin punto de venta",
  needsPointOfSale: "Añade un punto de venta para marcar entregas",
  map: {
    title: "Mapa de la ruta",
    unmapped_one: "{{count, number}} parada no tiene ubicación y solo sale en la lista",
    unmapped_other: "{{count, number}} paradas no tienen ubicación y solo salen en la lista",
    emptyTitle: "No hay paradas que mostrar en el mapa",
  },
  packingList: {
    title: "Lista de carga",
    remaining: "Por entregar",
    stopCount_one: "para {{count, number}} parada",
    stopCount_other: "para {{count, number}} paradas",
    ofTotal: "de {{count, number}}",
  },
};
