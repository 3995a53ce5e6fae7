import { describe, expect, test } from "vitest";
import { replyDraft } from "@/src/store/messages/reply-draft";
import { selectEntries } from "@/src/store/outbox/slice";
import { selectUnreadableKey } from "@/src/store/session/slice";
import { discardUnreadableItem, restoreSession, signIn } from "@/src/store/session/thunks";
import { settingsChanged } from "@/src/store/settings";
import { forwardRequest } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

/** Returns an offline phone that has stored a setting, a draft, a sale of 5 and an undo of 2. */
async function setUpStoredWork() {
  const round = await setUpPhoneOnRound(server);
  const { phone, sellCourier } = round;
  phone.disconnect();
  await sellCourier(5);
  const [firstEntryKey] = phone.storage.listKeys("outbox/");
  await sellCourier(-2);
  phone.dispatch(settingsChanged({ language: "es" }));
  phone.dispatch(replyDraft.set("On my way", "thread"));
  await phone.flushStorage();
  return { ...round, firstEntryKey };
}

describe.each(["device/settings", "cache/vendor", "/drafts", "outbox/"])("%s", (keyPart) => {
  const findKey = (phone) => phone.storage.listKeys("").find((key) => key.includes(keyPart));
  const listStoredWork = (phone) =>
    [...phone.storage.values].filter(([key]) => !key.endsWith("/fetchTimes"));
  const selectWork = (state) => [state.settings, state.drafts, selectEntries(state)];

  test("opens after one failed read", async () => {
    const { phone } = await setUpStoredWork();
    const expected = phone.select(selectWork);
    phone.storage.failReads(findKey(phone), 1);
    await phone.restart();
    expect(phone.select(selectWork)).toEqual(expected);
  });

  test("stops the launch while it is unreadable, and nothing is overwritten", async () => {
    const { phone } = await setUpStoredWork();
    phone.kill();
    const expected = listStoredWork(phone);
    phone.storage.failReads(findKey(phone));
    await phone.restart();
    await phone.flushStorage();
    expect(phone.select(selectUnreadableKey)).toBe(findKey(phone));
    expect(listStoredWork(phone)).toEqual(expected);
  });
});

describe("an unreadable outbox entry", () => {
  async function setUpStoppedLaunch() {
    const round = await setUpStoredWork();
    const { phone, firstEntryKey } = round;
    phone.kill();
    phone.handleRequest = forwardRequest;
    phone.storage.failReads(firstEntryKey);
    await phone.restart();
    return round;
  }

  test("is sent first once a retry has read it", async () => {
    const { phone, readStoredCourier } = await setUpStoppedLaunch();
    phone.storage.restoreReads();
    await phone.dispatch(restoreSession());
    await phone.waitUntilDrained();
    expect(await readStoredCourier()).toEqual([3, 0]);
  });

  test("stops a new sign-in too", async () => {
    const { phone, client } = await setUpStoppedLaunch();
    expect(await phone.dispatch(signIn(client.token))).toMatchObject({ code: "storage_failed" });
  });

  test("is the only value that a discard deletes", async () => {
    const { phone, firstEntryKey } = await setUpStoppedLaunch();
    await phone.dispatch(discardUnreadableItem(firstEntryKey));
    expect(phone.select(selectEntries)).toMatchObject([{ write: { qty: -2 } }]);
    expect(phone.select((state) => replyDraft.select(state, "thread"))).toBe("On my way");
  });
});

test("an unreadable cached query is skipped, and opens at the next launch", async () => {
  const { phone, kiosk } = await setUpStoredWork();
  phone.storage.failReads(phone.storage.listKeys("cache/").find((key) => key.includes("getRoute")));
  await phone.restart();
  await phone.flushStorage();
  expect(phone.getLog(kiosk).isLoaded).toBe(true);

  phone.storage.restoreReads();
  await phone.restart();
  expect(phone.getRoute().stops).toHaveLength(2);
});
