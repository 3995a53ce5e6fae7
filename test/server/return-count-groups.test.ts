import { randomUUID } from "node:crypto";
import { groupReturnCounts } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { signInWithReturnableDelivery } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

function submitCounts(client, form, counts) {
  const count_groups = groupReturnCounts(counts);
  return client.post("/returns", { form_id: form.id, lines: [], count_groups, submit: true });
}

test("1,500 editions counted at two stands are stored in the form's order", async () => {
  const { vendor, client, pointOfSale, order } = await signInWithReturnableDelivery(server);
  const stands = [pointOfSale, await backOffice.addPointOfSale(vendor, { name: "Zoo Gate" })];
  const products = await backOffice.query(
    `WITH inserted AS (
       INSERT INTO products (distributor_id, title, edition, edition_date, kind, price)
       SELECT distributor_id, 'Title ' || number, edition, edition_date, kind, price
       FROM products, generate_series(1, 1500) AS number WHERE distributor_id = $1 RETURNING id)
     INSERT INTO order_lines (order_id, product_id, qty) SELECT $2, id, 200 FROM inserted
     RETURNING product_id AS id`,
    [vendor.distributor_id, order.id],
  );
  const form = await backOffice.addReturnForm(vendor, products);
  const lines = products.map(({ id }, index) => ({ product_id: id, qty: 1 + (index % 100) }));
  const counts = stands.flatMap(({ id }) =>
    lines.map((line) => ({ ...line, pos_id: id, source: "typed" })),
  );

  const { body } = await submitCounts(client, form, counts);

  expect(body.submitted_lines).toEqual(lines.map((line) => ({ ...line, qty: 2 * line.qty })));
});

test("more than 2,000 editions in two groups are refused", async () => {
  const { client, form } = await signInWithReturnableDelivery(server);
  const counts = Array.from({ length: 2001 }, (_, index) => ({
    product_id: randomUUID(),
    qty: 1 + (index % 2),
  }));

  const { body } = await submitCounts(client, form, counts);

  expect(body.errors).toEqual({ lines: "max_2000_rows" });
});

test("a grouped count above the cap is refused", async () => {
  const { client, form, product } = await signInWithReturnableDelivery(server);

  const { body } = await submitCounts(client, form, [{ product_id: product.id, qty: 11 }]);

  expect(body.errors).toEqual({ "lines.0.qty": "over_delivered_copies" });
});
