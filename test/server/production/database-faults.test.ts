import { expect, onTestFinished, test } from "vitest";
import { runWithFastClock } from "../../support/fake-clock.ts";
import { createHttpClient } from "../../support/http-client.ts";
import { startTcpProxy } from "../../support/tcp-proxy.ts";
import { setUpTestServer, startTestServer } from "../../support/test-server.ts";
import { createWriteWorkload } from "./write-workload.ts";

const UNAVAILABLE = { status: 503, body: { code: "service_unavailable" } };

const server = await setUpTestServer();

async function startProxiedServer() {
  const proxy = await startTcpProxy(server.databaseUrl);
  const { url, stop } = await startTestServer({
    DATABASE_URL: proxy.url,
    DATABASE_TIMEOUT_MS: "3000",
    LOG_LEVEL: "silent",
  });
  onTestFinished(() => proxy.stop().then(stop));
  return { url, proxy };
}

test("writes whose database connections are cut get a 503 and are stored exactly once", async () => {
  const { url, proxy } = await startProxiedServer();
  const workload = await createWriteWorkload(server);

  for (const cutAtCount of [10, 30, 50, 70, 90]) {
    await workload.sendWrites(url, (acknowledgedCount) => {
      if (acknowledgedCount >= cutAtCount) proxy.resetConnections();
    });
    proxy.forwardNewConnections();
  }
  await workload.retryUntilAcknowledged(url);

  expect([...workload.failureStatuses]).toEqual([503]);
  await workload.expectEachWriteOnce();
});

test("writes whose database connections hang get a 503 and are stored exactly once", async () => {
  const { url, proxy } = await startProxiedServer();
  const workload = await createWriteWorkload(server);

  await workload.sendWrites(url, (acknowledgedCount) => {
    if (acknowledgedCount !== 20) return;
    proxy.hangConnections();
    proxy.forwardNewConnections();
  });
  await workload.retryUntilAcknowledged(url);

  expect([...workload.failureStatuses]).toEqual([503]);
  await workload.expectEachWriteOnce();
});

test.each(["resetConnections", "hangConnections"])(
  "/health is a 503 during a database outage and recovers after it: %s",
  async (fault) => {
    const { url, proxy } = await startProxiedServer();
    const getHealth = () => createHttpClient(url).get("/health");

    proxy[fault]();
    // The first request fails on the pooled connection, and the second on a new one.
    const responses = await runWithFastClock(async () => [await getHealth(), await getHealth()]);
    expect(responses).toMatchObject([UNAVAILABLE, UNAVAILABLE]);
    proxy.forwardNewConnections();

    await expect.poll(getHealth, { timeout: 30_000 }).toMatchObject({ status: 200 });
  },
);

test("a database outage gives a valid token a 503, not the 401 that would sign it out", async () => {
  const { url, proxy } = await startProxiedServer();
  const { client } = await server.signInNewVendor();

  proxy.resetConnections();

  expect(await createHttpClient(url, client.token).get("/me")).toMatchObject(UNAVAILABLE);
});

test("a statement that waits past DATABASE_TIMEOUT_MS is a 503 and changes nothing", async () => {
  const { url } = await startProxiedServer();
  const client = createHttpClient(url, (await server.signInNewVendor()).client.token);
  const lockHolder = await server.backOffice.pool.connect();
  onTestFinished(() => lockHolder.release(true));
  await lockHolder.query("BEGIN; LOCK vendor_preferences IN EXCLUSIVE MODE");

  await server.expectRefusal(
    () => client.put("/me/preferences", { language: "es", complaint_emails: true }),
    { status: 503 },
  );
});
