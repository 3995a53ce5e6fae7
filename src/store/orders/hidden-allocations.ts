import { z } from "zod";
import { defineDraft } from "../drafts";

/** Whether the orders list hides allocations. Unlike its other filters, it survives a restart. */
export const hiddenAllocationsDraft = defineDraft("hidden-allocations", z.boolean(), false);
