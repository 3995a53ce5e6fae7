import { expect, test } from "../support/fixtures.ts";

test("Acceptance check 7: marking a stop adds 1 for each of its products, and unmarking restores the counts", async ({
  page,
  app,
  backOffice,
}) => {
  const vendor = await backOffice.addVendor();
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  const courier = await backOffice.addProduct(vendor);
  const garden = await backOffice.addProduct(vendor, { title: "Garden Life" });
  await backOffice.addDailyLog(pointOfSale, courier, { subscription_delivered: 4 });
  await backOffice.addRouteStop(await backOffice.addSubscriber(vendor), [courier, garden]);
  async function readDeliveredCounts() {
    const rows = await backOffice.query("SELECT * FROM daily_logs WHERE pos_id = $1", [
      pointOfSale.id,
    ]);
    return [courier, garden].map(
      ({ id }) => rows.find((row) => row.product_id === id)?.subscription_delivered ?? 0,
    );
  }
  await app.signIn(vendor, "/subscribers");
  const toggle = page.getByRole("checkbox", { name: "Delivered: 22 Linden Street" });

  await toggle.tap();
  await expect(toggle).toBeChecked();
  await expect.poll(readDeliveredCounts).toEqual([5, 1]);

  await toggle.tap();
  await expect(toggle).not.toBeChecked();
  await expect.poll(readDeliveredCounts).toEqual([4, 0]);
});
