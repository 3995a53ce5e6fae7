import { screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { getTestDate } from "../../support/back-office";
import { addStockedStand } from "../../support/scenarios";
import { app, backOffice, getRow, getTexts, network, press, typeText } from "../support/harness";
import { getButton, getRadio, getRecordElement } from "./steps/queries";

const getBarHeights = () =>
  screen
    .getAllByTestId("takings-bar", { includeHiddenElements: true })
    .map((bar) => StyleSheet.flatten(bar.props.style).height);

test("Today summarises sales, complaints, the route and the news", async () => {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  const subscriber = await backOffice.addSubscriber(vendor);
  await backOffice.addDailyLog(pos, daily, { counter_sold: 4, subscription_delivered: 1 });
  await backOffice.addRouteStop(subscriber, [daily], { delivered: true });
  await backOffice.addRouteStop(subscriber, [daily], { seq: 2 });
  for (const state of ["new", "answered", "resolved"]) {
    await backOffice.addSubscriberComplaint(subscriber, daily, { state });
  }
  const news = await backOffice.addNews(vendor);

  await app.signIn(vendor);

  expect(getTexts("today-sales-total")).toEqual(["€10.00"]);
  expect(getTexts("today-sales-counts")).toEqual(["4 sold · 1 to subscribers"]);
  expect(getTexts("today-complaints")).toEqual(["2"]);
  expect(getTexts("today-stops")).toEqual(["1 / 2"]);
  expect(screen.getByText(news.title)).toBeOnTheScreen();
});

test("choosing another point of sale shows its sales", async () => {
  const { vendor, daily } = await addStockedStand(backOffice);
  const otherPos = await backOffice.addPointOfSale(vendor, { name: "Wharf" });
  await backOffice.addDailyLog(otherPos, daily, { counter_sold: 3 });
  await app.signIn(vendor);

  await press("today-point-of-sale");
  await press(getRadio("Wharf"));

  expect(getTexts("today-sales-total")).toEqual(["€7.50"]);
});

test("the total and today's bar include an unsent save", async () => {
  const { vendor, pos, daily } = await addStockedStand(backOffice);
  await backOffice.addDailyLog(pos, daily, { date: getTestDate(-1), counter_sold: 4 });
  await app.signIn(vendor);
  await press("today-record-day");
  await typeText(getRecordElement("Morning Courier", "record-counter-input"), "8");
  await network.enableAirplaneMode();

  await press("record-save");
  expect(getTexts("record-status")).toEqual(["Waiting"]);
  await press("screen-back");

  expect(getTexts("today-sales-total")).toEqual(["€20.00"]);
  const [yesterdayHeight, todayHeight] = getBarHeights().slice(-2);
  expect(todayHeight / yesterdayHeight).toBeCloseTo(2);
});

test("a vendor with no point of sale is led to add one", async () => {
  await app.signIn(await backOffice.addVendor());
  expect(screen.getByTestId("today-first-steps")).toHaveTextContent(/0 of 3 done/);

  await press(getButton("Add a point of sale"));

  expect(screen.getByTestId("pos-name")).toHaveDisplayValue("");
});

test("the first-steps card goes with the last step", async () => {
  const { vendor } = await addStockedStand(backOffice);
  await app.signIn(vendor);
  expect(screen.getByTestId("today-first-steps")).toHaveTextContent(/2 of 3 done/);

  await press("today-till");
  await press(getRow("till-sell", "Morning Courier"));
  await press("screen-back");

  expect(getTexts("today-sales-total")).toEqual(["€2.50"]);
  expect(screen.queryByTestId("today-first-steps")).not.toBeOnTheScreen();
});
