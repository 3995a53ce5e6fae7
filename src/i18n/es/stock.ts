import type { stock as english } from "../en/stock";

export const stock: typeof english = {
  title: "Existencias",
  left_one: "Queda {{count, number}}",
  left_other: "Quedan {{count, number}}",
  noneLeft: "No quedan",
  mismatch_one: "Descuadre: falta {{count, number}}",
  mismatch_other: "Descuadre: faltan {{count, number}}",
  mismatchHint: "Salieron más ejemplares de los que entraron: revisa la entrega y tus cifras.",
  scope: "Punto de venta",
  search: "Buscar un título",
  figures: {
    received: "Recibidos",
    sold: "Vendidos",
    delivered: "Abonados",
    returned: "Devueltos",
  },
  owed_one: "El reparto de hoy aún necesita {{count, number}} ejemplar.",
  owed_other: "El reparto de hoy aún necesita {{count, number}} ejemplares.",
  empty: {
    title: "Aún no hay existencias",
    message: "Cada número aparece aquí cuando lo recibes o registras una venta.",
    action: "Pedir ejemplares",
  },
  noMatch: {
    title: "No tienes ese título",
    message: "Revisa cómo está escrito o prueba con menos palabras.",
  },
  errors: {
    min_1_copy: "Indica 1 ejemplar o más",
    same_point_of_sale: "Elige otro punto de venta",
  },
};
