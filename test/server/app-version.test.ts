import { expect, test } from "vitest";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer({ MIN_APP_VERSION: "1.10.0" });
const { client } = await server.signInNewVendor();

test.each([
  ["1.9.7", "true"],
  ["0.99.0", "true"],
  ["1.10.0", null],
  ["2.0.0", null],
  ["nightly", null],
  [undefined, null],
])("a write from version %s is saved, with Update-Required %s", async (version, expected) => {
  const headers = version && { "App-Version": version };

  const response = await client.put("/me/preferences", { language: "es" }, { headers });

  expect([response.status, response.headers.get("Update-Required")]).toEqual([200, expected]);
});
