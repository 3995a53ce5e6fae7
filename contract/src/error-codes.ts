import type { AuthErrorCode } from "./auth/index.ts";
import type { CommonErrorCode } from "./common/index.ts";
import type { DailyLogErrorCode } from "./daily-logs/index.ts";
import type { MovementErrorCode } from "./movements/index.ts";
import type { OrderComplaintErrorCode } from "./order-complaints/index.ts";
import type { OrderErrorCode } from "./orders/index.ts";
import type { PointOfSaleErrorCode } from "./points-of-sale/index.ts";
import type { ProductErrorCode } from "./products/index.ts";
import type { ReservationErrorCode } from "./reservations/index.ts";
import type { ReturnErrorCode } from "./returns/index.ts";
import type { StandingOrderErrorCode } from "./standing-orders/index.ts";
import type { StockErrorCode } from "./stock/index.ts";
import type { SubscriberComplaintErrorCode } from "./subscriber-complaints/index.ts";

/** Every code that the API puts in an error's `code` or `errors`. */
export type ErrorCode =
  | AuthErrorCode
  | CommonErrorCode
  | DailyLogErrorCode
  | MovementErrorCode
  | OrderComplaintErrorCode
  | OrderErrorCode
  | PointOfSaleErrorCode
  | ProductErrorCode
  | StandingOrderErrorCode
  | ReservationErrorCode
  | StockErrorCode
  | SubscriberComplaintErrorCode
  | ReturnErrorCode;
