import {
  getDeliveryEffect,
  getSaleChanges,
  getSaveChanges,
  type DailyLogInput,
  type DeliveryEffect,
  type DeliveryInput,
  type LogChange,
  type Product,
  type SaleInput,
} from "@dawnstand/contract";
import type { DeliveryWrite, OutboxWrite, SaleWrite, SaveWrite } from "./entry";

export function createSaveInput({ posId, date, rows }: SaveWrite): DailyLogInput {
  return {
    pos_id: posId,
    date,
    rows: rows.map(({ product, ...figures }) => ({ product_id: product.id, ...figures })),
  };
}

export function createSaleInput({ posId, date, product, qty }: SaleWrite): SaleInput {
  return { pos_id: posId, date, product_id: product.id, qty };
}

export function createDeliveryInput({ delivered, posId, tappedAt }: DeliveryWrite): DeliveryInput {
  return { delivered, pos_id: posId, at: tappedAt };
}

/** Predicts what the server will do when `write` reaches `stop`. */
export function predictDelivery(write: DeliveryWrite, stop = write.stop): DeliveryEffect | null {
  return getDeliveryEffect(stop, createDeliveryInput(write), new Date(write.tappedAt));
}

/** Predicts what the server will do to the daily logs of `write.date`. */
export function predictLogChanges(write: OutboxWrite): LogChange[] {
  switch (write.kind) {
    case "save":
      return getSaveChanges(createSaveInput(write));
    case "sale":
      return getSaleChanges(createSaleInput(write));
    case "delivery":
      return predictDelivery(write)?.logChanges ?? [];
  }
}

export function listProducts(write: OutboxWrite): Product[] {
  switch (write.kind) {
    case "save":
      return write.rows.map((row) => row.product);
    case "sale":
      return [write.product];
    case "delivery":
      return write.products;
  }
}
