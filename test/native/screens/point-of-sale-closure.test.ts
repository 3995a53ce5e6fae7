import { screen, within } from "@testing-library/react-native";
import { addStockedStand } from "../../support/scenarios";
import {
  app,
  backend,
  backOffice,
  getRow,
  getText,
  getTexts,
  network,
  press,
  typeText,
} from "../support/harness";

let stand;
let pier;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
  pier = await backOffice.addPointOfSale(stand.vendor, {
    name: "West Pier",
    address: "40 Pier Road",
  });
});

async function closeFromSecondPhone() {
  const secondPhone = await backend.signIn(stand.vendor);
  await secondPhone.post(`/points-of-sale/${stand.pos.id}/close`);
}

async function readPier() {
  const [row] = await backOffice.query("SELECT * FROM points_of_sale WHERE id = $1", [pier.id]);
  return row;
}

test("a closed point of sale leaves Today and its picker", async () => {
  await app.signIn(stand.vendor, `/points-of-sale/${stand.pos.id}`);

  await press("pos-close");
  await press("confirm-accept");
  await app.restart("/");
  await press("today-point-of-sale");

  expect(getText("today-point-of-sale")).toBe("West Pier");
  expect(getTexts("pos-picker-option")).toEqual([expect.stringContaining("West Pier")]);
});

test("copies cannot be moved to a closed point of sale", async () => {
  await backOffice.addPointOfSale(stand.vendor, { name: "Fair", closed_at: new Date() });
  await app.signIn(stand.vendor, "/stock");

  await press(getRow("stock-row", "Morning Courier"));
  await press("edition-moved");

  const destinations = within(screen.getByLabelText("Move to"));
  expect(destinations.getByRole("radio")).toHaveTextContent(/West Pier/);
});

test("a closed point of sale is reopened from the list", async () => {
  await backOffice.update("points_of_sale", pier.id, { closed_at: new Date() });
  await app.signIn(stand.vendor, "/points-of-sale");

  await press(getRow("pos-row", "Closed on"));
  await press("pos-reopen");
  await press("confirm-accept");

  expect((await readPier()).closed_at).toBeNull();
});

test("a sale that was waiting when its point of sale closed still arrives", async () => {
  await app.signIn(stand.vendor, "/till");
  await network.enableAirplaneMode();
  await press(getRow("till-sell", "Garden Life"));

  await closeFromSecondPhone();
  await network.restore();

  expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 1 }]);
});

test("a duplicate name is saved only after a question", async () => {
  await app.signIn(stand.vendor, `/points-of-sale/${pier.id}`);
  await typeText("pos-name", "station  square");

  await press("pos-save");
  expect(getText("pos-duplicate")).toContain("You already have Station Square");
  expect((await readPier()).name).toBe("West Pier");
  await press("confirm-accept");

  expect((await readPier()).name).toBe("station  square");
});

test('switching "Same every day" on and off keeps the hours', async () => {
  const hours = { mon: { open: "05:00", close: "14:00" }, sat: { open: "07:30", close: "12:15" } };
  await backOffice.update("points_of_sale", pier.id, { hours });
  await app.signIn(stand.vendor, `/points-of-sale/${pier.id}`);

  await press("hours-same-every-day");
  await press("hours-same-every-day");
  await press("pos-save");

  expect(screen.queryByTestId("pos-save")).not.toBeOnTheScreen();
  expect((await readPier()).hours).toMatchObject({ ...hours, sun: null });
});
