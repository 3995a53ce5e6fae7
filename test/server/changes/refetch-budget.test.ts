import { performance } from "node:perf_hooks";
import { beforeEach, expect, test, vi } from "vitest";
import { sendInParallel } from "../../support/http-client.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

/** The event loop's idle time, as the server sees it. Each test starts with a full budget. */
let idleMs = 0;
beforeEach(() => {
  idleMs += 60_000;
  vi.spyOn(performance, "eventLoopUtilization").mockImplementation(() => ({ idle: idleMs }));
});

/** Returns a function that counts the grants among 20 polls that report `applyChange`. */
async function setUpPolls(applyChange) {
  const { vendor, client } = await server.signInNewVendor();
  const { since } = (await client.get("/subscriber-complaints")).body;
  await applyChange?.(vendor);
  return async (query = "") => {
    const responses = await sendInParallel(20, () =>
      client.get(`/subscriber-complaints?since=${since}&${query}`),
    );
    return responses.filter(({ body }) => body.may_refetch_now).length;
  };
}

const addEdition = (vendor) => backOffice.addProduct(vendor);

test("only the first polls that report a new edition may refetch at once", async () => {
  const countGrants = await setUpPolls(addEdition);

  expect(await countGrants()).toBe(7);
});

test("more polls may refetch news, which costs less", async () => {
  const countGrants = await setUpPolls((vendor) => backOffice.addNews(vendor));

  expect(await countGrants()).toBe(20);
});

test.each([
  [0, 0],
  [1000, 4],
])("after %i ms of idle time, a spent budget grants %i refetches", async (durationMs, expected) => {
  const countGrants = await setUpPolls(addEdition);
  await countGrants();

  idleMs += durationMs;

  expect(await countGrants()).toBe(expected);
});

test("an idle poll is granted the refetch that it names as deferred", async () => {
  const countGrants = await setUpPolls();

  expect(await countGrants("deferred=editions,products")).toBe(7);
});

test("a poll that awaits no known resource is granted nothing", async () => {
  const countGrants = await setUpPolls();

  expect(await countGrants("deferred=orders,constructor")).toBe(0);
});
