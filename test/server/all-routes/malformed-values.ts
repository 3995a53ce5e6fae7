import fc from "fast-check";

const SEED = 20270108;
const RANDOM_VALUE_COUNT = 4;

const WRONG_TYPES = [undefined, null, "", true, [], ["a", "b"], {}, "text", 1.5];
const NUMBERS = [0, -1, 2 ** 31, 2 ** 53, 1e308, 5e-324, "1", "NaN", "9".repeat(19)];
const TEXTS = [
  " ",
  "a\u0000b",
  "a\ud800b",
  "%_\\",
  "<b>&'\"\r\n",
  "😀\u0301",
  "(*[",
  "9".repeat(16),
];

const VALUES_BY_FORMAT = {
  uuid: ["00000000-0000-0000-0000-000000000000", "00000000-0000-0000-0000-00000000000\u0000"],
  date: ["0000-01-01", "1900-01-01", "2999-12-31", "9999-12-31", "2027-02-30", "infinity"],
  "date-time": [
    "0000-01-01T00:00:00Z",
    "1900-01-01T00:00:00+23:59",
    "2999-12-31T23:59:59.999999999-23:59",
    "2027-02-30T00:00:00Z",
    `2027-01-01T00:00:00.${"1".repeat(200)}Z`,
  ],
};

/** For a value whose schema is not published, such as a part of a cursor. */
export const ALL_MALFORMED_VALUES = [
  ...WRONG_TYPES,
  ...NUMBERS,
  ...TEXTS,
  ...Object.values(VALUES_BY_FORMAT).flat(),
];

function listBoundaryValues(schema, validValue) {
  const { type, format, minimum = 0, maximum = 0, maxLength = 5000, maxItems = 1000 } = schema;
  if (format in VALUES_BY_FORMAT) return VALUES_BY_FORMAT[format];
  if (type === "integer" || type === "number") {
    return [...NUMBERS, minimum - 1, minimum, maximum, maximum + 1];
  }
  if (type === "string") return [...TEXTS, "a".repeat(maxLength), "a".repeat(maxLength + 1)];
  if (type === "array") {
    return [2, maxItems, maxItems + 1].map((length) => Array(length).fill(validValue?.[0]));
  }
  return [];
}

/** Lists values of the wrong type, values around the limits of `schema`, and seeded random ones. */
export function listMalformedValues(schema, validValue, fieldIndex: number) {
  const randomValues = fc.sample(fc.oneof(fc.string({ unit: "binary" }), fc.jsonValue()), {
    seed: SEED + fieldIndex,
    numRuns: RANDOM_VALUE_COUNT,
  });
  return [...WRONG_TYPES, ...listBoundaryValues(schema, validValue), ...randomValues];
}
