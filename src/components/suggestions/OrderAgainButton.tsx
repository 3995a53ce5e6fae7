import type { Order } from "@dawnstand/contract";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { describeFailure } from "@/src/api/describe-failure";
import { useLazyGetRepeatOrderQuery } from "@/src/api/suggestions";
import { PillButton } from "@/src/components/ui/PillButton";
import { useAddToCart } from "@/src/hooks/cart/use-add-to-cart";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useToast } from "@/src/hooks/use-toast";

type Props = { order: Pick<Order, "id" | "pos_id"> };

export function OrderAgainButton({ order }: Props) {
  const { t } = useTranslation();
  const showToast = useToast();
  const addToCart = useAddToCart();
  const isOnline = useIsOnline();
  const [fetchRepeatOrder, { isFetching }] = useLazyGetRepeatOrderQuery();

  async function repeatOrder() {
    const { data, error } = await fetchRepeatOrder(order.id);
    if (error || !data) return showToast({ tone: "red", message: describeFailure(t, error) });

    const titles = data.unavailable_titles.join(", ");
    if (titles) showToast({ tone: "amber", message: t("suggestions.noNextEdition", { titles }) });
    if (data.items.length === 0) return;
    const isAdded = await addToCart({ mode: "order", posId: order.pos_id, lines: data.items });
    if (isAdded) router.navigate("/cart");
  }

  return (
    <PillButton
      variant="outline"
      label={t("suggestions.orderAgain")}
      isBusy={isFetching}
      disabled={!isOnline}
      onPress={() => void repeatOrder()}
      testID="order-again"
    />
  );
}
