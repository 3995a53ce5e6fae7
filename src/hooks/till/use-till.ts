import {
  createPageSchema,
  productSchema,
  type CalendarDate,
  type Product,
} from "@dawnstand/contract";
import { useCallback, useRef, useState } from "react";
import { useAssortment } from "@/src/hooks/stock/use-assortment";
import { useIsOnline } from "@/src/hooks/use-connectivity";
import { useAppDispatch } from "@/src/store/hooks";
import { recordSale } from "@/src/store/outbox/writes";
import { sendRequest } from "@/src/store/requests/send-request";
import { createSerialQueue } from "@/src/utils/create-serial-queue";
import { playHaptic } from "@/src/utils/play-haptic";
import { findBarcodeMatches } from "@/src/utils/products/find-barcode-matches";
import { chooseTillEditions } from "@/src/utils/till/choose-till-editions";

const productPageSchema = createPageSchema(productSchema);

type TillFailure = "unknown_code" | "storage_failed";

const getProduct = ({ product }: { product: Product }) => product;

/** Records sales as increments, so that the sales of several phones add up. */
export function useTill(posId: string, date: CalendarDate) {
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { items = [] } = useAssortment(posId, date);
  // Taps run in order, so an undo takes back the latest sale even before that one is displayed.
  const [enqueue] = useState(createSerialQueue);
  const undoStack = useRef<Product[]>([]);
  const [lastSold, setLastSold] = useState<Product>();
  const [failure, setFailure] = useState<TillFailure | null>(null);

  const storeSale = useCallback(
    async (product: Product, qty: number, nextUndoStack: Product[]) => {
      const isStored = await dispatch(recordSale({ posId, date, product, qty }));
      setFailure(isStored ? null : "storage_failed");
      if (!isStored) return;
      undoStack.current = nextUndoStack;
      setLastSold(nextUndoStack.at(-1));
    },
    [dispatch, posId, date],
  );

  const sellCopy = useCallback(
    (product: Product) => enqueue(() => storeSale(product, 1, [...undoStack.current, product])),
    [enqueue, storeSale],
  );

  const undoLastSale = () =>
    enqueue(async () => {
      const product = undoStack.current.at(-1);
      if (product) await storeSale(product, -1, undoStack.current.slice(0, -1));
    });

  async function findScannedProduct(barcode: string): Promise<Product | undefined> {
    const tiles = chooseTillEditions(items);
    const matches = findBarcodeMatches(items, barcode, date, getProduct);
    const match = matches.find((item) => tiles.includes(item)) ?? matches[0];
    if (match || !isOnline) return match?.product;
    const request = { url: "/products", params: { barcode, limit: 1 }, schema: productPageSchema };
    const { data } = await dispatch(sendRequest(request));
    return data?.items[0];
  }

  async function sellByBarcode(barcode: string) {
    const product = await findScannedProduct(barcode);
    if (product) return sellCopy(product);
    setFailure("unknown_code");
    playHaptic("error");
  }

  return { lastSold, failure, sellCopy, sellByBarcode, undoLastSale };
}

export type Till = ReturnType<typeof useTill>;
