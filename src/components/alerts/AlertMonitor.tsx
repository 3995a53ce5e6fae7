import type { Alert } from "@dawnstand/contract";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { useGetAlertsQuery, useMarkAlertsReadMutation } from "@/src/api/alerts";
import { useIsForeground, useIsOnline } from "@/src/hooks/use-connectivity";
import { useToast } from "@/src/hooks/use-toast";
import { selectUnreportedIds } from "@/src/store/alerts/unread-alerts";
import { selectLatestArrivals } from "@/src/store/complaints/live-complaints";
import { useAppSelector } from "@/src/store/hooks";
import { describeAlert, getAlertPath } from "./describe-alert";

/** Keeps the badges current on every signed-in screen, and announces a new alert. */
export function AlertMonitor() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const alerts = useGetAlertsQuery().data?.items;
  const previousAlerts = useRef(alerts);
  const arrivals = useAppSelector(selectLatestArrivals);
  const unreportedIds = useAppSelector(selectUnreportedIds, shallowEqual);
  const [markAlertsRead] = useMarkAlertsReadMutation();

  useEffect(() => {
    if (isOnline && isForeground && unreportedIds.length > 0) void markAlertsRead(unreportedIds);
  }, [isForeground, isOnline, markAlertsRead, unreportedIds]);

  const announceLatest = useEffectEvent((current: Alert[], previous: Alert[]) => {
    const alert = current.find(
      (candidate) =>
        !previous.some(({ id }) => id === candidate.id) &&
        // An open screen shows its own changes, and a new complaint has been announced as such.
        pathname !== getAlertPath(candidate) &&
        !arrivals.some(({ id }) => id === candidate.subject_id),
    );
    if (!alert) return;
    const onPress = () => router.navigate(getAlertPath(alert));
    showToast({ tone: "blue", message: describeAlert(t, alert), onPress });
  });
  useEffect(() => {
    if (alerts && previousAlerts.current) announceLatest(alerts, previousAlerts.current);
    previousAlerts.current = alerts;
  }, [alerts]);

  return null;
}
