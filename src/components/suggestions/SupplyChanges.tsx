import type { SupplyChange } from "@dawnstand/contract";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionHeading } from "@/src/components/ui/SectionHeading";
import { SupplyChangeRow } from "./SupplyChangeRow";

/** Leaves room on the first screen for the one-off orders. */
const COLLAPSED_ROW_COUNT = 2;

type Props = { changes: readonly SupplyChange[] };

function getChangeKey({ standing_order: { pos_id, product }, weekday }: SupplyChange): string {
  return [pos_id, product.publication_id, weekday].join("/");
}

export function SupplyChanges({ changes }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const toggle = {
    label: isExpanded
      ? t("standingOrders.suggested.showFewer")
      : t("standingOrders.suggested.showAll", { total: changes.length }),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <>
      <SectionHeading
        title={t("standingOrders.suggested.title")}
        action={changes.length > COLLAPSED_ROW_COUNT ? toggle : undefined}
      />
      {(isExpanded ? changes : changes.slice(0, COLLAPSED_ROW_COUNT)).map((change) => (
        <SupplyChangeRow key={getChangeKey(change)} change={change} />
      ))}
    </>
  );
}
