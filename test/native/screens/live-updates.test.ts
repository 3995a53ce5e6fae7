import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { getTestInstant } from "../../support/back-office";
import { handleWrites, respondWithError } from "../../support/fault-proxy";
import { addRound } from "../../support/scenarios";
import {
  app,
  backOffice,
  getRow,
  getText,
  getTexts,
  network,
  press,
  runPoll,
} from "../support/harness";
import { getButton } from "./steps/queries";

const drawRandom = Math.random;
let vendor, kiosk, stall, courier, subscriber;

beforeEach(async () => {
  ({ vendor, kiosk, stall, courier, subscriber } = await addRound(backOffice));
});

afterEach(() => void jest.spyOn(Math, "random").mockRestore());

const addOrder = (pointOfSale, columns?) =>
  backOffice.addOrder(pointOfSale, [{ product_id: courier.id, qty: 20 }], columns);

describe("on the route", () => {
  test("a new stop shows with the next poll, and a notice stays until it is acknowledged", async () => {
    await app.signIn(vendor, "/subscribers");
    const newcomer = await backOffice.addSubscriber(vendor, { address: "9 Mill Road" });
    await backOffice.addRouteStop(newcomer, [courier], { seq: 3 });

    await runPoll();

    expect(screen.getAllByTestId("stop-toggle")).toHaveLength(3);
    expect(screen.getByText("New stop at 9 Mill Road: Morning Courier")).toBeOnTheScreen();
    await press(getButton("Got it"));
    expect(screen.queryByTestId("route-edits")).not.toBeOnTheScreen();
  });

  test("a published route is announced", async () => {
    await backOffice.query("DELETE FROM route_stops WHERE vendor_id = $1", [vendor.id]);
    await app.signIn(vendor, "/subscribers");
    await backOffice.addRouteStop(subscriber, [courier]);

    await runPoll();

    expect(getText("toast")).toBe("Your route is ready: 1 stop");
  });

  test("delivery news shows with the next poll, and has a badge until it is opened", async () => {
    await app.signIn(vendor, "/subscribers");
    await backOffice.addNews(vendor, { topic: "delivery", title: "Bridge shut" });

    await runPoll();

    expect(getText("toast")).toBe("News: Bridge shut");
    expect(screen.getByTestId("tab-more")).toHaveAccessibleName("More, 1 unread");
    await press("route-banner");
    expect(screen.getByTestId("tab-more")).toHaveAccessibleName("More");
  });
});

test("an answered order complaint has a banner and a badge, until it is opened", async () => {
  const order = await addOrder(kiosk);
  const complaint = await backOffice.insert("order_complaints", {
    order_id: order.id,
    reason: "other",
    line_ids: [],
    text: "Late",
  });
  const client = await app.signIn(vendor);
  await backOffice.addMessage(complaint);

  await runPoll();

  expect(getText("toast")).toMatch(/^The distributor answered your complaint/);
  expect(screen.getByTestId("tab-orders")).toHaveAccessibleName("Orders, 1 unread");
  await press("today-answer");
  expect(screen.getByTestId("tab-orders")).toHaveAccessibleName("Orders");
  expect((await client.get("/alerts")).body.items).toEqual([]);
});

test("an order that is opened offline loses its badge on every phone", async () => {
  await addOrder(kiosk, { state: "dispatched" });
  const client = await app.signIn(vendor, "/orders");
  await network.enableAirplaneMode();

  await press(getRow("order-row", "Unread"));
  await network.restore();

  expect((await client.get("/alerts")).body.items).toEqual([]);
});

test.each([
  ["new", "Subscribers, 1 new complaint"],
  ["answered", "Subscribers, 1 unread"],
])(
  "the distributor's message on a complaint that is %s is named as such",
  async (state, tabName) => {
    const complaint = await backOffice.addSubscriberComplaint(subscriber, courier, { state });
    await app.signIn(vendor);
    await backOffice.addMessage(complaint, { author: "distributor" });

    await runPoll();

    expect(getText("toast")).toBe("Message from the distributor about J. Okafor");
    expect(screen.getByTestId("tab-subscribers")).toHaveAccessibleName(tabName);
  },
);

test("a corrected price shows on the till with the next poll", async () => {
  await addOrder(kiosk);
  await app.signIn(vendor, "/till");
  await backOffice.update("products", courier.id, { price: "9.15" });

  await runPoll();

  expect(getRow("till-sell", "Morning Courier")).toHaveTextContent(/9\.15/);
});

test("a new return form shows in the open list with the next poll", async () => {
  // No sweep of the screens is then due for 29 s.
  jest.spyOn(Math, "random").mockImplementation(() => 0.97 + drawRandom() * 0.03);
  await app.signIn(vendor, "/returns");
  await backOffice.addReturnForm(vendor, [courier]);

  await runPoll();

  expect(screen.getByTestId("return-form-row")).toBeOnTheScreen();
});

test("a stand that was never opened works offline the next morning", async () => {
  await addOrder(stall);
  await app.signIn(vendor);
  await network.enableAirplaneMode();
  jest.setSystemTime(new Date(getTestInstant(0.75)));
  await app.restart();

  await press(getButton(/Harbour Kiosk/));
  await press(screen.getByRole("radio", { name: /Market Stall/ }));

  for (const path of ["/till", "/record-day", "/stock"]) {
    await app.navigate(path);
    expect(screen.getByText("Morning Courier")).toBeOnTheScreen();
    expect(screen.getAllByText(/\b20\b/)).not.toHaveLength(0);
  }
});

describe("two sales", () => {
  async function sellTwoCopies(status, code) {
    await addOrder(kiosk);
    await app.signIn(vendor);
    network.interceptApi("/daily-logs", handleWrites(respondWithError(status, code)));
    await press("today-till");
    await press(getRow("till-sell", "Morning Courier"));
    await press(getRow("till-sell", "Morning Courier"));
    await press("screen-back");
  }

  test("that get a 500 show on Today as waiting", async () => {
    await sellTwoCopies(500, "internal_error");

    await runPoll();

    expect(getText("today-waiting")).toBe("2 changes are waiting to be sent");
  });

  test("on a locked day are one total to share, which cannot be sent again", async () => {
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await sellTwoCopies(422, "day_locked");
    await press("task-not-sent");

    await press("locked-day-share");

    expect(getTexts("locked-day-line")).toHaveLength(1);
    expect(share.mock.lastCall[0].message).toMatch(
      /Harbour Kiosk[^]*Morning Courier.*: Counter \+2/,
    );
    expect(screen.queryByText(/Send (all )?again/)).not.toBeOnTheScreen();
  });
});
