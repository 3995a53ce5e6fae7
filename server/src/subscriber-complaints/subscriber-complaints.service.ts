import {
  type CalendarDate,
  getToday,
  type PageQuery,
  type SubscriberComplaint,
  type SubscriberComplaintPage,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Not } from "typeorm";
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
  ) {}

  /** Lists new, then answered, then resolved complaints, each newest first. */
  async listComplaints(scope: VendorScope, pageQuery: PageQuery): Promise<SubscriberComplaintPage> {
    const today = getToday(scope);
    const query = createComplaintQuery(this.manager, scope);
    const page = await loadPage(query, LIST_ORDER, pageQuery, (complaint) =>
      this.mapComplaint(complaint, today),
    );
    // The guard read the version before these rows, so a poll can repeat a change but not miss one.
    const since = String(scope.complaintVersion);
    return { ...page, since, counts: await countOpenComplaints(this.manager, scope) };
  }

  async listChanges(scope: VendorScope, sinceVersion: number): Promise<SubscriberComplaintPage> {
    const currentMarker = String(scope.complaintVersion);
    if (sinceVersion === scope.complaintVersion) {
      return { items: [], next: null, since: currentMarker };
    }
    const query = createComplaintQuery(this.manager, scope);
    if (sinceVersion > scope.complaintVersion) {
      // The marker predates a restore from an older backup, so any open complaint may be unseen.
      for (const { expression, direction } of LIST_ORDER) query.addOrderBy(expression, direction);
      return this.createChangePage(scope, await query.andWhere(IS_OPEN).getMany(), currentMarker);
    }
    const { entities, raw } = await query
      .innerJoin(ComplaintVersionEntity, "change", "change.complaint_id = complaint.id")
      .addSelect("change.version", "version")
      .andWhere("change.vendor_id = complaint.vendor_id AND change.version > :sinceVersion", {
        sinceVersion,
      })
      .orderBy({ "change.version": "DESC", "complaint.created_at": "DESC" })
      .getRawAndEntities<{ version: string }>();
    const latestVersion = Math.max(scope.complaintVersion, Number(raw[0]?.version ?? 0));
    return this.createChangePage(scope, entities, String(latestVersion));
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

  private async createChangePage(scope: VendorScope, complaints: LoadedComplaint[], since: string) {
    const today = getToday(scope);
    const items = complaints.map((complaint) => this.mapComplaint(complaint, today));
    return { items, next: null, since, counts: await countOpenComplaints(this.manager, scope) };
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
