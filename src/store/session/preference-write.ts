import {
  vendorPreferencesSchema,
  type PreferenceChanges,
  type VendorPreferences,
} from "@dawnstand/contract";
import type { OnlineWrite } from "../requests/online-write";
import { selectVendor, vendorRefreshed } from "./slice";
import { refreshVendor } from "./thunks";

/** Its id is the name of the one preference that it saves. */
export const preferenceWrite: OnlineWrite<PreferenceChanges, VendorPreferences> = {
  name: "preference",
  createRequest: (body) => ({ url: "/me/preferences", method: "PUT", body }),
  schema: vendorPreferencesSchema,
  getTags: () => [],
  applySaved:
    ({ record: preferences, wasUnconfirmed }) =>
    (dispatch, getState) => {
      const vendor = selectVendor(getState());
      if (wasUnconfirmed) void dispatch(refreshVendor());
      else if (vendor) dispatch(vendorRefreshed({ ...vendor, preferences }));
    },
};
