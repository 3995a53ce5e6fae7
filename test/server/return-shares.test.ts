import { expect, test } from "vitest";
import { addSecondStand, signInWithReturnableDelivery } from "../support/scenarios/returns.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** The first stand received 10 copies, and the second 6. */
async function createTwoStands() {
  const fixture = await signInWithReturnableDelivery(server);
  const stands = [fixture.pointOfSale, await addSecondStand(backOffice, fixture, 6)];
  const { vendor, product } = fixture;

  async function submitBySql(qty, standQuantities = []) {
    const form = await backOffice.addReturnForm(vendor, [product]);
    return backOffice.insert("returns", {
      form_id: form.id,
      vendor_id: vendor.id,
      state: "submitted",
      lines: [{ product_id: product.id, qty }],
      counts: standQuantities.map((standQty, index) => ({
        product_id: product.id,
        pos_id: stands[index]?.id ?? null,
        qty: standQty,
      })),
    });
  }

  async function getShares({ id }) {
    const rows = await backOffice.query("SELECT * FROM return_shares WHERE return_id = $1", [id]);
    return stands.map((stand) => rows.find((row) => row.pos_id === stand.id)?.qty ?? 0);
  }

  return { ...fixture, stands, submitBySql, getShares };
}

test.each([
  ["from the fullest stand first", 8, [], [8, 0]],
  ["from the next stand once the fullest is empty", 13, [], [10, 3]],
  ["from the stands where they were counted", 7, [2, 5], [2, 5]],
  ["without a stand from what the counted ones leave", 12, [9, 0, 3], [9, 3]],
  ["as if uncounted when the counts do not add up", 4, [0, 6], [4, 0]],
])("a return takes copies %s", async (_name, qty, standQuantities, expected) => {
  const { submitBySql, getShares } = await createTwoStands();
  expect(await getShares(await submitBySql(qty, standQuantities))).toEqual(expected);
});

test("an excess is taken from the stand that received most", async () => {
  const { stands, product, submitBySql, getShares } = await createTwoStands();
  await backOffice.addDailyLog(stands[0], product, { counter_sold: 9 });

  expect(await getShares(await submitBySql(10))).toEqual([4, 6]);
});

test("a second return takes what the first one left", async () => {
  const { submitBySql, getShares } = await createTwoStands();
  await submitBySql(8);

  expect(await getShares(await submitBySql(7))).toEqual([1, 6]);
});

test("later sales and a corrected count leave the split unchanged", async () => {
  const { stands, product, submitBySql, getShares } = await createTwoStands();
  const vendorReturn = await submitBySql(8);

  await backOffice.addDailyLog(stands[0], product, { counter_sold: 9 });
  await backOffice.query("UPDATE returns SET lines = '[]' WHERE id = $1", [vendorReturn.id]);

  expect(await getShares(vendorReturn)).toEqual([8, 0]);
});

test("moving a draft's copies to another stand makes its earlier version stale", async () => {
  const { client, form, product, stands } = await createTwoStands();
  const createLines = (stand) => [{ product_id: product.id, pos_id: stand.id, qty: 2 }];
  const { body } = await client.post("/returns", {
    form_id: form.id,
    lines: createLines(stands[0]),
  });
  const saveAt = (stand) =>
    client.put(`/returns/${body.id}`, { version: body.version, lines: createLines(stand) });
  await saveAt(stands[1]);

  expect((await saveAt(stands[0])).body.code).toBe("changed_elsewhere");
});
