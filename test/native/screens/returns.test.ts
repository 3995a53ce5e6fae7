import { screen } from "@testing-library/react-native";
import { addCheckedReturn, createReturnInput } from "../../support/scenarios";
import {
  app,
  backend,
  backOffice,
  getTexts,
  network,
  phone,
  press,
  typeText,
} from "../support/harness";
import { restoreApi } from "./steps/clock";
import { getButton } from "./steps/queries";
import { addVendorWithDelivery, getQuantityInput, submitReturn } from "./steps/returns";

let delivery;

beforeEach(async () => {
  delivery = await addVendorWithDelivery();
});

const openForm = () => app.signIn(delivery.vendor, delivery.formPath);

test("a submitted return moves from the open forms to the vendor's returns", async () => {
  await app.signIn(delivery.vendor, "/returns");
  await press("return-form-row");
  await typeText(getQuantityInput(), "3");
  await submitReturn();
  expect(getTexts("return-state")).toEqual(["Submitted"]);

  await press(getButton("Back"));
  await press(getButton("See your returns"));

  expect(screen.getByTestId("return-row")).toHaveTextContent(/3 copies/);
});

test("a saved draft can be changed and submitted", async () => {
  await openForm();
  await typeText(getQuantityInput(), "3");
  await press(getButton("Save draft"));
  expect(screen.getByTestId("toast")).toHaveTextContent(/Draft saved/);
  expect(await delivery.readReturns()).toMatchObject([{ state: "draft", lines: [{ qty: 3 }] }]);

  await typeText(getQuantityInput(), "4");
  await submitReturn();

  expect(await delivery.readReturns()).toMatchObject([{ state: "submitted", lines: [{ qty: 4 }] }]);
});

test("the form of a submitted return opens as the locked return, with its packing slip", async () => {
  const otherPhone = await backend.signIn(delivery.vendor);
  await otherPhone.post("/returns", createReturnInput(delivery.form, delivery.product, 4));
  await openForm();

  await press(getButton("Packing slip"));

  expect((await phone.readSharedPdf()).text).toContain("Totals 4 €10.00");
  expect(screen.queryByTestId("return-item-input")).not.toBeOnTheScreen();
});

test("a credited return and its credit link to each other", async () => {
  const { vendor, form, product } = delivery;
  const { id } = await backOffice.insert("returns", {
    vendor_id: vendor.id,
    form_id: form.id,
    lines: [{ product_id: product.id, qty: 4 }],
    state: "credited",
  });
  await backOffice.addMovement(vendor, { concept: "Week 1", credit: "7.50", return_id: id });
  await app.signIn(vendor, "/account");

  await press(getButton(/^Week 1/));
  await press(getButton("View the return"));
  expect(getTexts("return-state")).toEqual(["Credited"]);

  await press(getButton(/^Week 1/));
  expect(screen.getByTestId("movement-sheet")).toHaveTextContent(/€7\.50/);
});

test("offline, the figures survive a restart and Submit says why it is disabled", async () => {
  await openForm();
  await typeText(getQuantityInput(), "7");

  await network.enableAirplaneMode();
  await app.restart(delivery.formPath);

  expect(getQuantityInput()).toHaveDisplayValue("7");
  expect(screen.getByTestId("return-submit")).toBeDisabled();
  expect(screen.getByText(/Returns need a connection/)).toBeOnTheScreen();
});

test("a correction after a lost response updates the draft that was saved", async () => {
  await openForm();
  await typeText(getQuantityInput(), "3");
  network.dropResponses();
  await press(getButton("Save draft"));
  expect(screen.getByTestId("save-failure")).toBeOnTheScreen();

  await typeText(getQuantityInput(), "5");
  await restoreApi();
  await submitReturn();

  expect(await delivery.readReturns()).toMatchObject([{ state: "submitted", lines: [{ qty: 5 }] }]);
});

test("a cap that dropped on the server appears under its field, with the figure kept", async () => {
  await openForm();
  await typeText(getQuantityInput(), "10");

  await backOffice.update("order_lines", delivery.order.lines[0].id, { delivered_qty: 8 });
  await submitReturn();

  expect(screen.getByTestId("return-item-error")).toHaveTextContent(/you can return 8 at most/);
  expect(getQuantityInput()).toHaveDisplayValue("10");
});

test("a form that was never opened can be filled in offline", async () => {
  await app.signIn(delivery.vendor);
  await network.enableAirplaneMode();

  await press(getButton("Return 10 unsold copies"));

  expect(getQuantityInput()).toHaveDisplayValue("10");
});

describe("opened from Today's card for a checked return", () => {
  let checkedReturn;

  beforeEach(async () => {
    checkedReturn = await addCheckedReturn(backOffice, delivery, { submitted: 10, counted: 7 });
    await app.signIn(delivery.vendor);
    await press("task-checked-return");
  });

  test("the return shows both counts, the value of the difference and the note", () => {
    expect(screen.getByTestId("return-check")).toHaveTextContent(
      /You sent 10, they counted 7.*−\s€7\.50 at cover price.*Bundle was open/s,
    );
  });

  test("the card is gone afterwards", async () => {
    await press(getButton("Back"));

    expect(screen.queryByTestId("task-checked-return")).not.toBeOnTheScreen();
  });

  test("the vendor can say that the difference is still on the stand", async () => {
    await press("return-keep");

    expect(screen.getByTestId("return-keep")).toBeChecked();
    const sql = "SELECT qty FROM return_shares WHERE return_id = $1";
    expect(await backOffice.query(sql, [checkedReturn.id])).toEqual([{ qty: 7 }]);
  });

  test("Query this sends a message in the return's thread", async () => {
    await press(getButton("Query this"));
    await typeText("message-input", "I packed all ten.");
    await press(getButton("Send reply"));

    const sql = "SELECT thread_type, body FROM messages WHERE thread_id = $1";
    expect(await backOffice.query(sql, [checkedReturn.id])).toEqual([
      { thread_type: "return", body: "I packed all ten." },
    ]);
  });
});

describe("a checked return without a connection", () => {
  let checkedReturn;

  beforeEach(async () => {
    checkedReturn = await addCheckedReturn(backOffice, delivery, { submitted: 10, counted: 7 });
  });

  async function restartOffline(path) {
    await network.enableAirplaneMode();
    await app.restart(path);
  }

  test("opens from Today's card without an earlier visit, and cannot be changed", async () => {
    await app.signIn(delivery.vendor);
    await restartOffline("/");

    await press("task-checked-return");

    expect(screen.getByTestId("return-check")).toHaveTextContent(/You sent 10, they counted 7/);
    expect(screen.getByTestId("return-keep")).toBeDisabled();
  });

  test("shows an unread answer without an earlier visit", async () => {
    const answer = { thread_type: "return", author: "distributor", body: "We counted twice." };
    await backOffice.addMessage(checkedReturn, answer);
    await app.signIn(delivery.vendor);
    await restartOffline("/");

    await press(getButton(/We counted twice/));

    expect(screen.getByTestId("message-bubble")).toHaveTextContent(/We counted twice/);
  });

  test("does not show a thread that was never loaded as empty", async () => {
    const otherPhone = await backend.signIn(delivery.vendor);
    await otherPhone.post(`/returns/${checkedReturn.id}/read-check`, {});
    await app.signIn(delivery.vendor, `/return/${checkedReturn.id}`);
    await network.enableAirplaneMode();

    await press(getButton("Query this"));

    expect(screen.getByText("Some messages may be missing")).toBeOnTheScreen();
  });

  test("keeps a typed query over a restart, and sends it once connected", async () => {
    const path = `/return-query/${checkedReturn.id}`;
    await app.signIn(delivery.vendor);
    await restartOffline(path);
    await typeText("message-input", "I packed all ten.");
    await app.restart(path);
    expect(getButton("Send reply")).toBeDisabled();

    await restoreApi();
    await press(getButton("Send reply"));

    expect(screen.getByTestId("message-bubble")).toHaveTextContent(/I packed all ten/);
  });
});
