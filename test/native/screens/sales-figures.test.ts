import { fireEvent, screen, within } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office.ts";
import { addStockedStand } from "../../support/scenarios.ts";
import { app, backOffice, getRow, getText, network, press } from "../support/harness";

beforeEach(async () => {
  const { vendor, pos, daily, previousDaily, magazine } = await addStockedStand(backOffice);
  const otherPos = await backOffice.addPointOfSale(vendor, { name: "Wharf" });
  await backOffice.addOrder(pos, [{ product_id: previousDaily.id, qty: 10 }]);
  await backOffice.addDailyLog(pos, previousDaily, {
    date: getTestDate(-1),
    counter_sold: 6,
    subscription_delivered: 2,
  });
  await backOffice.addDailyLog(pos, magazine, { counter_sold: 2 });
  await backOffice.addDailyLog(pos, daily, { date: getTestDate(-20), counter_sold: 4 });
  await backOffice.addDailyLog(pos, daily, { date: getTestDate(-80), counter_sold: 8 });
  await backOffice.addDailyLog(otherPos, daily, { counter_sold: 40 });

  await backOffice.query("UPDATE order_lines SET unit_cost = 4.00 WHERE product_id = $1", [
    magazine.id,
  ]);

  await app.signIn(vendor);
  await press("today-chart");
});

test("the first period is the selected point of sale's last 7 days", () => {
  expect(getText("sales-total")).toBe("€26.80");
});

test.each([
  [30, "€36.80"],
  [90, "€56.80"],
])("%d days have a bar each and their own total", async (dayCount, expectedTotal) => {
  await press(`sales-period-${dayCount}`);

  const chart = within(screen.getByTestId("sales-chart"));
  expect(getText("sales-total")).toBe(expectedTotal);
  expect(chart.getAllByTestId("takings-bar", { hidden: true }).length).toBe(dayCount);
});

test("All adds the other points of sale", async () => {
  await press(screen.getByRole("radio", { name: "All" }));

  expect(getText("sales-total")).toBe("€126.80");
});

test("touching a bar shows that day's takings", () => {
  const chart = screen.getByTestId("sales-chart");
  fireEvent(chart, "layout", { nativeEvent: { layout: { width: 7 * 40 } } });

  fireEvent(chart, "responderGrant", { nativeEvent: { locationX: 5.5 * 40 } });

  expect(getText("sales-selected-day")).toContain("€15.00");
});

test("counter copies are set against subscription copies", () => {
  expect(getText("sales-counter")).toContain("8 copies · 80%");
  expect(getText("sales-subscription")).toContain("2 copies · 20%");
});

test("publications are ranked by sell-through", () => {
  expect(getText("sales-best")).toMatch(/Morning Courier.*80%/);
  expect(getText("sales-worst")).toMatch(/Garden Life.*25%/);
});

test("sell-through includes an unsent sale", async () => {
  await press("screen-back");
  await press("today-till");
  await network.enableAirplaneMode();
  await press(getRow("till-sell", "Garden Life"));
  await press("screen-back");

  await press("today-chart");

  expect(getText("sales-worst")).toMatch(/Garden Life.*3 of 8/);
});

test("earnings show the margin, and say how many copies have no known cost", async () => {
  await press("sales-period-month");
  expect(getText("earnings-result")).toBe("€3.80");
  expect(getText("earnings-best")).toMatch(/Garden Life.*2 sold for €11\.80.*€3\.80/);

  await press(screen.getByRole("radio", { name: "Wharf" }));

  expect(getText("earnings-result")).toBe("Unknown");
  expect(getText("earnings-uncosted")).toBe("The cost of 40 copies is unknown");
});

test("a month without sales still offers its CSV", async () => {
  await press("sales-period-month");
  await press(screen.getByRole("radio", { name: "Wharf" }));

  await press("earnings-previous-month");

  expect(screen.getByText("No counter sales in this month")).toBeOnTheScreen();
  expect(screen.getByTestId("earnings-export")).toBeEnabled();
});
