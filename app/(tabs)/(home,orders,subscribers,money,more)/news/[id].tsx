import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { NewsArticle } from "@/src/components/news/NewsArticle";
import { QueryDetail } from "@/src/components/requests/QueryDetail";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useMarkAlertsOpened } from "@/src/hooks/alerts/use-mark-alerts-opened";
import { useNewsItem } from "@/src/hooks/news/use-news-item";

export default function NewsItemScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useNewsItem(id);
  useMarkAlertsOpened(query.currentData ? [id] : []);

  return (
    <ScreenFrame title={t("news.title")}>
      <QueryDetail query={query}>{(item) => <NewsArticle item={item} />}</QueryDetail>
    </ScreenFrame>
  );
}
