import { screen, within } from "@testing-library/react-native";
import { getTestDate } from "../../support/back-office";
import { createCatalog, DAILY_BARCODE } from "../../support/scenarios";
import { app, backOffice, getRow, getTexts, network, phone, press } from "../support/harness";
import { runSearchDebounce, typeSearchText } from "./steps/clock";
import { addToCart } from "./steps/ordering";
import { getButton } from "./steps/queries";

let vendor, magazine, addOrder;

beforeEach(async () => {
  ({ vendor, magazine, addOrder } = await createCatalog(backOffice));
});

test("a result shows its title, edition, price, kind and the copies left", async () => {
  await addOrder();
  await app.signIn(vendor, "/search");

  await typeSearchText("search-input", "pruning ROSES");

  expect(getTexts("product-row")).toEqual([
    expect.stringMatching(/Garden Life.*No\. 212 · €5\.90.*Current.*7 left/),
  ]);
});

describe("a scanned daily", () => {
  const listEditionNumbers = () =>
    getTexts("product-row").map((text) => /No\. (\d+)/.exec(text)[1]);

  beforeEach(async () => {
    await backOffice.addProduct(vendor, { edition: 0, edition_date: getTestDate(-1) });
    await backOffice.addProduct(vendor, {
      edition: 2,
      edition_date: getTestDate(1),
      kind: "future",
    });
    await app.signIn(vendor, "/search");
    await press("search-scan");
    await phone.scanBarcode(DAILY_BARCODE);
  });

  test("shows today's and tomorrow's editions", () => {
    expect(listEditionNumbers()).toEqual(["1", "2"]);
  });

  test("has its other editions one tap away", async () => {
    await press(getButton("All editions of Morning Courier"));

    expect(listEditionNumbers()).toEqual(["1", "2", "0"]);
  });
});

test("text search works when the camera is denied", async () => {
  await phone.setCameraPermission(false);
  await app.signIn(vendor, "/search?scan=1");
  expect(screen.getByText("Camera needed to scan")).toBeOnTheScreen();

  await press("scanner-close");
  await typeSearchText("search-input", "garden");

  expect(getTexts("product-row")).toEqual([expect.stringContaining("Garden Life")]);
});

test("a product that is not orderable cannot be added", async () => {
  await backOffice.update("products", magazine.id, { orderable: false });

  await app.signIn(vendor, "/search");

  const row = getRow("product-row", "Garden Life");
  expect(row).toHaveTextContent(/Not available to order/);
  expect(within(row).queryAllByRole("button")).toHaveLength(0);
});

test("a search that led to the cart is offered again", async () => {
  await app.signIn(vendor, "/search");
  await typeSearchText("search-input", "Garden Life");
  await addToCart("Garden Life");
  await press(getButton("Add products"));
  await press(getButton("Clear search"));
  await runSearchDebounce();

  await press("search-recent");

  expect(screen.getByTestId("search-input")).toHaveDisplayValue("Garden Life");
});

test("offline, a new search finds the editions stored on the phone", async () => {
  await addOrder();
  await app.signIn(vendor, "/search");
  await network.enableAirplaneMode();

  await typeSearchText("search-input", "garden");

  expect(getTexts("product-row")).toEqual([expect.stringContaining("Garden Life")]);
  expect(screen.getByTestId("offline-pill")).toHaveTextContent(/Offline – last updated/);
});
