export { isUniqueViolation } from "./database-errors.ts";
export { loadNewestFirst } from "./load-newest-first.ts";
export { prepareStatement } from "./prepared-statement.ts";
export { lockVendorRows } from "./vendor-lock.ts";
export { WriteTransactions } from "./write-transactions.ts";
