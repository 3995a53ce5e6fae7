import { hasStockHistory, type CalendarDate, type Product } from "@dawnstand/contract";
import { use, type ComponentProps, type ReactNode } from "react";
import { TileFiguresContext, type TileFigures } from "@/src/context/TileFiguresContext";
import { useDailyLog } from "@/src/hooks/record-day/use-daily-log";
import { useStockLookup } from "@/src/hooks/stock/use-stock-lookup";
import { getCopiesLeft } from "@/src/utils/stock/live-stock";
import { TillTile } from "./TillTile";

type Props = {
  posId: string;
  date: CalendarDate;
  products: readonly Product[];
  children: ReactNode;
};

/** Passes the figures to the tiles by context, so that a sale does not lay the list out again. */
export function TillFiguresProvider({ posId, date, products, children }: Props) {
  const { log } = useDailyLog(posId, date);
  const productIds = products.map((product) => product.id);
  const getLevel = useStockLookup(posId, date, productIds);

  function getFigures(productId: string): TileFigures {
    const level = getLevel(productId);
    return {
      soldCount: log.rows.get(productId)?.counter_sold ?? 0,
      copiesLeft: level && hasStockHistory(level) ? getCopiesLeft(level) : undefined,
    };
  }

  return <TileFiguresContext value={getFigures}>{children}</TileFiguresContext>;
}

export function LiveTillTile(props: Omit<ComponentProps<typeof TillTile>, keyof TileFigures>) {
  const getFigures = use(TileFiguresContext);
  if (!getFigures) throw new Error("LiveTillTile must be rendered inside TillFiguresProvider");
  return <TillTile {...props} {...getFigures(props.product.id)} />;
}
