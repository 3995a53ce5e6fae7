import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { ReportLimiter } from "../../server/src/error-reports/report-limiter.ts";
import { ERROR_REPORT } from "../support/error-report.ts";
import { countByStatus, sendInParallel } from "../support/http-client.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer({ TRUST_PROXY: "true" });
const logError = vi.spyOn(server.app.getHttpAdapter().getInstance().log, "error");

beforeEach(() => {
  logError.mockClear().mockImplementation(() => {});
});

const sendReport = (report, clientAddress = "192.0.2.1") =>
  server.anonymous.post("/error-reports", report, {
    headers: { "x-forwarded-for": clientAddress },
  });

test("the log holds a report's known fields and nothing about its sender", async () => {
  await sendReport({ ...ERROR_REPORT, message: "ana@example.com" });

  expect(logError.mock.calls).toEqual([[{ msg: "app error", report: ERROR_REPORT }]]);
});

test.each([
  { summary: "No vendor ana@example.com" },
  { summary: "Failed to call 612345678" },
  { error_name: "Ana Ibarra" },
  { frames: ["https://example.com/ana:1:2"] },
  { frames: Array(21).fill("save@1:2") },
])("a report with %j is refused and not logged", async (fields) => {
  expect((await sendReport({ ...ERROR_REPORT, ...fields })).status).toBe(422);
  expect(logError).not.toHaveBeenCalled();
});

test("an address past its 60 reports does not stop another", async () => {
  const responses = await sendInParallel(61, () => sendReport(ERROR_REPORT, "192.0.2.2"));

  expect(countByStatus(responses)).toEqual({ 204: 60, 429: 1 });
  expect((await sendReport(ERROR_REPORT, "192.0.2.3")).status).toBe(204);
});

test("all addresses together are limited to 1,000 reports in each hour", () => {
  const clock = vi.spyOn(performance, "now").mockReturnValue(0);
  onTestFinished(() => clock.mockRestore());
  const limiter = new ReportLimiter();
  for (let index = 0; index < 1000; index++) limiter.countReport(`2001:db8:${index}::`);
  expect(() => limiter.countReport("192.0.2.1")).toThrow("1000 in total");

  clock.mockReturnValue(3_600_000);

  expect(() => limiter.countReport("192.0.2.1")).not.toThrow();
});
