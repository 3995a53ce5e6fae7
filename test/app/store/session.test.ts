import { describe, expect, test } from "vitest";
import { readClock } from "@/src/store/clock";
import { selectIsOnline } from "@/src/store/connectivity";
import { pointOfSaleSelected, selectSelectedPosId } from "@/src/store/points-of-sale/selection";
import { selectSessionStatus, selectSignOutReason, selectVendor } from "@/src/store/session/slice";
import { refreshVendor, signIn, signOut } from "@/src/store/session/thunks";
import { selectSettings, settingsChanged } from "@/src/store/settings";
import { runWithFastClock } from "../../support/fake-clock.ts";
import { dropRequest, forwardRequest, respondWithError } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { launchPhone } from "../../support/test-phone.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

describe("sign-in", () => {
  test.each([
    ["an address without a vendor", async () => ({ auth_subject: "stranger@example.com" })],
    ["an inactive vendor", () => backOffice.addVendor({ active: false })],
  ])("discards the token of %s", async (_title, createAccount) => {
    const phone = await launchPhone(server);
    const { token } = await server.signIn(await createAccount());
    expect(await phone.dispatch(signIn(token))).toMatchObject({ code: "not_a_vendor" });
    expect(phone.token).toBeNull();
  });

  test("reports full storage and keeps no token", async () => {
    const phone = await launchPhone(server);
    const { client } = await server.signInNewVendor();
    phone.storage.capacityBytes = 0;
    expect(await phone.dispatch(signIn(client.token))).toMatchObject({ code: "storage_failed" });
    expect(phone.token).toBeNull();
  });
});

describe("launch", () => {
  test("stays signed in without a connection, with the latest profile", async () => {
    const { phone, vendor } = await setUpPhoneOnRound(server);
    await backOffice.update("vendors", vendor.id, { name: "Ibarra & Daughters" });
    await phone.dispatch(refreshVendor());
    await phone.flushStorage();
    phone.disconnect();
    await phone.restart();
    expect(phone.select(selectVendor)).toMatchObject({ name: "Ibarra & Daughters" });
  });

  test("asks the server who owns the token when the stored profile is corrupt", async () => {
    const { phone, vendor } = await setUpPhoneOnRound(server);
    phone.storage.values.set("cache/vendor", "{");
    await phone.restart();
    expect(phone.select(selectVendor).id).toBe(vendor.id);
  });
});

describe.each([
  ["sign-out", null, ({ phone }) => phone.dispatch(signOut())],
  ["a 401", "session_expired", ({ client }) => client.delete("/auth/session")],
  [
    "a 403",
    "not_a_vendor",
    ({ vendor }) => backOffice.update("vendors", vendor.id, { active: false }),
  ],
])("%s", (_title, expectedReason, endSession) => {
  async function setUpEndedSession() {
    const round = await setUpPhoneOnRound(server);
    const { phone } = round;
    await round.toggleStop(0, true);
    await phone.waitUntilDrained();
    await endSession(round);
    await phone.fetchRoute();
    await phone.flushStorage();
    return phone;
  }

  test(`returns to sign-in with the reason ${expectedReason}`, async () => {
    const phone = await setUpEndedSession();
    expect(phone.select(selectSessionStatus)).toBe("signed_out");
    expect(phone.select(selectSignOutReason)).toBe(expectedReason);
  });

  test("leaves none of the vendor's data on the phone", async () => {
    const phone = await setUpEndedSession();
    expect(phone.token).toBeNull();
    expect(phone.getRoute()).toBeUndefined();
    expect(phone.storage.listKeys("")).toEqual(phone.storage.listKeys("device/"));
    // Once for the launch without a token, and once for this session.
    expect(phone.deleteSavedFiles).toHaveBeenCalledTimes(2);
  });
});

test("sign-out revokes the token on the server", async () => {
  const { phone, client } = await setUpPhoneOnRound(server);
  phone.dispatch(signOut());
  await expect.poll(async () => (await client.get("/me")).status, { timeout: 30_000 }).toBe(401);
});

test("a late 401 of the previous session does not end the next one", async () => {
  const { phone, vendor } = await setUpPhoneOnRound(server);
  let sendResponse;
  phone.handleRequest = () => new Promise((resolve) => (sendResponse = resolve));
  const lateRequest = phone.dispatch(refreshVendor());
  await phone.waitUntil(() => sendResponse);
  phone.handleRequest = forwardRequest;
  phone.dispatch(signOut());
  await phone.signIn(vendor);

  sendResponse(respondWithError(401, "unauthorized")());
  await lateRequest;

  expect(phone.select(selectSessionStatus)).toBe("signed_in");
});

test("settings outlive a sign-out and a restart", async () => {
  const { phone } = await setUpPhoneOnRound(server);
  phone.dispatch(settingsChanged({ language: "es" }));
  phone.dispatch(signOut());
  await phone.flushStorage();
  await phone.restart();
  expect(phone.select(selectSettings).language).toBe("es");
});

test("the selected point of sale outlives a sign-out", async () => {
  const { phone, vendor, stall } = await setUpPhoneOnRound(server);
  phone.dispatch(pointOfSaleSelected(stall.id));
  await phone.flushStorage();
  phone.dispatch(signOut());
  await phone.signIn(vendor);
  expect(phone.select(selectSelectedPosId)).toBe(stall.id);
});

test("the clock follows the server's time, also after an offline restart", async () => {
  const { phone, client } = await setUpPhoneOnRound(server);
  const profile = { ...(await client.get("/me")).body, now: "2099-06-15T12:00:00.000Z" };
  phone.handleRequest = () => ({ status: 200, body: JSON.stringify(profile) });
  await phone.dispatch(refreshVendor());
  await phone.flushStorage();
  phone.disconnect();
  await phone.restart();
  expect(phone.select(readClock).now.toISOString()).toMatch(/^2099-06-15T/);
});

describe("connectivity", () => {
  test("an unanswered request makes the app offline until a health probe succeeds", async () => {
    const { phone } = await setUpPhoneOnRound(server);
    phone.handleRequest = dropRequest;

    await runWithFastClock(async () => {
      await phone.fetchRoute();
      expect(phone.select(selectIsOnline)).toBe(false);
      phone.handleRequest = forwardRequest;
      await phone.waitUntil(selectIsOnline);
    });

    expect(phone.requests.map((request) => request.path)).toContain("/health");
  });

  test("an error response leaves the app online", async () => {
    const { phone } = await setUpPhoneOnRound(server);
    phone.handleRequest = respondWithError(500, "internal_error");
    await phone.fetchRoute();
    expect(phone.select(selectIsOnline)).toBe(true);
  });
});
