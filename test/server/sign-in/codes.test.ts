import { randomUUID } from "node:crypto";
import { beforeEach, describe, expect, test } from "vitest";
import { createHttpClient } from "../../support/http-client.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { backdateCodes, createEmail, sendWrongCodes } from "./code-helpers.ts";

const server = await setUpTestServer();
const { anonymous, backOffice, mailCatcher, requestCode } = server;

const verifyCode = (email, code) => anonymous.post("/auth/verify", { email, code });
const WRONG_CODE = { status: 422, body: { code: "wrong_code", errors: { code: "wrong_code" } } };

beforeEach(() => backOffice.query("DELETE FROM sign_in_codes"));

test("an address matches its vendor whatever the case and outer spaces of either", async () => {
  const vendor = await backOffice.addVendor({ auth_subject: "KIOSK@example.com  " });
  const code = await requestCode(" Kiosk@Example.com ");

  const { body } = await verifyCode(" Kiosk@Example.com ", code);

  const profile = await createHttpClient(server.url, body.token).get("/me");
  expect(profile.body.id).toBe(vendor.id);
});

test("a code pasted with a space is accepted", async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const response = await verifyCode(email, `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(response.status).toBe(200);
});

test("a vendor, an inactive vendor and an unknown address get the same answer and mail", async () => {
  const emails = [
    (await backOffice.addVendor()).auth_subject,
    (await backOffice.addVendor({ active: false })).auth_subject,
    createEmail(),
  ];

  const outcomes = await Promise.all(
    emails.map(async (email) => {
      const { status, body } = await anonymous.post("/auth/code", { email });
      const mail = await mailCatcher.takeMail(email);
      return { status, body, text: mail.text.replace(/\d{6}/, "") };
    }),
  );

  expect(outcomes[0].status).toBe(202);
  expect(outcomes).toEqual([outcomes[0], outcomes[0], outcomes[0]]);
});

test.each([
  ["en", /^\d{6} is your Dawnstand code$/],
  ["es", /^\d{6} es tu código de Dawnstand$/],
])("the mail is written in the requested language: %s", async (language, expectedSubject) => {
  const email = createEmail();

  await anonymous.post("/auth/code", { email, language });

  expect((await mailCatcher.takeMail(email)).subject).toMatch(expectedSubject);
});

test.each(["kiosk", "a@example.com\r\nBcc: b@example.com", "a@example.com, b@example.com"])(
  "the malformed address %j is refused",
  async (email) => {
    const response = await anonymous.post("/auth/code", { email });

    expect(response).toMatchObject({ status: 422, body: { errors: { email: "invalid_email" } } });
  },
);

test("a code works once, also for parallel requests", async () => {
  const email = createEmail();
  const code = await requestCode(email);

  const responses = await Promise.all([1, 2, 3].map(() => verifyCode(email, code)));

  expect(responses.map((response) => response.status).sort()).toEqual([200, 422, 422]);
});

describe("a used code", () => {
  async function setUpUsedCode() {
    const { auth_subject: email } = await backOffice.addVendor();
    const verification = { email, code: await requestCode(email), request_id: randomUUID() };
    const { token } = (await anonymous.post("/auth/verify", verification)).body;
    return { verification, client: createHttpClient(server.url, token) };
  }

  test("opens the same session again for the same request_id", async () => {
    const { verification } = await setUpUsedCode();

    const { token } = (await anonymous.post("/auth/verify", verification)).body;

    const { body } = await createHttpClient(server.url, token).get("/sessions");
    expect(body.items).toMatchObject([{ current: true }]);
  });

  test("is refused for another request_id", async () => {
    const { verification } = await setUpUsedCode();

    const response = await anonymous.post("/auth/verify", {
      ...verification,
      request_id: randomUUID(),
    });

    expect(response).toMatchObject(WRONG_CODE);
  });

  test("is refused once its session has ended", async () => {
    const { verification, client } = await setUpUsedCode();
    await client.delete("/auth/session");

    expect(await anonymous.post("/auth/verify", verification)).toMatchObject(WRONG_CODE);
  });
});

test("a code does not work for another address", async () => {
  const code = await requestCode(createEmail());

  expect(await verifyCode(createEmail(), code)).toMatchObject(WRONG_CODE);
});

test("a new code replaces the previous one", async () => {
  const email = createEmail();
  const previousCode = await requestCode(email);
  await verifyCode(email, await requestCode(email));

  expect(await verifyCode(email, previousCode)).toMatchObject(WRONG_CODE);
});

test.each([
  ["9 minutes", 200],
  ["10 minutes", 422],
])("a code that is %s old gives %i", async (age, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(email);
  await backdateCodes(backOffice, age);

  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test.each([
  [4, 200],
  [5, 422],
])("after %i wrong attempts the right code gives %i", async (attemptCount, expectedStatus) => {
  const email = createEmail();
  const code = await requestCode(email);
  await sendWrongCodes(anonymous, email, code, attemptCount);

  expect((await verifyCode(email, code)).status).toBe(expectedStatus);
});

test("neither a code nor a token is stored as it is", async () => {
  const email = createEmail();
  const code = await requestCode(email);
  const { token } = (await verifyCode(email, code)).body;

  const [codeRow] = await backOffice.query("SELECT * FROM sign_in_codes");
  const [sessionRow] = await backOffice.query("SELECT * FROM sessions WHERE email = $1", [email]);

  expect(Object.values(codeRow).map(String)).not.toContain(code);
  expect(Object.values(sessionRow).map(String)).not.toContain(token);
});
