import type { route as english } from "../en/route";

export const route: typeof english = {
  errors: {},
};
