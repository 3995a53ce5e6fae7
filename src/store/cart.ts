import { productSchema } from "@dawnstand/contract";
import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "./persistence/slice-persistence";

const cartSchema = z.object({
  lines: z.array(z.object({ product: productSchema, qty: z.int() })),
});

const initialState: z.infer<typeof cartSchema> = { lines: [] };

export const cartPersistence = definePersistence({
  name: "cart",
  scope: "input",
  version: 1,
  schema: cartSchema,
});

export const cartSlice = createSlice({
  name: "cart",
  initialState,
  reducers: { cartCleared: () => initialState },
  extraReducers: (builder) => {
    builder.addCase(cartPersistence.restored, (_state, action) => action.payload);
  },
});
