import {
  getToday,
  type PageQuery,
  type SubscriberComplaint,
  type SubscriberComplaintPage,
  type SubscriberComplaintQuery,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Not } from "typeorm";
import { ChangesService } from "../changes/changes.service.ts";
import { MessageEntity } from "../database/entities/message.entity.ts";
import { SubscriberComplaintEntity } from "../database/entities/subscriber-complaint.entity.ts";
import { mapProductRow, WriteTransactions } from "../database/index.ts";
import {
  createPage,
  decodeCursor,
  NotFoundError,
  RuleError,
  type VendorScope,
} from "../http/index.ts";
import {
  type ComplaintRow,
  countOpenComplaints,
  FIRST_SORT_KEY,
  selectChangedComplaints,
  selectComplaint,
  selectComplaintPage,
  selectOpenComplaints,
  sortKeySchema,
} from "./complaint-queries.ts";

function mapComplaint({ item }: ComplaintRow, scope: VendorScope): SubscriberComplaint {
  return { ...item, product: mapProductRow(item.product, getToday(scope)) };
}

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
    const page =
      previousComplaintVersion === undefined
        ? await this.loadListPage(scope, query)
        : await this.loadChangedPage(scope, previousComplaintVersion);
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
    const [row] = await selectComplaint(manager, { vendorId: scope.vendorId, id });
    if (!row) throw new NotFoundError();
    return mapComplaint(row, scope);
  }

  private async loadListPage(scope: VendorScope, { after, limit }: PageQuery) {
    const { vendorId } = scope;
    const [priority, createdAt, id] = decodeCursor(after, sortKeySchema) ?? FIRST_SORT_KEY;
    return createPage(
      await selectComplaintPage(this.manager, { vendorId, priority, createdAt, id, limit }),
      limit,
      ({ priority, item }) => [priority, item.created_at, item.id],
      (row) => mapComplaint(row, scope),
    );
  }

  private async loadChangedPage(scope: VendorScope, sinceVersion: number) {
    const { vendorId, changes } = scope;
    // A complaint with a later version than the new marker's is left to the next poll.
    const lastVersion = changes.complaintVersion;
    // A higher version predates a restore from an older backup, so any open complaint may be unseen.
    const rows =
      sinceVersion > lastVersion
        ? await selectOpenComplaints(this.manager, { vendorId })
        : await selectChangedComplaints(this.manager, { vendorId, sinceVersion, lastVersion });
    return { items: rows.map((row) => mapComplaint(row, scope)), next: null };
  }
}
