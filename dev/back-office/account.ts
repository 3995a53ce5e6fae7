import { randomUUID } from "node:crypto";
import type { BackOfficeContext } from "./context.ts";
import { runRecipe } from "./run-recipe.ts";

export async function postMovement(
  { client, vendorEmail, today }: BackOfficeContext,
  { concept, debit, credit }: { concept: string; debit: string; credit: string },
): Promise<string> {
  await runRecipe(client, "Post movements", [
    { vendor: vendorEmail, reference: randomUUID(), date: today, concept, debit, credit },
  ]);
  return `Posted "${concept}": debit ${debit}, credit ${credit}`;
}
