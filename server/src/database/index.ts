export { isUniqueViolation } from "./database-errors.ts";
export { prepareStatement } from "./prepared-statement.ts";
export { WriteTransactions } from "./write-transactions.ts";
