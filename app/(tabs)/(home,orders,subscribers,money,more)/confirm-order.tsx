import { getCoverValue } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { CartSaveStatus } from "@/src/components/cart/CartSaveStatus";
import { EmptyCart } from "@/src/components/cart/EmptyCart";
import { PriceChangeNotice } from "@/src/components/cart/PriceChangeNotice";
import { OrderLineRow } from "@/src/components/orders/OrderLineRow";
import { OrderTotals } from "@/src/components/orders/OrderTotals";
import { MenuRow } from "@/src/components/ui/MenuRow";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { RowList } from "@/src/components/ui/RowList";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { useCartOrder } from "@/src/hooks/cart/use-cart-order";
import { useCartSave } from "@/src/hooks/cart/use-cart-save";
import { useIsTotalSeen } from "@/src/hooks/cart/use-is-total-seen";

export default function ConfirmOrderScreen() {
  const { t } = useTranslation();
  const cart = useCartOrder();
  const save = useCartSave(cart, { submit: true });
  const { lines, pointOfSale } = cart;
  const isTotalSeen = useIsTotalSeen(getCoverValue(lines));

  if (lines.length === 0) {
    return (
      <ScreenFrame title={t("orders.confirm.title")}>
        <EmptyCart />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={t("orders.confirm.title")}
      footer={
        <>
          <CartSaveStatus cart={cart} save={save} />
          <PriceChangeNotice lines={lines} />
          <OrderTotals lines={lines} />
          <PillButton
            label={t("orders.confirm.submit")}
            icon="paper-plane-outline"
            isBusy={save.isSaving}
            disabled={!isTotalSeen}
            disabledReason={
              cart.invalidQuantityId ? t("orders.cart.fixLines") : save.disabledReason
            }
            onPress={save.saveCart}
            testID="order-submit"
          />
        </>
      }
      testID="confirm-order-screen"
    >
      <RowList
        items={lines}
        keyExtractor={(line) => line.product.id}
        header={
          <>
            <RowGroup>
              {pointOfSale && (
                <MenuRow
                  icon="storefront-outline"
                  title={pointOfSale.name}
                  subtitle={pointOfSale.address}
                />
              )}
              <MenuRow
                icon="cube-outline"
                title={t(`orders.typeTitles.${cart.type}`)}
                subtitle={t("orders.confirm.hint")}
              />
            </RowGroup>
            <SectionHeading title={t("orders.lineCount", { count: lines.length })} />
          </>
        }
        renderItem={({ item }) => (
          <OrderLineRow
            line={{ ...item, delivered_qty: null }}
            state="draft"
            errorCode={cart.lineErrors.get(item.product.id)}
          />
        )}
      />
    </ScreenFrame>
  );
}
