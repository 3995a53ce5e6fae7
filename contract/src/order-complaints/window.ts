import {
  addDays,
  type CalendarDate,
  type Clock,
  countDaysBetween,
  getCalendarDate,
  getToday,
} from "../common/calendar.ts";
import type { OrderState } from "../orders/schemas.ts";
import type { OrderComplaintErrorCode, OrderComplaintState } from "./schemas.ts";

export const COMPLAINT_WINDOW_DAYS = 7;

export const OPEN_ORDER_COMPLAINT_STATES: readonly OrderComplaintState[] = ["open", "in_review"];

/** Returns the last day on which a complaint can be filed. */
export function getComplaintLastDay(deliveredAt: Date | string, timeZone: string): CalendarDate {
  return addDays(getCalendarDate(deliveredAt, timeZone), COMPLAINT_WINDOW_DAYS);
}

/** Returns 0 on the window's last day, and a negative number after it. */
export function countComplaintDaysLeft(deliveredAt: Date | string, clock: Clock): number {
  return countDaysBetween(getToday(clock), getComplaintLastDay(deliveredAt, clock.timeZone));
}

interface ComplaintSubject {
  state: OrderState;
  delivered_at: Date | string | null;
  open_complaint_id: string | null;
}

/** Returns why no complaint can be filed on `order`, or null if one can. */
export function checkOrderComplaint(
  order: ComplaintSubject,
  clock: Clock,
): OrderComplaintErrorCode | null {
  if (order.state !== "dispatched" && order.state !== "delivered") return "order_not_dispatched";
  if (order.open_complaint_id) return "complaint_already_open";
  const deliveredAt = order.state === "delivered" ? order.delivered_at : null;
  if (deliveredAt && countComplaintDaysLeft(deliveredAt, clock) < 0) {
    return "complaint_window_closed";
  }
  return null;
}
