import { formatAmount, getBalanceStatus, getNetAmount, serializeCents } from "@dawnstand/contract";
import fc from "fast-check";
import { describe, expect, it } from "vitest";

const BRITISH_EUROS = { locale: "en-GB", currency: "EUR" };

describe("formatAmount", () => {
  it.each([
    ["0.30", "€0.30"],
    ["-0.00", "€0.00"],
    ["-26.20", "-€26.20"],
    ["12345678901.23", "€12,345,678,901.23"],
    ["99999999999999999999.99", "€99,999,999,999,999,999,999.99"],
  ])("formats %s as %s", (amount, expected) => {
    expect(formatAmount(amount, BRITISH_EUROS)).toBe(expected);
  });

  it("omits zero cents in a currency without a minor unit", () => {
    expect(formatAmount("15000.00", { locale: "es-CL", currency: "CLP" })).toBe("$15.000");
  });

  it("keeps other cents in a currency without a minor unit", () => {
    expect(formatAmount("15000.50", { locale: "es-CL", currency: "CLP" })).toBe("$15.000,50");
  });

  it("matches Node's exact formatting of decimal strings", () => {
    fc.assert(
      fc.property(
        fc.bigInt({ min: -(10n ** 24n), max: 10n ** 24n }).map(serializeCents),
        fc.constantFrom("en-GB", "en-US", "en-IN", "es-ES", "es-AR", "es-MX"),
        fc.constantFrom("EUR", "USD", "ARS"),
        (amount, locale, currency) => {
          const expected = new Intl.NumberFormat(locale, { style: "currency", currency });
          expect(formatAmount(amount, { locale, currency })).toBe(expected.format(amount));
        },
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

describe("balance", () => {
  it.each([
    ["-0.01", "owed"],
    ["0.00", "settled"],
    ["70.00", "in_favour"],
  ])("classifies %s as %s", (balance, expected) => {
    expect(getBalanceStatus(balance)).toBe(expected);
  });

  it("nets a movement without float error", () => {
    expect(getNetAmount({ credit: "0.10", debit: "0.30" })).toBe("-0.20");
  });
});
