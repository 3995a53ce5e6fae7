import type { StockAdjustment, StockEvent, StockHistory, StockSnapshot } from "@dawnstand/contract";
import type { LocalStockState } from "./live-stock";
import { listNewerSources } from "./local-sources";
import { applyOpenLogs } from "./open-logs";

export type HistoryRow = { id: string; date: string } & (
  { event: StockEvent } | { adjustment: StockAdjustment; isWaiting: boolean }
);

interface HistoryInput extends Pick<LocalStockState, "openLogs" | "sources"> {
  /** Undefined while none is cached. The rows are then those that the phone itself knows. */
  history: StockHistory | undefined;
  snapshot: StockSnapshot;
  localAdjustments: readonly { adjustment: StockAdjustment; status: string }[];
}

/** Within a day, latest first, in the order in which they usually happen. */
const DAY_ORDER = ["adjustment", "returned", "sold", "delivered", "received"];

const getRank = (row: HistoryRow) =>
  DAY_ORDER.indexOf("event" in row ? row.event.kind : "adjustment");

function listEventRows({ history, snapshot, openLogs, sources }: HistoryInput) {
  const eventsById = new Map<string, StockEvent>();
  function setEvent(event: StockEvent, index = 0) {
    const { kind, pos_id, date, order } = event;
    // Only returns can repeat on one day without an id of their own.
    eventsById.set(
      order?.id ?? [kind, pos_id, date, kind === "returned" && index].join("/"),
      event,
    );
  }

  history?.events.forEach(setEvent);
  for (const { pos_id, date, ...log } of applyOpenLogs(snapshot, null, openLogs).recentLogs) {
    setEvent({ kind: "sold", pos_id, date, qty: log.counter_sold, order: null });
    setEvent({ kind: "delivered", pos_id, date, qty: log.subscription_delivered, order: null });
  }
  for (const { local } of listNewerSources(snapshot.sources, sources.get(snapshot.product_id))) {
    const { id, pos_id, checkIn, received: qty = 0 } = local;
    if (!checkIn) continue;
    const order = { id, number: checkIn.orderNumber, listed_qty: qty };
    setEvent({ kind: "received", pos_id, date: checkIn.date, order, ...eventsById.get(id), qty });
  }
  return [...eventsById]
    .filter(([, event]) => event.qty > 0 || event.order)
    .map(([id, event]) => ({ id, date: event.date, event }));
}

function listAdjustmentRows({ history, snapshot, localAdjustments }: HistoryInput) {
  const rowsById = new Map(
    history?.adjustments.map((adjustment) => [adjustment.id, { adjustment, isWaiting: false }]),
  );
  for (const { adjustment, status } of localAdjustments) {
    // An undo is final, so no version in the outbox is newer than a fetched one that has it.
    if (
      adjustment.product_id !== snapshot.product_id ||
      rowsById.get(adjustment.id)?.adjustment.undone_at
    )
      continue;
    rowsById.set(adjustment.id, { adjustment, isWaiting: status === "waiting" });
  }
  return [...rowsById]
    .map(([id, row]) => ({ id, date: row.adjustment.date, ...row }))
    .sort((a, b) => b.adjustment.created_at.localeCompare(a.adjustment.created_at));
}

/** Lists an edition's history with the outbox applied, newest first. A null `posId` means all. */
export function listHistoryRows(input: HistoryInput, posId: string | null): HistoryRow[] {
  const isShown = (...posIds: (string | null)[]) => posId === null || posIds.includes(posId);
  return [
    ...listAdjustmentRows(input).filter(({ adjustment }) =>
      isShown(adjustment.pos_id, adjustment.to_pos_id),
    ),
    ...listEventRows(input).filter(({ event }) => isShown(event.pos_id)),
  ].sort((a, b) => b.date.localeCompare(a.date) || getRank(a) - getRank(b));
}
