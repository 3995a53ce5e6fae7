import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { getTestInstant } from "../support/back-office.ts";
import { readPdfText } from "../support/read-pdf.ts";
import { createReturnInput, signInWithReturnableDelivery } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice, expectRefusal } = server;

const OVER_CAP = { errors: { "lines.0.qty": "over_delivered_copies" } };
const getSortedStatuses = (responses) => responses.map((response) => response.status).sort();

async function createSavedReturn(qty, options) {
  const fixture = await signInWithReturnableDelivery(server);
  const input = createReturnInput(fixture.form, fixture.product, qty, options);
  const { body } = await fixture.client.post("/returns", input);
  return { ...fixture, saved: body, path: `/returns/${body.id}` };
}

describe("a draft", () => {
  test("can be edited", async () => {
    const { client, path, product } = await createSavedReturn(4, { submit: false });
    const lines = [{ product_id: product.id, qty: 6 }];

    const { body } = await client.put(path, { lines });
    expect(body).toMatchObject({ state: "draft", submitted_at: null, lines });
  });

  test("can be submitted", async () => {
    const { client, path } = await createSavedReturn(4, { submit: false });
    const { body } = await client.post(`${path}/submit`);
    expect(body).toMatchObject({
      state: "submitted",
      submitted_at: expect.any(String),
      lines: [{ qty: 4 }],
    });
  });

  test("is checked against the cap again when submitted", async () => {
    const { client, path, order } = await createSavedReturn(10, { submit: false });
    await backOffice.update("order_lines", order.lines[0].id, { delivered_qty: 9 });
    await expectRefusal(() => client.post(`${path}/submit`), OVER_CAP);
  });

  test("cannot be submitted after the deadline", async () => {
    const { client, path, form } = await createSavedReturn(4, { submit: false });
    await backOffice.update("return_forms", form.id, { deadline: getTestInstant(-1) });
    await expectRefusal(() => client.post(`${path}/submit`), { code: "deadline_passed" });
  });

  test("cannot move to another form", async () => {
    const { vendor, client, path, product } = await createSavedReturn(4, { submit: false });
    const otherForm = await backOffice.addReturnForm(vendor, [product]);
    await expectRefusal(() => client.put(path, createReturnInput(otherForm, product, 4)), {
      errors: { form_id: "invalid_value" },
    });
  });

  test("has no packing slip", async () => {
    const { client, path } = await createSavedReturn(4, { submit: false });
    await expectRefusal(() => client.get(`${path}/packing-slip`), { code: "return_not_submitted" });
  });
});

describe("a new return", () => {
  test("is refused above the delivered copies", async () => {
    const { client, form, product } = await signInWithReturnableDelivery(server);
    await expectRefusal(
      () => client.post("/returns", createReturnInput(form, product, 11)),
      OVER_CAP,
    );
  });

  test("is refused without copies", async () => {
    const { client, form, product } = await signInWithReturnableDelivery(server);
    const input = createReturnInput(form, product, 0);
    await expectRefusal(() => client.post("/returns", input), { code: "no_copies" });
  });

  test("is refused after the deadline", async () => {
    const { client, form, product } = await signInWithReturnableDelivery(server, {
      deadline: getTestInstant(-1),
    });
    const input = createReturnInput(form, product, 1);
    await expectRefusal(() => client.post("/returns", input), { code: "deadline_passed" });
  });

  test("is refused for a product that the form does not list", async () => {
    const { vendor, client, form } = await signInWithReturnableDelivery(server);
    const input = createReturnInput(form, await backOffice.addProduct(vendor), 1);
    await expectRefusal(() => client.post("/returns", input), {
      errors: { "lines.0.product_id": "not_on_form" },
    });
  });

  test("is refused when the form already has one", async () => {
    const { client, form, product } = await createSavedReturn(1, { submit: false });
    const input = createReturnInput(form, product, 2);
    await expectRefusal(() => client.post("/returns", input), { code: "return_already_exists" });
  });

  test("is capped by the copies on another submitted return", async () => {
    const { vendor, client, product } = await createSavedReturn(7);
    const input = createReturnInput(await backOffice.addReturnForm(vendor, [product]), product, 4);
    await expectRefusal(() => client.post("/returns", input), OVER_CAP);
  });

  test("is not capped by the copies on a draft", async () => {
    const { vendor, client, product } = await createSavedReturn(7, { submit: false });
    const input = createReturnInput(await backOffice.addReturnForm(vendor, [product]), product, 10);
    expect((await client.post("/returns", input)).status).toBe(201);
  });

  test("repeated with its idempotency key succeeds, also after the deadline", async () => {
    const { client, form, product } = await signInWithReturnableDelivery(server);
    const options = { idempotencyKey: randomUUID() };
    const sendReturn = () => client.post("/returns", createReturnInput(form, product, 4), options);
    const first = await sendReturn();
    await backOffice.update("return_forms", form.id, { deadline: getTestInstant(-1) });

    expect((await server.expectNoChange(sendReturn)).body).toEqual(first.body);
  });
});

describe("parallel requests", () => {
  test("on several forms never return a copy twice", async () => {
    const { vendor, client, product } = await signInWithReturnableDelivery(server);
    const forms = await Promise.all(
      Array.from({ length: 6 }, () => backOffice.addReturnForm(vendor, [product])),
    );
    const responses = await Promise.all(
      forms.map((form) => client.post("/returns", createReturnInput(form, product, 4))),
    );

    expect(getSortedStatuses(responses)).toEqual([201, 201, 422, 422, 422, 422]);
  });

  test("on one form create one return", async () => {
    const { client, form, product } = await signInWithReturnableDelivery(server);
    const input = createReturnInput(form, product, 1);
    const responses = await Promise.all(
      Array.from({ length: 4 }, () => client.post("/returns", input)),
    );

    expect(getSortedStatuses(responses)).toEqual([201, 422, 422, 422]);
  });
});

describe("a submitted return", () => {
  test("is locked", async () => {
    const { client, path, form, product } = await createSavedReturn(4);
    await expectRefusal(() => client.put(path, createReturnInput(form, product, 5)), {
      code: "return_locked",
    });
  });

  test("follows the back office through checked and credited to its credit", async () => {
    const { vendor, client, path, saved } = await createSavedReturn(4);
    await backOffice.update("returns", saved.id, { state: "checked" });
    await backOffice.update("returns", saved.id, { state: "credited" });
    const credit = await backOffice.addMovement(vendor, { credit: "7.50", return_id: saved.id });

    expect((await client.get(path)).body).toMatchObject({
      events: [{ state: "submitted" }, { state: "checked" }, { state: "credited" }],
      credits: [{ id: credit.id, credit: "7.50" }],
    });
  });

  test("is listed before older returns", async () => {
    const { vendor, client, product, saved } = await createSavedReturn(4);
    const older = await backOffice.insert("returns", {
      vendor_id: vendor.id,
      form_id: (await backOffice.addReturnForm(vendor, [product])).id,
      created_at: getTestInstant(-7),
    });

    const firstPage = (await client.get("/returns?limit=1")).body;
    const lastPage = (await client.get(`/returns?limit=1&after=${firstPage.next}`)).body;
    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { id: saved.id },
      { id: older.id },
    ]);
  });

  test("has a packing slip with its lines and exact totals", async () => {
    const { client, form, order, product } = await signInWithReturnableDelivery(server);
    await backOffice.update("products", product.id, { edition_date: "2027-01-07" });
    await backOffice.update("order_lines", order.lines[0].id, { unit_price: "0.10" });
    const { body } = await client.post("/returns", createReturnInput(form, product, 3));
    const path = `/returns/${body.id}`;

    const text = await readPdfText((await client.get(`${path}/packing-slip`)).body);
    expect(text).toContain("Morning Courier\n9771234567003\n1 7 Jan 2027 3 €0.10 €0.30");
    expect(text).toContain("Totals 3 €0.30");
  });
});

describe("the list of returns", () => {
  test("has each return's lines", async () => {
    const { client, saved } = await createSavedReturn(4);
    expect((await client.get("/returns")).body.items[0].lines).toEqual(saved.lines);
  });

  test("drops only the lines with omit=lines", async () => {
    const { client } = await createSavedReturn(4);
    const [fullItem] = (await client.get("/returns")).body.items;
    const [item] = (await client.get("/returns?omit=lines")).body.items;
    expect(item).toEqual({ ...fullItem, lines: undefined, copy_count: 4 });
  });

  test("counts the copies again when the back office corrects the lines", async () => {
    const { client, saved, product } = await createSavedReturn(4);
    const lines = JSON.stringify([{ product_id: product.id, qty: 3 }]);
    await backOffice.query("UPDATE returns SET lines = $2 WHERE id = $1", [saved.id, lines]);
    expect((await client.get("/returns")).body.items[0].copy_count).toBe(3);
  });
});
