import { getStartOfDay } from "@dawnstand/contract";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { getTestDate, getTestInstant, TEST_TIME_ZONE } from "../../support/back-office";
import { addRound, addRouteScenario, readFigures } from "../../support/scenarios";
import {
  advanceTime,
  app,
  backOffice,
  getRow,
  getRows,
  getText,
  getTexts,
  network,
  press,
} from "../support/harness";
import { typeSearchText } from "./steps/clock";
import { getButton } from "./steps/queries";

const MINUTE_MS = 60_000;

const getStopElement = (seq, testId) =>
  within(getRow("stop-row", `${seq} Linden Street`)).getByTestId(testId);

// Mapbox draws the stops from a GeoJSON source, so they are not views.
const getMapSource = () => screen.UNSAFE_getByProps({ id: "route-stops" });
const getMapMarkers = () => getMapSource().props.shape.features;

/** The map view mounts its children after its first layout. */
function emitMapLayout() {
  fireEvent(screen.getByTestId("route-map"), "layout", { nativeEvent: { layout: {} } });
}

async function openRoute(counts, path = "/subscribers") {
  const { vendor } = await addRouteScenario(backOffice, counts);
  await app.signIn(vendor, path);
}

test("a day without stops says that there is no route", async () => {
  await openRoute({ stopCount: 0 });

  expect(screen.getByText("No route for today")).toBeOnTheScreen();
});

test("a stop shows its subscriber, door note and copies", async () => {
  const { vendor, product } = await addRouteScenario(backOffice);
  const subscriber = await backOffice.addSubscriber(vendor, { note: `Ring <b>&'" twice` });
  await backOffice.addRouteStop(subscriber, [product, product]);

  await app.signIn(vendor, "/subscribers");

  for (const text of ["22 Linden Street", "J. Okafor", "2 × Morning Courier", subscriber.note]) {
    expect(screen.getByTestId("stop-row")).toHaveTextContent(text, { exact: false });
  }
});

test("a delivery advances the progress and the next stop", async () => {
  await openRoute({ stopCount: 3 });

  await press(getStopElement(1, "stop-toggle"));

  expect(getTexts("route-progress")).toEqual(["1 of 3 delivered"]);
  expect(getTexts("route-copies")).toEqual(["2 copies in the bag"]);
  expect(getStopElement(2, "stop-next")).toBeOnTheScreen();
});

test("a stop's call button dials the subscriber", async () => {
  await openRoute({ stopCount: 1 });

  await press(getButton("Call Subscriber 1"));

  expect(Linking.openURL).toHaveBeenCalledWith("tel:4185550100");
});

test("a toggle without a point of sale asks for one", async () => {
  const vendor = await backOffice.addVendor();
  const subscriber = await backOffice.addSubscriber(vendor);
  await backOffice.addRouteStop(subscriber, [await backOffice.addProduct(vendor)]);
  await app.signIn(vendor, "/subscribers");

  await press("stop-toggle");

  expect(getTexts("toast")).toEqual(["Add a point of sale to mark deliveries"]);
  expect(screen.getByRole("checkbox")).not.toBeChecked();
});

test("the banners are the delivery news of the last 3 days", async () => {
  const { vendor } = await addRouteScenario(backOffice, { stopCount: 1 });
  await backOffice.addNews(vendor, { topic: "delivery", title: "Mill Road closed" });
  await backOffice.addNews(vendor, { topic: "delivery", published_at: getTestInstant(-4) });
  await backOffice.addNews(vendor, { topic: "product" });

  await app.signIn(vendor, "/subscribers");

  expect(getTexts("route-banner")).toEqual([expect.stringContaining("Mill Road closed")]);
});

test("the packing list counts the copies still to deliver", async () => {
  await openRoute({ stopCount: 5, deliveredCount: 2 });

  await press(getButton("Packing list"));

  expect(getTexts("packing-remaining")).toEqual(["3"]);
  expect(screen.getByTestId("packing-row")).toHaveTextContent(/of 5/);
});

test("the map leaves out a stop without coordinates", async () => {
  const { vendor, subscribers } = await addRouteScenario(backOffice, { stopCount: 3 });
  await backOffice.update("subscribers", subscribers[1].id, { lat: null, lng: null });
  await app.signIn(vendor, "/subscribers");

  await press(getButton("Route map"));
  emitMapLayout();

  expect(getMapMarkers().map((marker) => marker.properties.label)).toEqual(["1", "3"]);
  expect(screen.getByTestId("route-unmapped")).toHaveTextContent(/1 stop has no location/);
});

test("a stop chosen on the map can be marked there", async () => {
  await openRoute({ stopCount: 3 }, "/route-map");
  emitMapLayout();

  fireEvent(getMapSource(), "press", { features: [getMapMarkers()[2]] });
  await press(getStopElement(3, "stop-toggle"));

  expect(getStopElement(3, "stop-sync-status")).toHaveTextContent("Sent");
});

test("a stop delivered earlier shows no sync status", async () => {
  await openRoute({ stopCount: 2, deliveredCount: 1 });

  expect(getStopElement(1, "stop-sync-status")).toHaveTextContent("");
});

test("a double tap says that the delivery was undone", async () => {
  await openRoute({ stopCount: 1 });

  await press("stop-toggle");
  await press("stop-toggle");

  expect(getTexts("stop-sync-status")).toEqual(["Undone"]);
});

test("two editions of one title are told apart by their numbers", async () => {
  const { vendor, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
  const backIssue = await backOffice.addProduct(vendor, { edition: 12 });
  await backOffice.addRouteStop(subscribers[0], [backIssue], { seq: 2 });

  await app.signIn(vendor, "/subscribers");

  expect(getTexts("stop-copies")).toEqual(["Morning Courier No. 1", "Morning Courier No. 12"]);
});

describe("on a round of two stops", () => {
  let round;

  beforeEach(async () => {
    round = await addRound(backOffice);
  });

  const openRound = () => app.signIn(round.vendor, "/subscribers");
  const toggleStop = (index) => press(getRows("stop-toggle")[index]);

  test("the point of sale chosen on the route screen gets the next deliveries", async () => {
    await openRound();
    await press("route-open-options");
    await press(getRow("round-pos-option", "Market Stall"));
    await press("sheet-close");

    await toggleStop(1);

    expect(await readFigures(backOffice, round.stall)).toEqual({ "Morning Courier": [0, 2] });
  });

  test("a search ignores case and accents", async () => {
    await openRound();
    await press("route-search");

    await typeSearchText("route-search-input", " NUNEZ harb");

    expect(getTexts("stop-row")).toEqual([expect.stringContaining("L. Núñez")]);
  });

  test("the route shows who is new, changed or dropped off since last week", async () => {
    const { vendor, neighbour, sports } = round;
    const leaver = await backOffice.addSubscriber(vendor, {
      name: "P. Adeyemi",
      address: "9 Quay",
    });
    await backOffice.addRouteStop(leaver, [sports], { date: getTestDate(-7) });
    await backOffice.addRouteStop(neighbour, [sports], { date: getTestDate(-7) });

    await openRound();

    expect(getTexts("stop-change")).toEqual(["New", "Changed"]);
    expect(screen.getByText("9 Quay · P. Adeyemi")).toBeOnTheScreen();
  });

  test("a stop of yesterday's round can still be marked", async () => {
    await backOffice.addRouteStop(round.neighbour, [round.sports], { date: getTestDate(-1) });
    await openRound();
    await press("route-open-options");
    await press("round-other-day");

    await press("stop-toggle");

    expect(await readFigures(backOffice, round.kiosk)).toEqual({ "Sports Daily": [0, 1] });
  });

  describe("when midnight passes during a round", () => {
    async function setMinutesPastMidnight(minuteCount) {
      const midnight = getStartOfDay(round.nextDate, TEST_TIME_ZONE);
      jest.setSystemTime(midnight.getTime() + minuteCount * MINUTE_MS);
      await advanceTime(1000);
    }

    beforeEach(async () => {
      round.nextDate = getTestDate(1);
      await backOffice.addRouteStop(round.neighbour, [round.sports], { date: round.nextDate });
      await openRound();
      // Online, the server's clock would correct the phone's.
      await network.enableAirplaneMode();
      await setMinutesPastMidnight(-5);
      await toggleStop(0);
      await setMinutesPastMidnight(5);
    });

    test("the round goes on under its date", () => {
      expect(getText("route-progress")).toBe("1 of 2 delivered");
      expect(getText("route-yesterday")).toMatch(/^Yesterday’s round, /);
    });

    test("the new day's round opens after two hours without a tap", async () => {
      await setMinutesPastMidnight(120);

      expect(getText("route-progress")).toBe("0 of 1 delivered");
    });
  });
});
