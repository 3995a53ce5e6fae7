import { createRequire } from "node:module";
import { spawnNode, waitUntilServing } from "./child-processes.ts";
import { prepareDevDatabase } from "./dev-database.ts";
import { findFreePort } from "./free-port.ts";
import { startGateway } from "./gateway.ts";
import { findSignInCode, startMailCatcher, type CaughtMail } from "./mail-catcher.ts";
import { DEV_DATABASE_URL } from "./postgres.ts";
import { SAMPLE_VENDORS } from "./sample-data/accounts.ts";
import { loadSampleData } from "./sample-data/load-sample-data.ts";
import { migrateDatabase, startServerProcess } from "./server-process.ts";

const API_PORT = process.env.PORT ?? "3000";
const APP_PORT = process.env.APP_PORT ?? "8080";
const APP_URL = `http://localhost:${APP_PORT}`;
const EXPO_CLI = createRequire(import.meta.url).resolve("expo/bin/cli");

function printMail(mail: CaughtMail): void {
  const code = findSignInCode(mail);
  console.log(
    code ? `Sign-in code for ${mail.to}: ${code}` : `Mail to ${mail.to}: ${mail.subject}`,
  );
}

function printAddresses(apiUrl: string, smtpUrl: string): void {
  const logins = SAMPLE_VENDORS.map(({ email, summary }) => `  ${email.padEnd(22)} ${summary}`);
  console.log(`
Dawnstand is running. Ctrl-C stops it.

  App   ${APP_URL}
  API   ${apiUrl}
  Mail  ${smtpUrl}

Sample logins (each mailed code is printed here):
${logins.join("\n")}
`);
}

async function startMetro() {
  const port = String(await findFreePort());
  const url = `http://localhost:${port}`;
  const child = spawnNode(
    [EXPO_CLI, "start", "dev/browser", "--web", "--localhost", "--port", port],
    {
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_UNSTABLE_HEADLESS: "1",
      BROWSER: "none",
    },
  );
  await waitUntilServing(child, `${url}/status`);
  return { child, url };
}

async function startDevEnvironment(): Promise<void> {
  await prepareDevDatabase(DEV_DATABASE_URL);
  const mailCatcher = await startMailCatcher({ onMail: printMail });
  await migrateDatabase(DEV_DATABASE_URL);
  await loadSampleData({ databaseUrl: DEV_DATABASE_URL, coverOrigin: APP_URL, now: new Date() });

  const [server, metro] = await Promise.all([
    startServerProcess({
      DATABASE_URL: DEV_DATABASE_URL,
      SMTP_URL: mailCatcher.url,
      PUBLIC_URL: APP_URL,
      PORT: API_PORT,
      LOG_LEVEL: process.env.LOG_LEVEL ?? "warn",
    }),
    startMetro(),
  ]);
  // Exiting also stops the other process.
  for (const { child } of [server, metro]) {
    child.once("exit", (exitCode) => process.exit(exitCode ?? 0));
  }
  await startGateway({ port: Number(APP_PORT), apiUrl: server.url, app: { metroUrl: metro.url } });
  printAddresses(server.url, mailCatcher.url);
}

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.once(signal, () => process.exit(0));

await startDevEnvironment().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
