import type { figureQuestions as english } from "../en/figure-questions";

export const figureQuestions: typeof english = {
  title: "Cifras por revisar",
  task_one: "{{count, number}} cifra por revisar",
  task_other: "{{count, number}} cifras por revisar",
  alert: "Una cifra no se guardó. Toca para revisarla.",
  explanation:
    "Cambiaron en otro sitio antes de que llegaran tus cifras, así que no se sustituyó nada. Las demás se guardaron.",
  typed: {
    counter_sold: "Mostrador: consta {{recorded, number}} y escribiste {{entered, number}}",
    subscription_delivered:
      "Abonados: consta {{recorded, number}} y escribiste {{entered, number}}",
  },
  counted:
    "Mostrador: consta {{recorded, number}} y tu recuento de {{left, number}} sin vender da {{entered, number}}",
  later_one: "Si usas tu cifra, se le suma {{count, number}} ejemplar registrado después.",
  later_other: "Si usas tu cifra, se le suman {{count, number}} ejemplares registrados después.",
  stockRose_one: "Este puesto tiene {{count, number}} ejemplar más de lo que mostraba tu teléfono.",
  stockRose_other:
    "Este puesto tiene {{count, number}} ejemplares más de lo que mostraba tu teléfono.",
  stockFell_one:
    "Este puesto tiene {{count, number}} ejemplar menos de lo que mostraba tu teléfono.",
  stockFell_other:
    "Este puesto tiene {{count, number}} ejemplares menos de lo que mostraba tu teléfono.",
  keep: "Dejar {{figure, number}}",
  use: "Usar {{figure, number}}",
  useBeforeChange: "Conté antes de ese cambio: usar {{figure, number}}",
  useAfterChange: "Conté después de ese cambio: usar {{figure, number}}",
  lockedAdvice: "Si tu cifra es la correcta, comunícasela a tu distribuidora.",
  deleted: "No se guardó: tu distribuidora eliminó este número",
  empty: {
    title: "Nada por revisar",
    message: "Si dos teléfonos no coinciden en una cifra, aquí eliges la correcta.",
  },
};
