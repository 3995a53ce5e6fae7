import { describe, expect, test } from "vitest";
import { decodeMarker } from "../../server/src/changes/marker.ts";
import { createComplaintFixture, getItemIds } from "../support/scenarios.ts";
import { setUpTestServer } from "../support/test-server.ts";

const server = await setUpTestServer();
const { backOffice } = server;

describe("GET /subscriber-complaints?since=", () => {
  test("is empty for the plain list's marker", async () => {
    const { addComplaint, getChanges, getList } = await createComplaintFixture(server);
    await addComplaint();
    const { since } = await getList();

    expect(await getChanges(since)).toEqual({ items: [], next: null, since });
  });

  test("reports a new complaint once", async () => {
    const { addComplaint, getChanges, getList } = await createComplaintFixture(server);
    const { since } = await getList();
    const complaint = await addComplaint();

    const changes = await getChanges(since);

    expect(changes).toMatchObject({ items: [{ id: complaint.id }], counts: { new: 1 } });
    expect((await getChanges(changes.since)).items).toEqual([]);
  });

  test.each([
    ["a message", (complaint) => backOffice.addMessage(complaint, { author: "distributor" })],
    ["a state", ({ id }) => backOffice.update("subscriber_complaints", id, { state: "resolved" })],
  ])("reports only the complaint that was given %s", async (_change, changeComplaint) => {
    const { addComplaint, getChanges, getList } = await createComplaintFixture(server);
    const complaint = await addComplaint();
    await addComplaint();
    const { since } = await getList();

    await changeComplaint(complaint);

    expect(getItemIds(await getChanges(since))).toEqual([complaint.id]);
  });

  test("reports new counts after a deletion", async () => {
    const { addComplaint, getChanges, getList } = await createComplaintFixture(server);
    const complaint = await addComplaint();
    const { since } = await getList();

    await backOffice.query("DELETE FROM subscriber_complaints WHERE id = $1", [complaint.id]);

    expect((await getChanges(since)).counts).toEqual({ new: 0, answered: 0 });
  });

  test("is not paged", async () => {
    const { addComplaint, getChanges, getList } = await createComplaintFixture(server);
    const template = await addComplaint();
    const { since } = await getList();
    const rows = Array.from({ length: 250 }, () => ({ ...template, id: crypto.randomUUID() }));
    await backOffice.insertMany("subscriber_complaints", rows);

    const changes = await getChanges(since);

    expect(changes.items).toHaveLength(250);
    expect(changes.next).toBeNull();
  });

  test("omits another vendor's changes", async () => {
    const { addComplaint, getChanges } = await createComplaintFixture(server);
    const otherFixture = await createComplaintFixture(server);
    const complaint = await addComplaint();
    await otherFixture.addComplaint();

    expect(getItemIds(await getChanges("0"))).toEqual([complaint.id]);
  });

  test("refuses a malformed marker", async () => {
    const { client } = await createComplaintFixture(server);

    await server.expectRefusal(() => client.get("/subscriber-complaints?since=yesterday"), {
      errors: { since: "invalid_cursor" },
    });
  });
});

describe("after a restore from an older backup", () => {
  /** Returns a marker that was issued after the backup, whose changes the restore then removed. */
  async function rollBackChanges({ addComplaint, getList, vendor }) {
    const backupVersion = decodeMarker((await getList()).since).complaintVersion;
    const lostIds = [(await addComplaint()).id, (await addComplaint()).id];
    const { since } = await getList();
    await backOffice.query("DELETE FROM subscriber_complaints WHERE id = ANY($1)", [lostIds]);
    await backOffice.query("UPDATE complaint_counters SET version = $2 WHERE vendor_id = $1", [
      vendor.id,
      backupVersion,
    ]);
    return since;
  }

  test("a marker ahead of the counter yields the open complaints and a current marker", async () => {
    const fixture = await createComplaintFixture(server);
    const openComplaint = await fixture.addComplaint();
    await fixture.addComplaint({ state: "resolved" });

    const changes = await fixture.getChanges(await rollBackChanges(fixture));

    expect(getItemIds(changes)).toEqual([openComplaint.id]);
    expect(changes.since).toBe((await fixture.getList()).since);
  });

  test("a phone that was offline misses none of the later complaints", async () => {
    const fixture = await createComplaintFixture(server);
    const staleMarker = await rollBackChanges(fixture);
    for (let index = 0; index < 3; index++) await fixture.addComplaint();

    expect((await fixture.getChanges(staleMarker)).items).toHaveLength(3);
  });
});
