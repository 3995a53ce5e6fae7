import type { Product } from "@dawnstand/contract";
import { useMemo } from "react";
import { useAppSelector } from "@/src/store/hooks";
import { selectLocalSources } from "@/src/store/stock/local-changes";
import { listUnsentArrivals } from "@/src/utils/stock/local-sources";

export function useUnsentArrivals(posId: string | undefined): Product[] {
  const sources = useAppSelector(selectLocalSources);
  return useMemo(() => listUnsentArrivals(sources, posId ?? null), [posId, sources]);
}
