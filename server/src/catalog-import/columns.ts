import { normalizeSearchText } from "@dawnstand/contract";
import type { ProductEntity } from "../database/entities/product.entity.ts";

export const REQUIRED_COLUMNS = ["title", "edition", "edition_date", "price"] as const;
export const COLUMNS = [
  ...REQUIRED_COLUMNS,
  "barcode",
  "publication_code",
  "description",
  "cover_url",
  "kind",
  "orderable",
] as const;

export type Column = (typeof COLUMNS)[number];
export type ColumnValues = Pick<ProductEntity, Column>;

/** What a blank cell means, and what a new edition takes for a column that the file lacks. */
export const DEFAULT_VALUES: Partial<ColumnValues> = {
  barcode: "",
  publication_code: null,
  description: "",
  cover_url: null,
  kind: "current",
  orderable: true,
};

export interface CatalogRow {
  rowNumber: number;
  /** Has a key for each column of the file, and no other. */
  values: Pick<ColumnValues, (typeof REQUIRED_COLUMNS)[number]> & Partial<ColumnValues>;
}

function normalizeHeading(heading: string): string {
  return normalizeSearchText(heading).replace(/[\s_-]/g, "");
}

/** Returns the column that `heading` names, whatever its case and word separators. */
export function findColumn(heading: string): Column | undefined {
  const name = normalizeHeading(heading);
  return COLUMNS.find((column) => normalizeHeading(column) === name);
}
