import { act, fireEvent, screen } from "@testing-library/react-native";
import { createCatalog } from "../../support/scenarios";
import {
  app,
  backOffice,
  getText,
  getTexts,
  network,
  press,
  settle,
  typeText,
} from "../support/harness";
import { addToCart, reviewCart, submitCart } from "./steps/ordering";
import { getButton } from "./steps/queries";
import { loseResponse } from "./steps/writes";

let catalog;

beforeEach(async () => {
  catalog = await createCatalog(backOffice);
  await app.signIn(catalog.vendor, "/search");
  await addToCart("Garden Life");
});

async function correctQuantity() {
  await press(getButton("Back"));
  await typeText("cart-quantity-input", "5");
}

async function expectSubmittedOrders(expectedOrders) {
  expect(getTexts("order-state")).toEqual(["Submitted"]);
  expect(await catalog.readOrders()).toMatchObject(expectedOrders);
}

test("a double tap makes one order", async () => {
  await reviewCart();

  // One act scope defers rendering, so the second tap finds the button still enabled.
  act(() => {
    fireEvent.press(screen.getByTestId("order-submit"));
    fireEvent.press(screen.getByTestId("order-submit"));
  });
  await settle();

  await expectSubmittedOrders([{ quantities: [1] }]);
});

test("an order that never arrived is reported and can be retried", async () => {
  network.cutApi("/orders");
  await submitCart();
  await network.restore();
  expect(getText("save-failure")).toMatch(/^Not saved/);

  await press(getButton("Retry"));

  await expectSubmittedOrders([{ quantities: [1] }]);
});

test("submitting after a draft's lost response submits that draft", async () => {
  await loseResponse("/orders", () => press("cart-save-draft"));
  await typeText("cart-quantity-input", "5");
  await network.restore();

  await submitCart();

  await expectSubmittedOrders([{ quantities: [5] }]);
});

describe("after a submission's lost response", () => {
  beforeEach(() => loseResponse("/orders", submitCart));

  async function submitCorrection() {
    await correctQuantity();
    await network.restore();
    await submitCart();
  }

  async function addProduct(title) {
    await app.navigate("/search");
    await addToCart(title);
  }

  test("the order opens on reconnection", async () => {
    await network.restore();

    await expectSubmittedOrders([{ quantities: [1] }]);
  });

  test("the order is reported on another screen after a restart", async () => {
    await app.kill();
    await network.restore();

    await app.launch();

    expect(getText("toast")).toMatch(/^Order \d+ submitted$/);
  });

  test("the same cart makes a new order once the first is cancelled", async () => {
    const [order] = await catalog.readOrders();
    await backOffice.update("orders", order.id, { state: "cancelled" });
    await network.restore();

    await press("order-submit");

    await expectSubmittedOrders([{ state: "cancelled" }, { state: "submitted" }]);
  });

  test("a line that is removed and added again is not ordered twice", async () => {
    await press(getButton("Back"));
    await press("cart-line-remove");
    await addProduct("Garden Life");

    await network.restore();

    await expectSubmittedOrders([{ quantities: [1] }]);
  });

  test("a line that is added again after the reconnection shows the first order", async () => {
    await press(getButton("Back"));
    await press("cart-line-remove");
    await network.restore();
    await addProduct("Garden Life");

    await submitCart();

    expect(getText("earlier-order-lines")).toContain("Garden Life");
    expect(screen.queryByTestId("earlier-order-keep-both")).not.toBeOnTheScreen();
  });

  test("another order takes only the added title", async () => {
    await addProduct("Morning Courier");
    await network.restore();
    await submitCart();

    await press("earlier-order-keep-both");

    expect(getTexts("order-line")).toEqual([expect.stringContaining("Morning Courier")]);
    await expectSubmittedOrders([{ quantities: [1] }, { quantities: [1] }]);
  });

  test("another order takes only the added copies", async () => {
    await submitCorrection();

    await press("earlier-order-keep-both");

    await expectSubmittedOrders([{ quantities: [1] }, { quantities: [4] }]);
  });

  test("a correction can replace the saved order", async () => {
    await submitCorrection();

    await press("earlier-order-replace");

    await expectSubmittedOrders([
      { state: "cancelled", quantities: [1] },
      { state: "submitted", quantities: [5] },
    ]);
  });

  test("a correction can be dropped", async () => {
    await submitCorrection();

    await press("earlier-order-keep");

    await expectSubmittedOrders([{ quantities: [1] }]);
  });
});

test("a change made during a slow submit stays in the cart", async () => {
  network.holdRequests("/orders");
  await submitCart();
  await correctQuantity();

  await network.restore();

  expect(screen.getByTestId("cart-earlier-order")).toHaveTextContent(/did go through/);
  expect(screen.getByTestId("cart-quantity-input")).toHaveDisplayValue("5");
});
