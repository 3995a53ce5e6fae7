export { NewerThan, OlderThan, type SqlInterval } from "./age-operators.ts";
export { awaitPipeline } from "./await-pipeline.ts";
export { isUniqueViolation } from "./database-errors.ts";
export { deleteBatch } from "./delete-batch.ts";
export { createLikePattern } from "./create-like-pattern.ts";
export { formatInstant, prepareJsonQuery, selectJsonArray, selectRecord } from "./json-sql.ts";
export { loadPage, sortAscending, sortDescending } from "./load-page.ts";
export { mapMovementRow } from "./movement-rows.ts";
export { prepareQuery } from "./prepare-query.ts";
export {
  mapProductRow,
  PRODUCT_COLUMNS,
  PRODUCT_JSON_COLUMNS,
  PRODUCT_RECORD,
  type ProductRow,
} from "./product-rows.ts";
export { shareQuery } from "./share-query.ts";
export { SUBSCRIBER_JSON } from "./subscriber-json.ts";
export { type FigureFilter, lockVendorRows } from "./vendor-lock.ts";
export { WriteTransactions } from "./write-transactions.ts";
