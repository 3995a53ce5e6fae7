import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** `isOnline` follows the latest evidence, from netinfo or from the outcome of a request. */
export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOnline: true, isForeground: true },
  reducers: {
    reachabilityChanged(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    foregroundChanged(state, action: PayloadAction<boolean>) {
      state.isForeground = action.payload;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { reachabilityChanged, foregroundChanged } = connectivitySlice.actions;
export const { selectIsOnline, selectIsForeground } = connectivitySlice.selectors;
