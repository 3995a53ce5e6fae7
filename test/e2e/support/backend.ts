import { once } from "node:events";
import { expect } from "@playwright/test";
import { runNode, spawnNode, waitUntilServing } from "../../../dev/child-processes.ts";
import { findFreePort } from "../../../dev/free-port.ts";
import { startGateway } from "../../../dev/gateway.ts";
import { findSignInCode, startMailCatcher } from "../../../dev/mail-catcher.ts";
import { connectBackOffice } from "../../support/back-office.ts";
import { createHttpClient } from "../../support/http-client.ts";
import { createTestDatabase } from "../../support/test-database.ts";
import { EXPORT_DIRECTORY } from "./global-setup.ts";

/** Starts the built server with a database, a mail catcher and a gateway of its own. */
export async function startBackend() {
  const database = await createTestDatabase();
  const mailCatcher = await startMailCatcher();
  const apiPort = await findFreePort();
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const app = { exportDirectory: EXPORT_DIRECTORY };
  const gateway = await startGateway({ port: 0, apiUrl, app });
  const backOffice = connectBackOffice(database.url);
  const anonymousClient = createHttpClient(apiUrl);

  const settings = {
    DATABASE_URL: database.url,
    SMTP_URL: mailCatcher.url,
    MAIL_FROM: "Dawnstand <no-reply@dawnstand.example>",
    PUBLIC_URL: gateway.url,
    HOST: "127.0.0.1",
    PORT: String(apiPort),
    LOG_LEVEL: "error",
    DATABASE_POOL_SIZE: "3",
    DATABASE_TIMEOUT_MS: "30000",
    SMTP_TIMEOUT_MS: "30000",
  };
  let serverProcess;

  async function stop() {
    await gateway.stop();
    if (serverProcess?.kill()) await once(serverProcess, "exit");
    await Promise.all([backOffice.close(), mailCatcher.stop()]);
    await database.drop();
  }

  async function readSignInCode(email: string) {
    return findSignInCode(await mailCatcher.takeMail(email.trim().toLowerCase()));
  }

  /** Signs in over HTTP, as a second phone would, and returns an API client. */
  async function signIn({ auth_subject: email }, deviceName = "Browser") {
    await anonymousClient.post("/auth/code", { email });
    const input = { email, code: await readSignInCode(email), device_name: deviceName };
    const response = await anonymousClient.post("/auth/verify", input);
    expect(response.status).toBe(200);
    return createHttpClient(apiUrl, response.body.token);
  }

  try {
    await runNode(["server/dist/migrate.js"], settings);
    serverProcess = spawnNode(["server/dist/main.js"], settings);
    await waitUntilServing(serverProcess, `${apiUrl}/health`);
  } catch (error) {
    await stop();
    throw error;
  }

  return { apiUrl, appUrl: gateway.url, backOffice, mailCatcher, readSignInCode, signIn, stop };
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;
