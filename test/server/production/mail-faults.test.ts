import { once } from "node:events";
import { SMTPServer } from "smtp-server";
import { beforeEach, describe, expect, onTestFinished, test } from "vitest";
import { runWithFastClock } from "../../support/fake-clock.ts";
import { countByStatus, sendInParallel } from "../../support/http-client.ts";
import { startTcpProxy } from "../../support/tcp-proxy.ts";
import { setUpTestServer, startTestServer } from "../../support/test-server.ts";

const email = "kiosk@example.com";
const server = await setUpTestServer();

async function startServerWithSmtp(SMTP_URL) {
  const { anonymous, stop } = await startTestServer({
    ...server.environment,
    SMTP_URL,
    SMTP_TIMEOUT_MS: "3000",
    // The fast clock must not time out a query, which would also give a 503.
    DATABASE_TIMEOUT_MS: "600000",
    LOG_LEVEL: "silent",
  });
  onTestFinished(stop);
  return { postCode: () => anonymous.post("/auth/code", { email }) };
}

async function startServerWithSmtpProxy() {
  const proxy = await startTcpProxy(server.mailCatcher.url);
  onTestFinished(proxy.stop);
  return { proxy, ...(await startServerWithSmtp(proxy.url)) };
}

beforeEach(() => server.backOffice.query("DELETE FROM sign_in_codes"));

describe.each(["resetConnections", "hangConnections"])("a mail outage (%s)", (fault) => {
  test("gives a 503 that does not count toward the hourly codes", async () => {
    const { proxy, postCode } = await startServerWithSmtpProxy();
    proxy[fault]();

    const responses = await runWithFastClock(() => sendInParallel(5, postCode));

    expect(countByStatus(responses)).toEqual({ 503: 5 });
    expect(await server.backOffice.query("SELECT id FROM sign_in_codes")).toEqual([]);
  });

  test("ends without a restart", async () => {
    const { proxy, postCode } = await startServerWithSmtpProxy();
    proxy[fault]();
    await runWithFastClock(postCode);

    proxy.forwardNewConnections();

    await expect.poll(postCode, { timeout: 30_000 }).toMatchObject({ status: 202 });
  });
});

test("a mailbox that the mail server rejects gets the same 202 as any other", async () => {
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (_address, _session, done) => done(new Error("No such mailbox")),
  });
  await once(smtpServer.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => smtpServer.close());
  const { postCode } = await startServerWithSmtp(
    `smtp://127.0.0.1:${smtpServer.server.address().port}`,
  );

  expect((await postCode()).status).toBe(202);
});
