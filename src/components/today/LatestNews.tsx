import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { useGetNewsInfiniteQuery } from "@/src/api/news";
import { NewsRow } from "@/src/components/news/NewsRow";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { TodaySection } from "./TodaySection";

const NEWS_COUNT = 2;

export function LatestNews() {
  const { t } = useTranslation();
  // Shares the unfiltered feed's cache entry, so the feed then opens offline too.
  const items = usePageItems(useGetNewsInfiniteQuery({}).currentData).slice(0, NEWS_COUNT);
  if (items.length === 0) return null;

  return (
    <TodaySection
      title={t("today.news")}
      action={{ label: t("today.allNews"), onPress: () => router.navigate("/news") }}
    >
      {items.map((item) => (
        <NewsRow key={item.id} item={item} />
      ))}
    </TodaySection>
  );
}
