import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import { createSoftwareAuthenticator } from "../../doubles/software-authenticator.ts";
import { countByStatus, createHttpClient, sendInParallel } from "../../support/http-client.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { createEmail } from "./code-helpers.ts";

const CERT_FINGERPRINT = Array(32).fill("FB").join(":");
const ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s";
const REJECTED = { code: "passkey_rejected" };
const INVALID_CEREMONIES = [
  ["a wrong origin", { origin: "https://other.example" }],
  ["another Android app's origin", { origin: "android:apk-key-hash:AAAA" }],
  ["a wrong relying party", { rpId: "other.example" }],
  ["no user verification", { isUserVerified: false }],
] as const;

const server = await setUpTestServer({
  IOS_APP_IDS: "ABCDE12345.example.dawnstand",
  ANDROID_PACKAGE: "example.dawnstand",
  ANDROID_CERT_FINGERPRINTS: CERT_FINGERPRINT.toLowerCase(),
});
const { anonymous, backOffice, expectRefusal } = server;

const verifyPasskey = (body) => anonymous.post("/auth/passkey/verify", body);

async function enrolNewVendor() {
  const { vendor, client } = await server.signInNewVendor();
  const authenticator = createSoftwareAuthenticator();
  const response = await client.post("/passkeys", await authenticator.buildEnrolment(client));
  expect(response.status).toBe(201);
  return { vendor, client, authenticator, passkey: response.body };
}

describe("enrolment", () => {
  test("adds the passkey to the list", async () => {
    const { client, passkey } = await enrolNewVendor();

    expect(passkey).toMatchObject({ device_name: "Pixel 9", last_used_at: null });
    expect((await client.get("/passkeys")).body).toEqual({ items: [passkey], next: null });
  });

  test("excludes the credentials that the vendor already has", async () => {
    const { client, authenticator } = await enrolNewVendor();

    const { body } = await client.post("/passkeys/options");

    const id = authenticator.credentialId.toString("base64url");
    expect(body.excludeCredentials).toEqual([{ type: "public-key", id }]);
  });

  test.each([...INVALID_CEREMONIES, ["a certificate chain", { certificates: [Buffer.alloc(8)] }]])(
    "is refused with %s",
    async (_description, overrides) => {
      const { client } = await server.signInNewVendor();
      const body = await createSoftwareAuthenticator().buildEnrolment(client, overrides);

      await expectRefusal(() => client.post("/passkeys", body), REJECTED);
    },
  );

  test.each(["not JSON", "null", '{"challenge":7}'])(
    "is refused with the client data %s",
    async (clientData) => {
      const { client } = await server.signInNewVendor();
      const body = await createSoftwareAuthenticator().buildEnrolment(client);
      body.credential.response.clientDataJSON = Buffer.from(clientData).toString("base64url");

      await expectRefusal(() => client.post("/passkeys", body), REJECTED);
    },
  );

  test("is refused with another session's challenge", async () => {
    const [first, second] = [await server.signInNewVendor(), await server.signInNewVendor()];
    const body = await createSoftwareAuthenticator().buildEnrolment(first.client);

    await expectRefusal(() => second.client.post("/passkeys", body), REJECTED);
  });

  test("cannot take over another vendor's credential id", async () => {
    const { authenticator } = await enrolNewVendor();
    const { client } = await server.signInNewVendor();
    const body = await createSoftwareAuthenticator(authenticator.credentialId).buildEnrolment(
      client,
    );

    await expectRefusal(() => client.post("/passkeys", body), REJECTED);
  });

  test("succeeds when repeated with its idempotency key", async () => {
    const { client } = await server.signInNewVendor();
    const body = await createSoftwareAuthenticator().buildEnrolment(client);
    const idempotencyKey = randomUUID();
    const first = await client.post("/passkeys", body, { idempotencyKey });

    const repeat = await client.post("/passkeys", body, { idempotencyKey });

    expect(repeat).toMatchObject({ status: 201, body: first.body });
  });
});

describe("sign-in", () => {
  test.each([
    ["the server's origin", {}],
    ["the Android app's origin", { origin: ANDROID_ORIGIN }],
  ])("from %s gives the vendor's token", async (_description, overrides) => {
    const { vendor, authenticator } = await enrolNewVendor();

    const { body } = await verifyPasskey(
      await authenticator.buildVerification(anonymous, overrides),
    );

    const profile = await createHttpClient(server.url, body.token).get("/me");
    expect(profile.body.id).toBe(vendor.id);
  });

  test("records the passkey's last use", async () => {
    const { client, authenticator } = await enrolNewVendor();

    await verifyPasskey(await authenticator.buildVerification(anonymous));

    const { body } = await client.get("/passkeys");
    expect(body.items).toMatchObject([{ last_used_at: expect.any(String) }]);
  });

  test("accepts an answer once, also when it is replayed in parallel", async () => {
    const { authenticator } = await enrolNewVendor();
    const body = await authenticator.buildVerification(anonymous);

    const responses = await sendInParallel(5, () => verifyPasskey(body));

    expect(countByStatus(responses)).toEqual({ 200: 1, 422: 4 });
  });

  test.each(INVALID_CEREMONIES)("is refused with %s", async (_description, overrides) => {
    const { authenticator } = await enrolNewVendor();
    const body = await authenticator.buildVerification(anonymous, overrides);

    await expectRefusal(() => verifyPasskey(body), REJECTED);
  });

  test("is refused with an expired challenge", async () => {
    const { authenticator } = await enrolNewVendor();
    const body = await authenticator.buildVerification(anonymous);
    await backOffice.query("UPDATE passkey_challenges SET created_at = now() - interval '5 min'");

    await expectRefusal(() => verifyPasskey(body), REJECTED);
  });

  test("is refused with another key's signature", async () => {
    const { authenticator } = await enrolNewVendor();
    const otherAuthenticator = createSoftwareAuthenticator(authenticator.credentialId);
    const body = await otherAuthenticator.buildVerification(anonymous);

    await expectRefusal(() => verifyPasskey(body), REJECTED);
  });

  test("is refused after the passkey is removed", async () => {
    const { client, authenticator, passkey } = await enrolNewVendor();
    await client.delete(`/passkeys/${passkey.id}`);
    const body = await authenticator.buildVerification(anonymous);

    await expectRefusal(() => verifyPasskey(body), REJECTED);
  });

  test("is refused after the back office changes the vendor's address", async () => {
    const { vendor, authenticator } = await enrolNewVendor();
    await backOffice.update("vendors", vendor.id, { auth_subject: createEmail() });
    const body = await authenticator.buildVerification(anonymous);

    await expectRefusal(() => verifyPasskey(body), REJECTED);
  });
});

describe("the association files", () => {
  test("name the iOS app", async () => {
    const { body } = await anonymous.get("/.well-known/apple-app-site-association");

    expect(body).toEqual({ webcredentials: { apps: ["ABCDE12345.example.dawnstand"] } });
  });

  test("name the Android app and its certificate", async () => {
    const { body } = await anonymous.get("/.well-known/assetlinks.json");

    expect(body).toMatchObject([
      {
        relation: expect.arrayContaining(["delegate_permission/common.get_login_creds"]),
        target: { package_name: "example.dawnstand", sha256_cert_fingerprints: [CERT_FINGERPRINT] },
      },
    ]);
  });
});
