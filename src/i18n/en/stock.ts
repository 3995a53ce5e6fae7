export const stock = {
  title: "Stock",
  left_one: "{{count, number}} left",
  left_other: "{{count, number}} left",
  noneLeft: "None left",
  mismatch_one: "Mismatch: {{count, number}} over stock",
  mismatch_other: "Mismatch: {{count, number}} over stock",
  mismatchHint: "Check the delivery and your figures.",
  scope: "Point of sale",
  search: "Find a title",
  figures: {
    received: "Received",
    sold: "Sold",
    delivered: "Delivered",
    returned: "Returned",
  },
  sharedReturns: "Returns count for all your points of sale together.",
  empty: {
    title: "Nothing in stock yet",
    message: "Each edition appears here once it is delivered or you record a sale of it.",
    action: "Order copies",
  },
  noMatch: { title: "No such title in stock", message: "Check the spelling or try fewer words." },
};
