import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { SearchPill } from "@/src/components/ui/SearchPill";
import { useDebouncedValue } from "@/src/hooks/use-debounced-value";

const SEARCH_DELAY_MS = 300;

type Props = { onSearch: (searchText: string) => void };

/** Holds the typed text itself, so that a keystroke does not render the list. */
export function MovementSearch({ onSearch }: Props) {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  useEffect(() => onSearch(searchText), [onSearch, searchText]);

  return (
    <ScreenControls>
      <SearchPill
        autoFocus
        value={text}
        onChangeText={setText}
        placeholder={t("account.search.placeholder")}
        testID="account-search"
      />
    </ScreenControls>
  );
}
