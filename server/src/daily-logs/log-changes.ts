import {
  applyLogChange,
  type CalendarDate,
  type LogChange,
  type LogFigures,
} from "@dawnstand/contract";
import type { EntityManager } from "typeorm";
import { prepareStatement } from "../database/index.ts";
import { enforceRule, type VendorScope } from "../http/index.ts";
import { checkLogFigures } from "./check-log-figures.ts";

type RowKey = Pick<LogChange, "pos_id" | "product_id">;
type FiguresRow = RowKey & LogFigures;

const selectFigures = prepareStatement<FiguresRow>(`
  SELECT pos_id, product_id, counter_sold, subscription_delivered FROM daily_logs
  WHERE vendor_id = $1 AND date = $2 AND product_id = ANY($3)`);

const upsertFigures = prepareStatement(`
  INSERT INTO daily_logs (vendor_id, date, updated_at,
    pos_id, product_id, counter_sold, subscription_delivered)
  SELECT $1, $2, $3, figures.* FROM json_to_recordset($4)
    AS figures (pos_id uuid, product_id uuid, counter_sold integer, subscription_delivered integer)
  ON CONFLICT (pos_id, date, product_id) DO UPDATE SET
    counter_sold = excluded.counter_sold,
    subscription_delivered = excluded.subscription_delivered,
    updated_at = excluded.updated_at`);

const serializeKey = ({ pos_id, product_id }: RowKey) => `${pos_id}/${product_id}`;

/** Applies `changes` in order to the logs of `date`. Call `lockVendorRows` first. */
export async function saveLogChanges(
  manager: EntityManager,
  scope: VendorScope,
  date: CalendarDate,
  changes: LogChange[],
): Promise<void> {
  const productIds = changes.map((change) => change.product_id);
  const storedRows = await selectFigures(manager, [scope.vendorId, date, productIds]);
  const storedByKey = new Map(storedRows.map((row) => [serializeKey(row), row]));

  const changedByKey = new Map<string, FiguresRow>();
  for (const change of changes) {
    const key = serializeKey(change);
    const figures = applyLogChange(changedByKey.get(key) ?? storedByKey.get(key), change);
    enforceRule(checkLogFigures(figures));
    changedByKey.set(key, { pos_id: change.pos_id, product_id: change.product_id, ...figures });
  }
  const changedRows = JSON.stringify([...changedByKey.values()]);
  await upsertFigures(manager, [scope.vendorId, date, scope.now, changedRows]);
}
