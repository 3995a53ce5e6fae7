import { useTranslation } from "react-i18next";
import type { TextInputProps } from "react-native";
import { FormTextField } from "@/src/components/ui/FormTextField";
import type { PointOfSaleFormApi } from "@/src/hooks/points-of-sale/use-point-of-sale-form";
import type { PointOfSaleValues } from "@/src/utils/points-of-sale/point-of-sale-fields";

type Props = { form: PointOfSaleFormApi };

export function ContactFields({ form: { control, setFocus } }: Props) {
  const { t } = useTranslation();

  function getNextKeyProps(nextField: keyof PointOfSaleValues): TextInputProps {
    return {
      returnKeyType: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => setFocus(nextField),
    };
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t("pointsOfSale.fields.name")}
        autoCapitalize="words"
        {...getNextKeyProps("address")}
        testID="pos-name"
      />
      <FormTextField
        control={control}
        name="address"
        label={t("pointsOfSale.fields.address")}
        autoCapitalize="words"
        autoComplete="street-address"
        {...getNextKeyProps("phone")}
        testID="pos-address"
      />
      <FormTextField
        control={control}
        name="phone"
        label={t("pointsOfSale.fields.phone")}
        inputMode="tel"
        autoComplete="tel"
        {...getNextKeyProps("email")}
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
