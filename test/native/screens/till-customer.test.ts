import { screen } from "@testing-library/react-native";
import { CUSTOMER_TIMEOUT_MS } from "@/src/store/till/till-session";
import { getTestDate } from "../../support/back-office";
import { addStockedStand } from "../../support/scenarios";
import {
  app,
  backOffice,
  getRow,
  getText,
  getTexts,
  press,
  settle,
  typeText,
} from "../support/harness";

const DAILY = "Morning Courier";
const MAGAZINE = "Garden Life";

let stand;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
});

const openTill = () => app.signIn(stand.vendor, "/till");
const sellCopy = (title) => press(getRow("till-sell", title));

test("a three-item cash sale takes 4 taps", async () => {
  await openTill();
  const taps = [
    ["till-sell", DAILY],
    ["till-sell", DAILY],
    ["till-sell", MAGAZINE],
    ["till-tender", "€15.00"],
  ];
  const footers = [];

  for (const [testId, text] of taps) {
    await press(getRow(testId, text));
    footers.push(getText("till-customer"));
  }

  expect(footers).toEqual([
    "1 item · €2.50",
    "2 items · €5.00",
    "3 items · €10.90",
    "Change €4.10",
  ]);
  expect((await stand.readLogRows()).map((row) => row.counter_sold).sort()).toEqual([1, 2]);
});

test("the sale after a payment is the next customer's", async () => {
  await openTill();
  await sellCopy(MAGAZINE);
  await press("till-exact");

  await sellCopy(DAILY);

  expect(getText("till-customer")).toBe("1 item · €2.50");
  expect(getText("till-total")).toBe("€8.40");
});

test("a pause clears the customer's total and keeps the sale", async () => {
  await openTill();
  await sellCopy(MAGAZINE);

  await settle(() => jest.advanceTimersByTime(CUSTOMER_TIMEOUT_MS));

  expect(getText("till-customer")).toBe("Next customer");
  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 1 }]);
});

test("undo works after a restart", async () => {
  await openTill();
  await sellCopy(DAILY);
  await sellCopy(DAILY);
  await app.restart("/till");

  await press("till-undo");

  expect(getText("till-customer")).toBe("1 item · €2.50");
  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 1 }]);
});

test("a search lists the edition on the stand first, and clears after a sale", async () => {
  const { title, barcode } = stand.magazine;
  await backOffice.addProduct(stand.vendor, {
    title,
    barcode,
    edition: 2,
    edition_date: getTestDate(27),
    kind: "future",
  });
  await openTill();

  await typeText("till-search", "garden");
  await settle(() => jest.advanceTimersByTime(500));
  expect(getTexts("till-sell")).toEqual([
    expect.stringMatching(/No\. 1 · \d+ \w+.*8 left/),
    expect.stringMatching(/No\. 2 · \d+ \w+/),
  ]);
  await sellCopy("8 left");

  expect(screen.getByTestId("till-search")).toHaveDisplayValue("");
});

test("selling a copy that the round needs warns, and is recorded", async () => {
  const subscriber = await backOffice.addSubscriber(stand.vendor);
  await backOffice.addRouteStop(subscriber, Array(19).fill(stand.daily));
  await openTill();

  await sellCopy(DAILY);
  expect(getTexts("till-warning")).toEqual([]);
  await sellCopy(DAILY);

  expect(getText("till-warning")).toBe("Today’s round needs that copy of Morning Courier.");
  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 2 }]);
});

test("two publications with one title show their descriptions", async () => {
  await backOffice.addProduct(stand.vendor, {
    barcode: "9770317847001",
    description: "Coast edition",
  });
  await openTill();

  expect(getRow("till-sell", "Coast edition")).toHaveTextContent(/Morning Courier/);
  expect(getRow("till-sell", "Daily newspaper")).toHaveTextContent(/Morning Courier.*20 left/);
});

test("a daily's tile sells today's edition while it is still dispatched", async () => {
  const columns = { title: "Sports Daily", barcode: "9770317847001" };
  const previous = await backOffice.addProduct(stand.vendor, {
    ...columns,
    edition_date: getTestDate(-1),
  });
  const current = await backOffice.addProduct(stand.vendor, { ...columns, edition: 2 });
  await backOffice.addOrder(stand.pos, [{ product_id: previous.id, qty: 9 }]);
  await backOffice.addOrder(stand.pos, [{ product_id: current.id, qty: 9 }], {
    state: "dispatched",
  });
  await openTill();

  await sellCopy("Sports Daily");

  expect(await stand.readLogRows()).toMatchObject([{ product_id: current.id }]);
});
