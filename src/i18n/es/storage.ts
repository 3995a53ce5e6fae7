import type { storage as english } from "../en/storage";

export const storage: typeof english = {
  unreadable: {
    title: "No se abrió tu trabajo guardado",
    message:
      "Este teléfono no pudo leer algo que guardó Dawnstand. No se ha borrado nada. Reinténtalo o reinicia el teléfono.",
  },
  discard: {
    action: "Abrir sin ello",
    title: "¿Borrar lo que no se puede leer?",
    message:
      "Puede ser una venta sin enviar, tus cifras sin guardar o tu carrito. Lo demás se conserva. Después, revisa tus últimas cifras y tu ruta.",
    confirm: "Borrar y abrir",
  },
};
