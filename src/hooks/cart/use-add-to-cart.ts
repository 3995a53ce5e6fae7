import { useCallback, useContext } from "react";
import { useTranslation } from "react-i18next";
import { CartQuestionContext } from "@/src/context/CartQuestionContext";
import { useToast } from "@/src/hooks/use-toast";
import { addToCart, type CartAddition } from "@/src/store/cart/add-to-cart";
import { useAppDispatch } from "@/src/store/hooks";

/** Returns a function that runs `addToCart` with its question and toasts. It resolves to true if it added. */
export function useAddToCart() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const askVendor = useContext(CartQuestionContext);
  if (!askVendor) throw new Error("useAddToCart requires a CartQuestionProvider ancestor");

  return useCallback(
    async (addition: CartAddition): Promise<boolean> => {
      const result = await dispatch(addToCart(addition, askVendor));
      if (result.status === "not_orderable") {
        showToast({ tone: "amber", message: t("errorCodes.not_orderable") });
      }
      if (result.status === "added" && result.excessLineCount > 0) {
        showToast({
          tone: "blue",
          message: t("orders.cart.excessLines", { count: result.excessLineCount }),
        });
      }
      return result.status === "added";
    },
    [askVendor, dispatch, showToast, t],
  );
}
