import type { BackOfficeContext } from "./context.ts";
import { formatLocalTime } from "./local-time.ts";
import { runRecipe } from "./run-recipe.ts";

export async function publishNews(
  { client, distributorName, timeZone }: BackOfficeContext,
  { topic, title, body }: { topic: string; title: string; body: string },
): Promise<string> {
  const localTime = formatLocalTime(new Date(), timeZone);
  await runRecipe(client, "Publish news", [
    { distributor: distributorName, published_at: localTime, topic, title, body },
  ]);
  return `Published ${topic} news: ${title}`;
}
