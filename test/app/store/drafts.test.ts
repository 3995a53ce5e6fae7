import { describe, expect, test } from "vitest";
import { z } from "zod";
import { ordersApi } from "@/src/api/orders";
import { defineDraft } from "@/src/store/drafts";
import { submitWrite } from "@/src/store/requests/online-write";
import { sessionEnded } from "@/src/store/session/slice";
import { signOut } from "@/src/store/session/thunks";
import { selectStorageFailure } from "@/src/store/persistence/storage-status";
import { dropResponse, forwardRequest, handleWrites } from "../../support/fault-proxy.ts";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

describe("a draft", () => {
  const noteDraft = defineDraft("note", z.string(), "");
  const selectNote = (state) => noteDraft.select(state, "first");

  async function setUpDraft() {
    const round = await setUpPhoneOnRound(server);
    round.phone.dispatch(noteDraft.set("On my way", "first"));
    await round.phone.flushStorage();
    return round;
  }

  test("survives a restart", async () => {
    const { phone } = await setUpDraft();
    await phone.restart();
    expect(phone.select(selectNote)).toBe("On my way");
  });

  test("survives an expired session", async () => {
    const { phone, vendor } = await setUpDraft();
    phone.dispatch(sessionEnded("session_expired"));
    await phone.signIn(vendor);
    expect(phone.select(selectNote)).toBe("On my way");
  });

  test("is hidden from the next vendor", async () => {
    const { phone } = await setUpDraft();
    phone.dispatch(sessionEnded("session_expired"));
    await phone.signIn(await server.backOffice.addVendor());
    expect(phone.select(selectNote)).toBe("");
  });

  test("is deleted by sign-out", async () => {
    const { phone, vendor } = await setUpDraft();
    phone.dispatch(signOut());
    await phone.signIn(vendor);
    expect(phone.select(selectNote)).toBe("");
  });

  test("of another shape reads as the initial value", async () => {
    const { phone } = await setUpDraft();
    const numericDraft = defineDraft("note", z.number(), 0);
    expect(phone.select((state) => numericDraft.select(state, "first"))).toBe(0);
  });

  test("that cannot be stored is reported and stays on screen", async () => {
    const { phone } = await setUpDraft();
    phone.storage.capacityBytes = 0;
    phone.dispatch(noteDraft.set((note) => `${note} now`, "first"));
    await phone.flushStorage();
    expect(phone.select(selectStorageFailure)).toBe("write");
    expect(phone.select(selectNote)).toBe("On my way now");
  });
});

describe("an online write whose response was lost", () => {
  async function setUpLostOrder() {
    const { phone, client, kiosk, courier } = await setUpPhoneOnRound(server);
    const saveOrder = (request) => phone.dispatch(ordersApi.endpoints.saveOrder.initiate(request));
    function submitOrder(qty) {
      const lines = [{ product_id: courier.id, qty }];
      const order = { pos_id: kiosk.id, type: "store", lines, submit: true };
      return phone.dispatch(submitWrite(saveOrder, { order }, "cart"));
    }
    phone.handleRequest = handleWrites(dropResponse);
    expect(await submitOrder(5)).toMatchObject({ failure: { code: "no_connection" } });
    phone.handleRequest = forwardRequest;
    const countOrders = async () => (await client.get("/orders")).body.items.length;
    return { phone, submitOrder, countOrders };
  }

  test("is saved once when it is retried after a restart", async () => {
    const { phone, submitOrder, countOrders } = await setUpLostOrder();
    await phone.restart();
    expect((await submitOrder(5)).status).toBe("saved");
    expect(await countOrders()).toBe(1);
  });

  test("reports the saved record when it is retried with a correction", async () => {
    const { submitOrder, countOrders } = await setUpLostOrder();
    expect(await submitOrder(6)).toMatchObject({
      status: "already_saved",
      record: { lines: [{ qty: 5 }] },
    });
    expect(await countOrders()).toBe(1);
  });

  test("does not absorb an equal write made after it was confirmed", async () => {
    const { submitOrder, countOrders } = await setUpLostOrder();
    await submitOrder(5);
    await submitOrder(5);
    expect(await countOrders()).toBe(2);
  });
});
