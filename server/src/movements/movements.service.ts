import { dateSchema, type MovementQuery, type MovementRecord } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Any, EntityManager } from "typeorm";
import { z } from "zod";
import { AccountMovementEntity } from "../database/entities/account-movement.entity.ts";
import { decodeCursor, serializeJsonPage, type VendorScope } from "../http/index.ts";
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

  /** Returns a `MovementPage` as JSON text. */
  async getMovementPageJson(scope: VendorScope, query: MovementQuery): Promise<string> {
    const [boundDate, boundSeq] = getUpperBound(query);
    const rows = await selectMovementPage(this.manager, {
      vendorId: scope.vendorId,
      from: query.from ?? "-infinity",
      boundDate,
      boundSeq,
      limit: query.limit,
    });
    return serializeJsonPage(rows);
  }

  /** Loads the movements that belong to any of `returnIds`, oldest first. */
  async loadReturnCredits(
    manager: EntityManager,
    scope: VendorScope,
    returnIds: string[],
  ): Promise<MovementRecord[]> {
    const movements = await manager.find(AccountMovementEntity, {
      where: { vendor_id: scope.vendorId, return_id: Any(returnIds) },
      order: { date: "ASC", seq: "ASC" },
    });
    return movements.map(mapMovementRow);
  }
}
