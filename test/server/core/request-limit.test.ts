import { LIMITS } from "@dawnstand/contract";
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { countByStatus, sendInParallel } from "../../support/http-client.ts";
import { setUpTestServer, startTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

/** Injects the requests, which costs a fraction of sending thousands over a socket. */
function sendRequests({ token }, count, { app } = server) {
  const request = { url: "/me", headers: { authorization: `Bearer ${token}` } };
  return sendInParallel(count, async () => ({ status: (await app.inject(request)).statusCode }));
}

async function signInAndExhaustLimit() {
  const account = await server.signInNewVendor();
  const responses = await sendRequests(account.client, LIMITS.requestsPerMinute);
  expect(countByStatus(responses)).toEqual({ 200: LIMITS.requestsPerMinute });
  return account;
}

// The limiter's clock is frozen, so that its window does not end early on a slow machine.
beforeEach(() => void vi.useFakeTimers({ toFake: ["performance"] }));
afterEach(() => void vi.useRealTimers());

test("request 1,201 within a minute is a 429 that says when to retry", async () => {
  const { client } = await signInAndExhaustLimit();

  const response = await client.get("/me");

  expect(response).toMatchObject({ status: 429, body: { code: "too_many_requests" } });
  expect(response.headers.get("retry-after")).toBe("60");
});

test("another token from the same address is not limited", async () => {
  const { vendor } = await signInAndExhaustLimit();
  const secondPhone = await server.signIn(vendor);

  expect((await secondPhone.get("/me")).status).toBe(200);
});

test("the count restarts in the next minute", async () => {
  const { client } = await signInAndExhaustLimit();
  vi.advanceTimersByTime(60_000);
  await server.backOffice.query("UPDATE request_counts SET window_ends_at = now()");

  expect(countByStatus(await sendRequests(client, 200))).toEqual({ 200: 200 });
});

test("two servers share a token's count", async () => {
  const secondServer = await startTestServer(server.environment);
  onTestFinished(secondServer.stop);
  const { client } = await server.signInNewVendor();
  await sendRequests(client, 100);
  await server.backOffice.query("UPDATE request_counts SET window_ends_at = now() + '1 hour'");
  await sendRequests(client, 900);

  const responses = await sendRequests(client, 300, secondServer);

  expect(countByStatus(responses)).toEqual({ 200: 200, 429: 100 });
});
