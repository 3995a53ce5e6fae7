/** A field of a request, with its JSON Schema. `path` is such as `body.lines.0.qty`. */
export interface InputField {
  path: string;
  schema;
  isRequired: boolean;
}

function listSchemaFields(schema, path: string, isRequired: boolean): InputField[] {
  // A nullable field lists its own type first.
  if (schema.anyOf)
    return listSchemaFields({ ...schema.anyOf[0], nullable: true }, path, isRequired);
  const children = schema.items ? { 0: schema.items } : (schema.properties ?? {});
  const requiredKeys = schema.items ? ["0"] : (schema.required ?? []);
  return [
    { path, schema, isRequired },
    ...Object.entries(children).flatMap(([key, child]) =>
      listSchemaFields(child, `${path}.${key}`, requiredKeys.includes(key)),
    ),
  ];
}

/** Lists the path parameters, query parameters and body fields of an OpenAPI operation. */
export function listInputFields({ parameters = [], requestBody }): InputField[] {
  const bodySchema = requestBody?.content["application/json"].schema;
  return [
    ...parameters
      .filter((parameter) => parameter.in !== "header")
      .map((parameter) => ({
        path: `${parameter.in}.${parameter.name}`,
        schema: parameter.schema,
        isRequired: parameter.required,
      })),
    ...(bodySchema ? listSchemaFields(bodySchema, "body", requestBody.required) : []),
  ];
}

export function getField(input, path: string) {
  return path.split(".").reduce((parent, key) => parent?.[key], input);
}

/** Returns a copy of `input` in which the field at `path` is `value`. */
export function replaceField(input, path: string, value) {
  const [key, ...childKeys] = path.split(".");
  const copy = Array.isArray(input) ? [...input] : { ...input };
  copy[key] = childKeys.length > 0 ? replaceField(copy[key], childKeys.join("."), value) : value;
  return copy;
}
