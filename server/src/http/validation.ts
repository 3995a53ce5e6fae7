import type { FieldErrors } from "@dawnstand/contract";
import { StandardSchemaValidationPipe, type ArgumentMetadata } from "@nestjs/common";
import { findCostlyArrayIssues } from "./array-issues.ts";
import { RuleError } from "./errors.ts";

class BoundedValidationPipe extends StandardSchemaValidationPipe {
  override async transform<Value>(value: Value, metadata: ArgumentMetadata): Promise<Value> {
    const issues = metadata.schema && findCostlyArrayIssues(metadata.schema, value);
    if (issues) throw this.exceptionFactory(issues);
    return super.transform(value, metadata);
  }
}

/** Validates each parameter that declares a schema, and keeps the first error code of a field. */
export function createValidationPipe(): StandardSchemaValidationPipe {
  return new BoundedValidationPipe({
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
