import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import * as SecureStore from "expo-secure-store";
import { Linking } from "react-native";
import { addStockedStand } from "../../support/scenarios";
import {
  advanceTime,
  allowConsoleError,
  app,
  backOffice,
  getRow,
  getText,
  network,
  phone,
  press,
  runPoll,
} from "../support/harness";

let stand;

beforeEach(async () => {
  stand = await addStockedStand(backOffice);
});

/** Marks every response, as a server with a higher `MIN_APP_VERSION` does. */
function requireUpdate() {
  network.interceptApi("/", async ({ forward }) => {
    const response = await forward();
    return { ...response, headers: { ...response.headers, "update-required": "true" } };
  });
}

test("every request reports the app's version", async () => {
  await app.signIn(stand.vendor);

  const versions = network.requests.map(({ headers }) => headers["app-version"]);
  expect(new Set(versions)).toEqual(new Set(["1.1.0"]));
});

describe("an outdated app", () => {
  test("asks for the update and links to it", async () => {
    requireUpdate();
    await app.signIn(stand.vendor);

    await press("update-screen-action");

    expect(screen.getByText("Update Dawnstand")).toBeOnTheScreen();
    expect(Linking.openURL).toHaveBeenCalledWith("https://dawnstand.example/ios");
  });

  test("still sends its outbox", async () => {
    await app.signIn(stand.vendor, "/till");
    network.cutApi();
    await press(getRow("till-sell", "Morning Courier"));
    expect(await stand.readLogRows()).toEqual([]);
    requireUpdate();
    network.holdRequests("/daily-logs");
    await app.restart();
    expect(getText("update-waiting")).toBe("1 change is waiting to be sent");

    requireUpdate();
    await advanceTime(1000);

    expect(await stand.readLogRows()).toMatchObject([{ counter_sold: 1 }]);
    expect(screen.getByTestId("update-screen")).toBeOnTheScreen();
  });

  test("asks for the update also when it cannot parse the response", async () => {
    await app.signIn(stand.vendor);
    allowConsoleError(/Failed to parse a response/);
    network.interceptApi("/", () => ({
      status: 200,
      headers: { "update-required": "true" },
      body: "{}",
    }));

    await runPoll();

    expect(screen.getByTestId("update-screen")).toBeOnTheScreen();
  });

  test("works again once the server no longer asks", async () => {
    requireUpdate();
    await app.signIn(stand.vendor);
    await phone.moveToBackground();
    await network.restore();

    await phone.moveToForeground();

    expect(screen.getByTestId("today-record-day")).toBeOnTheScreen();
  });
});

test("a reinstalled app discards the token that the keychain kept", async () => {
  await app.signIn(stand.vendor);
  await app.kill();
  await AsyncStorage.clear();

  await app.launch();

  expect(screen.getByTestId("sign-in-screen")).toBeOnTheScreen();
  expect(await SecureStore.getItemAsync("session-token")).toBeNull();
});

test.each([
  ["sign-in-privacy", () => app.launch()],
  ["settings-privacy", () => app.signIn(stand.vendor, "/settings")],
])("%s opens the privacy policy", async (testId, openScreen) => {
  await openScreen();

  await press(testId);

  expect(Linking.openURL).toHaveBeenCalledWith("https://dawnstand.example/privacy");
});

test("only a swipe from the edge leaves the sales chart", async () => {
  await app.signIn(stand.vendor, "/sales");

  const nativeScreen = screen.UNSAFE_getAllByType("RNSScreen").at(-1);
  expect(nativeScreen.props.gestureResponseDistance.end).toBe(24);
});
