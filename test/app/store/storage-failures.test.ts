import { expect, test } from "vitest";
import { signIn, signOut } from "@/src/store/session/thunks";
import { settingsChanged } from "@/src/store/settings";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const error = new Error("disk I/O error");

function failStorage(storage, methodName, keyPrefix) {
  const method = storage[methodName];
  storage[methodName] = (key, text) =>
    key.startsWith(keyPrefix) ? Promise.reject(error) : method(key, text);
}

test("an unreadable value is logged at launch", async () => {
  const { phone } = await setUpPhoneOnRound(server);
  failStorage(phone.storage, "getItem", "device/settings");
  await phone.restart();
  expect(phone.logger.entries).toContainEqual({ message: "Failed to read a stored value.", error });
});

test("a session that cannot be stored is logged", async () => {
  const { phone, client } = await setUpPhoneOnRound(server);
  failStorage(phone.storage, "setItem", "cache/vendor");
  await phone.dispatch(signIn(client.token));
  expect(phone.logger.entries).toEqual([{ message: "Failed to store the new session.", error }]);
});

test("a series of failed saves is logged once", async () => {
  const { phone } = await setUpPhoneOnRound(server);
  failStorage(phone.storage, "setItem", "device/settings");
  phone.dispatch(settingsChanged({ language: "es" }));
  await phone.flushStorage();
  await phone.flushStorage();
  expect(phone.logger.entries).toEqual([{ message: "Failed to write to storage.", error }]);
});

test("an outbox entry that cannot be stored is logged", async () => {
  const { phone, sellCourier } = await setUpPhoneOnRound(server);
  failStorage(phone.storage, "setItem", "outbox/");
  await sellCourier(1);
  expect(phone.logger.entries).toEqual([{ message: "Failed to store an outbox entry.", error }]);
});

test("a sent entry that cannot be deleted at sign-out is logged", async () => {
  const { phone, sellCourier } = await setUpPhoneOnRound(server);
  failStorage(phone.storage, "removeItem", "outbox/");
  await sellCourier(1);
  await phone.waitUntilDrained();
  phone.dispatch(signOut());
  await phone.flushStorage();
  const message = "Failed to delete outbox entries.";
  expect(phone.logger.entries).toContainEqual({ message, error });
});
