import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "../persistence/slice-persistence";

const selectionSchema = z.object({ posId: z.string().nullable() });

const initialState: z.infer<typeof selectionSchema> = { posId: null };

export const selectionPersistence = definePersistence({
  name: "selection",
  scope: "input",
  version: 1,
  schema: selectionSchema,
});

export const selectionSlice = createSlice({
  name: "selection",
  initialState,
  reducers: {
    pointOfSaleSelected(state, action: PayloadAction<string>) {
      state.posId = action.payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(selectionPersistence.restored, (_state, action) => action.payload);
  },
  selectors: { selectSelectedPosId: (state) => state.posId },
});

export const { pointOfSaleSelected } = selectionSlice.actions;
export const { selectSelectedPosId } = selectionSlice.selectors;
