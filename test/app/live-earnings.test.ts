import { getMonth } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { pointsOfSaleApi } from "@/src/api/points-of-sale";
import { recordSale } from "@/src/store/outbox/writes";
import { adjustStock, undoAdjustment } from "@/src/store/stock/adjustments";
import { selectLocalAdjustments } from "@/src/store/stock/local-changes";
import { selectOpenLogs } from "@/src/store/stock/local-stock";
import { getLiveEarnings } from "@/src/utils/sales/live-earnings";
import { getTestDate } from "../support/back-office.ts";
import { addStand } from "../support/scenarios.ts";
import { launchPhone } from "../support/test-phone.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const TODAY = getTestDate();

/** The server knows of 2 sales at a margin of 0.62. An offline phone has sold 3 more and lost 1. */
async function createUnsentWrites() {
  const stand = await addStand(backOffice, { vendor: { discount_percent: 25 } });
  const { vendor, pointOfSale } = stand;
  await backOffice.addOrder(pointOfSale, [{ product_id: stand.product.id, qty: 20 }]);
  await backOffice.addDailyLog(pointOfSale, stand.product, { counter_sold: 2 });
  const phone = await launchPhone(server);
  const client = await phone.signIn(vendor);
  await phone.fetchQuery(pointsOfSaleApi.endpoints.getPointsOfSale, undefined);
  await phone.fetchLog(pointOfSale);
  const { product } = phone.getLog(pointOfSale).rows.get(stand.product.id);

  phone.disconnect();
  await phone.dispatch(recordSale({ posId: pointOfSale.id, date: TODAY, product, qty: 3 }));
  await phone.dispatch(
    adjustStock(product, { pos_id: pointOfSale.id, to_pos_id: null, qty: 1, reason: "lost" }),
  );
  const [{ adjustment }] = phone.select(selectLocalAdjustments);

  const fetchEarnings = async (query = "") => (await client.get(`/earnings${query}`)).body;
  const applyOutbox = (earnings, posId?) =>
    getLiveEarnings(earnings, posId, {
      openLogs: phone.select((state) => selectOpenLogs(state, TODAY)),
      adjustments: phone.select(selectLocalAdjustments),
    });
  function sendOutbox() {
    phone.reconnect();
    return phone.waitUntilDrained();
  }
  return { vendor, phone, client, product, adjustment, fetchEarnings, applyOutbox, sendOutbox };
}

const EXPECTED_FIGURES = { takings: "12.50", cost: "9.40", margin: "3.10", loss: "1.88" };

test("unsent sales and losses count, in the totals and for their title", async () => {
  const { fetchEarnings, applyOutbox } = await createUnsentWrites();

  expect(applyOutbox(await fetchEarnings())).toMatchObject({
    figures: EXPECTED_FIGURES,
    publications: [{ title: "Morning Courier", ...EXPECTED_FIGURES }],
  });
});

test("sent writes count once, whether the earnings were read before or after", async () => {
  const { fetchEarnings, applyOutbox, sendOutbox } = await createUnsentWrites();
  const earlierEarnings = await fetchEarnings();

  await sendOutbox();

  expect(applyOutbox(earlierEarnings).figures).toMatchObject(EXPECTED_FIGURES);
  expect(applyOutbox(await fetchEarnings()).figures).toMatchObject(EXPECTED_FIGURES);
});

test("an unsent undo takes a saved loss back", async () => {
  const { phone, product, adjustment, fetchEarnings, applyOutbox, sendOutbox } =
    await createUnsentWrites();
  await sendOutbox();
  phone.disconnect();

  await phone.dispatch(undoAdjustment(product, adjustment));

  expect(applyOutbox(await fetchEarnings()).figures.loss).toBe("0.00");
});

test("a loss that another phone undid does not count", async () => {
  const { client, adjustment, fetchEarnings, applyOutbox, sendOutbox } = await createUnsentWrites();
  await sendOutbox();

  await client.post(`/stock-adjustments/${adjustment.id}/undo`, {});

  expect(applyOutbox(await fetchEarnings()).figures.loss).toBe("0.00");
});

test("the outbox does not change another month", async () => {
  const { fetchEarnings, applyOutbox } = await createUnsentWrites();

  const earnings = await fetchEarnings(`?month=${getMonth(TODAY, -1)}`);

  expect(applyOutbox(earnings).figures).toMatchObject({ sold_count: 0, lost_count: 0 });
});

test("the outbox does not change another stand", async () => {
  const { vendor, fetchEarnings, applyOutbox } = await createUnsentWrites();
  const { id } = await backOffice.addPointOfSale(vendor);

  const earnings = await fetchEarnings(`?pos_id=${id}`);

  expect(applyOutbox(earnings, id).figures).toMatchObject({ sold_count: 0, lost_count: 0 });
});
