import { readdirSync, readFileSync } from "node:fs";
import { errorReportSchema } from "@dawnstand/contract";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { describeError } from "@/src/api/error-reports/describe-error";
import { ErrorReporter } from "@/src/api/error-reports/error-reporter";
import { createInMemoryLogger } from "../doubles/in-memory-logger.ts";
import { dropRequest, respondWithError, startFaultProxy } from "../support/fault-proxy.ts";

function createHermesError(message: string, offsets = [2345]) {
  const frames = offsets.map(
    (offset) => `    at save (address at /var/9F3A/main.jsbundle:1:${offset})`,
  );
  return Object.assign(new Error(message), { stack: [`Error: ${message}`, ...frames].join("\n") });
}

describe("an error's description", () => {
  test.each([
    "Unable to open URL: tel:+34612345678",
    "Ana Ibarra <ana@example.com>",
    "Leave it\n    at Ibarra (gate:12:34)",
  ])("holds nothing of the message %j", (message) => {
    expect(describeError(createHermesError(message))).toEqual({
      error_name: "Error",
      frames: ["save@1:2345"],
    });
  });

  test("keeps a library's error code", () => {
    const error = Object.assign(new Error(), { code: "ERR_KEY_CHAIN" });
    expect(describeError(error).error_code).toBe("ERR_KEY_CHAIN");
  });

  test("drops a name and a code that hold other text", () => {
    const error = Object.assign(createHermesError("", []), { name: "Ana", code: "4821" });
    expect(describeError(error)).toEqual({ frames: [] });
  });

  test("holds nothing of a thrown value that is not an Error", () => {
    expect(describeError({ name: "Ana", stack: "    at home:1:2" })).toEqual({ frames: [] });
  });

  test("has at most 20 frames", () => {
    expect(describeError(createHermesError("", Array(500).fill(1))).frames).toHaveLength(20);
  });
});

describe("the reporter", () => {
  async function createReporter({ handleRequest = dropRequest, storedText = "[]" } = {}) {
    const proxy = await startFaultProxy("", handleRequest);
    onTestFinished(proxy.stop);
    const monitor = {
      platform: "android",
      readReports: () => storedText,
      writeReports: (text) => void (storedText = text),
    };
    const reporter = new ErrorReporter(
      { apiUrl: proxy.url, logger: createInMemoryLogger() },
      monitor,
    );
    function logErrors(offsets: number[]) {
      for (const offset of offsets) reporter.logError("Failed.", createHermesError("", [offset]));
    }
    const listStoredOffsets = () =>
      JSON.parse(storedText).map(({ frames }) => Number(frames[0].split(":")[1]));
    return { reporter, monitor, logErrors, listStoredOffsets };
  }
  const TEN_OFFSETS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

  test("reports a repeated error once", async () => {
    const { logErrors, listStoredOffsets } = await createReporter();
    logErrors([1, 1, 1]);
    expect(listStoredOffsets()).toEqual([1]);
  });

  test("reports at most 10 errors an hour", async () => {
    const { logErrors, listStoredOffsets } = await createReporter();
    logErrors([...TEN_OFFSETS, 11]);
    expect(listStoredOffsets()).toEqual(TEN_OFFSETS);
  });

  test("keeps an unsent crash beside the latest 10 errors", async () => {
    const { reporter, logErrors, listStoredOffsets } = await createReporter();
    reporter.reportError("Crashed.", createHermesError("", [99]), { isFatal: true });
    logErrors(TEN_OFFSETS);
    const clock = vi.spyOn(Date, "now").mockReturnValue(new Date().getTime() + 3_600_000);
    onTestFinished(() => clock.mockRestore());

    logErrors([11]);

    expect(listStoredOffsets()).toEqual([99, ...TEN_OFFSETS.slice(1), 11]);
  });

  test("drops a report that the server refuses", async () => {
    const handleRequest = respondWithError(404, "not_found");
    const { logErrors, listStoredOffsets } = await createReporter({ handleRequest });
    logErrors([1, 2]);
    await expect.poll(listStoredOffsets, { timeout: 30_000 }).toEqual([]);
  });

  test("replaces a corrupt file", async () => {
    const { logErrors, listStoredOffsets } = await createReporter({ storedText: "[{" });
    logErrors([1]);
    expect(listStoredOffsets()).toEqual([1]);
  });

  test("does not throw when storage is full", async () => {
    const { monitor, logErrors } = await createReporter();
    monitor.writeReports = () => {
      throw new Error("No space left on device");
    };
    expect(() => logErrors([1])).not.toThrow();
  });
});

test("the server accepts every message that the app logs", () => {
  const messages = readdirSync("src", { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => [...readFileSync(`src/${path}`, "utf8").matchAll(/logError\(\s*"(.+?)"/g)])
    .map(([, message]) => message);

  expect(messages).toContain("Failed to render a screen.");
  expect(
    messages.filter((text) => !errorReportSchema.shape.summary.safeParse(text).success),
  ).toEqual([]);
});
