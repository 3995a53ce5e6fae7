import { beforeEach, describe, expect, test } from "vitest";
import { z } from "zod";
import { decodeCursor, encodeCursor } from "../../../server/src/http/pagination.ts";
import { getTableChecksums } from "../../support/table-checksums.ts";
import { expectDocumentedSuccess } from "./documented-response.ts";
import { getField, listInputFields, replaceField } from "./input-fields.ts";
import { listFieldValues, SCALAR_VALUES, UNSTORABLE_TEXTS } from "./malformed-values.ts";
import { sendRequest, setUpRouteHarness } from "./route-harness.ts";
import { SAMPLE_REQUESTS } from "./sample-requests.ts";
import { addVendorRecords } from "./vendor-records.ts";

const CURSOR_PATH = "query.after";
const ERROR_CODE_PATTERN = /^[a-z0-9_]+$/;
const INVALID_CURSOR = { status: 422, body: { errors: { after: "invalid_cursor" } } };

// An accepted request to these uses up its records, as submitting a draft does.
const SINGLE_USE_RECORD_PATTERN = /orders\/|order-complaints|returns|delivery/;
// An accepted request to these uses up its code or challenge.
const SINGLE_USE_PROOF_PATTERN = /verify|passkeys/;

const { server, getOperation, createAccount } = await setUpRouteHarness();
const { backOffice } = server;

const describeValue = (path, value) => `${path} = ${JSON.stringify(value)?.slice(0, 80)}`;

function expectCodedRefusal({ status, body }, label) {
  expect(status, label).toBeOneOf([404, 413, 422]);
  for (const code of [body.code, ...Object.values(body.errors)]) {
    expect(code, label).toMatch(ERROR_CODE_PATTERN);
  }
}

function expectFieldRefused(response, path, label) {
  expect.soft(response.status, label).toBe(422);
  if (response.status !== 422) return;
  expectCodedRefusal(response, label);
  const fieldName = path.replace(/^\w+\./, "");
  // A list of ids names the invalid item, as in `ids.0`.
  const namePattern = new RegExp(`^${fieldName}(\\.0)?$`);
  expect
    .soft(Object.keys(response.body.errors), label)
    .toContainEqual(expect.stringMatching(namePattern));
}

function listFields(route) {
  // The other weekdays share Monday's schema.
  return listInputFields(getOperation(route)).filter(
    ({ path }) => !/^body\.hours\.(?!mon)/.test(path),
  );
}

function listMutations(route, input, kind: "invalid" | "edge") {
  return listFields(route).flatMap((field) => {
    const { path } = field;
    const values = listFieldValues(field, getField(input, path))[kind];
    return values.map((value) => ({ path, value, label: describeValue(path, value) }));
  });
}

// Reads share one account, which has two of each record so that every list has a second page.
const reader = await createAccount();
await addVendorRecords(server, reader.vendor);
await backOffice.addMessage(reader.orderComplaint);

const isWrite = (route) => !route.startsWith("GET");
const getAccount = async (route) => (isWrite(route) ? createAccount() : reader);
const isPaged = (route) => listFields(route).some(({ path }) => path === CURSOR_PATH);

const samplesWithInput = SAMPLE_REQUESTS.filter(([route]) => listFields(route).length > 0);
// The samples of one route share its validation.
const firstSamples = samplesWithInput.filter(
  ([route], index) => index === samplesWithInput.findIndex(([other]) => other === route),
);

const secondPages = [];
for (const [route, buildInput] of SAMPLE_REQUESTS.filter(([route]) => isPaged(route))) {
  const input = replaceField(await buildInput(reader, server), "query.limit", 1);
  const { next } = (await sendRequest(reader.client, route, input)).body;
  if (next) secondPages.push([route, input, decodeCursor(next, z.unknown())]);
}

// The tests together would exceed the limits on codes and on a token's requests.
beforeEach(async () => {
  await backOffice.query("DELETE FROM sign_in_codes; DELETE FROM passkey_challenges");
  reader.client = await server.signIn(reader.vendor);
});

test.each(firstSamples)(
  "%s refuses each invalid field by name and changes nothing",
  async (route, buildInput) => {
    const account = await getAccount(route);
    const input = await buildInput(account, server);

    await server.expectNoChange(async () => {
      for (const { path, value, label } of listMutations(route, input, "invalid")) {
        const response = await sendRequest(account.client, route, replaceField(input, path, value));
        expectFieldRefused(response, path, label);
      }
    });

    // This proves that the replaced field was the only fault.
    expectDocumentedSuccess(getOperation(route), await sendRequest(account.client, route, input));
  },
);

test.each(samplesWithInput)(
  "%s answers an edge value as documented, or refuses it and changes nothing",
  async (route, buildInput) => {
    const account = await getAccount(route);
    const readChecksums = async () => (isWrite(route) ? getTableChecksums(backOffice) : null);
    let input = await buildInput(account, server);
    let checksums = await readChecksums();

    for (const { path, value, label } of listMutations(route, input, "edge")) {
      const response = await sendRequest(account.client, route, replaceField(input, path, value));
      if (response.status >= 400) {
        expectCodedRefusal(response, label);
        expect(await readChecksums(), label).toEqual(checksums);
        continue;
      }
      expectDocumentedSuccess(getOperation(route), response, label);
      if (isWrite(route) && SINGLE_USE_RECORD_PATTERN.test(route)) {
        input = await buildInput(
          { ...account, ...(await addVendorRecords(server, account.vendor)) },
          server,
        );
      } else if (isWrite(route) && SINGLE_USE_PROOF_PATTERN.test(route)) {
        input = await buildInput(account, server);
      }
      checksums = await readChecksums();
    }
  },
);

test("every paged route has a sample with a second page", () => {
  const pagedRoutes = SAMPLE_REQUESTS.map(([route]) => route).filter(isPaged);
  expect(new Set(secondPages.map(([route]) => route))).toEqual(new Set(pagedRoutes));
});

describe.each(secondPages)("%s with a forged part in a real cursor", (route, input, sortKey) => {
  /** Returns the response to each of `values` in each part of the cursor. */
  async function sendForgedCursors(values) {
    const results = [];
    for (const key of Object.keys(sortKey)) {
      for (const value of values) {
        const cursor = encodeCursor(replaceField(sortKey, key, value));
        const response = await sendRequest(
          reader.client,
          route,
          replaceField(input, CURSOR_PATH, cursor),
        );
        results.push({ response, label: describeValue(key, value) });
      }
    }
    return results;
  }

  test("refuses a value that no column can hold", async () => {
    for (const { response, label } of await sendForgedCursors([["a"], {}, ...UNSTORABLE_TEXTS])) {
      expect.soft(response, label).toMatchObject(INVALID_CURSOR);
    }
  });

  test("refuses any other value or answers with a page", async () => {
    for (const { response, label } of await sendForgedCursors(SCALAR_VALUES)) {
      if (response.status === 200) expectDocumentedSuccess(getOperation(route), response, label);
      else expect.soft(response, label).toMatchObject(INVALID_CURSOR);
    }
  });
});
