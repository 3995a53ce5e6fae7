import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/src/components/ui/ConfirmSheet";
import { EmptyView } from "@/src/components/ui/EmptyView";
import { PillButton } from "@/src/components/ui/PillButton";
import { useAsyncAction } from "@/src/hooks/use-async-action";
import { useAppDispatch } from "@/src/store/hooks";
import { discardUnreadableItem, restoreSession } from "@/src/store/session/thunks";
import { StandaloneScreen } from "./StandaloneScreen";

type Props = { storageKey: string };

/** Replaces the sign-in form when the launch stopped at a stored value that cannot be read. */
export function UnreadableStorageScreen({ storageKey }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirming, setIsConfirming] = useState(false);

  const retry = useAsyncAction(async () => {
    await dispatch(restoreSession());
    return null;
  });
  const discard = useAsyncAction(async () => {
    setIsConfirming(false);
    await dispatch(discardUnreadableItem(storageKey));
    return null;
  });

  return (
    <StandaloneScreen>
      <EmptyView
        icon="file-tray-full-outline"
        title={t("storage.unreadable.title")}
        message={t("storage.unreadable.message")}
        action={{ label: t("common.retry"), onPress: retry.start }}
        testID="storage-unreadable"
      />
      <PillButton
        label={t("storage.discard.action")}
        variant="text"
        onPress={() => setIsConfirming(true)}
        testID="storage-discard"
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t("storage.discard.title")}
        message={t("storage.discard.message")}
        confirmLabel={t("storage.discard.confirm")}
        isDestructive
        onConfirm={discard.start}
        onCancel={() => setIsConfirming(false)}
      />
    </StandaloneScreen>
  );
}
