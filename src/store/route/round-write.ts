import { roundSchema, type Round } from "@dawnstand/contract";
import { routeStopsApi } from "../outbox/route-query";
import type { OnlineWrite } from "../requests/online-write";

const { selectCachedArgsForQuery, updateQueryData } = routeStopsApi.util;

export const roundWrite: OnlineWrite<Round, Round> = {
  name: "round",
  createRequest: (body) => ({ url: "/route-stops/round", method: "PUT", body }),
  schema: roundSchema,
  getTags: () => ["Route", "Stock"],
  applySaved:
    ({ record }) =>
    (dispatch, getState) => {
      for (const date of selectCachedArgsForQuery(getState(), "getRoute")) {
        dispatch(updateQueryData("getRoute", date, (route) => Object.assign(route, record)));
      }
    },
};
