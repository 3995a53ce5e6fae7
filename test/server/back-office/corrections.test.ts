import { describe, expect, test } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { setUpThreeVendors } from "./three-vendors.ts";

const { backOffice, manual, vendors, getProductId } = await setUpThreeVendors();
const [marta, omar, pia] = vendors;
const today = getTestDate();
const courierId = getProductId("Morning Courier", today);
const sportsId = getProductId("Sports Daily", today);

describe("a route that is published again", () => {
  /** Each of `stops` is `seq,subscriber,publication`. Returns the route as the vendor gets it. */
  async function publishRoute(vendor, stops, copies = 1) {
    const rows = stops.map((stop) => `${today},${vendor.email},${stop},${today},${copies}`);
    await manual.runRows("Publish routes", rows);
    return (await vendor.getBody("/route-stops")).items;
  }

  const markStop = ({ client, stand }, { id }) =>
    client.put(`/route-stops/${id}/delivery`, { delivered: true, pos_id: stand.id });

  test("keeps the ids and marks of reordered stops", async () => {
    const [first, second] = await publishRoute(marta, [
      "1,C-1042,Sports Daily",
      "2,C-7,Sports Daily",
    ]);
    await markStop(marta, first);
    expect(
      await publishRoute(marta, ["1,C-7,Morning Courier", "2,C-1042,Sports Daily"]),
    ).toMatchObject([
      { id: second.id, delivered: false, product_ids: [courierId] },
      { id: first.id, delivered: true },
    ]);
  });

  test("loses a stop that is left out", async () => {
    const [, second] = await publishRoute(omar, ["1,C-1042,Sports Daily", "2,C-7,Sports Daily"]);
    expect(await publishRoute(omar, ["1,C-7,Sports Daily"])).toMatchObject([{ id: second.id }]);
  });

  test("is emptied by a row of 0 copies", async () => {
    await publishRoute(omar, ["1,C-1042,Sports Daily"]);
    expect(await publishRoute(omar, ["1,C-7,Sports Daily"], 0)).toEqual([]);
  });

  test("leaves another vendor's route alone", async () => {
    const expected = await publishRoute(omar, ["1,C-7,Sports Daily"]);
    await publishRoute(pia, ["1,C-7,Sports Daily"]);
    expect((await omar.getBody("/route-stops")).items).toEqual(expected);
  });

  test("keeps the mark of a subscriber's second stop when the first is left out", async () => {
    const [, second] = await publishRoute(pia, ["1,C-7,Morning Courier", "2,C-7,Sports Daily"]);
    await markStop(pia, second);
    expect(await publishRoute(pia, ["1,C-7,Sports Daily"])).toMatchObject([
      { product_ids: [sportsId], delivered: true },
    ]);
  });
});

describe("a corrected allocation", () => {
  const allocate = (vendor, copiesByTitle) =>
    manual.runRows(
      "Allocate copies",
      Object.entries(copiesByTitle).map(
        ([title, copies]) => `${today},,${vendor.email},station,${title},${today},${copies}`,
      ),
    );

  test("replaces the lines before delivery", async () => {
    await allocate(marta, { "Morning Courier": 40, "Sports Daily": 5 });
    await allocate(marta, { "Morning Courier": 30 });
    expect((await marta.getBody("/orders")).items).toMatchObject([{ item_count: 30 }]);
  });

  test("is refused after delivery", async () => {
    await allocate(omar, { "Morning Courier": 40 });
    await manual.runFile("Deliver");
    await expect(allocate(omar, { "Morning Courier": 30 })).rejects.toThrow("which is delivered");
  });
});

test("an allocation skips a closed stand and names it", async () => {
  const stand = await backOffice.addPointOfSale(pia, { code: "fair", closed_at: new Date() });
  const row = `${today},,${pia.email},fair,Morning Courier,${today},9`;

  expect(await manual.runRows("Allocate copies", [row])).toContain("fair");
  expect(await backOffice.query("SELECT FROM orders WHERE pos_id = $1", [stand.id])).toEqual([]);
});

test("an order waits for the line of an edition that is not out yet", async () => {
  const later = await backOffice.addProduct(pia, { edition_date: getTestDate(2) });
  const lines = [getProductId("Sports Daily", getTestDate(1)), later.id].map((product_id) => ({
    product_id,
    qty: 3,
  }));
  const { id } = await backOffice.addOrder(pia.stand, lines, {
    type: "future",
    state: "submitted",
  });
  await manual.runFile("Pick");
  await manual.runFile("Dispatch", await manual.readOutputFile("picks.csv"));
  expect(await pia.getBody(`/orders/${id}`)).toMatchObject({
    state: "accepted",
    lines: [{ delivered_qty: 3 }, { delivered_qty: null }],
  });
});

test("a subscriber stored without a key gets it instead of a duplicate", async () => {
  const { id } = await backOffice.addSubscriber(omar, { name: "N. Vega", address: "9 Pier" });
  await manual.runRows("Add or update subscribers", [`${omar.email},C-9,N. Vega,,9 Pier,,,`]);
  expect(
    await backOffice.query("SELECT id, external_id FROM subscribers WHERE name = 'N. Vega'"),
  ).toEqual([{ id, external_id: "C-9" }]);
});

test("a subscriber who repeats the same words reopens the complaint", async () => {
  const passOn = (reference) =>
    manual.runRows("Pass on subscribers' messages", [
      `${reference},${marta.email},C-7,${today},Sports Daily,${today},No paper.`,
    ]);
  await passOn("call-1");
  const [{ id }] = (await marta.getBody("/subscriber-complaints")).items;
  await marta.client.post(`/subscriber-complaints/${id}/resolve`);
  await passOn("call-2");
  expect((await marta.getBody("/subscriber-complaints")).items).toMatchObject([
    { id, state: "new" },
  ]);
});
