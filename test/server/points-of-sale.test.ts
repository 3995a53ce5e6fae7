import { randomUUID } from "node:crypto";
import { createWeeklyHours } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { vendor, client } = await server.signInNewVendor();

const INPUT = {
  name: "Harbour Kiosk",
  phone: "+15550100101",
  email: "harbour@example.com",
  address: "3 Harbour Lane",
  lat: 40.4168,
  lng: -3.7038,
  hours: { ...createWeeklyHours({ open: "05:00", close: "14:00" }), sun: null },
};

const createPointOfSale = (fields = {}, options = {}) =>
  client.post("/points-of-sale", { ...INPUT, ...fields }, options);

describe("POST /points-of-sale", () => {
  test("saves and returns the record", async () => {
    const { status, body } = await createPointOfSale();

    expect(status).toBe(201);
    expect(body).toMatchObject({ ...INPUT, vendor_id: vendor.id });
    expect((await client.get(`/points-of-sale/${body.id}`)).body).toEqual(body);
  });

  test("creates one record for a repeated idempotency key", async () => {
    const options = { idempotencyKey: randomUUID() };
    const first = await createPointOfSale({}, options);

    const repeat = await server.expectNoChange(() => createPointOfSale({}, options));

    expect(repeat.body).toEqual(first.body);
  });

  test("ignores an id and a vendor_id in the body", async () => {
    const foreign = await server.backOffice.addPointOfSale(await server.backOffice.addVendor());

    const { body } = await createPointOfSale({ id: foreign.id, vendor_id: foreign.vendor_id });

    expect(body.id).not.toBe(foreign.id);
    expect(body.vendor_id).toBe(vendor.id);
  });

  test.each([
    [{ phone: "(011) 4555-0100" }, { phone: "01145550100" }],
    [{ phone: "\u202D+1 555 0100 123" }, { phone: "+15550100123" }],
    [{ phone: "+1 555\uFE0D 0100 123" }, { phone: "+15550100123" }],
    [{ phone: "1234567" }, { phone: "1234567" }],
    [{ phone: "+123456789012345" }, { phone: "+123456789012345" }],
    [{ email: " Kiosk@Example.com " }, { email: "kiosk@example.com" }],
    [{ email: " " }, { email: null }],
    [{ email: undefined }, { email: null }],
    [{ name: " Ab " }, { name: "Ab" }],
    [{ name: "x".repeat(80) }, { name: "x".repeat(80) }],
    [{ name: `<b>&'"\nKiosk` }, { name: `<b>&'"\nKiosk` }],
    [
      { lat: -90, lng: 180 },
      { lat: -90, lng: 180 },
    ],
    [
      { hours: { mon: { open: "09:00", close: "00:00" } } },
      { hours: { ...createWeeklyHours(null), mon: { open: "09:00", close: "24:00" } } },
    ],
  ])("saves %j as %j", async (fields, expected) => {
    expect((await createPointOfSale(fields)).body).toMatchObject(expected);
  });

  test.each([
    [{ name: " A " }, { name: "name_2_to_80_characters" }],
    [{ name: "x".repeat(81) }, { name: "name_2_to_80_characters" }],
    [{ name: "Ki\0osk" }, { name: "invalid_characters" }],
    [{ phone: "123456" }, { phone: "phone_7_to_15_digits" }],
    [{ phone: "1234567890123456" }, { phone: "phone_7_to_15_digits" }],
    [{ phone: "555+0100101" }, { phone: "phone_7_to_15_digits" }],
    [{ email: "kiosk" }, { email: "invalid_email" }],
    [{ address: " " }, { address: "required" }],
    [{ address: "x".repeat(201) }, { address: "max_200_characters" }],
    [{ lat: 90.1 }, { lat: "latitude_range" }],
    [{ lng: -180.1 }, { lng: "longitude_range" }],
    [
      { lat: undefined, lng: undefined },
      { lat: "required", lng: "required" },
    ],
    [
      { hours: { mon: { open: "09:00", close: "03:00" } } },
      { "hours.mon.close": "close_not_after_open" },
    ],
    [
      { hours: { sun: { open: "09:00", close: "09:00" } } },
      { "hours.sun.close": "close_not_after_open" },
    ],
    [{ hours: { tue: { open: "05:60", close: "14:00" } } }, { "hours.tue.open": "invalid_time" }],
  ])("refuses %j with %j", async (fields, errors) => {
    await server.expectRefusal(() => createPointOfSale(fields), { code: "invalid_input", errors });
  });
});

describe("PUT /points-of-sale/:id", () => {
  test("replaces the fields of that record only", async () => {
    const edited = await server.backOffice.addPointOfSale(vendor, { email: "old@example.com" });
    const other = await server.backOffice.addPointOfSale(vendor);

    const { body } = await client.put(`/points-of-sale/${edited.id}`, { ...INPUT, email: "" });

    expect(body).toMatchObject({ ...INPUT, id: edited.id, email: null });
    expect((await client.get(`/points-of-sale/${other.id}`)).body.name).toBe(other.name);
  });

  test("advances updated_at", async () => {
    const updatedAt = "2020-01-01T00:00:00.000Z";
    const { id } = await server.backOffice.addPointOfSale(vendor, { updated_at: updatedAt });

    const { body } = await client.put(`/points-of-sale/${id}`, INPUT);

    expect(Date.parse(body.updated_at)).toBeGreaterThan(Date.parse(updatedAt));
  });

  test("answers 404 for another vendor's record", async () => {
    const { id } = await server.backOffice.addPointOfSale(await server.backOffice.addVendor());

    await server.expectRefusal(() => client.put(`/points-of-sale/${id}`, INPUT), { status: 404 });
  });
});

describe("GET /points-of-sale", () => {
  test("is empty for a new vendor", async () => {
    const { client } = await server.signInNewVendor();

    expect((await client.get("/points-of-sale")).body).toEqual({ items: [], next: null });
  });

  test("pages by name without skipping equal names", async () => {
    const { vendor, client } = await server.signInNewVendor();
    for (const name of ["Market", "Market", "Bridge"]) {
      await server.backOffice.addPointOfSale(vendor, { name });
    }

    const firstPage = (await client.get("/points-of-sale?limit=2")).body;
    const lastPage = (await client.get(`/points-of-sale?limit=2&after=${firstPage.next}`)).body;

    const items = [...firstPage.items, ...lastPage.items];
    expect(items.map((item) => item.name)).toEqual(["Bridge", "Market", "Market"]);
    expect(new Set(items.map((item) => item.id)).size).toBe(3);
    expect(lastPage.next).toBeNull();
  });

  test("reports a day that the back office omitted as closed", async () => {
    const hours = { mon: { open: "05:00", close: "14:00" } };
    const { id } = await server.backOffice.addPointOfSale(vendor, { hours });

    const { body } = await client.get(`/points-of-sale/${id}`);

    expect(body.hours).toEqual({ ...createWeeklyHours(null), ...hours });
  });
});
