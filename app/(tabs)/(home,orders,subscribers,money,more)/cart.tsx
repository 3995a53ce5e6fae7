import { useTranslation } from "react-i18next";
import { CartDestination } from "@/src/components/cart/CartDestination";
import { CartFooter } from "@/src/components/cart/CartFooter";
import { CartLineRow } from "@/src/components/cart/CartLineRow";
import { CartTypeSelector } from "@/src/components/cart/CartTypeSelector";
import { ClearCartButton } from "@/src/components/cart/ClearCartButton";
import { EmptyCart } from "@/src/components/cart/EmptyCart";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { RowList } from "@/src/components/ui/RowList";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useCartOrder } from "@/src/hooks/cart/use-cart-order";
import { useInvalidFieldIds } from "@/src/hooks/quantities/use-typed-text";
import { useOpenScreen } from "@/src/hooks/use-open-screen";
import { CART_FORM_ID } from "@/src/store/cart/typed-quantities";

export default function CartScreen() {
  const { t } = useTranslation();
  const cart = useCartOrder();
  const openSearch = useOpenScreen("search");
  const hasInvalidField = useInvalidFieldIds(CART_FORM_ID).length > 0;

  if (cart.lines.length === 0) {
    return (
      <ScreenFrame title={t("orders.cart.title")} testID="cart-screen">
        <EmptyCart />
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={t("orders.cart.title")}
      subtitle={
        cart.draft
          ? t("orders.cart.editingDraft", { number: cart.draft.number })
          : t("orders.lineCount", { count: cart.lines.length })
      }
      actions={
        <>
          <ClearCartButton />
          <RoundButton
            icon="add"
            variant="accent"
            label={t("orders.cart.addProducts")}
            onPress={openSearch}
            testID="cart-add-products"
          />
        </>
      }
      footer={<CartFooter cart={cart} hasInvalidQuantity={hasInvalidField} />}
      testID="cart-screen"
    >
      <RowList
        // An added line is the first, so the list starts at the top again.
        key={cart.lines[0]?.product.id}
        items={cart.lines}
        keyExtractor={(line) => line.product.id}
        hasFields
        header={
          <>
            <CartDestination pointOfSale={cart.pointOfSale} />
            <CartTypeSelector type={cart.type} suggestedType={cart.suggestedType} />
          </>
        }
        renderItem={({ item }) => (
          <CartLineRow line={item} errorCode={cart.lineErrors.get(item.product.id)} />
        )}
      />
    </ScreenFrame>
  );
}
