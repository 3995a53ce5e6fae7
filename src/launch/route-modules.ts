export const routeModules = require.context("../../app");
