import { screen } from "@testing-library/react-native";
import { getTestInstant } from "../../support/back-office.ts";
import { app, backOffice, getRow, getTexts, network, press } from "../support/harness";

const PRODUCT_ITEM = expect.stringContaining("New puzzle magazine");
const DELIVERY_ITEM = expect.stringContaining("Mill Road closed");

beforeEach(async () => {
  const vendor = await backOffice.addVendor();
  await backOffice.addNews(vendor, {
    title: "New puzzle magazine",
    published_at: getTestInstant(-2),
  });
  await backOffice.addNews(vendor, {
    topic: "delivery",
    title: "Mill Road closed",
    body: "Use Harbour Lane until 08:00.",
  });
  await app.signIn(vendor, "/news");
});

test("the feed is newest first", () => {
  expect(getTexts("news-row")).toEqual([DELIVERY_ITEM, PRODUCT_ITEM]);
});

test("a topic filters the feed", async () => {
  await press(screen.getByRole("radio", { name: "Product" }));

  expect(getTexts("news-row")).toEqual([PRODUCT_ITEM]);
});

test("a topic filters the feed offline", async () => {
  await network.enableAirplaneMode();

  await press(screen.getByRole("radio", { name: "Product" }));

  expect(getTexts("news-row")).toEqual([PRODUCT_ITEM]);
});

test("an item opens its detail", async () => {
  await press(getRow("news-row", "Mill Road closed"));

  expect(screen.getByTestId("news-article")).toHaveTextContent(/Use Harbour Lane until 08:00\./);
});

test("an item that was never opened can be read offline", async () => {
  await network.enableAirplaneMode();

  await press(getRow("news-row", "Mill Road closed"));

  expect(screen.getByTestId("news-article")).toHaveTextContent(/Use Harbour Lane until 08:00\./);
});
