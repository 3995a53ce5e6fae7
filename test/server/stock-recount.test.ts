import fc from "fast-check";
import { expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const pickRow = (rows, index) => rows[index % rows.length];
const sumBy = (rows, getValue) => rows.reduce((sum, row) => sum + getValue(row), 0);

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

function recountStock(rows, productId, posId?) {
  const isCounted = (row) => row.product_id === productId && (!posId || row.pos_id === posId);
  const deliveredLines = rows.lines.filter((line) => line.state === "delivered" && isCounted(line));
  const returnLines = rows.returns
    .filter((vendorReturn) => vendorReturn.state !== "draft")
    .flatMap((vendorReturn) => vendorReturn.submitted_lines)
    .filter((line) => line.product_id === productId);

  const received = sumBy(deliveredLines, (line) => line.delivered_qty ?? line.qty);
  const sold = sumBy(rows.logs.filter(isCounted), (log) => log.counter_sold);
  const delivered = sumBy(rows.logs.filter(isCounted), (log) => log.subscription_delivered);
  const returned = sumBy(posId ? rows.shares.filter(isCounted) : returnLines, (line) => line.qty);
  const onHand = received - sold - delivered - returned;
  return { product_id: productId, received, sold, delivered, returned, on_hand: onHand };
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
  name: fc.constantFrom("addOrder", "addOrder", "saveLog", ...Object.keys(OPERATIONS)),
  posIndex: fc.nat(1),
  productIndex: fc.nat(2),
  index: fc.nat(59),
  qty: fc.integer({ min: 1, max: 40 }),
});

test("stock equals a plain recount after any sequence of writes", async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: "max" });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { vendor, client } = await server.signInNewVendor();
      const pointsOfSale = await Promise.all([1, 2].map(() => backOffice.addPointOfSale(vendor)));
      const products = await Promise.all(
        ["Anchor", "Beacon", "Courier"].map((title) => backOffice.addProduct(vendor, { title })),
      );

      let rows = await readSourceRows(vendor.id);
      for (const step of steps) {
        await OPERATIONS[step.name]({
          ...step,
          vendor,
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
        const expectedLevels = products
          .map((product) => recountStock(rows, product.id, posId))
          .filter((level) => level.received || level.sold || level.delivered || level.returned);
        expect(body.items).toMatchObject(expectedLevels);
      }
    }),
    { seed: 20270107, numRuns: 25 },
  );
}, 120_000);
