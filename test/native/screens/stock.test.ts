import { within } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { addStockedStand } from "../../support/scenarios";
import {
  app,
  backOffice,
  getRow,
  getText,
  getTexts,
  network,
  press,
  typeText,
} from "../support/harness";
import { typeSearchText } from "./steps/clock";
import { getRadio } from "./steps/queries";
import { getQuantityInput } from "./steps/returns";

const getStockRow = (title) => getRow("stock-row", title);

let vendor, pos, daily;

beforeEach(async () => {
  ({ vendor, pos, daily } = await addStockedStand(backOffice));
});

test("an edition shows its four figures and the copies left", async () => {
  await backOffice.addDailyLog(pos, daily, { counter_sold: 3, subscription_delivered: 2 });
  await backOffice.insert("returns", {
    vendor_id: vendor.id,
    form_id: (await backOffice.addReturnForm(vendor, [daily])).id,
    lines: [{ product_id: daily.id, qty: 1 }],
    state: "submitted",
  });

  await app.signIn(vendor, "/stock");

  const row = getStockRow("Morning Courier");
  const figures = within(row).getAllByTestId(/^stock-(received|sold|delivered|returned)$/);
  expect(figures.flatMap((figure) => figure.children)).toEqual(["20", "3", "2", "1"]);
  expect(row).toHaveTextContent(/14 left/);
});

test("the filter switches between a point of sale and the whole vendor", async () => {
  const otherPos = await backOffice.addPointOfSale(vendor, { name: "Wharf" });
  await backOffice.addDailyLog(otherPos, daily, { counter_sold: 3 });
  await app.signIn(vendor, "/stock");

  await press(getRadio("Wharf"));
  expect(getStockRow("Morning Courier")).toHaveTextContent(/Mismatch: 3 short/);

  await press(getRadio(/^All/));
  expect(getStockRow("Morning Courier")).toHaveTextContent(/17 left/);
});

test("search finds an edition beyond the loaded pages", async () => {
  const newerProducts = await backOffice.query(
    `INSERT INTO products (distributor_id, title, edition, edition_date, price)
     SELECT $1, 'Title ' || n, 1, $2, 1 FROM generate_series(1, 60) AS n RETURNING id`,
    [vendor.distributor_id, getTestDate()],
  );
  const lines = newerProducts.map(({ id }) => ({ product_id: id, qty: 1 }));
  await backOffice.addOrder(pos, lines);
  await app.signIn(vendor, "/stock");

  await typeSearchText("stock-search", "garden");

  expect(getStockRow("Garden Life")).toHaveTextContent(/8 left/);
});

test("stock includes an unsent sale after an offline restart", async () => {
  await app.signIn(vendor);
  await press("today-stock");
  expect(getStockRow("Garden Life")).toHaveTextContent(/8 left/);
  await press("screen-back");
  await press("today-till");

  await network.enableAirplaneMode();
  await press(getRow("till-sell", "Garden Life"));
  expect(getRow("till-sell", "Garden Life")).toHaveTextContent(/7 left/);
  await app.restart();
  await press("today-stock");

  expect(getStockRow("Garden Life")).toHaveTextContent(/7 left/);
});

test("the copies left exclude those that today's round still needs", async () => {
  await backOffice.addRouteStop(await backOffice.addSubscriber(vendor), Array(5).fill(daily));
  await app.signIn(vendor);

  await press("today-stock");
  expect(getStockRow("Morning Courier")).toHaveTextContent(/15 left.*still needs 5 copies/);

  await press("screen-back");
  await press("today-till");
  expect(getRow("till-sell", "Morning Courier")).toHaveTextContent(/15 left/);
});

test("on Record day, an unsaved delivery of an owed copy does not lower the copies left", async () => {
  await backOffice.addRouteStop(await backOffice.addSubscriber(vendor), Array(5).fill(daily));
  await app.signIn(vendor, "/record-day");

  await press(
    within(getRow("record-row", "Morning Courier")).getByTestId("record-subscription-increase"),
  );

  expect(getRow("record-row", "Morning Courier")).toHaveTextContent(/15 left/);
});

test("sales made offline lower the unsold copies on Today's card and on the return form", async () => {
  await backOffice.addReturnForm(vendor, [daily]);
  await app.signIn(vendor);
  await press("today-till");
  await network.enableAirplaneMode();
  await press(getRow("till-sell", "Morning Courier"));
  await press(getRow("till-sell", "Morning Courier"));

  await press("screen-back");
  expect(getText("task-return")).toMatch(/18 unsold.*€45\.00/);

  await press("task-return");
  expect(getQuantityInput(2)).toHaveDisplayValue("18");
});

describe("adjustments made offline", () => {
  async function adjustCopies(reason, text) {
    await press(`edition-${reason}`);
    await typeText("adjustment-quantity-input", text);
    await press("adjustment-save");
  }

  async function returnToToday() {
    await press("sheet-close");
    await press("screen-back");
  }

  let client;

  beforeEach(async () => {
    await backOffice.addPointOfSale(vendor, { name: "Wharf" });
    await backOffice.addReturnForm(vendor, [daily]);
    client = await app.signIn(vendor);
    await network.enableAirplaneMode();
    await press("today-stock");
    await press(getStockRow("Morning Courier"));
  });

  test("moving 10 copies, ruining 6 and counting the pile makes no sale", async () => {
    await adjustCopies("moved", "10");
    await adjustCopies("damaged", "6");
    await returnToToday();

    await press("today-shelf-count");
    await typeText(
      within(getRow("shelf-row", "Morning Courier")).getByTestId("shelf-row-input"),
      "4",
    );
    await press("shelf-save");
    await network.restore();

    const { body } = await client.get(`/stock?pos_id=${pos.id}&product_ids=${daily.id}`);
    expect(body.items).toMatchObject([{ sold: 0, moved: -10, damaged: 6, to_sell: 4 }]);
  });

  test("moved copies are in the other stand's stock", async () => {
    await adjustCopies("moved", "10");
    await press("sheet-close");

    await press(getRadio("Wharf"));

    expect(getStockRow("Morning Courier")).toHaveTextContent(/10 left.*10 moved in/);
  });

  test("an undone loss stays in the history and restores the stock", async () => {
    await adjustCopies("lost", "3");
    expect(getText("edition-left")).toMatch(/17 left/);

    await press("history-undo");

    expect(getText("edition-left")).toMatch(/20 left/);
    expect(getTexts("history-row")).toEqual([expect.stringMatching(/Lost.*Undone/)]);
  });

  test("a return takes the damaged and moved copies, and not the lost ones", async () => {
    await adjustCopies("damaged", "6");
    await adjustCopies("moved", "5");
    await adjustCopies("lost", "3");

    await returnToToday();

    expect(getText("task-return")).toMatch(/17 unsold/);
  });
});
