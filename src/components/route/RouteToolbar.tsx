import type { RouteStop } from "@dawnstand/contract";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FilterPill } from "@/src/components/ui/FilterPill";
import { FixedRegion } from "@/src/components/ui/FixedRegion";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { createThemedStyles } from "@/src/hooks/use-theme";
import { RouteProgressSummary } from "./RouteProgressSummary";

type Props = {
  stops: readonly RouteStop[];
  /** Null while the search is closed. */
  searchText: string | null;
  onSearchTextChange: (text: string | null) => void;
};

type ButtonProps = Pick<Props, "onSearchTextChange"> & { isSearching: boolean };

const SearchButton = memo(function SearchButton({ isSearching, onSearchTextChange }: ButtonProps) {
  const { t } = useTranslation();
  return (
    <RoundButton
      icon={isSearching ? "close" : "search"}
      label={t(isSearching ? "route.search.close" : "route.search.open")}
      onPress={() => onSearchTextChange(isSearching ? null : "")}
      testID="route-search"
    />
  );
});

/** The search takes the place of the progress, so that it takes no more height from the stops. */
export function RouteToolbar({ stops, searchText, onSearchTextChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSearching = searchText !== null;

  return (
    <FixedRegion>
      <View style={styles.row}>
        <View style={styles.content}>
          {isSearching ? (
            <FilterPill
              value={searchText}
              onChangeText={onSearchTextChange}
              placeholder={t("route.search.placeholder")}
              autoFocus
              testID="route-search-input"
            />
          ) : (
            <RouteProgressSummary stops={stops} />
          )}
        </View>
        <SearchButton isSearching={isSearching} onSearchTextChange={onSearchTextChange} />
      </View>
    </FixedRegion>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
  content: { flex: 1 },
}));
