import { describe, expect, test } from "vitest";
import { createComplaintFixture } from "../support/scenarios.ts";
import { readAllPages } from "../support/read-all-pages.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

async function addOrderComplaint({ vendor, product }) {
  const pointOfSale = await backOffice.addPointOfSale(vendor);
  const order = await backOffice.addOrder(pointOfSale, [{ product_id: product.id, qty: 5 }]);
  return backOffice.insert("order_complaints", {
    order_id: order.id,
    reason: "missing",
    line_ids: [order.lines[0].id],
    text: "Two copies short",
  });
}

const getBodies = (page) => page.items.map((message) => message.body);

describe.each([
  ["subscriber_complaint", (fixture) => fixture.addComplaint(), []],
  ["order_complaint", addOrderComplaint, ["Two copies short"]],
])("a thread of type %s", (threadType, addComplaint, initialBodies) => {
  async function createThread() {
    const fixture = await createComplaintFixture(server);
    const complaint = await addComplaint(fixture);
    const threadKey = { thread_type: threadType, thread_id: complaint.id };
    const path = `/messages?${new URLSearchParams(threadKey)}`;
    return { client: fixture.client, threadKey, path };
  }

  test("stores a reply as typed", async () => {
    const { client, threadKey, path } = await createThread();
    const body = `<b>&'"\nŁódź`;

    const response = await client.post("/messages", { ...threadKey, body });

    expect(response).toMatchObject({ status: 201, body: { ...threadKey, body } });
    expect((await client.get(path)).body.items.at(-1)).toEqual(response.body);
  });

  test("ignores an author in the request", async () => {
    const { client, threadKey } = await createThread();

    const response = await client.post("/messages", {
      ...threadKey,
      body: "Hello",
      author: "subscriber",
    });

    expect(response.body.author).toBe("vendor");
  });

  test("stores a repeated reply once", async () => {
    const { client, threadKey, path } = await createThread();
    const options = { idempotencyKey: crypto.randomUUID() };
    const sendReply = () => client.post("/messages", { ...threadKey, body: "Hello" }, options);

    await Promise.all([sendReply(), sendReply()]);

    expect(getBodies((await client.get(path)).body)).toEqual([...initialBodies, "Hello"]);
  });

  test.each([
    ["required", " \n "],
    ["max_4000_characters", "a".repeat(4001)],
    ["invalid_characters", "a\0b"],
  ])("refuses a body with %s", async (code, body) => {
    const { client, threadKey } = await createThread();

    await server.expectRefusal(() => client.post("/messages", { ...threadKey, body }), {
      errors: { body: code },
    });
  });

  test.each([
    [{}, [...initialBodies, "1", "2", "3", "4", "5"]],
    [{ sort: "newest_first" }, ["5", "4", "3", "2", "1", ...initialBodies]],
  ])("keeps its order across pages with %j", async (parameters, expectedBodies) => {
    const { client, threadKey } = await createThread();
    const rows = ["1", "2", "3", "4", "5"].map((body) => ({
      ...threadKey,
      author: "distributor",
      body,
    }));
    await backOffice.insertMany("messages", rows);

    const items = await readAllPages(client, "/messages", {
      ...threadKey,
      ...parameters,
      limit: 2,
    });

    expect(getBodies({ items })).toEqual(expectedBodies);
  });

  test("is not found for another vendor", async () => {
    const { threadKey, path } = await createThread();
    const { client } = await server.signInNewVendor();

    await server.expectRefusal(() => client.get(path), { status: 404 });
    await server.expectRefusal(() => client.post("/messages", { ...threadKey, body: "Hello" }), {
      status: 404,
    });
  });
});
