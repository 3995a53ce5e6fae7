import { normalizeSearchText } from "@dawnstand/contract";
import { useCallback } from "react";
import { z } from "zod";
import { useDraft } from "@/src/hooks/use-draft";
import { defineDraft } from "@/src/store/drafts";

const MAX_SEARCH_COUNT = 6;

const recentSearchesDraft = defineDraft("recent-searches", z.array(z.string()), []);

export function useRecentSearches() {
  const [searches, setSearches] = useDraft(recentSearchesDraft);

  const addSearch = useCallback(
    (text: string | undefined) => {
      if (!text) return;
      const isDifferent = (other: string) =>
        normalizeSearchText(other) !== normalizeSearchText(text);
      setSearches((previous) => [text, ...previous.filter(isDifferent)].slice(0, MAX_SEARCH_COUNT));
    },
    [setSearches],
  );

  return { searches, addSearch, clearSearches: () => setSearches([]) };
}
