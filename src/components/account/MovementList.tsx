import type { Movement } from "@dawnstand/contract";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { selectBalance, useGetAccountOverviewQuery } from "@/src/api/movements";
import { QueryList } from "@/src/components/requests/QueryList";
import type { EmptyViewProps } from "@/src/components/ui/EmptyView";
import { Notice } from "@/src/components/ui/Notice";
import { useMovements } from "@/src/hooks/account/use-movements";
import { useToday } from "@/src/hooks/use-clock";
import { useAppSelector } from "@/src/store/hooks";
import { ALL_MOVEMENTS, getFilterRange } from "@/src/utils/account/movement-filter";
import { AccountActions } from "./AccountActions";
import { BalancePanel } from "./BalancePanel";
import { DuesNotice } from "./DuesNotice";
import { MovementFilterPills } from "./MovementFilterPills";
import { type ListedMovement, MovementRow } from "./MovementRow";
import { MovementSheet } from "./MovementSheet";
import { PeriodTotals } from "./PeriodTotals";

/** `searchText` is null while the search is closed. An open search takes the balance's room. */
type Props = { searchText: string | null };

export function MovementList({ searchText }: Props) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(ALL_MOVEMENTS);
  const [openMovement, setOpenMovement] = useState<ListedMovement | null>(null);
  const range = getFilterRange(filter, useToday());
  const { query, movements, totals, isSearchPartial } = useMovements(range, searchText ?? "");
  const balance = useAppSelector(selectBalance);
  const { data: overview, refetch: refetchOverview } = useGetAccountOverviewQuery();
  const overbilledAmounts = useMemo(
    () => new Map(overview?.overbilled.map((debit) => [debit.movement_id, debit.amount])),
    [overview],
  );

  const renderMovement = useCallback(
    ({ item }: { item: Movement }) => (
      <MovementRow
        movement={item}
        overbilledAmount={overbilledAmounts.get(item.id)}
        onPress={setOpenMovement}
      />
    ),
    [overbilledAmounts],
  );

  function describeEmptyList(): EmptyViewProps {
    const action = range
      ? { label: t("account.emptyRange.action"), onPress: () => setFilter(ALL_MOVEMENTS) }
      : undefined;
    if (searchText) {
      return {
        icon: "search-outline",
        title: t("account.noMatch.title"),
        message: t("account.noMatch.message"),
        action,
      };
    }
    if (range) {
      return {
        icon: "calendar-outline",
        title: t("account.emptyRange.title"),
        message: t("account.emptyRange.message"),
        action,
      };
    }
    return {
      icon: "wallet-outline",
      title: t("account.empty.title"),
      message: t("account.empty.message"),
    };
  }

  return (
    <>
      <QueryList
        query={query}
        items={movements}
        renderItem={renderMovement}
        empty={describeEmptyList()}
        onRefresh={() => Promise.all([query.refetch(), refetchOverview()])}
        header={
          <>
            {searchText === null && (
              <>
                {(balance !== undefined || query.isFetching) && <BalancePanel balance={balance} />}
                {overview && <DuesNotice dues={overview.dues} />}
                <AccountActions />
              </>
            )}
            <MovementFilterPills filter={filter} onChange={setFilter} />
            {totals && totals.count > 0 && <PeriodTotals totals={totals} />}
            {isSearchPartial && (
              <Notice
                tone="grey"
                text={t("account.search.partial")}
                testID="account-search-partial"
              />
            )}
          </>
        }
        testID="movement-list"
      />
      {openMovement && (
        <MovementSheet
          movement={openMovement}
          overbilledAmount={overbilledAmounts.get(openMovement.id)}
          onClose={() => setOpenMovement(null)}
        />
      )}
    </>
  );
}
