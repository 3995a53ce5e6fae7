import type { maps as english } from "../en/maps";

export const maps: typeof english = {
  pinMap: "Mapa con el marcador del punto de venta",
  routeMap: "Mapa de la ruta",
  stop: "Parada {{label}}",
  unavailable: "El mapa no está disponible en esta versión de la app",
};
