import type { SubscriberComplaint } from "@dawnstand/contract";
import { router, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { subscriberComplaintsApi } from "@/src/api/subscriber-complaints";
import { usePushGateway } from "@/src/hooks/complaints/use-push-gateway";
import { useSubscribersNavigation } from "@/src/hooks/complaints/use-subscribers-navigation";
import { useToast } from "@/src/hooks/use-toast";
import { selectLatestArrivals } from "@/src/store/complaints/live-complaints";
import { useAppSelector } from "@/src/store/hooks";

/** Announces new subscriber complaints on every signed-in screen. */
export function ComplaintMonitor() {
  const { t } = useTranslation();
  const pathname = usePathname();
  const showToast = useToast();
  const openSection = useSubscribersNavigation();
  const latestArrivals = useAppSelector(selectLatestArrivals);

  // The badge reads its counts from the list, which therefore needs a subscriber on every screen.
  subscriberComplaintsApi.endpoints.getSubscriberComplaints.useInfiniteQuerySubscription();

  usePushGateway(({ complaintId, opened }) => {
    if (opened) router.navigate(`/complaint/${complaintId}`);
  });

  const announceArrivals = useEffectEvent((arrivals: SubscriberComplaint[]) => {
    // The open thread shows its own changes.
    const [complaint, ...others] = arrivals.filter(({ id }) => pathname !== `/complaint/${id}`);
    if (!complaint) return;
    if (others.length > 0) {
      showToast({
        tone: "amber",
        message: t("subscriberComplaints.alert.multiple", { count: others.length + 1 }),
        onPress: () => openSection("complaints"),
      });
      return;
    }
    const { id, product, subscriber } = complaint;
    showToast({
      tone: "amber",
      message: t("subscriberComplaints.alert.single", {
        name: subscriber.name,
        title: product.title,
      }),
      onPress: () => router.navigate(`/complaint/${id}`),
    });
  });
  useEffect(() => announceArrivals(latestArrivals), [latestArrivals]);

  return null;
}
