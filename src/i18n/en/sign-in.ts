export const signIn = {
  errors: {},
};
