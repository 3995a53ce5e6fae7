import { addDays } from "@dawnstand/contract";
import { queryFirstRow, type BackOfficeContext } from "./context.ts";
import { formatLocalTime } from "./local-time.ts";
import { runRecipe } from "./run-recipe.ts";

const HOUR_MS = 60 * 60 * 1000;

export async function publishReturnForm(
  { client, distributorName, timeZone, today }: BackOfficeContext,
  { hours }: { hours: string },
): Promise<string> {
  await runRecipe(client, "Publish return forms", [
    {
      distributor: distributorName,
      period_start: addDays(today, -7),
      period_end: addDays(today, -1),
      deadline: formatLocalTime(new Date(Date.now() + Number(hours) * HOUR_MS), timeZone),
    },
  ]);
  return `The return form of the last 7 days is open for ${hours} hours`;
}

async function findLatestReturnId({ client, vendorId }: BackOfficeContext, state: string) {
  const { id } = await queryFirstRow<{ id: string }>(
    client,
    "SELECT id FROM returns WHERE vendor_id = $1 AND state = $2 ORDER BY submitted_at DESC",
    [vendorId, state],
    `The vendor has no ${state} return`,
  );
  return id;
}

export async function checkReturn(context: BackOfficeContext): Promise<string> {
  const id = await findLatestReturnId(context, "submitted");
  const lines = await runRecipe<{ return_id: string }>(context.client, "List returns to count");
  const countedLines = lines.filter((line) => line.return_id === id);
  await runRecipe(context.client, "Check returns", countedLines);
  return `Return ${id} is checked`;
}

export async function creditReturn(context: BackOfficeContext): Promise<string> {
  const id = await findLatestReturnId(context, "checked");
  const uncredited = await runRecipe<{ return_id: string }>(context.client, "Credit returns");
  if (uncredited.some((row) => row.return_id === id)) {
    throw new Error(`Return ${id} has copies whose unit_cost is unknown`);
  }
  return `Return ${id} is credited, with every other checked return`;
}
