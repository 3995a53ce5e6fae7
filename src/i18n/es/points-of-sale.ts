import type { pointsOfSale as english } from "../en/points-of-sale";

export const pointsOfSale: typeof english = {
  errors: {},
};
