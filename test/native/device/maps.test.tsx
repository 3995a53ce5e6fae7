import {
  Camera,
  MapView,
  PointAnnotation,
  setAccessToken,
  setTelemetryEnabled,
  StyleURL,
} from "@rnmapbox/maps";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { MapboxPinMap } from "@/src/device/maps/MapboxPinMap";
import { MapboxRouteMap } from "@/src/device/maps/MapboxRouteMap";
import { setUpMaps } from "@/src/device/maps/set-up-maps";
import { STYLE_TIMEOUT_MS, ThemedMapView } from "@/src/device/maps/ThemedMapView";
import "@/src/i18n";

const mockSetCamera = jest.fn();

jest.mock("@rnmapbox/maps", () => ({
  ...jest.requireActual("@rnmapbox/maps"),
  Camera({ ref }) {
    require("react").useImperativeHandle(ref, () => ({ setCamera: mockSetCamera }));
  },
}));

const KIOSK = { lat: 40.4, lng: -3.7 };

const createPoint = (lng, lat) => ({ geometry: { type: "Point", coordinates: [lng, lat] } });
const getSource = (id) => screen.UNSAFE_getByProps({ id });

/** The map view mounts its children after its first layout. */
function renderMap(element, testID) {
  render(element);
  fireEvent(screen.getByTestId(testID), "layout", { nativeEvent: { layout: {} } });
}

describe("setUpMaps", () => {
  test("turns telemetry off once the token is set", async () => {
    setUpMaps("pk.token");
    expect(setAccessToken).toHaveBeenCalledWith("pk.token");
    expect(setTelemetryEnabled).not.toHaveBeenCalled();

    await setAccessToken.mock.results[0].value;

    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  });

  test.each(["PinMap", "RouteMap"])("%s shows a message without a token", async (name) => {
    const Map = setUpMaps(undefined)[name];

    render(<Map />);

    expect(await screen.findByTestId("map-unavailable")).toBeOnTheScreen();
    expect(setAccessToken).not.toHaveBeenCalled();
  });
});

describe("the map's style", () => {
  const getMapProps = () => screen.UNSAFE_getByType(MapView).props;

  beforeEach(() => {
    jest.useFakeTimers();
    render(<ThemedMapView />);
  });
  afterEach(() => jest.useRealTimers());

  test.each([
    ["fails", () => getMapProps().onMapLoadingError()],
    ["times out", () => jest.advanceTimersByTime(STYLE_TIMEOUT_MS)],
  ])("becomes one without remote sources when the download %s", (_outcome, endDownload) => {
    act(endDownload);

    expect(getMapProps().styleURL).toBeUndefined();
    expect(JSON.parse(getMapProps().styleJSON).sources).toEqual({});
  });

  test("stays when a tile fails after it has loaded", () => {
    act(() => getMapProps().onDidFinishLoadingStyle());
    act(() => getMapProps().onMapLoadingError());
    act(() => jest.advanceTimersByTime(STYLE_TIMEOUT_MS));

    expect(getMapProps()).toMatchObject({ styleURL: StyleURL.Street, styleJSON: undefined });
  });
});

describe("the pin map", () => {
  const onPinChange = jest.fn();
  const createPinMap = (pin) => (
    <MapboxPinMap pin={pin} initialCenter={null} onPinChange={onPinChange} />
  );
  const getPin = () => screen.UNSAFE_getByType(PointAnnotation);

  test("draws a draggable pin, longitude first", () => {
    renderMap(createPinMap(KIOSK), "pin-map");

    expect(getPin().props).toMatchObject({ coordinate: [-3.7, 40.4], draggable: true });
  });

  test("reports the end of a drag and leaves the camera alone", () => {
    renderMap(createPinMap(KIOSK), "pin-map");

    fireEvent(getPin(), "dragEnd", createPoint(-3.6, 40.5));
    screen.rerender(createPinMap({ lat: 40.5, lng: -3.6 }));

    expect(onPinChange).toHaveBeenCalledWith({ lat: 40.5, lng: -3.6 });
    expect(mockSetCamera).not.toHaveBeenCalled();
  });

  test("reports a tap", () => {
    renderMap(createPinMap(null), "pin-map");

    fireEvent(screen.UNSAFE_getByType(MapView), "press", createPoint(2.1, 41.3));

    expect(onPinChange).toHaveBeenCalledWith({ lat: 41.3, lng: 2.1 });
  });

  test("moves the camera to a pin that was set from outside", () => {
    renderMap(createPinMap(null), "pin-map");

    screen.rerender(createPinMap(KIOSK));

    expect(mockSetCamera.mock.calls).toMatchObject([[{ centerCoordinate: [-3.7, 40.4] }]]);
  });

  test("keeps an unset pin at the center without reporting it", () => {
    renderMap(createPinMap(null), "pin-map");

    const { onMapIdle } = screen.UNSAFE_getByType(MapView).props;
    act(() => onMapIdle({ properties: { center: [2.1, 41.3] } }));

    expect(getPin().props.coordinate).toEqual([2.1, 41.3]);
    expect(onPinChange).not.toHaveBeenCalled();
  });
});

describe("the route map", () => {
  const onStopPress = jest.fn();
  const STOPS = [
    { id: "a", label: "1", lat: 40.3, lng: -3.1, state: "delivered" },
    { id: "b", label: "2", lat: 40.1, lng: -3.3, state: "next" },
    { id: "c", label: "3", lat: 40.2, lng: -3.2, state: "pending" },
  ];
  const renderRoute = (stops) =>
    renderMap(<MapboxRouteMap stops={stops} onStopPress={onStopPress} />, "route-map");

  test("joins the stops in the given order", () => {
    renderRoute(STOPS);

    const [line] = getSource("route-path").props.shape.coordinates;
    expect(line).toEqual(STOPS.map(({ lng, lat }) => [lng, lat]));
  });

  test("draws no line for a single stop", () => {
    renderRoute(STOPS.slice(0, 1));

    expect(getSource("route-path").props.shape.coordinates).toEqual([]);
  });

  test("numbers the stops and gives each state a color", () => {
    renderRoute(STOPS);

    const markers = getSource("route-stops").props.shape.features.map((stop) => stop.properties);
    expect(markers.map(({ label }) => label)).toEqual(["1", "2", "3"]);
    expect(new Set(markers.map(({ fill }) => fill)).size).toBe(3);
  });

  test("starts fitted to the stops", () => {
    renderRoute(STOPS);

    expect(screen.UNSAFE_getByType(Camera).props.defaultSettings.bounds).toEqual({
      ne: [expect.closeTo(-3.1), expect.closeTo(40.3)],
      sw: [expect.closeTo(-3.3), expect.closeTo(40.1)],
    });
  });

  test("reports the id of a pressed stop", () => {
    renderRoute(STOPS);
    const source = getSource("route-stops");

    fireEvent(source, "press", { features: [source.props.shape.features[1]] });

    expect(onStopPress).toHaveBeenCalledWith("b");
  });
});
