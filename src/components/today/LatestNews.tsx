import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { NewsRow } from "@/src/components/news/NewsRow";
import { useLatestNews } from "@/src/hooks/use-latest-news";
import { TodaySection } from "./TodaySection";

const NEWS_COUNT = 2;

export function LatestNews() {
  const { t } = useTranslation();
  const { items } = useLatestNews(NEWS_COUNT);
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
