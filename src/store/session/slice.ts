import type { VendorProfile } from "@dawnstand/contract";
import { createSlice, current, type PayloadAction } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query/react";

type SignOutReason = "not_a_vendor" | "session_expired" | "no_contact";

interface SessionState {
  status: "restoring" | "signed_out" | "signed_in";
  token: string | null;
  /** Outlives the session in memory, because signed-in screens render once more as they unmount. */
  vendor: VendorProfile | null;
  /** Null after the vendor's own sign-out. */
  signOutReason: SignOutReason | null;
  /** The storage key whose value kept the stored session from being restored. */
  unreadableKey: string | null;
}

const initialState: SessionState = {
  status: "restoring",
  token: null,
  vendor: null,
  signOutReason: null,
  unreadableKey: null,
};

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    sessionStarted: (
      _state,
      action: PayloadAction<{ token: string; vendor: VendorProfile }>,
    ): SessionState => ({ ...initialState, status: "signed_in", ...action.payload }),
    sessionEnded(state, action: PayloadAction<SignOutReason | null>) {
      state.status = "signed_out";
      state.token = null;
      state.signOutReason = action.payload;
    },
    /** Unlike `sessionEnded`, this deletes nothing: the next launch may be able to restore. */
    sessionNotRestored(state, action: PayloadAction<{ unreadableKey: string | null }>) {
      state.status = "signed_out";
      state.unreadableKey = action.payload.unreadableKey;
    },
    vendorRefreshed(state, action: PayloadAction<VendorProfile>) {
      // `now` differs in every response. Ignoring it keeps an unchanged profile's identity.
      const { vendor } = current(state);
      if (!vendor) return;
      state.vendor = copyWithStructuralSharing(vendor, { ...action.payload, now: vendor.now });
    },
    signOutReasonCleared(state) {
      state.signOutReason = null;
    },
  },
  selectors: {
    selectSessionStatus: (state) => state.status,
    selectSignOutReason: (state) => state.signOutReason,
    selectToken: (state) => state.token,
    selectUnreadableKey: (state) => state.unreadableKey,
    selectVendor: (state) => (state.status === "signed_in" ? state.vendor : null),
  },
});

export const {
  sessionStarted,
  sessionEnded,
  sessionNotRestored,
  vendorRefreshed,
  signOutReasonCleared,
} = sessionSlice.actions;
export const {
  selectSessionStatus,
  selectSignOutReason,
  selectToken,
  selectUnreadableKey,
  selectVendor,
} = sessionSlice.selectors;
