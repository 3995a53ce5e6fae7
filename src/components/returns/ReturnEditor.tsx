import type { ReturnFormDetail, ReturnFormItem } from "@dawnstand/contract";
import type { FlashListRef } from "@shopify/flash-list";
import { useCallback, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { QueryList } from "@/src/components/requests/QueryList";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { ScreenControls } from "@/src/components/ui/ScreenControls";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SearchPill } from "@/src/components/ui/SearchPill";
import { useReturnFields } from "@/src/hooks/returns/use-return-fields";
import { useReturnItemFilter } from "@/src/hooks/returns/use-return-item-filter";
import { useReturnPrefill } from "@/src/hooks/returns/use-return-prefill";
import { useFormatters } from "@/src/hooks/use-formatters";
import type { QueryState } from "@/src/utils/requests/query-state";
import { ReturnDeadlineNotice } from "./ReturnDeadlineNotice";
import { ReturnEditorFooter } from "./ReturnEditorFooter";
import { ReturnFilterPills } from "./ReturnFilterPills";
import { ReturnPrefillControl } from "./ReturnPrefillControl";
import { ReturnQuantityRow } from "./ReturnQuantityRow";
import { ReturnScanner } from "./ReturnScanner";

type Props = { form: ReturnFormDetail; query: QueryState; shouldPrefill: boolean };

const getItemKey = (item: ReturnFormItem) => item.product.id;

export function ReturnEditor({ form, query, shouldPrefill }: Props) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatters();
  const { isPrefilled, setIsPrefilled } = useReturnPrefill(form, shouldPrefill);
  const fields = useReturnFields(form, isPrefilled);
  const filter = useReturnItemFilter(form.items);
  const [isScanning, setIsScanning] = useState(false);

  const listRef = useRef<FlashListRef<ReturnFormItem>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [filter.searchText, filter.subset]);

  const renderItem = useCallback(
    ({ item }: { item: ReturnFormItem }) => <ReturnQuantityRow item={item} fields={fields} />,
    [fields],
  );

  function closeScanner(scannedProductIds: string[]) {
    setIsScanning(false);
    if (scannedProductIds.length > 0) filter.showSubset("scanned", scannedProductIds);
  }

  return (
    <ScreenFrame
      title={t("returns.form.title")}
      subtitle={formatDateRange(form.period_start, form.period_end)}
      actions={
        <RoundButton
          icon="barcode-outline"
          label={t("returns.scan.title")}
          onPress={() => setIsScanning(true)}
          testID="return-scan"
        />
      }
      footer={
        <ReturnEditorFooter
          form={form}
          fields={fields}
          onShowInvalid={(productIds) => filter.showSubset("invalid", productIds)}
        />
      }
    >
      <ScreenControls>
        <SearchPill
          value={filter.searchText}
          onChangeText={filter.setSearchText}
          placeholder={t("returns.form.search")}
          testID="return-search"
        />
      </ScreenControls>
      <QueryList
        ref={listRef}
        query={query}
        items={filter.visibleItems}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        hasFields
        header={
          (filter.searchText === "" || filter.subset) && (
            <>
              {!filter.subset && <ReturnDeadlineNotice deadline={form.deadline} />}
              {!filter.subset && form.unsold_count > 0 && (
                <ReturnPrefillControl isPrefilled={isPrefilled} onChange={setIsPrefilled} />
              )}
              <ReturnFilterPills items={form.items} fields={fields} filter={filter} />
            </>
          )
        }
        empty={{
          icon: "search-outline",
          title: t("returns.form.empty.title"),
          message: t("returns.form.empty.message"),
          action: { label: t("returns.form.empty.action"), onPress: filter.showAll },
        }}
        testID="return-items"
      />
      {isScanning && <ReturnScanner items={form.items} fields={fields} onClose={closeScanner} />}
    </ScreenFrame>
  );
}
