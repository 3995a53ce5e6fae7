import { createContext, useContext } from "react";
import type { Tone } from "@/src/theme";

export interface ToastOptions {
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}
