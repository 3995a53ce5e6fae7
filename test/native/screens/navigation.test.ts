import { screen } from "@testing-library/react-native";
import { MORE_GROUPS } from "@/src/components/settings/more-links";
import { launchApp } from "@/src/launch/launch-app";
import { addFullScenario } from "../../support/scenarios";
import { SCREENS } from "../../support/screens";
import { allowConsoleError, app, backOffice, press } from "../support/harness";
import { getButton, getHeading } from "./steps/queries";

async function launchAt(path) {
  await app.signIn(await backOffice.addVendor(), path);
}

function expectTodayScreen() {
  expect(screen.getByTestId("tab-today")).toBeSelected();
  expect(screen.getByTestId("today-first-steps")).toBeOnTheScreen();
}

test("every row of More opens its screen in that tab, and Back returns", async () => {
  const { vendor } = await addFullScenario(backOffice);
  await app.signIn(vendor, "/more");

  for (const { href } of MORE_GROUPS.flatMap((group) => [...group.links])) {
    const { taps = [], testId } = SCREENS[href];
    const initialTestId = taps[0] ?? testId;
    await press(`more-${href.slice(1)}`);
    expect(screen.getAllByTestId(initialTestId)[0]).toBeOnTheScreen();
    expect(screen.getByTestId("tab-more")).toBeSelected();
    await press("screen-back");
    expect(getHeading("More")).toBeOnTheScreen();
  }
});

test("a tab keeps its stack while another tab is used", async () => {
  await launchAt("/more");
  await press("more-settings");

  await press("tab-orders");
  expect(getHeading("Orders")).toBeOnTheScreen();
  await press("tab-more");

  expect(getHeading("Settings")).toBeOnTheScreen();
});

test("pressing the selected tab returns to its first screen", async () => {
  await launchAt("/more");
  await press("more-settings");
  await press("settings-phones");
  expect(getHeading("Signed-in phones")).toBeOnTheScreen();

  await press("tab-more");

  expect(getHeading("More")).toBeOnTheScreen();
});

test("Back from a screen opened by a link leads to Today", async () => {
  // expo-router keeps the last tab in module state, which `app.restart` cannot reset.
  await launchAt("/");
  await app.restart("/settings/phones");

  await press("screen-back");

  expectTodayScreen();
});

test("an unknown link offers a way to Today", async () => {
  await launchAt("/no-such-screen");

  await press(getButton("Back to Today"));

  expectTodayScreen();
});

describe("a render error shows the recovery screen, which leads to Today", () => {
  function PinMap() {
    throw new Error("Broken map");
  }

  async function launchWithBrokenMap(path) {
    allowConsoleError(/Broken map/);
    const runEntry = (services) => launchApp({ ...services, PinMap });
    await app.signIn(await backOffice.addVendor(), path, runEntry);
  }

  test("on a screen that the vendor opens", async () => {
    await launchWithBrokenMap("/more");
    await app.navigate("/points-of-sale/new");
    expect(getHeading("Something went wrong")).toBeOnTheScreen();

    await press(getButton("Back to Today"));

    expectTodayScreen();
  });

  test("on the screen of the link that launches the app", async () => {
    await launchWithBrokenMap("/points-of-sale/new");
    expect(getHeading("Something went wrong")).toBeOnTheScreen();

    await press(getButton("Back to Today"));

    expectTodayScreen();
  });
});
