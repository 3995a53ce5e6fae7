import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { countByStatus, sendInParallel } from "../../support/http-client.ts";
import { setUpTestServer, startTestServer } from "../../support/test-server.ts";
import { backdateCodes, createEmail, sendWrongCodes } from "./code-helpers.ts";

const server = await setUpTestServer();
const { anonymous, backOffice, requestCode } = server;

const postCode = (email) => anonymous.post("/auth/code", { email });

async function exhaustDailyAttempts(email) {
  for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) {
    await sendWrongCodes(anonymous, email, await requestCode(email), 5);
  }
}

beforeEach(() => backOffice.query("DELETE FROM sign_in_codes"));

test("an e-mail address gets 5 codes an hour from one network, also in parallel", async () => {
  const email = createEmail();

  const responses = await sendInParallel(12, () => postCode(email));

  expect(countByStatus(responses)).toEqual({ 202: 5, 429: 7 });
  expect(server.mailCatcher.mails.filter((mail) => mail.to === email)).toHaveLength(5);
});

test("the refusal names the limit and when to retry", async () => {
  const email = createEmail();
  await sendInParallel(5, () => postCode(email));
  await backdateCodes(backOffice, "40 minutes");

  const { body, headers } = await postCode(email);

  expect(body.code).toBe("too_many_codes");
  expect(body.message).toContain("5 codes an hour");
  expect(Math.ceil(Number(headers.get("retry-after")) / 60)).toBe(20);
});

test("an e-mail address gets codes again after an hour", async () => {
  const email = createEmail();
  await sendInParallel(5, () => postCode(email));
  await backdateCodes(backOffice, "1 hour");

  expect((await postCode(email)).status).toBe(202);
});

test("a client address gets 60 codes an hour, also in parallel", async () => {
  const responses = await sendInParallel(65, () => postCode(createEmail()));

  expect(countByStatus(responses)).toEqual({ 202: 60, 429: 5 });
});

test("after a network's 20 wrong attempts in a day even the right code is refused", async () => {
  const email = createEmail();
  await exhaustDailyAttempts(email);
  await backdateCodes(backOffice, "23 hours");

  const response = await anonymous.post("/auth/verify", { email, code: await requestCode(email) });

  expect(response).toMatchObject({ status: 429, body: { code: "too_many_attempts" } });
});

test("wrong attempts stop counting after a day", async () => {
  const email = createEmail();
  await exhaustDailyAttempts(email);
  await backdateCodes(backOffice, "24 hours");

  const response = await anonymous.post("/auth/verify", { email, code: await requestCode(email) });

  expect(response.status).toBe(200);
});

describe("the client address that a code counts against", () => {
  test.each([
    ["", "203.0.113.7", "127.0.0.1/32"],
    ["192.0.2.0/24", "203.0.113.7", "127.0.0.1/32"],
    ["true", "198.51.100.1, 203.0.113.7", "203.0.113.7/32"],
    ["loopback, 192.0.2.0/24", "198.51.100.1, 203.0.113.7, 192.0.2.5", "203.0.113.7/32"],
    ["true", "203.0.113.7:51234", "203.0.113.7/32"],
    ["true", "::ffff:203.0.113.7", "203.0.113.7/32"],
    ["true", "2001:db8:1:2:3:4:5:6", "2001:db8:1:2::/64"],
    ["true", "[2001:db8:1:2::6]:51234", "2001:db8:1:2::/64"],
    ["true", "unknown", "0.0.0.0/32"],
  ])("TRUST_PROXY=%j and X-Forwarded-For %j give %s", async (TRUST_PROXY, header, expected) => {
    const proxied = await startTestServer({ DATABASE_URL: server.databaseUrl, TRUST_PROXY });
    onTestFinished(proxied.stop);
    const headers = { "x-forwarded-for": header };

    await proxied.anonymous.post("/auth/code", { email: createEmail() }, { headers });

    const rows = await backOffice.query("SELECT client_network FROM sign_in_codes");
    expect(rows).toEqual([{ client_network: expected }]);
  });
});
