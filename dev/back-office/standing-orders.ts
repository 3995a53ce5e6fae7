import { addDays } from "@dawnstand/contract";
import type { BackOfficeContext } from "./context.ts";
import { runRecipe } from "./run-recipe.ts";

export async function answerStandingOrders(
  { client, vendorEmail }: BackOfficeContext,
  { decline, note }: { decline?: boolean; note?: string },
): Promise<string> {
  const answer = decline ? "declined" : "confirmed";
  const requests = await runRecipe<{ vendor: string; title: string }>(
    client,
    "List standing orders",
  );
  const decisions = requests
    .filter((request) => request.vendor === vendorEmail)
    .map((request) => ({ ...request, answer, note }));
  if (decisions.length === 0) throw new Error("The vendor has no waiting standing order");
  await runRecipe(client, "Confirm or decline standing orders", decisions);
  return `Standing orders ${answer}: ${decisions.map(({ title }) => title).join(", ")}`;
}

export async function allocateStandingOrders(
  { client, distributorName, today }: BackOfficeContext,
  { date = addDays(today, 1) }: { date?: string },
): Promise<string> {
  await runRecipe(client, "Allocate standing orders", [{ distributor: distributorName, date }]);
  return `Every vendor's standing orders for ${date} are allocated`;
}
