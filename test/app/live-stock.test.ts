import { expect, test } from "vitest";
import { applyLiveLogs, createEmptyStock } from "@/src/utils/stock/live-stock";

const createEntry = (figures) => ({
  pos_id: "station",
  date: "2027-01-07",
  counter_sold: 0,
  subscription_delivered: 0,
  ...figures,
});

const snapshot = {
  ...createEmptyStock("courier"),
  received: 20,
  sold: 5,
  on_hand: 15,
  vendor_on_hand: 18,
  recent_logs: [createEntry({ counter_sold: 5 })],
};

test("a log that the snapshot already includes is not counted twice", () => {
  const level = applyLiveLogs(snapshot, "station", [createEntry({ counter_sold: 5 })]);

  expect(level).toMatchObject({ sold: 5, on_hand: 15 });
});

test("a changed log replaces its earlier figures", () => {
  const entry = createEntry({ counter_sold: 2, subscription_delivered: 7 });

  expect(applyLiveLogs(snapshot, "station", [entry])).toMatchObject({
    sold: 2,
    delivered: 7,
    on_hand: 11,
  });
});

test("a log of a day after the snapshot is added", () => {
  const entry = createEntry({ date: "2027-01-08", counter_sold: 4 });

  expect(applyLiveLogs(snapshot, "station", [entry])).toMatchObject({ sold: 9, on_hand: 11 });
});

test("another point of sale's log lowers stock only through the vendor's total", () => {
  const entry = createEntry({ pos_id: "harbour", counter_sold: 6 });

  expect(applyLiveLogs(snapshot, "station", [entry])).toMatchObject({ sold: 5, on_hand: 12 });
});

test("the whole vendor's stock includes every log and keeps its returns", () => {
  const vendorSnapshot = { ...snapshot, returned: 3, on_hand: 12, vendor_on_hand: 12 };
  const entry = createEntry({ pos_id: "harbour", counter_sold: 6 });

  expect(applyLiveLogs(vendorSnapshot, null, [entry])).toMatchObject({ sold: 11, on_hand: 6 });
});
