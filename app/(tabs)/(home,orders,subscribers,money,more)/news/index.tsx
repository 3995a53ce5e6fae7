import type { NewsTopic } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MarkNewsReadButton } from "@/src/components/news/MarkNewsReadButton";
import { NewsRow } from "@/src/components/news/NewsRow";
import { QueryList } from "@/src/components/requests/QueryList";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { useNewsFeed } from "@/src/hooks/news/use-news-feed";

export default function NewsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<NewsTopic | "all">("all");
  const { items, query } = useNewsFeed(filter === "all" ? undefined : filter);

  return (
    <ScreenFrame title={t("news.title")} actions={<MarkNewsReadButton />} testID="news-screen">
      <ScreenControls>
        <SegmentPills
          label={t("news.topicFilter")}
          options={[
            { value: "all", label: t("common.all") },
            { value: "product", label: t("news.topics.product") },
            { value: "delivery", label: t("news.topics.delivery") },
          ]}
          value={filter}
          onChange={setFilter}
          testID="news-topic"
        />
      </ScreenControls>
      <QueryList
        key={filter}
        query={query}
        items={items}
        renderItem={({ item }) => <NewsRow item={item} hasExcerpt />}
        empty={{
          icon: "newspaper-outline",
          title: t("news.empty.title"),
          message: t("news.empty.message"),
          action: { label: t("news.empty.action"), onPress: () => void query.refetch() },
        }}
      />
    </ScreenFrame>
  );
}
