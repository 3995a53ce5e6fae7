import type { sales as english } from "../en/sales";

export const sales: typeof english = {
  errors: {},
};
