import { screen } from "@testing-library/react-native";
import { createCatalog } from "../../support/scenarios";
import { app, backOffice, getTexts, network, press } from "../support/harness";
import { getButton, getHeading, getRadio } from "./steps/queries";

let vendor, addOrder;

beforeEach(async () => {
  ({ vendor, addOrder } = await createCatalog(backOffice));
});

async function openOrder(columns?) {
  const order = await addOrder(columns);
  await app.signIn(vendor, `/order/${order.id}`);
  return order;
}

test("the list filters by type and state", async () => {
  await addOrder({ type: "future", state: "draft" });
  await addOrder({ type: "store", state: "accepted" });
  const match = await addOrder({ type: "future", state: "accepted" });
  await app.signIn(vendor, "/orders");
  expect(getTexts("order-row")).toHaveLength(3);

  await press("orders-type");
  await press(getRadio("Future edition"));
  await press("orders-state");
  await press(getRadio("Accepted"));

  expect(getTexts("order-row")).toEqual([expect.stringContaining(`Order ${match.number}`)]);
});

test("an allocation is marked in the list", async () => {
  await addOrder({ origin: "allocation" });

  await app.signIn(vendor, "/orders");

  expect(screen.getByTestId("order-row")).toHaveTextContent(/Allocation · 30 copies/);
});

test("the list can hide allocations", async () => {
  await addOrder({ origin: "allocation" });
  const ownOrder = await addOrder();
  await app.signIn(vendor, "/orders");

  await press("orders-hide-allocations");

  expect(getTexts("order-row")).toEqual([expect.stringContaining(`Order ${ownOrder.number}`)]);
});

test("an allocation has a one-line timeline and no Order again", async () => {
  await openOrder({ origin: "allocation", state: "dispatched" });

  expect(getTexts("order-timeline")).toEqual([
    expect.stringMatching(/^Dispatched · (?!.*Delivered)/),
  ]);
  expect(screen.queryByTestId("order-again")).not.toBeOnTheScreen();
});

test("the detail shows delivered of ordered copies, the short line first", async () => {
  await openOrder();

  expect(getTexts("order-line")).toEqual([
    expect.stringMatching(/Garden Life.*7 of 10.*3 short/),
    expect.stringMatching(/Morning Courier.*20 of 20/),
  ]);
});

test("a cancel that loses to an accept shows the current state", async () => {
  const order = await openOrder({ state: "submitted" });
  await press(getButton("Cancel order"));

  await backOffice.update("orders", order.id, { state: "accepted" });
  await press("confirm-accept");

  expect(screen.getByTestId("toast")).toHaveTextContent(/can no longer be cancelled/);
  expect(getTexts("order-state")).toEqual(["Accepted"]);
});

test("a deleted draft leaves the list", async () => {
  await addOrder({ state: "draft" });
  await app.signIn(vendor, "/orders");
  await press("order-row");

  await press("order-delete");
  await press("confirm-accept");

  expect(getHeading("No orders yet")).toBeOnTheScreen();
});

test("offline, a filter applies to the cached list", async () => {
  await addOrder({ state: "draft" });
  await addOrder();
  await app.signIn(vendor, "/orders");
  expect(getTexts("order-row")).toHaveLength(2);
  await network.enableAirplaneMode();

  await press("orders-state");
  await press(getRadio("Draft"));

  expect(getTexts("order-row")).toEqual([expect.stringContaining("Draft")]);
  expect(screen.getByTestId("offline-pill")).toHaveTextContent(/Offline – last updated/);
});

test("offline, a submitted order cannot be cancelled", async () => {
  await openOrder({ state: "submitted" });
  expect(screen.getByTestId("order-cancel")).toBeEnabled();

  await network.enableAirplaneMode();

  expect(screen.getByTestId("order-cancel")).toBeDisabled();
  expect(getTexts("order-actions-hint")).toEqual(["This needs a connection"]);
});

test("offline, Order again is disabled and says why", async () => {
  await openOrder();
  expect(screen.getByTestId("order-again")).toBeEnabled();

  await network.enableAirplaneMode();

  expect(screen.getByTestId("order-again")).toBeDisabled();
  expect(getTexts("order-actions-hint")).toEqual(["Ordering again needs a connection"]);
});

test("a recent order opens offline without having been opened before", async () => {
  await addOrder();
  await app.signIn(vendor);
  await network.enableAirplaneMode();

  await press("tab-orders");
  await press("order-row");

  expect(getTexts("order-line")).toEqual(
    ["Garden Life", "Morning Courier"].map(expect.stringContaining),
  );
});

test("a delivered order shows the prices of its delivery, not today's", async () => {
  const order = await addOrder();
  await backOffice.update("products", order.lines[0].product_id, { price: "9.00" });

  await app.signIn(vendor, `/order/${order.id}`);

  expect(getTexts("order-line")).toContainEqual(expect.stringContaining("€2.50"));
  expect(screen.getByTestId("order-totals")).toHaveTextContent(/27 of 30 copies.*€91\.30/);
});

test("an order says that its cost is unknown", async () => {
  await openOrder();

  expect(screen.getByTestId("bill-cost")).toHaveTextContent(/Unknown/);
});
