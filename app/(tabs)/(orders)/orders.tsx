import { orderStateSchema, orderTypeSchema } from "@dawnstand/contract";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { OrderFilter } from "@/src/api/orders";
import { CartButton } from "@/src/components/cart/CartButton";
import { FilterPicker } from "@/src/components/orders/FilterPicker";
import { OrderRow } from "@/src/components/orders/OrderRow";
import { OrderShortcuts } from "@/src/components/orders/OrderShortcuts";
import { QueryList } from "@/src/components/requests/QueryList";
import { ButtonRow } from "@/src/components/ui/ButtonRow";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";
import { RoundButton } from "@/src/components/ui/RoundButton";
import { RowGroup } from "@/src/components/ui/RowGroup";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { SwitchRow } from "@/src/components/ui/SwitchRow";
import { useOrderList } from "@/src/hooks/orders/use-order-list";
import { usePointOfSaleNames } from "@/src/hooks/points-of-sale/use-point-of-sale-names";
import { useDraft } from "@/src/hooks/use-draft";
import { hiddenAllocationsDraft } from "@/src/store/orders/hidden-allocations";

export default function OrdersScreen() {
  const { t } = useTranslation();
  const getPointOfSaleName = usePointOfSaleNames();
  const [filter, setFilter] = useState<OrderFilter>({});
  const [hidesAllocations, setHidesAllocations] = useDraft(hiddenAllocationsDraft);
  const { query, orders } = useOrderList(
    hidesAllocations ? { ...filter, origin: "vendor" } : filter,
  );

  function clearFilters() {
    setFilter({});
    setHidesAllocations(false);
  }

  const noOrders: EmptyViewProps = {
    icon: "cube-outline",
    title: t("orders.list.empty.title"),
    message: t("orders.list.empty.message"),
    action: { label: t("products.title"), onPress: () => router.navigate("/search") },
  };
  const noMatches: EmptyViewProps = {
    icon: "funnel-outline",
    title: t("orders.list.noMatch.title"),
    message: t("orders.list.noMatch.message"),
    action: { label: t("orders.list.noMatch.action"), onPress: clearFilters },
  };

  return (
    <ScreenFrame
      title={t("common.tabs.orders")}
      isTabRoot
      actions={
        <>
          <RoundButton
            icon="barcode-outline"
            label={t("products.scan")}
            onPress={() => router.navigate("/search?scan=1")}
            testID="orders-scan"
          />
          <CartButton />
        </>
      }
      testID="orders-screen"
    >
      <QueryList
        query={query}
        items={orders}
        header={
          <>
            <OrderShortcuts />
            <ButtonRow>
              <FilterPicker
                title={t("orders.list.type")}
                values={orderTypeSchema.options}
                value={filter.type}
                getLabel={(type) => t(type ? `orders.types.${type}` : "orders.list.allTypes")}
                onChange={(type) => setFilter({ ...filter, type })}
                testID="orders-type"
              />
              <FilterPicker
                title={t("orders.list.state")}
                values={orderStateSchema.options}
                value={filter.state}
                getLabel={(state) => t(state ? `orders.states.${state}` : "orders.list.allStates")}
                onChange={(state) => setFilter({ ...filter, state })}
                testID="orders-state"
              />
            </ButtonRow>
            {(hidesAllocations || orders.some((order) => order.origin === "allocation")) && (
              <RowGroup>
                <SwitchRow
                  title={t("orders.list.hideAllocations")}
                  value={hidesAllocations}
                  onValueChange={setHidesAllocations}
                  testID="orders-hide-allocations"
                />
              </RowGroup>
            )}
          </>
        }
        empty={filter.type || filter.state || hidesAllocations ? noMatches : noOrders}
        renderItem={({ item }) => (
          <OrderRow order={item} pointOfSaleName={getPointOfSaleName(item.pos_id)} />
        )}
        testID="orders-list"
      />
    </ScreenFrame>
  );
}
