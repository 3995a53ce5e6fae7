export const pointsOfSale = {
  errors: {},
};
