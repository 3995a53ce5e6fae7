import type { AdjustmentReason, Product } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { GroupTitle } from "@/src/components/ui/GroupTitle";
import { Notice } from "@/src/components/ui/Notice";
import { PillButton } from "@/src/components/ui/PillButton";
import { QuantityStepper } from "@/src/components/ui/QuantityStepper";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useStockLookup } from "@/src/hooks/stock/use-stock-lookup";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useToday } from "@/src/hooks/use-clock";
import { useAppDispatch } from "@/src/store/hooks";
import { adjustStock } from "@/src/store/stock/adjustments";
import type { TypedText } from "@/src/utils/ui/typed-quantity";

type Props = {
  product: Product;
  reason: AdjustmentReason;
  /** Undefined asks where the copies are. */
  posId: string | undefined;
  onClose: () => void;
};

export function AdjustmentForm({ product, reason, posId, onClose }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { pointOfSale, pointsOfSale, openPointsOfSale } = useSelectedPointOfSale();
  const [qty, setQty] = useState(1);
  const [typedText, setTypedText] = useState<TypedText>();
  const [fromId, setFromId] = useState(posId ?? pointOfSale?.id);
  const [chosenToId, setChosenToId] = useState<string>();

  const isMove = reason === "moved";
  const destinations = isMove ? openPointsOfSale.filter(({ id }) => id !== fromId) : [];
  const toId = (destinations.find(({ id }) => id === chosenToId) ?? destinations[0])?.id;
  const level = useStockLookup(fromId, useToday(), [product.id])(product.id);
  const undamagedCount = level ? Math.max(0, level.on_hand - level.damaged) : Infinity;

  const save = useAsyncAction(async (pos_id: string) => {
    const fields = { pos_id, to_pos_id: toId ?? null, qty, reason };
    if (await dispatch(adjustStock(product, fields))) onClose();
    return null;
  });

  return (
    <>
      <Typography color="softInk">{t(`adjustments.hints.${reason}`)}</Typography>
      {!posId && pointsOfSale.length > 1 && (
        <StandField
          title={t("adjustments.from")}
          stands={pointsOfSale}
          selectedId={fromId}
          onChange={setFromId}
        />
      )}
      {toId && (
        <StandField
          title={t("adjustments.to")}
          stands={destinations}
          selectedId={toId}
          onChange={setChosenToId}
        />
      )}
      <GroupTitle title={t("adjustments.quantity")} />
      <QuantityStepper
        label={t("adjustments.quantity")}
        value={qty}
        min={1}
        onChange={setQty}
        typedText={typedText}
        onTypedTextChange={setTypedText}
        recyclingKey={product.id}
        testID="adjustment-quantity"
      />
      {qty > undamagedCount && (
        <Notice
          tone="amber"
          text={t("adjustments.overStock", { figure: undamagedCount })}
          testID="adjustment-warning"
        />
      )}
      <ButtonRow>
        <PillButton label={t("common.cancel")} variant="outline" onPress={onClose} />
        <PillButton
          label={t(`adjustments.save.${reason}`, { figure: qty })}
          disabled={Boolean(typedText?.error) || (isMove && !toId)}
          onPress={() => fromId && save.start(fromId)}
          testID="adjustment-save"
        />
      </ButtonRow>
    </>
  );
}

type StandFieldProps = {
  title: string;
  stands: readonly { id: string; name: string }[];
  selectedId: string | undefined;
  onChange: (id: string) => void;
};

function StandField({ title, stands, selectedId, onChange }: StandFieldProps) {
  return (
    <>
      <GroupTitle title={title} />
      <RowGroup role="radiogroup" aria-label={title}>
        {stands.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            title={name}
            isSelected={id === selectedId}
            onPress={() => onChange(id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
