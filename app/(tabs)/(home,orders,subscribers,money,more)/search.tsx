import type { ProductKind } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { CartButton } from "@/src/components/cart/CartButton";
import { ScannerModal } from "@/src/components/scanner/ScannerModal";
import { KindFilter } from "@/src/components/search/KindFilter";
import { SearchResults } from "@/src/components/search/SearchResults";
import { AfterTransition } from "@/src/components/ui/AfterTransition";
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
  const [kind, setKind] = useState<ProductKind>();
  const search = useDebouncedValue(input, input.isScanned ? 0 : TYPING_DELAY_MS);

  const changeText = useCallback((text: string) => setInput({ text, isScanned: false }), []);
  const openScanner = useCallback(() => setIsScanning(true), []);
  const showAllKinds = useCallback(() => setKind(undefined), []);

  function searchBarcode(barcode: string) {
    setKind(undefined);
    setInput({ text: barcode, isScanned: true });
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
        <KindFilter kind={kind} onChange={setKind} />
      </ScreenControls>
      <SearchResults
        search={search}
        kind={kind}
        onSelectRecent={changeText}
        onScan={openScanner}
        onShowAllKinds={showAllKinds}
      />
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
