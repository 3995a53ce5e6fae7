import type { pointsOfSale as english } from "../en/points-of-sale";

export const pointsOfSale: typeof english = {
  title: "Puntos de venta",
  add: "Añadir un punto de venta",
  newTitle: "Nuevo punto de venta",
  editTitle: "Editar punto de venta",
  selected: "En uso",
  saved: "Punto de venta guardado",
  savedEarlier: "Se guardó sin tus últimos cambios. Toca Guardar para añadirlos.",
  empty: {
    title: "Aún no hay puntos de venta: añade uno",
    message: "Tus pedidos y tus ventas pertenecen a un quiosco, un puesto o una tienda.",
  },
  picker: {
    title: "Punto de venta",
    choose: "Elige un punto de venta",
    manage: "Gestionar puntos de venta",
  },
  closedOn: "Cerrado el {{date}}",
  closedName: "{{name}} (cerrado)",
  close: {
    action: "Cerrar este punto de venta",
    title: "¿Cerrar {{name}}?",
    message:
      "No podrás elegirlo para vender, pedir ni repartir. Se conservan su historial, sus reservas y los pedidos en curso, y puedes reabrirlo cuando quieras.",
    done: "{{name}} está cerrado",
  },
  reopen: {
    action: "Reabrir este punto de venta",
    title: "¿Reabrir {{name}}?",
    message: "Podrás volver a vender y a pedir allí.",
    done: "{{name}} vuelve a estar abierto",
  },
  duplicate: {
    title: "¿Es otro punto de venta?",
    open: "Ya tienes {{name}}, en {{address}}.",
    closed: "Cerraste {{name}}, en {{address}}. Puedes reabrirlo desde tu lista, con su historial.",
    save: "Guardar de todos modos",
  },
  fields: {
    name: "Nombre",
    phone: "Teléfono",
    email: "Correo de contacto (opcional)",
    address: "Dirección",
  },
  pin: {
    title: "Lugar en el mapa",
    useLocation: "Usar mi ubicación",
    hint: "Toca el mapa, o mantén pulsado el marcador y arrástralo.",
    position: "Marcador en {{latitude}}, {{longitude}}. Mantenlo pulsado para moverlo.",
    location: {
      off: "Ubicación desactivada: arrastra el marcador",
      approximate: "Tu ubicación es solo aproximada: arrastra el marcador",
      not_found: "No se encuentra tu ubicación: arrastra el marcador",
    },
    required: "Coloca el marcador en el mapa",
  },
  hours: {
    title: "Horario",
    sameEveryDay: "Igual todos los días",
    everyDay: "Todos los días",
    closed: "Cerrado",
    openOn: "Abierto el {{day}}",
    openingTime: "{{days}}: hora de apertura",
    closingTime: "{{days}}: hora de cierre",
  },
  errors: {
    point_of_sale_closed: "Ese punto de venta está cerrado. Elige otro o reábrelo.",
    name_2_to_80_characters: "Usa entre 2 y 80 caracteres",
    phone_7_to_15_digits: "Usa entre 7 y 15 cifras, con o sin + delante",
    latitude_range: "La latitud debe estar entre −90 y 90",
    longitude_range: "La longitud debe estar entre −180 y 180",
    invalid_time: "Elige una hora válida",
    close_not_after_open: "La hora de cierre debe ser posterior a la de apertura",
  },
};
