import { expect, test } from "vitest";
import { getTestInstant } from "../support/back-office.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

const getTitles = (response) => response.body.items.map((item) => item.title);

test("news is listed newest first, across pages", async () => {
  const { vendor, client } = await server.signInNewVendor();
  await backOffice.addNews(vendor, { title: "Middle", published_at: getTestInstant(-2) });
  await backOffice.addNews(vendor, { title: "Newest", published_at: getTestInstant(-1) });
  await backOffice.addNews(vendor, { title: "Oldest", published_at: getTestInstant(-3) });

  const first = await client.get("/news?limit=2");
  const second = await client.get(`/news?limit=2&after=${first.body.next}`);

  expect([first, second].map(getTitles)).toEqual([["Newest", "Middle"], ["Oldest"]]);
  expect(second.body.next).toBeNull();
});

test("the topic parameter filters the list", async () => {
  const { vendor, client } = await server.signInNewVendor();
  await backOffice.addNews(vendor, { topic: "delivery", title: "Mill Road closed" });
  await backOffice.addNews(vendor, { topic: "product" });

  expect(getTitles(await client.get("/news?topic=delivery"))).toEqual(["Mill Road closed"]);
});

test("an item is returned by its id", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const columns = { body: `<b>&'"\nSecond line`, published_at: getTestInstant(-1) };
  const item = await backOffice.addNews(vendor, columns);

  expect((await client.get(`/news/${item.id}`)).body).toMatchObject({ id: item.id, ...columns });
});

test("news dated in the future is hidden", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const item = await backOffice.addNews(vendor, { published_at: getTestInstant(1) });

  expect(getTitles(await client.get("/news"))).toEqual([]);
  expect((await client.get(`/news/${item.id}`)).status).toBe(404);
});

test("another distributor's news is hidden", async () => {
  const item = await backOffice.addNews(await backOffice.addVendor());
  const { client } = await server.signInNewVendor();

  expect(getTitles(await client.get("/news"))).toEqual([]);
  expect((await client.get(`/news/${item.id}`)).status).toBe(404);
});
