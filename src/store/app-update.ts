import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { AppThunk } from "./types";

/** Not persisted: an app that has just been updated must open without a connection. */
export const appUpdateSlice = createSlice({
  name: "appUpdate",
  initialState: { isRequired: false },
  reducers: {
    requirementChanged(state, action: PayloadAction<boolean>) {
      state.isRequired = action.payload;
    },
  },
  selectors: { selectIsUpdateRequired: (state) => state.isRequired },
});

export const { selectIsUpdateRequired } = appUpdateSlice.selectors;

/** Runs for every response, so it dispatches only a change. */
export function recordUpdateRequirement(isRequired: boolean): AppThunk {
  return (dispatch, getState) => {
    if (isRequired === selectIsUpdateRequired(getState())) return;
    dispatch(appUpdateSlice.actions.requirementChanged(isRequired));
  };
}
