import fc from "fast-check";

export const zeroOrOne = fc.constantFrom(0, 1);
/** Skewed, so that writes and faults often meet on the same row and phone. */
export const mostlyZero = fc.constantFrom(0, 0, 0, 1);

/** `fields` holds arbitraries. `run` gets the `GatedPhone` and their generated values. */
export function defineCommand(type, weight, fields, run) {
  const arbitrary = fc.record({ type: fc.constant(type), phoneIndex: mostlyZero, ...fields });
  return { type, weight, arbitrary, run };
}
