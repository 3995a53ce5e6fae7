import { screen } from "@testing-library/react-native";
import { getTestInstant } from "../../support/back-office.ts";
import { createCatalog } from "../../support/scenarios.ts";
import {
  app,
  backOffice,
  getRow,
  getText,
  getTexts,
  network,
  press,
  runPoll,
  typeText,
} from "../support/harness";
import { loseResponse } from "./steps/writes";

let vendor;
let addOrder;

beforeEach(async () => {
  ({ vendor, addOrder } = await createCatalog(backOffice));
});

async function fillForm(text: string) {
  await app.signIn(vendor, `/order-complaints/new?order_id=${(await addOrder()).id}`);
  await typeText("order-complaint-text", text);
}

test("a shortage link fills in the form from the short lines", async () => {
  await app.signIn(vendor, `/order-complaints/new?order_id=${(await addOrder()).id}&shortage=1`);

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Garden Life/);
  expect(screen.getByTestId("order-complaint-text")).toHaveDisplayValue(/received 7 of 10/);
});

test("a shortage claim is filled in when the cached order predates the delivery", async () => {
  const order = await addOrder({ state: "dispatched" });
  await app.signIn(vendor);
  await press("tab-orders");
  await press("order-row");
  expect(getText("order-state")).toBe("Dispatched");
  await backOffice.update("order_lines", order.lines[0].id, { delivered_qty: 15 });
  await backOffice.update("orders", order.id, { state: "delivered" });
  network.holdRequests(`/orders/${order.id}`);
  await runPoll();

  await press("tab-today");
  await press("task-shortage");
  await network.restore();
  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Morning Courier/);
  await press("order-complaint-submit");

  expect(getText("message-bubble")).toContain("received 15 of 20");
});

test.each([
  ["Complaints are for dispatched or delivered orders", { state: "accepted" }],
  ["The 7 days to complain about this delivery have passed", { delivered_at: getTestInstant(-8) }],
])("the disabled button says: %s", async (reason, columns) => {
  await app.signIn(vendor, `/order/${(await addOrder(columns)).id}`);

  expect(screen.getByTestId("order-file-complaint")).toBeDisabled();
  expect(getText("order-actions-hint")).toBe(reason);
});

test("a blank text shows its error", async () => {
  await fillForm(" ");

  await press("order-complaint-submit");

  expect(getText("order-complaint-text-error")).toBe("Fill this in");
});

test("leaving with typed text asks first", async () => {
  await fillForm("Wet bundle.");

  await press(screen.getByLabelText("Back"));
  await press(screen.getByRole("button", { name: "Keep editing" }));

  expect(screen.getByTestId("order-complaint-text")).toHaveDisplayValue("Wet bundle.");
});

test("a half-written complaint survives a restart", async () => {
  const url = `/order-complaints/new?order_id=${(await addOrder()).id}`;
  await app.signIn(vendor, url);
  await press(getRow("order-complaint-line", "Garden Life"));
  await typeText("order-complaint-text", "Wet bun");

  await app.restart(url);

  expect(screen.getByRole("checkbox", { checked: true })).toHaveTextContent(/Garden Life/);
  expect(screen.getByTestId("order-complaint-text")).toHaveDisplayValue("Wet bun");
});

test("a correction after a lost response moves to the reply box", async () => {
  await fillForm("Wet bundle.");
  await loseResponse("/order-complaints", () => press("order-complaint-submit"));

  await typeText("order-complaint-text", "Two wet bundles.");
  await network.restore();

  expect(getText("message-bubble")).toContain("Wet bundle.");
  expect(screen.getByTestId("message-input")).toHaveDisplayValue("Two wet bundles.");
});

test("the list opens a thread that continues from the complaint's text", async () => {
  const complaint = await backOffice.insert("order_complaints", {
    order_id: (await addOrder()).id,
    reason: "damaged",
    text: "Wet bundle.",
    state: "in_review",
  });
  await backOffice.addMessage(complaint, { body: "How many copies?" });
  await app.signIn(vendor, "/orders");
  await press("orders-complaints");
  await press("order-complaint-row");
  expect(getText("order-complaint-state")).toBe("In review");

  await typeText("message-input", "All ten.");
  await press("message-send");

  expect(getTexts("message-bubble")).toEqual([
    expect.stringContaining("Wet bundle."),
    expect.stringContaining("How many copies?"),
    expect.stringContaining("All ten."),
  ]);
});
