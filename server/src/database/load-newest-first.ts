import { idSchema, instantSchema, type Page, type PageQuery } from "@dawnstand/contract";
import type { SelectQueryBuilder } from "typeorm";
import { z } from "zod";
import { createPage, decodeCursor } from "../http/index.ts";

const sortKeySchema = z.tuple([instantSchema, idSchema]);

/** Loads a page of `query`. `timeColumn` must have the precision of a `Date`: milliseconds. */
export async function loadNewestFirst<
  Column extends string,
  Row extends { id: string } & Record<Column, Date>,
  Item,
>(
  query: SelectQueryBuilder<Row>,
  timeColumn: Column,
  { after, limit }: PageQuery,
  mapRow: (row: Row) => Item,
): Promise<Page<Item>> {
  const sortKey = decodeCursor(after, sortKeySchema);
  if (sortKey) {
    const [time, id] = sortKey;
    query.andWhere(`(${timeColumn}, id) < (:time, :id)`, { time: new Date(time), id });
  }
  const rows = await query
    .orderBy({ [timeColumn]: "DESC", id: "DESC" })
    .limit(limit + 1)
    .getMany();
  return createPage(rows, limit, (row) => [row[timeColumn], row.id], mapRow);
}
