import { describe, expect, test } from "vitest";
import { getTestDate, getTestInstant } from "../support/back-office.ts";
import { createComplaintFixture, getItemIds } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

describe("GET /subscriber-complaints", () => {
  test("an item has its subscriber, product and latest message", async () => {
    const { addComplaint, getList, product } = await createComplaintFixture(server);
    const complaint = await addComplaint();
    await backOffice.addMessage(complaint, { body: "First" });
    await backOffice.addMessage(complaint, { body: "Second" });

    expect((await getList()).items).toMatchObject([
      {
        id: complaint.id,
        state: "new",
        issue_date: getTestDate(),
        subscriber: { name: "J. Okafor", address: "22 Linden Street" },
        product: { id: product.id, price: "2.50" },
        last_message: { author: "subscriber", body: "Second" },
      },
    ]);
  });

  test("a blank phone number is null", async () => {
    const { addComplaint, getList } = await createComplaintFixture(server, { phone: "  " });
    await addComplaint();

    expect((await getList()).items[0].subscriber.phone).toBeNull();
  });

  test("old open complaints precede newer resolved ones", async () => {
    const { addComplaint, getList } = await createComplaintFixture(server);
    const oldNew = await addComplaint({ created_at: getTestInstant(-30) });
    const oldAnswered = await addComplaint({ state: "answered", created_at: getTestInstant(-20) });
    const resolved = await addComplaint({ state: "resolved" });

    expect(getItemIds(await getList())).toEqual([oldNew.id, oldAnswered.id, resolved.id]);
  });

  test("pages cover complaints with equal timestamps exactly once", async () => {
    const { addComplaint, getList } = await createComplaintFixture(server);
    const createdAt = getTestInstant(-1);
    for (const state of ["new", "new", "new", "answered", "resolved"]) {
      await addComplaint({ state, created_at: createdAt });
    }

    const first = await getList("limit=2");
    const second = await getList(`limit=2&after=${first.next}`);
    const third = await getList(`limit=2&after=${second.next}`);

    expect([first, second, third].flatMap(getItemIds)).toEqual(getItemIds(await getList()));
    expect(third.next).toBeNull();
  });

  test("the counts cover complaints beyond the page", async () => {
    const { addComplaint, getList } = await createComplaintFixture(server);
    for (const state of ["new", "new", "answered", "resolved"]) await addComplaint({ state });

    expect((await getList("limit=1")).counts).toEqual({ new: 2, answered: 1 });
  });
});

describe("state changes", () => {
  test.each([
    ["new", "answered"],
    ["answered", "answered"],
    ["resolved", "resolved"],
  ])("a reply to a complaint in state %s leaves it %s", async (state, expectedState) => {
    const { addComplaint, getState, sendReply } = await createComplaintFixture(server);
    const complaint = await addComplaint({ state });

    await sendReply(complaint);

    expect(await getState(complaint)).toBe(expectedState);
  });

  test.each(["new", "answered", "resolved"])("resolving from state %s succeeds", async (state) => {
    const { addComplaint, resolveComplaint } = await createComplaintFixture(server);
    const complaint = await addComplaint({ state });

    expect(await resolveComplaint(complaint)).toMatchObject({
      status: 200,
      body: { id: complaint.id, state: "resolved" },
    });
  });

  test.each(["answered", "resolved"])("a subscriber's message reopens state %s", async (state) => {
    const { addComplaint, getState } = await createComplaintFixture(server);
    const complaint = await addComplaint({ state });

    await backOffice.addMessage(complaint);

    expect(await getState(complaint)).toBe("new");
  });

  test("a distributor's message does not reopen a complaint", async () => {
    const { addComplaint, getState } = await createComplaintFixture(server);
    const complaint = await addComplaint({ state: "resolved" });

    await backOffice.addMessage(complaint, { author: "distributor" });

    expect(await getState(complaint)).toBe("resolved");
  });

  test("a repeated resolve request leaves a reopened complaint new", async () => {
    const { addComplaint, client, getState } = await createComplaintFixture(server);
    const complaint = await addComplaint();
    const path = `/subscriber-complaints/${complaint.id}/resolve`;
    const idempotencyKey = crypto.randomUUID();
    await client.post(path, undefined, { idempotencyKey });
    await backOffice.addMessage(complaint);

    await client.post(path, undefined, { idempotencyKey });

    expect(await getState(complaint)).toBe("new");
  });
});

describe("resolving with seen_message_ids", () => {
  async function createThread() {
    const { client, addComplaint } = await createComplaintFixture(server);
    const complaint = await addComplaint();
    const seen = await backOffice.addMessage(complaint);
    const resolveComplaint = () =>
      client.post(`/subscriber-complaints/${complaint.id}/resolve`, {
        seen_message_ids: [seen.id],
      });
    return { complaint, resolveComplaint };
  }

  test.each([
    ["a newer", {}],
    ["a backdated", { sent_at: getTestInstant(-1) }],
  ])("is refused after %s message of the subscriber", async (_description, columns) => {
    const { complaint, resolveComplaint } = await createThread();
    await backOffice.addMessage(complaint, columns);

    await server.expectRefusal(resolveComplaint, { code: "unseen_message" });
  });

  test("succeeds after another phone's reply", async () => {
    const { complaint, resolveComplaint } = await createThread();
    await backOffice.addMessage(complaint, { author: "vendor" });

    expect((await resolveComplaint()).body.state).toBe("resolved");
  });
});
