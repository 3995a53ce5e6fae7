import type { FieldErrors } from "@dawnstand/contract";
import { StandardSchemaValidationPipe } from "@nestjs/common";
import { RuleError } from "./errors.ts";

/** Validates each parameter that declares a schema, and keeps the first error code of a field. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({
    exceptionFactory: (issues) => {
      const errors: FieldErrors = {};
      for (const { path = [], message } of issues) {
        const keys = path.map((segment) => (typeof segment === "object" ? segment.key : segment));
        errors[keys.join(".") || "body"] ??= message;
      }
      return new RuleError("invalid_input", errors);
    },
  });
}
