import { randomUUID } from "node:crypto";
import { createSoftwareAuthenticator } from "../../doubles/software-authenticator.ts";
import { getTestDate, getTestInstant } from "../../support/back-office.ts";
import { ERROR_REPORT } from "../../support/error-report.ts";
import type { HttpClient } from "../../support/http-client.ts";
import type { TestServer } from "../../support/test-server.ts";
import { createEmail } from "../sign-in/code-helpers.ts";
import type { VendorRecords } from "./vendor-records.ts";

export interface RequestInput {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export type Account = VendorRecords & { client: HttpClient };

type BuildInput = (account: Account, server: TestServer) => RequestInput | Promise<RequestInput>;

const date = getTestDate();
const buildPath = ({ id }) => ({ path: { id } });

const POINT_OF_SALE = {
  name: "Market Hall",
  phone: "+15550100102",
  email: "hall@example.com",
  address: "2 Market Street",
  lat: 40.4,
  lng: -3.7,
  hours: { mon: { open: "06:00", close: "14:00" } },
};

function buildOrder({ pointOfSale, catalog }: Account) {
  const lines = [{ product_id: catalog.product.id, qty: 3, note: "For Ana" }];
  return { pos_id: pointOfSale.id, type: "store", lines, submit: true };
}

function buildReturn({ catalog, pointOfSale }: Account, form) {
  return {
    form_id: form.id,
    lines: [{ product_id: catalog.product.id, pos_id: pointOfSale.id, qty: 1 }],
    count_groups: [{ product_ids: [catalog.product.id], pos_id: pointOfSale.id, qty: 0 }],
    submit: true,
  };
}

function buildHold({ reservation }: Account) {
  return {
    ...buildPath(reservation),
    body: { product_id: reservation.product_id, tap_id: randomUUID() },
  };
}

function listMessageSamples(threadType, getThread): [string, BuildInput][] {
  const buildKey = (account) => ({ thread_type: threadType, thread_id: getThread(account).id });
  return [
    ["GET /messages", (account) => ({ query: buildKey(account) })],
    ["POST /messages", (account) => ({ body: { ...buildKey(account), body: "On my way." } })],
  ];
}

/** At least one valid request for every route. A test fails when a route has none. */
export const SAMPLE_REQUESTS: [route: string, buildInput: BuildInput][] = [
  ["GET /health", () => ({})],
  ["POST /error-reports", () => ({ body: ERROR_REPORT })],
  ["GET /.well-known/apple-app-site-association", () => ({})],
  ["GET /.well-known/assetlinks.json", () => ({})],
  ["POST /auth/code", () => ({ body: { email: createEmail() } })],
  [
    "POST /auth/verify",
    async (_account, server) => {
      const email = createEmail();
      return { body: { email, code: await server.requestCode(email) } };
    },
  ],
  ["POST /auth/passkey/options", () => ({})],
  [
    "POST /auth/passkey/verify",
    async ({ client }) => {
      const authenticator = createSoftwareAuthenticator();
      await client.post("/passkeys", await authenticator.buildEnrolment(client));
      return { body: await authenticator.buildVerification(client) };
    },
  ],
  ["DELETE /auth/session", () => ({})],
  ["GET /me", () => ({})],
  ["PUT /me/preferences", () => ({ body: { language: "es", complaint_emails: false } })],
  ["POST /idempotency-keys/:key/settle", () => ({ path: { key: randomUUID() } })],
  ["GET /sessions", () => ({})],
  ["DELETE /sessions/:id", ({ session }) => buildPath(session)],
  ["POST /sessions/:id/lost", ({ session }) => buildPath(session)],
  ["GET /passkeys", () => ({})],
  ["POST /passkeys/options", () => ({})],
  [
    "POST /passkeys",
    async ({ client }) => ({ body: await createSoftwareAuthenticator().buildEnrolment(client) }),
  ],
  ["DELETE /passkeys/:id", ({ passkey }) => buildPath(passkey)],

  ["GET /points-of-sale", () => ({})],
  ["POST /points-of-sale", () => ({ body: POINT_OF_SALE })],
  ["GET /points-of-sale/:id", ({ pointOfSale }) => buildPath(pointOfSale)],
  [
    "PUT /points-of-sale/:id",
    ({ pointOfSale }) => ({ ...buildPath(pointOfSale), body: POINT_OF_SALE }),
  ],
  ["POST /points-of-sale/:id/close", ({ spareStand }) => buildPath(spareStand)],
  ["POST /points-of-sale/:id/reopen", ({ spareStand }) => buildPath(spareStand)],
  ["GET /products", () => ({})],
  ["GET /products", () => ({ query: { q: "courier" } })],
  ["GET /products", ({ catalog }) => ({ query: { barcode: catalog.product.barcode } })],
  ["GET /products", ({ catalog }) => ({ query: { ids: catalog.product.id } })],
  [
    "GET /products",
    ({ catalog }) => ({ query: { publication_id: catalog.product.publication_id } }),
  ],
  ["GET /alerts", () => ({})],
  ["POST /alerts/read", ({ catalog }) => ({ body: { ids: [catalog.news.id] } })],
  ["GET /news", () => ({})],
  ["GET /news/:id", ({ catalog }) => buildPath(catalog.news)],

  ["GET /orders", () => ({})],
  ["POST /orders", (account) => ({ body: buildOrder(account) })],
  ["GET /orders/:id", ({ disputedOrder }) => buildPath(disputedOrder)],
  [
    "PUT /orders/:id",
    (account) => ({ ...buildPath(account.draftOrder), body: buildOrder(account) }),
  ],
  ["DELETE /orders/:id", ({ draftOrder }) => buildPath(draftOrder)],
  ["POST /orders/:id/submit", ({ draftOrder }) => buildPath(draftOrder)],
  ["POST /orders/:id/cancel", ({ submittedOrder }) => buildPath(submittedOrder)],
  [
    "PUT /orders/:id/check-in",
    ({ deliveredOrder }) => ({
      ...buildPath(deliveredOrder),
      body: { lines: [{ line_id: deliveredOrder.lines[0].id, counted_qty: 27 }] },
    }),
  ],
  ["GET /orders/:id/next-editions", ({ deliveredOrder }) => buildPath(deliveredOrder)],
  ["GET /standing-orders", () => ({})],
  [
    "GET /standing-orders",
    ({ pointOfSale, catalog }) => ({
      query: { pos_id: pointOfSale.id, product_id: catalog.product.id },
    }),
  ],
  [
    "PUT /standing-orders",
    ({ pointOfSale, catalog }) => ({
      body: {
        pos_id: pointOfSale.id,
        product_id: catalog.product.id,
        from_date: getTestDate(1),
        quantities: { mon: 40, tue: 40, wed: 40, thu: 40, fri: 40, sat: 40, sun: 40 },
        pause: { from: getTestDate(10), to: getTestDate(20) },
      },
    }),
  ],
  ["GET /suggestions", ({ pointOfSale }) => ({ query: { pos_id: pointOfSale.id } })],
  ["GET /order-complaints", () => ({})],
  ["GET /order-complaints", ({ disputedOrder }) => ({ query: { order_id: disputedOrder.id } })],
  ["GET /order-complaints/:id", ({ orderComplaint }) => buildPath(orderComplaint)],
  [
    "POST /order-complaints",
    ({ deliveredOrder: { id, lines } }) => ({
      body: { order_id: id, reason: "missing", line_ids: [lines[0].id], text: "Two short." },
    }),
  ],
  ...listMessageSamples("order_complaint", (account) => account.orderComplaint),

  ["GET /daily-logs", ({ pointOfSale }) => ({ query: { pos_id: pointOfSale.id, date } })],
  [
    "PUT /daily-logs",
    ({ pointOfSale, catalog: { product } }) => ({
      body: {
        pos_id: pointOfSale.id,
        date,
        rows: [
          {
            product_id: product.id,
            counter_sold: 6,
            taps: [{ field: "counter_sold", qty: 1 }],
          },
        ],
      },
    }),
  ],
  [
    "POST /daily-logs/sales",
    ({ pointOfSale, catalog }) => ({
      body: { pos_id: pointOfSale.id, date, product_id: catalog.product.id, qty: 1 },
    }),
  ],
  ["GET /stock", () => ({})],
  ["GET /stock", ({ pointOfSale }) => ({ query: { pos_id: pointOfSale.id } })],
  ["GET /stock", ({ catalog }) => ({ query: { product_ids: catalog.product.id } })],
  ["GET /stock/history", ({ catalog }) => ({ query: { product_id: catalog.product.id } })],
  [
    "POST /stock-adjustments",
    ({ pointOfSale, otherPointOfSale, catalog }) => ({
      body: {
        pos_id: pointOfSale.id,
        to_pos_id: otherPointOfSale.id,
        product_id: catalog.product.id,
        qty: 2,
        reason: "moved",
      },
    }),
  ],
  [
    "POST /stock-adjustments/:id/undo",
    ({ adjustment }) => ({ ...buildPath(adjustment), body: { at: new Date().toISOString() } }),
  ],
  ["GET /assortment", ({ pointOfSale }) => ({ query: { pos_id: pointOfSale.id, date } })],
  ["GET /sales", () => ({})],
  ["GET /sales", ({ pointOfSale }) => ({ query: { pos_id: pointOfSale.id } })],
  ["GET /sales/sell-through", ({ pointOfSale }) => ({ query: { pos_id: pointOfSale.id } })],
  [
    "GET /earnings",
    ({ pointOfSale }) => ({ query: { month: date.slice(0, 7), pos_id: pointOfSale.id } }),
  ],
  ["GET /tasks", () => ({})],
  ["GET /reservations", () => ({})],
  [
    "POST /reservations",
    ({ pointOfSale, catalog }) => ({
      body: {
        id: randomUUID(),
        pos_id: pointOfSale.id,
        product_id: catalog.product.id,
        customer: "Ana",
        phone: "+15550100177",
        qty: 1,
        every_edition: false,
      },
    }),
  ],
  ["POST /reservations/:id/collect", buildHold],
  ["POST /reservations/:id/release", buildHold],
  ["POST /reservations/:id/undo", buildHold],

  ["GET /route-stops", () => ({ query: { date } })],
  [
    "PUT /route-stops/:id/delivery",
    ({ routeStop, pointOfSale }) => ({
      ...buildPath(routeStop),
      body: {
        delivered: true,
        pos_id: pointOfSale.id,
        at: getTestInstant(),
        date,
        subscriber_id: routeStop.subscriber_id,
        product_ids: routeStop.product_ids.slice(0, 1),
        reason: "no_copy",
        note: "The van was late.",
        shown_stops: [{ id: routeStop.id, seq: 1, product_ids: routeStop.product_ids }],
      },
    }),
  ],
  ["PUT /route-stops/round", ({ pointOfSale }) => ({ body: { pos_id: pointOfSale.id } })],
  ["GET /subscriber-complaints", () => ({})],
  ["GET /subscriber-complaints", () => ({ query: { since: "0" } })],
  ["GET /subscriber-complaints/:id", ({ subscriberComplaint }) => buildPath(subscriberComplaint)],
  [
    "POST /subscriber-complaints/:id/resolve",
    async ({ subscriberComplaint }, { backOffice }) => ({
      ...buildPath(subscriberComplaint),
      body: { seen_message_ids: [(await backOffice.addMessage(subscriberComplaint)).id] },
    }),
  ],
  ...listMessageSamples("subscriber_complaint", (account) => account.subscriberComplaint),

  ["GET /movements", () => ({ query: { from: getTestDate(-7), to: date } })],
  ["GET /movements", () => ({ query: { q: "bank" } })],
  ["GET /movements/overview", () => ({})],
  ["GET /movements/export", () => ({ query: { month: date.slice(0, 7) } })],
  ["GET /movements/summary", () => ({ query: { month: date.slice(0, 7) } })],
  ["GET /movements/:id/receipt", ({ movement }) => buildPath(movement)],
  ["GET /return-forms", () => ({})],
  ["GET /return-forms/:id", ({ catalog }) => buildPath(catalog.draftForm)],
  ["GET /returns", () => ({})],
  ["POST /returns", (account) => ({ body: buildReturn(account, account.catalog.unusedForm) })],
  ["GET /returns/:id", ({ submittedReturn }) => buildPath(submittedReturn)],
  [
    "PUT /returns/:id",
    (account) => ({
      ...buildPath(account.draftReturn),
      body: buildReturn(account, account.catalog.draftForm),
    }),
  ],
  ["POST /returns/:id/submit", ({ draftReturn }) => buildPath(draftReturn)],
  ["DELETE /returns/:id", ({ draftReturn }) => buildPath(draftReturn)],
  [
    "PUT /returns/:id/kept-copies",
    ({ submittedReturn, catalog }) => ({
      ...buildPath(submittedReturn),
      body: { lines: [{ product_id: catalog.product.id, qty: 0 }] },
    }),
  ],
  [
    "POST /returns/:id/read-check",
    ({ submittedReturn }) => ({ ...buildPath(submittedReturn), body: { version: 1 } }),
  ],
  ...listMessageSamples("return", (account) => account.submittedReturn),
  ["GET /returns/:id/packing-slip", ({ submittedReturn }) => buildPath(submittedReturn)],
];
