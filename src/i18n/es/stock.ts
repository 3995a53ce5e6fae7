import type { stock as english } from "../en/stock";

export const stock: typeof english = {
  errors: {},
};
