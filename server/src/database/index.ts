export { isUniqueViolation } from "./database-errors.ts";
export { loadNewestFirst } from "./load-newest-first.ts";
export { loadPage, loadRawPage, sortAscending, sortDescending } from "./load-page.ts";
export { prepareQuery } from "./prepare-query.ts";
export { prepareStatement } from "./prepared-statement.ts";
export { mapProductRow, PRODUCT_COLUMNS, type ProductRow } from "./product-rows.ts";
export { lockVendorRows } from "./vendor-lock.ts";
export { WriteTransactions } from "./write-transactions.ts";
