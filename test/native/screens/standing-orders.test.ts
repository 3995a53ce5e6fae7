import { screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { addDailySupply, answerRequests } from "../../support/scenarios/regular-supply";
import {
  advanceTime,
  app,
  backOffice,
  getRows,
  getText,
  network,
  phone,
  press,
  runPoll,
  typeText,
} from "../support/harness";
import { loseResponse } from "./steps/writes";

const SEARCH_DELAY_MS = 400;

let vendor, kiosk, edition;

beforeEach(async () => {
  vendor = await backOffice.addVendor({ discount_percent: 25 });
  kiosk = await backOffice.addPointOfSale(vendor);
  edition = (await addDailySupply(backOffice, vendor, kiosk, { mon: 32, fri: 40 }))();
});

const listWaitingRequests = () =>
  backOffice.query("SELECT * FROM standing_orders_to_confirm WHERE vendor_id = $1", [vendor.id]);

const addRequest = (quantities, columns = {}) =>
  backOffice.insert("standing_orders", {
    vendor_id: vendor.id,
    pos_id: kiosk.id,
    product_id: edition.id,
    from_date: getTestDate(1),
    quantities,
    ...columns,
  });

async function openEditor() {
  await app.signIn(vendor, "/standing-orders");
  await press("standing-order-row");
}

test("Mondays go from 40 to 35 in at most 6 taps from Orders, keystrokes included", async () => {
  await app.signIn(vendor, "/orders");
  const taps = [
    () => press("orders-standing"),
    () => press("standing-order-row"),
    // The tap that focuses the field selects its text, so no keystroke deletes it.
    () =>
      expect(screen.getByTestId("standing-order-mon-input")).toHaveProp("selectTextOnFocus", true),
    () => typeText("standing-order-mon-input", "3"),
    () => typeText("standing-order-mon-input", "35"),
    () => press("standing-order-request"),
  ];

  for (const tap of taps) await tap();

  expect(taps.length).toBeLessThanOrEqual(6);
  expect(await listWaitingRequests()).toMatchObject([
    { quantities: [35, 40, 40, 40, 40, 40, 40], from_date: getTestDate(1) },
  ]);
});

describe("a request", () => {
  beforeEach(async () => {
    await addRequest([35, 40, 40, 40, 40, 40, 40]);
    await app.signIn(vendor, "/standing-orders");
  });

  test("shows beside what is in force while it waits", () => {
    expect(getText("standing-order-row")).toMatch(
      /Mon\W*40.*Waiting for your distributor.*Mondays 40 → 35/,
    );
  });

  test("is in force once it is confirmed", async () => {
    await answerRequests(backOffice, vendor, "confirmed");
    await runPoll();

    expect(getText("standing-order-week")).toMatch(/^Mon\W*35/);
    expect(screen.queryByTestId("standing-order-waiting")).toBeNull();
  });

  test("shows the distributor's reason once it is declined", async () => {
    await answerRequests(backOffice, vendor, "declined", "The minimum is 40.");
    await runPoll();

    expect(getText("standing-order-row")).toMatch(/Mon\W*40.*declined.*The minimum is 40/);
  });
});

describe("the editor", () => {
  beforeEach(openEditor);

  test("requests a start date and a pause", async () => {
    const dates = {
      from: getTestDate(3),
      "pause-from": getTestDate(20),
      "pause-to": getTestDate(30),
    };
    await press("standing-order-pause");
    for (const [field, date] of Object.entries(dates)) {
      await press(`standing-order-${field}`);
      await phone.confirmPicker(date);
    }
    await press("standing-order-request");

    expect(await listWaitingRequests()).toMatchObject([
      { from_date: getTestDate(3), pause_from: getTestDate(20), pause_to: getTestDate(30) },
    ]);
  });

  test("sends nothing while a quantity is invalid", async () => {
    await press("standing-order-mon-decrease");
    await typeText("standing-order-tue-input", "3.5");

    expect(screen.getByTestId("standing-order-request")).toBeDisabled();
  });

  test("asks before discarding a change", async () => {
    await press("standing-order-mon-decrease");
    await press(screen.getByLabelText("Back"));

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("settles a lost response", async () => {
    await press("standing-order-mon-decrease");
    await loseResponse("/standing-orders", () => press("standing-order-request"));
    await network.restore();

    expect(getText("standing-order-row")).toContain("Mondays 40 → 39");
  });

  test("keeps another phone's change of a different weekday", async () => {
    await press("standing-order-mon-decrease");
    await addRequest([40, 30, 40, 40, 40, 40, 40]);
    await press("standing-order-request");

    expect(await listWaitingRequests()).toMatchObject([
      { quantities: [39, 30, 40, 40, 40, 40, 40] },
    ]);
  });

  test("asks about a weekday that both phones changed", async () => {
    await press("standing-order-mon-decrease");
    await addRequest([20, 40, 40, 40, 40, 40, 40]);
    await runPoll();
    await press("standing-order-request");

    expect(getText("conflict")).toMatch(/Mondays.*39.*20/);
  });

  test("asks before another phone's start date delays the change", async () => {
    await press("standing-order-mon-decrease");
    await addRequest([40, 30, 40, 40, 40, 40, 40], { from_date: getTestDate(30) });
    await press("standing-order-request");

    expect(getText("conflict")).toContain("Starts on");
  });
});

test("an edit does not repeat a figure that was declined meanwhile", async () => {
  await addRequest([90, 40, 40, 40, 40, 40, 40]);
  await openEditor();
  await press("standing-order-tue-decrease");
  await answerRequests(backOffice, vendor, "declined");

  await press("standing-order-request");

  expect(await listWaitingRequests()).toMatchObject([{ quantities: [40, 39, 40, 40, 40, 40, 40] }]);
});

test("a magazine from the catalog is requested for the other stand with one quantity", async () => {
  const otherKiosk = await backOffice.addPointOfSale(vendor, { name: "West Pier" });
  await backOffice.addProduct(vendor, { title: "Garden Life" });
  await app.signIn(vendor, "/standing-orders");

  await press(screen.getByText("West Pier"));
  await typeText("standing-orders-search", "garden");
  await advanceTime(SEARCH_DELAY_MS);
  await advanceTime(SEARCH_DELAY_MS);
  await press("standing-order-row");
  await typeText("standing-order-edition-input", "6");
  await press("standing-order-request");

  expect(await listWaitingRequests()).toMatchObject([
    { pos_id: otherKiosk.id, title: "Garden Life", quantities: Array(7).fill(6) },
  ]);
});

test("the list leaves a stand that is closed while it is displayed", async () => {
  await backOffice.addPointOfSale(vendor, { name: "West Pier" });
  await app.signIn(vendor, "/standing-orders");
  expect(getRows("standing-order-row")).toHaveLength(1);

  await backOffice.query("UPDATE points_of_sale SET closed_at = now() WHERE id = $1", [kiosk.id]);
  await runPoll();

  expect(screen.getByText("No regular copies yet")).toBeOnTheScreen();
});

describe("a suggested change", () => {
  test("gives its worth a month and its reason", async () => {
    await app.signIn(vendor, "/suggestions");

    expect(getText(getRows("supply-change-row")[0])).toMatch(
      /Mondays 40 → 35.*About €41.36 a month less billed.*Mondays sold about 32/,
    );
  });

  test("gives copies and no amount when the cost is unknown", async () => {
    await backOffice.update("vendors", vendor.id, { discount_percent: null });
    await app.signIn(vendor, "/suggestions");

    expect(screen.getByText("About 22 fewer copies a month · Cost not known")).toBeOnTheScreen();
  });

  test("is requested with one tap", async () => {
    await app.signIn(vendor, "/suggestions");

    await press(screen.getByLabelText("Request Mondays 40 → 35 of Morning Courier"));

    expect(getText(getRows("supply-change-row")[0])).toContain("Waiting for your distributor");
    expect(await listWaitingRequests()).toMatchObject([
      { quantities: [35, 40, 40, 40, 40, 40, 40] },
    ]);
  });

  test("joins another of the same title that is still being sent", async () => {
    await app.signIn(vendor, "/suggestions");
    network.holdRequests("/standing-orders");

    for (const button of getRows("supply-change-request")) await press(button);
    await network.restore();

    expect(await listWaitingRequests()).toMatchObject([
      { quantities: [35, 40, 40, 40, 47, 40, 40] },
    ]);
  });
});
