import { createPageSchema, passkeySchema } from "@dawnstand/contract";
import { sendRequest } from "../requests/send-request";
import { settingsChanged } from "../settings";
import type { AppThunk } from "../types";

const PASSKEYS_REQUEST = {
  url: "/passkeys",
  params: { limit: 1 },
  schema: createPageSchema(passkeySchema),
};

/** Passkeys sync, so this phone may hold any of the vendor's, and would refuse to add a second. */
export function offerFirstPasskey(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const { data } = await dispatch(sendRequest(PASSKEYS_REQUEST));
    dispatch(settingsChanged({ isPasskeyOfferPending: data?.items.length === 0 }));
  };
}
