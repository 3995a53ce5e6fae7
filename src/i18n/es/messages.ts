import type { messages as english } from "../en/messages";

export const messages: typeof english = {
  authors: { vendor: "Tú", distributor: "Distribuidora", subscriber: "Abonado" },
  empty: "Aún no hay mensajes",
  loadFailed: "Pueden faltar mensajes",
  showEarlier: "Ver mensajes anteriores",
  placeholder: "Escribe una respuesta",
  send: "Enviar respuesta",
  needsConnection: "Para responder necesitas conexión. Tu texto se guarda.",
};
