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
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useOrderList } from "@/src/hooks/orders/use-order-list";
import { useSelectedPointOfSale } from "@/src/hooks/points-of-sale/use-selected-point-of-sale";

export default function OrdersScreen() {
  const { t } = useTranslation();
  const { pointsOfSale } = useSelectedPointOfSale();
  const [filter, setFilter] = useState<OrderFilter>({});
  const { query, orders } = useOrderList(filter);

  const getPointOfSaleName = (posId: string) =>
    pointsOfSale.length > 1 ? pointsOfSale.find(({ id }) => id === posId)?.name : undefined;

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
    action: { label: t("orders.list.noMatch.action"), onPress: () => setFilter({}) },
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
          </>
        }
        empty={filter.type || filter.state ? noMatches : noOrders}
        renderItem={({ item }) => (
          <OrderRow order={item} pointOfSaleName={getPointOfSaleName(item.pos_id)} />
        )}
        testID="orders-list"
      />
    </ScreenFrame>
  );
}
