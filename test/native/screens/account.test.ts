import { getMonth } from "@dawnstand/contract";
import { screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { getTestDate } from "../../support/back-office.ts";
import { forwardRequest, respondWithError } from "../../support/fault-proxy.ts";
import { addReturnableDelivery } from "../../support/scenarios.ts";
import {
  allowConsoleError,
  app,
  backOffice,
  getText,
  getTexts,
  network,
  phone,
  press,
  runPoll,
} from "../support/harness";
import { typeSearchText } from "./steps/clock";

const LAST_MONTH = getMonth(getTestDate(), -1);

let vendor;

beforeEach(async () => {
  vendor = await backOffice.addVendor();
  await backOffice.addMovement(vendor, { date: `${LAST_MONTH}-15`, credit: "100.00" });
  await backOffice.addMovement(vendor, { concept: "Weekly supply", debit: "30.00" });
});

const openAccount = () => app.signIn(vendor, "/account");

test("a month's movements keep the running balance of the whole account", async () => {
  await openAccount();

  await press(screen.getByRole("radio", { name: "This month" }));

  expect(getTexts("movement-balance")).toEqual(["Balance €70.00"]);
});

test("a period shows its totals", async () => {
  await openAccount();

  await press(screen.getByRole("radio", { name: "Last month" }));

  expect(getText("account-totals")).toMatch(/1 movement.*debits.*€0\.00.*credits.*€100\.00/s);
});

test("the overdue amount leads to everything that is due", async () => {
  await backOffice.addMovement(vendor, { debit: "150.00", due_date: getTestDate(-1) });
  await backOffice.addMovement(vendor, { debit: "8.00", due_date: getTestDate() });
  await openAccount();

  await press(screen.getByText("€50.00 is overdue"));

  expect(getTexts("due-row")).toEqual(
    [/Overdue.*€50\.00/, /Today.*€8\.00/, /No due date given.*€30\.00/].map((pattern) =>
      expect.stringMatching(pattern),
    ),
  );
});

describe("a search", () => {
  async function searchAccount(text) {
    await press("account-search-toggle");
    await typeSearchText("account-search", text);
  }

  test("lists the matching movements with their totals", async () => {
    await openAccount();

    await searchAccount("WEEKLY");

    expect(getTexts("movement-balance")).toEqual(["Balance €70.00"]);
    expect(getText("account-totals")).toContain("1 movement");
  });

  test("offline, covers the cached movements and says so", async () => {
    await openAccount();
    await network.enableAirplaneMode();

    await searchAccount("tránsfer");

    expect(getTexts("movement-balance")).toEqual(["Balance €100.00"]);
    expect(getText("account-search-partial")).toContain("saved on this phone");
  });
});

test("a debit and its order say by how much it exceeds the count", async () => {
  await backOffice.update("vendors", vendor.id, { discount_percent: 25 });
  const { order } = await addReturnableDelivery(backOffice, vendor);
  await backOffice.addMovement(vendor, { concept: "Delivery", debit: "18.80", order_id: order.id });
  const client = await openAccount();
  await client.put(`/orders/${order.id}/check-in`, {
    lines: [{ line_id: order.lines[0].id, counted_qty: 7 }],
  });
  await runPoll();
  expect(getText("movement-overbilled")).toBe("Billed €5.64 more than you counted");

  await app.navigate(`/order/${order.id}`);

  expect(getText("order-bill")).toMatch(/7 of 10 copies.*€17\.50.*€18\.80.*€13\.16.*€5\.64 more/s);
});

test("an order's bill opens after an offline restart without an earlier visit", async () => {
  await backOffice.update("vendors", vendor.id, { discount_percent: 25 });
  const { order } = await addReturnableDelivery(backOffice, vendor);
  await backOffice.addMovement(vendor, { concept: "Delivery", debit: "20.00", order_id: order.id });
  await app.signIn(vendor);

  await network.enableAirplaneMode();
  await app.restart(`/order/${order.id}`);

  expect(getText("bill-cost")).toContain("€18.80");
  expect(getText("movement-row")).toMatch(/Delivery.*€20\.00/s);
});

test("chosen dates filter the movements", async () => {
  await openAccount();
  await press(screen.getByRole("radio", { name: "Dates" }));

  await press("range-to");
  await phone.confirmPicker(`${LAST_MONTH}-20`);
  expect(screen.getByTestId("range-apply")).toBeDisabled();
  await press("range-from");
  await phone.confirmPicker(`${LAST_MONTH}-10`);
  await press("range-apply");

  expect(getTexts("movement-balance")).toEqual(["Balance €100.00"]);
});

test("a large debt is shown whole, as owed", async () => {
  await backOffice.addMovement(vendor, { debit: "12345678901.23" });

  await openAccount();

  expect(getText("account-balance")).toBe("€12,345,678,831.23");
  expect(getText("account-balance-status")).toBe("You owe");
  expect(screen.getByText(/€12,345,678,901\.23/)).toBeOnTheScreen();
  expect(getTexts("movement-balance")[0]).toBe("Balance owed €12,345,678,831.23");
});

test("markup in a concept is shown as typed", async () => {
  const concept = `<b>&'"\nsecond line`;
  await backOffice.addMovement(vendor, { concept });

  await openAccount();

  expect(getText(screen.getByText(/second line/))).toBe(concept);
});

test("a movement links to its order", async () => {
  const { order } = await addReturnableDelivery(backOffice, vendor);
  await backOffice.addMovement(vendor, { concept: "Delivery", debit: "25.00", order_id: order.id });
  await openAccount();

  await press(screen.getByText("Delivery"));
  await press(screen.getByRole("button", { name: "View the order" }));

  expect(screen.getByRole("heading", { name: `Order ${order.number}` })).toBeOnTheScreen();
});

test("the account is shown from the cache after an offline restart", async () => {
  await openAccount();
  await network.enableAirplaneMode();

  await app.restart("/account");

  expect(getText("offline-pill")).toContain("Offline – last updated");
  expect(getText("account-balance")).toBe("€70.00");
  expect(getTexts("movement-row")).toHaveLength(2);
});

test("offline, a range that was cached earlier shows the latest balance", async () => {
  await openAccount();
  await backOffice.addMovement(vendor, { debit: "20.00" });
  await press(screen.getByRole("radio", { name: "This month" }));
  await network.enableAirplaneMode();

  await press(screen.getByRole("radio", { name: "All" }));
  expect(getText("account-balance")).toBe("€50.00");

  await app.restart("/account");
  expect(getText("account-balance")).toBe("€50.00");
});

test("a movement that is backdated between two pages restarts the list", async () => {
  const client = await openAccount();
  network.interceptApi("/movements", async ({ path }) => {
    const { status, body } = await client.get(`${path}${path.includes("?") ? "&" : "?"}limit=1`);
    return { status, body: JSON.stringify(body) };
  });
  network.interceptApi("/movements/overview", forwardRequest);
  network.interceptApi("/movements?after=", respondWithError(503, "service_unavailable"));
  await phone.pullToRefresh();
  expect(getTexts("movement-balance")).toEqual(["Balance €70.00"]);
  await backOffice.addMovement(vendor, { date: `${LAST_MONTH}-20`, debit: "5.00" });
  network.interceptApi("/movements?after=", forwardRequest);

  await press("list-next-page");

  expect(getTexts("movement-balance")[0]).toBe("Balance €65.00");
  expect(getText("account-balance")).toBe("€65.00");
});

describe("the share sheet", () => {
  test("gets a month's summary, downloaded with the token only in a header", async () => {
    const { token } = await openAccount();

    await press(screen.getByRole("button", { name: "Monthly summary" }));
    await press(`summary-month-${LAST_MONTH}`);

    const request = network.requests.find(({ path }) => path.startsWith("/movements/summary"));
    const summary = await phone.readSharedPdf();
    expect(summary.text).toContain("Closing balance · In your favour €100.00");
    expect(request.path).not.toContain(token);
  });

  test("gets a month's CSV", async () => {
    await openAccount();

    await press("account-summary");
    await press("summary-format-csv");
    await press(`summary-month-${LAST_MONTH}`);

    const file = new File(shareAsync.mock.lastCall[0]);
    expect(file.name).toBe(`account-${LAST_MONTH}.csv`);
    expect(Buffer.from(file.bytesSync()).toString()).toContain("Bank transfer,0.00,100.00,100.00");
  });

  test("gets a Spanish receipt on a Spanish phone", async () => {
    await phone.setLocale("es-ES");
    await openAccount();

    await press(screen.getByLabelText("Descargar recibo: Weekly supply"));

    expect((await phone.readSharedPdf()).text).toContain("Cargado en tu cuenta\n30,00 €");
  });

  test("stays closed when the receipt's file is missing", async () => {
    await backOffice.addMovement(vendor, { concept: "Invoice 7", receipt_path: "missing.pdf" });
    await openAccount();

    await press(screen.getByLabelText("Download receipt: Invoice 7"));

    expect(getText("toast")).toContain("file for this receipt is missing");
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test("stays closed when a Wi-Fi login page answers", async () => {
    allowConsoleError(/Failed to parse a response/);
    await openAccount();
    network.interceptApi("/movements/", () => ({ status: 200, body: "<html>Log in</html>" }));

    await press(screen.getByLabelText("Download receipt: Weekly supply"));

    expect(getText("toast")).toContain("If this Wi-Fi has a login page");
    expect(shareAsync).not.toHaveBeenCalled();
  });

  test("is reported when it cannot open", async () => {
    allowConsoleError(/No activity found/);
    shareAsync.mockRejectedValueOnce(new Error("No activity found"));
    await openAccount();

    await press(screen.getByLabelText("Download receipt: Weekly supply"));

    expect(getText("toast")).toContain("The file couldn’t be opened.");
  });

  test("leaves no file on the phone after sign-out", async () => {
    await openAccount();
    await press(screen.getByLabelText("Download receipt: Weekly supply"));
    const file = new File(shareAsync.mock.lastCall[0]);
    expect(file.exists).toBe(true);

    await app.navigate("/settings");
    await press("settings-sign-out");
    await press("confirm-accept");

    expect(file.exists).toBe(false);
  });
});
