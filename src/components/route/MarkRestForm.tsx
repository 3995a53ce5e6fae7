import type { CalendarDate } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useRoundDispatch } from "@/src/hooks/route/use-round-dispatch";
import { useAppSelector } from "@/src/store/hooks";
import type { LiveRoute } from "@/src/store/outbox/route-overlay";
import { deliverStops, type UndoableDelivery } from "@/src/store/route/deliveries";
import { selectLateIds } from "@/src/store/route/round-drafts";
import { describeCopies } from "@/src/utils/route/describe-copies";
import { listPendingStops } from "@/src/utils/route/route-progress";

type Props = {
  date: CalendarDate;
  route: LiveRoute;
  onMarked: (deliveries: UndoableDelivery[]) => void;
  onClose: () => void;
};

export function MarkRestForm({ date, route, onMarked, onClose }: Props) {
  const { t } = useTranslation();
  const dispatchWrite = useRoundDispatch(date);
  const lateIds = useAppSelector((state) => selectLateIds(state, date));
  // A stop that the back office adds while the question is open is not part of the answer.
  const [stops] = useState(() => listPendingStops(route.stops));
  const [isBusy, setIsBusy] = useState(false);
  const lateTitles = describeCopies(t, lateIds, route.products);

  async function markStops() {
    setIsBusy(true);
    onMarked((await dispatchWrite((posId) => deliverStops(stops, posId, lateIds))) ?? []);
    onClose();
  }

  return (
    <>
      <Typography color="softInk">
        {t("route.markRest.message", { count: stops.length })}
      </Typography>
      {lateTitles ? (
        <Notice tone="amber" text={t("route.markRest.lateStayOwed", { titles: lateTitles })} />
      ) : null}
      <PillButton
        label={t("route.markRest.confirm", { count: stops.length })}
        isBusy={isBusy}
        onPress={() => void markStops()}
        testID="confirm-accept"
      />
      <PillButton
        label={t("common.cancel")}
        variant="text"
        disabled={isBusy}
        onPress={onClose}
        testID="confirm-cancel"
      />
    </>
  );
}
