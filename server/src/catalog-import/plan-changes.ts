import assert from "node:assert";
import { randomUUID } from "node:crypto";
import type { StoredProduct } from "./catalog-queries.ts";
import { type CatalogRow, COLUMNS, type Column, type ColumnValues } from "./columns.ts";
import { InvalidRowsError, type RowProblem } from "./errors.ts";

/** Counts editions, so a row that the file repeats counts once. */
export type ImportCounts = Record<"added" | "changed" | "unchanged", number>;

export interface MatchedRow extends CatalogRow {
  /** The stored product with the row's identifying values, or the id to insert the row with. */
  productId: string;
  isInserted: boolean;
}

interface ChangePlan {
  counts: ImportCounts;
  updates: (CatalogRow["values"] & { id: string })[];
  updatedColumns: Column[];
  /** Inserted products whose edition was already stored, or is on an earlier row. */
  duplicateIds: string[];
}

const IDENTIFYING_COLUMNS = [
  "title",
  "barcode",
  "publication_code",
  "edition",
  "edition_date",
] as const;

function groupBy<Item>(items: readonly Item[], getKey: (item: Item) => string) {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

function getEditionKey({ publication_id, edition, edition_date }: StoredProduct): string {
  return `${publication_id} ${edition} ${edition_date}`;
}

function listDifferingColumns(
  values: Partial<ColumnValues>,
  other: Partial<ColumnValues>,
): Column[] {
  return COLUMNS.filter((column) => column in values && values[column] !== other[column]);
}

/** Matches a row to a product only if its identifying values, as written, name one publication. */
export function matchRows(
  rows: readonly CatalogRow[],
  products: readonly StoredProduct[],
): MatchedRow[] {
  const columns = IDENTIFYING_COLUMNS.filter((column) => rows.some((row) => column in row.values));
  const getKey = (values: Partial<ColumnValues>) =>
    JSON.stringify(columns.map((column) => values[column]));
  const productsByKey = groupBy(products, getKey);

  return rows.map(({ rowNumber, values }) => {
    const [product, ...others] = productsByKey.get(getKey(values)) ?? [];
    const isMatch =
      product && others.every((other) => other.publication_id === product.publication_id);
    return {
      rowNumber,
      values,
      productId: isMatch ? product.id : randomUUID(),
      isInserted: !isMatch,
    };
  });
}

function listConflicts([firstRow, ...laterRows]: [CatalogRow, ...CatalogRow[]]): RowProblem[] {
  return laterRows.flatMap(({ rowNumber, values }) =>
    listDifferingColumns(values, firstRow.values).map((column) => ({
      rowNumber,
      column,
      cause: `differs from row ${firstRow.rowNumber}, which has the same publication, edition and edition_date.`,
    })),
  );
}

/**
 * Decides what each edition of the file changes. `products` includes the inserted rows, with the
 * publication that the database gave them. Throws if two rows disagree about one edition.
 */
export function planChanges(
  rows: readonly MatchedRow[],
  products: readonly StoredProduct[],
): ChangePlan {
  const editionKeysById = new Map(products.map((product) => [product.id, getEditionKey(product)]));
  const rowsByEdition = groupBy(rows, ({ productId, rowNumber }) => {
    const editionKey = editionKeysById.get(productId);
    assert(editionKey, `The product of row ${rowNumber} changed during the import. Run it again.`);
    return editionKey;
  });
  const conflicts = [...rowsByEdition.values()].flatMap(listConflicts);
  if (conflicts.length > 0) throw new InvalidRowsError(conflicts);

  const insertedIds = new Set(rows.filter((row) => row.isInserted).map((row) => row.productId));
  const storedProducts = products.filter((product) => !insertedIds.has(product.id));
  const storedByEdition = groupBy(storedProducts, getEditionKey);
  const addedIds = new Set<string>();
  const updates: ChangePlan["updates"] = [];
  const updatedColumns = new Set<Column>();
  let changedCount = 0;

  for (const [editionKey, [{ productId, values }]] of rowsByEdition) {
    const candidates = storedByEdition.get(editionKey);
    if (!candidates) {
      addedIds.add(productId);
      continue;
    }
    // SQL can store an edition twice. A copy with another barcode is a variant with its own price.
    const { barcode } = candidates.find(({ id }) => id === productId) ?? candidates[0];
    const copies = candidates.filter((product) => product.barcode === barcode);
    const differingColumns = copies.flatMap((product) => listDifferingColumns(values, product));
    if (differingColumns.length === 0) continue;
    changedCount += 1;
    updates.push(...copies.map(({ id }) => ({ id, ...values })));
    for (const column of differingColumns) updatedColumns.add(column);
  }

  const unchangedCount = rowsByEdition.size - addedIds.size - changedCount;
  return {
    counts: { added: addedIds.size, changed: changedCount, unchanged: unchangedCount },
    updates,
    updatedColumns: [...updatedColumns],
    duplicateIds: [...insertedIds].filter((id) => !addedIds.has(id)),
  };
}
