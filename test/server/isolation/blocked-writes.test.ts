import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { countByStatus } from "../../support/http-client.ts";
import { openTransaction, waitForBlockedQuery } from "../../support/open-transaction.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer, startTestServer } from "../../support/test-server.ts";
import { setUpRoute } from "../route/set-up-route.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const BLOCKED_VENDOR_COUNT = 3 * Number(server.environment.DATABASE_POOL_SIZE);

const lockRouteStops = () => openTransaction(backOffice, "UPDATE route_stops SET seq = seq");

function postSale({ client, kiosk, courier }) {
  const sale = { pos_id: kiosk.id, date: getTestDate(), product_id: courier.id, qty: 1 };
  return client.post("/daily-logs/sales", sale, { idempotencyKey: randomUUID() });
}

/** Blocks the marks of more vendors than the pool has connections. */
async function setUpBlockedMarks() {
  const routes = await Promise.all(
    Array.from({ length: BLOCKED_VENDOR_COUNT }, () => setUpRoute(server)),
  );
  const transaction = await lockRouteStops();
  const marks = routes.map((route) =>
    route.markStop(route.firstStop, {}, { idempotencyKey: randomUUID() }),
  );
  await waitForBlockedQuery(backOffice);
  const commitAndGetResponses = () => transaction.commit().then(() => Promise.all(marks));
  onTestFinished(commitAndGetResponses);
  return { routes, commitAndGetResponses };
}

test("another vendor's sale is saved while marks are blocked", async () => {
  const otherRoute = await setUpRoute(server);
  await setUpBlockedMarks();

  expect((await postSale(otherRoute)).status).toBe(200);
});

test("a sale on the second phone is saved while the vendor's own mark is blocked", async () => {
  const [route] = (await setUpBlockedMarks()).routes;
  const secondPhone = await server.signIn(route.vendor);

  expect((await postSale({ ...route, client: secondPhone })).status).toBe(200);
});

test("blocked marks are saved once after the commit", async () => {
  const { routes, commitAndGetResponses } = await setUpBlockedMarks();

  expect(countByStatus(await commitAndGetResponses())).toEqual({ 200: BLOCKED_VENDOR_COUNT });
  expect(await routes[0].readKiosk()).toEqual({
    "Morning Courier": [0, 1],
    "Sports Daily": [0, 1],
  });
});

test("a phone retries a mark that stayed blocked past DATABASE_TIMEOUT_MS", async () => {
  const settings = { DATABASE_TIMEOUT_MS: "1000", LOG_LEVEL: "silent" };
  const shortTimeoutServer = await startTestServer({ ...server.environment, ...settings });
  onTestFinished(shortTimeoutServer.stop);
  const { phone, toggleStop, readStoredCourier } = await setUpPhoneOnRound(shortTimeoutServer);
  const transaction = await lockRouteStops();
  await toggleStop(0, true);
  await phone.waitUntil(() => phone.listWrites().length > 1);

  await transaction.commit();
  await phone.waitUntilDrained();

  expect(await readStoredCourier()).toEqual([0, 1]);
});
