import { LIMITS, type ErrorCode } from "@dawnstand/contract";
import { RuleError } from "./errors.ts";

const MAX_DEPTH = 32;
const MAX_FIELDS_PER_OBJECT = 200;

/** Returns the index of the quote that closes the string at `startIndex`, or one past the text. */
function findStringEnd(json: string, startIndex: number): number {
  let index = startIndex + 1;
  while (index < json.length && json[index] !== '"') index += json[index] === "\\" ? 2 : 1;
  return index;
}

function createBodyError(code: ErrorCode): RuleError {
  return new RuleError("invalid_input", { body: code });
}

/**
 * Returns a 422 for JSON text with more structure than any request needs, or null. It stops at the
 * first excess, whereas `JSON.parse` would allocate all of it. An empty array counts as one item.
 */
export function checkJsonBounds(json: string): RuleError | null {
  const openContainers: { isArray: boolean; fieldCount: number }[] = [];
  let itemCount = 0;
  for (let index = 0; index < json.length; index += 1) {
    const character = json[index];
    const opensContainer = character === "[" || character === "{";
    if (character === '"') index = findStringEnd(json, index);
    if (character === "]" || character === "}") openContainers.pop();
    if (opensContainer) openContainers.push({ isArray: character === "[", fieldCount: 0 });
    if (!opensContainer && character !== ",") continue;

    const container = openContainers.at(-1);
    if (!container || openContainers.length > MAX_DEPTH) return createBodyError("invalid_value");
    if (container.isArray) itemCount += 1;
    else container.fieldCount += 1;
    if (itemCount > LIMITS.itemsPerRequest) return createBodyError("max_8000_items");
    if (container.fieldCount > MAX_FIELDS_PER_OBJECT) return createBodyError("invalid_value");
  }
  return null;
}
