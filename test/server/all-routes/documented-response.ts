import { expect } from "vitest";
import { z } from "zod";

const bodySchemas = new WeakMap();
const pdfSchema = z.instanceof(Buffer).refine((bytes) => bytes.toString().startsWith("%PDF-"));

/** The published schemas allow no extra property, so a leaked column fails too. */
function createBodySchema({ content }) {
  if (!content) return z.undefined();
  if (content["application/pdf"]) return pdfSchema;
  if (content["text/csv"]) return z.instanceof(Buffer);
  return z.fromJSONSchema(content["application/json"].schema, { defaultTarget: "openapi-3.0" });
}

function getBodySchema(documentedResponse) {
  if (!bodySchemas.has(documentedResponse)) {
    bodySchemas.set(documentedResponse, createBodySchema(documentedResponse));
  }
  return bodySchemas.get(documentedResponse);
}

/** Asserts that `response` is a success that the OpenAPI `operation` documents, body included. */
export function expectDocumentedSuccess(operation, { status, body }, label = "") {
  const documentedResponse = operation.responses[status];
  expect(documentedResponse, `${label} status ${status}: ${body?.message}`).toBeDefined();
  expect(getBodySchema(documentedResponse).safeParse(body).error?.issues, label).toBeUndefined();
}
