import { idSchema } from "@dawnstand/contract";
import { DataSource, type EntityManager } from "typeorm";
import { createDataSourceOptions } from "../database/data-source-options.ts";
import { DistributorEntity } from "../database/entities/distributor.entity.ts";
import type { DateOrder } from "./parse-date.ts";
import { parseRows } from "./parse-rows.ts";
import type { ImportCounts } from "./plan-changes.ts";
import { readTable } from "./read-table.ts";
import { type ProgressListener, storeRows } from "./store-rows.ts";

export interface ImportOptions {
  /** The distributor's id. */
  distributor: string;
  encoding: string;
  dateOrder?: DateOrder;
}

async function loadDistributor(manager: EntityManager, id: string): Promise<DistributorEntity> {
  const distributor =
    idSchema.safeParse(id).success && (await manager.findOneBy(DistributorEntity, { id }));
  if (!distributor) throw new Error(`--distributor "${id}" is not the id of any distributor.`);
  return distributor;
}

/** Loads every row of the file at `filePath` in one transaction, or throws and loads none. */
export async function importCatalog(
  databaseUrl: string,
  filePath: string,
  options: ImportOptions,
  onProgress: ProgressListener,
): Promise<ImportCounts> {
  const table = await readTable(filePath, options.encoding);
  onProgress(`Rows read: ${table.records.length}`);
  if (table.ignoredHeadings.length > 0) {
    onProgress(`Columns ignored: ${table.ignoredHeadings.join(", ")}`);
  }

  const dataSource = await new DataSource(await createDataSourceOptions(databaseUrl)).initialize();
  try {
    const { id, currency } = await loadDistributor(dataSource.manager, options.distributor);
    const rows = parseRows(table, { currency, dateOrder: options.dateOrder });
    return await dataSource.transaction((manager) => storeRows(manager, id, rows, onProgress));
  } finally {
    await dataSource.destroy();
  }
}
