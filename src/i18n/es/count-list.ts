import type { countList as english } from "../en/count-list";

export const countList: typeof english = {
  search: "Busca un título o número",
  scan: "Escanear un título",
  notListed: "No está en esta lista.",
  columns: { title: "Título", expected: "Previsto", counted: "Contado" },
  field: "Ejemplares contados: {{name}}",
  tick: "{{name}}: se esperan {{expected, number}}",
  progress: "{{checkedCount, number}} de {{totalCount, number}} revisados",
  noMatch: {
    title: "Ningún título coincide",
    message: "Prueba con menos letras o con el número de la edición.",
    action: "Ver todos los títulos",
  },
};
