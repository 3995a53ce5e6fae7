import DataLoader from "dataloader";
import type { EntityManager } from "typeorm";
import type { PreparedQuery } from "./prepare-query.ts";

/** Returns a function that runs `query` once for all the calls of one tick with equal parameters. */
export function shareQuery<Parameters, Row>(
  manager: EntityManager,
  query: PreparedQuery<Parameters, Row>,
): (parameters: Required<Parameters>) => Promise<readonly Row[]> {
  const loader = new DataLoader<Required<Parameters>, Row[], string>(
    (batch) => {
      // A later call must see the commits that these statements may miss.
      loader.clearAll();
      return Promise.all(batch.map((parameters) => query(manager, parameters)));
    },
    { cacheKeyFn: JSON.stringify },
  );
  return (parameters) => loader.load(parameters);
}
