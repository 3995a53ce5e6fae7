import { useTranslation } from "react-i18next";
import { useServices } from "@/src/context/ServicesContext";
import { useToast } from "./use-toast";

export function useOpenWebPage(): (url: string) => void {
  const { t } = useTranslation();
  const { links, logger } = useServices();
  const showToast = useToast();

  return (url) => {
    links.openWebPage(url).catch((error: unknown) => {
      logger.logError("Failed to open a web page.", error);
      showToast({ tone: "red", message: t("about.pageFailed", { url }) });
    });
  };
}
