import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { setUpTestServer } from "../../support/test-server.ts";

const POLL_COUNT = 100;

const server = await setUpTestServer();

test("concurrent idle polls share their database round trips", async () => {
  const { client } = await server.signInNewVendor();
  const { since } = (await client.get("/subscriber-complaints")).body;
  const request = {
    url: `/subscriber-complaints?since=${since}`,
    headers: { authorization: `Bearer ${client.token}` },
  };
  const querySpy = vi.spyOn(pg.Client.prototype, "query");
  onTestFinished(() => querySpy.mockRestore());

  // Injected requests arrive together, whatever the speed of the machine.
  const responses = await Promise.all(
    Array.from({ length: POLL_COUNT }, () => server.app.inject(request)),
  );

  expect(new Set(responses.map((response) => response.statusCode))).toEqual(new Set([200]));
  expect(querySpy).toHaveBeenCalled();
  expect(querySpy.mock.calls.length).toBeLessThan(POLL_COUNT / 10);
});
