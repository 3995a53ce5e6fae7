import { getToday, type Product } from "@dawnstand/contract";
import { QueryStatus } from "@reduxjs/toolkit/query/react";
import { assortmentApi } from "@/src/api/assortment";
import { stockApi } from "@/src/api/stock";
import { readClock } from "../clock";
import { dailyLogsApi } from "../outbox/log-query";
import { routeStopsApi } from "../outbox/route-query";
import type { AppThunk, RootState } from "../types";
import { refetchDeferred } from "./freshness";

/** These are large, and derive nothing from the fields that `edited_products` can change. */
const PATCHED_ENDPOINT_NAMES = ["getAssortment", "getRoute", "getStock"];

function patchProducts(products: Product[]): AppThunk {
  const getEdited = (product: Product) => products.find(({ id }) => id === product.id) ?? product;

  function patchItems(items: { product: Product }[]): void {
    for (const item of items) item.product = getEdited(item.product);
  }

  return (dispatch, getState) => {
    const state = getState();
    for (const key of assortmentApi.util.selectCachedArgsForQuery(state, "getAssortment")) {
      dispatch(
        assortmentApi.util.updateQueryData("getAssortment", key, ({ items, next_day = [] }) =>
          patchItems([...items, ...next_day.filter((entry) => "product" in entry)]),
        ),
      );
    }
    for (const date of routeStopsApi.util.selectCachedArgsForQuery(state, "getRoute")) {
      dispatch(
        routeStopsApi.util.updateQueryData("getRoute", date, (route) => {
          for (const [index, product] of route.products.entries()) {
            route.products[index] = getEdited(product);
          }
        }),
      );
    }
    for (const filter of stockApi.util.selectCachedArgsForQuery(state, "getStock")) {
      dispatch(
        stockApi.util.updateQueryData("getStock", filter, ({ pages }) =>
          patchItems(pages.flatMap((page) => page.items)),
        ),
      );
    }
  };
}

/** A new price applies from today. This shows it in the takings until the logs are refetched. */
function patchLogPrices(products: Product[]): AppThunk {
  const pricesById = new Map(products.map(({ id, price }) => [id, price]));
  return (dispatch, getState) => {
    const state = getState();
    const today = getToday(readClock(state));
    const keys = dailyLogsApi.util.selectCachedArgsForQuery(state, "getDailyLog");
    for (const key of keys.filter(({ date }) => date >= today)) {
      dispatch(
        dailyLogsApi.util.updateQueryData("getDailyLog", key, ({ items }) => {
          for (const row of items) row.price = pricesById.get(row.product_id) ?? row.price;
        }),
      );
    }
  };
}

/** A running request may have read the products before their edit. */
function listAffectedCacheKeys(state: RootState, products: Product[]): string[] {
  return Object.entries(state.api.queries).flatMap(([cacheKey, query]) => {
    if (query?.status === QueryStatus.pending) return cacheKey;
    if (!query?.data || PATCHED_ENDPOINT_NAMES.some((name) => name === query.endpointName))
      return [];
    const json = JSON.stringify(query.data);
    return products.some(({ id }) => json.includes(id)) ? cacheKey : [];
  });
}

/** Writes `products` into the large cached lists, and outdates every other result that names one. */
export function applyProductEdits(products: Product[]): AppThunk {
  return (dispatch, getState) => {
    dispatch(patchProducts(products));
    dispatch(patchLogPrices(products));
    const cacheKeys = listAffectedCacheKeys(getState(), products);
    if (cacheKeys.length === 0) return;
    // A report sums the logs without naming their products.
    dispatch(refetchDeferred([...cacheKeys, "Sales"]));
  };
}
