import { screen } from "@testing-library/react-native";
import { addRound, readFigures } from "../../support/scenarios";
import {
  app,
  backOffice,
  getRow,
  getRows,
  getText,
  getTexts,
  network,
  press,
  typeText,
} from "../support/harness";

let round;

beforeEach(async () => {
  round = await addRound(backOffice);
  await app.signIn(round.vendor, "/subscribers");
});

const openFirstStop = () => press(getRows("stop-open")[0]);
const toggleFirstStop = () => press(getRows("stop-toggle")[0]);
const readKiosk = () => readFigures(backOffice, round.kiosk);
const readMissedStops = () =>
  backOffice.query("SELECT reason, note FROM missed_stops WHERE vendor_id = $1", [round.vendor.id]);

async function reportLockedDoor() {
  await openFirstStop();
  await press("stop-reason-no_access");
  await press("stop-save");
}

test("a missed door takes three taps, also offline", async () => {
  await network.enableAirplaneMode();

  await reportLockedDoor();
  expect(getTexts("stop-copies")[0]).toBe("Owed: Morning Courier, Sports Daily · No access");

  await network.restore();
  expect(await readMissedStops()).toEqual([{ reason: "no_access", note: null }]);
});

test("a complaint shows the reason and the note of a missed door", async () => {
  await openFirstStop();
  await press("stop-reason-no_access");
  await typeText("stop-note", " New lock ");
  await press("stop-save");
  const complaint = await backOffice.addSubscriberComplaint(round.subscriber, round.sports);

  await app.restart(`/complaint/${complaint.id}`);

  expect(getText("complaint-evidence")).toMatch(/^Not delivered: no access at /);
  expect(screen.getByText("New lock")).toBeOnTheScreen();
});

test("unticking a delivered title corrects the log, also with a reason", async () => {
  await toggleFirstStop();

  await openFirstStop();
  await press(getRow("stop-tick", "Sports Daily"));
  await press("stop-reason-no_copy");
  await press("stop-save");

  expect(getRows("stop-toggle")[0]).toBePartiallyChecked();
  expect(await readKiosk()).toEqual({ "Morning Courier": [0, 1], "Sports Daily": [0, 0] });
});

test("a typed note survives closing the sheet", async () => {
  await openFirstStop();
  await typeText("stop-note", "New lock");

  await press("sheet-close");
  await openFirstStop();

  expect(screen.getByTestId("stop-note")).toHaveDisplayValue("New lock");
});

describe("after a tap with a late title", () => {
  beforeEach(async () => {
    await press("route-open-options");
    await press("round-late");
    await press(getRow("late-title", "Sports Daily"));
    await press("late-done");
    await toggleFirstStop();
  });

  test("Still owed lists only that stop, with the late title", async () => {
    await press("route-filter-owed");

    expect(getTexts("stop-copies")).toEqual(["Owed: Sports Daily · No copy"]);
    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 1] });
  });

  test("a tap on the second trip delivers the late title", async () => {
    await press("route-filter-owed");

    await toggleFirstStop();

    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 1], "Sports Daily": [0, 1] });
  });

  test("an undo on the second trip keeps the first trip's copies", async () => {
    await press("route-filter-owed");
    await toggleFirstStop();

    await toggleFirstStop();

    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 1], "Sports Daily": [0, 0] });
  });

  test("a double tap opens the sheet instead of delivering the late title", async () => {
    await toggleFirstStop();

    expect(getRow("stop-tick", "Sports Daily")).not.toBeChecked();
  });
});

describe("Mark the rest", () => {
  beforeEach(async () => {
    await reportLockedDoor();
    await press("route-open-options");
    await press("round-mark-rest");
  });

  test("marks nothing without a confirmation", async () => {
    await press("confirm-cancel");

    expect(await readKiosk()).toEqual({});
  });

  test("leaves a missed door as it is", async () => {
    await press("confirm-accept");

    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 2] });
  });

  test("can be undone", async () => {
    await press("confirm-accept");

    await press("route-marked-action");

    expect(await readKiosk()).toEqual({ "Morning Courier": [0, 0] });
  });
});
