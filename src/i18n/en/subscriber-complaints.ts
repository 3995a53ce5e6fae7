export const subscriberComplaints = {
  errors: {},
};
