import type { news as english } from "../en/news";

export const news: typeof english = {
  title: "Novedades",
  topicFilter: "Tema",
  topics: { product: "Producto", delivery: "Reparto" },
  empty: {
    title: "No hay novedades",
    message: "Aquí aparece lo que la distribuidora publica sobre títulos y repartos.",
    action: "Volver a comprobar",
  },
};
