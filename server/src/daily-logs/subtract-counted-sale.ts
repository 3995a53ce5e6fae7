import { prepareQuery } from "../database/index.ts";

/** A shelf count had inferred a sale that arrives late. This updates the first count after its tap. */
export const subtractCountedSale = prepareQuery<{
  vendorId: string;
  pos_id: string;
  product_id: string;
  qty: number;
  tapped_at: Date;
}>(`
  UPDATE daily_logs SET inferred_sold = inferred_sold - :qty
  WHERE id = (
    SELECT id FROM daily_logs
    WHERE vendor_id = :vendorId AND pos_id = :pos_id AND product_id = :product_id
      AND counted_at > :tapped_at
    ORDER BY counted_at LIMIT 1)`);
