import { useTranslation } from "react-i18next";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { Typography } from "@/src/components/ui/Typography";
import { selectCanSwitchCart } from "@/src/store/cart/cart-write";
import { selectCart } from "@/src/store/cart/slice";
import { useAppSelector } from "@/src/store/hooks";
import type { CartChoice, CartConflict } from "@/src/utils/cart/cart-conflict";
import { CartRow } from "./CartRow";

export type CartQuestion = { conflict: CartConflict; onAnswer: (choice: CartChoice) => void };

export function CartQuestionSheet({ conflict, onAnswer }: CartQuestion) {
  const { t } = useTranslation();
  const cart = useAppSelector(selectCart);
  const canSwitch = useAppSelector(selectCanSwitchCart);

  return (
    <BottomSheet
      isOpen
      title={t(`orders.cart.question.titles.${conflict}`)}
      onClose={() => onAnswer("cancel")}
      testID="cart-question"
    >
      <RowGroup>
        <CartRow cart={cart} />
      </RowGroup>
      <Typography color="softInk">{t("orders.cart.question.message")}</Typography>
      <PillButton
        label={t(
          conflict === "otherDraft"
            ? "orders.cart.question.openDraft"
            : "orders.cart.question.separate",
        )}
        disabledReason={canSwitch ? null : t("orders.cart.question.unconfirmed")}
        onPress={() => onAnswer("separate")}
        testID="cart-question-separate"
      />
      {(conflict === "otherOrder" || conflict === "otherType") && (
        <PillButton
          label={t(`orders.cart.question.join.${conflict}`)}
          variant="outline"
          onPress={() => onAnswer("join")}
          testID="cart-question-join"
        />
      )}
    </BottomSheet>
  );
}
