import type { adjustments as english } from "../en/adjustments";

export const adjustments: typeof english = {
  actions: { moved: "Trasladar", damaged: "Dañados", lost: "Perdidos" },
  hints: {
    moved: "Lleva ejemplares a otro puesto. No es una venta.",
    damaged: "Los ejemplares dañados no se pueden vender. Guárdalos: aún puedes devolverlos.",
    lost: "Los ejemplares perdidos o robados no se pueden vender ni devolver.",
  },
  from: "Dónde estaban",
  to: "Trasladar a",
  quantity: "Ejemplares",
  overStock: "Las existencias de este puesto indican solo {{figure, number}}. Revisa la cifra.",
  save: {
    moved: "Trasladar {{figure, number}}",
    damaged: "Anotar {{figure, number}}",
    lost: "Anotar {{figure, number}}",
  },
  history: "Historial",
  partialHistory: "Esto es lo que tiene el teléfono. El historial completo necesita conexión.",
  titles: { moved: "Traslado a {{name}}", damaged: "Dañados", lost: "Perdidos" },
  movedFrom: "Traslado desde {{name}}",
  undo: "Deshacer",
  undoLabel: "Deshacer: {{title}}, {{figure, number}}",
  undone: "Deshecho",
  tags: {
    movedIn_one: "{{count, number}} de otro puesto",
    movedIn_other: "{{count, number}} de otro puesto",
    movedOut_one: "{{count, number}} a otro puesto",
    movedOut_other: "{{count, number}} a otro puesto",
    damaged_one: "{{count, number}} dañado, por devolver",
    damaged_other: "{{count, number}} dañados, por devolver",
    lost_one: "{{count, number}} perdido",
    lost_other: "{{count, number}} perdidos",
  },
};
