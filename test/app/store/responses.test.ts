import { describe, expect, test } from "vitest";
import { newsApi } from "@/src/api/news";
import { orderComplaintsApi } from "@/src/api/order-complaints";
import { pointsOfSaleApi } from "@/src/api/points-of-sale";
import { selectPollCursor } from "@/src/store/complaints/live-complaints";
import { pollChanges } from "@/src/store/live/poll-changes";
import { selectIsOnline } from "@/src/store/connectivity";
import { orderDeletionWrite } from "@/src/store/orders/order-writes";
import { submitWrite } from "@/src/store/requests/submit-write";
import { selectSessionStatus } from "@/src/store/session/slice";
import { refreshVendor } from "@/src/store/session/thunks";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const { getPointsOfSale } = pointsOfSaleApi.endpoints;

describe.each([
  ["an empty 200", ""],
  ["a foreign 200", '{"login":"required"}'],
])("%s", (_title, body) => {
  async function setUpInterceptedPhone() {
    const { phone } = await setUpPhoneOnRound(server);
    phone.handleRequest = () => ({ status: 200, body });
    return phone;
  }

  test("fails a read and keeps the cached route, also after a restart", async () => {
    const phone = await setUpInterceptedPhone();
    expect((await phone.fetchRoute()).error).toMatchObject({ code: "invalid_response" });
    await phone.flushStorage();
    await phone.restart();
    expect(phone.getRoute().stops).toHaveLength(2);
  });

  test("does not end the session", async () => {
    const phone = await setUpInterceptedPhone();
    await phone.dispatch(refreshVendor());
    expect(phone.select(selectSessionStatus)).toBe("signed_in");
  });

  test("does not move the poll marker", async () => {
    const phone = await setUpInterceptedPhone();
    const cursor = phone.select(selectPollCursor);
    await phone.dispatch(pollChanges());
    expect(phone.select(selectPollCursor)).toEqual(cursor);
  });

  test("does not bring an offline app online", async () => {
    const { phone } = await setUpPhoneOnRound(server);
    phone.disconnect();
    phone.handleRequest = () => ({ status: 200, body });
    await phone.fetchRoute();
    expect(phone.select(selectIsOnline)).toBe(false);
  });

  test("does not confirm a deletion", async () => {
    const phone = await setUpInterceptedPhone();
    const id = crypto.randomUUID();
    const deletion = submitWrite(orderDeletionWrite, { id, buildInput: () => id });
    expect(await phone.dispatch(deletion)).toEqual({ status: "unconfirmed" });
  });
});

test("a newer server's extra fields are ignored, at every depth", async () => {
  const { phone } = await setUpPhoneOnRound(server);
  const expected = (await phone.fetchQuery(getPointsOfSale)).data;
  const addField = (_key, value) =>
    value?.constructor === Object ? { ...value, extra: 1 } : value;
  phone.handleRequest = async (request) => {
    const { status, body } = await request.forward();
    return { status, body: JSON.stringify(JSON.parse(String(body), addField)) };
  };
  const { data, error } = await phone.fetchQuery(getPointsOfSale);
  expect({ data, error }).toEqual({ data: expected, error: undefined });
});

describe("a record written in SQL, beyond the API's input limits, is read", () => {
  test("a point of sale", async () => {
    const { phone, kiosk } = await setUpPhoneOnRound(server);
    const columns = { name: "K", phone: "", email: "none", address: "a".repeat(300) };
    const nightHours = { open: "22:00", close: "6:00" };
    const hours = { mon: nightHours, tue: "closed", holidays: null };
    await backOffice.update("points_of_sale", kiosk.id, { ...columns, hours });
    const { data } = await phone.fetchQuery(getPointsOfSale);
    expect(data.find(({ id }) => id === kiosk.id)).toMatchObject({
      ...columns,
      hours: { mon: nightHours, tue: null },
    });
  });

  test("an order complaint", async () => {
    const { phone, vendor, kiosk } = await setUpPhoneOnRound(server);
    const order = await backOffice.insert("orders", { vendor_id: vendor.id, pos_id: kiosk.id });
    await backOffice.insert("order_complaints", { order_id: order.id, reason: "other", text: "" });
    const { data } = await phone.fetchQuery(orderComplaintsApi.endpoints.getOrderComplaints, {});
    expect(data.pages[0].items).toMatchObject([{ text: "" }]);
  });

  test("news with a mistyped year", async () => {
    const { phone, vendor } = await setUpPhoneOnRound(server);
    const columns = { topic: "product", title: "Prices", published_at: "0027-01-09T05:00:00.000Z" };
    await backOffice.insert("news", { distributor_id: vendor.distributor_id, ...columns });
    const { data } = await phone.fetchQuery(newsApi.endpoints.getNews, {});
    expect(data.pages[0].items).toMatchObject([columns]);
  });
});
