import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useToast } from "@/src/hooks/use-toast";
import { useAppDispatch, useAppSelector } from "@/src/store/hooks";
import { selectQuestionCount } from "@/src/store/outbox/questions";
import { selectRefusedCount } from "@/src/store/outbox/slice";
import { selectStorageFailure, storageFailureShown } from "@/src/store/persistence/storage-status";

function useCountIncrease(count: number, onIncrease: () => void): void {
  const previousCount = useRef(count);
  const handleIncrease = useEffectEvent(onIncrease);
  useEffect(() => {
    if (count > previousCount.current) handleIncrease();
    previousCount.current = count;
  }, [count]);
}

/** Tells the vendor, on any screen, of a storage failure, a refused write or a new question. */
export function SyncAlerts() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const storageFailure = useAppSelector(selectStorageFailure);

  useEffect(() => {
    if (!storageFailure) return;
    showToast({ tone: "red", message: t(`outbox.storageFailure.${storageFailure}`) });
    dispatch(storageFailureShown());
  }, [dispatch, showToast, storageFailure, t]);

  useCountIncrease(useAppSelector(selectRefusedCount), () => {
    const onPress = () => router.navigate("/not-sent");
    showToast({ tone: "red", message: t("outbox.refusedAlert"), onPress });
  });

  useCountIncrease(useAppSelector(selectQuestionCount), () => {
    const onPress = () => router.navigate("/figure-questions");
    showToast({ tone: "red", message: t("figureQuestions.alert"), onPress });
  });

  return null;
}
