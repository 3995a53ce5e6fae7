export const scanner = {
  errors: {},
};
