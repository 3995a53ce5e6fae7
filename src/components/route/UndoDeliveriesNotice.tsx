import { useTranslation } from "react-i18next";
import { Notice } from "@/src/components/ui/Notice";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { useRoundDate } from "@/src/hooks/route/use-round-date";
import { useRoundDispatch } from "@/src/hooks/route/use-round-dispatch";
import { undoDeliveries, type UndoableDelivery } from "@/src/store/route/deliveries";

type Props = { deliveries: readonly UndoableDelivery[]; onUndone: () => void };

export function UndoDeliveriesNotice({ deliveries, onUndone }: Props) {
  const { t } = useTranslation();
  const date = useRoundDate();
  const dispatchWrite = useRoundDispatch(date);
  if (deliveries[0]?.previousStop.date !== date) return null;

  async function undoAll() {
    if (await dispatchWrite((posId) => undoDeliveries(deliveries, posId))) onUndone();
  }

  return (
    <ScreenControls>
      <Notice
        tone="green"
        text={t("route.markRest.marked", { count: deliveries.length })}
        action={{ label: t("route.markRest.undo"), onPress: () => void undoAll() }}
        testID="route-marked"
      />
    </ScreenControls>
  );
}
