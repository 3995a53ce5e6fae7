import type { PointOfSale } from "@dawnstand/contract";
import { router, useNavigation } from "expo-router";
import { useRef } from "react";
import type { FieldErrors } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import type { KeyboardAwareScrollViewRef } from "react-native-keyboard-controller";
import { ConflictSheet } from "@/src/components/requests/ConflictSheet";
import { QueryOfflinePill } from "@/src/components/requests/QueryOfflinePill";
import { SaveFailureNotice } from "@/src/components/requests/SaveFailureNotice";
import { LeaveSheet } from "@/src/components/ui/LeaveSheet";
import { PillButton } from "@/src/components/ui/PillButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { ScrollBody } from "@/src/components/ui/ScrollBody";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { usePointOfSaleForm } from "@/src/hooks/points-of-sale/use-point-of-sale-form";
import { useLeaveGuard } from "@/src/hooks/use-leave-guard";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { playHaptic } from "@/src/utils/play-haptic";
import type { PointOfSaleValues } from "@/src/utils/points-of-sale/point-of-sale-fields";
import type { QueryState } from "@/src/utils/requests/query-state";
import { ClosureButton } from "./ClosureButton";
import { ContactFields } from "./ContactFields";
import { DuplicateSheet } from "./DuplicateSheet";
import { HoursField } from "./HoursField";
import { PinField } from "./PinField";

type Props = {
  title: string;
  /** The record to edit, and the query that loaded it. Both are absent for a new one. */
  pointOfSale?: PointOfSale;
  query?: QueryState;
};

export function PointOfSaleForm({ title, pointOfSale, query }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { form, write, saveForm, duplicatePrompt } = usePointOfSaleForm(pointOfSale, leaveForm);
  const { leavePrompt, allowLeave } = useLeaveGuard(form.formState.isDirty);
  const scrollView = useRef<KeyboardAwareScrollViewRef>(null);
  const sectionOffsets = useRef({ pin: 0, hours: 0 });

  function leaveForm() {
    // The vendor may have left the screen during a slow request.
    if (!navigation.isFocused()) return;
    allowLeave();
    if (router.canGoBack()) router.back();
    else router.replace("/points-of-sale");
  }

  function revealFirstError(errors: FieldErrors<PointOfSaleValues>) {
    playHaptic("error");
    // react-hook-form focuses an invalid text field, which scrolls it into view.
    if (errors.name || errors.address || errors.phone || errors.email) return;
    Keyboard.dismiss();
    const section = errors.lat || errors.lng ? "pin" : "hours";
    scrollView.current?.scrollTo({ y: sectionOffsets.current[section], animated: false });
  }

  function submitForm() {
    void form.handleSubmit(saveForm, revealFirstError)();
  }

  const footer = (
    <>
      <SaveFailureNotice error={write.failure} onRetry={submitForm} />
      <PillButton
        label={t("common.save")}
        isBusy={write.isSaving}
        disabledReason={write.isOffline ? t("common.needsConnection") : null}
        onPress={submitForm}
        testID="pos-save"
      />
    </>
  );

  return (
    <ScreenFrame title={title} footer={footer}>
      {query && <QueryOfflinePill query={query} />}
      <ScrollBody ref={scrollView}>
        {pointOfSale?.closed_at && <ClosureButton pointOfSale={pointOfSale} action="reopen" />}
        <ContactFields form={form} />
        <View
          onLayout={(event) => (sectionOffsets.current.pin = event.nativeEvent.layout.y)}
          style={styles.section}
        >
          <SectionHeading title={t("pointsOfSale.pin.title")} />
          <PinField form={form} />
        </View>
        <View
          onLayout={(event) => (sectionOffsets.current.hours = event.nativeEvent.layout.y)}
          style={styles.section}
        >
          <SectionHeading title={t("pointsOfSale.hours.title")} />
          <HoursField form={form} />
        </View>
        {pointOfSale && !pointOfSale.closed_at && (
          <ClosureButton pointOfSale={pointOfSale} action="close" />
        )}
      </ScrollBody>
      {duplicatePrompt && <DuplicateSheet {...duplicatePrompt} />}
      {write.conflictPrompt && <ConflictSheet {...write.conflictPrompt} />}
      <LeaveSheet {...leavePrompt} />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  section: { gap: space.sm, marginTop: space.xs },
}));
