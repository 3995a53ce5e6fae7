import { createContext } from "react";
import type { AskCartQuestion } from "@/src/utils/cart/cart-conflict";

export const CartQuestionContext = createContext<AskCartQuestion | null>(null);
