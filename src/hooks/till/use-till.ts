import {
  createPageSchema,
  productSchema,
  type DailyLogKey,
  type Money,
  type Product,
} from "@dawnstand/contract";
import { useCallback, useState } from "react";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useAppDispatch } from "@/src/store/hooks";
import { sendRequest } from "@/src/store/requests/send-request";
import { sellCopy, takePayment, undoLastSale } from "@/src/store/till/till-session";
import type { AppThunk } from "@/src/store/types";
import { createSerialQueue } from "@/src/utils/create-serial-queue";
import { playHaptic } from "@/src/utils/play-haptic";
import { findBarcodeMatches } from "@/src/utils/products/find-barcode-matches";
import { useTillEditions } from "./use-till-editions";

const productPageSchema = createPageSchema(productSchema);

type TillFailure = "unknown_code" | "storage_failed";

const getProduct = ({ product }: { product: Product }) => product;

/** Records sales as increments, so that the sales of several phones add up. `logKey` must be stable. */
export function useTill(logKey: DailyLogKey) {
  const { pos_id: posId, date } = logKey;
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { items = [], tiles } = useTillEditions(posId, date);
  // Taps run in order, so an undo takes back the latest sale even before that one is displayed.
  const [enqueue] = useState(createSerialQueue);
  const [failure, setFailure] = useState<TillFailure | null>(null);

  const storeSale = useCallback(
    (sale: AppThunk<Promise<boolean>>) =>
      enqueue(async () => setFailure((await dispatch(sale)) ? null : "storage_failed")),
    [dispatch, enqueue],
  );
  const sellProduct = useCallback(
    (product: Product) => storeSale(sellCopy(logKey, product)),
    [logKey, storeSale],
  );

  async function findScannedProduct(barcode: string): Promise<Product | undefined> {
    const matches = findBarcodeMatches(items, barcode, date, getProduct);
    const match = matches.find((item) => tiles.includes(item)) ?? matches[0];
    if (match || !isOnline) return match?.product;
    const request = { url: "/products", params: { barcode, limit: 1 }, schema: productPageSchema };
    const { data } = await dispatch(sendRequest(request));
    return data?.items[0];
  }

  async function sellByBarcode(barcode: string) {
    const product = await findScannedProduct(barcode);
    if (product) return sellProduct(product);
    setFailure("unknown_code");
    playHaptic("error");
  }

  return {
    failure,
    sellProduct,
    sellByBarcode,
    undoLastSale: () => storeSale(undoLastSale(logKey)),
    takePayment: (tendered?: Money) =>
      enqueue(() => Promise.resolve(dispatch(takePayment(logKey, tendered)))),
  };
}

export type Till = ReturnType<typeof useTill>;
