import { describe, expect, test } from "vitest";
import { z } from "zod";
import { defineDraft } from "@/src/store/drafts";
import { sessionEnded } from "@/src/store/session/slice";
import { signOut } from "@/src/store/session/thunks";
import { selectStorageFailure } from "@/src/store/persistence/storage-status";
import { setUpPhoneOnRound } from "../../support/phone-on-round.ts";
import { setUpTestServer } from "../../support/test-server.ts";

const server = await setUpTestServer();

describe("a draft", () => {
  const noteDraft = defineDraft("note", z.string(), "");
  const selectNote = (state) => noteDraft.select(state, "first");

  async function setUpDraft() {
    const round = await setUpPhoneOnRound(server);
    round.phone.dispatch(noteDraft.set("On my way", "first"));
    await round.phone.flushStorage();
    return round;
  }

  test("survives a restart", async () => {
    const { phone } = await setUpDraft();
    await phone.restart();
    expect(phone.select(selectNote)).toBe("On my way");
  });

  test("survives an expired session", async () => {
    const { phone, vendor } = await setUpDraft();
    phone.dispatch(sessionEnded("session_expired"));
    await phone.signIn(vendor);
    expect(phone.select(selectNote)).toBe("On my way");
  });

  test("is hidden from the next vendor", async () => {
    const { phone } = await setUpDraft();
    phone.dispatch(sessionEnded("session_expired"));
    await phone.signIn(await server.backOffice.addVendor());
    expect(phone.select(selectNote)).toBe("");
  });

  test("is deleted by sign-out", async () => {
    const { phone, vendor } = await setUpDraft();
    phone.dispatch(signOut());
    await phone.signIn(vendor);
    expect(phone.select(selectNote)).toBe("");
  });

  test("of another shape reads as the initial value", async () => {
    const { phone } = await setUpDraft();
    const numericDraft = defineDraft("note", z.number(), 0);
    expect(phone.select((state) => numericDraft.select(state, "first"))).toBe(0);
  });

  test("that cannot be stored is reported and stays on screen", async () => {
    const { phone } = await setUpDraft();
    phone.storage.capacityBytes = 0;
    phone.dispatch(noteDraft.set((note) => `${note} now`, "first"));
    await phone.flushStorage();
    expect(phone.select(selectStorageFailure)).toBe("write");
    expect(phone.select(selectNote)).toBe("On my way now");
  });
});
