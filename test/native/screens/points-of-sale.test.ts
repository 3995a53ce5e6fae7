import { PointAnnotation } from "@rnmapbox/maps";
import { fireEvent, screen } from "@testing-library/react-native";
import { Keyboard, ScrollView } from "react-native";
import {
  app,
  backOffice,
  getRow,
  getText,
  getTexts,
  getVisibleByType,
  network,
  phone,
  press,
  settle,
  typeText,
} from "../support/harness";
import { loseResponse } from "./steps/writes";

let vendor;

beforeEach(async () => {
  vendor = await backOffice.addVendor();
});

const readPointsOfSale = () =>
  backOffice.query("SELECT * FROM points_of_sale WHERE vendor_id = $1", [vendor.id]);

async function fillContactFields(name = "Harbour Kiosk") {
  await typeText("pos-name", name);
  await typeText("pos-address", "3 Harbour Lane");
  await typeText("pos-phone", "(011) 4555-0100");
}

function dragPin({ lat, lng } = { lat: 40.5, lng: -3.5 }) {
  // Mapbox mounts a map's children after its first layout.
  const layout = { x: 0, y: 0, width: 358, height: 240 };
  fireEvent(screen.getByTestId("pin-map"), "layout", { nativeEvent: { layout } });
  const { onDragEnd } = getVisibleByType(PointAnnotation).props;
  return settle(() => onDragEnd({ geometry: { coordinates: [lng, lat] } }));
}

async function saveForm() {
  await press("pos-save");
  expect(screen.queryByTestId("pos-save")).not.toBeOnTheScreen();
}

describe("a new point of sale", () => {
  beforeEach(async () => {
    await app.signIn(vendor, "/points-of-sale");
    await press(screen.getByRole("button", { name: "Add a point of sale" }));
  });

  test("shows each error under its field", async () => {
    await typeText("pos-email", "kiosk");
    await press("pos-save");

    expect(getText("pos-name-error")).toBe("Use 2 to 80 characters");
    expect(getText("pos-address-error")).toBe("Fill this in");
    expect(getText("pos-phone-error")).toContain("7 to 15 digits");
    expect(getText("pos-email-error")).toContain("valid e-mail");
  });

  test("is not saved without a pin", async () => {
    await fillContactFields();
    await press("pos-save");

    expect(screen.getByText("Place the pin on the map")).toBeOnTheScreen();
    expect(await readPointsOfSale()).toEqual([]);
  });

  test("closes the keyboard and scrolls to the map when the pin is missing", async () => {
    const layout = { x: 0, y: 420, width: 358, height: 300 };
    fireEvent(screen.getByTestId("pos-use-location"), "layout", { nativeEvent: { layout } });
    await fillContactFields();

    await press("pos-save");

    expect(Keyboard.dismiss).toHaveBeenCalled();
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 420, animated: false });
  });

  test("takes its pin from the phone's location", async () => {
    await phone.setLocation(-34.6037, -58.3816);
    await fillContactFields();

    await press("pos-use-location");
    expect(getText("pos-pin-caption")).toContain("-34.60370, -58.38160");
    await saveForm();

    expect(await readPointsOfSale()).toMatchObject([{ lat: -34.6037, lng: -58.3816 }]);
  });

  test("takes a dragged pin when location is denied", async () => {
    await press("pos-use-location");
    expect(screen.getByText("Location off – drag the pin")).toBeOnTheScreen();

    await dragPin();

    expect(getText("pos-pin-caption")).toContain("Pin at");
  });

  test("keeps the input after a failed save, and retries", async () => {
    await fillContactFields();
    await dragPin();
    network.cutApi("/points-of-sale");
    await press("pos-save");
    expect(screen.getByTestId("save-failure")).toBeOnTheScreen();

    await network.restore();
    await press("save-failure-action");

    expect(getText("pos-row")).toContain("Harbour Kiosk");
  });

  test("is updated, not duplicated, by a correction after a lost response", async () => {
    await fillContactFields("Harbor Kiosk");
    await dragPin();
    await loseResponse("/points-of-sale", () => press("pos-save"));

    await typeText("pos-name", "Harbour Kiosk");
    await network.restore();
    await saveForm();

    expect(await readPointsOfSale()).toMatchObject([{ name: "Harbour Kiosk" }]);
  });

  test("leaves another tab's screen open when a slow save ends", async () => {
    await fillContactFields();
    await dragPin();
    network.holdRequests("/points-of-sale");
    await press("pos-save");
    await press("tab-more");
    await press("more-settings");

    await network.restore();

    expect(screen.getByTestId("toast")).toBeOnTheScreen();
    expect(screen.getByTestId("settings-sign-out")).toBeOnTheScreen();
  });

  test("leaves without asking when nothing was entered", async () => {
    expect(screen.getByTestId("pos-name")).toBeOnTheScreen();

    await press(screen.getByLabelText("Back"));

    expect(screen.queryByTestId("pos-name")).not.toBeOnTheScreen();
  });

  test("asks before discarding input", async () => {
    await fillContactFields();

    await press(screen.getByLabelText("Back"));
    await press(screen.getByRole("button", { name: "Keep editing" }));

    expect(screen.getByTestId("pos-name")).toHaveDisplayValue("Harbour Kiosk");
  });
});

describe("an existing point of sale", () => {
  let pointOfSale;

  beforeEach(async () => {
    pointOfSale = await backOffice.addPointOfSale(vendor);
    await app.signIn(vendor, "/points-of-sale");
    await press("pos-row");
  });

  test("moves with its pin", async () => {
    await dragPin({ lat: 40.42, lng: -3.7 });
    await saveForm();

    expect(await readPointsOfSale()).toMatchObject([{ lat: 40.42, lng: -3.7 }]);
  });

  test("takes different hours for each day", async () => {
    await press(screen.getByRole("switch", { name: "Same every day" }));
    await press(screen.getByRole("checkbox", { name: "Open on Sunday" }));
    await press("hours-sat-close");
    await phone.confirmPicker("00:00");
    await saveForm();

    const [{ hours }] = await readPointsOfSale();
    expect(hours).toEqual({
      ...pointOfSale.hours,
      sat: { open: "05:00", close: "24:00" },
      sun: null,
    });
    expect(getText("pos-row")).toContain("Mon–Fri05:00–14:00Sat05:00–24:00SunClosed");
  });

  test("applies one change of hours to every day", async () => {
    await press("hours-every-day-open");
    await phone.confirmPicker("04:30");
    await saveForm();

    expect(getText("pos-row")).toContain("Every day04:30–14:00");
  });

  test("keeps another field and another weekday that were changed elsewhere", async () => {
    await typeText("pos-name", "Harbour Kiosk");
    await press(screen.getByRole("switch", { name: "Same every day" }));
    await press(screen.getByRole("checkbox", { name: "Open on Sunday" }));
    const hours = { ...pointOfSale.hours, mon: null };
    await backOffice.update("points_of_sale", pointOfSale.id, { address: "9 Mill Road", hours });

    await saveForm();

    expect(await readPointsOfSale()).toMatchObject([
      { name: "Harbour Kiosk", address: "9 Mill Road", hours: { ...hours, sun: null } },
    ]);
  });

  test("asks about a field that both sides changed, also after a refresh", async () => {
    await network.enableAirplaneMode();
    await typeText("pos-name", "Harbour Kiosk");
    await typeText("pos-address", "9 Mill Road");
    await backOffice.update("points_of_sale", pointOfSale.id, { name: "Pier Kiosk" });
    await network.restore();

    await press("pos-save");
    expect(getText("conflict")).toMatch(/Name.*Harbour Kiosk.*Pier Kiosk/);
    await press("conflict-theirs");
    await press("conflict-confirm");

    expect(await readPointsOfSale()).toMatchObject([
      { name: "Pier Kiosk", address: "9 Mill Road" },
    ]);
  });

  test("still asks before discarding input that a refresh was merged with", async () => {
    await network.enableAirplaneMode();
    await typeText("pos-name", "Harbour Kiosk");
    await backOffice.update("points_of_sale", pointOfSale.id, { address: "9 Mill Road" });
    await network.restore();

    await press(screen.getByLabelText("Back"));

    expect(screen.getByText("Leave without saving?")).toBeOnTheScreen();
  });

  test("merges a change from elsewhere with what was typed offline", async () => {
    await network.enableAirplaneMode();
    expect(screen.getByTestId("pos-save")).toBeDisabled();
    await typeText("pos-name", "Harbour Kiosk");
    await backOffice.update("points_of_sale", pointOfSale.id, { address: "9 Mill Road" });

    await network.restore();
    expect(screen.getByTestId("pos-address")).toHaveDisplayValue("9 Mill Road");
    await saveForm();

    expect(await readPointsOfSale()).toMatchObject([
      { name: "Harbour Kiosk", address: "9 Mill Road" },
    ]);
  });
});

test("adding a point of sale that sorts first keeps the selection", async () => {
  await backOffice.addPointOfSale(vendor, { name: "Station Square" });
  await app.signIn(vendor, "/points-of-sale");

  await press("pos-add");
  await fillContactFields("Airport");
  await dragPin();
  await saveForm();

  expect(getTexts("pos-row")).toHaveLength(2);
  expect(getText(getRow("pos-row", "Selected"))).toContain("Station Square");
});
