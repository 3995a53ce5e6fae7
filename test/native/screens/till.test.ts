import { act, fireEvent, screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { addStockedStand, DAILY_BARCODE, MAGAZINE_BARCODE } from "../../support/scenarios";
import {
  app,
  backend,
  backOffice,
  getRow,
  getTexts,
  network,
  phone,
  press,
  settle,
} from "../support/harness";

const OTHER_BARCODE = "4006381333931";

const getTile = (title) => getRow("till-sell", title);

let stand;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
});

const openTill = () => app.signIn(stand.vendor, "/till");

async function sellCopies(title, copyCount = 1) {
  for (let index = 0; index < copyCount; index++) await press(getTile(title));
}

test("each tap sells one copy", async () => {
  await openTill();

  await sellCopies("Morning Courier", 3);

  expect(getTile("Morning Courier")).toHaveTextContent(/17 left/);
  expect(getTexts("till-total")).toEqual(["€7.50"]);
  expect(await stand.readLogRows()).toMatchObject([
    { product_id: stand.daily.id, counter_sold: 3 },
  ]);
});

test("undo takes sales back, the latest first", async () => {
  await openTill();
  await sellCopies("Morning Courier");
  await sellCopies("Garden Life");
  expect(getTexts("till-last-sale")).toEqual(["+1 Garden Life"]);

  await press("till-undo");
  expect(getTexts("till-total")).toEqual(["€2.50"]);
  await press("till-undo");

  expect(getTexts("till-total")).toEqual(["€0.00"]);
  expect(screen.getByTestId("till-undo")).toBeDisabled();
});

test("an undo tapped before the latest sale is displayed takes back that sale", async () => {
  await openTill();
  await sellCopies("Morning Courier");

  // One act scope defers rendering until both taps are handled.
  act(() => {
    fireEvent.press(getTile("Garden Life"));
    fireEvent.press(screen.getByTestId("till-undo"));
  });
  await settle();

  expect(await stand.readLogRows()).toEqual(
    expect.arrayContaining([
      expect.objectContaining({ product_id: stand.daily.id, counter_sold: 1 }),
      expect.objectContaining({ product_id: stand.magazine.id, counter_sold: 0 }),
    ]),
  );
});

test("offline sales add up with a second phone's", async () => {
  const secondPhone = await backend.signIn(stand.vendor);
  await openTill();
  await network.enableAirplaneMode();

  await sellCopies("Morning Courier", 2);
  expect(getTexts("till-status")).toEqual(["Waiting"]);
  await secondPhone.post("/daily-logs/sales", {
    pos_id: stand.pos.id,
    date: getTestDate(),
    product_id: stand.daily.id,
    qty: 5,
  });
  await network.restore();

  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 7 }]);
  expect(getTile("Morning Courier")).toHaveTextContent(/13 left/);
});

test("the scanner stays open and sells each code once", async () => {
  await openTill();
  await press("till-scan");

  await phone.scanBarcode(DAILY_BARCODE);
  expect(getTexts("till-last-sale")).toEqual(["+1 Morning Courier"]);
  await phone.scanBarcode(MAGAZINE_BARCODE);
  expect(getTexts("till-last-sale")).toEqual(["+1 Garden Life"]);

  expect(getTexts("till-total")).toEqual(["€8.40"]);
});

test("a scanned edition without a tile is found in the catalog", async () => {
  const edition = { title: "Puzzle Week", kind: "replacement", barcode: OTHER_BARCODE };
  const backIssue = await backOffice.addProduct(stand.vendor, edition);
  await openTill();

  await press("till-scan");
  await phone.scanBarcode(OTHER_BARCODE);

  expect(await stand.readLogRows()).toMatchObject([{ product_id: backIssue.id, counter_sold: 1 }]);
});

test("an unknown code sells nothing", async () => {
  await openTill();

  await press("till-scan");
  await phone.scanBarcode(OTHER_BARCODE);

  expect(getTexts("till-failure")).toEqual(["No product for this code"]);
  expect(getTexts("till-total")).toEqual(["€0.00"]);
});
