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
import { PricedDailyLogEntity } from "../database/entities/priced-daily-log.entity.ts";
import { ProductEntity } from "../database/entities/product.entity.ts";
import { mapProductRow } from "../database/index.ts";
import { enforceRule, type VendorScope } from "../http/index.ts";
import { checkLogFigures } from "./check-log-figures.ts";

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
    const query = manager
      .createQueryBuilder<PricedDailyLogEntity & { product: ProductEntity }>(
        PricedDailyLogEntity,
        "log",
      )
      .innerJoinAndMapOne("log.product", ProductEntity, "product", "product.id = log.product_id")
      .where({ vendor_id: scope.vendorId, date })
      .orderBy({ "product.title": "ASC", "product.edition_date": "DESC", "log.id": "ASC" });
    if (posId) query.andWhere({ pos_id: posId });
    if (productIds) query.andWhere({ product_id: Any(productIds) });

    const today = getToday(scope);
    return (await query.getMany()).map((log) => ({
      id: log.id,
      vendor_id: log.vendor_id,
      pos_id: log.pos_id,
      date: log.date,
      product_id: log.product_id,
      counter_sold: log.counter_sold,
      subscription_delivered: log.subscription_delivered,
      price: log.price,
      updated_at: log.updated_at.toISOString(),
      product: mapProductRow(log.product, today),
    }));
  }

  /** Applies `changes` in order to the logs of `date`. Call `lockVendorRows` first. */
  async saveChanges(
    manager: EntityManager,
    scope: VendorScope,
    date: CalendarDate,
    changes: LogChange[],
  ): Promise<void> {
    const day = { vendor_id: scope.vendorId, date };
    const productIds = changes.map((change) => change.product_id);
    const storedRows = await manager.findBy(DailyLogEntity, {
      ...day,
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
    await manager.upsert(
      DailyLogEntity,
      [...changedByKey.values()].map((row) => ({ ...day, ...row, updated_at: scope.now })),
      ["pos_id", "date", "product_id"],
    );
  }
}
