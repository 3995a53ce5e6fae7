import type { scanner as english } from "../en/scanner";

export const scanner: typeof english = {
  errors: {},
};
