export const sales = {
  title: "Sales figures",
  counter: "Counter",
  subscription: "Subscription",
  soldCount_one: "{{count, number}} sold",
  soldCount_other: "{{count, number}} sold",
  deliveredCount_one: "{{count, number}} to subscribers",
  deliveredCount_other: "{{count, number}} to subscribers",
  period: "Period",
  takings: "Counter takings",
  dailyAverage: "{{amount}} a day on average",
  chart: "Counter takings by day, from {{from}} to {{to}}",
  previousDay: "Previous day",
  nextDay: "Next day",
  schemes: {
    title: "Counter and subscription",
    counterShare: "Share of copies sold at the counter",
    note: "Subscription copies are valued at cover price.",
  },
  sellThrough: {
    best: "Best sell-through",
    worst: "Worst sell-through",
    soldOfReceived_one: "{{sold, number}} of {{count, number}} copy",
    soldOfReceived_other: "{{sold, number}} of {{count, number}} copies",
    note: "Copies sold or taken to subscribers, out of those received, for this period’s editions up to yesterday’s.",
    empty:
      "Once you have received and sold editions of this period, the best and the worst appear here.",
  },
  empty: {
    title: "No sales in this period",
    message: "Record a day or sell at the till, and your figures appear here.",
  },
};
