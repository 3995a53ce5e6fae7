import type { dailyLogs as english } from "../en/daily-logs";

export const dailyLogs: typeof english = {
  counterTotal: "Total mostrador",
  scan: "Escanear un código de barras",
  status: {
    unsaved: "Sin guardar",
    question: "Revisar",
    waiting: "En espera",
    sent: "Enviado",
    not_sent: "Sin enviar",
  },
  recordDay: {
    title: "Registrar día",
    date: "Día",
    earlier: "Antes",
    replaces: "Al guardar se sustituye {{figure}}",
    counterLabel: "Ventas en mostrador de {{title}}",
    subscriptionLabel: "Entregas a abonados de {{title}}",
    otherEditions: "Otras ediciones actuales",
    editableUntil: "Puedes cambiar las cifras de ayer hasta las 23:59 de hoy.",
    localFiguresOnly: "Hasta que haya conexión, solo ves lo registrado en este teléfono.",
    invalidField: "Corrige la cifra marcada para guardar.",
    saved: "Cifras guardadas",
    savedOffline: "Guardado en este teléfono. Se enviará cuando haya conexión.",
    unsavedOn: "Tienes cifras sin guardar del {{date}}.",
    unsavedAtCutoff: "Las cifras marcadas no se guardaron antes del cierre del día y no cuentan.",
    discard: "Descartar",
  },
  till: {
    title: "Caja",
    hint: "Toca o escanea un título para vender uno.",
    scan: "Vender con el escáner",
    sellingAt: "Vendiendo en {{name}}",
    added: "+1 {{title}}",
    undo: "Deshacer",
    nextCustomer: "Siguiente cliente",
    customerTotal_one: "{{count, number}} artículo · {{amount}}",
    customerTotal_other: "{{count, number}} artículos · {{amount}}",
    exact: "Justo",
    paidWith: "Paga con {{amount}}",
    change: "Cambio: {{amount}}",
    warnings: {
      reserved: "Ese ejemplar de {{title}} está reservado para un cliente.",
      owed: "El reparto de hoy necesita ese ejemplar de {{title}}.",
    },
  },
  unsaved: {
    title: "Guarda antes tus cifras",
    review: "Revisar las cifras",
    sell: {
      message: "Has escrito cifras en Registrar día. La caja suma sus ventas a las guardadas.",
      save: "Guardar y vender",
    },
    count: {
      message: "Has escrito cifras en Registrar día. El recuento parte de las guardadas.",
      save: "Guardar y contar",
    },
  },
  empty: {
    title: "No hay números actuales",
    message: "Busca un título para registrarlo. Lo que publique tu distribuidora aparecerá aquí.",
  },
  noLog: { title: "Nada registrado", message: "Este día no tiene ventas ni entregas." },
  searching: {
    title: "Buscando en el catálogo",
    message: "Este título no está en tu lista habitual.",
  },
  noMatch: {
    title: "No hay ningún título así",
    message: "Revisa cómo está escrito. Los títulos que no sueles vender necesitan conexión.",
  },
  unknownCode: {
    title: "No hay producto con este código",
    message: "Escanéalo otra vez o escribe el título.",
  },
};
