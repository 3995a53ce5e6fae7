import { rankSellThrough } from "@dawnstand/contract";
import { describe, expect, test } from "vitest";

describe("rankSellThrough", () => {
  function rankSoldCounts(soldCounts) {
    const items = soldCounts.map((sold) => ({
      title: "Title",
      cover_url: null,
      received: 20,
      sold,
    }));
    const { best, worst } = rankSellThrough(items);
    return { best: best.map((item) => item.sold), worst: worst.map((item) => item.sold) };
  }

  test("each list holds five publications, the most extreme first", () => {
    expect(rankSoldCounts([6, 1, 12, 3, 9, 4, 11, 2, 8, 5, 10, 7])).toEqual({
      best: [12, 11, 10, 9, 8],
      worst: [1, 2, 3, 4, 5],
    });
  });

  test("a short list is split without repeats", () => {
    expect(rankSoldCounts([4, 18, 10])).toEqual({ best: [18, 10], worst: [4] });
  });

  test("a sell-out is never among the worst", () => {
    expect(rankSoldCounts([20, 20])).toEqual({ best: [20, 20], worst: [] });
  });

  test("a publication with no sale is never among the best", () => {
    expect(rankSoldCounts([0])).toEqual({ best: [], worst: [0] });
  });
});
