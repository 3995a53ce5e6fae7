import {
  instantSchema,
  type Message,
  type MessageInput,
  type MessageQuery,
  type Page,
  type ThreadKey,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { z } from "zod";
import { MessageEntity } from "../database/entities/message.entity.ts";
import { prepareStatement, WriteTransactions } from "../database/index.ts";
import { createPage, decodeCursor, NotFoundError, type VendorScope } from "../http/index.ts";
import { mapMessageRow, type MessageRow } from "./message-rows.ts";

const sortKeySchema = z.tuple([instantSchema, z.int()]);

const SORT_SQL = {
  oldest_first: { direction: "ASC", cursorOperator: ">" },
  newest_first: { direction: "DESC", cursorOperator: "<" },
} as const;

const selectThreadByType = {
  order_complaint: prepareStatement(
    "SELECT FROM order_complaints WHERE id = $1 AND vendor_id = $2",
  ),
  subscriber_complaint: prepareStatement(
    "SELECT FROM subscriber_complaints WHERE id = $1 AND vendor_id = $2",
  ),
};

async function assertOwnThread(manager: EntityManager, scope: VendorScope, thread: ThreadKey) {
  const selectThread = selectThreadByType[thread.thread_type];
  const rows = await selectThread(manager, [thread.thread_id, scope.vendorId]);
  if (rows.length === 0) throw new NotFoundError();
}

@Injectable()
export class MessagesService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  async listMessages(scope: VendorScope, query: MessageQuery): Promise<Page<Message>> {
    const { after, limit, sort, ...thread } = query;
    const { direction, cursorOperator } = SORT_SQL[sort];
    await assertOwnThread(this.manager, scope, thread);

    const builder = this.manager.createQueryBuilder(MessageEntity, "message").where(thread);
    const sortKey = decodeCursor(after, sortKeySchema);
    if (sortKey) {
      const [sentAt, seq] = sortKey;
      builder.andWhere(`(sent_at, seq) ${cursorOperator} (:sentAt, :seq)`, {
        sentAt: new Date(sentAt),
        seq,
      });
    }
    const rows = await builder
      .orderBy({ sent_at: direction, seq: direction })
      .limit(limit + 1)
      .getMany();
    return createPage(rows, limit, (row) => [row.sent_at, Number(row.seq)], mapMessageRow);
  }

  createMessage(scope: VendorScope, input: MessageInput): Promise<Message> {
    return this.writes.run(scope, async (manager) => {
      await assertOwnThread(manager, scope, input);
      // The database stamps sent_at, as it does for the back office, so one clock orders a thread.
      // A trigger moves a new subscriber complaint to answered.
      const [row] = await manager.query<[MessageRow]>(
        `INSERT INTO messages (thread_type, thread_id, author, body)
         VALUES ($1, $2, 'vendor', $3) RETURNING *`,
        [input.thread_type, input.thread_id, input.body],
      );
      return mapMessageRow(row);
    });
  }
}
