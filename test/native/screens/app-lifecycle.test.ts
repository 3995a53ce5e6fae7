import { screen } from "@testing-library/react-native";
import { addRouteScenario, readFigures } from "../../support/scenarios.ts";
import {
  advanceTime,
  app,
  backend,
  backOffice,
  getText,
  network,
  phone,
  press,
  runPoll,
  typeText,
} from "../support/harness";

let vendor;
let pointOfSale;
let product;
let subscribers;

beforeEach(async () => {
  ({ vendor, pointOfSale, product, subscribers } = await addRouteScenario(backOffice, {
    stopCount: 1,
  }));
  await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 20 }]);
});

const addComplaint = () => backOffice.addSubscriberComplaint(subscribers[0], product);

/** Returns the stored `[counter_sold, subscription_delivered]`. */
const readStoredFigures = async () =>
  (await readFigures(backOffice, pointOfSale))["Morning Courier"] ?? [0, 0];

describe("the background", () => {
  test("stops all requests", async () => {
    await app.signIn(vendor);
    await phone.moveToBackground();
    const requestCount = network.requests.length;

    await advanceTime(30_000);

    expect(network.requests.slice(requestCount)).toEqual([]);
  });

  test("is not entered under a system dialog", async () => {
    await app.signIn(vendor);
    await phone.showSystemDialog();
    await addComplaint();

    await runPoll();

    expect(getText("toast")).toContain("New complaint from Subscriber 1");
  });
});

describe("a return to the foreground", () => {
  test("shows what was sold meanwhile", async () => {
    await app.signIn(vendor, "/till");
    await phone.moveToBackground();
    await backOffice.addDailyLog(pointOfSale, product, { counter_sold: 4 });

    await phone.moveToForeground();

    expect(getText("till-total")).toContain("€10.00");
  });

  test("announces at once a complaint that arrived meanwhile", async () => {
    await app.signIn(vendor);
    await phone.moveToBackground();
    await addComplaint();

    await phone.moveToForeground();

    expect(getText("toast")).toContain("New complaint from Subscriber 1");
  });

  test("ends a session that another phone has revoked", async () => {
    const otherPhone = await backend.signIn(vendor, "Other phone");
    await app.signIn(vendor);
    await phone.moveToBackground();
    const { items } = (await otherPhone.get("/sessions")).body;
    const session = items.find((item) => item.device_name !== "Other phone");
    await otherPhone.delete(`/sessions/${session.id}`);

    await phone.moveToForeground();

    expect(getText("sign-in-reason")).toContain("You were signed out");
  });
});

describe("netinfo", () => {
  beforeEach(() => app.signIn(vendor, "/till"));

  test("marks the screen as offline before any request fails", async () => {
    await network.enableAirplaneMode();

    expect(getText("offline-pill")).toMatch(/^Offline – last updated \d\d:\d\d$/);
  });

  test("marks it as offline on a network that does not reach the server", async () => {
    await network.loseInternetAccess();

    expect(getText("offline-pill")).toContain("Offline");
  });

  test("ends the outbox's back-off when the connection returns", async () => {
    await network.enableAirplaneMode();
    await press("till-sell");
    await advanceTime(20_000);

    await network.restore();

    expect(await readStoredFigures()).toEqual([1, 0]);
    expect(screen.queryByTestId("offline-pill")).not.toBeOnTheScreen();
  });
});

describe("after a kill", () => {
  async function queueWritesOffline() {
    await app.signIn(vendor, "/till");
    await network.enableAirplaneMode();
    await press("till-sell");
    await press("till-sell");
    await press("tab-subscribers");
    await press("stop-toggle");
  }

  test("waiting writes are still shown offline", async () => {
    await queueWritesOffline();

    await app.restart("/till");

    expect(getText("till-total")).toContain("€5.00");
    await press("tab-subscribers");
    expect(screen.getByTestId("stop-toggle")).toBeChecked();
  });

  test("waiting writes are sent at the next launch with a connection", async () => {
    await queueWritesOffline();
    await app.kill();
    await network.restore();
    await advanceTime(30_000);
    expect(await readStoredFigures()).toEqual([0, 0]);

    await app.launch();

    expect(await readStoredFigures()).toEqual([2, 1]);
  });

  test.each([
    ["that had not reached the server", network.holdRequests],
    ["whose response was lost", network.dropResponses],
  ])("a sale %s counts once", async (_description, injectFault) => {
    await app.signIn(vendor, "/till");
    injectFault();
    await press("till-sell");
    await app.kill();
    await network.restore();

    await app.launch("/till");

    expect(await readStoredFigures()).toEqual([1, 0]);
    expect(getText("till-total")).toContain("€2.50");
  });

  test("an unsent reply is still in its box", async () => {
    const path = `/complaint/${(await addComplaint()).id}`;
    await app.signIn(vendor, path);
    await typeText("message-input", "On my way");

    await app.restart(path);

    expect(screen.getByTestId("message-input")).toHaveDisplayValue("On my way");
  });
});
