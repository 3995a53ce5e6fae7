import { getMonth, getMonthRange } from "@dawnstand/contract";
import fc from "fast-check";
import { expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const TODAY = getTestDate();
const MONTHS = [getMonth(TODAY, -1), getMonth(TODAY)];
const DATES = [...Object.values(getMonthRange(MONTHS[0])), getMonthRange(MONTHS[1]).from, TODAY];
const FIRST_PRICE_CENTS = 250;

const formatCents = (cents) => (cents / 100).toFixed(2);
const sumBy = (rows, getValue) => rows.reduce((sum, row) => sum + getValue(row), 0);

/** Each writes to the server, and records what it wrote in `ledger`. */
const OPERATIONS = {
  async deliver({ ledger, pos, product, qty, cents, index }) {
    const state = index % 5 === 0 ? "dispatched" : "delivered";
    const costCents = index % 7 === 0 ? null : cents;
    const line = { product_id: product.id, qty, unit_cost: costCents && formatCents(costCents) };
    await backOffice.addOrder(pos, [line], { state });
    if (state === "delivered") ledger.deliveries.push({ product, qty, costCents });
  },
  async sell({ ledger, pos, product, qty, date }) {
    await backOffice.query(
      `INSERT INTO daily_logs (vendor_id, pos_id, date, product_id, counter_sold, subscription_delivered)
       VALUES ($1, $2, $3, $4, $5, 1)
       ON CONFLICT (pos_id, date, product_id) DO UPDATE SET counter_sold = daily_logs.counter_sold + $5`,
      [pos.vendor_id, pos.id, date, product.id, qty],
    );
    ledger.sales.push({ pos, product, qty, date });
  },
  async changePrice({ ledger, product, cents }) {
    await backOffice.update("products", product.id, { price: formatCents(cents) });
    ledger.todaysPrices.set(product, cents);
  },
  async adjust({ ledger, client, pos, otherPos, product, qty, date, index }) {
    const reason = ["lost", "lost", "damaged", "moved"][index % 4];
    const input = {
      pos_id: pos.id,
      product_id: product.id,
      qty,
      reason,
      to_pos_id: reason === "moved" ? otherPos.id : null,
    };
    const { body } = await client.post("/stock-adjustments", input);
    await backOffice.update("stock_adjustments", body.id, { date });
    if (index % 3 === 0) await client.post(`/stock-adjustments/${body.id}/undo`, {});
    else if (reason === "lost") ledger.losses.push({ pos, product, qty, date });
  },
};

function recountEarnings(ledger, month, pos) {
  function getCost({ product }) {
    const deliveries = ledger.deliveries.filter((delivery) => delivery.product === product);
    if (deliveries.length === 0 || deliveries.some((delivery) => delivery.costCents === null))
      return null;
    return Math.round(
      sumBy(deliveries, (row) => row.qty * row.costCents) / sumBy(deliveries, (row) => row.qty),
    );
  }
  const getPrice = ({ product, date }) =>
    (date === TODAY && ledger.todaysPrices.get(product)) || FIRST_PRICE_CENTS;
  const isCovered = (row) => row.date.startsWith(month) && (!pos || row.pos === pos);
  const sales = ledger.sales.filter(isCovered);
  const losses = ledger.losses.filter(isCovered);
  const costedSales = sales.filter((sale) => getCost(sale) !== null);
  const countUncosted = (rows) => sumBy(rows, (row) => (getCost(row) === null ? row.qty : 0));

  return {
    takings: formatCents(sumBy(sales, (sale) => sale.qty * getPrice(sale))),
    cost: formatCents(sumBy(costedSales, (sale) => sale.qty * getCost(sale))),
    margin: formatCents(sumBy(costedSales, (sale) => sale.qty * (getPrice(sale) - getCost(sale)))),
    uncosted_count: countUncosted(sales),
    loss: formatCents(sumBy(losses, (loss) => loss.qty * (getCost(loss) ?? 0))),
    uncosted_lost_count: countUncosted(losses),
  };
}

const stepArbitrary = fc.record({
  name: fc.constantFrom("sell", ...Object.keys(OPERATIONS)),
  posIndex: fc.nat(1),
  productIndex: fc.nat(2),
  date: fc.constantFrom(...DATES),
  index: fc.nat(419),
  qty: fc.integer({ min: 1, max: 40 }),
  cents: fc.integer({ min: 1, max: 400 }),
});

test("earnings equal a plain recount, for each month and stand", async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 10, maxLength: 40, size: "max" }),
      async (steps) => {
        const { vendor, client } = await server.signInNewVendor();
        const pointsOfSale = await Promise.all([1, 2].map(() => backOffice.addPointOfSale(vendor)));
        const products = await Promise.all(
          ["Anchor", "Anchor", "Beacon"].map((title, edition) =>
            backOffice.addProduct(vendor, { title, edition }),
          ),
        );
        const ledger = { deliveries: [], sales: [], losses: [], todaysPrices: new Map() };

        for (const step of steps) {
          await OPERATIONS[step.name]({
            ...step,
            ledger,
            client,
            pos: pointsOfSale[step.posIndex],
            otherPos: pointsOfSale[1 - step.posIndex],
            product: products[step.productIndex],
          });
        }

        for (const month of MONTHS) {
          for (const pos of [undefined, ...pointsOfSale]) {
            const { body } = await client.get(
              `/earnings?month=${month}${pos ? `&pos_id=${pos.id}` : ""}`,
            );
            expect(body).toMatchObject(recountEarnings(ledger, month, pos));
          }
        }
      },
    ),
    { seed: 20270109, numRuns: 15 },
  );
}, 120_000);
