import type { Alert, ChangeReport, NewsItem } from "@dawnstand/contract";
import { alertsApi } from "@/src/api/alerts";
import { newsApi } from "@/src/api/news";
import type { AppThunk } from "../types";

function listMissingItems(news: NewsItem[], listed: { id: string }[]): NewsItem[] {
  return news.filter((item) => !listed.some(({ id }) => id === item.id));
}

function createAlert({ id, title }: NewsItem): Alert {
  return { id, kind: "news", subject_id: id, subject_name: title, excerpt: null };
}

/** Writes `news` into the cached feeds and alerts, so that it shows before their refetch is granted. */
export function applyLatestNews({ latest_news: news = [], changed }: ChangeReport): AppThunk {
  return (dispatch, getState) => {
    for (const filter of newsApi.util.selectCachedArgsForQuery(getState(), "getNews")) {
      const topicNews = news.filter(({ topic }) => !filter.topic || topic === filter.topic);
      dispatch(
        newsApi.util.updateQueryData("getNews", filter, ({ pages: [firstPage] }) => {
          firstPage?.items.unshift(...listMissingItems(topicNews, firstPage.items));
        }),
      );
    }
    // Another phone may have opened the news. This change refetches the alerts at once.
    if (changed?.includes("alerts")) return;
    dispatch(
      alertsApi.util.updateQueryData("getAlerts", undefined, ({ items }) => {
        items.push(...listMissingItems(news, items).map(createAlert));
      }),
    );
  };
}
