import { dateSchema, type MovementPage, type MovementQuery } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { createPage, decodeCursor, type VendorScope } from "../http/index.ts";
import { mapMovementRow } from "./movement-rows.ts";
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

  async listMovements(scope: VendorScope, query: MovementQuery): Promise<MovementPage> {
    const rows = await selectMovementPage(this.manager, [
      scope.vendorId,
      query.from ?? "-infinity",
      ...getUpperBound(query),
      query.limit + 1,
    ]);
    const page = createPage(
      rows.filter((row) => row.id !== null),
      query.limit,
      (row): SortKey => [row.date, Number(row.seq)],
      (row) => ({ ...mapMovementRow(row), running_balance: row.running_balance }),
    );
    return { ...page, balance: rows[0]?.balance ?? "0.00" };
  }
}
