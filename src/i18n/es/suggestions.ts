import type { suggestions as english } from "../en/suggestions";

export const suggestions: typeof english = {
  errors: {},
};
