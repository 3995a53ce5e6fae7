import {
  LIMITS,
  reservationInputSchema,
  type PointOfSale,
  type Product,
} from "@dawnstand/contract";
import { zodResolver } from "@hookform/resolvers/zod";
import { router, useNavigation } from "expo-router";
import { useState } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ProductLine } from "@/src/components/products/ProductLine";
import { FormTextField } from "@/src/components/ui/FormTextField";
import { LeaveSheet } from "@/src/components/ui/LeaveSheet";
import { Panel } from "@/src/components/ui/Panel";
import { PillButton } from "@/src/components/ui/PillButton";
import { QuantityStepper } from "@/src/components/ui/QuantityStepper";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { Typography } from "@/src/components/ui/Typography";
import { useServices } from "@/src/context/ServicesContext";
import { useFormatters } from "@/src/hooks/use-formatters";
import { useLeaveGuard } from "@/src/hooks/use-leave-guard";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch } from "@/src/store/hooks";
import {
  createReservation,
  type ReservationDetails,
} from "@/src/store/reservations/reservation-writes";
import type { TypedText } from "@/src/utils/ui/typed-quantity";
import { EditionPicker } from "./EditionPicker";

const detailsSchema = reservationInputSchema.pick({
  customer: true,
  phone: true,
  qty: true,
  every_edition: true,
});
const DEFAULT_VALUES = { customer: "", phone: "", qty: 1, every_edition: false };

type Props = { pointOfSale: PointOfSale; initialProduct: Product | undefined };

/** Asks for the edition, unless `initialProduct` gives it, and then for the customer. */
export function ReservationForm({ pointOfSale, initialProduct }: Props) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  // One id for the form's life, so that a double tap on Save makes one reservation.
  const [id] = useState(useServices().createUuid);
  const [product, setProduct] = useState(initialProduct);
  const [quantityText, setQuantityText] = useState<TypedText>();
  const { control, formState, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: DEFAULT_VALUES,
  });
  const { field: quantity } = useController({ control, name: "qty" });
  const { field: everyEdition } = useController({ control, name: "every_edition" });
  const { leavePrompt, allowLeave } = useLeaveGuard(formState.isDirty);
  const navigation = useNavigation();

  async function saveReservation(details: ReservationDetails) {
    if (!product || quantityText?.error) return;
    const isStored = await dispatch(
      createReservation({ id, posId: pointOfSale.id, product }, details),
    );
    if (!isStored || !navigation.isFocused()) return;
    showToast({ message: t("reservations.form.saved", { customer: details.customer }) });
    allowLeave();
    if (router.canGoBack()) router.back();
    else router.replace("/reservations");
  }

  const saveButton = (
    <PillButton
      label={t("reservations.form.save")}
      isBusy={formState.isSubmitting}
      onPress={() => void handleSubmit(saveReservation)()}
      testID="reservation-save"
    />
  );

  return (
    <ScreenFrame
      title={t("reservations.add")}
      subtitle={pointOfSale.name}
      footer={product && saveButton}
    >
      {product ? (
        <ScrollBody>
          <Panel isCompact>
            <ProductLine
              product={product}
              detail={formatDate(product.edition_date)}
              trailing={
                <PillButton
                  label={t("reservations.form.change")}
                  variant="text"
                  isCompact
                  onPress={() => setProduct(undefined)}
                />
              }
            />
          </Panel>
          <FormTextField
            control={control}
            name="customer"
            label={t("reservations.form.customer")}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => setFocus("phone")}
            testID="reservation-customer"
          />
          <FormTextField
            control={control}
            name="phone"
            label={t("reservations.form.phone")}
            inputMode="tel"
            testID="reservation-phone"
          />
          <Typography aria-hidden variant="label" color="softInk">
            {t("reservations.form.quantity")}
          </Typography>
          <QuantityStepper
            label={t("reservations.form.quantity")}
            value={quantity.value ?? DEFAULT_VALUES.qty}
            min={1}
            max={LIMITS.orderLineQuantity}
            onChange={quantity.onChange}
            typedText={quantityText}
            onTypedTextChange={setQuantityText}
            recyclingKey={id}
            testID="reservation-quantity"
          />
          <RowGroup>
            <SwitchRow
              title={t("reservations.everyEdition")}
              subtitle={t("reservations.form.everyEditionHint")}
              value={everyEdition.value ?? false}
              onValueChange={everyEdition.onChange}
              testID="reservation-every-edition"
            />
          </RowGroup>
        </ScrollBody>
      ) : (
        <EditionPicker posId={pointOfSale.id} onPick={setProduct} />
      )}
      <LeaveSheet {...leavePrompt} />
    </ScreenFrame>
  );
}
