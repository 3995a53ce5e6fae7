import type { CalendarDate } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import type { LiveRoute } from "@/src/store/outbox/route-overlay";
import { selectLateIds, setLateIds } from "@/src/store/route/round-drafts";
import { buildPackingList } from "@/src/utils/route/packing-list";

type Props = { date: CalendarDate; route: LiveRoute; onDone: () => void };

export function LateTitlesForm({ date, route, onDone }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const lateIds = useAppSelector((state) => selectLateIds(state, date));

  function toggleProduct(productId: string) {
    const otherIds = lateIds.filter((id) => id !== productId);
    dispatch(setLateIds(date, lateIds.includes(productId) ? otherIds : [...otherIds, productId]));
  }

  return (
    <>
      <Typography color="softInk">{t("route.late.explanation")}</Typography>
      <RowGroup>
        {buildPackingList(route.stops, route.products).map(({ product, remainingCopyCount }) => {
          const isLate = lateIds.includes(product.id);
          const status = isLate
            ? t("route.late.isLate")
            : t("common.copyCount", { count: remainingCopyCount });
          return (
            <ChoiceRow
              key={product.id}
              role="checkbox"
              title={product.title}
              subtitle={`${t("common.edition", { edition: product.edition })} · ${status}`}
              isSelected={isLate}
              onPress={() => toggleProduct(product.id)}
              testID="late-title"
            />
          );
        })}
      </RowGroup>
      <PillButton label={t("common.done")} onPress={onDone} testID="late-done" />
    </>
  );
}
