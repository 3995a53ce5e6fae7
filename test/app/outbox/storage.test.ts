import { describe, expect, test } from "vitest";
import { selectRefusedCount } from "@/src/store/outbox/slice";
import { selectStorageFailure } from "@/src/store/persistence/storage-status";
import { forwardRequest } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

describe("when storage is full", () => {
  test("the cache gives up space for a write", async () => {
    const { phone, sellCourier } = await setUpPhoneOnRound(server);
    phone.storage.capacityBytes = phone.storage.countUsedBytes();
    expect(await sellCourier(1)).toBe(true);
  });

  test("a write that cannot be stored is reported and not shown", async () => {
    const { phone, sellCourier, getCourierRow } = await setUpPhoneOnRound(server);
    phone.storage.capacityBytes = 0;
    expect(await sellCourier(1)).toBe(false);
    expect(phone.select(selectStorageFailure)).toBe("outbox");
    expect(getCourierRow()).toBeUndefined();
  });

  test("only the acknowledged writes reach the database", async () => {
    const { phone, sellCourier, readStoredCourier } = await setUpPhoneOnRound(server);
    await sellCourier(1);
    phone.storage.capacityBytes = 0;
    await sellCourier(10);
    phone.storage.capacityBytes = Infinity;
    await sellCourier(100);
    await phone.waitUntilDrained();
    expect(await readStoredCourier()).toEqual([101, 0]);
  });

  test("a write whose response could not be stored counts once after a restart", async () => {
    const { phone, sellCourier, readStoredCourier } = await setUpPhoneOnRound(server);
    phone.handleRequest = (request) => {
      phone.storage.capacityBytes = 0;
      return request.forward();
    };
    await sellCourier(3);
    await phone.waitUntilDrained();
    phone.handleRequest = forwardRequest;
    phone.storage.capacityBytes = Infinity;

    await phone.restart();
    await phone.waitUntilDrained();

    expect(phone.listWrites()).toHaveLength(2);
    expect(await readStoredCourier()).toEqual([3, 0]);
  });
});

test("a corrupt cache loses no waiting write", async () => {
  const { phone, sellCourier, toggleStop, readStoredCourier } = await setUpPhoneOnRound(server);
  phone.disconnect();
  await sellCourier(3);
  await toggleStop(1, true);
  phone.kill();
  phone.storage.listKeys("cache/").forEach((key) => phone.storage.values.set(key, "\0{["));

  phone.handleRequest = forwardRequest;
  await phone.restart();
  await phone.waitUntilDrained();

  expect(await readStoredCourier()).toEqual([3, 2]);
});

test("a corrupt entry counts as not sent and does not block the next", async () => {
  const { phone, sellCourier, readStoredCourier } = await setUpPhoneOnRound(server);
  phone.disconnect();
  await sellCourier(1);
  const [firstKey] = phone.storage.listKeys("outbox/");
  await sellCourier(10);
  phone.kill();
  phone.storage.values.set(firstKey, '{"version":1,"val');

  phone.handleRequest = forwardRequest;
  await phone.restart();
  await phone.waitUntilDrained();

  expect(phone.select(selectRefusedCount)).toBe(1);
  expect(await readStoredCourier()).toEqual([10, 0]);
});
