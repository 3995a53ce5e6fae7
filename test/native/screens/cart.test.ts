import { fireEvent, screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { createCatalog } from "../../support/scenarios";
import {
  app,
  backOffice,
  getText,
  getTexts,
  network,
  press,
  scrollTo,
  settle,
  typeText,
} from "../support/harness";
import { typeSearchText } from "./steps/clock";
import { addToCart, reviewCart, submitCart } from "./steps/ordering";
import { getButton, getRadio } from "./steps/queries";

let catalog;

beforeEach(async () => {
  catalog = await createCatalog(backOffice);
});

async function openCartWith(title) {
  await app.signIn(catalog.vendor, "/search");
  await addToCart(title);
}

async function openDraftInCart(draft) {
  await app.signIn(catalog.vendor, `/order/${draft.id}`);
  await press(getButton("Open in cart"));
}

test.each([
  { type: "future", dayOffset: 7 },
  { type: "replacement", dayOffset: -30 },
])("a cart of $type editions makes a $type order", async ({ type, dayOffset }) => {
  const edition = { title: "Puzzle Week", kind: type, edition_date: getTestDate(dayOffset) };
  await backOffice.addProduct(catalog.vendor, edition);
  await app.signIn(catalog.vendor, "/search");
  await typeSearchText("search-input", "puzzle");
  await addToCart("Puzzle Week");

  await submitCart();

  expect(getTexts("order-state")).toEqual(["Submitted"]);
  expect(await catalog.readOrders()).toMatchObject([{ type }]);
});

test("a line that does not fit the chosen type is marked", async () => {
  await openCartWith("Morning Courier");

  await press("cart-type-replacement");
  expect(screen.getByTestId("cart-line-error")).toHaveTextContent(/dated before today/);
  expect(screen.getByTestId("cart-review")).toBeDisabled();

  await press("cart-suggested-type-action");
  expect(screen.getByTestId("cart-review")).toBeEnabled();
});

test("a quantity that is not a whole number blocks the order", async () => {
  await openCartWith("Garden Life");

  await typeText("cart-quantity-input", "1.000");
  await press("cart-save-draft");

  expect(getTexts("cart-quantity-error")).toEqual(["Enter a whole number"]);
  expect(await catalog.readOrders()).toEqual([]);
});

test("1000 stays an error out of view, and Review order leads to it", async () => {
  const lines = [];
  for (let edition = 1; edition <= 40; edition++) {
    const product = await backOffice.addProduct(catalog.vendor, { title: "Puzzle Week", edition });
    lines.push({ product_id: product.id, qty: edition });
  }
  await openDraftInCart(await backOffice.addOrder(catalog.pointOfSale, lines, { state: "draft" }));
  await typeText(screen.getByDisplayValue("1"), "1000");
  await scrollTo("cart-lines", 2000);
  expect(screen.queryByDisplayValue("1000")).not.toBeOnTheScreen();

  await press("cart-review");

  expect(screen.getByDisplayValue("1000")).toBeOnTheScreen();
  expect(getTexts("cart-quantity-error")).toEqual(["At most 999"]);
});

test("a cart keeps its point of sale when Today switches to another", async () => {
  await backOffice.addPointOfSale(catalog.vendor, { name: "West Pier" });
  await openCartWith("Garden Life");

  await app.restart();
  await press("today-point-of-sale");
  await press(getRadio("West Pier"));
  await app.navigate("/cart");
  await submitCart();

  expect(await catalog.readOrders()).toMatchObject([{ pos_id: catalog.pointOfSale.id }]);
});

test("the order goes to the point of sale chosen in the cart", async () => {
  const pier = await backOffice.addPointOfSale(catalog.vendor, { name: "West Pier" });
  await openCartWith("Garden Life");

  await press("cart-destination");
  await press(getRadio("West Pier"));
  await submitCart();

  expect(screen.getByTestId("order-overview")).toHaveTextContent(/West Pier/);
  expect(await catalog.readOrders()).toMatchObject([{ pos_id: pier.id }]);
});

test("a product withdrawn during the confirmation is marked", async () => {
  await openCartWith("Garden Life");
  await reviewCart();

  await backOffice.update("products", catalog.magazine.id, { orderable: false });
  await press("order-submit");

  expect(getTexts("order-line-error")).toEqual(["Not available to order"]);
  expect(await catalog.readOrders()).toEqual([]);
});

test("the second tap of a double tap on Review order submits nothing", async () => {
  await openCartWith("Garden Life");

  await press("cart-review");
  await settle(() => fireEvent.press(screen.getByTestId("order-submit")));

  expect(screen.getByTestId("confirm-order-screen")).toBeOnTheScreen();
  expect(await catalog.readOrders()).toEqual([]);
});

test("a price that changes during the confirmation is shown before the order is made", async () => {
  await openCartWith("Garden Life");
  await reviewCart();
  await backOffice.update("products", catalog.magazine.id, { price: "9.00" });

  await press("order-submit");

  expect(getText("cart-price-change")).toContain("Garden Life from €5.90 to €9.00");
  expect(await catalog.readOrders()).toEqual([]);
});

test("offline, the cart survives a restart and says why it cannot be sent", async () => {
  await openCartWith("Garden Life");
  await typeText("cart-quantity-input", "12");

  await network.enableAirplaneMode();
  await app.restart("/cart");

  expect(screen.getByTestId("cart-quantity-input")).toHaveDisplayValue("12");
  expect(screen.getByTestId("cart-disabled-reason")).toHaveTextContent(/need a connection/);
});

test("Review order is disabled only while there is no connection", async () => {
  await openCartWith("Garden Life");

  await network.enableAirplaneMode();
  expect(screen.getByTestId("cart-review")).toBeDisabled();

  await network.restore();
  expect(screen.getByTestId("cart-review")).toBeEnabled();
});

test("a draft reopens in the cart and is submitted as the same order", async () => {
  await openCartWith("Garden Life");
  await press(getButton("Save as draft"));
  expect(getTexts("order-state")).toEqual(["Draft"]);

  await press(getButton("Open in cart"));
  await typeText("cart-quantity-input", "5");
  await submitCart();

  expect(getTexts("order-state")).toEqual(["Submitted"]);
  expect(await catalog.readOrders()).toMatchObject([{ state: "submitted", quantities: [5] }]);
});

test("a cart whose draft was deleted elsewhere can become a new order", async () => {
  const draft = await catalog.addOrder({ state: "draft" });
  await openDraftInCart(draft);

  await backOffice.query("DELETE FROM orders WHERE id = $1", [draft.id]);
  await submitCart();
  await press(getButton("Make this a new order"));

  expect(getTexts("order-state")).toEqual(["Submitted"]);
  expect(await catalog.readOrders()).toMatchObject([{ quantities: [20, 10] }]);
});

test("Reserve on a line reserves its edition and returns to the cart", async () => {
  await openCartWith("Garden Life");

  await press("cart-reserve");
  await typeText("reservation-customer", "Mrs <b>Núñez");
  await press("reservation-save");
  expect(screen.getByTestId("cart-line")).toBeOnTheScreen();
  await app.restart("/reservations");

  expect(screen.getByTestId("reservation-row")).toHaveTextContent(/Mrs <b>Núñez.*Garden Life/);
});

describe("a draft of 20 and 10 copies whose first line is typed as 25", () => {
  let draft;

  const changeLineElsewhere = (index, qty) =>
    backOffice.update("order_lines", draft.lines[index].id, { qty });

  beforeEach(async () => {
    draft = await catalog.addOrder({ state: "draft" });
    await openDraftInCart(draft);
    await typeText(screen.getByDisplayValue("20"), "25");
    await changeLineElsewhere(1, 12);
  });

  test("keeps a change to the other line", async () => {
    await press("cart-save-draft");

    expect(await catalog.readOrders()).toMatchObject([{ quantities: [25, 12] }]);
    expect(getTexts("order-state")).toEqual(["Draft"]);
  });

  test.each([
    ["conflict-mine", 25],
    ["conflict-theirs", 30],
  ])("asks about a change to the same line, and %s submits %i", async (choice, expectedQty) => {
    await changeLineElsewhere(0, 30);
    await submitCart();
    expect(getText(choice)).toContain(`${expectedQty} copies`);

    await press(choice);
    await press("conflict-confirm");

    expect(await catalog.readOrders()).toMatchObject([
      { state: "submitted", quantities: [expectedQty, 12] },
    ]);
  });

  test("offers only the added copies once another phone has submitted it", async () => {
    await backOffice.update("orders", draft.id, { state: "submitted" });
    await submitCart();

    await press("earlier-order-keep-both");

    expect(await catalog.readOrders()).toMatchObject([
      { quantities: [20, 12] },
      { quantities: [5] },
    ]);
  });

  test("reports a conflict that is found after the cart was left", async () => {
    await changeLineElsewhere(0, 30);
    network.holdRequests("/orders");
    await press("cart-save-draft");
    await press(getButton("Back"));

    await network.restore();

    expect(getText("toast")).toMatch(/^Not saved. This was changed/);
  });
});
