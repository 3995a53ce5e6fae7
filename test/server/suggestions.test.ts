import { beforeEach, describe, expect, test } from "vitest";
import { getTestDate } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";
import { addWeeklyHistory, createReturnInput } from "../support/scenarios.ts";

const OTHER_ISSN_BARCODE = "9772049363002";

const server = await setUpTestServer();
const { backOffice } = server;
let vendor, client, kiosk;

beforeEach(async () => {
  ({ vendor, client } = await server.signInNewVendor());
  kiosk = await backOffice.addPointOfSale(vendor);
});

const addEdition = (dayOffset, columns = {}) =>
  backOffice.addProduct(vendor, {
    title: "Puzzle Week",
    edition_date: getTestDate(dayOffset),
    ...columns,
  });

describe("GET /suggestions", () => {
  const listSuggestions = async (pointOfSale = kiosk) =>
    (await client.get(`/suggestions?pos_id=${pointOfSale.id}`)).body.items;
  const addHistory = (editionCount = 3) =>
    addWeeklyHistory(backOffice, vendor, kiosk, editionCount);

  test("suggests the subscribers' copies plus the counter's for the next edition only", async () => {
    await addHistory();
    const nextEdition = await addEdition(6);
    await addEdition(13);
    expect(await listSuggestions()).toMatchObject([
      {
        product: { id: nextEdition.id },
        qty: 23,
        forecast: { subscriber_copies: 5, counter_copies: 18 },
      },
    ]);
  });

  test("does not count the edition still on sale as history", async () => {
    await addHistory(2);
    await addEdition(6);
    expect(await listSuggestions()).toEqual([]);
  });

  test("ignores an edition from a period in which nothing was logged", async () => {
    await addHistory();
    await backOffice.addOrder(kiosk, [{ product_id: (await addEdition(-29)).id, qty: 30 }]);
    await addEdition(6);
    expect(await listSuggestions()).toMatchObject([{ qty: 23, forecast: { edition_count: 3 } }]);
  });

  test("compares a weekly's latest eight editions with known sales", async () => {
    await addHistory(12);
    await backOffice.query("DELETE FROM daily_logs WHERE pos_id = $1 AND date = ANY ($2)", [
      kiosk.id,
      [getTestDate(-15), getTestDate(-22)],
    ]);
    await addEdition(6);
    expect(await listSuggestions()).toMatchObject([
      { forecast: { edition_count: 8, average_sold: 16 } },
    ]);
  });

  /** Adds an off-sale edition of 30 copies, of which `qty` were damaged or lost. */
  async function addAdjustedEdition(reason, qty, counter_sold) {
    const edition = await addEdition(-29);
    await backOffice.addOrder(kiosk, [{ product_id: edition.id, qty: 30 }]);
    await backOffice.addDailyLog(kiosk, edition, { date: getTestDate(-29), counter_sold });
    await client.post("/stock-adjustments", {
      pos_id: kiosk.id,
      product_id: edition.id,
      reason,
      qty,
    });
    return edition;
  }

  test("counts an edition as sold out when only its damaged copies were returned", async () => {
    await addHistory();
    await addEdition(6);
    const edition = await addAdjustedEdition("damaged", 14, 16);
    const form = await backOffice.addReturnForm(vendor, [edition]);

    const response = await client.post("/returns", createReturnInput(form, edition, 14));

    expect(response.body.state).toBe("submitted");
    expect(await listSuggestions()).toMatchObject([{ forecast: { sell_out_count: 1 } }]);
  });

  test("ignores an edition of which no copy was for sale", async () => {
    await addHistory();
    await addEdition(6);
    await addAdjustedEdition("lost", 30, 0);
    expect(await listSuggestions()).toMatchObject([{ qty: 23, forecast: { edition_count: 3 } }]);
  });

  test("subtracts submitted orders, but not drafts or cancelled ones", async () => {
    await addHistory();
    const lines = [{ product_id: (await addEdition(6)).id, qty: 10 }];
    for (const state of ["submitted", "draft", "cancelled"])
      await backOffice.addOrder(kiosk, lines, { state });
    expect(await listSuggestions()).toMatchObject([{ qty: 13, already_ordered: 10 }]);
  });

  test("omits an edition that an allocation already covers", async () => {
    await addHistory();
    const lines = [{ product_id: (await addEdition(6)).id, qty: 23 }];
    await backOffice.addOrder(kiosk, lines, { state: "accepted", origin: "allocation" });
    expect(await listSuggestions()).toEqual([]);
  });

  test("does not use the history of another publication with the same title", async () => {
    await addHistory();
    await addEdition(5, { barcode: OTHER_ISSN_BARCODE });
    const nextEdition = await addEdition(6);
    expect(await listSuggestions()).toMatchObject([{ product: { id: nextEdition.id }, qty: 23 }]);
  });

  test("omits an edition that is not orderable", async () => {
    await addHistory();
    await addEdition(6, { orderable: false });
    expect(await listSuggestions()).toEqual([]);
  });

  test("does not use another point of sale's history", async () => {
    await addHistory();
    await addEdition(6);
    expect(await listSuggestions(await backOffice.addPointOfSale(vendor))).toEqual([]);
  });
});

describe("GET /orders/:id/next-editions", () => {
  async function repeatOrderOf(...lines) {
    const order = await backOffice.addOrder(
      kiosk,
      lines.map(([edition, qty]) => ({ product_id: edition.id, qty })),
    );
    const { body } = await client.get(`/orders/${order.id}/next-editions`);
    return { ...body, lines: body.items.map(({ product, qty }) => [product.id, qty]) };
  }

  test("maps a line to the first edition after today", async () => {
    const ordered = await addEdition(-14);
    await addEdition(0);
    const nextEdition = await addEdition(7);
    await addEdition(14);
    expect((await repeatOrderOf([ordered, 12])).lines).toEqual([[nextEdition.id, 12]]);
  });

  test("maps two editions of a title to its next two", async () => {
    const [first, second, third, fourth] = await Promise.all(
      [-2, -1, 1, 2].map((offset) => addEdition(offset)),
    );
    expect((await repeatOrderOf([second, 8], [first, 5])).lines).toEqual([
      [third.id, 5],
      [fourth.id, 8],
    ]);
  });

  test("skips another publication with the same title", async () => {
    const ordered = await addEdition(-1);
    await addEdition(2, { barcode: OTHER_ISSN_BARCODE });
    const nextEdition = await addEdition(6);
    expect((await repeatOrderOf([ordered, 12])).lines).toEqual([[nextEdition.id, 12]]);
  });

  test("follows a publication_code across a change of title", async () => {
    const ordered = await addEdition(-1, { publication_code: "PW" });
    const nextEdition = await addEdition(6, { publication_code: "PW", title: "Puzzle Weekly" });
    expect((await repeatOrderOf([ordered, 12])).lines).toEqual([[nextEdition.id, 12]]);
  });

  test("takes the edition on sale when no later one is announced", async () => {
    const ordered = await addEdition(-14);
    await addEdition(-8);
    const onSale = await addEdition(-1);
    expect((await repeatOrderOf([ordered, 12])).lines).toEqual([[onSale.id, 12]]);
  });

  async function repeatCancelledOrderOf(...editions) {
    const lines = editions.map(({ id }) => ({ product_id: id, qty: 12 }));
    const order = await backOffice.addOrder(kiosk, lines, { state: "cancelled" });
    const { body } = await client.get(`/orders/${order.id}/next-editions`);
    return body.items.map(({ product }) => product.id);
  }

  test("repeats a cancelled order with the same editions", async () => {
    const [first, second] = [await addEdition(1), await addEdition(2)];
    expect(await repeatCancelledOrderOf(first, second)).toEqual([first.id, second.id]);
  });

  test("replaces only the editions of a cancelled order that cannot be ordered", async () => {
    const withdrawn = await addEdition(0, { orderable: false });
    const [kept, replacement] = [await addEdition(1), await addEdition(2)];
    expect(await repeatCancelledOrderOf(withdrawn, kept)).toEqual([kept.id, replacement.id]);
  });

  test("caps an allocation's quantity at 999", async () => {
    const ordered = await addEdition(-1);
    const nextEdition = await addEdition(6);
    expect((await repeatOrderOf([ordered, 1500])).lines).toEqual([[nextEdition.id, 999]]);
  });

  test("names a title that has no newer edition", async () => {
    expect(await repeatOrderOf([await addEdition(-1), 12])).toMatchObject({
      items: [],
      unavailable_titles: ["Puzzle Week"],
    });
  });
});
