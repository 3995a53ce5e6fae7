import { randomUUID } from "node:crypto";
import { LIMITS } from "@dawnstand/contract";
import { expect, test } from "vitest";
import { encodeCursor } from "../../../server/src/http/pagination.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { anonymous, expectRefusal } = server;
const { client } = await server.signInNewVendor();

const VALID_BODY = JSON.stringify({ language: "en", complaint_emails: false });

function putRawBody(rawBody) {
  return client.put("/me/preferences", undefined, { rawBody, idempotencyKey: randomUUID() });
}

test("invalid input maps each field to an error code", async () => {
  const { body } = await expectRefusal(() => client.post("/auth/code", { language: "fr" }), {
    code: "invalid_input",
  });

  expect(body.errors).toEqual({ language: "invalid_value", email: "required" });
});

test.each([
  ["empty", ""],
  ["truncated", VALID_BODY.slice(0, -1)],
  ["not an object", "null"],
  ["a prototype assignment", '{"__proto__": {"language": "en"}}'],
  ["nested 100,000 levels deep", "[".repeat(100_000) + "]".repeat(100_000)],
])("a body that is %s is a 422", async (_description, rawBody) => {
  await expectRefusal(() => putRawBody(rawBody), { code: "invalid_input" });
});

test("a body of exactly 256 KB is accepted", async () => {
  expect((await putRawBody(VALID_BODY.padEnd(LIMITS.requestBodyBytes))).status).toBe(200);
});

test("a body over 256 KB is a 413", async () => {
  await expectRefusal(() => putRawBody(VALID_BODY.padEnd(LIMITS.requestBodyBytes + 1)), {
    status: 413,
    code: "body_over_256_kb",
  });
});

test("a very long query parameter is a 422 that names its limit", async () => {
  await expectRefusal(() => client.get(`/products?q=${"a".repeat(100_000)}`), {
    errors: { q: "max_100_characters" },
  });
});

test.each(["application/json", "application/x-www-form-urlencoded"])(
  "a POST that needs no body accepts an empty one labelled %s",
  async (contentType) => {
    const options = { rawBody: "", headers: { "content-type": contentType } };

    expect((await client.post("/passkeys/options", undefined, options)).status).toBe(200);
  },
);

test.each([
  ["unknown", "/unknown"],
  ["malformed", "/sessions/%zz"],
  ["too long", `/sessions/${"a".repeat(500)}`],
])("a path that is %s is a 404", async (_description, path) => {
  await expectRefusal(() => client.delete(path), { status: 404, code: "not_found" });
});

test.each([
  "/orders?type=&state=&limit=&after=",
  "/products?q=&barcode=",
  "/movements?from=&to=",
  "/subscriber-complaints?since=",
  "/stock?pos_id=",
])("the empty parameters of %s count as omitted", async (url) => {
  const expected = await client.get(url.split("?")[0]);

  expect(await client.get(url)).toMatchObject({ status: 200, body: expected.body });
});

test.each(["0", "201", "1.5", "ten"])("the page size %s is refused", async (limit) => {
  await expectRefusal(() => client.get(`/sessions?limit=${limit}`), {
    errors: { limit: "page_size_1_to_200" },
  });
});

test.each(["garbage", encodeCursor(["yesterday", 1])])(
  "the cursor %s is refused",
  async (after) => {
    await expectRefusal(() => client.get(`/sessions?after=${after}`), {
      errors: { after: "invalid_cursor" },
    });
  },
);

test.each(["/health", "/me", "/unknown"])(
  "the response to %s has security headers",
  async (path) => {
    const { headers } = await anonymous.get(path);

    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": "no-store",
      "content-security-policy": expect.stringContaining("default-src 'none'"),
      "strict-transport-security": expect.stringContaining("max-age="),
      "x-content-type-options": "nosniff",
    });
  },
);
