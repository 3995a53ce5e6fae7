import {
  type CalendarDate,
  getToday,
  type SubscriberComplaint,
  type SubscriberComplaintPage,
  type SubscriberComplaintQuery,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Not } from "typeorm";
import { ChangesService } from "../changes/changes.service.ts";
import { ComplaintVersionEntity } from "../database/entities/complaint-version.entity.ts";
import { MessageEntity } from "../database/entities/message.entity.ts";
import { SubscriberComplaintEntity } from "../database/entities/subscriber-complaint.entity.ts";
import { loadPage, mapProductRow, WriteTransactions } from "../database/index.ts";
import { RuleError, type VendorScope } from "../http/index.ts";
import { MessagesService } from "../messages/messages.service.ts";
import {
  countOpenComplaints,
  createComplaintQuery,
  IS_OPEN,
  LIST_ORDER,
  type LoadedComplaint,
} from "./complaint-queries.ts";

async function assertMessagesSeen(manager: EntityManager, complaintId: string, seenIds: string[]) {
  // By insertion order, since the back office can backdate `sent_at`.
  const latest = await manager.findOne(MessageEntity, {
    where: { thread_type: "subscriber_complaint", thread_id: complaintId, author: "subscriber" },
    order: { seq: "DESC" },
  });
  if (latest && !seenIds.includes(latest.id)) throw new RuleError("unseen_message");
}

@Injectable()
export class SubscriberComplaintsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
    private readonly messages: MessagesService,
    private readonly changes: ChangesService,
  ) {}

  /**
   * Lists new, then answered, then resolved complaints, each newest first. With `query.since` it is
   * the poll, and lists only the changed ones.
   */
  async listComplaints(
    scope: VendorScope,
    query: SubscriberComplaintQuery,
  ): Promise<SubscriberComplaintPage> {
    const { report, previousComplaintVersion } = await this.changes.reportChanges(scope, query);
    if (previousComplaintVersion === scope.changes.complaintVersion) {
      return { items: [], next: null, ...report };
    }
    const today = getToday(scope);
    const mapItem = (complaint: LoadedComplaint) => this.mapComplaint(complaint, today);
    const page =
      previousComplaintVersion === undefined
        ? await loadPage(createComplaintQuery(this.manager, scope), LIST_ORDER, query, mapItem)
        : {
            items: (await this.loadChanged(scope, previousComplaintVersion)).map(mapItem),
            next: null,
          };
    return { ...page, ...report, counts: await countOpenComplaints(this.manager, scope) };
  }

  getComplaint(scope: VendorScope, id: string): Promise<SubscriberComplaint> {
    return this.loadComplaint(this.manager, scope, id);
  }

  resolveComplaint(
    scope: VendorScope,
    id: string,
    seenMessageIds: string[] | undefined,
  ): Promise<SubscriberComplaint> {
    return this.writes.run(scope, async (manager) => {
      const { affected } = await manager.update(
        SubscriberComplaintEntity,
        { id, vendor_id: scope.vendorId, state: Not("resolved") },
        { state: "resolved" },
      );
      // After the update, which waits for a transaction that is reopening the complaint.
      if (affected && seenMessageIds) await assertMessagesSeen(manager, id, seenMessageIds);
      return this.loadComplaint(manager, scope, id);
    });
  }

  private async loadComplaint(manager: EntityManager, scope: VendorScope, id: string) {
    const complaint = await createComplaintQuery(manager, scope).andWhere({ id }).getOneOrFail();
    return this.mapComplaint(complaint, getToday(scope));
  }

  private loadChanged(scope: VendorScope, sinceVersion: number): Promise<LoadedComplaint[]> {
    const { complaintVersion } = scope.changes;
    const query = createComplaintQuery(this.manager, scope);
    if (sinceVersion > complaintVersion) {
      // The marker predates a restore from an older backup, so any open complaint may be unseen.
      for (const { expression, direction } of LIST_ORDER) query.addOrderBy(expression, direction);
      return query.andWhere(IS_OPEN).getMany();
    }
    // A complaint with a later version than the new marker's is left to the next poll.
    return query
      .innerJoin(ComplaintVersionEntity, "change", "change.complaint_id = complaint.id")
      .andWhere("change.vendor_id = complaint.vendor_id")
      .andWhere("change.version > :sinceVersion", { sinceVersion })
      .andWhere("change.version <= :complaintVersion", { complaintVersion })
      .orderBy({ "change.version": "DESC", "complaint.created_at": "DESC" })
      .getMany();
  }

  private mapComplaint(complaint: LoadedComplaint, today: CalendarDate): SubscriberComplaint {
    const { id, name, phone, address, lat, lng, note } = complaint.subscriber;
    return {
      id: complaint.id,
      subscriber_id: complaint.subscriber_id,
      vendor_id: complaint.vendor_id,
      product_id: complaint.product_id,
      issue_date: complaint.issue_date,
      state: complaint.state,
      created_at: complaint.created_at.toISOString(),
      subscriber: { id, name, phone, address, lat, lng, note },
      product: mapProductRow(complaint.product, today),
      last_message: complaint.last_message
        ? this.messages.mapMessage(complaint.last_message)
        : null,
    };
  }
}
