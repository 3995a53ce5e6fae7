export const shelfCount = {
  title: "Count the shelf",
  open: "Count",
  hint: "Leave out reserved and damaged copies, and the round’s.",
  toSell: "To sell",
  sold: "{{figure, number}} sold",
  tooMany_one: "At most {{count, number}} copy can be left. Is a delivery not recorded yet?",
  tooMany_other: "At most {{count, number}} copies can be left. Is a delivery not recorded yet?",
  addsSales_one: "Adds {{count, number}} sale",
  addsSales_other: "Adds {{count, number}} sales",
  removesSales_one: "Takes back {{count, number}} sale",
  removesSales_other: "Takes back {{count, number}} sales",
  empty: {
    title: "Nothing to count",
    message: "Titles appear here once this stand receives them. Until then, use Record day.",
  },
};
