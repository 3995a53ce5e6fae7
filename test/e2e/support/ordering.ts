import { expect } from "@playwright/test";

/** Screens under the top one stay in the DOM. */
export const getVisible = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** Starts on the search screen and ends in the cart. */
export async function addToCart(page, title) {
  await getVisible(page, "search-input").fill(title);
  await expect(getVisible(page, "product-row")).toHaveText([new RegExp(title)]);
  await getVisible(page, "product-add").click();
  await expect(getVisible(page, "cart-line").filter({ hasText: title })).toBeVisible();
}

export async function submitCart(page) {
  await page.getByRole("button", { name: "Review order" }).click();
  await page.getByRole("button", { name: "Submit order" }).click();
}
