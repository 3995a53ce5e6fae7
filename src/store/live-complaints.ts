import { createSlice } from "@reduxjs/toolkit";
import { z } from "zod";
import { definePersistence } from "./persistence/slice-persistence";

const liveComplaintsSchema = z.object({ since: z.string().nullable() });

const initialState: z.infer<typeof liveComplaintsSchema> = { since: null };

export const liveComplaintsPersistence = definePersistence({
  name: "liveComplaints",
  scope: "cache",
  version: 1,
  schema: liveComplaintsSchema,
});

export const liveComplaintsSlice = createSlice({
  name: "liveComplaints",
  initialState,
  reducers: {},
  extraReducers: (builder) => {
    builder.addCase(liveComplaintsPersistence.restored, (_state, action) => action.payload);
  },
});
