import {
  applyLogChange,
  getToday,
  type CalendarDate,
  type DailyLogRow,
  type LogChange,
  type LogFigures,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Any, type EntityManager } from "typeorm";
import { DailyLogEntity } from "../database/entities/daily-log.entity.ts";
import { mapProductRow } from "../database/index.ts";
import { enforceRule, type VendorScope } from "../http/index.ts";
import { checkLogFigures } from "./check-log-figures.ts";
import { selectLogRows, upsertFigures } from "./log-queries.ts";

type RowKey = Pick<LogChange, "pos_id" | "product_id">;

interface LogRowFilter {
  date: CalendarDate;
  /** Omit for every point of sale. */
  posId?: string;
  /** Omit for every product. */
  productIds?: string[];
}

const serializeKey = ({ pos_id, product_id }: RowKey) => `${pos_id}/${product_id}`;

/** Reads and changes log rows inside the caller's transaction. */
@Injectable()
export class LogRowsService {
  async loadRows(
    manager: EntityManager,
    scope: VendorScope,
    { date, posId, productIds }: LogRowFilter,
  ): Promise<DailyLogRow[]> {
    const { vendorId } = scope;
    const rows = await selectLogRows(manager, {
      vendorId,
      date,
      posId: posId ?? null,
      productIds: productIds ?? null,
    });
    const today = getToday(scope);
    return rows.map((row) => ({
      id: row.log_id,
      vendor_id: vendorId,
      pos_id: row.pos_id,
      date,
      product_id: row.id,
      counter_sold: row.counter_sold,
      subscription_delivered: row.subscription_delivered,
      price: row.day_price,
      updated_at: row.updated_at.toISOString(),
      product: mapProductRow(row, today),
    }));
  }

  /** Applies `changes` in order to the logs of `date`. Call `lockVendorRows` first. */
  async saveChanges(
    manager: EntityManager,
    scope: VendorScope,
    date: CalendarDate,
    changes: LogChange[],
  ): Promise<void> {
    const { vendorId, now } = scope;
    const productIds = changes.map((change) => change.product_id);
    const storedRows = await manager.findBy(DailyLogEntity, {
      vendor_id: vendorId,
      date,
      product_id: Any(productIds),
    });
    const storedByKey = new Map(storedRows.map((row) => [serializeKey(row), row]));

    const changedByKey = new Map<string, RowKey & LogFigures>();
    for (const change of changes) {
      const key = serializeKey(change);
      const figures = applyLogChange(changedByKey.get(key) ?? storedByKey.get(key), change);
      enforceRule(checkLogFigures(figures));
      changedByKey.set(key, { pos_id: change.pos_id, product_id: change.product_id, ...figures });
    }
    const rowsJson = JSON.stringify([...changedByKey.values()]);
    await upsertFigures(manager, { vendorId, date, now, rowsJson });
  }
}
