import { useTranslation } from "react-i18next";
import { FormTextField } from "@/src/components/FormTextField";
import type { PointOfSaleFormApi } from "@/src/hooks/use-point-of-sale-form";

type Props = { form: PointOfSaleFormApi };

export function ContactFields({ form: { control, setFocus } }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("pointsOfSale.fields.name")}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("address")}
        testID="pos-name"
      />
      <FormTextField
        control={control}
        name="address"
        label={t("pointsOfSale.fields.address")}
        autoCapitalize="words"
        autoComplete="street-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
        testID="pos-address"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("pointsOfSale.fields.phone")}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("email")}
        testID="pos-phone"
      />
      <FormTextField
        control={control}
        name="email"
        label={t("pointsOfSale.fields.email")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="done"
        testID="pos-email"
      />
    </>
  );
}
