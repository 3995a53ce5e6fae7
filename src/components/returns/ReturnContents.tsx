import { joinReturnLines, type ProductQuantity, type VendorReturn } from "@dawnstand/contract";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { QueryList } from "@/src/components/requests/QueryList";
import { EmptyView } from "@/src/components/ui/EmptyView";
import type { QueryState } from "@/src/utils/requests/query-state";
import { type DifferenceLine, listDifferenceLines } from "@/src/utils/returns/return-differences";
import { ReturnCheckSummary } from "./ReturnCheckSummary";
import { ReturnDifferenceRow } from "./ReturnDifferenceRow";
import { ReturnLineRow } from "./ReturnLineRow";
import { ReturnProgress } from "./ReturnProgress";

type Entry = { id: string } & (
  | { kind: "check"; vendorReturn: VendorReturn }
  | { kind: "difference"; returnId: string; line: DifferenceLine }
  | { kind: "progress"; vendorReturn: VendorReturn; lines: ProductQuantity[] }
  | { kind: "line"; line: ProductQuantity }
);

/** The back office's differences come first, and then what the vendor sent. */
function listEntries(vendorReturn: VendorReturn): Entry[] {
  const { id: returnId, submitted_lines, products, check_note } = vendorReturn;
  const differences = listDifferenceLines(vendorReturn);
  const lines = joinReturnLines(submitted_lines ?? vendorReturn.lines, products);
  const entries: Entry[] = [];
  if (differences.length > 0 || check_note)
    entries.push({ kind: "check", id: "check", vendorReturn });
  for (const line of differences) {
    entries.push({ kind: "difference", id: `difference/${line.product_id}`, returnId, line });
  }
  entries.push({ kind: "progress", id: "progress", vendorReturn, lines });
  for (const [index, line] of lines.entries())
    entries.push({ kind: "line", id: `line/${index}`, line });
  return entries;
}

function renderEntry({ item }: { item: Entry }) {
  switch (item.kind) {
    case "check":
      return <ReturnCheckSummary vendorReturn={item.vendorReturn} />;
    case "difference":
      // The key keeps a recycled cell from showing another row's failed save.
      return <ReturnDifferenceRow key={item.id} returnId={item.returnId} line={item.line} />;
    case "progress":
      return <ReturnProgress vendorReturn={item.vendorReturn} lines={item.lines} />;
    case "line":
      return <ReturnLineRow {...item.line} />;
  }
}

const getEntryKind = (entry: Entry) => entry.kind;

type Props = { query: QueryState<VendorReturn> };

export function ReturnContents({ query }: Props) {
  const { t } = useTranslation();
  const vendorReturn = query.currentData;
  const entries = useMemo(() => (vendorReturn ? listEntries(vendorReturn) : []), [vendorReturn]);
  return (
    <QueryList
      query={query}
      items={entries}
      renderItem={renderEntry}
      getItemType={getEntryKind}
      empty={null}
      footer={
        vendorReturn?.products.length === 0 && (
          <EmptyView
            icon="newspaper-outline"
            title={t("returns.detail.empty.title")}
            message={t("returns.detail.empty.message")}
          />
        )
      }
    />
  );
}
