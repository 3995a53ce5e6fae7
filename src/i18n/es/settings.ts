import type { settings as english } from "../en/settings";

export const settings: typeof english = {
  more: {
    standGroup: "Tu quiosco",
    distributorGroup: "Tu distribuidora",
    phoneGroup: "Este teléfono",
    pointsOfSale: { title: "Puntos de venta", subtitle: "Contacto, horario y ubicación" },
    reservations: { title: "Reservas", subtitle: "Ejemplares guardados para tus clientes" },
    stock: { title: "Existencias", subtitle: "Lo que queda de cada edición" },
    sales: { title: "Cifras de ventas", subtitle: "Ventas, ganancias y más vendidos" },
    suggestions: { title: "Pedidos sugeridos", subtitle: "Cantidades según tus ventas" },
    returns: { title: "Devoluciones", subtitle: "Devuelve los ejemplares sin vender" },
    orderComplaints: { title: "Reclamaciones de pedidos", subtitle: "Faltantes, daños o errores" },
    news: { title: "Novedades", subtitle: "Productos y repartos" },
    notSent: { title: "Sin enviar", subtitle: "Cifras que siguen en este teléfono" },
    settings: { title: "Ajustes", subtitle: "Idioma, notificaciones y sesión" },
  },
  title: "Ajustes",
  followPhone: "Automático",
  language: { title: "Idioma", en: "English", es: "Español" },
  theme: { title: "Tema", day: "Día", night: "Noche" },
  notifications: {
    title: "Notificaciones",
    email: "Avisos por correo",
    emailDetail: "Si la reclamación de un abonado sigue nueva tras dos minutos",
    push: "Notificaciones push",
    pushDetail: "En cuanto un abonado reclama",
  },
  signInGroup: "Acceso",
  lastUsed: "Último uso: {{date}}",
  passkeys: {
    title: "Llaves de acceso",
    unnamed: "Llave de acceso",
    addedOn: "Añadida el {{date}}",
    emptyTitle: "Aún no hay llaves de acceso",
    add: "Añadir una llave de acceso",
    added: "Llave de acceso añadida",
    unsupported: "Este teléfono no admite llaves de acceso",
    removeNamed: "Quitar la llave de acceso: {{name}}",
    removeTitle: "¿Quitar esta llave de acceso?",
    removeMessage:
      "«{{name}}» ya no servirá para entrar. Los códigos por correo siguen funcionando.",
    removed: "Llave de acceso quitada",
  },
  phones: {
    title: "Teléfonos con sesión",
    intro:
      "¿No sabes cuál es cuál? Abre esta pantalla en los teléfonos que tienes: cada uno aparece como «Este teléfono».",
    unnamed: "Teléfono sin nombre",
    current: "Este teléfono",
    signedInOn: "Entró el {{date}}",
    signOutNamed: "Cerrar sesión: {{name}}",
    signOutTitle: "¿Cerrar la sesión de ese teléfono?",
    signOutMessage:
      "La sesión de «{{name}}» se cerrará cuando vuelva a conectarse. Podrá entrar de nuevo con una llave de acceso o un código por correo.",
    signedOut: "Sesión cerrada en ese teléfono",
    lost: {
      action: "Perdí este teléfono",
      title: "¿Quitar el acceso a ese teléfono?",
      message:
        "Se cerrará la sesión de «{{name}}» y se quitarán todas tus llaves de acceso.\n\nSi no tiene cobertura, seguirá mostrando lo que tiene guardado hasta 30 días. Si puede abrir tu correo, cambia también esa contraseña.",
      confirm: "Quitar el acceso",
      done: "Sesión cerrada y llaves de acceso quitadas",
    },
  },
  signOut: {
    action: "Cerrar sesión",
    title: "¿Cerrar sesión?",
    message:
      "Se borrarán tu carrito y todo lo que no hayas guardado. Necesitarás conexión para volver a entrar.",
    unsavedLogs: "Tienes cifras del día sin guardar.",
    anyway: "Cerrar sesión de todos modos",
    unsent_one:
      "Hay {{count, number}} cambio sin enviar. Se queda en este teléfono hasta que vuelvas a entrar, y su día podría cerrarse antes.",
    unsent_other:
      "Hay {{count, number}} cambios sin enviar. Se quedan en este teléfono hasta que vuelvas a entrar, y su día podría cerrarse antes.",
  },
  errors: {
    passkey_not_created:
      "No se añadió la llave de acceso. Puede que este teléfono ya tenga una o que no tenga bloqueo de pantalla.",
  },
};
