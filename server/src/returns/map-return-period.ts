import type { ReturnPeriod } from "@dawnstand/contract";
import type { ReturnFormEntity } from "../database/entities/return-form.entity.ts";

export function mapReturnPeriod(form: Pick<ReturnFormEntity, keyof ReturnPeriod>): ReturnPeriod {
  const { period_start, period_end, deadline } = form;
  return { period_start, period_end, deadline: deadline.toISOString() };
}
