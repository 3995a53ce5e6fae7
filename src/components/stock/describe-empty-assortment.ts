import { parseBarcode } from "@dawnstand/contract";
import type { TFunction } from "i18next";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";

/** Returns the empty state of Record day and the till. */
export function describeEmptyAssortment(
  t: TFunction,
  searchText: string,
  isSearching: boolean,
): EmptyViewProps {
  if (searchText.trim() === "") {
    return {
      icon: "newspaper-outline",
      title: t("dailyLogs.empty.title"),
      message: t("dailyLogs.empty.message"),
    };
  }
  if (isSearching) {
    return {
      icon: "search-outline",
      title: t("dailyLogs.searching.title"),
      message: t("dailyLogs.searching.message"),
    };
  }
  if (parseBarcode(searchText)) {
    return {
      icon: "barcode-outline",
      title: t("dailyLogs.unknownCode.title"),
      message: t("dailyLogs.unknownCode.message"),
    };
  }
  return {
    icon: "search-outline",
    title: t("dailyLogs.noMatch.title"),
    message: t("dailyLogs.noMatch.message"),
  };
}
