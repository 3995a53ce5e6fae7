import type { today as english } from "../en/today";

export const today: typeof english = {
  errors: {},
};
