import type { subscriberComplaints as english } from "../en/subscriber-complaints";

export const subscriberComplaints: typeof english = {
  errors: {},
};
