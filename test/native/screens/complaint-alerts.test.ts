import { screen } from "@testing-library/react-native";
import { addRouteScenario } from "../../support/scenarios";
import { app, backOffice, getTexts, press } from "../support/harness";
import { runNextPoll } from "./steps/clock";
import { getButton, getHeading } from "./steps/queries";

let vendor, product, subscribers;

beforeEach(async () => {
  ({ vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 3 }));
});

test("an alert over another complaint opens the new one, and Back returns", async () => {
  const complaint = await backOffice.addSubscriberComplaint(subscribers[0], product);
  await app.signIn(vendor, `/complaint/${complaint.id}`);
  await backOffice.addSubscriberComplaint(subscribers[1], product);
  await runNextPoll();

  await press(getButton(/^New complaint from Subscriber 2/));
  expect(getHeading("Subscriber 2")).toBeOnTheScreen();
  await press("screen-back");

  expect(getHeading("Subscriber 1")).toBeOnTheScreen();
});

test("an alert for several complaints opens the list as its tab's first screen", async () => {
  await app.signIn(vendor, "/subscribers");
  await press(getButton("Route map"));
  await press("tab-more");
  for (const subscriber of subscribers)
    await backOffice.addSubscriberComplaint(subscriber, product);
  await runNextPoll();

  await press(getButton(/^3 new complaints/));

  expect(getTexts("complaint-row")).toHaveLength(3);
  expect(screen.getAllByTestId("subscribers-screen", { includeHiddenElements: true })).toHaveLength(
    1,
  );
});

test("an alert can be dismissed without following it", async () => {
  await app.signIn(vendor, "/settings");
  await backOffice.addSubscriberComplaint(subscribers[0], product);
  await runNextPoll();

  await press(getButton("Dismiss"));

  expect(screen.queryByTestId("toast")).not.toBeOnTheScreen();
  expect(getHeading("Settings")).toBeOnTheScreen();
});
