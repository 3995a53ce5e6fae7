import { expect, test } from "vitest";
import { addRouteScenario } from "../../support/scenarios.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { vendor } = await addRouteScenario(server.backOffice, { stopCount: 20 });
const { token } = await server.signIn(vendor);

test.each([
  ["/route-stops", "gzip", "gzip", 20],
  ["/route-stops", "identity", null, 20],
  ["/news", "gzip", null, 0],
])("GET %s accepting %s has the encoding %s", async (path, accepted, encoding, itemCount) => {
  const response = await fetch(server.url + path, {
    headers: { authorization: `Bearer ${token}`, "accept-encoding": accepted },
  });

  expect(response.headers.get("content-encoding")).toBe(encoding);
  expect((await response.json()).items).toHaveLength(itemCount);
});
