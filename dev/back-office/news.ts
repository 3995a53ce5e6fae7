import { insertRows } from "../postgres.ts";
import type { BackOfficeContext } from "./context.ts";

export async function publishNews(
  { client, distributorId }: BackOfficeContext,
  { topic, title, body }: { topic: string; title: string; body: string },
): Promise<string> {
  await insertRows(client, "news", [{ distributor_id: distributorId, topic, title, body }]);
  return `Published ${topic} news: ${title}`;
}
