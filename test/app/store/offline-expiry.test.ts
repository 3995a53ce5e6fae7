import { afterEach, expect, test, vi } from "vitest";
import { selectSessionStatus, selectSignOutReason } from "@/src/store/session/slice";
import { refreshVendor } from "@/src/store/session/thunks";
import { getTestInstant } from "../../support/back-office.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

async function restartOfflineAfter(phone, dayCount) {
  phone.disconnect();
  await phone.flushStorage();
  vi.setSystemTime(getTestInstant(dayCount));
  await phone.restart();
  await phone.flushStorage();
}

afterEach(() => void vi.useRealTimers());

test("a phone stays signed in after 29 days without contact", async () => {
  const { phone } = await setUpPhoneOnRound(server);

  await restartOfflineAfter(phone, 29);

  expect(phone.select(selectSessionStatus)).toBe("signed_in");
});

test("the cache and the token are deleted after 30 days without contact", async () => {
  const { phone } = await setUpPhoneOnRound(server);

  await restartOfflineAfter(phone, 30);

  expect(phone.select(selectSignOutReason)).toBe("no_contact");
  expect([phone.token, phone.storage.listKeys("cache/")]).toEqual([null, []]);
});

test("a cache with no contact time expires by its fetch times", async () => {
  const { phone, vendor } = await setUpPhoneOnRound(server);
  expect(phone.storage.values.delete(`cache/${vendor.id}/lastContact`)).toBe(true);

  await restartOfflineAfter(phone, 30);

  expect(phone.select(selectSignOutReason)).toBe("no_contact");
});

test("a successful request restarts the 30 days", async () => {
  const { phone } = await setUpPhoneOnRound(server);
  vi.setSystemTime(getTestInstant(20));
  await phone.dispatch(refreshVendor());

  await restartOfflineAfter(phone, 20);

  expect(phone.select(selectSessionStatus)).toBe("signed_in");
});

test("an unsent sale survives the deletion and is sent after the next sign-in", async () => {
  const { phone, vendor, sellCourier, readStoredCourier } = await setUpPhoneOnRound(server);
  phone.disconnect();
  await sellCourier(3);
  await restartOfflineAfter(phone, 45);
  vi.useRealTimers();

  phone.reconnect();
  await phone.signIn(vendor);
  await phone.waitUntilDrained();

  expect(await readStoredCourier()).toEqual([3, 0]);
});
