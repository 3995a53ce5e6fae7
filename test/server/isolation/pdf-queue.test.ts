import { once } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";
import { PdfThread } from "../../../server/src/pdf/pdf-thread.ts";
import { PdfService } from "../../../server/src/pdf/pdf.service.ts";
import { readPdfText } from "../../support/read-pdf.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const SUMMARY_PATH = "/movements/summary?month=2026-02";
const SUMMARY_COUNT = 20;

const server = await setUpTestServer();

/** Queues one vendor's summaries behind a document that is drawn until its client disconnects. */
async function setUpBacklog() {
  const { client } = await server.signInNewVendor();
  const renderDocument = vi.spyOn(server.app.get(PdfService), "renderDocument");
  const drawDocument = vi.spyOn(PdfThread.prototype, "drawDocument");
  drawDocument.mockImplementationOnce(async (_task, signal) => {
    await once(signal, "abort");
    throw signal.reason;
  });
  onTestFinished(() => void vi.restoreAllMocks());

  function requestSummaries(requestCount) {
    const controller = new AbortController();
    const headers = { authorization: `Bearer ${client.token}` };
    for (let index = 0; index < requestCount; index += 1) {
      fetch(server.url + SUMMARY_PATH, { headers, signal: controller.signal }).catch(() => {});
    }
    onTestFinished(() => controller.abort());
    return controller;
  }

  const runningRequest = requestSummaries(1);
  await vi.waitUntil(() => drawDocument.mock.calls.length === 1, { timeout: 20_000 });
  const queuedRequests = requestSummaries(SUMMARY_COUNT);
  await vi.waitUntil(() => renderDocument.mock.calls.length > SUMMARY_COUNT, { timeout: 20_000 });

  async function disconnectAll() {
    const signals = renderDocument.mock.calls.map(([scope]) => scope.createDisconnectSignal());
    queuedRequests.abort();
    await Promise.all(signals.slice(1).map((signal) => once(signal, "abort")));
    runningRequest.abort();
  }

  return { client, drawDocument, disconnectAll };
}

test("a receipt is drawn while another vendor's summaries are queued", async () => {
  await setUpBacklog();
  const { vendor, client } = await server.signInNewVendor();
  const movement = await server.backOffice.addMovement(vendor, { credit: "10.00" });

  const { body } = await client.get(`/movements/${movement.id}/receipt`);

  expect(await readPdfText(body)).toContain("Bank transfer");
});

test("the queued documents of a disconnected client are not drawn", async () => {
  const { client, drawDocument, disconnectAll } = await setUpBacklog();
  await disconnectAll();

  expect((await client.get(SUMMARY_PATH)).status).toBe(200);

  expect(drawDocument).toHaveBeenCalledTimes(2);
});
