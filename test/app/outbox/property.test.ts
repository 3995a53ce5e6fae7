import fc from "fast-check";
import { test } from "vitest";
import { setUpTestServer } from "../../support/test-server.ts";
import { commandArbitrary, runSimulation } from "./simulation/run-simulation.ts";

const server = await setUpTestServer();

test("no write is lost or doubled, whatever the faults", { timeout: 300_000 }, async () => {
  const commands = fc.array(commandArbitrary, { maxLength: 100, size: "max" });
  await fc.assert(
    fc.asyncProperty(commands, (sequence) => runSimulation(server, sequence)),
    { seed: 430, numRuns: 15, unbiased: true },
  );
});
