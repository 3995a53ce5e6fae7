import { router } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { LockedDayCard } from "@/src/components/outbox/LockedDayCard";
import { OutboxSummary } from "@/src/components/outbox/OutboxSummary";
import { RefusedEntryCard } from "@/src/components/outbox/RefusedEntryCard";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { RowList } from "@/src/components/ui/RowList";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useOutboxCounts } from "@/src/hooks/outbox/use-outbox-counts";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectLockedDays, selectSeparateRefusals } from "@/src/store/outbox/locked-days";
import { discardEntries, resendEntry } from "@/src/store/outbox/writes";

export default function NotSentScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lockedDays = useAppSelector(selectLockedDays);
  const entries = useAppSelector(selectSeparateRefusals);
  const { waitingCount, refusedCount } = useOutboxCounts();
  const { pointsOfSale } = useSelectedPointOfSale();
  const [idsToDiscard, setIdsToDiscard] = useState<string[]>([]);
  const resend = useCallback((id: string) => void dispatch(resendEntry(id)), [dispatch]);
  const getPosName = (posId: string) => pointsOfSale.find(({ id }) => id === posId)?.name;

  function confirmDiscard() {
    void dispatch(discardEntries(idsToDiscard));
    setIdsToDiscard([]);
  }

  const emptyView = (
    <EmptyView
      icon="cloud-done-outline"
      title={t("outbox.empty.title")}
      message={t("outbox.empty.message")}
      action={{ label: t("common.done"), onPress: () => router.back() }}
    />
  );

  return (
    <ScreenFrame title={t("outbox.title")}>
      <RowList
        items={[...lockedDays, ...entries]}
        renderItem={({ item }) =>
          "write" in item ? (
            <RefusedEntryCard
              entry={item}
              pointOfSaleName={getPosName(item.write.posId)}
              onResend={resend}
              onDiscard={setIdsToDiscard}
            />
          ) : (
            <LockedDayCard
              day={item}
              pointOfSaleName={getPosName(item.posId)}
              onDiscard={setIdsToDiscard}
            />
          )
        }
        header={<OutboxSummary onResend={resend} onDiscard={setIdsToDiscard} />}
        ListEmptyComponent={waitingCount + refusedCount === 0 ? emptyView : null}
      />
      <ConfirmSheet
        isOpen={idsToDiscard.length > 0}
        title={t("outbox.discard.title", { count: idsToDiscard.length })}
        message={t("outbox.discard.message")}
        confirmLabel={t("outbox.discard.action")}
        cancelLabel={t("outbox.discard.keep")}
        isDestructive
        onConfirm={confirmDiscard}
        onCancel={() => setIdsToDiscard([])}
      />
    </ScreenFrame>
  );
}
