import {
  calculateEarnings,
  type CalendarDate,
  type Earnings,
  type EarningsEntry,
  type EarningsFigures,
  getMonth,
  getPublicationKey,
  type Money,
  type Product,
  type PublicationEarnings,
  rankEarnings,
  type StockAdjustment,
  sumEarnings,
} from "@dawnstand/contract";
import { applyOpenLogs, type OpenLog } from "@/src/utils/stock/open-logs";

/** What the phone knows that fetched earnings may not include. */
interface LocalChanges {
  openLogs: readonly OpenLog[];
  adjustments: readonly { adjustment: StockAdjustment; product: Product }[];
}

interface CopyChange extends Pick<EarningsEntry, "sold_count" | "lost_count"> {
  product: Product;
  price: Money;
}

export interface LiveEarnings {
  figures: EarningsFigures;
  publications: PublicationEarnings[];
}

function listSalesChanges(earnings: Earnings, openLogs: readonly OpenLog[]): CopyChange[] {
  const editionsById = new Map(
    earnings.logged_editions.map((edition) => [edition.product_id, edition]),
  );
  return openLogs.flatMap((log) =>
    [...log.rows.values()].flatMap(({ product, price }) => {
      const edition = editionsById.get(product.id) ?? { product_id: product.id, recent_logs: [] };
      const { soldChange } = applyOpenLogs(edition, log.pos_id, [log]);
      return soldChange === 0 ? [] : { product, price, sold_count: soldChange, lost_count: 0 };
    }),
  );
}

function listLossChanges(
  earnings: Earnings,
  adjustments: LocalChanges["adjustments"],
): CopyChange[] {
  const lossesById = new Map(earnings.losses.map((loss) => [loss.id, loss]));
  return adjustments.flatMap(({ adjustment, product }) => {
    const fetched = lossesById.get(adjustment.id);
    // An undo is final, so it holds even if it came from another phone.
    if (adjustment.reason !== "lost" || fetched?.is_undone) return [];
    const currentCount = adjustment.undone_at === null ? adjustment.qty : 0;
    const fetchedCount = fetched ? adjustment.qty : 0;
    return {
      product,
      price: product.price,
      sold_count: 0,
      lost_count: currentCount - fetchedCount,
    };
  });
}

/** `posId` is the point of sale that `earnings` was fetched for, or undefined for the whole vendor. */
export function getLiveEarnings(
  earnings: Earnings,
  posId: string | undefined,
  { openLogs, adjustments }: LocalChanges,
): LiveEarnings {
  const isCovered = ({ pos_id, date }: { pos_id: string; date: CalendarDate }) =>
    (posId === undefined || pos_id === posId) && getMonth(date) === earnings.month;

  const changes = [
    ...listSalesChanges(earnings, openLogs.filter(isCovered)),
    ...listLossChanges(
      earnings,
      adjustments.filter(({ adjustment }) => isCovered(adjustment)),
    ),
  ].map(({ product, ...change }) =>
    calculateEarnings({
      ...change,
      publication_id: getPublicationKey(product),
      title: product.title,
      cover_url: product.cover_url,
      unit_cost: earnings.unit_costs[product.id] ?? null,
    }),
  );
  return {
    figures: sumEarnings([earnings, ...changes]),
    publications: rankEarnings([...earnings.publications, ...changes]),
  };
}
