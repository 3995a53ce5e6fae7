import { addStand } from "../support/scenarios.ts";
import { expect } from "./support/fixtures.ts";
import { test } from "./support/shared-page.ts";
import { getVisible } from "./support/ordering.ts";

test("Today shows the whole of a long stand name", async ({ page, app, backOffice }) => {
  const name = "Quiosco Plaza del Ayuntamiento, esquina norte";
  const { vendor } = await addStand(backOffice, { pointOfSale: { name } });
  await app.signIn(vendor);

  const overflow = await page.getByTestId("today-point-of-sale").evaluate((element) => ({
    width: element.scrollWidth - element.clientWidth,
    height: element.scrollHeight - element.clientHeight,
  }));

  expect(overflow).toEqual({ width: 0, height: 0 });
});

test("a toast is clear of Back", async ({ page, app, backOffice }) => {
  const { vendor, pointOfSale } = await addStand(backOffice);
  await app.signIn(vendor, `/points-of-sale/${pointOfSale.id}`);
  await page.getByTestId("pos-close").tap();
  const back = await getVisible(page, "screen-back").boundingBox();

  await page.getByTestId("confirm-accept").tap();

  await expect
    .poll(async () => (await page.getByTestId("toast").boundingBox()).y)
    .toBeGreaterThan(back.y + back.height);
});
