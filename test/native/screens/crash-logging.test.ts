import { launchApp } from "@/src/launch/launch-app";
import { createInMemoryLogger } from "../../doubles/in-memory-logger";
import { allowConsoleError, app, backOffice, network, settle } from "../support/harness";

test("a render error reaches the entry's logger", async () => {
  // React itself reports an error that a boundary catches.
  allowConsoleError(/Broken map/);
  const logger = createInMemoryLogger();
  function PinMap() {
    throw new Error("Broken map");
  }

  await app.signIn(await backOffice.addVendor(), "/points-of-sale/new", (services) =>
    launchApp({ ...services, logger, PinMap }),
  );

  expect(logger.entries).toMatchObject([
    { message: "Failed to render a screen.", error: { message: "Broken map" } },
  ]);
});

describe("the server receives", () => {
  /** Returns the list to which each report that the server accepts is added. */
  function recordAcceptedReports() {
    const reports = [];
    network.interceptApi("/error-reports", async ({ body, forward }) => {
      const response = await forward();
      if (response.status === 204) reports.push(body);
      return response;
    });
    return reports;
  }

  function rejectPromise(reason) {
    allowConsoleError(/rejection was not handled/);
    const [{ onUnhandled }] = HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
    return settle(() => onUnhandled(1, reason));
  }

  test("a crash, once, at the next launch", async () => {
    const reports = recordAcceptedReports();
    await app.launch();

    // The default handler, which ends the process on a phone, rethrows here.
    expect(() => ErrorUtils.reportFatalError(new TypeError("Crash"))).toThrow("Crash");
    await app.restart();
    await app.restart();

    expect(reports).toMatchObject([
      { fatal: true, error_name: "TypeError", app_version: "1.1.0", platform: "ios" },
    ]);
  });

  test("an unhandled rejection", async () => {
    const reports = recordAcceptedReports();
    await app.launch();

    await rejectPromise(new RangeError("Rejected"));

    expect(reports).toMatchObject([{ fatal: false, error_name: "RangeError" }]);
  });

  test("an error of an offline app on reconnection", async () => {
    await app.launch();
    await network.enableAirplaneMode();
    await rejectPromise(new RangeError("Rejected"));
    network.requests.length = 0;

    await network.restore();

    expect(network.requests.map(({ path }) => path)).toContain("/error-reports");
  });
});
