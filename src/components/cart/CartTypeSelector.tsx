import { orderTypeSchema, type OrderType } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { GroupTitle } from "@/src/components/ui/GroupTitle";
import { Notice } from "@/src/components/ui/Notice";
import { SegmentPills } from "@/src/components/ui/SegmentPills";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { cartTypeSelected } from "@/src/store/cart/slice";
import { useAppDispatch } from "@/src/store/hooks";

type Props = { type: OrderType; suggestedType: OrderType };

export function CartTypeSelector({ type, suggestedType }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const selectType = (value: OrderType) => dispatch(cartTypeSelected(value));

  return (
    <View style={styles.group}>
      <GroupTitle title={t("orders.typeLabel")} />
      <SegmentPills
        label={t("orders.typeLabel")}
        options={orderTypeSchema.options.map((value) => ({
          value,
          label: t(`orders.types.${value}`),
        }))}
        value={type}
        onChange={selectType}
        testID="cart-type"
      />
      {type !== suggestedType && (
        <Notice
          tone="blue"
          icon="bulb-outline"
          text={t("orders.cart.suggestedType", { type: t(`orders.typeTitles.${suggestedType}`) })}
          action={{
            label: t("orders.cart.useSuggestedType"),
            onPress: () => selectType(suggestedType),
          }}
          testID="cart-suggested-type"
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ space }) => ({ group: { gap: space.sm } }));
