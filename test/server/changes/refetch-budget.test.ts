import { expect, test } from "vitest";
import { REFETCHES_PER_WINDOW } from "../../../server/src/changes/refetch-budget.ts";
import { sendInParallel } from "../../support/http-client.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

test("only the first polls that report a new edition may refetch at once", async () => {
  const { vendor, client } = await server.signInNewVendor();
  const { since } = (await client.get("/subscriber-complaints")).body;
  await server.backOffice.addProduct(vendor);

  const responses = await sendInParallel(2 * REFETCHES_PER_WINDOW, () =>
    client.get(`/subscriber-complaints?since=${since}`),
  );

  expect(responses.filter(({ body }) => body.may_refetch_now)).toHaveLength(REFETCHES_PER_WINDOW);
});
