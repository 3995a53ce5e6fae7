import type { Subscriber } from "@dawnstand/contract";
import { useLocales } from "expo-localization";
import { isSupportedCountry } from "libphonenumber-js";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/context/ServicesContext";
import { useToast } from "@/src/hooks/use-toast";
import { getDialableNumber, hasPhoneNumber } from "@/src/utils/complaints/get-dialable-number";

export function useSubscriberCall(subscriber: Subscriber) {
  const { t } = useTranslation();
  const { links, logger } = useServices();
  const showToast = useToast();
  const [{ regionCode }] = useLocales();

  function startCall() {
    const country = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
    const number = getDialableNumber(subscriber.phone, country);
    if (number === null) return;
    links.openDialer(number).catch((error: unknown) => {
      logger.logError("Failed to open the dialer.", error);
      showToast({ tone: "red", message: t("subscriberComplaints.dialerFailed", { number }) });
    });
  }

  return { canCall: hasPhoneNumber(subscriber.phone), startCall };
}
