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
} from "../support/harness";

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

test("running balances join after a movement is backdated between two pages", async () => {
  const client = await openAccount();
  network.interceptApi("/movements", async ({ path }) => {
    const { status, body } = await client.get(`${path}${path.includes("?") ? "&" : "?"}limit=1`);
    return { status, body: JSON.stringify(body) };
  });
  network.interceptApi("/movements?after=", respondWithError(503, "service_unavailable"));
  await app.restart("/account");
  expect(getTexts("movement-balance")).toEqual(["Balance €70.00"]);
  await backOffice.addMovement(vendor, { date: `${LAST_MONTH}-20`, debit: "5.00" });
  network.interceptApi("/movements?after=", forwardRequest);

  await press("list-next-page");

  expect(getTexts("movement-balance")).toEqual([
    "Balance €65.00",
    "Balance €95.00",
    "Balance €100.00",
  ]);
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

    expect(getText("toast")).toContain("The PDF couldn’t be opened.");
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
