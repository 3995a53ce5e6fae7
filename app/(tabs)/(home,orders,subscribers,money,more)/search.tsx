import { parseBarcode, productKindSchema, type ProductKind } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import type { ProductFilter } from "@/src/api/products";
import { CartButton } from "@/src/components/cart/CartButton";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { SearchResults } from "@/src/components/search/SearchResults";
import { AfterTransition } from "@/src/components/ui/AfterTransition";
import { ChipRow } from "@/src/components/ui/ChipRow";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SearchPill } from "@/src/components/ui/SearchPill";
import { useDebouncedValue } from "@/src/hooks/use-debounced-value";
import { createThemedStyles } from "@/src/hooks/use-theme";

const TYPING_DELAY_MS = 250;

export default function SearchScreen() {
  const { t } = useTranslation();
  const { scan } = useLocalSearchParams<{ scan?: string }>();
  const styles = useStyles();
  const [isScanning, setIsScanning] = useState(scan === "1");
  const [input, setInput] = useState({ text: "", isScanned: false });
  const [kind, setKind] = useState<ProductKind | "all">("all");
  const search = useDebouncedValue(input, input.isScanned ? 0 : TYPING_DELAY_MS);

  const filter: ProductFilter = {
    ...(search.isScanned ? { barcode: search.text } : { q: search.text.trim() || undefined }),
    kind: kind === "all" ? undefined : kind,
  };
  const changeText = (text: string) => setInput({ text, isScanned: false });
  const openScanner = () => setIsScanning(true);

  function searchBarcode(barcode: string) {
    setKind("all");
    setInput({ text: barcode, isScanned: true });
  }

  function getEmptyView(): EmptyViewProps {
    if (filter.kind) {
      return {
        icon: "funnel-outline",
        title: t("products.noMatch.title"),
        message: t("products.noMatch.kindMessage"),
        action: { label: t("products.noMatch.showAllKinds"), onPress: () => setKind("all") },
      };
    }
    if (parseBarcode(search.text)) {
      return {
        icon: "barcode-outline",
        title: t("products.unknownBarcode.title"),
        message: t("products.unknownBarcode.message", { barcode: search.text }),
        action: { label: t("products.unknownBarcode.action"), onPress: openScanner },
      };
    }
    return {
      icon: "search-outline",
      title: t("products.noMatch.title"),
      message: t("products.noMatch.message"),
      action: { label: t("products.scan"), onPress: openScanner },
    };
  }

  return (
    <ScreenFrame title={t("products.title")} actions={<CartButton />} testID="search-screen">
      <ScreenControls>
        <View style={styles.searchRow}>
          <View style={styles.searchField}>
            <SearchPill
              value={input.text}
              onChangeText={changeText}
              placeholder={t("products.placeholder")}
              testID="search-input"
            />
          </View>
          <RoundButton
            icon="barcode-outline"
            label={t("products.scan")}
            onPress={openScanner}
            testID="search-scan"
          />
        </View>
        <ChipRow
          label={t("products.kindFilter")}
          options={[
            { value: "all", label: t("common.all") },
            ...productKindSchema.options.map((value) => ({
              value,
              label: t(`products.kinds.${value}`),
            })),
          ]}
          value={kind}
          onChange={setKind}
          testID="search-kind"
        />
      </ScreenControls>
      <SearchResults filter={filter} empty={getEmptyView()} onSelectRecent={changeText} />
      <AfterTransition>
        <ScannerModal
          visible={isScanning}
          onScan={searchBarcode}
          onClose={() => setIsScanning(false)}
        />
      </AfterTransition>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles(({ space }) => ({
  searchRow: { flexDirection: "row", alignItems: "center", gap: space.sm },
  searchField: { flex: 1 },
}));
