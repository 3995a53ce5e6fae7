import pg from "pg";
import { expect, onTestFinished, test, vi } from "vitest";
import { setUpTestServer } from "../../support/test-server.ts";

const POLL_COUNT = 100;

const server = await setUpTestServer();
const { backOffice } = server;

/** Returns a vendor of a new distributor. Its injected polls arrive together on any machine. */
async function setUpPoller() {
  const { vendor, client } = await server.signInNewVendor();
  const product = await backOffice.addProduct(vendor);
  const { since } = (await client.get("/subscriber-complaints")).body;
  const request = {
    url: `/subscriber-complaints?since=${since}`,
    headers: { authorization: `Bearer ${client.token}` },
  };
  return {
    vendor,
    setPrice: (price) =>
      backOffice.query("UPDATE products SET price = $1 WHERE id = $2", [price, product.id]),
    sendPoll: async () => (await server.app.inject(request)).json(),
  };
}

test("polls that report a price edit share their statements", async () => {
  const { setPrice, sendPoll } = await setUpPoller();
  await setPrice("7.00");
  const querySpy = vi.spyOn(pg.Client.prototype, "query");
  onTestFinished(() => querySpy.mockRestore());

  const pages = await Promise.all(Array.from({ length: POLL_COUNT }, sendPoll));

  expect(new Set(pages.map((page) => page.edited_products[0].price))).toEqual(new Set(["7.00"]));
  expect(querySpy.mock.calls.length).toBeLessThan(POLL_COUNT / 5);
});

test("each poll of a batch reports only its own distributor's changes", async () => {
  const pollers = [await setUpPoller(), await setUpPoller(), await setUpPoller()];
  await pollers[0].setPrice("7.00");
  await pollers[1].setPrice("8.00");
  await backOffice.addNews(pollers[2].vendor);

  const pages = await Promise.all(pollers.map(({ sendPoll }) => sendPoll()));

  expect(pages).toMatchObject([
    { changed: ["products"], edited_products: [{ price: "7.00" }] },
    { changed: ["products"], edited_products: [{ price: "8.00" }] },
    { changed: ["news"] },
  ]);
});
