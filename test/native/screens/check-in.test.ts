import { screen } from "@testing-library/react-native";
import { addVanDelivery } from "../../support/scenarios";
import { app, backOffice, getRow, getText, network, press, typeText } from "../support/harness";

const typeFirstCount = (text) => typeText(screen.getAllByTestId("check-in-row-input")[0], text);

let order, client;

const readCounts = async () =>
  (await client.get(`/orders/${order.id}`)).body.lines.map((line) => line.counted_qty);

/** Returns steps that count the taps that a vendor needs. Focusing a field is one. */
function createTapCounter() {
  const counter = {
    tapCount: 0,
    tap(testId) {
      counter.tapCount += 1;
      return press(testId);
    },
    tapAndType(text) {
      counter.tapCount += 1;
      return typeFirstCount(text);
    },
  };
  return counter;
}

async function openToday(lineCount) {
  const delivery = await addVanDelivery(backOffice, lineCount);
  order = delivery.order;
  client = await app.signIn(delivery.vendor);
}

test("a correct 60-line delivery takes at most 3 taps from Today", async () => {
  await openToday(60);
  const counter = createTapCounter();

  await counter.tap("task-check-in");
  await counter.tap("check-in-finish");

  expect(counter.tapCount).toBeLessThanOrEqual(3);
  expect(await readCounts()).toEqual(Array(60).fill(7));
  expect(screen.queryByTestId("task-check-in")).not.toBeOnTheScreen();
});

test("a short line takes at most 8 taps and one number, complaint sent", async () => {
  await openToday(60);
  const counter = createTapCounter();

  await counter.tap("task-check-in");
  await counter.tapAndType("4");
  await counter.tap("check-in-finish");
  await counter.tap("order-complaint-submit");

  expect(counter.tapCount).toBeLessThanOrEqual(8);
  expect((await client.get("/order-complaints")).body.items).toMatchObject([
    {
      line_ids: [order.lines[0].id],
      text: `Order ${order.number} came 3 copies short. That is €7.50 at cover price.\nTitle 0001, No. 1: received 4 of 7.`,
    },
  ]);
});

test("an order that was never opened is checked in offline", async () => {
  await openToday(2);
  await network.enableAirplaneMode();
  await app.restart();

  await press("task-check-in");
  await typeFirstCount("4");
  await press("check-in-finish");

  expect(screen.queryByTestId("task-check-in")).not.toBeOnTheScreen();
  expect(getText("task-shortage")).toMatch(/came 3 short/);
  await press("today-stock");
  expect(getRow("stock-row", "Title 0001")).toHaveTextContent(/4 left/);
});

test("an invalid count is not finished as right", async () => {
  await openToday(2);
  await press("task-check-in");

  await typeFirstCount("4,5");
  await press("check-in-finish");

  expect(screen.getByTestId("check-in-row-error")).toBeOnTheScreen();
  expect(await readCounts()).toEqual([null, null]);
});

test("a count that differs from another phone's is a question on Today", async () => {
  await openToday(2);
  await press("task-check-in");
  await typeFirstCount("9");
  await client.put(`/orders/${order.id}/check-in`, {
    lines: [{ line_id: order.lines[0].id, counted_qty: 8 }],
  });
  await press("check-in-finish");
  expect(getText("task-figure-questions")).toMatch(/another phone counted 8, you counted 9/);

  await press("task-figure-questions");
  await press("question-replace");

  expect(await readCounts()).toEqual([9, 7]);
});
