import { beforeEach, expect, test } from "vitest";
import { z } from "zod";
import { decodeCursor, encodeCursor } from "../../../server/src/http/pagination.ts";
import { getTableChecksums } from "../../support/table-checksums.ts";
import { getField, listInputFields, replaceField } from "./input-fields.ts";
import { ALL_MALFORMED_VALUES, listMalformedValues } from "./malformed-values.ts";
import { sendRequest, setUpRouteHarness } from "./route-harness.ts";
import { SAMPLE_REQUESTS } from "./sample-requests.ts";
import { addVendorRecords } from "./vendor-records.ts";

const CURSOR_PATH = "query.after";
const TEST_TIMEOUT_MS = 180_000;

// An accepted request to these uses up its records, as submitting a draft does.
const SINGLE_USE_ROUTE_PATTERN = /verify|passkeys|orders\/|order-complaints|returns|delivery/;

const { server, getOperation, createAccount } = await setUpRouteHarness();
const { backOffice } = server;

const errorCodeSchema = z.string().regex(/^[a-z0-9_]+$/);
const acceptedOrRefusedSchema = z.union([
  z.object({ status: z.int().max(299) }),
  z.object({
    status: z.literal([404, 413, 422]),
    body: z.object({ code: errorCodeSchema, errors: z.record(z.string(), errorCodeSchema) }),
  }),
]);

function expectAcceptedOrRefused(response, value) {
  const description = JSON.stringify([response.status, response.body?.message, value]).slice(
    0,
    300,
  );
  expect(acceptedOrRefusedSchema.safeParse(response).success, description).toBe(true);
}

function listFields(route) {
  // The other weekdays share Monday's schema.
  return listInputFields(getOperation(route)).filter(
    ({ path }) => !/^body\.hours\.(?!mon)/.test(path),
  );
}

const samplesWithInput = SAMPLE_REQUESTS.filter(([route]) => listFields(route).length > 0);
const pagedSamples = SAMPLE_REQUESTS.filter(([route]) =>
  listFields(route).some(({ path }) => path === CURSOR_PATH),
);

beforeEach(() => backOffice.query("DELETE FROM sign_in_codes"));

test.each(samplesWithInput)(
  "%s with a malformed field gives no 500, and a refusal changes nothing",
  async (route, buildInput) => {
    const account = await createAccount();
    const { client, vendor } = account;
    let input = await buildInput(account, server);
    let checksums = await getTableChecksums(backOffice);
    const mutations = listFields(route).flatMap(({ path, schema }, fieldIndex) =>
      listMalformedValues(schema, getField(input, path), fieldIndex).map((value) => ({
        path,
        value,
      })),
    );

    for (const { path, value } of mutations) {
      const response = await sendRequest(client, route, replaceField(input, path, value));
      expectAcceptedOrRefused(response, { path, value });
      if (route.startsWith("GET")) continue;

      const previousChecksums = checksums;
      if (response.status < 400 && SINGLE_USE_ROUTE_PATTERN.test(route)) {
        input = await buildInput({ client, ...(await addVendorRecords(server, vendor)) }, server);
      }
      checksums = await getTableChecksums(backOffice);
      if (response.status >= 400) expect(checksums, path).toEqual(previousChecksums);
    }
  },
  TEST_TIMEOUT_MS,
);

test.each(pagedSamples)(
  "%s with a forged part in a real cursor gives no 500",
  async (route, buildInput) => {
    const account = await createAccount();
    await addVendorRecords(server, account.vendor);
    await backOffice.addMessage(account.orderComplaint);
    const input = replaceField(await buildInput(account, server), "query.limit", 1);
    const firstPage = await sendRequest(account.client, route, input);
    const sortKey = decodeCursor(firstPage.body.next, z.unknown()) ?? [null];

    for (const key of Object.keys(sortKey)) {
      for (const value of ALL_MALFORMED_VALUES) {
        const forgedInput = replaceField(
          input,
          CURSOR_PATH,
          encodeCursor(replaceField(sortKey, key, value)),
        );
        expectAcceptedOrRefused(await sendRequest(account.client, route, forgedInput), value);
      }
    }
  },
);
