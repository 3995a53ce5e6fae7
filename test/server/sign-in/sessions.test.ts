import { describe, expect, test } from "vitest";
import { sendInParallel } from "../../support/http-client.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { createEmail } from "./code-helpers.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const getStatus = async (client) => (await client.get("/sessions")).status;

function backdateLastUse(vendor, interval) {
  return backOffice.query(
    "UPDATE sessions SET last_used_at = last_used_at - $2::interval WHERE vendor_id = $1",
    [vendor.id, interval],
  );
}

async function signInNewVendor() {
  const vendor = await server.backOffice.addVendor();
  return { vendor, client: await server.signInByCode(vendor) };
}

describe("a token", () => {
  test("expires 30 days after its last use", async () => {
    const { vendor, client } = await signInNewVendor();
    await backdateLastUse(vendor, "30 days");

    expect(await getStatus(client)).toBe(401);
  });

  test("is renewed by use", async () => {
    const { vendor, client } = await signInNewVendor();
    await backdateLastUse(vendor, "29 days");
    await client.get("/me");
    await backdateLastUse(vendor, "29 days");

    expect(await getStatus(client)).toBe(200);
  });

  test("is refused on the first request after sign-out", async () => {
    const { client } = await signInNewVendor();

    await client.delete("/auth/session");

    expect(await getStatus(client)).toBe(401);
  });

  test("is refused on the first request after deactivation", async () => {
    const { vendor, client } = await signInNewVendor();
    await client.get("/me");

    await backOffice.update("vendors", vendor.id, { active: false });

    expect(await getStatus(client)).toBe(403);
  });

  test("with no vendor can sign out", async () => {
    const client = await server.signInByCode({ auth_subject: createEmail() });

    expect((await client.delete("/auth/session")).status).toBe(204);
  });

  test("no longer opens a vendor whose address has changed", async () => {
    const { vendor, client } = await signInNewVendor();

    await backOffice.update("vendors", vendor.id, { auth_subject: createEmail() });

    expect(await getStatus(client)).toBe(403);
  });

  test("stays refused when the vendor gets its address back", async () => {
    const { vendor, client } = await signInNewVendor();
    await backOffice.update("vendors", vendor.id, { auth_subject: createEmail() });

    await backOffice.update("vendors", vendor.id, { auth_subject: vendor.auth_subject });

    expect(await getStatus(client)).toBe(401);
  });

  test("survives a change of its address's case", async () => {
    const { vendor, client } = await signInNewVendor();

    await backOffice.update("vendors", vendor.id, {
      auth_subject: vendor.auth_subject.toUpperCase(),
    });

    expect(await getStatus(client)).toBe(200);
  });

  test("does not open another vendor who is given its address", async () => {
    const { vendor, client } = await signInNewVendor();
    await backOffice.update("vendors", vendor.id, { auth_subject: createEmail() });

    await backOffice.addVendor({ auth_subject: vendor.auth_subject });

    expect(await getStatus(client)).toBe(403);
  });

  test("resolves to its own vendor among parallel requests", async () => {
    const accounts = await Promise.all([1, 2, 3].map(() => signInNewVendor()));
    const getAccount = (index) => accounts[index % accounts.length];

    const responses = await sendInParallel(60, (index) => getAccount(index).client.get("/me"));

    const expectedIds = responses.map((_, index) => getAccount(index).vendor.id);
    expect(responses.map((response) => response.body.id)).toEqual(expectedIds);
  });
});

describe("the signed-in phones", () => {
  async function signInTwoPhones() {
    const vendor = await backOffice.addVendor();
    const oldPhone = await server.signInByCode(vendor, "Old phone");
    const newPhone = await server.signInByCode(vendor, "New phone");
    return { oldPhone, newPhone };
  }

  test("are listed newest first, with the current one marked", async () => {
    const { oldPhone } = await signInTwoPhones();

    expect((await oldPhone.get("/sessions")).body.items).toMatchObject([
      { device_name: "New phone", current: false },
      { device_name: "Old phone", current: true },
    ]);
  });

  test("are listed in pages", async () => {
    const { newPhone } = await signInTwoPhones();
    const firstPage = await newPhone.get("/sessions?limit=1");

    const lastPage = await newPhone.get(`/sessions?limit=1&after=${firstPage.body.next}`);

    expect(lastPage.body).toMatchObject({ items: [{ device_name: "Old phone" }], next: null });
  });

  test("omit an expired session", async () => {
    const { vendor } = await signInNewVendor();
    await backdateLastUse(vendor, "30 days");
    const client = await server.signInByCode(vendor);

    expect((await client.get("/sessions")).body.items).toMatchObject([{ current: true }]);
  });

  test("can sign a lost one out", async () => {
    const { oldPhone, newPhone } = await signInTwoPhones();
    const [, oldSession] = (await newPhone.get("/sessions")).body.items;

    await newPhone.delete(`/sessions/${oldSession.id}`);

    expect([await getStatus(oldPhone), await getStatus(newPhone)]).toEqual([401, 200]);
  });
});
