import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MovementList } from "@/src/components/account/MovementList";
import { MovementSearch } from "@/src/components/account/MovementSearch";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";

export default function AccountScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState<string | null>(null);
  const isSearchOpen = searchText !== null;

  return (
    <ScreenFrame
      title={t("common.tabs.account")}
      isTabRoot
      actions={
        <RoundButton
          icon={isSearchOpen ? "close" : "search"}
          label={t(isSearchOpen ? "account.search.close" : "account.search.open")}
          onPress={() => setSearchText(isSearchOpen ? null : "")}
          testID="account-search-toggle"
        />
      }
    >
      {isSearchOpen && <MovementSearch onSearch={setSearchText} />}
      <MovementList searchText={searchText} />
    </ScreenFrame>
  );
}
