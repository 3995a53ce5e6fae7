import { useState } from "react";
import { useTranslation } from "react-i18next";
import { CartDestination } from "@/src/components/cart/CartDestination";
import { CartFooter } from "@/src/components/cart/CartFooter";
import { CartLineRow } from "@/src/components/cart/CartLineRow";
import { CartTypeSelector } from "@/src/components/cart/CartTypeSelector";
import { ClearCartButton } from "@/src/components/cart/ClearCartButton";
import { EmptyCart } from "@/src/components/cart/EmptyCart";
import { InactiveCarts } from "@/src/components/cart/InactiveCarts";
import { PriceChangeNotice } from "@/src/components/cart/PriceChangeNotice";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { RowList } from "@/src/components/ui/RowList";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useCartOrder } from "@/src/hooks/cart/use-cart-order";
import { useRowReveal, type RevealRequest } from "@/src/hooks/ui/use-row-reveal";
import { useOpenScreen } from "@/src/hooks/use-open-screen";
import type { CartLine } from "@/src/utils/cart/cart-lines";

export default function CartScreen() {
  const { t } = useTranslation();
  const cart = useCartOrder();
  const openSearch = useOpenScreen("search");
  const [revealRequest, setRevealRequest] = useState<RevealRequest>();
  const productIds = cart.lines.map((line) => line.product.id);
  const listRef = useRowReveal<CartLine>(productIds, revealRequest);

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
      footer={<CartFooter cart={cart} onRevealLine={(rowId) => setRevealRequest({ rowId })} />}
      testID="cart-screen"
    >
      <RowList
        // An added line is the first, so the list starts at the top again.
        key={cart.lines[0]?.product.id}
        ref={listRef}
        items={cart.lines}
        keyExtractor={(line) => line.product.id}
        hasFields
        testID="cart-lines"
        header={
          <>
            <InactiveCarts />
            <CartDestination pointOfSale={cart.pointOfSale} />
            <CartTypeSelector type={cart.type} suggestedType={cart.suggestedType} />
            <PriceChangeNotice lines={cart.lines} />
          </>
        }
        renderItem={({ item }) => (
          <CartLineRow line={item} errorCode={cart.lineErrors.get(item.product.id)} />
        )}
      />
    </ScreenFrame>
  );
}
