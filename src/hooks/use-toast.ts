import { useContext } from "react";
import { ToastContext, type ShowToast } from "@/src/context/ToastContext";

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error("useToast requires a ToastProvider ancestor");
  return showToast;
}
