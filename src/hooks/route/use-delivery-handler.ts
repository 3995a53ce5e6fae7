import { router } from "expo-router";
import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch } from "@/src/store/hooks";
import type { LiveStop } from "@/src/store/outbox/route-overlay";
import { setDelivered } from "@/src/store/outbox/writes";

export type DeliveryHandler = (stop: LiveStop, delivered: boolean) => void;

/** Returns a stable handler that counts a stop toward the selected point of sale. */
export function useDeliveryHandler(): DeliveryHandler {
  const { t } = useTranslation();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const posId = useSelectedPointOfSale().pointOfSale?.id;

  return useCallback(
    (stop, delivered) => {
      if (posId) {
        void dispatch(setDelivered({ stop, delivered, posId }));
        return;
      }
      showToast({
        tone: "amber",
        message: t("route.needsPointOfSale"),
        onPress: () => router.navigate("/points-of-sale"),
      });
    },
    [dispatch, posId, showToast, t],
  );
}
