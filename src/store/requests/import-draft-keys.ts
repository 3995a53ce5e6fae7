import { idSchema } from "@dawnstand/contract";
import { CART_WRITE_ID } from "../cart/cart-write";
import { cartSent, selectCart } from "../cart/slice";
import { defineDraft } from "../drafts";
import type { AppThunk } from "../types";
import { responseLost } from "./pending-writes";

const DRAFT_NAME = "idempotency-key";

/** Its ids are `cart:<generation>`, `reply:<thread id>`, `return:<form id>` or a random uuid. */
const keyDraft = defineDraft(DRAFT_NAME, idSchema.nullable(), null);

/** Turns the idempotency keys that version 1.0.0 stored among the drafts into unconfirmed writes. */
export function importDraftKeys(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistor }) => {
    const draftIds = getState().drafts.flatMap(({ key }) =>
      key.startsWith(`${DRAFT_NAME}/`) ? key.slice(DRAFT_NAME.length + 1) : [],
    );
    if (draftIds.length === 0) return;

    // The drafts are listed newest first. An older cart's order must not be linked to this one.
    const latestCartId = draftIds.find((draftId) => draftId.startsWith("cart:"));
    if (latestCartId === `cart:${selectCart(getState()).generation}`) dispatch(cartSent());

    for (const draftId of draftIds) {
      const idempotencyKey = keyDraft.select(getState(), draftId);
      const [kindName, id] = draftId.split(":");
      if (!idempotencyKey || !kindName || !id) continue;
      // The time is unknown, so a key that the server lacks counts as expired and raises no alert.
      const write = { kindName, id, idempotencyKey, sentAtMs: 0 };
      if (kindName !== "cart") dispatch(responseLost(write));
      else if (draftId === latestCartId) dispatch(responseLost({ ...write, id: CART_WRITE_ID }));
    }

    if (!(await persistor.flush())) return;
    for (const draftId of draftIds) dispatch(keyDraft.clear(draftId));
  };
}
