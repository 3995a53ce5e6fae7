export const news = {
  errors: {},
};
