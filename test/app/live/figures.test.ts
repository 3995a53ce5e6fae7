import { expect, test, vi } from "vitest";
import { selectEntries } from "@/src/store/outbox/slice";
import { dropResponse, forwardRequest, handleWrites } from "../../support/fault-proxy.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpLivePhone } from "./live-phone.ts";

const server = await setUpTestServer();

test("a phone's own sale and mark leave the outbox without any read", async () => {
  const { phone, poll, sellCourier, toggleStop, getCourierRow } = await setUpLivePhone(server);
  await sellCourier(1);
  await toggleStop(0, true);
  await phone.waitUntilDrained();

  expect(await poll()).toEqual([]);

  await phone.waitUntil((state) => selectEntries(state).length === 0);
  await phone.restart();
  expect(getCourierRow()).toMatchObject({ counter_sold: 1, subscription_delivered: 1 });
  expect(phone.getRoute().stops[0].delivered).toBe(true);
});

test("the poll after a sale stores only that sale's log again", async () => {
  const { phone, poll, kiosk, sellCourier } = await setUpLivePhone(server);
  await sellCourier(1);
  await phone.waitUntilDrained();
  const setItem = vi.spyOn(phone.storage, "setItem");

  await poll();
  await phone.flushStorage();

  const keys = setItem.mock.calls.map(([key]) => key).filter((key) => key.includes("/queries/"));
  expect(keys).toEqual([expect.stringMatching(`getDailyLog.*${kiosk.id}`)]);
});

test("a poll names the versions of the phone's own sale and mark", async () => {
  const { phone, poll, sellCourier, toggleStop } = await setUpLivePhone(server);
  await sellCourier(1);
  await toggleStop(0, true);
  await phone.waitUntilDrained();

  await poll();

  expect(phone.requests.at(-1).path).toContain("figures_since=0&figures_known=2");
});

test("the back office's later correction replaces this phone's response", async () => {
  const { phone, poll, kiosk, ...round } = await setUpLivePhone(server);
  await round.sellCourier(1);
  await phone.waitUntilDrained();
  await server.backOffice.query("UPDATE daily_logs SET counter_sold = 7 WHERE pos_id = $1", [
    kiosk.id,
  ]);

  await poll();

  expect(round.getCourierRow().counter_sold).toBe(7);
});

test("the other phone's sale and mark appear without any read", async () => {
  const { phone, resume, client, kiosk, secondStop, ...round } = await setUpLivePhone(server);
  await round.sellCourierElsewhere(3);
  await client.put(`/route-stops/${secondStop.id}/delivery`, { delivered: true, pos_id: kiosk.id });

  expect(await resume()).toEqual([]);

  expect(round.getCourierRow()).toMatchObject({ counter_sold: 3, subscription_delivered: 2 });
  expect(phone.getRoute().stops[1].delivered).toBe(true);
});

test("the other phone's later sale replaces this phone's response", async () => {
  const { phone, poll, ...round } = await setUpLivePhone(server);
  await round.sellCourier(1);
  await phone.waitUntilDrained();
  await round.sellCourierElsewhere(2);

  await poll();

  expect(round.getCourierRow().counter_sold).toBe(3);
});

test("a sale whose response was lost counts once, and hides no other sale for good", async () => {
  const { phone, poll, ...round } = await setUpLivePhone(server);
  phone.handleRequest = handleWrites(dropResponse);
  await round.sellCourier(1);
  await vi.waitUntil(round.readStoredCourier, { timeout: 10_000 });
  await round.sellCourierElsewhere(2);

  await poll();
  expect(round.getCourierRow().counter_sold).toBe(1);

  phone.disconnect();
  phone.reconnect();
  await phone.waitUntilDrained();
  await poll();
  expect(round.getCourierRow().counter_sold).toBe(3);
});

test("a slow read does not undo a sale that a poll overtook it with", async () => {
  const { phone, poll, kiosk, ...round } = await setUpLivePhone(server);
  let overtakingPoll;
  phone.handleRequest = async (request) => {
    phone.handleRequest = forwardRequest;
    const response = await request.forward();
    await round.sellCourierElsewhere(2);
    const { since } = phone.store.getState().liveComplaints;
    overtakingPoll = poll();
    await phone.waitUntil((state) => state.liveComplaints.since !== since);
    return response;
  };
  await phone.fetchLog(kiosk);
  await overtakingPoll;

  await poll();

  expect(round.getCourierRow().counter_sold).toBe(2);
});
