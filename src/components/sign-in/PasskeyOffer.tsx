import { useTranslation } from "react-i18next";
import { AddPasskeyButton } from "@/src/components/settings/AddPasskeyButton";
import { BottomSheet } from "@/src/components/ui/BottomSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { Typography } from "@/src/components/ui/Typography";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectSettings, settingsChanged } from "@/src/store/settings";

export function PasskeyOffer() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { isPasskeyOfferPending } = useAppSelector(selectSettings);
  const closeOffer = () => dispatch(settingsChanged({ isPasskeyOfferPending: false }));

  return (
    <BottomSheet
      isOpen={isPasskeyOfferPending}
      title={t("signIn.passkeyOffer.title")}
      onClose={closeOffer}
      testID="passkey-offer"
    >
      <Typography color="softInk">{t("signIn.passkeyOffer.message")}</Typography>
      <AddPasskeyButton onEnrolled={closeOffer} />
      <PillButton
        label={t("signIn.passkeyOffer.decline")}
        variant="text"
        onPress={closeOffer}
        testID="passkey-offer-decline"
      />
    </BottomSheet>
  );
}
