import type { Clock, NewsItem } from "@dawnstand/contract";

const BANNER_WINDOW_MS = 3 * 24 * 60 * 60 * 1000;

/** The route's banners are the delivery news of the last 3 days. The API omits future news. */
export function isRouteBanner(item: NewsItem, clock: Clock): boolean {
  const ageMs = clock.now.getTime() - Date.parse(item.published_at);
  return item.topic === "delivery" && ageMs <= BANNER_WINDOW_MS;
}
