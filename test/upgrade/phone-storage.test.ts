import { describe, expect, test } from "vitest";
import { selectBalance } from "@/src/api/movements";
import { selectCartLines } from "@/src/store/cart/slice";
import { replyDraft } from "@/src/store/messages/reply-draft";
import { selectEntries, selectRefusedEntries, selectUnreadableIds } from "@/src/store/outbox/slice";
import { selectSelectedPosId } from "@/src/store/points-of-sale/selection";
import { selectEditedSalesTotal } from "@/src/store/record-day/log-drafts";
import { returnDraft } from "@/src/store/returns/return-drafts";
import { selectVendor } from "@/src/store/session/slice";
import { selectSettings } from "@/src/store/settings";
import { getTestDate } from "../support/back-office.ts";
import { ids, readReleasedStorage } from "./released-data.ts";
import { launchUpgradedPhone, setUpUpgradedServer } from "./upgrade-harness.ts";

const { server } = await setUpUpgradedServer();

async function selectAfterUpgrade(selector) {
  return (await launchUpgradedPhone(server)).select(selector);
}

test("the vendor stays signed in", async () => {
  expect(await selectAfterUpgrade(selectVendor)).toMatchObject({ id: ids.vendor });
});

test("the settings open", async () => {
  expect(await selectAfterUpgrade(selectSettings)).toMatchObject({
    language: "es",
    theme: "night",
  });
});

describe("typed input", () => {
  test("the selected point of sale opens", async () => {
    expect(await selectAfterUpgrade(selectSelectedPosId)).toBe(ids.stall);
  });

  test("the cart opens", async () => {
    expect(await selectAfterUpgrade(selectCartLines)).toMatchObject([
      { product: { id: ids.nextCourier }, qty: 12, note: "Two for Mrs Vidal" },
    ]);
  });

  test("unsaved figures open", async () => {
    const key = { pos_id: ids.stall, date: getTestDate() };
    // 7 waiting copies at 2.50, and 9 unsaved ones at 1.80.
    expect(await selectAfterUpgrade((state) => selectEditedSalesTotal(state, key))).toBe("33.70");
  });

  test("a return's unsaved count opens", async () => {
    const draft = await selectAfterUpgrade((state) => returnDraft.select(state, ids.puzzlesForm));
    expect(draft.edits).toMatchObject({ [ids.puzzles]: [{ figure: { qty: 11 } }] });
  });

  test("an unsent reply opens", async () => {
    const text = await selectAfterUpgrade((state) => replyDraft.select(state, ids.complaint));
    expect(text).toBe("I left it with the porter");
  });
});

describe("the outbox", () => {
  test("opens whole and in order", async () => {
    const phone = await launchUpgradedPhone(server);
    expect(phone.select(selectUnreadableIds)).toEqual([]);
    expect(phone.select(selectEntries).map((entry) => entry.outcome.status)).toEqual([
      ...Array(3).fill("sent"),
      ...Array(2).fill("not_sent"),
      ...Array(7).fill("waiting"),
    ]);
  });

  test("keeps the reason of each refusal", async () => {
    const entries = await selectAfterUpgrade(selectRefusedEntries);
    expect(entries.map((entry) => entry.outcome.errorCode)).toEqual(["day_locked", "not_found"]);
  });

  test("is laid over the cached log", async () => {
    const { isLoaded, rows } = (await launchUpgradedPhone(server)).getLog({ id: ids.kiosk });
    expect(isLoaded).toBe(true);
    expect(rows.get(ids.courier)).toMatchObject({ counter_sold: 8, subscription_delivered: 3 });
    expect(rows.get(ids.sports)).toMatchObject({ counter_sold: 7, subscription_delivered: 2 });
  });

  test("is laid over the cached route", async () => {
    const { stops } = (await launchUpgradedPhone(server)).getRoute();
    expect(stops.map((stop) => stop.delivered)).toEqual([true, true, true, false, false]);
  });
});

describe("the cache", () => {
  test("keeps every query except the two that hold an empty 200", async () => {
    const poisonedKeys = ["getNews({})", `getRoute("${getTestDate(1)}")`];
    const storedKeys = readReleasedStorage().flatMap(
      ([, text]) => JSON.parse(text).value.cacheKey ?? [],
    );
    const queries = await selectAfterUpgrade((state) => state.api.queries);
    expect(storedKeys.filter((cacheKey) => !queries[cacheKey])).toEqual(poisonedKeys);
  });

  test("has no route for the day that was poisoned", async () => {
    expect((await launchUpgradedPhone(server)).getRoute(getTestDate(1))).toBeUndefined();
  });

  test("gives the balance offline", async () => {
    expect(await selectAfterUpgrade(selectBalance)).toBe("70.00");
  });
});
