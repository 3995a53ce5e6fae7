import { within } from "@testing-library/react-native";
import { getRow, press } from "../../support/harness";
import { getButton } from "./queries";

/** Starts on the search screen and ends in the cart. */
export async function addToCart(title: string) {
  await press(within(getRow("product-row", title)).getByTestId("product-add"));
}

export async function submitCart() {
  await press(getButton("Review order"));
  await press(getButton("Submit order"));
}
