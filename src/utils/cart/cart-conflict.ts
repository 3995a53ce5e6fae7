/** Why an addition cannot go into the active cart without a question. */
export type CartConflict = "otherPos" | "full" | "otherType" | "otherOrder" | "otherDraft";

export type CartChoice = "join" | "separate" | "cancel";

export type AskCartQuestion = (conflict: CartConflict) => Promise<CartChoice>;
