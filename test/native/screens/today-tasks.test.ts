import { screen, within } from "@testing-library/react-native";
import { getTestInstant } from "../../support/back-office";
import { addStockedStand } from "../../support/scenarios";
import { app, backOffice, getRow, getTexts, network, press } from "../support/harness";
import { submitReturn } from "./steps/returns";

/** Asserts that the card is gone on the return to Today, without a further response. */
async function expectTaskDone(testId) {
  network.holdRequests();
  await app.navigate("/");

  expect(screen.getByTestId("today-point-of-sale")).toBeOnTheScreen();
  expect(screen.queryByTestId(testId)).not.toBeOnTheScreen();
}

let vendor, pos, daily, magazine;

beforeEach(async () => {
  ({ vendor, pos, daily, magazine } = await addStockedStand(backOffice));
});

test("a prefilled return is submitted in 3 taps from Today", async () => {
  await backOffice.addDailyLog(pos, magazine, { counter_sold: 5 });
  await backOffice.addReturnForm(vendor, [magazine], { deadline: getTestInstant(6.5 / 24) });
  const client = await app.signIn(vendor);
  expect(screen.getByTestId("task-return")).toHaveTextContent(
    /Return 3 unsold copies.*€17\.70 at cover price.*6 h left/,
  );

  await press("task-return");
  await submitReturn();

  expect(getTexts("return-state")).toEqual(["Submitted"]);
  await expectTaskDone("task-return");
  expect((await client.get("/returns")).body.items).toMatchObject([
    { state: "submitted", lines: [{ product_id: magazine.id, qty: 3 }] },
  ]);
});

test("a shortage is claimed in 2 taps from Today", async () => {
  const lines = [{ product_id: magazine.id, qty: 10, delivered_qty: 7 }];
  const order = await backOffice.addOrder(pos, lines, { delivered_at: getTestInstant(-3) });
  const client = await app.signIn(vendor);
  expect(screen.getByTestId("task-shortage")).toHaveTextContent(
    new RegExp(`Order ${order.number} came 3 short.*4 days`),
  );

  await press("task-shortage");
  await press("order-complaint-submit");

  await expectTaskDone("task-shortage");
  expect((await client.get("/order-complaints")).body.items).toMatchObject([
    { order_id: order.id, reason: "missing", line_ids: [order.lines[0].id] },
  ]);
});

test("a route shortfall puts the missing copies in the cart", async () => {
  await backOffice.addRouteStop(await backOffice.addSubscriber(vendor), Array(11).fill(magazine));
  await app.signIn(vendor);
  expect(screen.getByTestId("task-route")).toHaveTextContent(/needs 11, 8 arrived/);

  await press("task-route");

  const cartLine = within(getRow("cart-line", "Garden Life"));
  expect(cartLine.getByTestId("cart-quantity-input")).toHaveDisplayValue("3");
});

test("a refused write leads to Not sent", async () => {
  await backOffice.addDailyLog(pos, daily, { counter_sold: 99_999 });
  await app.signIn(vendor);
  await press("today-till");
  await press(getRow("till-sell", "Morning Courier"));
  await press("screen-back");

  await press("task-not-sent");

  expect(screen.getByTestId("not-sent-entry")).toHaveTextContent(/Morning Courier/);
});
