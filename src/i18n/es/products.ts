import type { products as english } from "../en/products";

export const products: typeof english = {
  title: "Buscar productos",
  placeholder: "Título, tema o código",
  scan: "Escanear un código",
  recentSearches: "Búsquedas recientes",
  clearRecent: "Borrar",
  onSaleNow: "A la venta",
  kindFilter: "Tipo de edición",
  kinds: { current: "Actual", replacement: "Reposición", future: "Edición futura" },
  editionName: "{{title}}, n.º {{edition}}",
  add: "Añadir al carrito: {{name}}",
  inCart: "{{count, number}} en el carrito",
  allEditions: "Todas las ediciones",
  allEditionsOf: "Todas las ediciones de {{title}}",
  sections: { latest: "Última edición", coming: "Próximas", earlier: "Ediciones anteriores" },
  noEditions: "La distribuidora ya no tiene aquí esta publicación. Búscala por su título.",
  noMatch: {
    title: "Sin resultados",
    message: "Prueba con menos palabras o más cortas, o escanea el código.",
    kindMessage: "No hay coincidencias entre las ediciones de este tipo.",
    showAllKinds: "Ver todos los tipos",
  },
  unknownBarcode: {
    title: "No hay producto con este código",
    message: "{{barcode}} no está en el catálogo de la distribuidora. Prueba a buscar por título.",
    action: "Escanear de nuevo",
  },
  errors: { invalid_barcode: "No es un código EAN-13 ni UPC" },
};
