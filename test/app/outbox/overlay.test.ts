import { describe, expect, test } from "vitest";
import { waitForNextAttempt } from "@/src/store/outbox/drainer";
import { selectEntries } from "@/src/store/outbox/slice";
import { getTestDate } from "../../support/back-office.ts";
import { dropResponse, forwardRequest, handleWrites } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

describe("a waiting write", () => {
  test("counts in the sales total", async () => {
    const { phone, kiosk, saveCourier } = await setUpPhoneOnRound(server);
    phone.disconnect();
    await saveCourier({ counter_sold: 5 });
    expect(phone.getLog(kiosk).salesTotal).toBe("12.50");
  });

  test("shows on the route and in the log after an offline restart", async () => {
    const { phone, toggleStop, getCourierRow } = await setUpPhoneOnRound(server);
    phone.disconnect();
    await toggleStop(1, true);
    await phone.restart();
    expect(phone.getRoute().stops[1]).toMatchObject({ delivered: true, syncStatus: "waiting" });
    expect(getCourierRow()).toMatchObject({ subscription_delivered: 2, syncStatus: "waiting" });
  });

  test("shows on a day that was never fetched", async () => {
    const { phone, kiosk, sellCourier } = await setUpPhoneOnRound(server);
    phone.disconnect();
    await sellCourier(2, getTestDate(-1));
    expect(phone.getLog(kiosk, getTestDate(-1))).toMatchObject({
      salesTotal: "5.00",
      isLoaded: false,
    });
  });

  test("counts once after a double tap on a stop", async () => {
    const { phone, toggleStop, getCourierRow } = await setUpPhoneOnRound(server);
    phone.disconnect();
    await Promise.all([toggleStop(0, true), toggleStop(0, true)]);
    expect(getCourierRow().subscription_delivered).toBe(1);
  });

  test("leaves the identity of other stops", async () => {
    const { phone, toggleStop } = await setUpPhoneOnRound(server);
    phone.disconnect();
    await toggleStop(0, true);
    const [firstStop] = phone.getRoute().stops;
    await toggleStop(1, true);
    expect(phone.getRoute().stops[0]).toBe(firstStop);
  });

  test("leaves the identity of other log rows", async () => {
    const { phone, kiosk, sports, toggleStop, sellCourier } = await setUpPhoneOnRound(server);
    phone.disconnect();
    await toggleStop(0, true);
    const sportsRow = phone.getLog(kiosk).rows.get(sports.id);
    await sellCourier(1);
    expect(phone.getLog(kiosk).rows.get(sports.id)).toBe(sportsRow);
  });
});

describe("a sale whose response was lost", () => {
  async function setUpLostResponse() {
    const round = await setUpPhoneOnRound(server);
    round.phone.handleRequest = handleWrites(dropResponse);
    await round.sellCourier(3);
    await round.phone.dispatch(waitForNextAttempt());
    return round;
  }

  test("is not doubled by a read while its retries fail", async () => {
    const { phone, kiosk, getCourierRow } = await setUpLostResponse();
    await phone.fetchLog(kiosk);
    expect(getCourierRow()).toMatchObject({ counter_sold: 3, syncStatus: "waiting" });
  });

  test("is not doubled by a read that precedes its successful retry", async () => {
    const { phone, kiosk, getCourierRow } = await setUpLostResponse();
    const shownFigures = new Set();
    phone.store.subscribe(() => shownFigures.add(getCourierRow()?.counter_sold));
    phone.handleRequest = forwardRequest;
    await phone.fetchLog(kiosk);
    expect([...shownFigures]).toEqual([3]);
  });
});

describe("a sent write", () => {
  test("is not undone by a read that began earlier", async () => {
    const { phone, kiosk, toggleStop, getCourierRow } = await setUpPhoneOnRound(server);
    const releaseCallbacks = [];
    phone.handleRequest = async (request) => {
      const response = await request.forward();
      if (request.method === "GET") await new Promise((resolve) => releaseCallbacks.push(resolve));
      return response;
    };
    const reads = Promise.all([phone.fetchLog(kiosk), phone.fetchRoute()]);
    await phone.waitUntil(() => releaseCallbacks.length === 2);
    await toggleStop(0, true);
    await phone.waitUntilDrained();

    releaseCallbacks.forEach((release) => release());
    await reads;

    expect(phone.getRoute().stops[0]).toMatchObject({ delivered: true, syncStatus: "sent" });
    expect(getCourierRow()).toMatchObject({ subscription_delivered: 1, syncStatus: "sent" });
  });

  test("still shows after an offline restart with no read in between", async () => {
    const { phone, sellCourier, getCourierRow } = await setUpPhoneOnRound(server);
    await sellCourier(3);
    await phone.waitUntilDrained();
    phone.disconnect();
    await phone.restart();
    expect(getCourierRow()).toMatchObject({ counter_sold: 3, syncStatus: "sent" });
  });

  test("gives way to a later change from another phone", async () => {
    const { phone, client, kiosk, firstStop, toggleStop } = await setUpPhoneOnRound(server);
    await toggleStop(0, true);
    await phone.waitUntilDrained();
    await client.put(`/route-stops/${firstStop.id}/delivery`, {
      delivered: false,
      pos_id: kiosk.id,
    });
    await phone.fetchRoute();
    expect(phone.getRoute().stops[0].delivered).toBe(false);
  });

  test("leaves the outbox once the stored reads include it", async () => {
    const { phone, kiosk, toggleStop, getCourierRow } = await setUpPhoneOnRound(server);
    await toggleStop(0, true);
    await phone.waitUntilDrained();
    await Promise.all([phone.fetchLog(kiosk), phone.fetchRoute()]);
    await phone.waitUntil((state) => selectEntries(state).length === 0);

    await phone.restart();

    expect(phone.storage.listKeys("outbox/")).toEqual([]);
    expect(getCourierRow().subscription_delivered).toBe(1);
  });
});
