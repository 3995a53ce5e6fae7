import { sumQuantities } from "@dawnstand/contract";
import { router } from "expo-router";
import { useAddToCart } from "@/src/hooks/cart/use-add-to-cart";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { listMissingLines, type Hold } from "@/src/utils/reservations/list-holds";

/** Offers the copies that `holds` lack at one open point of sale, since a cart has one destination. */
export function useOrderMissingCopies(holds: readonly Hold[]) {
  const addToCart = useAddToCart();
  const { openPointsOfSale } = useSelectedPointOfSale();
  const order = openPointsOfSale
    .map(({ id }) => ({
      posId: id,
      lines: listMissingLines(holds.filter(({ reservation }) => reservation.pos_id === id)),
    }))
    .find(({ lines }) => lines.length > 0);

  async function orderCopies() {
    if (order && (await addToCart({ mode: "order", ...order }))) router.navigate("/cart");
  }
  return { copyCount: sumQuantities(order?.lines ?? []), orderCopies };
}
