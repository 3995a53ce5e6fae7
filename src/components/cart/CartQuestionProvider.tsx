import { useCallback, useState, type ReactNode } from "react";
import { CartQuestionContext } from "@/src/context/CartQuestionContext";
import type { CartChoice, CartConflict } from "@/src/utils/cart/cart-conflict";
import { CartQuestionSheet, type CartQuestion } from "./CartQuestionSheet";

/** Shows the question that `useAddToCart` asks, so that no caller renders a sheet of its own. */
export function CartQuestionProvider({ children }: { children: ReactNode }) {
  const [question, setQuestion] = useState<CartQuestion | null>(null);
  const askVendor = useCallback(async (conflict: CartConflict) => {
    const choice = await new Promise<CartChoice>((onAnswer) => setQuestion({ conflict, onAnswer }));
    setQuestion(null);
    return choice;
  }, []);

  return (
    <CartQuestionContext value={askVendor}>
      {children}
      {question && <CartQuestionSheet {...question} />}
    </CartQuestionContext>
  );
}
