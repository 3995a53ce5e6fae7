import { expect, test } from "vitest";
import { z } from "zod";
import { sendRequest, setUpRouteHarness } from "./route-harness.ts";
import { SAMPLE_REQUESTS } from "./sample-requests.ts";

const { server, getOperation, createAccount } = await setUpRouteHarness();

const pdfSchema = z.instanceof(Buffer).refine((bytes) => bytes.toString().startsWith("%PDF-"));

/** The published schemas allow no extra property, so a leaked column fails too. */
function getBodySchema({ content }) {
  if (!content) return z.undefined();
  if (content["application/pdf"]) return pdfSchema;
  return z.fromJSONSchema(content["application/json"].schema, { defaultTarget: "openapi-3.0" });
}

test.each(SAMPLE_REQUESTS)("%s answers as the OpenAPI document says", async (route, buildInput) => {
  const account = await createAccount();

  const { status, body } = await sendRequest(
    account.client,
    route,
    await buildInput(account, server),
  );

  const documentedResponse = getOperation(route).responses[status];
  expect(documentedResponse, `status ${status}: ${body?.message}`).toBeDefined();
  expect(getBodySchema(documentedResponse).safeParse(body).error?.issues).toBeUndefined();
});
