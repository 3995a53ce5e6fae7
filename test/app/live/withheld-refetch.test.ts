import { afterEach, describe, expect, test, vi } from "vitest";
import { alertsApi } from "@/src/api/alerts";
import { assortmentApi } from "@/src/api/assortment";
import { newsApi } from "@/src/api/news";
import { stockApi } from "@/src/api/stock";
import { selectUnreadAlerts } from "@/src/store/alerts/unread-alerts";
import { MAX_HEAVY_DELAY_MS, MAX_SCREEN_DELAY_MS } from "@/src/store/live/live-sync";
import { RefetchBudget } from "../../../server/src/changes/refetch-budget.ts";
import { getTestDate } from "../../support/back-office.ts";
import { forwardRequest } from "../../support/fault-proxy.ts";
import { setUpTestServer } from "../../support/test-server.ts";
import { advanceClock, failReadsOf, mountQuery, setUpLivePhone } from "./live-phone.ts";

const server = await setUpTestServer();
const { backOffice } = server;
const { getNews } = newsApi.endpoints;

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

describe("while the server withholds the refetch of a new edition", () => {
  async function setUpWaitingPhone() {
    const round = await setUpLivePhone(server);
    const claimRefetch = vi.spyOn(RefetchBudget.prototype, "claimRefetch").mockReturnValue(false);
    await backOffice.addProduct(round.vendor, { edition: 2 });
    await round.poll();
    return { ...round, claimRefetch };
  }

  test("the phone sends only polls, however much time passes", async () => {
    const { poll } = await setUpWaitingPhone();

    advanceClock(MAX_HEAVY_DELAY_MS);

    expect(await poll()).toEqual([]);
  });

  test("the phone refetches with the first poll that grants it", async () => {
    const { poll, claimRefetch } = await setUpWaitingPhone();
    advanceClock(MAX_HEAVY_DELAY_MS);

    claimRefetch.mockReturnValue(true);

    expect(new Set(await poll())).toEqual(new Set(["/assortment", "/reservations"]));
  });

  test("a screen that opens is still refetched", async () => {
    const { phone, kiosk } = await setUpWaitingPhone();
    const key = { pos_id: kiosk.id, date: getTestDate() };

    expect(await mountQuery(phone, assortmentApi.endpoints.getAssortment, key)).toBe(1);
  });

  test("a new stop is still fetched with the next poll", async () => {
    const round = await setUpWaitingPhone();
    await round.addStop();

    await round.poll();

    expect(round.phone.getRoute().stops).toHaveLength(3);
  });

  test("a failed refetch of the route is still repeated", async () => {
    const { phone, poll, ...round } = await setUpWaitingPhone();
    await round.addStop();
    phone.handleRequest = failReadsOf("/route-stops");
    await poll();
    phone.handleRequest = forwardRequest;

    advanceClock(MAX_SCREEN_DELAY_MS);

    expect(await poll()).toEqual(["/route-stops", "/route-stops"]);
  });

  test("a delivery at the other stand still reaches its offline stock", async () => {
    const { phone, stall, courier, poll } = await setUpWaitingPhone();
    await backOffice.addOrder(stall, [{ product_id: courier.id, qty: 9 }]);
    advanceClock(MAX_HEAVY_DELAY_MS);

    await poll();

    const { data } = phone.select(stockApi.endpoints.getStock.select({ posId: stall.id }));
    expect(data.pages[0].items).toMatchObject([{ product_id: courier.id, received: 9 }]);
  });

  test("a stop that no poll could report after a restore is still fetched", async () => {
    const { phone, poll, addStop } = await setUpWaitingPhone();
    await addStop();
    await backOffice.query("TRUNCATE change_counters");
    advanceClock(MAX_SCREEN_DELAY_MS);

    await poll();

    expect(phone.getRoute().stops).toHaveLength(3);
  });

  test("a return to the foreground refetches at once", async () => {
    const { vendor, resume } = await setUpWaitingPhone();
    await backOffice.addProduct(vendor, { edition: 3 });

    expect(await resume()).toContain("/assortment");
  });
});

describe("while the server withholds the refetch of news", () => {
  async function setUpReader() {
    const round = await setUpLivePhone(server);
    await mountQuery(round.phone, alertsApi.endpoints.getAlerts);
    vi.spyOn(RefetchBudget.prototype, "claimRefetch").mockReturnValue(false);
    return round;
  }

  test("the poll adds an item to the feed of its topic, as a refetch would", async () => {
    const { phone, vendor, poll } = await setUpReader();
    const selectFeed = (state) => getNews.select({ topic: "delivery" })(state).data.pages[0].items;
    await backOffice.addNews(vendor, { topic: "product" });
    await backOffice.addNews(vendor, { topic: "delivery" });

    expect(await poll()).toEqual([]);

    const polledFeed = phone.select(selectFeed);
    await phone.fetchQuery(getNews, { topic: "delivery" });
    expect(polledFeed).toHaveLength(1);
    expect(polledFeed).toEqual(phone.select(selectFeed));
  });

  test("the poll raises the item's alert, as a refetch would", async () => {
    const { phone, vendor, poll } = await setUpReader();
    await backOffice.addNews(vendor);

    await poll();

    const polledAlerts = phone.select(selectUnreadAlerts);
    await phone.fetchQuery(alertsApi.endpoints.getAlerts);
    expect(polledAlerts).toHaveLength(1);
    expect(polledAlerts).toEqual(phone.select(selectUnreadAlerts));
  });

  test("an item that another phone has opened raises no alert, even for a moment", async () => {
    const { phone, vendor, poll } = await setUpReader();
    const { id } = await backOffice.addNews(vendor);
    await backOffice.insertMany("alert_reads", [{ vendor_id: vendor.id, alert_id: id }]);
    phone.handleRequest = failReadsOf("/alerts");

    await poll();

    expect(phone.select(selectUnreadAlerts)).toEqual([]);
  });

  test.each([
    ["dated ahead", 1],
    ["older than an alert lasts", -31],
  ])("an item that is %s raises no alert", async (_description, dayOffset) => {
    const { phone, vendor, poll } = await setUpReader();
    await backOffice.addNews(vendor, {
      published_at: new Date(Date.now() + dayOffset * 86_400_000),
    });

    await poll();

    expect(phone.select(selectUnreadAlerts)).toEqual([]);
  });
});
