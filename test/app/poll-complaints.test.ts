import { expect, test } from "vitest";
import { selectComplaintList, subscriberComplaintsApi } from "@/src/api/subscriber-complaints";
import { selectPollCursor, selectLatestArrivals } from "@/src/store/complaints/live-complaints";
import { pollChanges } from "@/src/store/live/poll-changes";
import { sessionEnded } from "@/src/store/session/slice";
import { createComplaintFixture } from "../support/scenarios.ts";
import { launchPhone } from "../support/test-phone.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();

/** The list is cached without a subscriber, so only a poll can change it. */
async function setUpPolledPhone() {
  const fixture = await createComplaintFixture(server);
  const existingComplaint = await fixture.addComplaint();
  const phone = await launchPhone(server);
  await phone.signIn(fixture.vendor);
  await phone.dispatch(pollChanges());
  await phone.fetchQuery(subscriberComplaintsApi.endpoints.getSubscriberComplaints, undefined);
  await phone.flushStorage();
  const getCachedPage = () => phone.select(selectComplaintList).data.pages[0];
  return { ...fixture, existingComplaint, phone, getCachedPage };
}

test("a session's first poll announces no existing complaint", async () => {
  const { phone } = await setUpPolledPhone();

  expect(phone.select(selectLatestArrivals)).toEqual([]);
});

test("an idle poll changes neither the cache nor the marker", async () => {
  const { phone } = await setUpPolledPhone();
  const stateBefore = phone.store.getState();

  await phone.dispatch(pollChanges());

  expect(phone.store.getState().api.queries).toBe(stateBefore.api.queries);
  expect(phone.store.getState().liveComplaints).toBe(stateBefore.liveComplaints);
});

test("a poll writes a new complaint and the counts into the cached list", async () => {
  const { phone, addComplaint, existingComplaint, getCachedPage } = await setUpPolledPhone();
  const complaint = await addComplaint();

  await phone.dispatch(pollChanges());

  expect(getCachedPage()).toMatchObject({
    items: [{ id: complaint.id }, { id: existingComplaint.id }],
    counts: { new: 2, answered: 0 },
  });
});

test("a reply from another phone changes the state and is not an arrival", async () => {
  const { phone, sendReply, existingComplaint, getCachedPage } = await setUpPolledPhone();
  await sendReply(existingComplaint);

  await phone.dispatch(pollChanges());

  expect(getCachedPage().items).toMatchObject([{ state: "answered" }]);
  expect(phone.select(selectLatestArrivals)).toEqual([]);
});

test("a complaint filed while the app was closed arrives with the next poll", async () => {
  const { phone, addComplaint } = await setUpPolledPhone();
  const complaint = await addComplaint();
  await phone.restart();

  await phone.dispatch(pollChanges());

  expect(phone.select(selectLatestArrivals)).toMatchObject([{ id: complaint.id }]);
});

test("a restart does not announce an arrival again", async () => {
  const { phone, addComplaint } = await setUpPolledPhone();
  await addComplaint();
  await phone.dispatch(pollChanges());
  await phone.flushStorage();

  await phone.restart();
  await phone.dispatch(pollChanges());

  expect(phone.select(selectLatestArrivals)).toEqual([]);
});

test("a failed poll loses no change", async () => {
  const { phone, addComplaint } = await setUpPolledPhone();
  const complaint = await addComplaint();
  phone.disconnect();
  await phone.dispatch(pollChanges());
  phone.reconnect();

  await phone.dispatch(pollChanges());

  expect(phone.select(selectLatestArrivals)).toMatchObject([{ id: complaint.id }]);
});

test("a response that arrives after the session ended is discarded", async () => {
  const { phone, addComplaint } = await setUpPolledPhone();
  await addComplaint();

  const poll = phone.dispatch(pollChanges());
  phone.dispatch(sessionEnded(null));
  await poll;

  expect(phone.select(selectPollCursor).since).toBeNull();
});

test.each([
  ["distributor", 0],
  ["subscriber", 1],
])("a message of the %s on a new complaint makes %i arrivals", async (author, arrivalCount) => {
  const { phone, existingComplaint } = await setUpPolledPhone();
  await server.backOffice.addMessage(existingComplaint, { author });

  await phone.dispatch(pollChanges());

  expect(phone.select(selectLatestArrivals)).toHaveLength(arrivalCount);
});
