import { afterAll, describe, expect, onTestFinished, test, vi } from "vitest";
import { startMailCatcher } from "../../../dev/mail-catcher.ts";
import { ComplaintRemindersJob } from "../../../server/src/complaint-reminders/complaint-reminders.job.ts";
import { createComplaintFixture } from "../../support/scenarios.ts";
import { startTestServer } from "../../support/test-server.ts";

const SMTP_TIMEOUT_MS = 1000;
const SLOW_CONFIRMATION = { confirmationDelayMs: 60_000 };
const email = "kiosk@example.com";

// The reminder job then runs only when a test calls it.
vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
afterAll(() => void vi.useRealTimers());

async function startWithMailServer(options, settings = {}, getSmtpUrl = (url) => url) {
  const mailCatcher = await startMailCatcher(options);
  const SMTP_URL = getSmtpUrl(mailCatcher.url);
  const server = await startTestServer({ SMTP_URL, LOG_LEVEL: "silent", ...settings }, mailCatcher);
  onTestFinished(server.stop);
  return server;
}

const startWithSlowMailServer = (options) =>
  startWithMailServer(options, { SMTP_TIMEOUT_MS: String(SMTP_TIMEOUT_MS) });

/** Sends one reminder until it leaves the queue. Returns the delay that followed each attempt. */
async function listRetryDelaysInSeconds(server) {
  await (await createComplaintFixture(server)).addComplaint();
  const delaysInSeconds = [];
  while (delaysInSeconds.length < 20) {
    await server.backOffice.query("UPDATE complaint_reminders SET due_at = now()");
    await server.app.get(ComplaintRemindersJob).sendDueReminders();
    const [reminder] = await server.backOffice.query(
      "SELECT 15 * ceil(date_part('epoch', due_at - now()) / 15) AS seconds FROM complaint_reminders",
    );
    if (!reminder) break;
    delaysInSeconds.push(reminder.seconds);
  }
  return delaysInSeconds;
}

describe("a mail server that confirms after SMTP_TIMEOUT_MS", () => {
  test("delivers a code that signs in", async () => {
    const server = await startWithSlowMailServer(SLOW_CONFIRMATION);

    const code = await server.requestCode(email);

    expect((await server.anonymous.post("/auth/verify", { email, code })).status).toBe(200);
  });

  test("receives a reminder twice at most", async () => {
    const server = await startWithSlowMailServer(SLOW_CONFIRMATION);

    await listRetryDelaysInSeconds(server);

    expect(server.mailCatcher.mails).toHaveLength(2);
  });
});

test("a mail server that stalls before it has the message gives a 503", async () => {
  const server = await startWithSlowMailServer({ smtpOptions: { onRcptTo: () => {} } });

  expect((await server.anonymous.post("/auth/code", { email })).status).toBe(503);
});

test("a deferred reminder is retried at doubling intervals, 12 times in all", async () => {
  const deferral = Object.assign(new Error("Try again later"), { responseCode: 451 });
  const onMailFrom = (_address, _session, done) => done(deferral);
  const server = await startWithMailServer({ smtpOptions: { onMailFrom } });

  expect(await listRetryDelaysInSeconds(server)).toEqual([
    15, 30, 60, 120, 240, 480, 960, 1920, 3840, 7680, 15_360,
  ]);
});

describe("a mail server that requires STARTTLS and a password", () => {
  // With no command disabled, smtp-server refuses mail before AUTH, and AUTH before STARTTLS.
  const onAuth = vi.fn(({ username }, _session, done) => done(null, { user: username }));
  const startWithTls = (query) =>
    startWithMailServer(
      { smtpOptions: { disabledCommands: [], onAuth: onAuth.mockClear() } },
      {},
      (url) => `${url.replace("//", "//dawnstand:secret@")}?${query}`,
    );

  test("delivers a code over TLS", async () => {
    // The certificate of smtp-server is self-signed.
    const server = await startWithTls("tls.rejectUnauthorized=false");

    expect(await server.requestCode(email)).toMatch(/^\d{6}$/);
    expect(onAuth.mock.lastCall.slice(0, 2)).toMatchObject([
      { password: "secret" },
      { secure: true },
    ]);
  });

  test("gets no password when its certificate is not trusted", async () => {
    const server = await startWithTls("requireTLS=true");

    expect((await server.anonymous.post("/auth/code", { email })).status).toBe(503);
    expect(onAuth).not.toHaveBeenCalled();
  });
});
