import { randomUUID } from "node:crypto";
import { expect, vi } from "vitest";
import { getTestDate } from "../../support/back-office.ts";
import { createHttpClient } from "../../support/http-client.ts";
import type { TestServer } from "../../support/test-server.ts";

const SENDER_COUNT = 6;
const RECOVERY_TIMEOUT_MS = 40_000;

/** Prepares keyed writes, alternately a counter sale and an order, whose effects can be counted. */
export async function createWriteWorkload({ backOffice, signInNewVendor }: TestServer) {
  const { vendor, client } = await signInNewVendor();
  const { id: pos_id } = await backOffice.addPointOfSale(vendor);
  const { id: product_id } = await backOffice.addProduct(vendor);
  const sale = { pos_id, date: getTestDate(), product_id, qty: 1 };
  const order = { pos_id, type: "store", lines: [{ product_id, qty: 1 }], submit: true };
  const writes = Array.from({ length: 60 }).flatMap(() => [
    { path: "/daily-logs/sales", body: sale, idempotencyKey: randomUUID() },
    { path: "/orders", body: order, idempotencyKey: randomUUID() },
  ]);
  const unacknowledged = new Set(writes);
  const failureStatuses = new Set<number>();

  /** Sends each unacknowledged write once. An acknowledged write is never sent again. */
  async function sendWrites(url: string, onAcknowledged?: (acknowledgedCount: number) => void) {
    const { post } = createHttpClient(url, client.token);
    const queue = [...unacknowledged].values();

    async function runSender() {
      for (const write of queue) {
        const response = await post(write.path, write.body, write).catch(() => null);
        if (!response) continue;
        if (response.status >= 300) {
          failureStatuses.add(response.status);
          continue;
        }
        unacknowledged.delete(write);
        onAcknowledged?.(writes.length - unacknowledged.size);
      }
    }
    await Promise.all(Array.from({ length: SENDER_COUNT }, runSender));
  }

  function retryUntilAcknowledged(url: string) {
    return vi.waitUntil(
      async () => {
        await sendWrites(url);
        return unacknowledged.size === 0;
      },
      { timeout: RECOVERY_TIMEOUT_MS },
    );
  }

  async function expectEachWriteOnce() {
    const [counts] = await backOffice.query(
      `SELECT (SELECT counter_sold FROM daily_logs WHERE product_id = $1) AS sales,
         (SELECT count(*)::int FROM orders WHERE pos_id = $2) AS orders,
         (SELECT count(*)::int FROM order_lines WHERE product_id = $1) AS lines`,
      [product_id, pos_id],
    );
    const expectedCount = writes.length / 2;
    expect(counts).toEqual({ sales: expectedCount, orders: expectedCount, lines: expectedCount });
  }

  return {
    unacknowledged,
    failureStatuses,
    sendWrites,
    retryUntilAcknowledged,
    expectEachWriteOnce,
  };
}
