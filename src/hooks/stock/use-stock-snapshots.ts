import { LIMITS, type StockSnapshot } from "@dawnstand/contract";
import { skipToken } from "@reduxjs/toolkit/query/react";
import { useMemo } from "react";
import { useGetProductStockQuery } from "@/src/api/stock";

const indexByProduct = (snapshots: readonly StockSnapshot[]) =>
  new Map(snapshots.map((snapshot) => [snapshot.product_id, snapshot]));

/** Adds to `knownSnapshots` those of `productIds` that it lacks, up to one page of them. */
export function useStockSnapshots(
  posId: string | undefined,
  productIds: readonly string[],
  knownSnapshots: readonly StockSnapshot[],
) {
  const knownById = useMemo(() => indexByProduct(knownSnapshots), [knownSnapshots]);
  const missingIds = productIds.filter((id) => !knownById.has(id)).slice(0, LIMITS.pageSize);
  const { currentData: fetchedSnapshots, isFetching } = useGetProductStockQuery(
    missingIds.length > 0 ? { posId, productIds: missingIds } : skipToken,
  );

  const snapshotsById = useMemo(
    () => indexByProduct([...knownSnapshots, ...(fetchedSnapshots ?? [])]),
    [knownSnapshots, fetchedSnapshots],
  );
  return { snapshotsById, isFetching };
}
