import { idSchema, instantSchema, type Page, type PageQuery } from "@dawnstand/contract";
import type { SelectQueryBuilder } from "typeorm";
import { z } from "zod";
import { createPage, decodeCursor } from "../http/index.ts";

const sortKeySchema = z.tuple([instantSchema, idSchema]);

/** Fetches a page of a table whose `created_at` has the precision of a `Date`, milliseconds. */
export async function fetchNewestFirst<Row extends { id: string; created_at: Date }, Item>(
  query: SelectQueryBuilder<Row>,
  { after, limit }: PageQuery,
  mapRow: (row: Row) => Item,
): Promise<Page<Item>> {
  const sortKey = decodeCursor(after, sortKeySchema);
  if (sortKey) {
    const [createdAt, id] = sortKey;
    query.andWhere("(created_at, id) < (:createdAt, :id)", { createdAt: new Date(createdAt), id });
  }
  const rows = await query
    .orderBy({ created_at: "DESC", id: "DESC" })
    .limit(limit + 1)
    .getMany();
  return createPage(rows, limit, (row) => [row.created_at, row.id], mapRow);
}
