import { expect, test } from "vitest";
import { TEST_TIME_ZONE } from "../../support/back-office.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

test("GET /me returns the vendor with the distributor and the server's time", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const requestedAt = new Date().toISOString();

  const { body } = await client.get("/me");

  expect(body).toMatchObject({
    id: vendor.id,
    auth_subject: vendor.auth_subject,
    name: vendor.name,
    active: true,
    distributor: { id: vendor.distributor_id, time_zone: TEST_TIME_ZONE, currency: "EUR" },
  });
  expect(body.now >= requestedAt).toBe(true);
});

test("GET /me is a 404 for an address with no vendor", async () => {
  const client = await server.signInByCode({ auth_subject: "unknown@example.com" });

  await server.expectRefusal(() => client.get("/me"), { status: 404, code: "not_found" });
});

test("GET /me reports an inactive vendor", async () => {
  const { client } = await server.signInNewVendor({ active: false });

  expect(await client.get("/me")).toMatchObject({ status: 200, body: { active: false } });
});

test("the language follows Accept-Language until one is saved", async () => {
  const { client } = await server.signInNewVendor();

  const { body } = await client.get("/me", { headers: { "accept-language": "es-AR,en;q=0.5" } });

  expect(body.preferences).toEqual({ language: "es", complaint_emails: true });
});

test("PUT /me/preferences replaces the saved preferences", async () => {
  const { client } = await server.signInNewVendor();
  await client.put("/me/preferences", { language: "en", complaint_emails: false });
  const preferences = { language: "es", complaint_emails: true };

  const response = await client.put("/me/preferences", preferences);

  expect(response.body).toEqual(preferences);
  const profile = await client.get("/me", { headers: { "accept-language": "en" } });
  expect(profile.body.preferences).toEqual(preferences);
});

test("a preference that is saved alone keeps the other phone's", async () => {
  const { vendor, client } = await server.signInNewVendor();
  await client.put("/me/preferences", { complaint_emails: false });

  const { body } = await (await server.signIn(vendor)).put("/me/preferences", { language: "es" });

  expect(body).toEqual({ language: "es", complaint_emails: false });
});

test("a first save of the language leaves complaint e-mails on", async () => {
  const { client } = await server.signInNewVendor();

  const { body } = await client.put("/me/preferences", { language: "es" });

  expect(body.complaint_emails).toBe(true);
});

test("a first save without a language keeps that of Accept-Language", async () => {
  const { client } = await server.signInNewVendor();
  const headers = { "accept-language": "es" };

  const { body } = await client.put("/me/preferences", { complaint_emails: true }, { headers });

  expect(body.language).toBe("es");
});
