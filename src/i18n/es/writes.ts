import type { writes as english } from "../en/writes";

export const writes: typeof english = {
  conflict: {
    title: "Cambiado en otro sitio",
    message:
      "Otro teléfono o la distribuidora también lo ha cambiado. Elige qué conservar. Los demás cambios se mantienen.",
    mine: "En este teléfono",
    theirs: "Guardado en otro sitio",
    blank: "En blanco",
    confirm: "Continuar",
    keepAllStored: "Conservar todo lo del otro sitio",
  },
  notReceived: {
    order: "La distribuidora no recibió tu pedido.",
    cancellation: "La distribuidora no recibió tu anulación.",
    deletion: "Tu borrador no se eliminó.",
    complaint: "La distribuidora no recibió tu reclamación.",
    pointOfSale: "Tu punto de venta no se guardó.",
    reply: "Tu respuesta no se envió.",
    resolution: "La reclamación no se marcó como resuelta.",
    return: "La distribuidora no recibió tu devolución.",
    passkey: "La llave de acceso no se quitó.",
    session: "No se cerró la sesión del otro teléfono.",
  },
  errors: {
    not_confirmed:
      "Aún sin confirmar. La app lo comprobará en cuanto conecte con la distribuidora.",
  },
};
