import { shallowEqual } from "react-redux";
import type { TypedTextProps } from "@/src/hooks/ui/use-quantity-input";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import {
  clearTypedText,
  selectInvalidFieldIds,
  selectTypedText,
  setTypedText,
} from "@/src/store/typed-text";

/** Keeps a quantity field's text in the store, where it outlives its row and a restart. */
export function useTypedText(formId: string, fieldId: string): TypedTextProps {
  const dispatch = useAppDispatch();
  return {
    typedText: useAppSelector((state) => selectTypedText(state, formId, fieldId)),
    onTypedTextChange: (typedText) =>
      dispatch(
        typedText ? setTypedText(formId, fieldId, typedText) : clearTypedText(formId, [fieldId]),
      ),
    recyclingKey: `${formId}/${fieldId}`,
  };
}

/** Returns the fields of `formId` that hold invalid text, whether or not they are rendered. */
export function useInvalidFieldIds(formId: string): string[] {
  return useAppSelector((state) => selectInvalidFieldIds(state, formId), shallowEqual);
}
