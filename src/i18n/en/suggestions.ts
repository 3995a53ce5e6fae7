export const suggestions = {
  errors: {},
};
