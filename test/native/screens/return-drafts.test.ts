import { screen } from "@testing-library/react-native";
import { getTestInstant } from "../../support/back-office";
import { addSecondStand, createReturnInput } from "../../support/scenarios";
import { app, backend, backOffice, getTexts, network, press, typeText } from "../support/harness";
import { restoreApi } from "./steps/clock";
import { getButton } from "./steps/queries";
import {
  addOlderEditions,
  addVendorWithDelivery,
  getQuantityInput,
  submitReturn,
} from "./steps/returns";

let delivery;

beforeEach(async () => {
  delivery = await addVendorWithDelivery();
});

const openForm = () => app.signIn(delivery.vendor, delivery.formPath);

async function saveOnOtherPhone(product, qty, { submit = false } = {}) {
  const otherPhone = await backend.signIn(delivery.vendor);
  await otherPhone.post("/returns", createReturnInput(delivery.form, product, qty, { submit }));
}

test("two phones' counts of different editions are both saved", async () => {
  const [olderEdition] = await addOlderEditions(delivery, 1);
  await openForm();
  await typeText(getQuantityInput(), "3");
  await saveOnOtherPhone(olderEdition, 5);

  await press(getButton("Save draft"));

  expect(await delivery.readReturns()).toMatchObject([{ lines: [{ qty: 3 }, { qty: 5 }] }]);
});

test("two phones' counts of one edition are a question, also after a refetch", async () => {
  await openForm();
  await typeText(getQuantityInput(), "3");
  await saveOnOtherPhone(delivery.product, 5);
  await app.restart(delivery.formPath);

  await press(getButton("Save draft"));

  expect(screen.getByTestId("conflict-sheet")).toHaveTextContent(/3 copies.*5 copies/s);
  expect(await delivery.readReturns()).toMatchObject([{ lines: [{ qty: 5 }] }]);
});

test("a submit whose response is lost is shown as submitted", async () => {
  await openForm();
  await typeText(getQuantityInput(), "3");
  network.dropResponses();
  await submitReturn();
  expect(screen.getByText(/Not confirmed yet/)).toBeOnTheScreen();

  await restoreApi();

  expect(getTexts("return-state")).toEqual(["Submitted"]);
});

test("a submit that is confirmed during a slow save follows it", async () => {
  await openForm();
  await typeText(getQuantityInput(), "3");
  network.holdRequests("/returns");
  await press(getButton("Save draft"));
  await submitReturn();

  await network.restore();

  expect(await delivery.readReturns()).toMatchObject([{ state: "submitted", lines: [{ qty: 3 }] }]);
});

test("a count that another phone's submit left out is reported", async () => {
  await openForm();
  await typeText(getQuantityInput(), "3");
  await saveOnOtherPhone(delivery.product, 5, { submit: true });

  await press(getButton("Save draft"));

  expect(screen.getByTestId("return-unsent")).toHaveTextContent(/without 1 figure/);
  expect(screen.getByTestId("return-unsent-row")).toHaveTextContent(
    /Morning Courier · No\. 1.*3 entered, 5 submitted/,
  );
});

test("each stand's count goes into one return and leaves that stand", async () => {
  const secondStand = await addSecondStand(backOffice, delivery, 6);
  await openForm();
  await typeText(getQuantityInput(), "2");
  await press(`return-stand-${secondStand.id}`);
  await press(screen.getByLabelText("Morning Courier, No. 1: 6 expected"));

  await submitReturn();

  expect(await delivery.readReturns()).toMatchObject([{ lines: [{ qty: 8 }] }]);
  const sql = "SELECT qty FROM return_shares WHERE pos_id = $1";
  expect(await backOffice.query(sql, [secondStand.id])).toEqual([{ qty: 6 }]);
});

test("a missed draft is marked so and can be deleted", async () => {
  await saveOnOtherPhone(delivery.product, 5);
  await backOffice.update("return_forms", delivery.form.id, { deadline: getTestInstant(-1) });
  await app.signIn(delivery.vendor, "/returns");
  await press("returns-section-returns");
  expect(screen.getByTestId("return-row")).toHaveTextContent(/Missed/);

  await press("return-row");
  await press("return-delete");
  await press("confirm-accept");

  expect(await delivery.readReturns()).toEqual([]);
  expect(getQuantityInput()).toHaveDisplayValue("");
});
