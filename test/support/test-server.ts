import { afterAll, expect, inject } from "vitest";
import { findSignInCode, startMailCatcher, type MailCatcher } from "../../dev/mail-catcher.ts";
import { Settings, type Environment } from "../../server/src/settings.ts";
import { startServer } from "../../server/src/start-server.ts";
import { connectBackOffice } from "./back-office.ts";
import { createHttpClient, type HttpResponse } from "./http-client.ts";
import { getTableChecksums } from "./table-checksums.ts";
import { createTestDatabase } from "./test-database.ts";

function createMigratedDatabase() {
  return createTestDatabase(inject("templateDatabaseName"));
}

/**
 * Starts the real server in this process, with a mail catcher and a database of its own.
 * `overrides` are settings. With `DATABASE_URL` among them, it uses that database and keeps it.
 * Pass `existingMailCatcher` when `SMTP_URL` leads to one through a proxy.
 */
export async function startTestServer(
  overrides: Environment = {},
  existingMailCatcher?: MailCatcher,
) {
  const ownDatabase = overrides.DATABASE_URL ? undefined : await createMigratedDatabase();
  const mailCatcher = existingMailCatcher ?? (await startMailCatcher());
  const environment = {
    DATABASE_URL: ownDatabase?.url,
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: "Dawnstand <no-reply@dawnstand.example>",
    PUBLIC_URL: "https://api.dawnstand.example",
    PORT: "0",
    LOG_LEVEL: "error",
    DATABASE_POOL_SIZE: "4",
    DATABASE_TIMEOUT_MS: "30000",
    SMTP_TIMEOUT_MS: "30000",
    ...overrides,
  };
  const app = await startServer(new Settings(environment));
  const url = await app.getUrl();
  const backOffice = connectBackOffice(environment.DATABASE_URL);
  const anonymous = createHttpClient(url);

  async function requestCode(email: string) {
    const response = await anonymous.post("/auth/code", { email });
    expect(response.status).toBe(202);
    return findSignInCode(await mailCatcher.takeMail(email.trim().toLowerCase()));
  }

  async function signIn({ auth_subject: email }, deviceName?: string) {
    const code = await requestCode(email);
    const response = await anonymous.post("/auth/verify", { email, code, device_name: deviceName });
    expect(response.status).toBe(200);
    // All tests share one client address, whose hourly limit would stop a long test file.
    await backOffice.query("DELETE FROM sign_in_codes WHERE email = normalize_email($1)", [email]);
    return createHttpClient(url, response.body.token);
  }

  async function signInNewVendor(columns = {}) {
    const vendor = await backOffice.addVendor(columns);
    return { vendor, client: await signIn(vendor) };
  }

  async function expectNoChange(sendRequest: () => Promise<HttpResponse>) {
    const checksumsBefore = await getTableChecksums(backOffice);
    const response = await sendRequest();
    expect(await getTableChecksums(backOffice)).toEqual(checksumsBefore);
    return response;
  }

  /** Asserts the response's status (422 by default) and body fields, and that no table changed. */
  async function expectRefusal(
    sendRequest: () => Promise<HttpResponse>,
    { status = 422, ...body }: { status?: number; code?: string; errors?: object },
  ) {
    return expectNoChange(async () => {
      const response = await sendRequest();
      expect({ status: response.status, body: response.body }).toMatchObject({ status, body });
      return response;
    });
  }

  async function stop() {
    await app.close();
    await Promise.all([backOffice.close(), mailCatcher.stop()]);
    await ownDatabase?.drop();
  }

  return {
    app,
    url,
    databaseUrl: environment.DATABASE_URL,
    environment,
    backOffice,
    mailCatcher,
    anonymous,
    requestCode,
    signIn,
    signInNewVendor,
    expectNoChange,
    expectRefusal,
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts a server that stops after the file's last test. Await it at the top level of the file. */
export async function setUpTestServer(...parameters: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...parameters);
  afterAll(server.stop);
  return server;
}
