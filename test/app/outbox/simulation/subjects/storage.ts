import { productSchema } from "@dawnstand/contract";
import fc from "fast-check";
import { expect } from "vitest";
import { selectNextEntry } from "@/src/store/outbox/slice";
import { recordSale } from "@/src/store/outbox/writes";
import { selectUnreadableKey } from "@/src/store/session/slice";
import { restoreSession } from "@/src/store/session/thunks";
import { getTestDate } from "../../../../support/back-office.ts";
import { forwardRequest } from "../../../../support/fault-proxy.ts";
import { defineCommand } from "../define-command.ts";

async function runWithFullStorage({ app }, action) {
  await app.flushStorage();
  app.storage.capacityBytes = 0;
  await action();
  app.storage.capacityBytes = Infinity;
  // The failed write has evicted the route, which other commands tap on.
  await app.fetchRoute();
  await app.flushStorage();
}

function sellWithFullStorage(phone) {
  const { kiosk, courier } = phone.world.round;
  const sale = {
    posId: kiosk.id,
    date: getTestDate(),
    product: productSchema.parse(courier),
    qty: 1,
  };
  return runWithFullStorage(phone, async () => {
    expect(await phone.app.dispatch(recordSale(sale))).toBe(false);
  });
}

/** After the restart, a response that was not stored equals one that was lost. */
async function deliverWithFullStorage(phone) {
  if (!phone.hasWaitingWrite()) return;
  await runWithFullStorage(phone, async () => {
    await phone.attemptWrite(forwardRequest);
    await phone.restart();
  });
  phone.world.model.receiveRequest(phone.index);
}

async function launchWithUnreadableEntry(phone, { isTransient }) {
  if (!phone.hasWaitingWrite()) return;
  const { app, world } = phone;
  const key = `outbox/${world.round.vendor.id}/${app.select(selectNextEntry).id}`;
  app.storage.failReads(key, isTransient ? 1 : Infinity);
  await phone.restart();
  expect(app.select(selectUnreadableKey)).toBe(isTransient ? null : key);
  app.storage.restoreReads();
  if (!isTransient) await app.dispatch(restoreSession());
}

export const storageSubject = {
  commands: [
    defineCommand("sellWithFullStorage", 1, {}, sellWithFullStorage),
    defineCommand("deliverWithFullStorage", 1, {}, deliverWithFullStorage),
    defineCommand(
      "launchWithUnreadableEntry",
      2,
      { isTransient: fc.boolean() },
      launchWithUnreadableEntry,
    ),
  ],
};
