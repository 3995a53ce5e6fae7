import { screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { addStockedStand, MAGAZINE_BARCODE } from "../../support/scenarios";
import {
  app,
  backOffice,
  getRow,
  getTexts,
  network,
  phone,
  press,
  typeText,
} from "../support/harness";
import { runSearchDebounce, typeSearchText } from "./steps/clock";
import { getRecordElement } from "./steps/queries";

const getCounterInput = (title) => getRecordElement(title, "record-counter-input");

let stand;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
});

const openRecordDay = () => app.signIn(stand.vendor, "/record-day");

test("typed figures change the copies left and the total before they are saved", async () => {
  await openRecordDay();

  await typeText(getCounterInput("Morning Courier"), "5");
  await press(getRecordElement("Morning Courier", "record-subscription-increase"));

  expect(getRow("record-row", "Morning Courier")).toHaveTextContent(/14 left/);
  expect(getTexts("record-total")).toEqual(["€12.50"]);
});

test.each(["0,25", "1.000", "-1"])("the quantity %s cannot be saved", async (text) => {
  await backOffice.addDailyLog(stand.pos, stand.daily, { counter_sold: 4 });
  await openRecordDay();
  await press(getRecordElement("Morning Courier", "record-subscription-increase"));

  for (let length = 1; length <= text.length; length++) {
    await typeText(getCounterInput("Morning Courier"), text.slice(0, length));
  }

  expect(getTexts("record-counter-error")).toEqual(["Enter a whole number"]);
  expect(getTexts("record-total")).toEqual(["€10.00"]);
  await press("record-save");
  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 4, subscription_delivered: 0 }]);
});

test("Save leads to invalid text that a search has hidden", async () => {
  await openRecordDay();
  await typeText(getCounterInput("Morning Courier"), "25.");
  await typeSearchText("record-search", "garden");
  await typeText(getCounterInput("Garden Life"), "3");

  await press("record-save");
  await runSearchDebounce();

  expect(getCounterInput("Morning Courier")).toHaveDisplayValue("25.");
  expect(getTexts("record-counter-error")).toEqual(["Enter a whole number"]);
  expect(await stand.readLogRows()).toEqual([]);
});

test("saving counter sales keeps the deliveries logged meanwhile", async () => {
  await openRecordDay();
  await typeText(getCounterInput("Morning Courier"), "5");

  await backOffice.addDailyLog(stand.pos, stand.daily, { subscription_delivered: 7 });
  await press("record-save");

  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 5, subscription_delivered: 7 }]);
});

test("selling more than the stock shows a mismatch and still saves", async () => {
  await openRecordDay();

  await typeText(getCounterInput("Garden Life"), "10");
  await press("record-save");

  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 10 }]);
  expect(getRow("record-row", "Garden Life")).toHaveTextContent(/Mismatch: 2 short/);
});

test("yesterday's figures can be changed", async () => {
  await openRecordDay();

  await press("record-date-yesterday");
  await press(getRecordElement("Garden Life", "record-counter-increase"));
  await press("record-save");

  expect(await stand.readLogRows()).toMatchObject([{ date: getTestDate(-1), counter_sold: 1 }]);
});

test("an earlier day is read-only", async () => {
  const date = getTestDate(-2);
  await backOffice.addDailyLog(stand.pos, stand.magazine, { date, counter_sold: 3 });
  await openRecordDay();

  await press("record-date-earlier");
  await phone.confirmPicker(date);

  expect(screen.getByTestId("record-locked")).toHaveTextContent(/This day is closed/);
  expect(getTexts("record-total")).toEqual(["€17.70"]);
  expect(getCounterInput("Garden Life")).toHaveProp("readOnly", true);
  expect(screen.queryByTestId("record-save")).not.toBeOnTheScreen();
});

test("search finds an edition that is not listed", async () => {
  const edition = { title: "La Nación", kind: "replacement" };
  const backIssue = await backOffice.addProduct(stand.vendor, edition);
  await openRecordDay();

  await typeSearchText("record-search", "nacion");
  await press(getRecordElement("La Nación", "record-counter-increase"));
  await press("record-save");

  expect(await stand.readLogRows()).toMatchObject([{ product_id: backIssue.id, counter_sold: 1 }]);
});

test("a scan finds its row offline", async () => {
  await openRecordDay();
  await network.enableAirplaneMode();

  await press("record-scan");
  await phone.scanBarcode(MAGAZINE_BARCODE);

  expect(getTexts("record-row")).toEqual([expect.stringContaining("Garden Life")]);
});

test("a search result keeps its position when it gains a figure", async () => {
  for (const edition of [1, 2]) {
    await backOffice.addProduct(stand.vendor, {
      title: "Puzzle Week",
      kind: "replacement",
      edition,
      edition_date: getTestDate(edition * 7 - 30),
    });
  }
  await openRecordDay();
  await typeSearchText("record-search", "puzzle");

  await press(getRecordElement("No. 1", "record-counter-increase"));

  expect(getCounterInput("No. 1")).toHaveDisplayValue("1");
  expect(getTexts("record-row")).toEqual(["No. 2", "No. 1"].map(expect.stringContaining));
});

test("yesterday can be recorded offline without having been opened", async () => {
  await openRecordDay();
  await network.enableAirplaneMode();

  await press("record-date-yesterday");
  await press(getRecordElement("Garden Life", "record-counter-increase"));
  await press("record-save");

  expect(getRecordElement("Garden Life", "record-status")).toHaveTextContent("Waiting");
  expect(getRow("record-row", "Garden Life")).toHaveTextContent(/7 left/);
});

test("a figure recorded earlier shows no sync status", async () => {
  await backOffice.addDailyLog(stand.pos, stand.daily, { counter_sold: 5 });

  await openRecordDay();

  expect(getCounterInput("Morning Courier")).toHaveDisplayValue("5");
  expect(screen.queryByTestId("record-status")).not.toBeOnTheScreen();
});
