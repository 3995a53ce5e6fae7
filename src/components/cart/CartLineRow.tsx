import { LIMITS, type OrderErrorCode } from "@dawnstand/contract";
import { router } from "expo-router";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ProductLine } from "@/src/components/products/ProductLine";
import { QuantityField } from "@/src/components/quantities/QuantityField";
import { ErrorCodeNotice } from "@/src/components/requests/ErrorCodeNotice";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { TextField } from "@/src/components/ui/TextField";
import { useFormatters } from "@/src/hooks/use-formatters";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { cartLineChanged, cartLineRemoved, selectCart } from "@/src/store/cart/slice";
import { CART_FORM_ID, getCartFieldId } from "@/src/store/cart/typed-quantities";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import type { CartLine } from "@/src/utils/cart/cart-lines";
import { describeEdition } from "@/src/utils/orders/describe-order";

type Props = {
  line: CartLine;
  errorCode: OrderErrorCode | undefined;
};

export const CartLineRow = memo(function CartLineRow({ line, errorCode }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const styles = useStyles();
  const productId = line.product.id;
  const fieldId = useAppSelector((state) => getCartFieldId(selectCart(state), productId));
  const name = describeEdition(t, line.product);
  const changeNote = (note: string) => dispatch(cartLineChanged({ productId, note }));

  return (
    <Panel isCompact testID="cart-line">
      <ProductLine
        product={line.product}
        detail={formatDate(line.product.edition_date)}
        action={
          <RoundButton
            icon="close"
            variant="well"
            label={t("orders.cart.remove", { name })}
            onPress={() => dispatch(cartLineRemoved(productId))}
            testID="cart-line-remove"
          />
        }
      />
      <ErrorCodeNotice code={errorCode} testID="cart-line-error" />
      <View style={styles.controls}>
        <View style={styles.stepper}>
          <QuantityField
            formId={CART_FORM_ID}
            fieldId={fieldId}
            label={t("orders.cart.quantity", { name })}
            value={line.qty}
            min={1}
            max={LIMITS.orderLineQuantity}
            onChange={(qty) => dispatch(cartLineChanged({ productId, qty }))}
            testID="cart-quantity"
          />
        </View>
        <PillButton
          label={t("orders.cart.reserve")}
          aria-label={t("orders.cart.reserveLabel", { name })}
          icon="bookmark-outline"
          variant="text"
          isCompact
          onPress={() => router.navigate(`/reservations/new?cart_product_id=${productId}`)}
          testID="cart-reserve"
        />
      </View>
      {line.note !== null && (
        <TextField
          // The key keeps the focus from passing to another line with a recycled row.
          key={productId}
          label={t("orders.cart.note")}
          placeholder={t("orders.cart.notePlaceholder")}
          value={line.note}
          maxLength={LIMITS.lineNoteLength}
          onChangeText={changeNote}
          testID="cart-note"
        />
      )}
    </Panel>
  );
});

const useStyles = createThemedStyles(() => ({
  controls: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
  stepper: { width: "52%" },
}));
