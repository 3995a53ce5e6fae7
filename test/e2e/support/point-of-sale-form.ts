import type { Page } from "@playwright/test";

export async function fillContactFields(page: Page, name = "Harbour Kiosk") {
  await page.getByTestId("pos-name").fill(name);
  await page.getByTestId("pos-address").fill("3 Harbour Lane");
  await page.getByTestId("pos-phone").fill("(011) 4555-0100");
}

export async function dragPinNorthEast(page: Page) {
  const targetPosition = { x: 280, y: 70 };
  await page.getByTestId("pin-map").scrollIntoViewIfNeeded();
  await page.getByTestId("pin-map-pin").dragTo(page.getByTestId("pin-map"), { targetPosition });
}

export function readPointsOfSale(backOffice, vendor) {
  return backOffice.query("SELECT * FROM points_of_sale WHERE vendor_id = $1", [vendor.id]);
}
