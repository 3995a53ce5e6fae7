import assert from "node:assert/strict";
import { startMailCatcher, type MailCatcher } from "../../dev/mail-catcher.ts";
import { LOCAL_SETTINGS, migrateDatabase, startServerProcess } from "../../dev/server-process.ts";
import { connectToServer } from "./connect-server.ts";
import { createHttpClient } from "./http-client.ts";
import { createTestDatabase } from "./test-database.ts";

const TEST_SETTINGS = {
  ...LOCAL_SETTINGS,
  HOST: "127.0.0.1",
  LOG_LEVEL: "error",
  DATABASE_POOL_SIZE: "4",
  DATABASE_TIMEOUT_MS: "30000",
  SMTP_TIMEOUT_MS: "30000",
};

interface LaunchOptions {
  /** With `DATABASE_URL` among them, the server uses that database and leaves it in place. */
  settings?: NodeJS.ProcessEnv;
  /** The catcher that `settings.SMTP_URL` leads to through a proxy. */
  mailCatcher?: MailCatcher;
  /** The name of a migrated database to copy. Without it, an empty database is migrated. */
  templateName?: string;
  /** The default runs the build of `buildServer` in a child process. */
  startApi?: (environment) => Promise<{ url: string; stop(): Promise<void> }>;
}

/** Starts the real server with a database and a mail catcher of its own, under any test runner. */
export async function launchServer(options: LaunchOptions = {}) {
  const { settings = {}, templateName, startApi = startServerProcess } = options;
  const ownDatabase = settings.DATABASE_URL ? undefined : await createTestDatabase(templateName);
  const mailCatcher = options.mailCatcher ?? (await startMailCatcher());
  const environment = {
    ...TEST_SETTINGS,
    DATABASE_URL: ownDatabase?.url,
    SMTP_URL: mailCatcher.url,
    ...settings,
  };
  const releaseResources = () => Promise.all([mailCatcher.stop(), ownDatabase?.drop()]);

  let api;
  try {
    if (ownDatabase && !templateName) await migrateDatabase(ownDatabase.url);
    api = await startApi(environment);
  } catch (error) {
    await releaseResources();
    throw error;
  }
  const clients = connectToServer({ url: api.url, databaseUrl: environment.DATABASE_URL });
  const { anonymous, backOffice } = clients;

  function readSignInCode(email: string) {
    return mailCatcher.takeSignInCode(email.trim().toLowerCase());
  }

  async function requestCode(email: string) {
    assert.equal((await anonymous.post("/auth/code", { email })).status, 202);
    return readSignInCode(email);
  }

  async function signInByCode({ auth_subject: email }, deviceName?: string) {
    const code = await requestCode(email);
    const response = await anonymous.post("/auth/verify", { email, code, device_name: deviceName });
    assert.equal(response.status, 200);
    // All tests share one client address, whose hourly limit would stop a long test file.
    await backOffice.query("DELETE FROM sign_in_codes WHERE email = normalize_email($1)", [email]);
    return createHttpClient(api.url, response.body.token);
  }

  async function stop() {
    await Promise.all([api.stop(), backOffice.close()]);
    await releaseResources();
  }

  return {
    ...api,
    ...clients,
    environment,
    mailCatcher,
    readSignInCode,
    requestCode,
    signInByCode,
    stop,
  };
}
