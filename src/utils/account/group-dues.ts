import { type CalendarDate, type DueAmount, type Money, sumAmounts } from "@dawnstand/contract";

export interface GroupedDues {
  overdueAmount: Money | null;
  /** From today on, earliest first. */
  upcoming: { date: CalendarDate; amount: Money }[];
  undatedAmount: Money | null;
}

/** The phone groups them, so that a cached amount becomes overdue without a connection. */
export function groupDues(dues: readonly DueAmount[], today: CalendarDate): GroupedDues {
  const groups: GroupedDues = { overdueAmount: null, upcoming: [], undatedAmount: null };
  for (const { due_date: date, amount } of dues) {
    if (date === null) groups.undatedAmount = amount;
    else if (date >= today) groups.upcoming.push({ date, amount });
    else groups.overdueAmount = sumAmounts([groups.overdueAmount ?? "0.00", amount]);
  }
  return groups;
}
