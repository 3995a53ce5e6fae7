import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { DOUBLE_TAP_INTERVAL_MS } from "@/src/hooks/use-has-just-changed";
import { addStockedStand } from "../../support/scenarios";
import {
  advanceTime,
  app,
  backend,
  backOffice,
  getRow,
  getText,
  getTexts,
  network,
  press,
  runPoll,
  typeText,
} from "../support/harness";

const MAGAZINE = "Garden Life";

let stand;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
});

const reserveMagazine = (columns?) => backOffice.addReservation(stand.pos, stand.magazine, columns);

async function reserveUnstockedTitle() {
  const product = await backOffice.addProduct(stand.vendor, {
    title: "Mainsail",
    barcode: "4006381333931",
  });
  await backOffice.addReservation(stand.pos, product, { qty: 2 });
  return product;
}

async function pressAll(testIds) {
  for (const testId of testIds) await press(testId);
}

test("collecting takes 3 taps from Today, and records the sale", async () => {
  await reserveMagazine();
  await app.signIn(stand.vendor);

  await pressAll(["task-reservation", "reservation-row", "reservation-collect"]);

  expect(await stand.readLogRows()).toMatchObject([
    { product_id: stand.magazine.id, counter_sold: 1 },
  ]);
  await press("screen-back");
  expect(getTexts("task-reservation")).toEqual([]);
});

test("Undo takes back a collection and its sale, but not on a double tap", async () => {
  await reserveMagazine();
  await app.signIn(stand.vendor, "/reservations");

  await pressAll(["reservation-row", "reservation-collect", "reservation-saved-action"]);
  expect(getTexts("reservation-row")).toEqual([]);
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await press("reservation-saved-action");

  expect(getText("reservation-row")).toContain("Put aside");
  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 0 }]);
});

test("a reservation is made and collected offline, across a restart", async () => {
  await app.signIn(stand.vendor);
  await pressAll(["today-reservations", "reservation-add"]);
  await network.enableAirplaneMode();

  await press(getRow("reservation-edition", MAGAZINE));
  await typeText("reservation-customer", "Ana");
  await pressAll(["reservation-quantity-increase", "reservation-save"]);
  await app.restart("/reservations");
  expect(getText("reservation-row")).toMatch(/Ana.*Put aside.*2 × Garden Life/);
  await pressAll(["reservation-row", "reservation-collect"]);
  await network.restore();

  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 2 }]);
  expect(getTexts("reservation-row")).toEqual([]);
});

test("Call dials the customer", async () => {
  await reserveMagazine({ phone: "+12025550171" });
  await app.signIn(stand.vendor, "/reservations");

  await pressAll(["reservation-row", "reservation-call"]);

  expect(Linking.openURL.mock.calls).toEqual([["tel:+12025550171"]]);
});

test("the form shows each error under its field", async () => {
  await app.signIn(stand.vendor, "/reservations/new");
  await press(getRow("reservation-edition", MAGAZINE));

  await typeText("reservation-phone", "12");
  await press("reservation-save");

  expect(getText("reservation-customer-error")).toBe("Fill this in");
  expect(getText("reservation-phone-error")).toContain("7 to 15 digits");
});

test("another phone's collection removes the row", async () => {
  const { id } = await reserveMagazine();
  const secondPhone = await backend.signIn(stand.vendor);
  await app.signIn(stand.vendor, "/reservations");

  await secondPhone.post(`/reservations/${id}/collect`, {});
  await runPoll();

  expect(getTexts("reservation-row")).toEqual([]);
});

test("Today offers the order when no supply covers a reservation", async () => {
  await reserveUnstockedTitle();
  await app.signIn(stand.vendor);

  await press(getRow("task-reservation", "Order 2 copies"));

  expect(getText("cart-line")).toContain("Mainsail");
  expect(screen.getByTestId("cart-quantity-input")).toHaveDisplayValue("2");
});

test("a copy that did not arrive says so, and goes when it is released", async () => {
  const product = await reserveUnstockedTitle();
  await backOffice.addOrder(stand.pos, [{ product_id: product.id, qty: 2, delivered_qty: 0 }]);
  await app.signIn(stand.vendor, "/reservations");

  await press(getRow("reservation-row", "Did not arrive"));
  await press("reservation-release");

  expect(getTexts("reservation-row")).toEqual([]);
});

test("an every-edition reservation stays after a collection, until it is stopped", async () => {
  await reserveMagazine({ every_edition: true });
  await app.signIn(stand.vendor, "/reservations");

  await pressAll(["reservation-row", "reservation-collect"]);
  expect(getText("reservation-row")).toMatch(/Not here yet.*Every edition/);
  await pressAll(["reservation-row", "reservation-end", "reservation-end-question-action"]);

  expect(getTexts("reservation-row")).toEqual([]);
});

test("the till leaves reserved copies out, and warns when it sells one", async () => {
  await reserveMagazine({ qty: 7 });
  await app.signIn(stand.vendor, "/till");
  await press(getRow("till-sell", "1 left"));
  expect(getTexts("till-warning")).toEqual([]);

  await press(getRow("till-sell", MAGAZINE));

  expect(getText("till-warning")).toBe("That copy of Garden Life is reserved for a customer.");
});

test("an offline release returns the copies to the return's prefill", async () => {
  await reserveMagazine({ qty: 3 });
  await backOffice.addReturnForm(stand.vendor, [stand.magazine]);
  await app.signIn(stand.vendor);
  expect(getText("task-return")).toContain("Return 5 unsold copies");
  await network.enableAirplaneMode();

  await pressAll(["today-reservations", "reservation-row", "reservation-release", "screen-back"]);

  expect(getText("task-return")).toContain("Return 8 unsold copies");
});

test("a note stored on an order line still shows", async () => {
  const order = await backOffice.addOrder(stand.pos, [
    { product_id: stand.magazine.id, qty: 1, note: "Mrs Okafor" },
  ]);

  await app.signIn(stand.vendor, `/order/${order.id}`);

  expect(getTexts("order-line-note")).toEqual(["Set aside: Mrs Okafor"]);
});
