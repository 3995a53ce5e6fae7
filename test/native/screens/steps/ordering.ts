import { within } from "@testing-library/react-native";
import { MIN_REVIEW_TIME_MS } from "@/src/hooks/cart/use-is-total-seen";
import { advanceTime, getRow, press } from "../../support/harness";
import { getButton } from "./queries";

/** Starts on the search screen and ends in the cart. */
export async function addToCart(title: string) {
  await press(within(getRow("product-row", title)).getByTestId("product-add"));
}

export async function reviewCart() {
  await press(getButton("Review order"));
  await advanceTime(MIN_REVIEW_TIME_MS);
}

export async function submitCart() {
  await reviewCart();
  await press(getButton("Submit order"));
}
