import {
  addDays,
  getToday,
  type CalendarDate,
  type DailyLogRow,
  type LogChange,
  type LogConflict,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import type { EntityManager } from "typeorm";
import { awaitPipeline, mapProductRow, type FigureFilter } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { applyLogChanges } from "./apply-log-changes.ts";
import {
  selectChangedLogRows,
  selectLogRows,
  selectStoredFigures,
  upsertFigures,
  type StoredFigures,
} from "./log-queries.ts";
import { subtractCountedSale } from "./subtract-counted-sale.ts";

interface LogRowFilter {
  date: CalendarDate;
  /** Omit for every point of sale. */
  posId?: string;
  /** Omit for every product. */
  productIds?: string[];
}

function mapLogRows(rows: DailyLogRow[], today: CalendarDate): DailyLogRow[] {
  return rows.map((row) => ({ ...row, product: mapProductRow(row.product, today) }));
}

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
    return mapLogRows(rows, getToday(scope));
  }

  async loadChangedRows(
    manager: EntityManager,
    scope: VendorScope,
    filter: FigureFilter,
  ): Promise<DailyLogRow[]> {
    const rows = await selectChangedLogRows(manager, { ...filter, vendorId: scope.vendorId });
    return mapLogRows(rows, getToday(scope));
  }

  /** Applies `changes` in order to the logs of `date`. Call `lockVendorRows` first. */
  async saveChanges(
    manager: EntityManager,
    scope: VendorScope,
    date: CalendarDate,
    changes: LogChange[],
  ) {
    const storedRows = await this.loadStoredFigures(manager, scope, date, changes);
    return this.writeChanges(manager, scope, date, changes, storedRows);
  }

  /** The first round trip of `saveChanges`, for a caller that adds it to a pipeline. */
  loadStoredFigures(
    manager: EntityManager,
    { vendorId }: VendorScope,
    date: CalendarDate,
    changes: LogChange[],
  ): Promise<StoredFigures[]> {
    const productIds = changes.map((change) => change.product_id);
    return selectStoredFigures(manager, { vendorId, firstDate: addDays(date, -1), productIds });
  }

  /** The second round trip of `saveChanges`. */
  async writeChanges(
    manager: EntityManager,
    { vendorId, now }: VendorScope,
    date: CalendarDate,
    changes: LogChange[],
    storedRows: StoredFigures[],
  ): Promise<{ conflicts: LogConflict[]; figureVersion?: number }> {
    const { rows, sales, countedSales, conflicts } = applyLogChanges(
      storedRows,
      date,
      changes,
      now,
    );
    const [rowsJson, salesJson] = [JSON.stringify(rows), JSON.stringify(sales)];
    const [[saved]] = await awaitPipeline([
      upsertFigures(manager, { vendorId, date, now, rowsJson, salesJson }),
      ...countedSales.map((sale) => subtractCountedSale(manager, { vendorId, ...sale })),
    ]);
    // A counted sale can change another date's row, which the client must then get from a poll.
    return {
      conflicts,
      figureVersion: countedSales.length > 0 ? undefined : saved?.figure_version,
    };
  }
}
