export const maps = {
  pinMap: "Map with the pin of the point of sale",
  routeMap: "Map of the route",
  stop: "Stop {{label}}",
  unavailable: "The map isn’t available in this version of the app",
};
