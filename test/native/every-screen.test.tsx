import "@testing-library/react-native/dont-cleanup-after-each";
import { fork } from "node:child_process";
import { once } from "node:events";
import notifee, { EventType } from "@notifee/react-native";
import { act, cleanup, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { tokenVault } from "@/src/device/token-vault";
import { renderEntry } from "./support/render-entry";
import { routeModules } from "./support/route-modules";

// Jest has no XMLHttpRequest, so axios uses its Node build.
jest.mock("axios", () => jest.requireActual("axios/dist/node/axios.cjs"));

/** Each route, a text that it shows once loaded, and the record whose id it takes. */
const SCREENS = [
  { route: "/", text: "€12.50" },
  { route: "/record-day", text: "Morning Courier" },
  { route: "/till", text: "Morning Courier" },
  { route: "/stock", text: "Morning Courier" },
  { route: "/sales", text: "€12.50" },
  { route: "/not-sent", text: "Not sent" },
  { route: "/suggestions", text: "Station Square" },
  { route: "/orders", text: "Delivered" },
  { route: "/search", text: "Morning Courier" },
  { route: "/cart", text: "Cart" },
  { route: "/confirm-order", text: "Confirm" },
  { route: "/order/[id]", record: "order", text: "Morning Courier" },
  { route: "/order-complaints", text: "Wet bundle." },
  { route: "/order-complaints/new?order_id=[id]", record: "order", text: "Morning Courier" },
  { route: "/order-complaints/[id]", record: "orderComplaint", text: "Wet bundle." },
  { route: "/subscribers", text: "22 Linden Street" },
  { route: "/route-map", text: "22 Linden Street" },
  { route: "/packing-list", text: "Morning Courier" },
  { route: "/complaint/[id]", record: "complaint", text: "J. Okafor" },
  { route: "/news", text: "Weekend supplement" },
  { route: "/news/[id]", record: "news", text: "inside Friday's paper" },
  { route: "/account", text: "Bank transfer" },
  { route: "/returns", text: "14 unsold" },
  { route: "/return-form/[id]", record: "returnForm", text: "Garden Life" },
  { route: "/return/[id]", record: "creditedReturn", text: "Morning Courier" },
  { route: "/more", text: "Marta Ibarra" },
  { route: "/settings", text: "Language" },
  { route: "/settings/passkeys", text: "Passkeys" },
  { route: "/settings/phones", text: "Browser" },
  { route: "/points-of-sale", text: "05:00–14:00" },
  { route: "/points-of-sale/new", text: "Opening hours" },
  { route: "/points-of-sale/[id]", record: "pointOfSale", text: "40.41680, -3.70380" },
];

const SIGNED_OUT_ROUTES = ["/sign-in", "/enter-code"];

let serverProcess;
let records;
let handleNotifeeEvent;

/** Returns the strings outside any Text component. On a phone, each is an error. */
function findBareStrings(node, isInsideText = false) {
  if (typeof node === "string") return isInsideText ? [] : [node];
  return node.children.flatMap((child) =>
    findBareStrings(child, isInsideText || node.type === "Text"),
  );
}

beforeAll(async () => {
  serverProcess = fork("test/native/support/serve-vendor.ts", {
    execArgv: ["--import=tsx", "--conditions=source"],
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const [server] = await once(serverProcess, "message");
  records = server.records;

  process.env.EXPO_PUBLIC_API_URL = server.apiUrl;
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = "pk.token";
  notifee.getInitialNotification.mockResolvedValue(null);
  await tokenVault.saveToken(server.token);
  renderEntry(() => require("@/dev/phone/index"));
  [handleNotifeeEvent] = notifee.onForegroundEvent.mock.lastCall;
  await screen.findByTestId("tab-today");
});

afterAll(async () => {
  cleanup();
  serverProcess.disconnect();
  await once(serverProcess, "exit");
});

test("SCREENS lists every signed-in route", () => {
  const routes = routeModules
    .keys()
    .filter((file) => !/_layout|\+not-found/.test(file))
    .map((file) => file.replace(/^\.|\/\(.*?\)|(\/index)?\.tsx$/g, "") || "/");
  const listedRoutes = [...SIGNED_OUT_ROUTES, ...SCREENS.map(({ route }) => route.split("?")[0])];

  expect(listedRoutes.sort()).toEqual(routes.sort());
});

test.each(SCREENS)("$route renders the server's data", async ({ route, record, text }) => {
  act(() => router.replace(route.replace("[id]", records[record]?.id)));

  expect(await screen.findAllByText(text, { exact: false })).not.toEqual([]);
  expect(findBareStrings(screen.root)).toEqual([]);
});

test("Settings offers a push switch when the entry has a gateway", async () => {
  act(() => router.replace("/settings"));

  expect(await screen.findByTestId("settings-push")).toBeOnTheScreen();
});

test("a tap on a notification opens its complaint", async () => {
  act(() =>
    handleNotifeeEvent({ type: EventType.PRESS, detail: { notification: records.complaint } }),
  );

  expect(await screen.findByTestId("message-input")).toBeOnTheScreen();
});
