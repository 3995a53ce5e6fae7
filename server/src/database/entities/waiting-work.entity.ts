import type { Message, OrderState, OrderType } from "@dawnstand/contract";
import { ViewColumn, ViewEntity } from "typeorm";

/** The columns that the back office's views share. The server reads none of these views. */
abstract class VendorViewRow {
  @ViewColumn()
  vendor_id!: string;

  @ViewColumn()
  vendor!: string;
}

@ViewEntity("orders_to_pick", { synchronize: false })
export class OrderToPickEntity extends VendorViewRow {
  @ViewColumn()
  order_id!: string;

  @ViewColumn()
  number!: number;

  @ViewColumn()
  type!: OrderType;

  @ViewColumn()
  state!: OrderState;

  @ViewColumn()
  pos_id!: string;

  @ViewColumn()
  stand!: string;

  @ViewColumn()
  submitted_at!: Date | null;
}

@ViewEntity("orders_to_bill", { synchronize: false })
export class OrderToBillEntity extends VendorViewRow {
  @ViewColumn()
  order_id!: string;

  @ViewColumn()
  number!: number;

  @ViewColumn()
  delivered_on!: string;

  @ViewColumn()
  amount!: string | null;
}

@ViewEntity("threads_to_answer", { synchronize: false })
export class ThreadToAnswerEntity extends VendorViewRow {
  @ViewColumn()
  thread_type!: Message["thread_type"];

  @ViewColumn()
  thread_id!: string;

  @ViewColumn()
  subject!: string;

  @ViewColumn()
  body!: string;

  @ViewColumn()
  sent_at!: Date;
}

@ViewEntity("returns_to_check", { synchronize: false })
export class ReturnToCheckEntity extends VendorViewRow {
  @ViewColumn()
  return_id!: string;

  @ViewColumn()
  period_end!: string;

  @ViewColumn()
  submitted_at!: Date;

  @ViewColumn()
  copy_count!: number;
}

@ViewEntity("returns_to_credit", { synchronize: false })
export class ReturnToCreditEntity extends VendorViewRow {
  @ViewColumn()
  return_id!: string;

  @ViewColumn()
  period_end!: string;

  @ViewColumn()
  cover_value!: string;

  @ViewColumn()
  amount!: string | null;
}

@ViewEntity("vendor_balances", { synchronize: false })
export class VendorBalanceEntity extends VendorViewRow {
  @ViewColumn()
  name!: string;

  @ViewColumn()
  balance!: string;

  @ViewColumn()
  overdue!: string;
}

@ViewEntity("standing_orders_to_confirm", { synchronize: false })
export class StandingOrderToConfirmEntity extends VendorViewRow {
  @ViewColumn()
  request_id!: string;

  @ViewColumn()
  pos_id!: string;

  @ViewColumn()
  stand!: string;

  @ViewColumn()
  product_id!: string;

  @ViewColumn()
  title!: string;

  @ViewColumn()
  from_date!: string;

  @ViewColumn()
  quantities!: number[];

  @ViewColumn()
  pause_from!: string | null;

  @ViewColumn()
  pause_to!: string | null;

  @ViewColumn()
  requested_at!: Date;

  @ViewColumn()
  confirmed_quantities!: number[] | null;
}
