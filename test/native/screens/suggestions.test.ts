import { screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { addStand, addWeeklyHistory } from "../../support/scenarios";
import { app, backOffice, getTexts, press, typeText } from "../support/harness";
import { submitCart } from "./steps/ordering";

let vendor, kiosk, nextEdition;

beforeEach(async () => {
  const product = { title: "Puzzle Week", edition: 732, edition_date: getTestDate(6) };
  ({ vendor, pointOfSale: kiosk, product: nextEdition } = await addStand(backOffice, { product }));
});

const listOrderedLines = () =>
  backOffice.query(
    "SELECT pos_id, qty FROM order_lines JOIN orders ON orders.id = order_id WHERE product_id = $1",
    [nextEdition.id],
  );

async function addPastOrderAtSecondKiosk() {
  const secondKiosk = await backOffice.addPointOfSale(vendor, { name: "West Pier" });
  const pastEdition = await backOffice.addProduct(vendor, {
    title: "Puzzle Week",
    edition_date: getTestDate(-50),
  });
  return backOffice.addOrder(secondKiosk, [{ product_id: pastEdition.id, qty: 12 }]);
}

test("a suggestion gives its reason in one line", async () => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);

  await app.signIn(vendor, "/suggestions");

  expect(screen.getByTestId("suggestion-row")).toHaveTextContent(
    /5 for subscribers · Last 3 editions sold about 16/,
  );
});

test("a suggestion names the usual allocation that it leaves out", async () => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);
  const lines = await backOffice.query(
    "SELECT product_id, 20 AS qty FROM daily_logs WHERE pos_id = $1",
    [kiosk.id],
  );
  await backOffice.addOrder(kiosk, lines, { origin: "allocation" });

  await app.signIn(vendor, "/suggestions");

  expect(screen.getByText(/20 expected without ordering/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Add 3 of Puzzle Week to the cart")).toBeOnTheScreen();
});

test("one tap fills the cart with the suggested copies", async () => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);
  await app.signIn(vendor, "/suggestions");

  await press("suggestions-fill-cart");
  await submitCart();

  expect(getTexts("order-state")).toEqual(["Submitted"]);
  expect(await listOrderedLines()).toEqual([{ pos_id: kiosk.id, qty: 23 }]);
});

test("too little history gives no suggestion", async () => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 2);

  await app.signIn(vendor, "/suggestions");

  expect(screen.getByText(/Nothing to suggest/)).toBeOnTheScreen();
});

test("Order again orders the next edition for the order's point of sale", async () => {
  const order = await addPastOrderAtSecondKiosk();
  await app.signIn(vendor, `/order/${order.id}`);

  await press("order-again");
  await submitCart();

  expect(getTexts("order-state")).toEqual(["Submitted"]);
  expect(await listOrderedLines()).toEqual([{ pos_id: order.pos_id, qty: 12 }]);
});

test("another point of sale's suggestions make their own order, and the cart returns", async () => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);
  const order = await addPastOrderAtSecondKiosk();
  await app.signIn(vendor, `/order/${order.id}`);
  await press("order-again");
  await app.restart("/suggestions");

  await press("suggestions-fill-cart");
  await press("cart-question-separate");
  await submitCart();
  await app.navigate("/cart");

  expect(await listOrderedLines()).toEqual([{ pos_id: kiosk.id, qty: 23 }]);
  expect(screen.getByTestId("cart-destination")).toHaveTextContent(/West Pier/);
  expect(screen.getByTestId("cart-quantity-input")).toHaveDisplayValue("12");
});

test("a suggestion shows the larger quantity that is in the cart", async () => {
  await addWeeklyHistory(backOffice, vendor, kiosk, 3);
  await app.signIn(vendor, "/suggestions");
  await press("suggestions-fill-cart");
  await typeText("cart-quantity-input", "120");
  await press(screen.getByLabelText("Back"));

  await press("suggestion-add");

  expect(screen.getByLabelText("120 of Puzzle Week in the cart")).toBeOnTheScreen();
});
