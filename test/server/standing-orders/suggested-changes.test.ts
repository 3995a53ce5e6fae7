import { describe, expect, test } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { addWeeklyHistory } from "../../support/scenarios.ts";
import { NEXT_MONDAY } from "../../support/scenarios/regular-supply.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { setUpSuppliedStand } from "./supplied-stand.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const setUpOversuppliedStand = () => setUpSuppliedStand(server, { mon: 32 });
const setUpSoldOutStand = () => setUpSuppliedStand(server, { mon: 40 });
const listChanges = async (stand) => (await stand.getSuggestions()).supply_changes;
const listOneOffs = async (stand) => (await stand.getSuggestions()).items;
const setDiscount = ({ vendor }) =>
  backOffice.update("vendors", vendor.id, { discount_percent: 25 });

test("a supply that fits the sales gets no suggestion", async () => {
  const stand = await setUpSuppliedStand(server);
  expect(await stand.getSuggestions()).toMatchObject({ items: [], supply_changes: [] });
});

describe("a change of the regular supply", () => {
  test("lowers a weekday that always has copies left, and is worth their cost", async () => {
    const stand = await setUpOversuppliedStand();
    await setDiscount(stand);
    // 5 copies on 4.35 Mondays, at 1.88
    expect(await listChanges(stand)).toMatchObject([
      {
        weekday: "mon",
        current_qty: 40,
        proposed_qty: 35,
        monthly_copies: 22,
        monthly_worth: "41.36",
      },
    ]);
  });

  test("raises a weekday that always sells out, and is worth the margin of the lost sales", async () => {
    const stand = await setUpSoldOutStand();
    await setDiscount(stand);
    // 0.6 × √40 buyers on 4.35 Mondays, at 2.50 − 1.88
    expect(await listChanges(stand)).toMatchObject([
      {
        weekday: "mon",
        current_qty: 40,
        proposed_qty: 47,
        monthly_copies: 17,
        monthly_worth: "10.54",
      },
    ]);
  });

  test("has no worth when the cost is unknown", async () => {
    expect(await listChanges(await setUpOversuppliedStand())).toMatchObject([
      { monthly_copies: 22, monthly_worth: null },
    ]);
  });

  test("takes a cost that the back office wrote over the discount's", async () => {
    const stand = await setUpOversuppliedStand();
    await setDiscount(stand);
    await backOffice.query("UPDATE order_lines SET unit_cost = 2 WHERE order_pos_id = $1", [
      stand.kiosk.id,
    ]);
    expect(await listChanges(stand)).toMatchObject([{ monthly_worth: "44.00" }]);
  });

  test("has one quantity for a magazine, with the subscribers' copies in it", async () => {
    const stand = await setUpSuppliedStand(server);
    await addWeeklyHistory(backOffice, stand.vendor, stand.kiosk, 3);
    await backOffice.query("UPDATE orders SET origin = 'allocation' WHERE pos_id = $1", [
      stand.kiosk.id,
    ]);
    expect(await listChanges(stand)).toMatchObject([
      { weekday: null, current_qty: 30, proposed_qty: 23, monthly_copies: 30 },
    ]);
  });

  test("does not follow one bad day", async () => {
    const stand = await setUpSuppliedStand(server, { mon: 39 });
    await backOffice.query(
      "UPDATE daily_logs SET counter_sold = 5 WHERE pos_id = $1 AND date = $2::date - 14",
      [stand.kiosk.id, NEXT_MONDAY],
    );
    expect(await listChanges(stand)).toEqual([]);
  });

  test("stays listed while it waits, with the request", async () => {
    const stand = await setUpOversuppliedStand();
    await stand.sendRequest({ mon: 35 });
    expect(await listChanges(stand)).toMatchObject([
      { proposed_qty: 35, standing_order: { state: "requested", quantities: { mon: 35 } } },
    ]);
  });

  test("is dropped while the vendor waits for another figure", async () => {
    const stand = await setUpOversuppliedStand();
    await stand.sendRequest({ mon: 37 });
    expect(await listChanges(stand)).toEqual([]);
  });

  test.each(["confirmed", "declined"])("is dropped once it is %s", async (state) => {
    const stand = await setUpOversuppliedStand();
    await stand.sendRequest({ mon: 35 });
    await stand.answerRequest(state);
    expect(await listChanges(stand)).toEqual([]);
  });

  test("does not lower a raised quantity for the sell-outs that came before it", async () => {
    const stand = await setUpSoldOutStand();
    await stand.addConfirmedOrder({ mon: 60 });
    expect(await listChanges(stand)).toEqual([]);
  });
});

describe("a one-off order", () => {
  test("is what the confirmed standing order will not cover", async () => {
    const stand = await setUpSoldOutStand();
    await stand.addConfirmedOrder({ mon: 44 });
    expect(await listOneOffs(stand)).toMatchObject([
      { product: { edition_date: NEXT_MONDAY }, qty: 3, expected_allocation: 44 },
    ]);
  });

  test("goes by the usual allocation until the standing order starts", async () => {
    const stand = await setUpSoldOutStand();
    await stand.addConfirmedOrder({ mon: 47 }, { from_date: getTestDate(8) });
    expect(await listOneOffs(stand)).toMatchObject([{ qty: 7, expected_allocation: 40 }]);
  });

  test("does not double a requested increase", async () => {
    const stand = await setUpSoldOutStand();
    await stand.sendRequest({ mon: 47 });
    expect(await listOneOffs(stand)).toEqual([]);
  });

  test("returns when the increase is declined", async () => {
    const stand = await setUpSoldOutStand();
    await stand.sendRequest({ mon: 47 });
    await stand.answerRequest("declined");
    expect(await listOneOffs(stand)).toMatchObject([{ qty: 7 }]);
  });

  test.each([
    ["a pause", {}, { pause: { from: NEXT_MONDAY, to: NEXT_MONDAY } }],
    ["a weekday that the vendor stopped", { mon: 0 }, {}],
  ])("does not fill %s", async (_name, quantities, fields) => {
    const stand = await setUpSoldOutStand();
    await stand.addConfirmedOrder(quantities, fields);
    expect(await listOneOffs(stand)).toEqual([]);
  });
});

describe("a reservation", () => {
  async function addReservation({ client, kiosk }, edition, fields) {
    const input = { pos_id: kiosk.id, product_id: edition.id, customer: "Hotel Sol", ...fields };
    return (await client.post("/reservations", input)).body;
  }

  test("of one edition is a one-off order", async () => {
    const stand = await setUpSuppliedStand(server);
    await addReservation(stand, stand.getEdition(NEXT_MONDAY), { qty: 8, every_edition: false });
    expect(await stand.getSuggestions()).toMatchObject({
      items: [{ product: { edition_date: NEXT_MONDAY }, qty: 8, reserved_copies: 8 }],
      supply_changes: [],
    });
  });

  test("of every edition raises the regular supply", async () => {
    const stand = await setUpSuppliedStand(server);
    await addReservation(stand, stand.getEdition(), { qty: 8, every_edition: true });
    expect(await listChanges(stand)).toMatchObject(
      Array(7).fill({ proposed_qty: 48, reserved_copies: 8 }),
    );
  });

  test("is not counted twice once its collections are among the sales", async () => {
    const stand = await setUpSuppliedStand(server);
    const { id } = await addReservation(stand, stand.getEdition(), { qty: 8, every_edition: true });
    await backOffice.query(
      `INSERT INTO hold_outcomes (reservation_id, vendor_id, product_id, is_collected)
       SELECT $1, vendor_id, product_id, true FROM daily_logs WHERE pos_id = $2`,
      [id, stand.kiosk.id],
    );
    expect(await stand.getSuggestions()).toMatchObject({ items: [], supply_changes: [] });
  });

  test("is suggested for a distant edition of a title that the stand never sold", async () => {
    const stand = await setUpSuppliedStand(server);
    const addEdition = (dayOffset) =>
      backOffice.addProduct(stand.vendor, {
        title: "Garden Life",
        edition_date: getTestDate(dayOffset),
      });
    await addEdition(10);
    const edition = await addEdition(40);
    await addReservation(stand, edition, { qty: 2, every_edition: false });
    expect(await listOneOffs(stand)).toMatchObject([{ product: { id: edition.id }, qty: 2 }]);
  });

  test("at the vendor's other stand is not demand here", async () => {
    const stand = await setUpSuppliedStand(server);
    const kiosk = await backOffice.addPointOfSale(stand.vendor);
    await addReservation({ ...stand, kiosk }, stand.getEdition(), { qty: 8, every_edition: true });
    expect(await stand.getSuggestions()).toMatchObject({ items: [], supply_changes: [] });
  });
});
