import type { Page } from "@dawnstand/contract";
import { useMemo } from "react";

/** Joins the pages of an infinite query into one list. */
export function usePageItems<Item>(data: { pages: Page<Item>[] } | undefined): Item[] {
  return useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
}
