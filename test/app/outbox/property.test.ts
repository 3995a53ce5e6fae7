import fc from "fast-check";
import { test } from "vitest";
import { setUpTestServer } from "../../support/test-server.ts";
import { runSimulation } from "./outbox-simulation.ts";

const server = await setUpTestServer();

const zeroOrOne = fc.constantFrom(0, 1);
// Skewed, so that writes and faults often meet on the same row and phone.
const mostlyZero = fc.constantFrom(0, 0, 0, 1);

function defineCommand(type, weight, fields = {}) {
  const arbitrary = fc.record({ type: fc.constant(type), phoneIndex: mostlyZero, ...fields });
  return { weight, arbitrary };
}

const row = { posIndex: mostlyZero, productIndex: zeroOrOne };
const command = fc.oneof(
  defineCommand("save", 2, { ...row, figureIndex: zeroOrOne, count: fc.nat(9) }),
  defineCommand("sale", 6, {
    ...row,
    count: fc.constantFrom(1, 2, 5, -1, -3),
    isLate: fc.nat(7).map((value) => value === 7),
  }),
  defineCommand("toggle", 4, {
    posIndex: mostlyZero,
    stopIndex: zeroOrOne,
    delivered: fc.boolean(),
  }),
  defineCommand("attempt", 8, { fault: fc.constant("none") }),
  defineCommand("attempt", 5, { fault: fc.constant("lostResponse") }),
  defineCommand("attempt", 2, { fault: fc.constantFrom("lostRequest", "unavailable") }),
  defineCommand("refresh", 4),
  defineCommand("restart", 2),
  defineCommand("expireSession", 1),
);

test("no write is lost or doubled, whatever the faults", { timeout: 300_000 }, async () => {
  const commands = fc.array(command, { maxLength: 100, size: "max" });
  await fc.assert(
    fc.asyncProperty(commands, (sequence) => runSimulation(server, sequence)),
    { seed: 430, numRuns: 15, unbiased: true },
  );
});
