import { getStartOfDay } from "@dawnstand/contract";
import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { getTestDate, TEST_TIME_ZONE } from "../../support/back-office.ts";
import { addRouteScenario } from "../../support/scenarios.ts";
import { app, backOffice, getText, getTexts, network, press, runPoll } from "../support/harness";

let vendor;
let product;
let subscribers;
let stops;

beforeEach(async () => {
  ({ vendor, product, subscribers, stops } = await addRouteScenario(backOffice, { stopCount: 13 }));
});

async function openComplaint(subscriber, columns = {}) {
  const complaint = await backOffice.addSubscriberComplaint(subscriber, product, columns);
  await app.signIn(vendor, `/complaint/${complaint.id}`);
  return complaint;
}

test("an alert on another tab opens the new complaint", async () => {
  await app.signIn(vendor, "/more");
  await backOffice.addSubscriberComplaint(subscribers[0], product);
  await runPoll();

  await press(screen.getByText("New complaint from Subscriber 1: Morning Courier"));

  expect(screen.getByText("Morning Courier No. 1 not received")).toBeOnTheScreen();
  expect(screen.getByTestId("tab-more")).toBeSelected();
});

test("the badge counts new complaints and the section counts open ones", async () => {
  for (const state of ["new", "answered", "resolved"]) {
    await backOffice.addSubscriberComplaint(subscribers[0], product, { state });
  }
  await app.signIn(vendor, "/subscribers");

  await press(screen.getByRole("radio", { name: "Complaints · 2" }));

  expect(screen.getByTestId("tab-subscribers-badge", { hidden: true })).toHaveTextContent("1");
  expect(getTexts("complaint-row")).toHaveLength(3);
});

test("Call dials a number stored as (418) 555-0100", async () => {
  await openComplaint(await backOffice.addSubscriber(vendor, { phone: "(418) 555-0100" }));

  await press("complaint-call");

  expect(Linking.openURL.mock.calls).toEqual([["tel:4185550100"]]);
});

test("a subscriber's message reopens a resolved complaint on screen", async () => {
  const complaint = await openComplaint(subscribers[0]);
  await press(screen.getByRole("button", { name: "Resolve" }));
  expect(getText("complaint-state")).toBe("Resolved");

  await backOffice.addMessage(complaint, { body: "Still nothing here." });
  await runPoll();

  expect(getText("message-bubble")).toContain("Still nothing here.");
  expect(getText("complaint-state")).toBe("New");
});

test("one tap drafts a reply from the delivery time", async () => {
  const midnightMs = getStartOfDay(getTestDate(), TEST_TIME_ZONE).getTime();
  await backOffice.update("route_stops", stops[0].id, {
    delivered: true,
    delivered_at: new Date(midnightMs + (5 * 60 + 42) * 60_000),
  });
  await openComplaint(subscribers[0]);
  expect(screen.getByText("You marked it delivered at 05:42")).toBeOnTheScreen();

  await press(screen.getByRole("button", { name: "Draft reply" }));

  expect(screen.getByTestId("message-input")).toHaveDisplayValue(/^I left it at 05:42\./);
});

test.each([
  ["12 stops away", 0],
  ["Not on that day’s route", -1],
])('the evidence can be "%s"', async (expectedEvidence, dayOffset) => {
  await openComplaint(subscribers[12], { issue_date: getTestDate(dayOffset) });

  expect(getText("complaint-evidence")).toBe(expectedEvidence);
});

test("a complaint that was never opened can be read offline", async () => {
  await backOffice.addMessage(await backOffice.addSubscriberComplaint(subscribers[0], product));
  await app.signIn(vendor, "/subscribers?section=complaints");
  await network.enableAirplaneMode();

  await press("complaint-row");

  expect(getText("message-bubble")).toContain("No paper this morning.");
  expect(getText("offline-pill")).toMatch(/^Offline – last updated \d\d:\d\d$/);
  expect(screen.getByTestId("complaint-call")).toBeEnabled();
});
