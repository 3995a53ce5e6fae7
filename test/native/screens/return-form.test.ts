import { screen } from "@testing-library/react-native";
import { getTestDate, getTestInstant } from "../../support/back-office";
import { MAGAZINE_BARCODE } from "../../support/scenarios";
import { app, backOffice, getTexts, network, phone, press, typeText } from "../support/harness";
import { getButton } from "./steps/queries";
import { addOlderEditions, addVendorWithDelivery, getQuantityInput } from "./steps/returns";

let delivery;

beforeEach(async () => {
  delivery = await addVendorWithDelivery();
});

const openForm = () => app.signIn(delivery.vendor, delivery.formPath);

test("one tap fills in the unsold copies and keeps a typed figure", async () => {
  await addOlderEditions(delivery, 1);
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

  expect(screen.getByTestId("return-item-note")).toBeOnTheScreen();
  expect(screen.getByTestId("return-submit")).toBeEnabled();
});

test("a figure that includes lost copies warns that they cannot be returned", async () => {
  await backOffice.query(
    `INSERT INTO stock_adjustments (id, vendor_id, pos_id, product_id, date, qty, reason)
     VALUES (gen_random_uuid(), $1, $2, $3, $4, 6, 'lost')`,
    [delivery.vendor.id, delivery.pointOfSale.id, delivery.product.id, getTestDate()],
  );
  await openForm();

  await typeText(getQuantityInput(), "10");

  expect(screen.getByTestId("return-item-note")).toHaveTextContent(/6 copies as lost/);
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
  const editions = await addOlderEditions(delivery, 1499);
  await backOffice.update("products", editions.at(-1).id, { title: "Nación" });
  await openForm();
  const getLastInput = () => screen.getByLabelText(/^Copies counted: Nación/);

  await typeText("return-search", "nacion");
  await typeText(getLastInput(), "6");
  await press(getButton("Clear search"));
  expect(screen.queryByText("Nación")).not.toBeOnTheScreen();
  await press(getButton(/1 quantity needs fixing/));

  expect(getLastInput()).toHaveDisplayValue("6");
});

test("a scan counts one copy, offline too", async () => {
  await openForm();
  await press("return-scan");
  network.cutApi();

  await phone.scanBarcode(delivery.product.barcode);
  expect(screen.getByTestId("return-scanned")).toHaveTextContent(/1 copy/);
  await press("scanner-close");

  expect(getQuantityInput()).toHaveDisplayValue("1");
});

test("a scanned copy can be moved to another edition with the same code", async () => {
  const [olderEdition] = await addOlderEditions(delivery, 1);
  await openForm();
  await press("return-scan");
  await phone.scanBarcode(delivery.product.barcode);

  await press(`return-scan-edition-${olderEdition.id}`);
  await press("scanner-close");

  expect(getQuantityInput(2)).toHaveDisplayValue("1");
  expect(screen.getByTestId("return-totals")).toHaveTextContent(/1 copy/);
});

test("a code that is not on the form is reported", async () => {
  await openForm();
  await press("return-scan");

  await phone.scanBarcode(MAGAZINE_BARCODE);

  expect(screen.getByText(/No product for this code/)).toBeOnTheScreen();
});

test("scanning the copies of a filled row counts them from zero", async () => {
  await app.signIn(delivery.vendor, `${delivery.formPath}?prefill=1`);
  await press("return-scan");

  await phone.scanBarcode(delivery.product.barcode);
  await press("scanner-close");

  expect(getQuantityInput()).toHaveDisplayValue("1");
});

test("a scan counts an edition with unsold copies when the latest is sold out", async () => {
  await addOlderEditions(delivery, 1);
  await backOffice.addDailyLog(delivery.pointOfSale, delivery.product, { counter_sold: 10 });
  await openForm();
  await press("return-scan");

  await phone.scanBarcode(delivery.product.barcode);
  await press("scanner-close");

  expect(getQuantityInput(2)).toHaveDisplayValue("1");
});

test("each figure says where it came from, also after a save and a restart", async () => {
  await addOlderEditions(delivery, 3);
  await app.signIn(delivery.vendor, `${delivery.formPath}?prefill=1`);
  await typeText(getQuantityInput(3), "2");
  await press(screen.getByLabelText("Morning Courier, No. 2: 5 expected"));
  await press("return-scan");
  await phone.scanBarcode(delivery.product.barcode);
  await press("scanner-close");

  await press(getButton("Save draft"));
  await app.restart(delivery.formPath);

  expect(getTexts("return-item-label")).toEqual(["Filled", "Typed", "Ticked", "Scanned"]);
  expect(getTexts("count-progress")).toEqual(["3 of 4 checked"]);
});

test("invalid text stays when its row is searched away, and the footer leads to it", async () => {
  await openForm();
  await typeText(getQuantityInput(), "3.");
  await typeText("return-search", "garden");

  await press(getButton(/1 quantity needs fixing/));

  expect(getQuantityInput()).toHaveDisplayValue("3.");
  expect(screen.getByTestId("return-save-draft")).toBeDisabled();
});

test("a form past its deadline is read-only and says that it was missed", async () => {
  await backOffice.update("return_forms", delivery.form.id, { deadline: getTestInstant(-1) });

  await app.signIn(delivery.vendor, `${delivery.formPath}?prefill=1`);

  expect(getQuantityInput()).toHaveProp("readOnly", true);
  expect(screen.getByText(/Missed/)).toBeOnTheScreen();
});

test("filling again replaces the filled figures of a saved draft", async () => {
  await app.signIn(delivery.vendor, `${delivery.formPath}?prefill=1`);
  await press(getButton("Save draft"));
  await backOffice.addDailyLog(delivery.pointOfSale, delivery.product, { counter_sold: 7 });
  await app.restart(delivery.formPath);

  await press(getButton("Fill in unsold copies"));

  expect(getQuantityInput()).toHaveDisplayValue("3");
});

test("filling says how many rows it kept, and can replace them", async () => {
  await addOlderEditions(delivery, 2);
  await app.signIn(delivery.vendor, delivery.formPath);
  for (const edition of [1, 2, 3]) await typeText(getQuantityInput(edition), "0");

  await press(getButton("Fill in unsold copies"));
  expect(getTexts("return-prefilled")).toEqual(["Filled in. 3 rows kept"]);

  await press(getButton("Replace"));
  await press("confirm-accept");
  expect(screen.getByTestId("return-totals")).toHaveTextContent(/^20 copies/);
});

test("Today's card does not fill a form that was counted by hand", async () => {
  await addOlderEditions(delivery, 2);
  await app.signIn(delivery.vendor, delivery.formPath);
  await typeText(getQuantityInput(), "7");
  await press(getButton("Back"));

  await press("task-return");

  expect(screen.getByTestId("return-totals")).toHaveTextContent(/^7 copies/);
});

test("an emptied field is not filled again", async () => {
  await app.signIn(delivery.vendor, `${delivery.formPath}?prefill=1`);

  await typeText(getQuantityInput(), "");

  expect(screen.getByTestId("return-submit")).toBeDisabled();
});

test("sales made offline lower the unsold copies", async () => {
  await app.signIn(delivery.vendor);
  await network.enableAirplaneMode();
  await app.restart("/till");
  for (let saleCount = 0; saleCount < 4; saleCount += 1) await press("till-sell");

  await app.restart(`${delivery.formPath}?prefill=1`);

  expect(getQuantityInput()).toHaveDisplayValue("6");
});

test("of two open forms with one edition, only the earlier has a card, with its period", async () => {
  await backOffice.update("return_forms", delivery.form.id, {
    period_start: "2020-03-02",
    period_end: "2020-03-08",
  });
  await backOffice.addReturnForm(delivery.vendor, [delivery.product], {
    deadline: getTestInstant(3),
  });

  await app.signIn(delivery.vendor);

  expect(screen.getByTestId("task-return")).toHaveTextContent(/2 Mar 2020 – 8 Mar 2020/);
});
