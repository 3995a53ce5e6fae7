export const figureQuestions = {
  title: "Figures to check",
  task_one: "{{count, number}} figure to check",
  task_other: "{{count, number}} figures to check",
  alert: "A figure was not saved. Tap to check it.",
  explanation:
    "These changed elsewhere before your figures arrived, so nothing was replaced. Your other figures were saved.",
  typed: {
    counter_sold: "Counter: {{recorded, number}} recorded, you typed {{entered, number}}",
    subscription_delivered:
      "Subscription: {{recorded, number}} recorded, you typed {{entered, number}}",
  },
  counted:
    "Counter: {{recorded, number}} recorded, your count of {{left, number}} left makes it {{entered, number}}",
  later_one: "Using your figure also keeps the {{count, number}} copy recorded after it.",
  later_other: "Using your figure also keeps the {{count, number}} copies recorded after it.",
  stockRose_one: "This stand has {{count, number}} copy more than your phone showed.",
  stockRose_other: "This stand has {{count, number}} copies more than your phone showed.",
  stockFell_one: "This stand has {{count, number}} copy fewer than your phone showed.",
  stockFell_other: "This stand has {{count, number}} copies fewer than your phone showed.",
  keep: "Keep {{figure, number}}",
  use: "Use {{figure, number}}",
  useBeforeChange: "I counted before that change: use {{figure, number}}",
  useAfterChange: "I counted after that change: use {{figure, number}}",
  lockedAdvice: "If your figure is the right one, give it to your distributor.",
  deleted: "Not saved: your distributor removed this edition",
  empty: {
    title: "Nothing to check",
    message: "When two phones disagree about a figure, you choose the right one here.",
  },
};
