import type { Movement } from "@dawnstand/contract";
import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { selectBalance } from "@/src/api/movements";
import { AccountActions } from "@/src/components/account/AccountActions";
import { BalancePanel } from "@/src/components/account/BalancePanel";
import { MovementFilterPills } from "@/src/components/account/MovementFilterPills";
import { type ListedMovement, MovementRow } from "@/src/components/account/MovementRow";
import { MovementSheet } from "@/src/components/account/MovementSheet";
import { QueryList } from "@/src/components/requests/QueryList";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";
import { ScreenFrame } from "@/src/components/ui/ScreenFrame";
import { useMovements } from "@/src/hooks/account/use-movements";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { ALL_MOVEMENTS, getFilterRange } from "@/src/utils/account/movement-filter";

export default function AccountScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(ALL_MOVEMENTS);
  const [openMovement, setOpenMovement] = useState<ListedMovement | null>(null);
  const range = getFilterRange(filter, useToday());
  const { query, movements } = useMovements(range);
  const balance = useAppSelector(selectBalance);

  const renderMovement = useCallback(
    ({ item }: { item: Movement }) => <MovementRow movement={item} onPress={setOpenMovement} />,
    [],
  );
  const empty: EmptyViewProps = range
    ? {
        icon: "calendar-outline",
        title: t("account.emptyRange.title"),
        message: t("account.emptyRange.message"),
        action: { label: t("account.emptyRange.action"), onPress: () => setFilter(ALL_MOVEMENTS) },
      }
    : {
        icon: "wallet-outline",
        title: t("account.empty.title"),
        message: t("account.empty.message"),
      };

  return (
    <ScreenFrame title={t("common.tabs.account")} isTabRoot>
      <QueryList
        query={query}
        items={movements}
        renderItem={renderMovement}
        empty={empty}
        header={
          <>
            {(balance !== undefined || query.isFetching) && <BalancePanel balance={balance} />}
            <AccountActions />
            <MovementFilterPills filter={filter} onChange={setFilter} />
          </>
        }
        testID="movement-list"
      />
      {openMovement && (
        <MovementSheet movement={openMovement} onClose={() => setOpenMovement(null)} />
      )}
    </ScreenFrame>
  );
}
