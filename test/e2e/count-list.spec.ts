import { addReturnableDelivery, addSecondStand } from "../support/scenarios.ts";
import { expect } from "./support/fixtures.ts";
import { test } from "./support/shared-page.ts";

const ROW_COUNT = 30;

test("eight rows show, and the keypad's Next counts through the whole list", async ({
  page,
  app,
  backOffice,
}) => {
  const vendor = await backOffice.addVendor();
  const { pointOfSale, product } = await addReturnableDelivery(backOffice, vendor);
  await addSecondStand(backOffice, { vendor, product }, 1);
  const products = await Promise.all(
    Array.from({ length: ROW_COUNT }, (_, index) =>
      backOffice.addProduct(vendor, { edition: index + 2 }),
    ),
  );
  await backOffice.addOrder(
    pointOfSale,
    products.map(({ id }) => ({ product_id: id, qty: 5 })),
  );
  const form = await backOffice.addReturnForm(vendor, products);
  await app.signIn(vendor, `/return-form/${form.id}`);
  await expect(page.getByTestId("return-item").nth(7)).toBeInViewport({ ratio: 1 });

  await page.getByTestId("return-item-input").first().tap();
  await page.keyboard.type("2\n".repeat(ROW_COUNT));

  await expect(page.getByTestId("count-progress")).toHaveText("30 of 30 checked");
  await expect(page.getByTestId("return-totals")).toContainText("60 copies");
});
