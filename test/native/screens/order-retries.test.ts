import { act, fireEvent, screen } from "@testing-library/react-native";
import { createCatalog } from "../../support/scenarios";
import { app, backOffice, getTexts, network, press, settle, typeText } from "../support/harness";
import { restoreApi } from "./steps/clock";
import { addToCart, submitCart } from "./steps/ordering";
import { getButton } from "./steps/queries";

let catalog;

beforeEach(async () => {
  catalog = await createCatalog(backOffice);
  await app.signIn(catalog.vendor, "/search");
  await addToCart("Garden Life");
});

/** Runs `saveCart`, which the server handles although its response never arrives. */
async function loseResponse(saveCart) {
  network.dropResponses("/orders");
  await saveCart();
  expect(screen.getByTestId("save-failure")).toBeOnTheScreen();
  await restoreApi();
}

async function correctQuantity() {
  await press(getButton("Back"));
  await typeText("cart-quantity-input", "5");
}

async function expectSubmittedOrders(expectedOrders) {
  expect(getTexts("order-state")).toEqual(["Submitted"]);
  expect(await catalog.readOrders()).toMatchObject(expectedOrders);
}

test("a double tap makes one order", async () => {
  await press("cart-review");

  // One act scope defers rendering, so the second tap finds the button still enabled.
  act(() => {
    fireEvent.press(screen.getByTestId("order-submit"));
    fireEvent.press(screen.getByTestId("order-submit"));
  });
  await settle();

  await expectSubmittedOrders([{ quantities: [1] }]);
});

test("a retry after a lost response makes one order", async () => {
  await loseResponse(submitCart);

  await press(getButton("Retry"));

  await expectSubmittedOrders([{ quantities: [1] }]);
});

test("a retry after a lost response and a restart makes one order", async () => {
  await loseResponse(submitCart);

  await app.restart("/cart");
  await submitCart();

  await expectSubmittedOrders([{ quantities: [1] }]);
});

test("submitting after a draft's lost response submits that draft", async () => {
  await loseResponse(() => press("cart-save-draft"));

  await typeText("cart-quantity-input", "5");
  await submitCart();

  await expectSubmittedOrders([{ quantities: [5] }]);
});

test("a correction after a lost response can replace the saved order", async () => {
  await loseResponse(submitCart);
  await correctQuantity();
  await submitCart();

  await press("earlier-order-replace");

  await expectSubmittedOrders([
    { state: "cancelled", quantities: [1] },
    { state: "submitted", quantities: [5] },
  ]);
});

test("a correction after a lost response can be dropped", async () => {
  await loseResponse(submitCart);
  await correctQuantity();
  await submitCart();

  await press("earlier-order-keep");

  await expectSubmittedOrders([{ quantities: [1] }]);
});

test("a change made during a slow submit stays in the cart", async () => {
  network.holdRequests("/orders");
  await submitCart();
  await correctQuantity();

  await network.restore();

  expect(screen.getByTestId("cart-earlier-order")).toHaveTextContent(/did go through/);
  expect(screen.getByTestId("cart-quantity-input")).toHaveDisplayValue("5");
});
