export { enforceRule, HttpError, NotFoundError, RuleError } from "./errors.ts";
export { RespondsWith, RespondsWithNoContent, RespondsWithPdf } from "./openapi.ts";
export { createPage, decodeCursor, encodeCursor } from "./pagination.ts";
export { Scope, type VendorScope } from "./vendor-scope.ts";
