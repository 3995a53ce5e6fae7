import type { about as english } from "../en/about";

export const about: typeof english = {
  title: "Acerca de Dawnstand",
  version: "Versión",
  privacyPolicy: "Política de privacidad",
  pageFailed: "La página no se ha abierto. Su dirección es {{url}}",
  update: {
    title: "Actualiza Dawnstand",
    message:
      "Esta versión es demasiado antigua para continuar. Instala la nueva sin borrar la app y conservarás todo lo guardado.",
    action: "Obtener la actualización",
  },
};
