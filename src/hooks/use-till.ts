import {
  findBarcodeMatches,
  type CalendarDate,
  type Page,
  type Product,
} from "@dawnstand/contract";
import { useCallback, useMemo, useState } from "react";
import { sendRequest } from "@/src/api/send-request";
import { useAppDispatch } from "@/src/store/hooks";
import { chooseTillEditions } from "@/src/utils/choose-till-editions";
import { playHaptic } from "@/src/utils/play-haptic";
import { useAssortment } from "./use-assortment";
import { useIsOnline } from "./use-connectivity";
import { useOutboxWrites } from "./use-outbox";

interface TillSale {
  product: Product;
  /** Negative when a count of the copies left lowered the sales. */
  qty: number;
}

type TillFailure = "unknown_code" | "storage_failed";

const getProduct = ({ product }: { product: Product }) => product;

/** Records sales as increments, so that the sales of several phones add up. */
export function useTill(posId: string, date: CalendarDate) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { recordSale } = useOutboxWrites();
  const { items, query } = useAssortment(posId, date);
  const tiles = useMemo(() => chooseTillEditions(items ?? []), [items]);
  const [undoStack, setUndoStack] = useState<TillSale[]>([]);
  const [failure, setFailure] = useState<TillFailure | null>(null);
  const lastSale = undoStack.at(-1);

  const sellCopies = useCallback(
    async (product: Product, qty: number) => {
      if (qty === 0) return;
      const isStored = await recordSale({ posId, date, product, qty });
      setFailure(isStored ? null : "storage_failed");
      if (isStored) setUndoStack((sales) => [...sales, { product, qty }]);
    },
    [recordSale, posId, date],
  );

  async function undoLastSale() {
    if (!lastSale) return;
    // Removed before the write, so that a quick second tap undoes the sale before it.
    setUndoStack((sales) => sales.filter((sale) => sale !== lastSale));
    const isStored = await recordSale({
      posId,
      date,
      product: lastSale.product,
      qty: -lastSale.qty,
    });
    setFailure(isStored ? null : "storage_failed");
    if (!isStored) setUndoStack((sales) => [...sales, lastSale]);
  }

  async function findScannedProduct(barcode: string): Promise<Product | undefined> {
    const matches = findBarcodeMatches(items ?? [], barcode, date, getProduct);
    const match = matches.find((item) => tiles.includes(item)) ?? matches[0];
    if (match || !isOnline) return match?.product;
    const request = { url: "/products", params: { barcode, limit: 1 } };
    const { data } = await dispatch(sendRequest<Page<Product>>(request));
    return data?.items[0];
  }

  async function sellByBarcode(barcode: string) {
    const product = await findScannedProduct(barcode);
    if (product) return sellCopies(product, 1);
    setFailure("unknown_code");
    playHaptic("error");
  }

  return { query, items, tiles, lastSale, failure, sellCopies, sellByBarcode, undoLastSale };
}

export type Till = ReturnType<typeof useTill>;
