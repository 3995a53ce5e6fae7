import { afterAll, beforeEach, expect, onTestFinished, test, vi } from "vitest";
import { startMailCatcher } from "../../dev/mail-catcher.ts";
import { ComplaintRemindersJob } from "../../server/src/complaint-reminders/complaint-reminders.job.ts";
import { createComplaintFixture } from "../support/scenarios.ts";
import { startTcpProxy } from "../support/tcp-proxy.ts";
import { setUpTestServer, startTestServer } from "../support/test-server.ts";

// The server's timer then fires only when a test advances it.
vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
afterAll(() => void vi.useRealTimers());

const mailCatcher = await startMailCatcher();
const smtpProxy = await startTcpProxy(mailCatcher.url);
afterAll(smtpProxy.stop);
const server = await setUpTestServer({ SMTP_URL: smtpProxy.url, LOG_LEVEL: "silent" }, mailCatcher);
const { backOffice } = server;

const runJob = ({ app } = server) => app.get(ComplaintRemindersJob).sendDueReminders();

function advanceQueue(interval) {
  return backOffice.query("UPDATE complaint_reminders SET due_at = due_at - $1::interval", [
    interval,
  ]);
}

async function runJobAfter(interval) {
  await advanceQueue(interval);
  await runJob();
}

async function createVendor(preferences = {}, subscriberColumns = {}) {
  const { vendor, client } = await server.signInNewVendor();
  await client.put("/me/preferences", { language: "en", complaint_emails: true, ...preferences });
  const subscriber = await backOffice.addSubscriber(vendor, subscriberColumns);
  const product = await backOffice.addProduct(vendor);
  return {
    vendor,
    client,
    addComplaint: () =>
      backOffice.addSubscriberComplaint(subscriber, product, { issue_date: "2027-01-07" }),
    getMails: () => mailCatcher.mails.filter((mail) => mail.to === vendor.auth_subject),
  };
}

beforeEach(smtpProxy.forwardNewConnections);

test("no reminder is sent before two minutes", async () => {
  const { addComplaint, getMails } = await createVendor();
  await addComplaint();

  await runJobAfter("1 minute");

  expect(getMails()).toEqual([]);
});

test("the server's timer sends a reminder after two minutes", async () => {
  const { vendor, addComplaint } = await createVendor();
  await addComplaint();

  await advanceQueue("2 minutes");

  vi.advanceTimersByTime(5000);

  const mail = await mailCatcher.takeMail(vendor.auth_subject);
  expect(mail.subject).toBe("A subscriber complaint needs your answer");
  // Joins the timer's run, so that it does not overlap the next test.
  await runJob();
});

test.each([
  ["en", "A subscriber complaint needs your answer", "January 7, 2027"],
  ["es", "Una reclamación de un abonado espera tu respuesta", "7 de enero de 2027"],
])("the reminder is in the vendor's language: %s", async (language, subject, date) => {
  const { addComplaint, getMails } = await createVendor({ language });
  await addComplaint();

  await runJobAfter("2 minutes");

  const text = expect.stringContaining(`J. Okafor: Morning Courier, ${date}`);
  expect(getMails()).toMatchObject([{ subject, text }]);
});

test.each([
  ["fr", "A subscriber complaint needs your answer"],
  ["es-AR", "Una reclamación de un abonado espera tu respuesta"],
])("a vendor with no preferences and a phone in %s gets a reminder", async (locale, subject) => {
  const { vendor, client, addComplaint } = await createComplaintFixture(server);
  await client.get("/me", { headers: { "accept-language": locale } });
  await addComplaint();

  await runJobAfter("2 minutes");

  expect(await mailCatcher.takeMail(vendor.auth_subject)).toMatchObject({ subject });
});

test("a subscriber's name appears as typed, and in no header", async () => {
  const name = `<b>&'"\nBcc: other@example.com`;
  const { addComplaint, getMails } = await createVendor({}, { name });
  await addComplaint();

  await runJobAfter("2 minutes");

  const [{ text, parsed }] = getMails();
  expect(text).toContain(name);
  expect(JSON.stringify(parsed.headerLines)).not.toContain("other@example.com");
});

test("complaints that are due together share one e-mail", async () => {
  const { addComplaint, getMails } = await createVendor();
  await Promise.all([addComplaint(), addComplaint(), addComplaint()]);

  await runJobAfter("2 minutes");

  expect(getMails()).toMatchObject([{ subject: "3 subscriber complaints need your answer" }]);
});

test("two servers send each reminder once", async () => {
  const secondServer = await startTestServer(server.environment);
  onTestFinished(secondServer.stop);
  const vendors = await Promise.all(Array.from({ length: 6 }, () => createVendor()));
  await Promise.all(vendors.map((vendor) => vendor.addComplaint()));
  await advanceQueue("2 minutes");

  await Promise.all([runJob(server), runJob(secondServer)]);

  expect(await backOffice.query("SELECT id FROM complaint_reminders")).toEqual([]);
  expect(vendors.map((vendor) => vendor.getMails().length)).toEqual([1, 1, 1, 1, 1, 1]);
});

test("a reminder is sent once the mail server is back", async () => {
  const { addComplaint, getMails } = await createVendor();
  await addComplaint();
  smtpProxy.resetConnections();
  await runJobAfter("2 minutes");
  expect(getMails()).toEqual([]);

  smtpProxy.forwardNewConnections();
  await runJobAfter("15 seconds");

  expect(getMails()).toHaveLength(1);
});

test("an answered complaint gets no reminder", async () => {
  const { addComplaint, getMails } = await createVendor();
  await backOffice.addMessage(await addComplaint(), { author: "vendor" });

  await runJobAfter("2 minutes");

  expect(getMails()).toEqual([]);
});

test("reopening a complaint restarts its two minutes", async () => {
  const { addComplaint, getMails } = await createVendor();
  const complaint = await addComplaint();
  await advanceQueue("1 minute");
  await backOffice.addMessage(complaint, { author: "vendor" });
  await backOffice.addMessage(complaint, { author: "subscriber" });

  await runJobAfter("1 minute");
  expect(getMails()).toHaveLength(0);
  await runJobAfter("1 minute");
  expect(getMails()).toHaveLength(1);
});

test("a vendor with the switch off gets no reminder, also after switching it on later", async () => {
  const { client, addComplaint, getMails } = await createVendor({ complaint_emails: false });
  await addComplaint();
  await runJobAfter("2 minutes");

  await client.put("/me/preferences", { language: "en", complaint_emails: true });
  await runJobAfter("2 minutes");

  expect(getMails()).toEqual([]);
});

test("an inactive vendor gets no reminder", async () => {
  const { vendor, addComplaint, getMails } = await createVendor();
  await addComplaint();
  await backOffice.update("vendors", vendor.id, { active: false });

  await runJobAfter("2 minutes");

  expect(getMails()).toEqual([]);
});
