import { expect, test } from "./support/fixtures.ts";
import { addRouteScenario } from "../support/scenarios.ts";

async function openThread({ page, app, backOffice }, messageCount = 0) {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
  const complaint = await backOffice.addSubscriberComplaint(subscribers[0], product);
  for (let number = 1; number <= messageCount; number++) {
    await backOffice.addMessage(complaint, { body: `Message ${number}.` });
  }
  await app.signIn(vendor, `/complaint/${complaint.id}`);
  await expect(page.getByTestId("complaint-evidence")).toBeVisible();
  return {
    complaint,
    input: page.getByRole("textbox", { name: "Write a reply" }),
    sendButton: page.getByRole("button", { name: "Send reply" }),
    readMessages: () =>
      backOffice.query("SELECT body FROM messages WHERE thread_id = $1", [complaint.id]),
  };
}

test("a quick reply is sent with two taps", async ({ page, app, backOffice }) => {
  const { input, sendButton, readMessages } = await openThread({ page, app, backOffice });

  await page.getByRole("button", { name: "On my way with a copy" }).tap();
  await sendButton.tap();

  await expect(input).toHaveValue("");
  expect(await readMessages()).toEqual([{ body: "I am on my way with a copy." }]);
});

test("markup and line breaks are shown as typed", async ({ page, app, backOffice }) => {
  const { input, sendButton } = await openThread({ page, app, backOffice });
  const body = `<b>&'"\nSecond line`;

  await input.fill(body);
  await sendButton.tap();

  expect(await page.getByTestId("message-bubble").innerText()).toContain(body);
});

test("a reply over 4,000 characters names the limit", async ({ page, app, backOffice }) => {
  const { input, sendButton } = await openThread({ page, app, backOffice });

  await input.fill("a".repeat(4001));

  await expect(page.getByText("At most 4,000 characters")).toBeVisible();
  await expect(sendButton).toBeDisabled();
});

test("offline, Send is disabled with a reason and the text is kept", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { input, sendButton } = await openThread({ page, app, backOffice });
  await input.fill("On my way");

  await network.enableAirplaneMode();
  await expect(sendButton).toBeDisabled();
  await expect(page.getByText("Replies need a connection")).toBeVisible();
  await network.restore();

  await expect(sendButton).toBeEnabled();
  await expect(input).toHaveValue("On my way");
});

test("a retry after a lost response sends the reply once", async ({
  page,
  app,
  backOffice,
  network,
}) => {
  const { input, sendButton, readMessages } = await openThread({ page, app, backOffice });
  await input.fill("On my way");
  await network.dropResponses("/messages");
  await sendButton.tap();
  await expect(page.getByTestId("save-failure")).toBeVisible();
  await network.restore();

  await page.getByTestId("save-failure-action").tap();

  await expect(input).toHaveValue("");
  expect(await readMessages()).toEqual([{ body: "On my way" }]);
});

test("a long thread keeps its newest message in view", async ({ page, app, backOffice }) => {
  const { complaint } = await openThread({ page, app, backOffice }, 60);
  await expect(page.getByText("Message 59.")).toBeInViewport();
  await expect(page.getByText("Message 60.")).toBeInViewport();

  await backOffice.addMessage(complaint, { body: "Are you there?" });

  await expect(page.getByText("Are you there?")).toBeInViewport();
});

test("earlier messages load on request", async ({ page, app, backOffice }) => {
  await openThread({ page, app, backOffice }, 52);

  await page.getByRole("button", { name: "Show earlier messages" }).click();

  await expect(page.getByTestId("message-earlier")).toBeHidden();
  await page.getByTestId("message-list").hover();
  // The thread's opening scroll to its end can still be running.
  await expect(async () => {
    await page.mouse.wheel(0, -10_000);
    await expect(page.getByText("Message 1.")).toBeInViewport({ timeout: 1000 });
  }).toPass();
});
