import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { buildOrderSave, CART_WRITE_ID, cartWrite } from "@/src/store/cart/cart-write";
import { cartCleared, cartLinesRaised, selectCart } from "@/src/store/cart/slice";
import { replyDraft } from "@/src/store/messages/reply-draft";
import { replyWrite } from "@/src/store/messages/reply-write";
import { pointOfSaleSelected } from "@/src/store/points-of-sale/selection";
import { selectUnconfirmedWrites } from "@/src/store/requests/pending-writes";
import { submitWrite } from "@/src/store/requests/submit-write";
import { sessionEnded } from "@/src/store/session/slice";
import {
  dropRequest,
  dropResponse,
  forwardRequest,
  respondWithError,
} from "../../support/fault-proxy.ts";
import { createCatalog } from "../../support/scenarios.ts";
import { launchPhone } from "../../support/test-phone.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

async function setUpCart() {
  const catalog = await createCatalog(server.backOffice);
  const phone = await launchPhone(server);
  const client = await phone.signIn(catalog.vendor);
  const [product] = (await client.get("/products")).body.items;
  phone.dispatch(pointOfSaleSelected(catalog.pointOfSale.id));
  phone.dispatch(cartLinesRaised([{ product, qty: 5 }]));

  function saveCart({ submit = true } = {}) {
    const buildInput = () => phone.select((state) => buildOrderSave(state, submit));
    return phone.dispatch(submitWrite(cartWrite, { id: CART_WRITE_ID, buildInput }));
  }

  async function saveUnconfirmed(handleRequest, options?) {
    phone.handleRequest = (request) =>
      request.path === "/orders" ? handleRequest(request) : request.forward();
    expect(await saveCart(options)).toEqual({ status: "unconfirmed" });
    phone.handleRequest = forwardRequest;
  }

  async function waitUntilSettled() {
    phone.reconnect();
    await phone.waitUntil((state) => selectUnconfirmedWrites(state).length === 0);
  }

  return { ...catalog, phone, client, product, saveCart, saveUnconfirmed, waitUntilSettled };
}

const replaceResponse = (handler) => async (request) => {
  await request.forward();
  return handler(request);
};

test.each([
  ["no response", dropResponse],
  ["a 503", replaceResponse(respondWithError(503, "service_unavailable"))],
  ["an empty 200", replaceResponse(() => ({ status: 200, body: "" }))],
])(
  "an order that was saved with %s is settled without being sent again",
  async (_name, handler) => {
    const { phone, saveUnconfirmed, waitUntilSettled } = await setUpCart();
    await saveUnconfirmed(handler);

    await waitUntilSettled();

    expect(phone.select(selectCart).lines).toEqual([]);
    expect(phone.listWrites()).toHaveLength(1);
  },
);

test("an unconfirmed order is settled after the session expired", async () => {
  const { phone, vendor, saveUnconfirmed, waitUntilSettled } = await setUpCart();
  await saveUnconfirmed(dropResponse, { submit: false });

  phone.dispatch(sessionEnded("session_expired"));
  await phone.signIn(vendor);
  await waitUntilSettled();

  expect(phone.select(selectCart).draft).not.toBeNull();
});

test("a request that arrives after its retry makes no second order", async () => {
  const { saveCart, saveUnconfirmed, readOrders } = await setUpCart();
  let delayedRequest;
  await saveUnconfirmed((request) => void (delayedRequest = request));

  await saveCart();
  await delayedRequest.forward();

  expect(await readOrders()).toMatchObject([{ state: "submitted" }]);
});

test("the cart makes a new order when its unconfirmed one was cancelled", async () => {
  const { client, saveCart, saveUnconfirmed, readOrders } = await setUpCart();
  await saveUnconfirmed(dropResponse);
  const [order] = await readOrders();
  await client.post(`/orders/${order.id}/cancel`);

  await saveCart();

  expect(await readOrders()).toMatchObject([{ state: "cancelled" }, { state: "submitted" }]);
});

test("a submission waits for the draft that is being saved", async () => {
  const { saveCart, readOrders } = await setUpCart();

  await Promise.all([saveCart({ submit: false }), saveCart()]);

  expect(await readOrders()).toMatchObject([{ state: "submitted", quantities: [5] }]);
});

test("a new cart is not linked to the previous cart's unconfirmed draft", async () => {
  const { phone, product, saveCart, saveUnconfirmed, readOrders } = await setUpCart();
  await saveUnconfirmed(dropResponse, { submit: false });
  phone.dispatch(cartCleared());
  phone.dispatch(cartLinesRaised([{ product, qty: 2 }]));

  await saveCart();

  expect(await readOrders()).toMatchObject([
    { state: "draft", quantities: [5] },
    { state: "submitted", quantities: [2] },
  ]);
});

test("100 abandoned writes leave the drafts and one key", async () => {
  const { phone } = await setUpCart();
  phone.dispatch(replyDraft.set("On my way", "thread"));
  phone.handleRequest = dropRequest;

  for (let index = 0; index < 100; index += 1) {
    await phone.dispatch(submitWrite(replyWrite, { id: randomUUID(), buildInput: () => ({}) }));
  }
  await phone.restart();

  expect(phone.select((state) => replyDraft.select(state, "thread"))).toBe("On my way");
  expect(phone.select(selectUnconfirmedWrites)).toHaveLength(1);
});

describe("input that version 1.0.0 stored", () => {
  async function restartWithInput({ phone, vendor, product }, cartFields, drafts = []) {
    const lines = [{ product, qty: 5, note: null }];
    const cart = { lines, type: null, posId: null, draft: null, earlierOrder: null, generation: 3 };
    await phone.flushStorage();
    phone.kill();
    await phone.storage.removeItem(`input/${vendor.id}/pendingWrites`);
    for (const [name, value] of Object.entries({ cart: { ...cart, ...cartFields }, drafts })) {
      await phone.storage.setItem(
        `input/${vendor.id}/${name}`,
        JSON.stringify({ version: 1, value }),
      );
    }
    await phone.restart();
  }

  test("opens a cart at the selected point of sale, with a stale version of its draft", async () => {
    const fixture = await setUpCart();
    const draft = { id: randomUUID(), number: 1001 };

    await restartWithInput(fixture, { draft });

    expect(fixture.phone.select(selectCart)).toMatchObject({
      lines: [{ qty: 5 }],
      posId: fixture.pointOfSale.id,
      draft: { ...draft, version: 0, base: null },
    });
  });

  test("settles the cart's idempotency key and removes it from the drafts", async () => {
    const fixture = await setUpCart();
    const { phone } = fixture;
    await fixture.saveUnconfirmed(dropResponse, { submit: false });
    const [{ idempotencyKey }] = phone.select(selectUnconfirmedWrites);
    const reply = { key: "reply/thread", value: "On my way" };

    await restartWithInput(fixture, {}, [
      { key: "idempotency-key/cart:3", value: idempotencyKey },
      { key: `idempotency-key/${randomUUID()}`, value: randomUUID() },
      reply,
    ]);
    await fixture.waitUntilSettled();

    const [order] = await fixture.readOrders();
    expect(phone.select(selectCart).draft.id).toBe(order.id);
    expect(phone.select((state) => state.drafts)).toEqual([reply]);
  });
});
