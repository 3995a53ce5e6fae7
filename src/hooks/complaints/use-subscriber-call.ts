import type { Subscriber } from "@dawnstand/contract";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/context/ServicesContext";
import { useToast } from "@/src/hooks/use-toast";
import { getDialableNumber } from "@/src/utils/complaints/get-dialable-number";

export function useSubscriberCall(subscriber: Subscriber) {
  const { t } = useTranslation();
  const { links, logger } = useServices();
  const showToast = useToast();
  const number = getDialableNumber(subscriber.phone);

  function startCall() {
    if (number === null) return;
    links.openDialer(number).catch((error: unknown) => {
      logger.logError("Failed to open the dialer.", error);
      showToast({ tone: "red", message: t("subscriberComplaints.dialerFailed", { number }) });
    });
  }

  return { canCall: number !== null, startCall };
}
