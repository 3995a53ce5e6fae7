import { healthSchema } from "@dawnstand/contract";
import { api } from "@/src/api/base-api";
import { productsApi } from "@/src/api/products";
import { startCartDestination } from "./cart/destination";
import { cartProductsRefreshed } from "./cart/slice";
import { startCartTextCleanup } from "./cart/typed-quantities";
import { startCountedOrderListeners } from "./check-in/counted-orders";
import { selectIsForeground, selectIsOnline } from "./connectivity";
import { startRefetchOnMount } from "./live/refetch-on-mount";
import { startDrainer } from "./outbox/drainer";
import { startPruning } from "./outbox/pruning";
import { startLogDraftListeners } from "./record-day/draft-listeners";
import { sendRequest } from "./requests/send-request";
import { startDeliveryListeners } from "./route/delivery-listeners";
import { startRouteComparison } from "./route/route-edits";
import { startWriteSettler } from "./requests/write-settler";
import { endSessionWithoutContact } from "./session/last-contact";
import { selectVendor, sessionEnded, vendorRefreshed } from "./session/slice";
import { refreshVendor } from "./session/thunks";
import type { AppDispatch, RootState, StartListening } from "./types";

const HEALTH_PROBE_INTERVAL_MS = 3000;

function matchChange(select: (state: RootState) => unknown) {
  return (_action: unknown, state: RootState, previousState: RootState) =>
    select(state) !== select(previousState);
}

const selectIsActive = (state: RootState) => selectIsOnline(state) && selectIsForeground(state);
const selectNeedsProbe = (state: RootState) => !selectIsOnline(state) && selectIsForeground(state);

export function startListeners(startListening: StartListening, dispatch: AppDispatch): void {
  startRefetchOnMount(startListening);
  startDrainer(startListening);
  startDeliveryListeners(startListening);
  startRouteComparison(startListening);
  startCountedOrderListeners(startListening);
  startPruning(startListening);
  startWriteSettler(startListening);
  startCartDestination(startListening);
  startCartTextCleanup(startListening);
  startLogDraftListeners(startListening);

  // Only a new response updates the cart: a cached one can be older than the cart's own copies.
  startListening({
    matcher: productsApi.endpoints.getCartProducts.matchFulfilled,
    effect: ({ meta, payload }) => {
      const requestedIds = meta.arg.originalArgs;
      dispatch(cartProductsRefreshed({ requestedIds, products: payload.items }));
    },
  });

  startListening({
    predicate: matchChange(selectIsActive),
    effect: async (_action, listener) => {
      if (selectIsActive(listener.getState())) await dispatch(refreshVendor());
      else await listener.extra.persistor.flush();
    },
  });

  startListening({
    predicate: matchChange(selectIsForeground),
    effect: () => void dispatch(endSessionWithoutContact()),
  });

  // netinfo reports nothing when the connection stays up and only the server stops answering.
  startListening({
    predicate: matchChange(selectNeedsProbe),
    effect: async (_action, listener) => {
      listener.cancelActiveListeners();
      while (selectNeedsProbe(listener.getState())) {
        await listener.delay(HEALTH_PROBE_INTERVAL_MS);
        await dispatch(sendRequest({ url: "/health", schema: healthSchema }));
        dispatch(endSessionWithoutContact());
      }
    },
  });

  startListening({
    actionCreator: vendorRefreshed,
    effect: async (_action, listener) => {
      const vendor = selectVendor(listener.getState());
      if (vendor) await listener.extra.sessionStore.saveProfile(vendor);
    },
  });

  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: reason }, listener) => {
      // Typed input survives a 401 or 403, which the vendor did not ask for.
      const signedOutVendor = reason === null ? selectVendor(listener.getOriginalState()) : null;
      dispatch(api.util.resetApiState());
      await listener.extra.sessionStore.deleteSession(signedOutVendor?.id);
    },
  });
}
