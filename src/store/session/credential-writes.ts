import { noContentSchema } from "@/src/api/http-client";
import type { OnlineWrite } from "../requests/online-write";

export const passkeyDeletionWrite: OnlineWrite<string, null> = {
  name: "passkey-deletion",
  createRequest: (id) => ({ url: `/passkeys/${id}`, method: "DELETE" }),
  schema: noContentSchema,
  getTags: () => ["Passkey"],
  describeSaved: (t) => t("settings.passkeys.removed"),
  describeNotSaved: (t) => t("writes.notReceived.passkey"),
};

export const sessionDeletionWrite: OnlineWrite<string, null> = {
  name: "session-deletion",
  createRequest: (id) => ({ url: `/sessions/${id}`, method: "DELETE" }),
  schema: noContentSchema,
  getTags: () => ["Session"],
  describeSaved: (t) => t("settings.phones.signedOut"),
  describeNotSaved: (t) => t("writes.notReceived.session"),
};

export const lostPhoneWrite: OnlineWrite<string, null> = {
  name: "lost-phone",
  createRequest: (id) => ({ url: `/sessions/${id}/lost`, method: "POST" }),
  schema: noContentSchema,
  getTags: () => ["Session", "Passkey"],
  describeSaved: (t) => t("settings.phones.lost.done"),
  describeNotSaved: (t) => t("writes.notReceived.session"),
};
