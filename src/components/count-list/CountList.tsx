import { type ReactElement, type ReactNode, useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { QueryList } from "@/src/components/requests/QueryList";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";
import { FilterPill } from "@/src/components/ui/FilterPill";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import type { CountListState } from "@/src/hooks/count-list/use-count-list";
import { createThemedStyles } from "@/src/hooks/use-theme";
import type { CountItem } from "@/src/utils/count-list/count-items";
import type { PagedQueryState } from "@/src/utils/requests/query-state";
import { CountColumnHeadings } from "./CountColumnHeadings";
import type { CountRowBinding } from "./CountRow";
import { CountScanner } from "./CountScanner";

type Props<Item extends CountItem> = {
  list: CountListState<Item>;
  query: PagedQueryState;
  /** Returns a component that subscribes to its own count and renders a `CountRow`. Memoise it. */
  renderRow: (binding: CountRowBinding<Item>) => ReactElement;
  /** Scrolls with the rows, and is hidden during a search. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Replaces the heading "Expected". */
  expectedHeading?: string;
  empty: EmptyViewProps;
  /** Replaces the built-in scanner, which reveals the scanned row. */
  onScanPress?: () => void;
  onRefresh?: () => unknown;
  /** The prefix of the test ids. */
  testID: string;
};

/** A dense list to count through. The caller stores the counts. */
export function CountList<Item extends CountItem>(props: Props<Item>) {
  const { list, renderRow, header, expectedHeading, empty, onScanPress, testID } = props;
  const { listRef, items, visibleItems, searchText, revealedRowId, focus } = list;
  const { t } = useTranslation();
  const styles = useStyles();
  const [isScanning, setIsScanning] = useState(false);

  const renderItem = useCallback(
    ({ item }: { item: Item }) => renderRow({ item, focus, isRevealed: item.id === revealedRowId }),
    [focus, renderRow, revealedRowId],
  );
  const noMatch: EmptyViewProps = {
    icon: "search-outline",
    title: t("countList.noMatch.title"),
    message: t("countList.noMatch.message"),
    action: { label: t("countList.noMatch.action"), onPress: () => list.changeSearchText("") },
  };

  return (
    <>
      <ScreenControls>
        <View style={styles.controls}>
          <View style={styles.search}>
            <FilterPill
              value={searchText}
              onChangeText={list.changeSearchText}
              placeholder={t("countList.search")}
              testID={`${testID}-search`}
            />
          </View>
          <RoundButton
            icon="barcode-outline"
            label={t("countList.scan")}
            onPress={onScanPress ?? (() => setIsScanning(true))}
            testID={`${testID}-scan`}
          />
        </View>
      </ScreenControls>
      <QueryList
        ref={listRef}
        query={props.query}
        items={visibleItems}
        renderItem={renderItem}
        hasFields
        ListHeaderComponent={
          <>
            {header && searchText === "" ? <View style={styles.header}>{header}</View> : null}
            {visibleItems.length > 0 && <CountColumnHeadings expectedHeading={expectedHeading} />}
          </>
        }
        footer={props.footer}
        ItemSeparatorComponent={null}
        contentContainerStyle={undefined}
        empty={items.length > 0 ? noMatch : empty}
        onRefresh={props.onRefresh}
        testID={`${testID}-items`}
      />
      {isScanning && (
        <CountScanner items={items} onFind={list.revealRow} onClose={() => setIsScanning(false)} />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  controls: { flexDirection: "row", alignItems: "center", gap: space.sm },
  search: { flex: 1 },
  header: { gap: space.xs, paddingHorizontal: space.lg },
}));
