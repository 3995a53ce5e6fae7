import { once } from "node:events";
import { request } from "node:http";
import { expect, test } from "vitest";
import { runWithFastClock } from "../../support/fake-clock.ts";
import { createHttpClient } from "../../support/http-client.ts";
import { setUpServerBuild } from "./shipped-server.ts";
import { openTransaction, waitForBlockedQuery } from "../../support/open-transaction.ts";
import { setUpTestServer, startTestServer } from "../../support/test-server.ts";
import { createWriteWorkload } from "./write-workload.ts";

const POLL_OPTIONS = { timeout: 20_000 };

const server = await setUpTestServer();
const { backOffice, environment } = server;
const { startProcess } = await setUpServerBuild();

test("a server killed in the middle of writes stores each one exactly once", async () => {
  const workload = await createWriteWorkload(server);

  for (const killAtCount of [20, 50, 80]) {
    const { url, child } = await startProcess(environment);
    await workload.sendWrites(url, (acknowledgedCount) => {
      if (acknowledgedCount >= killAtCount) child.kill("SIGKILL");
    });
  }
  expect(workload.unacknowledged.size).toBeGreaterThan(0);
  await workload.retryUntilAcknowledged(server.url);

  await workload.expectEachWriteOnce();
});

test("on SIGTERM the server finishes the request in progress and exits with 0", async () => {
  const { url, child, exit } = await startProcess(environment);
  const client = createHttpClient(url, (await server.signInNewVendor()).client.token);
  const transaction = await openTransaction(
    backOffice,
    "LOCK vendor_preferences IN EXCLUSIVE MODE",
  );
  const response = client.put("/me/preferences", { language: "es", complaint_emails: true });
  await waitForBlockedQuery(backOffice);

  child.kill("SIGTERM");
  await expect.poll(() => client.get("/health").catch(() => null), POLL_OPTIONS).toBeNull();
  await transaction.commit();

  expect((await response).status).toBe(200);
  expect((await exit).exitCode).toBe(0);
});

test("a client that never sends its body does not prevent the shutdown", async () => {
  const { url, stop } = await startTestServer(environment);
  const headers = { "content-length": 50, expect: "100-continue" };
  const stalledRequest = request(`${url}/auth/code`, { method: "POST", headers });
  await once(stalledRequest, "continue");

  const [[error]] = await Promise.all([once(stalledRequest, "error"), runWithFastClock(stop)]);

  expect(error.code).toBe("ECONNRESET");
});
