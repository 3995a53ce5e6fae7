import { beforeEach, expect, onTestFinished, test, vi } from "vitest";
import * as codeHash from "../../../server/src/auth/code-hash.ts";
import { countByStatus, sendInParallel } from "../../support/http-client.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { backdateCodes, createEmail, sendWrongCodes } from "./code-helpers.ts";

const server = await setUpTestServer({ TRUST_PROXY: "loopback" });
const { backOffice } = server;

let email;

/** Returns a client of the local server whose requests a proxy has marked as from `address`. */
function createNetworkClient(address) {
  const options = { headers: { "x-forwarded-for": address } };
  const post = (path, body?) => server.anonymous.post(path, body, options);
  return {
    post,
    verifyCode: (code) => post("/auth/verify", { email, code }),
    async requestCode() {
      expect((await post("/auth/code", { email })).status).toBe(202);
      return server.readSignInCode(email);
    },
  };
}

async function exhaustDailyGuesses(client) {
  for (let codeIndex = 0; codeIndex < 4; codeIndex += 1) {
    await sendWrongCodes(client, email, await client.requestCode(), 5);
  }
}

const vendor = createNetworkClient("203.0.113.1");
const stranger = createNetworkClient("198.51.100.1");

beforeEach(async () => {
  email = createEmail();
  await backOffice.query("DELETE FROM sign_in_codes; DELETE FROM passkey_challenges");
});

test("the vendor signs in after a stranger's four codes and 20 wrong guesses", async () => {
  await exhaustDailyGuesses(stranger);

  expect((await vendor.verifyCode(await vendor.requestCode())).status).toBe(200);
});

test("the vendor gets a code after a stranger has used the hour's codes", async () => {
  await sendInParallel(6, () => stranger.post("/auth/code", { email }));

  expect((await vendor.post("/auth/code", { email })).status).toBe(202);
});

test("a stranger's newer code does not replace the vendor's", async () => {
  const code = await vendor.requestCode();
  await stranger.requestCode();

  expect((await vendor.verifyCode(code)).status).toBe(200);
});

test("a stranger's guesses do not exhaust the vendor's code", async () => {
  const code = await vendor.requestCode();
  await sendWrongCodes(stranger, email, code, 10);

  expect((await vendor.verifyCode(code)).status).toBe(200);
});

test("a code works after the phone moves to a network whose own code has expired", async () => {
  const homeNetwork = createNetworkClient("203.0.113.2");
  await homeNetwork.requestCode();
  await backdateCodes(backOffice, "10 minutes");

  expect((await homeNetwork.verifyCode(await vendor.requestCode())).status).toBe(200);
});

test("a guess tests only the code of its own network", async () => {
  await stranger.requestCode();

  expect((await stranger.verifyCode(await vendor.requestCode())).status).toBe(422);
});

test("an address takes 100 wrong guesses a day from all networks together", async () => {
  for (let host = 1; host <= 5; host += 1) {
    await exhaustDailyGuesses(createNetworkClient(`198.51.100.${host}`));
  }

  const response = await vendor.verifyCode(await vendor.requestCode());

  expect(response).toMatchObject({ status: 429, body: { code: "too_many_attempts" } });
});

test("a refused code request computes no hash", async () => {
  const hashCode = vi.spyOn(codeHash, "hashCode");
  onTestFinished(() => hashCode.mockRestore());

  await sendInParallel(100, () => stranger.post("/auth/code", { email }));

  expect(hashCode).toHaveBeenCalledTimes(5);
});

test("a network stores at most 100 passkey challenges", async () => {
  const responses = await sendInParallel(110, () => stranger.post("/auth/passkey/options"));

  expect(countByStatus(responses)).toEqual({ 200: 100, 429: 10 });
  expect(await backOffice.query("SELECT FROM passkey_challenges")).toHaveLength(100);
  expect((await vendor.post("/auth/passkey/options")).status).toBe(200);
});
