import { randomUUID } from "node:crypto";
import { expect, test, vi } from "vitest";
import { z } from "zod";
import { SchemaValidationPipe } from "../../../server/src/http/validation.ts";
import { createOrderFixture } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { listInputFields } from "../all-routes/input-fields.ts";

const server = await setUpTestServer();
const { client, buildInput, addOrder } = await createOrderFixture(server);

const createItems = (length) => Array(length).fill({});

test.each([
  [2001, { lines: "max_100_lines" }],
  [86_000, { body: "max_8000_items" }],
])("an order of %i empty lines gets one error", async (lineCount, expectedErrors) => {
  const { status, body } = await client.post(
    "/orders",
    buildInput({ lines: createItems(lineCount) }),
  );

  expect([status, body.errors]).toEqual([422, expectedErrors]);
});

test("brackets, commas and quotes inside a text do not count as structure", async () => {
  const input = { ...buildInput(), ignored: '[{,"\\'.repeat(10_000) };

  expect((await client.post("/orders", input)).status).toBe(201);
});

test("an object of 201 fields is refused", async () => {
  const { body } = await server.anonymous.post("/auth/code", { ...createItems(201) });

  expect(body.errors).toEqual({ body: "invalid_value" });
});

test("a response lists the first 100 errors", async () => {
  const { body } = await client.post("/orders", buildInput({ lines: createItems(2000) }));

  expect(Object.keys(body.errors)).toHaveLength(100);
  expect(body.errors["lines.0.product_id"]).toBeDefined();
});

test("a comma-separated parameter of 100,000 items gets one error", async () => {
  const { body } = await client.get(`/products?ids=${",".repeat(100_000)}`);

  expect(body.errors).toEqual({ ids: "page_size_1_to_200" });
});

test("a route without a body schema refuses an oversized array", async () => {
  const { id } = await addOrder({ state: "submitted" });
  const options = { idempotencyKey: randomUUID() };

  await server.expectRefusal(
    () => client.post(`/orders/${id}/cancel`, createItems(8001), options),
    {
      errors: { body: "max_8000_items" },
    },
  );
});

test.each([
  [
    "a maximum",
    (item) => z.array(item).max(2, "max_2").optional(),
    createItems(3),
    { list: "max_2" },
  ],
  ["no maximum", (item) => z.array(item), createItems(8001), { list: "max_8000_items" }],
  [
    "a nested array",
    (item) => z.array(z.array(item).max(2, "max_2")),
    [createItems(3)],
    { "list.0": "max_2" },
  ],
])(
  "a schema with %s refuses before it parses an item",
  async (_title, createSchema, list, errors) => {
    const parseItem = vi.fn(() => true);
    const schema = z.object({ list: createSchema(z.custom(parseItem)) });

    const validateBody = async () =>
      new SchemaValidationPipe().transform({ list }, { type: "body", schema });

    await expect(validateBody).rejects.toMatchObject({ body: { errors } });
    expect(parseItem).not.toHaveBeenCalled();
  },
);

test("every array in a request declares its maximum", async () => {
  const { paths } = (await server.anonymous.get("/openapi.json")).body;
  const arrayFields = Object.values(paths)
    .flatMap((operations) => Object.values(operations).flatMap(listInputFields))
    .filter(({ schema }) => schema.type === "array");

  expect(arrayFields.map(({ path }) => path)).toContain("body.lines");
  expect(arrayFields.filter(({ schema }) => !schema.maxItems)).toEqual([]);
});
