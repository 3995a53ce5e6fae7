import { describe, expect, test } from "vitest";
import { getBackoffMs, waitForNextAttempt } from "@/src/store/outbox/drainer";
import {
  selectEntries,
  selectRefusedCount,
  selectRefusedEntries,
  selectWaitingCount,
} from "@/src/store/outbox/slice";
import { discardEntries, resendEntry } from "@/src/store/outbox/writes";
import { selectSessionStatus } from "@/src/store/session/slice";
import { signOut } from "@/src/store/session/thunks";
import { getTestDate } from "../../support/back-office.ts";
import { runWithFastClock } from "../../support/fake-clock.ts";
import { dropResponse, forwardRequest, respondWithError } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

test("A with a lost response, a refused B, then C: A once, B not sent, C sent", async () => {
  const { phone, sellCourier, readStoredCourier } = await setUpPhoneOnRound(server);
  phone.handleRequest = dropResponse;
  await sellCourier(1);
  await phone.dispatch(waitForNextAttempt());
  await sellCourier(10, getTestDate(-2));
  await sellCourier(100);

  phone.reconnect();
  await phone.waitUntilDrained();

  expect(await readStoredCourier()).toEqual([101, 0]);
  expect(phone.select(selectRefusedEntries)).toMatchObject([
    { write: { qty: 10 }, outcome: { errorCode: "day_locked" } },
  ]);
});

test("writes made offline are sent in order after a restart", async () => {
  const { phone, sellCourier, saveCourier, readStoredCourier } = await setUpPhoneOnRound(server);
  phone.disconnect();
  await sellCourier(4);
  await Promise.all([saveCourier({ counter_sold: 20 }), sellCourier(1)]);

  phone.kill();
  phone.handleRequest = forwardRequest;
  await phone.restart();
  await phone.waitUntilDrained();

  expect(await readStoredCourier()).toEqual([21, 0]);
});

test.each([
  ["408", respondWithError(408, "invalid_input")],
  ["429", respondWithError(429, "too_many_requests")],
  ["500", respondWithError(500, "internal_error")],
  ["a proxy's 404 page", () => ({ status: 404, body: "<h1>Not Found</h1>" })],
  ["a captive portal's 403 page", () => ({ status: 403, body: "<h1>Accept the terms</h1>" })],
  ["a captive portal's 200 page", () => ({ status: 200, body: "<h1>Welcome</h1>" })],
  ["an empty 200", () => ({ status: 200, body: "" })],
])("a write answered with %s keeps waiting", async (_title, handleRequest) => {
  const { phone, sellCourier } = await setUpPhoneOnRound(server);
  phone.handleRequest = handleRequest;
  await sellCourier(1);
  await phone.dispatch(waitForNextAttempt());
  expect(phone.select(selectWaitingCount)).toBe(1);
});

test("the back-off timer retries without any other event", async () => {
  const { phone, sellCourier, readStoredCourier } = await setUpPhoneOnRound(server);
  phone.handleRequest = respondWithError(503, "service_unavailable");

  await runWithFastClock(async () => {
    await sellCourier(1);
    await phone.dispatch(waitForNextAttempt());
    phone.handleRequest = forwardRequest;
    await phone.waitUntilDrained();
  });

  expect(await readStoredCourier()).toEqual([1, 0]);
});

test.each([
  [1, 1000],
  [3, 4000],
  [5000, 30_000],
])("the back-off after %i failures is between half of %i ms and all of it", (count, ceilingMs) => {
  expect(getBackoffMs(count)).toBeGreaterThanOrEqual(ceilingMs / 2);
  expect(getBackoffMs(count)).toBeLessThanOrEqual(ceilingMs);
});

describe("when the session ends", () => {
  test("a write that met a 401 is sent once the same vendor is back", async () => {
    const { phone, client, vendor, sellCourier, readStoredCourier } =
      await setUpPhoneOnRound(server);
    await client.delete("/auth/session");
    await sellCourier(3);
    await phone.waitUntil((state) => selectSessionStatus(state) === "signed_out");

    await phone.signIn(vendor);
    await phone.waitUntilDrained();

    expect(await readStoredCourier()).toEqual([3, 0]);
  });

  test("a second vendor neither sees nor sends the first one's writes", async () => {
    const { phone, vendor, sellCourier } = await setUpPhoneOnRound(server);
    phone.disconnect();
    await sellCourier(3);
    await phone.dispatch(waitForNextAttempt());
    phone.dispatch(signOut());
    phone.reconnect();
    phone.requests = [];

    await phone.signIn(await server.backOffice.addVendor());
    await phone.fetchRoute();

    expect(phone.select(selectEntries)).toEqual([]);
    expect(phone.listWrites()).toEqual([]);
    expect(phone.storage.listKeys(`outbox/${vendor.id}/`)).toHaveLength(1);
  });
});

describe("a refused write", () => {
  async function setUpRefusedSale() {
    const round = await setUpPhoneOnRound(server);
    await round.sellCourier(99_999);
    await round.sellCourier(2);
    await round.phone.waitUntilDrained();
    const [refusedEntry] = round.phone.select(selectRefusedEntries);
    return { ...round, refusedEntry };
  }

  test("marks its row and leaves the figure", async () => {
    const { getCourierRow } = await setUpRefusedSale();
    expect(getCourierRow()).toMatchObject({ counter_sold: 99_999, syncStatus: "not_sent" });
  });

  test("survives a restart", async () => {
    const { phone, refusedEntry } = await setUpRefusedSale();
    await phone.restart();
    expect(phone.select(selectRefusedEntries)).toEqual([refusedEntry]);
  });

  test("can be sent again, after the writes made since", async () => {
    const { phone, refusedEntry, saveCourier, readStoredCourier } = await setUpRefusedSale();
    await saveCourier({ counter_sold: 9 });
    await phone.dispatch(resendEntry(refusedEntry.id));
    await phone.waitUntilDrained();
    expect(await readStoredCourier()).toEqual([11, 0]);
  });

  test("can be discarded for good", async () => {
    const { phone, refusedEntry } = await setUpRefusedSale();
    await phone.dispatch(discardEntries([refusedEntry.id]));
    await phone.restart();
    expect(phone.select(selectRefusedCount)).toBe(0);
  });
});
