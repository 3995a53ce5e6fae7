import { screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { MAGAZINE_BARCODE } from "../../support/scenarios";
import { app, backOffice, network, phone, press, typeText } from "../support/harness";
import { getButton } from "./steps/queries";
import { addVendorWithDelivery, getQuantityInput } from "./steps/returns";

let delivery;

beforeEach(async () => {
  delivery = await addVendorWithDelivery();
});

const openForm = () => app.signIn(delivery.vendor, delivery.formPath);

/** Extends the form with editions 2 and up, each a day older and delivered in 5 copies. */
async function addOlderEditions(editionCount) {
  const { product, pointOfSale, form } = delivery;
  const { distributor_id, barcode, title, description, price, kind, orderable } = product;
  const sharedColumns = { distributor_id, barcode, title, description, price, kind, orderable };
  const editions = await backOffice.insertMany(
    "products",
    Array.from({ length: editionCount }, (_, index) => ({
      ...sharedColumns,
      edition: index + 2,
      edition_date: getTestDate(-index - 1),
    })),
  );
  const productIds = editions.map((edition) => edition.id);
  const lines = productIds.map((productId) => ({ product_id: productId, qty: 5 }));
  await backOffice.addOrder(pointOfSale, lines, { origin: "allocation" });
  await backOffice.update("return_forms", form.id, { product_ids: [product.id, ...productIds] });
  return editions;
}

test("one tap fills in the unsold copies and keeps a typed figure", async () => {
  await addOlderEditions(1);
  await openForm();
  await typeText(getQuantityInput(), "2");

  await press(getButton("Fill in unsold copies"));

  expect(getQuantityInput(2)).toHaveDisplayValue("5");
  expect(getQuantityInput()).toHaveDisplayValue("2");
  expect(screen.getByTestId("return-totals")).toHaveTextContent(/€17\.50/);
});

test("more than the stock but within the cap only warns", async () => {
  await backOffice.addDailyLog(delivery.pointOfSale, delivery.product, { counter_sold: 6 });
  await openForm();

  await typeText(getQuantityInput(), "5");

  expect(screen.getByTestId("return-item-warning")).toBeOnTheScreen();
  expect(screen.getByTestId("return-submit")).toBeEnabled();
});

test("a quantity that is not a whole number blocks Submit until it is corrected", async () => {
  await app.signIn(delivery.vendor, `${delivery.formPath}?prefill=1`);

  await typeText(getQuantityInput(), "1.000");
  expect(screen.getByText("Enter a whole number")).toBeOnTheScreen();
  expect(screen.getByTestId("return-submit")).toBeDisabled();

  await typeText(getQuantityInput(), "1");
  expect(screen.getByTestId("return-submit")).toBeEnabled();
});

test("among 1,500 products, a hidden error stays and the footer leads to it", async () => {
  const editions = await addOlderEditions(1499);
  await backOffice.update("products", editions.at(-1).id, { title: "La Nación" });
  await openForm();
  const getLastInput = () => screen.getByLabelText(/^Copies to return: La Nación/);

  await typeText("return-search", "nacion");
  await typeText(getLastInput(), "6");
  await press(getButton("Clear search"));
  expect(getQuantityInput()).toHaveDisplayValue("0");
  await press(getButton(/1 quantity needs fixing/));

  expect(getLastInput()).toHaveDisplayValue("6");
});

test("a scan counts one copy, offline too", async () => {
  await openForm();
  await press(getButton("Scan to count"));
  network.cutApi();

  await phone.scanBarcode(delivery.product.barcode);
  expect(screen.getByTestId("return-scanned")).toHaveTextContent(/1 copy/);
  await press("scanner-close");

  expect(getQuantityInput()).toHaveDisplayValue("1");
});

test("a scanned copy can be moved to another edition with the same code", async () => {
  const [olderEdition] = await addOlderEditions(1);
  await openForm();
  await press(getButton("Scan to count"));
  await phone.scanBarcode(delivery.product.barcode);

  await press(`return-scan-edition-${olderEdition.id}`);
  await press("scanner-close");

  expect(getQuantityInput(2)).toHaveDisplayValue("1");
  expect(screen.getByTestId("return-totals")).toHaveTextContent(/1 copy/);
});

test("a code that is not on the form is reported", async () => {
  await openForm();
  await press(getButton("Scan to count"));

  await phone.scanBarcode(MAGAZINE_BARCODE);

  expect(screen.getByText(/No product for this code/)).toBeOnTheScreen();
});
