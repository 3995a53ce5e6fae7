export const messages = {
  errors: {},
};
