import type { CalendarDate, Product } from "@dawnstand/contract";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { Typography } from "@/src/components/ui/Typography";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { routeEditsAcknowledged, selectRouteEdits } from "@/src/store/route/route-edits";
import { describeRouteEdits } from "@/src/utils/route/route-edits";

/** The notice is pinned above the stops, so a longer description goes in a sheet. */
const MAX_INLINE_LENGTH = 120;

type Props = { date: CalendarDate; products: Product[] };

/** Says what the back office changed, until the vendor acknowledges it. */
export const RouteEditsNotice = memo(function RouteEditsNotice({ date, products }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isOpen, setIsOpen] = useState(false);
  const edits = useAppSelector((state) => selectRouteEdits(state, date));
  const changes = describeRouteEdits(t, edits, products);
  if (changes.length === 0) return null;

  const description = changes.join("\n");
  const isInline = description.length <= MAX_INLINE_LENGTH;
  const title = isInline
    ? t("alerts.route.title")
    : t("alerts.route.changeCount", { count: changes.length });
  const showAction = { label: t("alerts.route.show"), onPress: () => setIsOpen(true) };
  const acknowledgeAction = {
    label: t("alerts.route.acknowledge"),
    onPress: () => {
      setIsOpen(false);
      dispatch(routeEditsAcknowledged());
    },
  };

  return (
    <ScreenControls>
      <Notice
        tone="amber"
        icon="git-branch-outline"
        text={title}
        detail={isInline ? description : undefined}
        action={isInline ? acknowledgeAction : showAction}
        testID="route-edits"
      />
      <BottomSheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        {changes.map((change, index) => (
          <Typography key={index}>{change}</Typography>
        ))}
        <PillButton {...acknowledgeAction} testID="route-edits-acknowledge" />
      </BottomSheet>
    </ScreenControls>
  );
});
