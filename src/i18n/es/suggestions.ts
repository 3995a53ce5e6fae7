import type { suggestions as english } from "../en/suggestions";

export const suggestions: typeof english = {
  title: "Pedidos sugeridos",
  explanation: "Lo que piden tus ventas, menos tus pedidos y los ejemplares que sueles recibir.",
  rangeLabel: "Números que se muestran",
  ranges: { tomorrow: "Mañana", week: "7 días", all: "Todos" },
  periods: {
    mon: "lunes",
    tue: "martes",
    wed: "miércoles",
    thu: "jueves",
    fri: "viernes",
    sat: "sábados",
    sun: "domingos",
    edition: "números",
  },
  forSubscribers: "{{copies, number}} para abonados",
  averageSold: "Venta media de {{average, number}} en los últimos {{editions}} {{periods}}",
  soldOut_one: "Se agotó una vez",
  soldOut_other: "Se agotó {{count}} veces",
  reserved: "{{copies, number}} en reserva",
  regularSupply: "Se esperan {{copies, number}} sin hacer pedido",
  alreadyOrdered: "{{copies, number}} ya en camino",
  add: "Añadir {{qty}} de {{title}} al carrito",
  inCart: "{{qty}} de {{title}} en el carrito",
  fillCart_one: "Añadir {{count, number}} ejemplar",
  fillCart_other: "Añadir {{count, number}} ejemplares",
  orderAgain: "Repetir pedido",
  orderAgainOffline: "Para repetir el pedido hace falta conexión",
  noNextEdition: "Aún no hay un número nuevo de {{titles}}",
  empty: {
    title: "Nada que sugerir",
    message:
      "Un título aparece aquí cuando registras tres de sus números, o tres semanas de un diario, salvo que basten tus pedidos y los ejemplares que sueles recibir.",
    action: "Buscar productos",
  },
};
