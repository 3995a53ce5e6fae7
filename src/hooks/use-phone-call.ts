import { useLocales } from "expo-localization";
import { isSupportedCountry } from "libphonenumber-js";
import { useTranslation } from "react-i18next";
import { useServices } from "@/src/context/ServicesContext";
import { getDialableNumber, hasPhoneNumber } from "@/src/utils/complaints/get-dialable-number";
import { useToast } from "./use-toast";

export function usePhoneCall(phone: string | null) {
  const { t } = useTranslation();
  const { links, logger } = useServices();
  const showToast = useToast();
  const [{ regionCode }] = useLocales();

  function startCall() {
    const country = regionCode && isSupportedCountry(regionCode) ? regionCode : undefined;
    const number = getDialableNumber(phone, country);
    if (number === null) return;
    links.openDialer(number).catch((error: unknown) => {
      logger.logError("Failed to open the dialer.", error);
      showToast({ tone: "red", message: t("subscriberComplaints.dialerFailed", { number }) });
    });
  }

  return { canCall: hasPhoneNumber(phone), startCall };
}
