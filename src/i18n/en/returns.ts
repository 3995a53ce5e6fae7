export const returns = {
  errors: {},
};
