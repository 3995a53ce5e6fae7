import { type CalendarDate, type Product, productSchema } from "@dawnstand/contract";
import { getDisplayedKind } from "./displayed-kind.ts";
import type { ProductEntity } from "./entities/product.entity.ts";
import { selectRecord } from "./json-sql.ts";

export type ProductRow = Pick<ProductEntity, keyof Product>;

/** The select list of a `ProductRow`, for a query that names the table `products`. */
export const PRODUCT_COLUMNS = Object.keys(productSchema.shape)
  .map((column) => `products.${column}`)
  .join(", ");

/** As `PRODUCT_COLUMNS`, for a row that becomes JSON, where a number would lose its trailing zeros. */
export const PRODUCT_JSON_COLUMNS = PRODUCT_COLUMNS.replace(
  "products.price",
  "products.price::text",
);

export const PRODUCT_RECORD = selectRecord(`SELECT ${PRODUCT_JSON_COLUMNS}`);

/** Builds the wire product. Any other column of `row` is dropped. */
export function mapProductRow(row: Product, today: CalendarDate): Product {
  return {
    id: row.id,
    distributor_id: row.distributor_id,
    publication_id: row.publication_id,
    barcode: row.barcode,
    title: row.title,
    description: row.description,
    edition: row.edition,
    edition_date: row.edition_date,
    price: row.price,
    cover_url: row.cover_url,
    kind: getDisplayedKind(row, today),
    orderable: row.orderable,
  };
}
