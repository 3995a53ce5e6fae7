export const today = {
  errors: {},
};
