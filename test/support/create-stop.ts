/** Returns an unmarked stop for a test of a pure rule. */
export function createStop(fields = {}) {
  return {
    subscriber_id: "okafor",
    product_ids: ["courier"],
    delivered: false,
    delivered_at: null,
    is_removed: false,
    counted_pos_id: null,
    counted_product_ids: [],
    counted_at: null,
    earlier_times: {},
    marked_at: null,
    reason: null,
    note: null,
    reason_at: null,
    reason_product_ids: [],
    ...fields,
  };
}
