import { screen, within } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { addStockedStand, MAGAZINE_BARCODE, readFigures } from "../../support/scenarios";
import {
  app,
  backend,
  backOffice,
  getRow,
  getTexts,
  network,
  phone,
  press,
  typeText,
} from "../support/harness";
import { runSearchDebounce, typeSearchText } from "./steps/clock";
import { getButton } from "./steps/queries";

// The stand has received 20 copies of the Morning Courier and 8 of Garden Life.
const DAILY = "Morning Courier";
const MAGAZINE = "Garden Life";

const getRowElement = (title, name) =>
  within(getRow("shelf-row", title)).getByTestId(`shelf-row-${name}`);
const typeCount = (title, text) => typeText(getRowElement(title, "input"), text);

let stand;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
});

const openShelfCount = () => app.signIn(stand.vendor, "/shelf-count");
const receiveDailies = (qty) =>
  backOffice.addOrder(stand.pos, [{ product_id: stand.daily.id, qty }]);
const readSoldCount = async (title) => (await readFigures(backOffice, stand.pos))[title][0];

async function sellOnOtherPhone(qty, fields = {}) {
  const otherPhone = await backend.signIn(stand.vendor);
  const at = new Date(Date.now() - 60_000).toISOString();
  const sale = { pos_id: stand.pos.id, date: getTestDate(), product_id: stand.daily.id, qty, at };
  await otherPhone.post("/daily-logs/sales", { ...sale, ...fields });
}

test("magazines and today's dailies are listed from A to Z", async () => {
  await backOffice.addOrder(stand.pos, [{ product_id: stand.previousDaily.id, qty: 5 }]);
  await openShelfCount();

  expect(getTexts("shelf-row")).toEqual([MAGAZINE, DAILY].map(expect.stringContaining));
  expect(getTexts("shelf-row-expected")).toEqual(["8", "20"]);
});

test("an offline count survives a restart and works out the sales", async () => {
  await app.signIn(stand.vendor);
  await network.enableAirplaneMode();
  await press("today-shelf-count");
  await typeCount(MAGAZINE, "5");
  await press(getRowElement(DAILY, "tick"));

  await app.restart();
  await press("task-unsaved-log");
  expect(getTexts("count-progress")).toEqual(["2 of 2 checked"]);
  expect(getTexts("shelf-change")).toEqual(["Adds 3 sales"]);
  await press("shelf-save");
  await network.restore();

  expect(await readFigures(backOffice, stand.pos)).toEqual({ [MAGAZINE]: [3, 0], [DAILY]: [0, 0] });
});

test("6 sold on another phone and 14 left are 6 sales", async () => {
  await openShelfCount();
  await sellOnOtherPhone(6);

  await typeCount(DAILY, "14");
  await press("shelf-save");

  expect(await readSoldCount(DAILY)).toBe(6);
  expect(screen.queryByTestId("record-questions")).not.toBeOnTheScreen();
});

test("another stand's shortfall does not change the result", async () => {
  await receiveDailies(20);
  const otherStand = await backOffice.addPointOfSale(stand.vendor, { name: "Zoo Gate" });
  await sellOnOtherPhone(15, { pos_id: otherStand.id });
  await openShelfCount();
  expect(getRowElement(DAILY, "expected")).toHaveTextContent("40");

  await typeCount(DAILY, "12");
  await press("shelf-save");

  expect(await readSoldCount(DAILY)).toBe(28);
});

test.each([
  { receivedCount: 131, countedText: "31" },
  { receivedCount: 90, countedText: "0" },
])(
  "of $receivedCount received, 20 sold and 80 owed, a count of $countedText keeps the 20 sales",
  async ({ receivedCount, countedText }) => {
    await receiveDailies(receivedCount - 20);
    await sellOnOtherPhone(20);
    const subscriber = await backOffice.addSubscriber(stand.vendor);
    await backOffice.addRouteStop(subscriber, Array(80).fill(stand.daily));
    await openShelfCount();
    expect(getRowElement(DAILY, "expected")).toHaveTextContent(countedText);

    await typeCount(DAILY, countedText);
    await press("shelf-save");

    expect(await readSoldCount(DAILY)).toBe(20);
    expect(screen.queryByTestId("record-questions")).not.toBeOnTheScreen();
  },
);

test("a sale between counting and saving adds to the count", async () => {
  await openShelfCount();
  // The fake clock must not overtake the server's, which takes a future time as now.
  jest.setSystemTime(Date.now() - 30_000);
  await typeCount(DAILY, "14");

  await press("shelf-till");
  await press(getRow("till-sell", DAILY));
  await press("screen-back");
  await press("shelf-save");

  expect(await readSoldCount(DAILY)).toBe(7);
});

test("after a delivery that the phone had not seen, the vendor says when they counted", async () => {
  await openShelfCount();
  await receiveDailies(10);
  await typeCount(DAILY, "14");
  await press("shelf-save");

  await press("record-questions");
  expect(getButton("I counted before that change: use 6")).toBeOnTheScreen();
  await press(getButton("I counted after that change: use 16"));

  expect(await readSoldCount(DAILY)).toBe(16);
});

test.each([
  ["21", /At most 20 copies can be left/],
  ["3.", /Enter a whole number/],
])("Save leads to the count %s that a search has hidden", async (text, expectedError) => {
  await openShelfCount();
  await typeCount(DAILY, text);
  await typeSearchText("shelf-search", "garden");

  await press("shelf-save");
  await runSearchDebounce();

  expect(getRowElement(DAILY, "error")).toHaveTextContent(expectedError);
  expect(await stand.readLogRows()).toEqual([]);
});

test("a scan shows a row that a search has hidden", async () => {
  await openShelfCount();
  await typeSearchText("shelf-search", "courier");

  await press("shelf-scan");
  await phone.scanBarcode(MAGAZINE_BARCODE);
  await runSearchDebounce();

  expect(getRow("shelf-row", MAGAZINE)).toBeOnTheScreen();
});
