import type { ComponentProps } from "react";
import { QuantityStepper } from "@/src/components/ui/QuantityStepper";
import { useTypedText } from "@/src/hooks/quantities/use-typed-text";
import type { TypedTextProps } from "@/src/hooks/ui/use-quantity-input";

type Props = Omit<ComponentProps<typeof QuantityStepper>, keyof TypedTextProps> & {
  formId: string;
  fieldId: string;
};

/** A stepper whose typed text is in the store. */
export function QuantityField({ formId, fieldId, ...stepperProps }: Props) {
  const typedTextProps = useTypedText(formId, fieldId);
  return <QuantityStepper {...stepperProps} {...typedTextProps} />;
}
