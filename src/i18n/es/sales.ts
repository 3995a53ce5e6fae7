import type { sales as english } from "../en/sales";

export const sales: typeof english = {
  title: "Cifras de ventas",
  counter: "Mostrador",
  subscription: "Abonados",
  soldCount_one: "{{count, number}} vendido",
  soldCount_other: "{{count, number}} vendidos",
  deliveredCount_one: "{{count, number}} a abonados",
  deliveredCount_other: "{{count, number}} a abonados",
  period: "Periodo",
  takings: "Ventas en mostrador",
  dailyAverage: "{{amount}} de media al día",
  chart: "Ventas en mostrador por día, del {{from}} al {{to}}",
  previousDay: "Día anterior",
  nextDay: "Día siguiente",
  schemes: {
    title: "Mostrador y abonados",
    counterShare: "Parte de los ejemplares vendida en mostrador",
    note: "Los ejemplares de abonados se valoran a precio de portada.",
  },
  sellThrough: {
    best: "Los que mejor se venden",
    worst: "Los que peor se venden",
    soldOfReceived_one: "{{sold, number}} de {{count, number}} ejemplar",
    soldOfReceived_other: "{{sold, number}} de {{count, number}} ejemplares",
    note: "Ejemplares vendidos o llevados a abonados sobre los recibidos, en los números de este periodo hasta el de ayer.",
    empty:
      "Cuando hayas recibido y vendido números de este periodo, verás aquí los mejores y los peores.",
  },
  empty: {
    title: "No hay ventas en este periodo",
    message: "Registra un día o vende con la caja y verás aquí tus cifras.",
  },
};
