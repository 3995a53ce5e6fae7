import { expect, test } from "vitest";
import { getTitleInitials } from "@/src/utils/ui/cover-fallback";

test.each([
  ["Morning Courier", "MC"],
  ["¡Hola!", "HO"],
  ["Livre d’or", "LD"],
  ["Łódź & Świat", "ŁŚ"],
  ["***", ""],
])("the initials of %s are '%s'", (title, expected) => {
  expect(getTitleInitials(title)).toBe(expected);
});
