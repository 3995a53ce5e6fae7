export const stock = {
  title: "Stock",
  left_one: "{{count, number}} left",
  left_other: "{{count, number}} left",
  noneLeft: "None left",
  mismatch_one: "Mismatch: {{count, number}} short",
  mismatch_other: "Mismatch: {{count, number}} short",
  mismatchHint: "More copies went out than came in: check the delivery and your figures.",
  scope: "Point of sale",
  search: "Find a title",
  figures: {
    received: "Received",
    sold: "Sold",
    delivered: "Subscribers",
    returned: "Returned",
  },
  owed_one: "Today's round still needs {{count, number}} copy.",
  owed_other: "Today's round still needs {{count, number}} copies.",
  empty: {
    title: "Nothing in stock yet",
    message: "Each edition appears here once you receive it or record a sale of it.",
    action: "Order copies",
  },
  noMatch: { title: "No such title in stock", message: "Check the spelling or try fewer words." },
  errors: {
    min_1_copy: "Enter 1 copy or more",
    same_point_of_sale: "Choose another point of sale",
  },
};
