import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectRefusedCount } from "@/src/store/outbox/slice";
import { selectStorageFailure, storageFailureShown } from "@/src/store/persistence/storage-status";

/** Tells the vendor, on any screen, of a storage failure or of a write that the server refused. */
export function SyncAlerts() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const storageFailure = useAppSelector(selectStorageFailure);
  const refusedCount = useAppSelector(selectRefusedCount);
  const previousRefusedCount = useRef(refusedCount);

  useEffect(() => {
    if (!storageFailure) return;
    showToast({ tone: "red", message: t(`outbox.storageFailure.${storageFailure}`) });
    dispatch(storageFailureShown());
  }, [dispatch, showToast, storageFailure, t]);

  useEffect(() => {
    if (refusedCount > previousRefusedCount.current) {
      const onPress = () => router.navigate("/not-sent");
      showToast({ tone: "red", message: t("outbox.refusedAlert"), onPress });
    }
    previousRefusedCount.current = refusedCount;
  }, [refusedCount, showToast, t]);

  return null;
}
