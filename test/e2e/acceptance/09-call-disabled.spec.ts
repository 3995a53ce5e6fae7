import { expect, test } from "../support/fixtures.ts";
import { addRouteScenario } from "../../support/scenarios.ts";

test("Acceptance check 9: Call is disabled for a subscriber with no phone number", async ({
  page,
  app,
  backOffice,
}) => {
  const { vendor, product } = await addRouteScenario(backOffice);
  const subscriber = await backOffice.addSubscriber(vendor, { phone: null });
  await backOffice.addSubscriberComplaint(subscriber, product);
  await app.signIn(vendor, "/subscribers?section=complaints");

  await page.getByTestId("complaint-row").tap();

  await expect(page.getByRole("button", { name: "Call", exact: true })).toBeDisabled();
  await expect(page.getByText("No phone number")).toBeVisible();
});
