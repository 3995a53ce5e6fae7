import { messageSchema, type Message, type MessageInput } from "@dawnstand/contract";
import { appendCachedMessage, getThreadTags } from "@/src/api/messages";
import type { OnlineWrite } from "../requests/online-write";
import { removeSentText } from "./reply-draft";

/** Its id is the thread's. */
export const replyWrite: OnlineWrite<MessageInput, Message> = {
  name: "reply",
  createRequest: (body) => ({ url: "/messages", method: "POST", body }),
  schema: messageSchema,
  getTags: (message) => (message ? getThreadTags(message) : []),
  applySaved:
    ({ record: message }) =>
    (dispatch) => {
      const { thread_type, thread_id } = message;
      dispatch(appendCachedMessage({ thread_type, thread_id }, message));
      dispatch(removeSentText(thread_id, message.body));
    },
  describeNotSaved: (t) => t("writes.notReceived.reply"),
};
