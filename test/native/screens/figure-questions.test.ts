import { screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { addStockedStand } from "../../support/scenarios";
import {
  app,
  backend,
  backOffice,
  getRow,
  getTexts,
  network,
  press,
  typeText,
} from "../support/harness";
import { advanceDate } from "./steps/clock";
import { getButton, getRecordElement } from "./steps/queries";

const getCounterInput = (title) => getRecordElement(title, "record-counter-input");

let stand;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
});

async function openRecordDay() {
  await app.signIn(stand.vendor);
  await press("today-record-day");
}

async function sellOnOtherPhone(qty) {
  const otherPhone = await backend.signIn(stand.vendor);
  const sale = { pos_id: stand.pos.id, date: getTestDate(), product_id: stand.daily.id, qty };
  await otherPhone.post("/daily-logs/sales", sale);
}

test("a tap on + adds to what another phone sold meanwhile", async () => {
  await openRecordDay();
  await sellOnOtherPhone(5);

  await press(getRecordElement("Morning Courier", "record-counter-increase"));
  await press("record-save");

  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 6 }]);
  expect(getCounterInput("Morning Courier")).toHaveDisplayValue("6");
});

describe("after typing 2 while another phone sells 8", () => {
  beforeEach(async () => {
    await openRecordDay();
    await typeText(getCounterInput("Morning Courier"), "2");
    await sellOnOtherPhone(8);
  });

  test("Today asks after a restart, until the vendor chooses", async () => {
    await press("record-save");
    expect(getRecordElement("Morning Courier", "record-status")).toHaveTextContent("Check");
    await app.restart();
    expect(screen.getByTestId("task-figure-questions")).toHaveTextContent(
      /8 recorded, you typed 2/,
    );

    await press("task-figure-questions");
    await press(getButton("Use 2"));
    await press("screen-back");

    expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 2 }]);
    expect(screen.queryByTestId("task-figure-questions")).not.toBeOnTheScreen();
  });

  test("Save and sell keeps the 8, and either answer keeps the next sale", async () => {
    await press("record-till");
    await press(getButton("Save and sell"));
    await press(getRow("till-sell", "Morning Courier"));
    await app.navigate("/figure-questions");

    expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 9 }]);
    expect([...getTexts("question-keep"), ...getTexts("question-replace")]).toEqual([
      "Keep 9",
      "Use 3",
    ]);
  });

  test("a double tap answers one question", async () => {
    await typeText(getCounterInput("Garden Life"), "1");
    await backOffice.addDailyLog(stand.pos, stand.magazine, { counter_sold: 5 });
    await press("record-save");
    await press("record-questions");

    await press(getButton("Keep 8"));
    await press("question-keep");

    expect(getTexts("question-keep")).toEqual(["Keep 5"]);
  });

  test("a day that has locked can only keep its figure", async () => {
    await press("record-save");
    await press("record-questions");
    await network.enableAirplaneMode();
    await advanceDate(2);

    expect(screen.getByTestId("question-locked")).toBeOnTheScreen();
    expect(screen.queryByTestId("question-replace")).not.toBeOnTheScreen();
  });
});

test("a deleted product's figure is reported, and the other rows are saved", async () => {
  const product = await backOffice.addProduct(stand.vendor, { title: "Puzzle Week" });
  await openRecordDay();
  await typeText(getCounterInput("Puzzle Week"), "4");
  await typeText(getCounterInput("Garden Life"), "3");
  await backOffice.query("DELETE FROM products WHERE id = $1", [product.id]);

  await press("record-save");
  await press("record-questions");

  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 3 }]);
  expect(screen.getByTestId("question-card")).toHaveTextContent(/Puzzle Week.*removed.*Counter 4/);
});
