import { afterEach, describe, expect, test, vi } from "vitest";
import { createFormatters } from "@/src/i18n/formatters";

const distributor = { currency: "EUR", timeZone: "Europe/Madrid", currentYear: 2027 };
const english = createFormatters({ ...distributor, language: "en", locale: "en-GB" });
const spanish = createFormatters({ ...distributor, language: "es", locale: "es-ES" });
const NOW = "2027-01-20T12:00:00Z";

afterEach(() => vi.unstubAllEnvs());

describe("amounts", () => {
  test("a large amount is shown whole", () => {
    expect(english.formatAmount("12345678901.23")).toBe("€12,345,678,901.23");
  });

  test("the locale decides the separators", () => {
    expect(spanish.formatAmount("12345.60")).toBe("12.345,60\u00A0€");
  });

  test.each([
    ["96.20", "+\u00A0€96.20"],
    ["-182.80", "−\u00A0€182.80"],
    ["0.00", "€0.00"],
  ])("the signed form of %s is %s", (amount, expected) => {
    expect(english.formatSignedAmount(amount)).toBe(expected);
  });
});

describe("calendar dates", () => {
  test.each(["America/Argentina/Buenos_Aires", "Pacific/Auckland"])(
    "2027-01-07 is 7 January on a phone in %s",
    (timeZone) => {
      vi.stubEnv("TZ", timeZone);
      expect(english.formatDate("2027-01-07", "medium")).toBe("7 January");
    },
  );

  test("a date in another year shows its year", () => {
    expect(english.formatDate("2026-12-31")).toBe("31 Dec 2026");
  });

  test("a date follows the language", () => {
    expect(spanish.formatDate("2027-01-07", "long")).toBe("jueves 7 de enero");
  });

  test("a weekday key has its name", () => {
    expect([english.formatWeekday("mon"), spanish.formatWeekday("sun")]).toEqual([
      "Monday",
      "Domingo",
    ]);
  });
});

describe("instants", () => {
  test("an instant is shown in the distributor's time zone", () => {
    expect(english.formatDateTime("2027-01-06T23:30:00Z")).toBe("7 Jan, 00:30");
  });

  test.each([
    ["2027-01-20T12:00:30Z", "Just now"],
    ["2027-01-20T11:55:00Z", "5 min ago"],
    ["2027-01-20T09:01:00Z", "2 h ago"],
    ["2027-01-19T11:00:00Z", "1 day ago"],
    ["2027-01-02T11:00:00Z", "2 Jan"],
  ])("the age of %s is %s", (instant, expected) => {
    expect(english.formatTimeAgo(instant, NOW)).toBe(expected);
  });

  test.each([
    ["2027-01-20T12:00:00Z", "Time is up"],
    ["2027-01-20T12:00:20Z", "1 min left"],
    ["2027-01-20T18:59:00Z", "6 h left"],
    ["2027-01-24T13:00:00Z", "4 days left"],
  ])("the time until %s is %s", (deadline, expected) => {
    expect(english.formatTimeLeft(deadline, NOW)).toBe(expected);
  });
});
