export const orderComplaints = {
  errors: {},
};
