import type { outbox as english } from "../en/outbox";

export const outbox: typeof english = {
  errors: {},
};
