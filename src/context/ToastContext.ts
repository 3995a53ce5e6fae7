import { createContext } from "react";
import type { Tone } from "@/src/theme";

export interface ToastOptions {
  message: string;
  tone?: Tone;
  onPress?: () => void;
}

export type ShowToast = (options: ToastOptions) => void;

export const ToastContext = createContext<ShowToast | null>(null);
