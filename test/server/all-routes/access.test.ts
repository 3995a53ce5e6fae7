import { describe, expect, test } from "vitest";
import { createHttpClient } from "../../support/http-client.ts";
import { createEmail } from "../sign-in/code-helpers.ts";
import { getField, listInputFields, replaceField } from "./input-fields.ts";
import { sendRequest, setUpRouteHarness } from "./route-harness.ts";
import { SAMPLE_REQUESTS } from "./sample-requests.ts";
import { addVendorRecords } from "./vendor-records.ts";

const ANONYMOUS_ROUTES = [
  "GET /health",
  "POST /error-reports",
  "GET /.well-known/apple-app-site-association",
  "GET /.well-known/assetlinks.json",
  "POST /auth/code",
  "POST /auth/verify",
  "POST /auth/passkey/options",
  "POST /auth/passkey/verify",
];
const ANY_TOKEN_ROUTES = ["GET /me", "DELETE /auth/session"];
/** Uuids that select no record, so another vendor's is merely unknown. */
const OPAQUE_ID_PATHS = ["path.key", "body.seen_message_ids.0", "body.tap_id"];
/** Other tests show that another vendor's id here reads or changes nothing of theirs. */
const UNREFUSED_IDS = [
  "GET /products query.publication_id",
  "POST /alerts/read body.ids.0",
  "POST /reservations body.id",
  "POST /stock-adjustments body.id",
  "PUT /orders/:id/check-in body.lines.0.product_id",
];

const tokenSamples = SAMPLE_REQUESTS.filter(([route]) => !ANONYMOUS_ROUTES.includes(route));
const vendorSamples = tokenSamples.filter(([route]) => !ANY_TOKEN_ROUTES.includes(route));

const { server, routes, getOperation, createAccount } = await setUpRouteHarness();
const account = await createAccount();
const otherDistributorAccount = await createAccount();
const colleague = await server.signInNewVendor({ distributor_id: account.vendor.distributor_id });
const sameDistributorAccount = {
  client: colleague.client,
  ...(await addVendorRecords(server, colleague.vendor, account.catalog)),
};

function listIdPaths(route) {
  const fields = listInputFields(getOperation(route));
  return fields
    .filter(({ schema }) => schema.format === "uuid")
    .map(({ path }) => path)
    .filter(
      (path) => !OPAQUE_ID_PATHS.includes(path) && !UNREFUSED_IDS.includes(`${route} ${path}`),
    );
}

/** Lists each sample once for every id in it, with that id replaced by `otherAccount`'s. */
async function listForeignIdCases(otherAccount) {
  const cases = [];
  for (const [route, buildInput] of vendorSamples) {
    const ownInput = await buildInput(account, server);
    const foreignInput = await buildInput(otherAccount, server);
    for (const path of listIdPaths(route)) {
      const foreignId = getField(foreignInput, path);
      if (foreignId === getField(ownInput, path)) continue;
      cases.push([route, path, replaceField(ownInput, path, foreignId)]);
    }
  }
  return cases;
}

describe("the sample requests", () => {
  test("cover every route of the router", () => {
    const sampledRoutes = SAMPLE_REQUESTS.map(([route]) => route);

    expect(new Set([...sampledRoutes, "GET /openapi.json"])).toEqual(new Set(routes));
  });

  test("cover every id that a route accepts", async () => {
    const cases = await listForeignIdCases(otherDistributorAccount);

    const expected = vendorSamples.flatMap(([route]) =>
      listIdPaths(route).map((path) => `${route} ${path}`),
    );
    expect(expected).toContain("PUT /orders/:id body.lines.0.product_id");
    expect(new Set(cases.map(([route, path]) => `${route} ${path}`))).toEqual(new Set(expected));
  });
});

describe.each([
  ["no token", 401, server.anonymous, tokenSamples],
  ["an unknown token", 401, createHttpClient(server.url, "unknown"), tokenSamples],
  [
    "a token with no vendor",
    403,
    await server.signIn({ auth_subject: createEmail() }),
    vendorSamples,
  ],
  [
    "an inactive vendor",
    403,
    (await server.signInNewVendor({ active: false })).client,
    vendorSamples,
  ],
])("%s gets a %i", (_description, status, client, samples) => {
  test.each(samples)("from %s", async (route, buildInput) => {
    const response = await sendRequest(client, route, await buildInput(account, server));

    expect(response.status).toBe(status);
  });
});

describe.each([
  ["the same distributor", sameDistributorAccount],
  ["another distributor", otherDistributorAccount],
])("with a second vendor of %s", async (_description, otherAccount) => {
  test.each(await listForeignIdCases(otherAccount))(
    "%s is a 404 for that vendor's id in %s",
    async (route, _path, input) => {
      await server.expectRefusal(() => sendRequest(account.client, route, input), { status: 404 });
    },
  );

  test.each(vendorSamples.filter(([route]) => route.startsWith("GET")))(
    "%s returns none of that vendor's records",
    async (route, buildInput) => {
      const { body } = await sendRequest(account.client, route, await buildInput(account, server));

      const foreignIds = Object.values(otherAccount).flatMap((record) => record.id ?? []);
      expect(foreignIds.filter((id) => JSON.stringify(body).includes(id))).toEqual([]);
    },
  );
});

test.each(vendorSamples.filter(([route]) => route.startsWith("GET")))(
  "%s returns nothing of another distributor, also when asked for its ids",
  async (route, buildInput) => {
    const input = await buildInput(otherDistributorAccount, server);

    const { body } = await sendRequest(account.client, route, input);

    expect(JSON.stringify(body)).not.toContain(otherDistributorAccount.vendor.distributor_id);
  },
);
