import fc from "fast-check";
import type { InputField } from "./input-fields.ts";

const RANDOM_TEXTS = fc.sample(fc.string({ unit: "binary" }), { seed: 20270108, numRuns: 2 });

/** PostgreSQL can store neither a NUL nor a lone surrogate. */
export const UNSTORABLE_TEXTS = ["a\u0000b", "a\ud800b"];
const EDGE_TEXTS = [
  "",
  " ",
  "%_\\",
  "<b>&'\"\r\n",
  "😀\u0301",
  "(*[",
  "9".repeat(16),
  ...RANDOM_TEXTS,
];
const NUMBERS = [0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308, 5e-324];

const SAMPLES_BY_TYPE = {
  string: ["", "text", "1"],
  number: [1.5],
  boolean: [true],
  array: [[], ["a", "b"]],
  object: [{}],
};

const VALUES_BY_FORMAT = {
  uuid: {
    invalid: ["text", "00000000-0000-0000-0000-00000000000\u0000"],
    edge: ["00000000-0000-0000-0000-000000000000"],
  },
  date: {
    invalid: ["0000-01-01", "9999-12-31", "2027-02-30", "infinity"],
    edge: ["1900-01-01", "2999-12-31"],
  },
  "date-time": {
    invalid: ["text", "0000-01-01T00:00:00Z", "2027-02-30T00:00:00Z"],
    edge: [
      "1900-01-01T00:00:00+23:59",
      "2999-12-31T23:59:59.999999999-23:59",
      `2027-01-01T00:00:00.${"1".repeat(200)}Z`,
    ],
  },
};

/** For a value whose schema is not published, such as a part of a cursor. */
export const SCALAR_VALUES = [
  null,
  true,
  "NaN",
  "9".repeat(19),
  ...NUMBERS,
  ...EDGE_TEXTS,
  ...Object.values(VALUES_BY_FORMAT).flatMap(({ invalid, edge }) => [...invalid, ...edge]),
];

/** A number without published bounds is one of a few choices, none of which is in `NUMBERS`. */
function listNumbers({ type, minimum, maximum }) {
  const boundaries = [minimum - 1, minimum, maximum, maximum + 1].filter(Number.isFinite);
  const numbers = [...new Set([...NUMBERS, ...boundaries])];
  const isValid = (number) =>
    number >= minimum && number <= maximum && (type === "number" || Number.isInteger(number));
  return {
    invalid: ["NaN", "9".repeat(19), ...numbers.filter((number) => !isValid(number))],
    edge: numbers.filter(isValid),
  };
}

function listTexts({ maxLength }, isInBody: boolean) {
  // A URL cannot carry a lone surrogate.
  const invalid = UNSTORABLE_TEXTS.filter((text) => isInBody || text.isWellFormed());
  if (maxLength) invalid.push("a".repeat(maxLength + 1));
  return { invalid, edge: [...EDGE_TEXTS, "a".repeat(maxLength ?? 5000)] };
}

function listArrays({ minItems, maxItems }, validItem) {
  const createArray = (length) => Array(length).fill(validItem);
  const values = { invalid: [], edge: [createArray(2), createArray(maxItems ?? 1000)] };
  values[minItems ? "invalid" : "edge"].push([]);
  if (maxItems) values.invalid.push(createArray(maxItems + 1));
  return values;
}

function listValuesOfOwnType(schema, validValue, isInBody: boolean) {
  if (schema.format in VALUES_BY_FORMAT) return VALUES_BY_FORMAT[schema.format];
  if (schema.enum) return { invalid: ["text", "a\u0000b"], edge: [] };
  if (schema.type === "integer" || schema.type === "number") return listNumbers(schema);
  if (schema.type === "string") return listTexts(schema, isInBody);
  if (schema.type === "array") return listArrays(schema, validValue?.[0]);
  return { invalid: ["text"], edge: [] };
}

function listValuesOfOtherTypes({ type }) {
  const ownType = type === "integer" ? "number" : type;
  return Object.entries(SAMPLES_BY_TYPE).flatMap(([sampleType, samples]) =>
    sampleType === ownType ? [] : samples,
  );
}

/**
 * Lists the `invalid` values of a field, which the server must refuse, and its `edge` values,
 * which are well formed but may break a business rule.
 */
export function listFieldValues({ path, schema, isRequired }: InputField, validValue) {
  const isInBody = path.startsWith("body");
  const values = structuredClone(listValuesOfOwnType(schema, validValue, isInBody));
  values[isRequired ? "invalid" : "edge"].push(undefined);
  if (isInBody) {
    values[schema.nullable ? "edge" : "invalid"].push(null);
    values.invalid.push(...listValuesOfOtherTypes(schema));
  } else {
    // A URL has only text, and repeated parameters.
    values.invalid.push(["a", "b"]);
  }
  return values;
}
