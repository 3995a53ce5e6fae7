import { screen } from "@testing-library/react-native";
import { addRouteScenario } from "../../support/scenarios.ts";
import {
  advanceTime,
  app,
  backOffice,
  getText,
  getTexts,
  network,
  phone,
  press,
  runPoll,
  scrollTo,
  typeText,
} from "../support/harness";
import { loseResponse } from "./steps/writes";

let complaint;

async function openThread(messageCount = 0) {
  const { vendor, product, subscribers } = await addRouteScenario(backOffice, { stopCount: 1 });
  complaint = await backOffice.addSubscriberComplaint(subscribers[0], product);
  for (let number = 1; number <= messageCount; number++) {
    await backOffice.addMessage(complaint, { body: `Message ${number}.` });
  }
  await app.signIn(vendor, `/complaint/${complaint.id}`);
}

const getInput = () => screen.getByLabelText("Write a reply");
const getSendButton = () => screen.getByLabelText("Send reply");
const readMessages = () =>
  backOffice.query("SELECT body FROM messages WHERE thread_id = $1", [complaint.id]);
const readState = async () =>
  (
    await backOffice.query("SELECT state FROM subscriber_complaints WHERE id = $1", [complaint.id])
  )[0].state;

test("a quick reply is sent with two taps", async () => {
  await openThread();

  await press(screen.getByRole("button", { name: "On my way with a copy" }));
  await press(getSendButton());

  expect(getInput()).toHaveDisplayValue("");
  expect(await readMessages()).toEqual([{ body: "I am on my way with a copy." }]);
});

test("markup and line breaks are shown as typed", async () => {
  const body = `<b>&'"\nSecond line`;
  await openThread();

  await typeText(getInput(), body);
  await press(getSendButton());

  expect(getText("message-bubble")).toContain(body);
});

test("a reply over 4,000 characters names the limit", async () => {
  await openThread();

  await typeText(getInput(), "a".repeat(4001));

  expect(screen.getByText("At most 4,000 characters")).toBeOnTheScreen();
  expect(getSendButton()).toBeDisabled();
});

test("offline, Send is disabled with a reason and the text is kept", async () => {
  await openThread();
  await typeText(getInput(), "On my way");

  await network.enableAirplaneMode();
  expect(getSendButton()).toBeDisabled();
  expect(screen.getByText(/Replies need a connection/)).toBeOnTheScreen();
  await network.restore();

  expect(getSendButton()).toBeEnabled();
  expect(getInput()).toHaveDisplayValue("On my way");
});

test("a quick reply whose response was lost is sent again as a second message", async () => {
  async function sendQuickReply() {
    await press(screen.getByRole("button", { name: "On my way with a copy" }));
    await press(getSendButton());
  }
  await openThread();
  await loseResponse("/messages", sendQuickReply);
  await network.restore();
  expect(screen.queryByTestId("save-failure")).not.toBeOnTheScreen();

  await sendQuickReply();

  expect(await readMessages()).toHaveLength(2);
});

test("a retry after a lost response sends the reply once", async () => {
  await openThread();
  await typeText(getInput(), "On my way");
  await loseResponse("/messages", () => press(getSendButton()));
  network.holdRequests("/idempotency-keys");

  await press("save-failure-action");
  await network.restore();

  expect(getInput()).toHaveDisplayValue("");
  expect(await readMessages()).toEqual([{ body: "On my way" }]);
});

test("a reopened complaint is resolved again after a lost response", async () => {
  await openThread(1);
  await loseResponse(`/subscriber-complaints/${complaint.id}`, () => press("complaint-resolve"));
  await backOffice.addMessage(complaint, { body: "Still nothing." });
  await network.restore();
  await runPoll();
  expect(getText("complaint-state")).toBe("New");

  await press("complaint-resolve");

  expect(await readState()).toBe("resolved");
});

test("Resolve leaves a complaint new whose latest message was not on screen", async () => {
  await openThread(1);
  await backOffice.addMessage(complaint, { body: "Still nothing." });

  await press("complaint-resolve");

  expect(await readState()).toBe("new");
  expect(getText("save-failure")).toContain("The subscriber has just written");
  expect(getTexts("message-bubble").at(-1)).toContain("Still nothing.");
});

test("an unanswered reply times out after 15 s and keeps its text", async () => {
  await openThread();
  await typeText(getInput(), "On my way");
  network.holdRequests("/messages");
  await press(getSendButton());

  await advanceTime(14_000);
  expect(screen.queryByTestId("save-failure")).not.toBeOnTheScreen();
  await advanceTime(1000);

  expect(screen.getByTestId("save-failure")).toBeOnTheScreen();
  expect(getInput()).toHaveDisplayValue("On my way");
});

test("the summary is hidden while the keyboard is open", async () => {
  await openThread();

  await phone.openKeyboard();
  expect(screen.queryByTestId("complaint-evidence")).not.toBeOnTheScreen();

  await phone.closeKeyboard();
  expect(screen.getByTestId("complaint-evidence")).toBeOnTheScreen();
});

test("earlier messages load on request", async () => {
  await openThread(52);

  await press("message-earlier");

  expect(screen.queryByTestId("message-earlier")).not.toBeOnTheScreen();
  await scrollTo("message-list", 0);
  expect(getTexts("message-bubble")[0]).toContain("Message 1.");
});
