import { test } from "vitest";
import { expectDocumentedSuccess } from "./documented-response.ts";
import { sendRequest, setUpRouteHarness } from "./route-harness.ts";
import { SAMPLE_REQUESTS } from "./sample-requests.ts";

const { server, getOperation, createAccount } = await setUpRouteHarness();

test.each(SAMPLE_REQUESTS)("%s answers as the OpenAPI document says", async (route, buildInput) => {
  const account = await createAccount();

  const response = await sendRequest(account.client, route, await buildInput(account, server));

  expectDocumentedSuccess(getOperation(route), response);
});
