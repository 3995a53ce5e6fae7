import type { Message, MessageInput, MessageQuery, Page, ThreadKey } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Not } from "typeorm";
import { MessageEntity } from "../database/entities/message.entity.ts";
import { OrderComplaintEntity } from "../database/entities/order-complaint.entity.ts";
import { ReturnEntity } from "../database/entities/return.entity.ts";
import { SubscriberComplaintEntity } from "../database/entities/subscriber-complaint.entity.ts";
import { loadPage, sortAscending, sortDescending, WriteTransactions } from "../database/index.ts";
import { enforceRule, NotFoundError, type VendorScope } from "../http/index.ts";

const THREAD_ENTITIES = {
  order_complaint: OrderComplaintEntity,
  subscriber_complaint: SubscriberComplaintEntity,
  return: ReturnEntity,
};

type ThreadOwner = { id: string; vendor_id: string; state: string };

async function assertOwnThread(manager: EntityManager, scope: VendorScope, thread: ThreadKey) {
  // A draft return can be deleted, so it has no thread.
  const where = { id: thread.thread_id, vendor_id: scope.vendorId, state: Not("draft") };
  const isOwn = await manager.existsBy<ThreadOwner>(THREAD_ENTITIES[thread.thread_type], where);
  if (!isOwn) throw new NotFoundError();
}

function mapMessage(message: MessageEntity): Message {
  return {
    id: message.id,
    thread_type: message.thread_type,
    thread_id: message.thread_id,
    author: message.author,
    body: message.body,
    sent_at: message.sent_at.toISOString(),
  };
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  async listMessages(scope: VendorScope, query: MessageQuery): Promise<Page<Message>> {
    await assertOwnThread(this.manager, scope, query);
    const messages = this.manager
      .createQueryBuilder(MessageEntity, "message")
      .where({ thread_type: query.thread_type, thread_id: query.thread_id });
    const sortBy = query.sort === "oldest_first" ? sortAscending : sortDescending;
    const order = [sortBy("message.sent_at", "timestamptz"), sortBy("message.seq", "bigint")];
    return loadPage(messages, order, query, mapMessage);
  }

  createMessage(scope: VendorScope, input: MessageInput): Promise<Message> {
    return this.writes.run(scope, async (manager) => {
      await assertOwnThread(manager, scope, input);
      const { thread_type, thread_id, body } = input;
      const message = manager.create(MessageEntity, {
        thread_type,
        thread_id,
        author: "vendor",
        body,
      });
      // The database stamps sent_at, as it does for the back office, so one clock orders a thread.
      // A trigger moves a new subscriber complaint to answered.
      await manager.insert(MessageEntity, message);
      // A row that `skip_erased_message` skipped has no id.
      enforceRule(message.id ? null : "subscriber_erased");
      return mapMessage(message);
    });
  }
}
