import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { CleanupJob } from "../../server/src/cleanup/cleanup.job.ts";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { addStockedStand } from "../support/scenarios.ts";
import { addDailySupply, USUAL_COPY_COUNT } from "../support/scenarios/regular-supply.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

let stand;
let client;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
  client = await server.signIn(stand.vendor);
});

async function createReservation(product, fields = {}) {
  const input = {
    pos_id: stand.pos.id,
    product_id: product.id,
    customer: "Ana",
    qty: 2,
    every_edition: false,
  };
  return (await client.post("/reservations", { ...input, ...fields })).body;
}

const postAction = ({ id }, action, body = {}) =>
  client.post(`/reservations/${id}/${action}`, body);
const getList = async () => (await client.get("/reservations")).body;

async function getMagazineStock(posId = stand.pos.id) {
  return (await client.get(`/stock?pos_id=${posId}&product_ids=${stand.magazine.id}`)).body
    .items[0];
}

test("a name and a phone are stored in their clean form", async () => {
  await createReservation(stand.magazine, { customer: " Ana ", phone: "(202) 555-0171" });

  expect((await getList()).items).toMatchObject([{ customer: "Ana", phone: "2025550171" }]);
});

test("a reservation with the id of another vendor's leaves that one alone", async () => {
  const other = await addStockedStand(backOffice);
  const foreign = await backOffice.addReservation(other.pos, other.magazine);

  await postAction(await createReservation(stand.magazine, { id: foreign.id }), "collect");

  const { body } = await (await server.signIn(other.vendor)).get("/reservations");
  expect(body.items).toMatchObject([
    { customer: "Mrs Alonso", held_product_ids: [other.magazine.id] },
  ]);
});

test("reserved copies are not for sale at their own point of sale only", async () => {
  const pier = await backOffice.addPointOfSale(stand.vendor, { name: "West Pier" });
  await backOffice.addOrder(pier, [{ product_id: stand.magazine.id, qty: 4 }]);

  await createReservation(stand.magazine);

  expect(await getMagazineStock()).toMatchObject({ on_hand: 8, reserved: 2, to_sell: 6 });
  expect(await getMagazineStock(pier.id)).toMatchObject({ reserved: 0, to_sell: 4 });
});

test("a return form does not count reserved copies as unsold", async () => {
  const form = await backOffice.addReturnForm(stand.vendor, [stand.magazine]);

  await createReservation(stand.magazine);

  expect((await client.get(`/return-forms/${form.id}`)).body.items).toMatchObject([
    { unsold: 6, cap: 8 },
  ]);
});

test("two phones that collect at once record one sale", async () => {
  const reservation = await createReservation(stand.magazine);

  const responses = await Promise.all([
    postAction(reservation, "collect"),
    postAction(reservation, "collect"),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([200, 200]);
  expect(await getMagazineStock()).toMatchObject({ sold: 2, reserved: 0, to_sell: 6 });
});

test.each([
  ["release", "collect"],
  ["collect", "release"],
])("a %s and then a %s leave the sale recorded", async (...actions) => {
  const reservation = await createReservation(stand.magazine);

  for (const action of actions)
    await postAction(reservation, action, { product_id: stand.magazine.id });

  expect(await getMagazineStock()).toMatchObject({ sold: 2, reserved: 0 });
});

describe("an undo", () => {
  const tap = { tap_id: randomUUID() };
  let reservation;

  beforeEach(async () => {
    reservation = await createReservation(stand.magazine);
  });

  test.each(["collect", "release"])("of a %s holds the copies again", async (action) => {
    await postAction(reservation, action, tap);

    await postAction(reservation, "undo", tap);

    expect(await getMagazineStock()).toMatchObject({ sold: 0, reserved: 2 });
  });

  test.each([
    ["collect", "collect", 2],
    ["collect", "release", 0],
    ["release", "collect", 2],
    ["release", "release", 0],
  ])("of a %s keeps another phone's %s", async (action, otherAction, sold) => {
    await postAction(reservation, action, tap);
    await postAction(reservation, otherAction);

    await postAction(reservation, "undo", tap);

    expect(await getMagazineStock()).toMatchObject({ sold, reserved: 0 });
  });

  test("that is sent twice subtracts the sale once", async () => {
    await backOffice.addDailyLog(stand.pos, stand.magazine, { counter_sold: 3 });
    await postAction(reservation, "collect", tap);

    await Promise.all([1, 2].map(() => postAction(reservation, "undo", tap)));

    expect(await getMagazineStock()).toMatchObject({ sold: 3 });
  });

  test("subtracts the sale from the day that recorded it", async () => {
    await postAction(reservation, "collect", { ...tap, date: getTestDate(-1) });

    await postAction(reservation, "undo", tap);

    expect(await getMagazineStock()).toMatchObject({ sold: 0 });
  });
});

test("a collection on a locked day is refused, and the copy stays held", async () => {
  const reservation = await createReservation(stand.magazine);

  await server.expectRefusal(() => postAction(reservation, "collect", { date: getTestDate(-2) }), {
    status: 422,
  });
});

test("a collection adds to a later shelf count, which did not see its copies", async () => {
  const reservation = await createReservation(stand.magazine);
  const row = {
    product_id: stand.magazine.id,
    counter_sold: 1,
    expected_counter_sold: 0,
    shelf_count: { expected_to_sell: 6 },
  };
  await client.put("/daily-logs", { pos_id: stand.pos.id, date: getTestDate(), rows: [row] });

  await postAction(reservation, "collect", { at: getTestInstant(-0.01) });

  expect(await getMagazineStock()).toMatchObject({ sold: 3, to_sell: 5 });
});

test.each([
  ["draft", { incoming: 0, due: 8 }],
  ["dispatched", { incoming: 3, due: 8 }],
  ["delivered", { incoming: 0, due: 11 }],
  ["cancelled", { incoming: 0, due: 8 }],
])("a %s order of 3 gives the supply %j", async (state, expected) => {
  await createReservation(stand.magazine);

  await backOffice.addOrder(stand.pos, [{ product_id: stand.magazine.id, qty: 3 }], { state });

  expect((await getList()).editions).toMatchObject([expected]);
});

test("the regular supply no longer covers a reservation once its point of sale is closed", async () => {
  const vendor = await backOffice.addVendor();
  const kiosk = await backOffice.addPointOfSale(vendor);
  const getEdition = await addDailySupply(backOffice, vendor, kiosk);
  await backOffice.addReservation(kiosk, getEdition(getTestDate(1)));
  client = await server.signIn(vendor);
  expect((await getList()).editions).toMatchObject([{ incoming: USUAL_COPY_COUNT }]);

  await client.post(`/points-of-sale/${kiosk.id}/close`);

  expect((await getList()).editions).toMatchObject([{ incoming: 0 }]);
});

test.each([
  ["is open", null, { customer: "Ana", phone: "2025550171" }],
  ["ended 6 days ago", getTestInstant(-6), { customer: "Ana", phone: "2025550171" }],
  ["ended 8 days ago", getTestInstant(-8), { customer: "—", phone: null }],
])(
  "a customer is erased only a week after the end: the reservation %s",
  async (_name, endedAt, expected) => {
    const input = {
      pos_id: stand.pos.id,
      product_id: stand.magazine.id,
      customer: "Ana",
      phone: "2025550171",
    };
    const options = { idempotencyKey: randomUUID() };
    const sendRequest = async () =>
      (await client.request("POST", "/reservations", input, options)).body;
    const { id } = await sendRequest();
    await backOffice.update("reservations", id, { ended_at: endedAt });

    await server.app.get(CleanupJob).deleteExpiredRows();

    const [row] = await backOffice.query("SELECT * FROM reservations WHERE id = $1", [id]);
    expect([row, await sendRequest()]).toMatchObject([expected, expected]);
  },
);

describe("a reserved product", () => {
  let reservation;

  beforeEach(async () => {
    reservation = await createReservation(
      await backOffice.addProduct(stand.vendor, { title: "Mainsail" }),
    );
  });

  const deleteProduct = () =>
    backOffice.query("DELETE FROM products WHERE id = $1 RETURNING id", [reservation.product_id]);

  test("cannot be deleted while the reservation is open", async () => {
    await expect(deleteProduct()).rejects.toThrow("reservations_product_id_fkey");
  });

  test("can be deleted once the reservation has ended", async () => {
    await postAction(reservation, "release");

    expect(await deleteProduct()).toHaveLength(1);
  });
});

describe("a reservation of every edition from yesterday's", () => {
  let reservation;
  let heldIds;

  beforeEach(async () => {
    const addEdition = (dayOffset) =>
      backOffice.addProduct(stand.vendor, {
        edition: 2 + dayOffset,
        edition_date: getTestDate(dayOffset),
      });
    const [, next] = [await addEdition(-2), await addEdition(1), await addEdition(2)];
    reservation = await createReservation(stand.previousDaily, { every_edition: true });
    heldIds = [stand.previousDaily.id, stand.daily.id, next.id];
  });

  test("holds the released editions and the next one", () => {
    expect(reservation.held_product_ids).toEqual(heldIds);
  });

  test("keeps the other editions when one is collected", async () => {
    const { body } = await postAction(reservation, "collect", { product_id: stand.daily.id });

    expect(body.held_product_ids).toEqual([heldIds[0], heldIds[2]]);
  });

  test("follows the publication when the back office gives it a code", async () => {
    await backOffice.query("UPDATE products SET publication_code = 'MC' WHERE id = ANY($1)", [
      heldIds,
    ]);

    expect((await getList()).items[0].held_product_ids).toEqual(heldIds);
  });

  test("ends with a release that names no edition", async () => {
    await postAction(reservation, "release");

    expect(await getList()).toMatchObject({ items: [], editions: [] });
  });
});
