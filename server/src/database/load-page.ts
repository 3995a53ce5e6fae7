import {
  dateSchema,
  idSchema,
  instantInputSchema,
  isStorableText,
  type Page,
  type PageQuery,
} from "@dawnstand/contract";
import type { ObjectLiteral, SelectQueryBuilder } from "typeorm";
import { z } from "zod";
import { createPage, decodeCursor } from "../http/index.ts";

/** A cursor is client input, so each value must be one that its PostgreSQL type accepts. */
const CURSOR_VALUE_SCHEMAS = {
  bigint: z.coerce.number().int(),
  boolean: z.boolean(),
  date: dateSchema,
  integer: z.int32(),
  text: z.string().refine(isStorableText),
  // The column must have the precision of a `Date`: milliseconds.
  timestamptz: instantInputSchema.transform((instant) => new Date(instant)),
  uuid: idSchema,
};

type SortType = keyof typeof CURSOR_VALUE_SCHEMAS;

export interface SortColumn {
  /** A column or SQL expression that is never null. */
  expression: string;
  type: SortType;
  direction: "ASC" | "DESC";
}

export function sortAscending(expression: string, type: SortType): SortColumn {
  return { expression, type, direction: "ASC" };
}

export function sortDescending(expression: string, type: SortType): SortColumn {
  return { expression, type, direction: "DESC" };
}

/** Names both the selected value of the sort column at `index` and its cursor parameter. */
function getSortAlias(index: number): string {
  return `sort_key_${index}`;
}

/** Compares adjacent columns of one direction as a row, which an index can seek to. */
function buildAfterCondition(order: readonly SortColumn[], startIndex = 0): string {
  const direction = order[startIndex]?.direction;
  const endIndex = order.findIndex(
    (column, index) => index > startIndex && column.direction !== direction,
  );
  const isLastGroup = endIndex === -1;
  const group = order.slice(startIndex, isLastGroup ? undefined : endIndex);
  const columns = group.map((column) => `(${column.expression})`).join(", ");
  const values = group.map((_column, index) => `:${getSortAlias(startIndex + index)}`).join(", ");
  const operator = direction === "ASC" ? ">" : "<";
  const isAfter = `(${columns}) ${operator} (${values})`;
  if (isLastGroup) return isAfter;
  const isEqualOrAfter = `(${columns}) ${operator}= (${values})`;
  return `(${isEqualOrAfter} AND (${isAfter} OR ${buildAfterCondition(order, endIndex)}))`;
}

function restrictToPage<Entity extends ObjectLiteral>(
  query: SelectQueryBuilder<Entity>,
  order: readonly SortColumn[],
  { after, limit }: PageQuery,
): SelectQueryBuilder<Entity> {
  order.forEach(({ expression, direction }, index) => {
    // Without the parentheses, TypeORM would rename the entity's column instead of adding one.
    query.addSelect(`(${expression})`, getSortAlias(index));
    query.addOrderBy(getSortAlias(index), direction);
  });
  const valueSchemas = order.map((column): z.ZodType => CURSOR_VALUE_SCHEMAS[column.type]);
  const sortKey = decodeCursor(after, z.tuple(valueSchemas as [z.ZodType, ...z.ZodType[]]));
  if (sortKey) {
    query.andWhere(buildAfterCondition(order));
    sortKey.forEach((value, index) => query.setParameter(getSortAlias(index), value));
  }
  return query.limit(limit + 1);
}

/**
 * Loads a keyset page of entities. `order` must be unique, and `query` may join only to-one
 * relations. `mapEntity` also receives the raw row, for what `addSelect` computed.
 */
export async function loadPage<
  Entity extends ObjectLiteral,
  Item,
  Row extends ObjectLiteral = ObjectLiteral,
>(
  query: SelectQueryBuilder<Entity>,
  order: readonly SortColumn[],
  pageQuery: PageQuery,
  mapEntity: (entity: Entity, row: Row) => Item,
): Promise<Page<Item>> {
  const { entities, raw } = await restrictToPage(query, order, pageQuery).getRawAndEntities<Row>();
  return createPage(
    entities.map((entity, index) => ({ entity, row: raw[index] as Row })),
    pageQuery.limit,
    ({ row }) => order.map((_column, index): unknown => row[getSortAlias(index)]),
    ({ entity, row }) => mapEntity(entity, row),
  );
}
