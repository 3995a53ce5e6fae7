import fc from "fast-check";
import { expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const pickRow = (rows, index) => rows[index % rows.length];
const sumBy = (rows, getValue) => rows.reduce((sum, row) => sum + getValue(row), 0);
const getCountKey = (line) => `${line.order_id}/${line.product_id}`;
const EMPTY_LEVEL = {
  received: 0,
  moved: 0,
  sold: 0,
  delivered: 0,
  returned: 0,
  lost: 0,
  on_hand: 0,
};

async function readSourceRows(vendorId) {
  const selectRows = (sql) => backOffice.query(sql, [vendorId]);
  return {
    lines: await selectRows(
      `SELECT order_lines.*, state, pos_id FROM order_lines JOIN orders ON orders.id = order_id
       WHERE vendor_id = $1 ORDER BY seq`,
    ),
    logs: await selectRows("SELECT * FROM daily_logs WHERE vendor_id = $1 ORDER BY updated_at"),
    returns: await selectRows("SELECT * FROM returns WHERE vendor_id = $1 ORDER BY created_at"),
    shares: await selectRows("SELECT * FROM return_shares WHERE vendor_id = $1"),
  };
}

/** `facts` holds the counts and adjustments that the test sent, so the server's tables are not trusted. */
function recountStock(rows, facts, productId, posId?) {
  const isCounted = (row) => row.product_id === productId && (!posId || row.pos_id === posId);
  const deliveredLines = rows.lines.filter(
    (line) => line.state === "delivered" && isCounted(line) && !facts.counts.has(getCountKey(line)),
  );
  // Each order has one line. A count follows its order to another stand, and is deleted with it.
  const counts = [...facts.counts.values()].flatMap((count) =>
    rows.lines
      .filter((line) => line.order_id === count.order_id)
      .map(({ pos_id }) => ({ ...count, pos_id })),
  );
  const adjustments = facts.adjustments.filter((adjustment) => !adjustment.isUndone);
  const sumAdjustments = (reason) =>
    sumBy(adjustments.filter(isCounted), (row) => (row.reason === reason ? row.qty : 0));
  const incomingMoves = adjustments.filter(
    (row) => row.to_pos_id && isCounted({ ...row, pos_id: row.to_pos_id }),
  );
  const returnLines = rows.returns
    .filter((vendorReturn) => vendorReturn.state !== "draft")
    .flatMap((vendorReturn) => vendorReturn.submitted_lines)
    .filter((line) => line.product_id === productId);

  const received =
    sumBy(deliveredLines, (line) => line.delivered_qty ?? line.qty) +
    sumBy(counts.filter(isCounted), (count) => count.qty);
  const sold = sumBy(rows.logs.filter(isCounted), (log) => log.counter_sold);
  const delivered = sumBy(rows.logs.filter(isCounted), (log) => log.subscription_delivered);
  const returned = sumBy(posId ? rows.shares.filter(isCounted) : returnLines, (line) => line.qty);
  const moved = sumBy(incomingMoves, (move) => move.qty) - sumAdjustments("moved");
  const lost = sumAdjustments("lost");
  const onHand = received + moved - sold - delivered - returned - lost;
  return { received, moved, sold, delivered, returned, lost, on_hand: onHand };
}

/** An operation that edits an existing row does nothing while there is no such row. */
const OPERATIONS = {
  addOrder: ({ pos, product, qty, index }) =>
    backOffice.addOrder(pos, [{ product_id: product.id, qty }], {
      state: pickRow(["delivered", "delivered", "draft", "dispatched", "cancelled"], index),
    }),
  deliverOrders: ({ pos }) =>
    backOffice.query(
      "UPDATE orders SET state = 'delivered' WHERE pos_id = $1 AND state = 'dispatched'",
      [pos.id],
    ),
  moveOrder: ({ line, pos }) =>
    line && backOffice.update("orders", line.order_id, { pos_id: pos.id }),
  deleteOrder: ({ line }) =>
    line && backOffice.query("DELETE FROM orders WHERE id = $1", [line.order_id]),
  setDeliveredQuantity: ({ line, qty }) =>
    line && backOffice.update("order_lines", line.id, { delivered_qty: qty - 1 }),
  replaceLineProduct: ({ line, product }) =>
    line && backOffice.update("order_lines", line.id, { product_id: product.id }),
  checkIn: async ({ client, facts, line, qty }) => {
    if (!["dispatched", "delivered"].includes(line?.state)) return;
    const lines = [{ line_id: line.id, counted_qty: qty - 1 }];
    await client.put(`/orders/${line.order_id}/check-in`, { lines });
    facts.counts.set(getCountKey(line), { ...line, qty: qty - 1 });
  },
  adjustStock: async ({ client, facts, pos, otherPos, product, qty, index }) => {
    const reason = pickRow(["moved", "damaged", "lost"], index);
    const to_pos_id = reason === "moved" ? otherPos.id : null;
    const input = { pos_id: pos.id, to_pos_id, product_id: product.id, qty, reason };
    const { body } = await client.post("/stock-adjustments", input);
    facts.adjustments.push({ ...input, id: body.id });
  },
  undoAdjustment: async ({ client, facts, index }) => {
    const adjustment = pickRow(facts.adjustments, index);
    if (!adjustment) return;
    await client.post(`/stock-adjustments/${adjustment.id}/undo`, {});
    adjustment.isUndone = true;
  },
  saveLog: ({ pos, product, qty, index }) =>
    backOffice.query(
      `INSERT INTO daily_logs (vendor_id, pos_id, date, product_id, counter_sold, subscription_delivered)
       VALUES ($1, $2, $3, $4, $5, $6)
       ON CONFLICT (pos_id, date, product_id) DO UPDATE SET counter_sold = $5`,
      [pos.vendor_id, pos.id, getTestDate(-(index % 3)), product.id, qty - 1, index % 4],
    ),
  deleteLog: ({ log }) => log && backOffice.query("DELETE FROM daily_logs WHERE id = $1", [log.id]),
  addReturn: async ({ vendor, product, qty, index }) =>
    backOffice.insert("returns", {
      vendor_id: vendor.id,
      form_id: (await backOffice.addReturnForm(vendor, [product])).id,
      lines: [{ product_id: product.id, qty }],
      state: pickRow(["draft", "submitted", "checked"], index),
    }),
  creditReturn: ({ vendorReturn }) =>
    vendorReturn && backOffice.update("returns", vendorReturn.id, { state: "credited" }),
  addReturnLine: ({ vendorReturn, product, qty }) =>
    vendorReturn &&
    backOffice.update("returns", vendorReturn.id, {
      lines: [...vendorReturn.lines, { product_id: product.id, qty }],
    }),
  deleteReturn: ({ vendorReturn }) =>
    vendorReturn && backOffice.query("DELETE FROM returns WHERE id = $1", [vendorReturn.id]),
};

const stepArbitrary = fc.record({
  name: fc.constantFrom(
    "addOrder",
    "addOrder",
    "saveLog",
    "checkIn",
    "adjustStock",
    "adjustStock",
    ...Object.keys(OPERATIONS),
  ),
  posIndex: fc.nat(1),
  productIndex: fc.nat(2),
  index: fc.nat(59),
  qty: fc.integer({ min: 1, max: 40 }),
});

test("received ± moved = sold + delivered + returned + lost + on hand, by a plain recount", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: "max" });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { vendor, client } = await server.signInNewVendor();
      const pointsOfSale = await Promise.all([1, 2].map(() => backOffice.addPointOfSale(vendor)));
      const products = await Promise.all(
        ["Anchor", "Beacon", "Courier"].map((title) => backOffice.addProduct(vendor, { title })),
      );

      const facts = { counts: new Map(), adjustments: [] };
      let rows = await readSourceRows(vendor.id);
      for (const step of steps) {
        await OPERATIONS[step.name]({
          ...step,
          vendor,
          client,
          facts,
          otherPos: pointsOfSale[1 - step.posIndex],
          pos: pointsOfSale[step.posIndex],
          product: products[step.productIndex],
          line: pickRow(rows.lines, step.index),
          log: pickRow(rows.logs, step.index),
          vendorReturn: pickRow(rows.returns, step.index),
        });
        rows = await readSourceRows(vendor.id);
      }

      for (const posId of [undefined, ...pointsOfSale.map((pos) => pos.id)]) {
        const { body } = await client.get(posId ? `/stock?pos_id=${posId}` : "/stock");
        const levels = products.map(
          ({ id }) => body.items.find((item) => item.product_id === id) ?? EMPTY_LEVEL,
        );
        expect(levels).toMatchObject(
          products.map(({ id }) => recountStock(rows, facts, id, posId)),
        );
      }
    }),
    { seed: 20270107, numRuns: 25 },
  );
}, 120_000);
