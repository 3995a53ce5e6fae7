import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { ChoiceRow } from "@/src/components/ui/ChoiceRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";

type Props = {
  isOpen: boolean;
  onClose: () => void;
  /** With `onSelect`, replaces the app's own selection. */
  selectedId?: string;
  onSelect?: (id: string) => void;
};

export function PointOfSalePicker(props: Props) {
  const { t } = useTranslation();
  const { pointOfSale, openPointsOfSale, selectPointOfSale } = useSelectedPointOfSale();
  const { isOpen, onClose, selectedId = pointOfSale?.id, onSelect = selectPointOfSale } = props;
  const title = t("pointsOfSale.picker.title");

  return (
    <BottomSheet isOpen={isOpen} title={title} onClose={onClose} testID="pos-picker">
      <RowGroup role="radiogroup" aria-label={title}>
        {openPointsOfSale.map(({ id, name, address }) => (
          <ChoiceRow
            key={id}
            icon="storefront-outline"
            title={name}
            subtitle={address}
            isSelected={id === selectedId}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
            testID="pos-picker-option"
          />
        ))}
      </RowGroup>
      <PillButton
        label={t("pointsOfSale.picker.manage")}
        variant="text"
        onPress={() => {
          onClose();
          router.navigate("/points-of-sale");
        }}
        testID="pos-picker-manage"
      />
    </BottomSheet>
  );
}
