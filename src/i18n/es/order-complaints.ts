import type { orderComplaints as english } from "../en/order-complaints";

export const orderComplaints: typeof english = {
  errors: {},
};
