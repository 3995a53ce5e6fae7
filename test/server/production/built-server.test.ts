import { rename } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { findSignInCode } from "../../../dev/mail-catcher.ts";
import { countByStatus, createHttpClient } from "../../support/http-client.ts";
import { setUpServerBuild } from "./shipped-server.ts";
import { startTcpProxy } from "../../support/tcp-proxy.ts";
import { createTestDatabase } from "../../support/test-database.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { writeCatalogFile } from "../catalog-import/catalog-files.ts";
import { createEmail, sendWrongCodes } from "../sign-in/code-helpers.ts";

const { environment, backOffice, mailCatcher, ...server } = await setUpTestServer();
const { buildDirectory, spawnEntry, startProcess } = await setUpServerBuild();

async function createEmptyDatabase() {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  return { DATABASE_URL: database.url };
}

test("the build migrates an empty database and serves it without dev/ and test/", async () => {
  const database = await createEmptyDatabase();
  await spawnEntry("migrate", database).exit;

  const { url } = await startProcess({ ...environment, ...database });

  expect((await createHttpClient(url).get("/health")).body).toEqual({ status: "ok" });
});

test("two concurrent migration runs both succeed", async () => {
  const database = await createEmptyDatabase();

  const results = await Promise.all([1, 2].map(() => spawnEntry("migrate", database).exit));

  expect(results).toMatchObject([{ exitCode: 0 }, { exitCode: 0 }]);
});

test.each([
  ["2.40", 0, "1 added, 0 changed, 0 unchanged"],
  ["free", 1, 'Row 2, column price: "free" is not a number.'],
])(
  "importing a catalog with the price %s exits with %i",
  async (price, exitCode, expectedOutput) => {
    const { id } = await backOffice.addDistributor();
    const content = `title,edition,edition_date,price\nLa Peña,1,4/3/2027,${price}`;
    const filePath = await writeCatalogFile(Buffer.from(content, "latin1"));
    const args = ["--distributor", id, "--encoding=windows-1252", "--date-order=dmy", filePath];

    const result = await spawnEntry("import-catalog", { DATABASE_URL: server.databaseUrl }, args)
      .exit;

    expect(result).toEqual({ exitCode, output: expect.stringContaining(expectedOutput) });
  },
);

test("a missing setting stops the start with its name", async () => {
  const result = await spawnEntry("main", { ...environment, SMTP_URL: undefined }).exit;

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("SMTP_URL is required") });
});

test("pending migrations stop the start with the command to run", async () => {
  const result = await spawnEntry("main", { ...environment, ...(await createEmptyDatabase()) })
    .exit;

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("npm run migrate") });
});

test("an unreachable database stops the start with the setting's name", async () => {
  const proxy = await startTcpProxy(server.databaseUrl);
  onTestFinished(proxy.stop);
  proxy.resetConnections();

  const result = await spawnEntry("main", { ...environment, DATABASE_URL: proxy.url }).exit;

  expect(result).toEqual({ exitCode: 1, output: expect.stringContaining("DATABASE_URL") });
});

test("a PDF thread that cannot load its files fails one request, not the process", async () => {
  const { url } = await startProcess(environment);
  const client = createHttpClient(url, (await server.signInNewVendor()).client.token);
  const getSummary = () => client.get("/movements/summary?month=2026-02");
  const workerPath = join(buildDirectory, "server/dist/pdf/pdf.worker.js");

  await rename(workerPath, `${workerPath}.moved`);
  const failure = await getSummary().finally(() => rename(`${workerPath}.moved`, workerPath));

  expect([failure.status, (await getSummary()).status]).toEqual([500, 200]);
});

test("50 parallel guesses across two processes get five attempts at a code", async () => {
  const processes = await Promise.all([startProcess(environment), startProcess(environment)]);
  const email = createEmail();
  const code = await server.requestCode(email);

  const responses = await Promise.all(
    processes.map(({ url }) => sendWrongCodes(createHttpClient(url), email, code, 25)),
  );

  expect(countByStatus(responses.flat())).toEqual({ 422: 50 });
  const sql = "SELECT id FROM wrong_guesses WHERE email = $1";
  expect(await backOffice.query(sql, [email])).toHaveLength(5);
  expect((await server.anonymous.post("/auth/verify", { email, code })).status).toBe(422);
});

test("the log is JSON lines without secrets or subscribers' details", async () => {
  const { url, child, exit } = await startProcess(environment);
  const vendor = await backOffice.addVendor();
  const email = vendor.auth_subject;
  const subscriber = await backOffice.addSubscriber(vendor, { name: "Okafor" });
  const complaint = await backOffice.addSubscriberComplaint(
    subscriber,
    await backOffice.addProduct(vendor),
  );
  // The failing insert produces a database error that carries the message's text.
  await backOffice.query("ALTER TABLE messages ADD CONSTRAINT always_fails CHECK (false)");
  onTestFinished(() => backOffice.query("ALTER TABLE messages DROP CONSTRAINT always_fails"));

  await createHttpClient(url).post("/auth/code", { email });
  const code = findSignInCode(await mailCatcher.takeMail(email));
  const { token } = (await createHttpClient(url).post("/auth/verify", { email, code })).body;
  const client = createHttpClient(url, token);
  await client.get(`/subscriber-complaints/${complaint.id}`);
  await client.get(`/products?q=${subscriber.name}`);
  const thread = { thread_type: "subscriber_complaint", thread_id: complaint.id };
  await client.post("/messages", { ...thread, body: `Sorry, ${subscriber.name}` });
  child.kill("SIGTERM");

  const { output } = await exit;
  const entries = output
    .trimEnd()
    .split("\n")
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(expect.objectContaining({ route: "/messages", status: 500 }));
  expect(output).toContain("always_fails");
  expect(output).not.toMatch(new RegExp(`(?<!"pid":)\\b${code}\\b`));
  for (const text of [token, email, subscriber.name, subscriber.phone, subscriber.address]) {
    expect(output).not.toContain(text);
  }
});
