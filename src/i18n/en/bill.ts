export const bill = {
  partAtCoverPrice_one: "{{received, number}} of {{count, number}} copy at cover price",
  partAtCoverPrice_other: "{{received, number}} of {{count, number}} copies at cover price",
  cost: "Cost to you",
  listedCost: "Cost by the distributor’s figures",
  countedCost: "Cost of what you counted",
  unknown: "Unknown",
  unknownHint: "The distributor hasn’t given a cost for every title.",
  overbilled: "Billed {{amount}} more than you counted",
  overbilledHint: "The order’s debits, less its credits, exceed the cost of those copies.",
};
