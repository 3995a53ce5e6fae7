import { fireEvent, screen, within } from "@testing-library/react-native";
import { Linking } from "react-native";
import { getTestInstant } from "../../support/back-office";
import { addRouteScenario } from "../../support/scenarios";
import { app, backOffice, getRow, getTexts, press } from "../support/harness";
import { getButton } from "./steps/queries";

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
