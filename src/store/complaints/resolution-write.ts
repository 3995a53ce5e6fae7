import { subscriberComplaintSchema, type SubscriberComplaint } from "@dawnstand/contract";
import { messagesApi } from "@/src/api/messages";
import type { OnlineWrite } from "../requests/online-write";
import type { RootState } from "../types";
import { updateCachedComplaints } from "./cached-complaints";

interface Resolution {
  id: string;
  seen_message_ids: string[];
}

/** Returns the ids of the subscriber's messages that the complaint's screen shows. */
export function selectSeenMessageIds(state: RootState, complaint: SubscriberComplaint): string[] {
  const thread = { thread_type: "subscriber_complaint", thread_id: complaint.id } as const;
  const pages = messagesApi.endpoints.getMessages.select(thread)(state).data?.pages ?? [];
  const messages = [complaint.last_message, ...pages.flatMap((page) => page.items)];
  return messages.flatMap((message) => (message?.author === "subscriber" ? message.id : []));
}

export const resolutionWrite: OnlineWrite<Resolution, SubscriberComplaint> = {
  name: "resolution",
  createRequest: ({ id, ...body }) => ({
    url: `/subscriber-complaints/${id}/resolve`,
    method: "POST",
    body,
  }),
  schema: subscriberComplaintSchema,
  // A refusal means that the thread has a message to show.
  getTags: (complaint) =>
    complaint ? ["SubscriberComplaint"] : ["SubscriberComplaint", "Message"],
  getRecordUrl: ({ id }) => `/subscriber-complaints/${id}`,
  applySaved: ({ record }) => updateCachedComplaints([record]),
  describeNotSaved: (t) => t("writes.notReceived.resolution"),
};
