import assert from "node:assert";
import { dateSchema, type MovementQuery } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { decodeCursor, encodeCursor, type VendorScope } from "../http/index.ts";
import { selectMovementPage } from "./select-movement-page.ts";

const sortKeySchema = z.tuple([dateSchema, z.int()]);
type SortKey = z.infer<typeof sortKeySchema>;

/** Returns the (date, seq) below which the page starts: the cursor or the range's end. */
function getUpperBound({ after, to }: MovementQuery): SortKey {
  const cursor = decodeCursor(after, sortKeySchema);
  if (cursor && (!to || cursor[0] <= to)) return cursor;
  return [to ?? "infinity", Number.MAX_SAFE_INTEGER];
}

@Injectable()
export class MovementsService {
  constructor(private readonly manager: EntityManager) {}

  /**
   * Returns a `MovementPage` as JSON text. PostgreSQL serialises the items, because parsing and
   * serialising their rows here would take most of the request's time on the event loop.
   */
  async getMovementPageJson(scope: VendorScope, query: MovementQuery): Promise<string> {
    const [page] = await selectMovementPage(this.manager, [
      scope.vendorId,
      query.from ?? "-infinity",
      ...getUpperBound(query),
      query.limit,
    ]);
    assert(page, "selectMovementPage returned no row");

    const next = page.has_more ? encodeCursor([page.last_date, Number(page.last_seq)]) : null;
    return `{"items":${page.items_json},"next":${JSON.stringify(next)},"balance":"${page.balance}"}`;
  }
}
