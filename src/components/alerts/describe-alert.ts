import { getReturnReference, type Alert } from "@dawnstand/contract";
import type { TFunction } from "i18next";

const PATH_PREFIXES = {
  order_complaint: "/order-complaints",
  subscriber_complaint: "/complaint",
  return: "/return-query",
  checked_return: "/return",
  dispatched_order: "/order",
  news: "/news",
} as const;

export function getAlertPath({ kind, subject_id }: Alert) {
  return `${PATH_PREFIXES[kind]}/${subject_id}` as const;
}

export function describeAlert(t: TFunction, { kind, subject_id, subject_name }: Alert): string {
  return t(`alerts.kinds.${kind}`, { name: subject_name || getReturnReference(subject_id) });
}
