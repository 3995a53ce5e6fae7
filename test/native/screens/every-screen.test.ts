import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office.ts";
import { handleWrites, respondWithError } from "../../support/fault-proxy.ts";
import { addFullScenario, addWeeklyHistory } from "../../support/scenarios.ts";
import { addToCart } from "./steps/ordering";
import { getRecordElement } from "./steps/queries";
import { app, backend, backOffice, getText, network, press, typeText } from "../support/harness";
import { routeModules } from "../support/route-modules";

async function fillCart() {
  await app.navigate("/search");
  await addToCart("Morning Courier");
}

async function queueRefusedWrite() {
  await app.navigate("/subscribers");
  network.interceptApi("/route-stops", handleWrites(respondWithError(404, "not_found")));
  await press("stop-toggle");
}

async function saveConflictingTotal({ vendor }) {
  await app.navigate("/record-day");
  await typeText(getRecordElement("Morning Courier", "record-counter-input"), "77");
  await backOffice.query("UPDATE daily_logs SET counter_sold = 8 WHERE vendor_id = $1", [
    vendor.id,
  ]);
  await press("record-save");
}

const addPasskey = ({ vendor }) =>
  backOffice.insert("passkeys", {
    vendor_id: vendor.id,
    email: vendor.auth_subject,
    credential_id: randomUUID(),
    public_key: "\\x00",
    signature_count: 0,
    device_name: "Old Pixel",
  });
const addSession = ({ vendor }) => backend.signIn(vendor, "Old Pixel");

const addStandingOrder = ({ vendor, pointOfSale, newspaper }) =>
  backOffice.insert("standing_orders", {
    vendor_id: vendor.id,
    pos_id: pointOfSale.id,
    product_id: newspaper.id,
    from_date: getTestDate(1),
    quantities: Array(7).fill(20),
  });

const addReturnMessage = ({ creditedReturn }) =>
  backOffice.addMessage(creditedReturn, {
    thread_type: "return",
    author: "distributor",
    body: "We counted them twice.",
  });

async function addHistory({ vendor, pointOfSale }) {
  await addWeeklyHistory(backOffice, vendor, pointOfSale, 4);
  const nextEdition = { title: "Puzzle Week", kind: "future", edition_date: getTestDate(6) };
  await backOffice.addProduct(vendor, nextEdition);
}

/**
 * `texts` are values of the scenario that the route shows, and `record` supplies its id.
 * `addRows` runs before the launch. `prepare` runs in the app, which then restarts at the route.
 */
const SCREENS = [
  { route: "/", texts: ["Station Square", "€12.50"] },
  { route: "/record-day", texts: ["Morning Courier", "€12.50"] },
  { route: "/till", texts: ["Morning Courier", "Garden Life", "€12.50"] },
  { route: "/shelf-count", texts: ["Morning Courier", "Garden Life"] },
  { route: "/figure-questions", prepare: saveConflictingTotal, texts: ["you typed 77"] },
  { route: "/stock", texts: ["Morning Courier", "31 left", "still needs 1 copy", "1 reserved"] },
  { route: "/sales", texts: ["€12.50", "5 copies"] },
  { route: "/not-sent", prepare: queueRefusedWrite, texts: ["22 Linden Street"] },
  { route: "/suggestions", addRows: addHistory, texts: ["Station Square", "Puzzle Week"] },
  { route: "/orders", texts: ["Delivered", "30 copies", "3 short"] },
  { route: "/search", texts: ["Morning Courier", "€2.50", "Garden Life", "€5.90"] },
  { route: "/publication/[id]", record: "publication", texts: ["Garden Life", "€5.90"] },
  { route: "/reservations", texts: ["Mrs Alonso", "Garden Life"] },
  { route: "/reservations/new", texts: ["Station Square", "Garden Life"] },
  { route: "/standing-orders", addRows: addStandingOrder, texts: ["Morning Courier", "Waiting"] },
  {
    route: "/standing-orders/[id]?pos_id=[pos_id]",
    record: "newspaper",
    texts: ["Morning Courier", "Station Square"],
  },
  { route: "/cart", prepare: fillCart, texts: ["Station Square", "Morning Courier", "€2.50"] },
  { route: "/confirm-order", prepare: fillCart, texts: ["Station Square", "Morning Courier"] },
  { route: "/order/[id]", record: "order", texts: ["Morning Courier", "Garden Life"] },
  { route: "/check-in/[id]", record: "order", texts: ["Morning Courier", "Garden Life"] },
  { route: "/order-complaints", texts: ["Wet bundle."] },
  { route: "/order-complaints/new?order_id=[id]", record: "order", texts: ["Garden Life"] },
  { route: "/order-complaints/[id]", record: "orderComplaint", texts: ["How many copies?"] },
  { route: "/subscribers", texts: ["22 Linden Street", "Ring twice"] },
  { route: "/route-map", texts: ["22 Linden Street"] },
  { route: "/packing-list", texts: ["Morning Courier"] },
  { route: "/complaint/[id]", record: "complaint", texts: ["J. Okafor", "No paper this morning."] },
  { route: "/news", texts: ["Weekend supplement moves to Friday"] },
  { route: "/news/[id]", record: "news", texts: ["inside Friday's paper"] },
  { route: "/account", texts: ["Bank transfer", "€7.50"] },
  { route: "/returns", texts: ["13 unsold · €76.70"] },
  { route: "/return-form/[id]", record: "returnForm", texts: ["Garden Life"] },
  { route: "/return/[id]", record: "creditedReturn", texts: ["Morning Courier", "€7.50"] },
  {
    route: "/return-query/[id]",
    record: "creditedReturn",
    addRows: addReturnMessage,
    texts: ["We counted them twice."],
  },
  { route: "/more", texts: ["Marta Ibarra", "Harbour Press"] },
  { route: "/settings/passkeys", addRows: addPasskey, texts: ["Old Pixel"] },
  { route: "/settings/phones", addRows: addSession, texts: ["Old Pixel"] },
  { route: "/points-of-sale", texts: ["1 Station Square", "05:00–14:00"] },
  { route: "/points-of-sale/[id]", record: "pointOfSale", texts: ["40.41680, -3.70380"] },
];

/** The routes that show no text from the server. */
const STATIC_SCREENS = [
  { route: "/sign-in", isSignedOut: true, testId: "sign-in-passkey" },
  { route: "/enter-code?email=kiosk@example.com", isSignedOut: true, testId: "sign-in-code" },
  { route: "/settings", testId: "settings-language" },
  { route: "/points-of-sale/new", testId: "pos-name" },
];

/** Returns the strings outside any Text component. On a phone, each is an error. */
function findBareStrings(node) {
  if (typeof node === "string") return [node];
  return node.type === "Text" ? [] : node.children.flatMap(findBareStrings);
}

test("every route is listed", () => {
  const routes = routeModules
    .keys()
    .filter((file) => !/_layout|\+not-found/.test(file))
    .map((file) => file.replace(/^\.|\/\(.*?\)|(\/index)?\.tsx$/g, "") || "/");
  const listedRoutes = [...SCREENS, ...STATIC_SCREENS].map(({ route }) => route.split("?")[0]);

  expect(listedRoutes.sort()).toEqual(routes.sort());
});

test.each(SCREENS)("$route shows the server's data", async (screenCase) => {
  const { route, record, addRows, prepare, texts } = screenCase;
  const scenario = await addFullScenario(backOffice);
  const path = route
    .replace("[id]", scenario[record]?.id)
    .replace("[pos_id]", scenario.pointOfSale.id);
  await addRows?.(scenario);

  await app.signIn(scenario.vendor, path);
  if (prepare) {
    await prepare(scenario);
    await app.restart(path);
  }

  const visibleText = screen.getAllByText(/./).map(getText).join("\n");
  for (const text of texts) expect(visibleText).toContain(text);
  expect(findBareStrings(screen.root)).toEqual([]);
});

test.each(STATIC_SCREENS)("$route shows its form", async ({ route, isSignedOut, testId }) => {
  if (isSignedOut) await app.launch(route);
  else await app.signIn(await backOffice.addVendor(), route);

  expect(screen.getByTestId(testId)).toBeOnTheScreen();
  expect(findBareStrings(screen.root)).toEqual([]);
});
