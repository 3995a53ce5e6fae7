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
  picker: { title: "Punto de venta", manage: "Gestionar puntos de venta" },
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
    name_2_to_80_characters: "Usa entre 2 y 80 caracteres",
    phone_7_to_15_digits: "Usa entre 7 y 15 cifras, con o sin + delante",
    latitude_range: "La latitud debe estar entre −90 y 90",
    longitude_range: "La longitud debe estar entre −180 y 180",
    invalid_time: "Elige una hora válida",
    close_not_after_open: "La hora de cierre debe ser posterior a la de apertura",
  },
};
