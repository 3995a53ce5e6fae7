import { beforeEach, expect, test } from "vitest";
import { z } from "zod";
import { decodeCursor, encodeCursor } from "../../../server/src/http/index.ts";
import { getTableChecksums } from "../../support/table-checksums.ts";
import { getField, listInputFields, replaceField } from "./input-fields.ts";
import { ALL_MALFORMED_VALUES, listMalformedValues } from "./malformed-values.ts";
import { sendRequest, setUpRouteHarness } from "./route-harness.ts";
import { SAMPLE_REQUESTS } from "./sample-requests.ts";
import { addVendorRecords } from "./vendor-records.ts";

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

const fieldCases = SAMPLE_REQUESTS.flatMap(([route, buildInput]) =>
  listInputFields(getOperation(route))
    // The other weekdays share Monday's schema.
    .filter(({ path }) => !/^body\.hours\.(?!mon)/.test(path))
    .map(({ path, schema }) => [route, path, schema, buildInput]),
).map((fieldCase, fieldIndex) => [...fieldCase, fieldIndex]);

beforeEach(() => backOffice.query("DELETE FROM sign_in_codes"));

test.each(fieldCases)(
  "%s with a malformed %s gives no 500, and a refusal changes nothing",
  async (route, path, schema, buildInput, fieldIndex) => {
    const account = await createAccount();
    const { client, vendor } = account;
    let input = await buildInput(account, server);
    let checksums = await getTableChecksums(backOffice);

    for (const value of listMalformedValues(schema, getField(input, path), fieldIndex)) {
      const response = await sendRequest(client, route, replaceField(input, path, value));
      expectAcceptedOrRefused(response, value);
      if (route.startsWith("GET")) continue;

      if (response.status >= 400) {
        expect(await getTableChecksums(backOffice)).toEqual(checksums);
      } else {
        // An accepted write can use up its records, as a submitted draft does.
        input = await buildInput({ client, ...(await addVendorRecords(server, vendor)) }, server);
        checksums = await getTableChecksums(backOffice);
      }
    }
  },
);

test.each(fieldCases.filter(([, path]) => path === "query.after"))(
  "%s with a forged part in a real cursor gives no 500",
  async (route, path, _schema, buildInput) => {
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
          path,
          encodeCursor(replaceField(sortKey, key, value)),
        );
        expectAcceptedOrRefused(await sendRequest(account.client, route, forgedInput), value);
      }
    }
  },
);
