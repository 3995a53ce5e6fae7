import type { EntityManager } from "typeorm";
import { prepareQuery } from "../database/index.ts";

/** The lock makes a concurrent erasure either commit first or see what this transaction writes. */
const lockSubscriber = prepareQuery<{ id: string }, { is_erased: boolean }>(
  "SELECT is_erased(subscribers) FROM subscribers WHERE id = :id FOR SHARE",
);

export async function isSubscriberErased(manager: EntityManager, id: string): Promise<boolean> {
  const [subscriber] = await lockSubscriber(manager, { id });
  return subscriber?.is_erased === true;
}
