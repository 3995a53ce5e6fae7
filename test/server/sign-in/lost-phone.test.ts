import { expect, test } from "vitest";
import { createSoftwareAuthenticator } from "../../doubles/software-authenticator.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();
const { anonymous } = server;

async function setUpPhone(vendor) {
  const client = await server.signIn(vendor);
  const authenticator = createSoftwareAuthenticator();
  await client.post("/passkeys", await authenticator.buildEnrolment(client));
  const session = (await client.get("/sessions")).body.items.find((item) => item.current);
  const signInWithPasskey = async () =>
    anonymous.post("/auth/passkey/verify", await authenticator.buildVerification(anonymous));
  return { client, session, signInWithPasskey };
}

const vendor = await server.backOffice.addVendor();
const lostPhone = await setUpPhone(vendor);
const keptPhone = await setUpPhone(vendor);
const otherVendorPhone = await setUpPhone(await server.backOffice.addVendor());
await keptPhone.client.post(`/sessions/${lostPhone.session.id}/lost`);

test("the lost phone's token is refused", async () => {
  expect((await lostPhone.client.get("/me")).status).toBe(401);
});

test.each([
  ["the lost phone's passkey", lostPhone],
  ["a passkey that may have synced to the lost phone", keptPhone],
])("%s no longer signs in", async (_description, phone) => {
  expect((await phone.signInWithPasskey()).body.code).toBe("passkey_rejected");
});

test("the vendor's other phone stays signed in", async () => {
  expect((await keptPhone.client.get("/me")).status).toBe(200);
});

test("another vendor's passkey still signs in", async () => {
  expect((await otherVendorPhone.signInWithPasskey()).status).toBe(200);
});
