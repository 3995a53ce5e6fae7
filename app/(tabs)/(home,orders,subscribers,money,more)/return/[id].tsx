import { getReturnReference, joinReturnLines, type ProductQuantity } from "@dawnstand/contract";
import { useLocalSearchParams } from "expo-router";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useGetReturnQuery } from "@/src/api/returns";
import { QueryList } from "@/src/components/requests/QueryList";
import { ReturnAction } from "@/src/components/returns/ReturnAction";
import { ReturnLineRow } from "@/src/components/returns/ReturnLineRow";
import { ReturnProgress } from "@/src/components/returns/ReturnProgress";
import { ReturnStateTag } from "@/src/components/returns/ReturnStateTag";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";

const renderLine = ({ item }: { item: ProductQuantity }) => <ReturnLineRow {...item} />;

export default function ReturnScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useGetReturnQuery(id);
  const vendorReturn = query.currentData;
  const lines = useMemo(
    () => (vendorReturn ? joinReturnLines(vendorReturn.lines, vendorReturn.products) : []),
    [vendorReturn],
  );

  return (
    <ScreenFrame
      title={t("returns.detail.title")}
      subtitle={t("returns.detail.reference", { reference: getReturnReference(id) })}
      actions={vendorReturn && <ReturnStateTag state={vendorReturn.state} testID="return-state" />}
      footer={vendorReturn && <ReturnAction vendorReturn={vendorReturn} />}
    >
      <QueryList
        query={query}
        items={lines}
        keyExtractor={(line) => line.product.id}
        renderItem={renderLine}
        header={vendorReturn && <ReturnProgress vendorReturn={vendorReturn} lines={lines} />}
        empty={{
          icon: "newspaper-outline",
          title: t("returns.detail.empty.title"),
          message: t("returns.detail.empty.message"),
        }}
      />
    </ScreenFrame>
  );
}
