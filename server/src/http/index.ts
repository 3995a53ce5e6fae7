export { clampToNow } from "./clamp-to-now.ts";
export {
  assertVersion,
  ConflictError,
  enforceRule,
  HttpError,
  NotFoundError,
  RuleError,
} from "./errors.ts";
export type { ChangeSummary } from "./identity.ts";
export { buildJsonPageColumns, type JsonPageRow, serializeJsonPage } from "./json-page.ts";
export {
  RespondsWith,
  RespondsWithCsv,
  RespondsWithJsonText,
  RespondsWithNoContent,
  RespondsWithPdf,
} from "./openapi.ts";
export { createPage, decodeCursor } from "./pagination.ts";
export { PolledRoute } from "./polled-route.ts";
export { createCsvResponse, createPdfResponse } from "./file-response.ts";
export { Scope, type VendorScope } from "./vendor-scope.ts";
