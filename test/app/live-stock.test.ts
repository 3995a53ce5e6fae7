import { describe, expect, test } from "vitest";
import { getLiveSellThrough } from "@/src/utils/sales/live-sell-through";
import { sumLostCopies } from "@/src/utils/stock/live-return-form";
import { createEmptyStock, getCopiesLeft, getLiveStockLevel } from "@/src/utils/stock/live-stock";

const TODAY = "2027-01-07";

const fetchedLog = {
  pos_id: "station",
  date: TODAY,
  counter_sold: 5,
  subscription_delivered: 0,
  updated_at: "2027-01-07T06:00:00.000Z",
};
const snapshot = {
  ...createEmptyStock("courier"),
  received: 20,
  sold: 5,
  recent_logs: [fetchedLog],
};

/** By default, the fetched log with a write waiting. */
function createOpenLog({ isLoaded = true, ...fields }) {
  const row = { ...fetchedLog, syncStatus: "waiting", ...fields };
  return { pos_id: row.pos_id, date: row.date, isLoaded, rows: new Map([["courier", row]]) };
}

function getLevel(logFields, { posId = "station", round, fetched = snapshot } = {}) {
  return getLiveStockLevel(fetched, posId, {
    openLogs: [createOpenLog(logFields)],
    round,
    sources: new Map(),
    reservations: { claims: new Map() },
  });
}

test("a log that the snapshot already includes is not counted twice", () => {
  expect(getLevel({ counter_sold: 5 })).toMatchObject({ sold: 5, on_hand: 15 });
});

test("a changed log replaces its earlier figures", () => {
  const level = getLevel({ counter_sold: 2, subscription_delivered: 7 });

  expect(level).toMatchObject({ sold: 2, delivered: 7, on_hand: 11 });
});

test("a log of a day after the snapshot is added", () => {
  expect(getLevel({ date: "2027-01-08", counter_sold: 4 })).toMatchObject({ sold: 9, on_hand: 11 });
});

test("a cached row that is older than the snapshot's does not hide another phone's sales", () => {
  const row = { counter_sold: 1, syncStatus: "sent", updated_at: "2027-01-07T05:00:00.000Z" };

  expect(getLevel(row)).toMatchObject({ sold: 5 });
});

test("writes to a log that was never read add to the snapshot's figures", () => {
  const row = {
    isLoaded: false,
    updated_at: undefined,
    counter_sold: 0,
    subscription_delivered: 2,
  };

  expect(getLevel(row)).toMatchObject({ sold: 5, delivered: 2 });
});

test("another point of sale's log does not change this one's stock", () => {
  expect(getLevel({ pos_id: "harbour", counter_sold: 60 })).toMatchObject({ sold: 5, on_hand: 15 });
});

test("the whole vendor's stock includes every log and keeps its returns", () => {
  const options = { posId: null, fetched: { ...snapshot, returned: 3 } };

  expect(getLevel({ pos_id: "harbour", counter_sold: 6 }, options)).toMatchObject({
    sold: 11,
    on_hand: 6,
  });
});

describe("with 8 copies on today's round", () => {
  const round = { date: TODAY, posId: "station", copyCounts: new Map([["courier", 8]]) };

  test("an unsent mark lowers the owed copies and leaves to_sell as it was", () => {
    expect(getLevel({ subscription_delivered: 3 }, { round })).toMatchObject({
      owed: 5,
      to_sell: 7,
    });
  });

  test("nothing is owed at a point of sale that the round does not leave from", () => {
    expect(getLevel({}, { round: { ...round, posId: "harbour" } })).toMatchObject({ to_sell: 15 });
  });

  test("without a cached route, the fetched owed copies are used", () => {
    const level = getLevel({ subscription_delivered: 3 }, { fetched: { ...snapshot, owed: 8 } });

    expect(level).toMatchObject({ owed: 5, to_sell: 7 });
  });

  test("selling an owed copy leaves none, and is not a mismatch", () => {
    const level = getLevel({ counter_sold: 13 }, { round });

    expect([level.to_sell, getCopiesLeft(level)]).toEqual([-1, 0]);
  });
});

test("unsent sales raise an edition's sell-through to at most what it received", () => {
  const publication = { received: 50, sold: 25, open_editions: [snapshot] };

  const item = getLiveSellThrough(publication, null, {
    openLogs: [createOpenLog({ counter_sold: 99 })],
    sources: new Map(),
  });

  expect(item).toEqual({ received: 50, sold: 40 });
});

test.each([
  ["count", { id: "order", received: 12, checkIn: {} }, 42],
  ["move", { id: "move", moved: -6 }, 44],
])(
  "an unsent %s changes the copies that sell-through is out of",
  (_kind, source, expectedCount) => {
    const edition = { ...snapshot, sources: [{ id: "order", pos_id: "station", received: 20 }] };
    const publication = { received: 50, sold: 25, open_editions: [edition] };
    const sources = new Map([["courier", [{ ...source, pos_id: "station", isWaiting: true }]]]);

    const item = getLiveSellThrough(publication, "station", { openLogs: [], sources });

    expect(item).toEqual({ received: expectedCount, sold: 25 });
  },
);

test.each([
  ["station", 6],
  ["stall", 1],
  [null, 7],
])(
  "a return form's lost copies at %s count each sent and unsent loss once",
  (posId, expectedCount) => {
    const sentLoss = { id: "rain", pos_id: "station", lost: 6 };
    const unsentLoss = { id: "theft", pos_id: "stall", lost: 1 };
    const holdings = [
      { product_id: "courier", pos_id: "station", sources: [sentLoss] },
      { product_id: "courier", pos_id: "stall", sources: [] },
    ];
    const sources = new Map([["courier", [sentLoss, unsentLoss]]]);

    expect(sumLostCopies({ holdings }, posId, sources).get("courier")).toBe(expectedCount);
  },
);
