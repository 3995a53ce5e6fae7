import { languageSchema } from "@dawnstand/contract";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "./persistence/slice-persistence";
import { sessionEnded } from "./session/slice";

const settingsSchema = z.object({
  /** Null follows the phone's language. */
  language: languageSchema.nullable(),
  theme: z.enum(["system", "day", "night"]),
  pushEnabled: z.boolean(),
  isPasskeyOfferPending: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

const initialState: Settings = {
  language: null,
  theme: "system",
  pushEnabled: true,
  isPasskeyOfferPending: false,
};

export const settingsPersistence = definePersistence({
  name: "settings",
  scope: "device",
  version: 1,
  schema: settingsSchema,
});

export const settingsSlice = createSlice({
  name: "settings",
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...action.payload,
    }),
  },
  extraReducers: (builder) => {
    builder.addCase(settingsPersistence.restored, (_state, action) => action.payload);
    builder.addCase(sessionEnded, (state) => {
      state.isPasskeyOfferPending = false;
    });
  },
  selectors: { selectSettings: (state) => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
