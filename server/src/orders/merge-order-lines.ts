import type { OrderLineInput } from "@dawnstand/contract";

export interface MergedOrderLine {
  product_id: string;
  qty: number;
  note: string | null;
  /** The index of the product's first line in the input, where its errors are reported. */
  inputIndex: number;
}

/** Merges the lines of each product: quantities are summed and distinct notes are joined. */
export function mergeOrderLines(lines: readonly OrderLineInput[]): MergedOrderLine[] {
  const groups = new Map<string, { qty: number; notes: Set<string>; inputIndex: number }>();
  lines.forEach((line, inputIndex) => {
    const group = groups.get(line.product_id) ?? { qty: 0, notes: new Set<string>(), inputIndex };
    group.qty += line.qty;
    if (line.note) group.notes.add(line.note);
    groups.set(line.product_id, group);
  });
  return [...groups].map(([productId, { qty, notes, inputIndex }]) => ({
    product_id: productId,
    qty,
    note: [...notes].join("; ") || null,
    inputIndex,
  }));
}
