import type { products as english } from "../en/products";

export const products: typeof english = {
  errors: {},
};
