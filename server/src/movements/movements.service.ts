import {
  type AccountOverview,
  addDays,
  dateSchema,
  getSearchWords,
  getToday,
  type MovementQuery,
  type MovementRecord,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Any, EntityManager } from "typeorm";
import { z } from "zod";
import { AccountMovementEntity } from "../database/entities/account-movement.entity.ts";
import { createLikePattern, mapMovementRow } from "../database/index.ts";
import { decodeCursor, serializeJsonPage, type VendorScope } from "../http/index.ts";
import { selectDueAmounts, selectOverbilledDebits } from "./overview-queries.ts";
import { selectMatchingPage, selectMovementTotals } from "./search-queries.ts";
import { selectMovementPage } from "./select-movement-page.ts";

/** An older debit is compared with the count only on its order and its receipt. */
const OVERBILLED_DAY_COUNT = 62;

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
    const patterns = query.q ? getSearchWords(query.q).map(createLikePattern) : [];
    const parameters = {
      vendorId: scope.vendorId,
      from: query.from ?? "-infinity",
      to: query.to ?? "infinity",
      patterns,
      boundDate,
      boundSeq,
      limit: query.limit,
    };
    const selectPage = patterns.length > 0 ? selectMatchingPage : selectMovementPage;
    const rows = await selectPage(this.manager, parameters);
    const isFiltered = Boolean(query.from ?? query.to) || patterns.length > 0;
    if (!isFiltered || query.after) return serializeJsonPage(rows);

    const [totals] = await selectMovementTotals(this.manager, parameters);
    return serializeJsonPage(rows.map((row) => ({ ...row, totals })));
  }

  async getOverview(scope: VendorScope): Promise<AccountOverview> {
    const { vendorId } = scope;
    const from = addDays(getToday(scope), -OVERBILLED_DAY_COUNT);
    return {
      dues: await selectDueAmounts(this.manager, { vendorId }),
      overbilled: await selectOverbilledDebits(this.manager, { vendorId, from }),
    };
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
