import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { sendRequest, setUpRouteHarness } from "./route-harness.ts";
import { SAMPLE_REQUESTS } from "./sample-requests.ts";

const { server, createAccount } = await setUpRouteHarness();

// Keys belong to a vendor, so sign-in has none. A challenge is new on every request.
const writeSamples = SAMPLE_REQUESTS.filter(
  ([route]) =>
    !route.startsWith("GET") && !route.includes("/auth/") && route !== "POST /passkeys/options",
);

test.each(writeSamples)(
  "%s can be repeated with its idempotency key",
  async (route, buildInput) => {
    const account = await createAccount();
    const input = await buildInput(account, server);
    const key = randomUUID();
    const first = await sendRequest(account.client, route, input, key);

    const repeat = await server.expectNoChange(() =>
      sendRequest(account.client, route, input, key),
    );

    expect(repeat.status).toBeLessThan(300);
    expect(repeat.body).toEqual(first.body);
  },
);
