import { cartWrite } from "../cart/cart-write";
import { resolutionWrite } from "../complaints/resolution-write";
import { replyWrite } from "../messages/reply-write";
import { orderComplaintWrite } from "../order-complaints/order-complaint-write";
import { orderCancellationWrite, orderDeletionWrite } from "../orders/order-writes";
import { closureWrite, pointOfSaleWrite } from "../points-of-sale/point-of-sale-write";
import { keptCopiesWrite, returnDeletionWrite, returnWrite } from "../returns/return-write";
import { roundWrite } from "../route/round-write";
import {
  lostPhoneWrite,
  passkeyDeletionWrite,
  sessionDeletionWrite,
} from "../session/credential-writes";
import { preferenceWrite } from "../session/preference-write";
import { standingOrderWrite } from "../standing-orders/standing-order-write";
import type { OnlineWrite } from "./online-write";

/** The kinds whose unconfirmed writes are settled in the background. */
export const ONLINE_WRITES: OnlineWrite[] = [
  cartWrite,
  closureWrite,
  lostPhoneWrite,
  keptCopiesWrite,
  orderCancellationWrite,
  orderComplaintWrite,
  orderDeletionWrite,
  passkeyDeletionWrite,
  pointOfSaleWrite,
  preferenceWrite,
  replyWrite,
  resolutionWrite,
  returnDeletionWrite,
  returnWrite,
  roundWrite,
  sessionDeletionWrite,
  standingOrderWrite,
];
