import { mapWeekdays } from "@dawnstand/contract";
import { beforeEach, describe, expect, test } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { createQuantities } from "../../support/scenarios/regular-supply.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpSuppliedStand } from "./supplied-stand.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const pause = { from: getTestDate(3), to: getTestDate(5) };
let stand;

beforeEach(async () => {
  stand = await setUpSuppliedStand(server);
});

const listWaitingRequests = () =>
  backOffice.query("SELECT * FROM standing_orders_to_confirm WHERE vendor_id = $1", [
    stand.vendor.id,
  ]);

describe("before any request", () => {
  test("the plain list is empty", async () => {
    expect(await stand.listOrders()).toEqual([]);
  });

  test("a daily shows each weekday's usual allocation", async () => {
    await backOffice.query(
      "UPDATE order_lines SET qty = 55 WHERE order_pos_id = $1 AND extract(isodow FROM product_edition_date) = 7",
      [stand.kiosk.id],
    );
    expect(await stand.listOrders("include=usual")).toMatchObject([
      { state: "usual", is_daily: true, quantities: createQuantities({ sun: 55 }) },
    ]);
  });

  test("a magazine shows one usual quantity", async () => {
    const lines = [];
    for (const dayOffset of [-2, -32, -63]) {
      const columns = { title: "Garden Life", edition_date: getTestDate(dayOffset) };
      lines.push({ product_id: (await backOffice.addProduct(stand.vendor, columns)).id, qty: 6 });
    }
    await backOffice.addOrder(stand.kiosk, lines, { origin: "allocation" });
    expect(await stand.listOrders(`product_id=${lines[2].product_id}`)).toMatchObject([
      { is_daily: false, quantities: mapWeekdays(() => 6), product: { id: lines[0].product_id } },
    ]);
  });
});

describe("a request", () => {
  test("waits, and leaves the confirmed quantities in force", async () => {
    await stand.addConfirmedOrder({ mon: 35 });
    await stand.sendRequest({ mon: 30 });
    expect(await stand.listOrders()).toMatchObject([
      { state: "requested", quantities: { mon: 30 }, confirmed_quantities: { mon: 35 } },
    ]);
  });

  test("shows the back office's note when it is declined", async () => {
    await stand.sendRequest({ mon: 90 });
    await stand.answerRequest("declined", "The print run is full.");
    expect(await stand.listOrders()).toMatchObject([
      {
        state: "declined",
        note: "The print run is full.",
        answered_on: getTestDate(),
        confirmed_quantities: null,
      },
    ]);
  });

  test("replaces the waiting one, whichever edition it names", async () => {
    await stand.sendRequest({ mon: 35 });
    await stand.sendRequest({ mon: 30 }, { product_id: stand.getEdition(getTestDate(2)).id });
    expect(await listWaitingRequests()).toMatchObject([
      { quantities: [30, 40, 40, 40, 40, 40, 40] },
    ]);
  });

  test("stays the same request when it is sent again", async () => {
    await stand.sendRequest({ mon: 35 });
    const expected = await listWaitingRequests();
    await stand.sendRequest({ mon: 35 });
    expect(await listWaitingRequests()).toEqual(expected);
  });

  test("is refused for a closed stand", async () => {
    await stand.client.post(`/points-of-sale/${stand.kiosk.id}/close`);
    expect((await stand.sendRequest({ mon: 35 })).body.code).toBe("point_of_sale_closed");
  });

  test.each([
    [["close"], 0],
    [["close", "reopen"], 1],
  ])("after %j of its stand is listed %i times for the back office", async (actions, expected) => {
    await stand.sendRequest({ mon: 35 });
    for (const action of actions)
      await stand.client.post(`/points-of-sale/${stand.kiosk.id}/${action}`);
    expect(await listWaitingRequests()).toHaveLength(expected);
  });

  test("leaves the vendor's other stand alone", async () => {
    const otherKiosk = await backOffice.addPointOfSale(stand.vendor);
    await stand.sendRequest({ mon: 35 });
    expect(await stand.listOrders(`pos_id=${otherKiosk.id}&include=usual`)).toEqual([]);
  });

  test.each([
    ["keeps the pause when it omits one", undefined, pause],
    ["ends the pause with null", null, null],
  ])("%s", async (_name, sentPause, expected) => {
    await stand.addConfirmedOrder({}, { pause });
    const { body } = await stand.sendRequest({ mon: 35 }, { pause: sentPause });
    expect(body).toMatchObject({ pause: expected, confirmed_pause: pause });
  });

  test.each([
    [{ from_date: getTestDate(-1) }, { from_date: "start_date_in_past" }],
    [{ pause: { from: pause.to, to: pause.from } }, { "pause.to": "range_reversed" }],
    [{ quantities: createQuantities({ tue: -1 }) }, { "quantities.tue": "whole_number" }],
  ])("with %j is refused", async (fields, errors) => {
    expect(await stand.sendRequest({}, fields)).toMatchObject({ status: 422, body: { errors } });
    expect(await stand.listOrders()).toEqual([]);
  });
});

describe("quantities that differ by weekday", () => {
  async function addEditions(dayOffsets) {
    const products = [];
    for (const dayOffset of dayOffsets) {
      const columns = { title: "Harbour Post", edition_date: getTestDate(dayOffset) };
      products.push(await backOffice.addProduct(stand.vendor, columns));
    }
    return { product_id: products[0].id };
  }

  test("are refused for a magazine", async () => {
    const { body } = await stand.sendRequest({ mon: 35 }, await addEditions([0, -7, -14]));
    expect(body.errors).toEqual({ quantities: "one_quantity_for_magazine" });
  });

  test.each([[[0]], [[0, -5]], [[0, -1, -6]]])(
    "are accepted with only the editions %j",
    async (dayOffsets) => {
      const { status } = await stand.sendRequest({ mon: 35 }, await addEditions(dayOffsets));
      expect(status).toBe(200);
    },
  );

  test("can still be edited once the publication turns out to be a magazine", async () => {
    await stand.addConfirmedOrder({ mon: 35 }, await addEditions([0]));
    const { status } = await stand.sendRequest({ mon: 30 }, await addEditions([7, 14]));
    expect(status).toBe(200);
  });
});

describe("a confirmed change with a later date", () => {
  beforeEach(async () => {
    await stand.addConfirmedOrder({ mon: 35 });
    await stand.addConfirmedOrder({ mon: 20 }, { from_date: getTestDate(30) });
  });

  test("is not in force yet", async () => {
    expect(await stand.listOrders()).toMatchObject([
      {
        confirmed_quantities: { mon: 35 },
        confirmed_periods: [{ from_date: getTestDate(1) }, { from_date: getTestDate(30) }],
      },
    ]);
  });

  test("is overridden by a newer one that starts sooner", async () => {
    await stand.addConfirmedOrder({ mon: 25 }, { from_date: getTestDate(10) });
    const [{ confirmed_periods }] = await stand.listOrders();
    expect(confirmed_periods.map(({ quantities }) => quantities.mon)).toEqual([35, 25]);
  });
});

describe("a stale version", () => {
  test("is refused for one of two simultaneous first requests", async () => {
    const [{ version }] = await stand.listOrders("include=usual");
    const responses = await Promise.all([
      stand.sendRequest({ mon: 35 }, { version }),
      stand.sendRequest({ tue: 30 }, { version }),
    ]);
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 422]);
  });

  test("is refused after the back office's answer, with the stored record", async () => {
    const { version } = (await stand.sendRequest({ mon: 90 })).body;
    await stand.answerRequest("declined");
    const { body } = await stand.sendRequest({ mon: 90, tue: 30 }, { version });
    expect(body).toMatchObject({ code: "changed_elsewhere", saved: { state: "declined" } });
  });
});

describe("a confirmed standing order survives", () => {
  const expected = [{ confirmed_quantities: { mon: 35 } }];

  test("a new publication_id", async () => {
    await stand.addConfirmedOrder({ mon: 35 });
    await backOffice.query(
      "UPDATE products SET publication_code = 'MC' WHERE distributor_id = $1",
      [stand.vendor.distributor_id],
    );
    expect(await stand.listOrders("include=usual")).toMatchObject(expected);
  });

  test("the deletion of the edition that it names", async () => {
    await stand.addConfirmedOrder({ mon: 35 }, { product_id: stand.getEdition(getTestDate(2)).id });
    await backOffice.query("DELETE FROM products WHERE distributor_id = $1 AND edition_date > $2", [
      stand.vendor.distributor_id,
      getTestDate(),
    ]);
    expect(await stand.listOrders()).toMatchObject(expected);
  });
});

test("the poll reports the back office's answer", async () => {
  await stand.sendRequest({ mon: 35 });
  const { since } = (await stand.client.get("/subscriber-complaints")).body;
  await stand.answerRequest("confirmed");
  const { body } = await stand.client.get(`/subscriber-complaints?since=${since}`);
  expect(body.changed).toEqual(["standing-orders"]);
});
