import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useGetSubscriberComplaintsInfiniteQuery } from "@/src/api/subscriber-complaints";
import { QueryList } from "@/src/components/requests/QueryList";
import { usePageItems } from "@/src/hooks/requests/use-page-items";
import { useClock } from "@/src/hooks/use-clock";
import { ComplaintRow } from "./ComplaintRow";

type Props = { onShowRoute: () => void };

export function ComplaintList({ onShowRoute }: Props) {
  const { t } = useTranslation();
  const { now } = useClock();
  const query = useGetSubscriberComplaintsInfiniteQuery();
  const pageItems = usePageItems(query.currentData);
  // The list is sorted by state, so a complaint that changes between two requests can be on two pages.
  const complaints = useMemo(
    () => [...new Map(pageItems.map((item) => [item.id, item])).values()],
    [pageItems],
  );

  return (
    <QueryList
      query={query}
      items={complaints}
      renderItem={({ item }) => <ComplaintRow complaint={item} now={now} />}
      empty={{
        icon: "chatbubbles-outline",
        title: t("subscriberComplaints.empty.title"),
        message: t("subscriberComplaints.empty.message"),
        action: { label: t("subscriberComplaints.empty.action"), onPress: onShowRoute },
      }}
    />
  );
}
