import {
  getToday,
  idSchema,
  instantSchema,
  type OpenComplaintCounts,
  type PageQuery,
  type SubscriberComplaint,
  type SubscriberComplaintPage,
} from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager, Not } from "typeorm";
import { z } from "zod";
import { SubscriberComplaintEntity } from "../database/entities/subscriber-complaint.entity.ts";
import { WriteTransactions } from "../database/index.ts";
import { createPage, decodeCursor, NotFoundError, type VendorScope } from "../http/index.ts";
import {
  mapComplaintRow,
  selectChangedComplaints,
  selectComplaint,
  selectFirstPage,
  selectOpenComplaints,
  selectOpenCounts,
  selectPageAfter,
  type ComplaintRow,
} from "./complaint-queries.ts";

const sortKeySchema = z.tuple([z.int32(), instantSchema, idSchema]);

async function loadComplaint(manager: EntityManager, scope: VendorScope, id: string) {
  const [row] = await selectComplaint(manager, [scope.vendorId, id]);
  if (!row) throw new NotFoundError();
  return mapComplaintRow(row, getToday(scope));
}

@Injectable()
export class SubscriberComplaintsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  /** Lists new, then answered, then resolved complaints, each newest first. */
  async listComplaints(
    scope: VendorScope,
    { after, limit }: PageQuery,
  ): Promise<SubscriberComplaintPage> {
    const today = getToday(scope);
    const page = createPage(
      await this.selectPageRows(scope, after, limit + 1),
      limit,
      (row) => [row.priority, row.created_at, row.complaint_id],
      (row) => mapComplaintRow(row, today),
    );
    // The guard read the version before these rows, so a poll can repeat a change but not miss one.
    const since = String(scope.complaintVersion);
    return { ...page, since, counts: await this.countOpenComplaints(scope) };
  }

  async listChanges(scope: VendorScope, sinceVersion: number): Promise<SubscriberComplaintPage> {
    const currentMarker = String(scope.complaintVersion);
    if (sinceVersion === scope.complaintVersion) {
      return { items: [], next: null, since: currentMarker };
    }
    if (sinceVersion > scope.complaintVersion) {
      // The marker predates a restore from an older backup, so any open complaint may be unseen.
      const openRows = await selectOpenComplaints(this.manager, [scope.vendorId]);
      return this.createChangePage(scope, openRows, currentMarker);
    }
    const rows = await selectChangedComplaints(this.manager, [scope.vendorId, sinceVersion]);
    const latestVersion = Math.max(scope.complaintVersion, Number(rows[0]?.version ?? 0));
    return this.createChangePage(scope, rows, String(latestVersion));
  }

  getComplaint(scope: VendorScope, id: string): Promise<SubscriberComplaint> {
    return loadComplaint(this.manager, scope, id);
  }

  resolveComplaint(scope: VendorScope, id: string): Promise<SubscriberComplaint> {
    return this.writes.run(scope, async (manager) => {
      await manager.update(
        SubscriberComplaintEntity,
        { id, vendor_id: scope.vendorId, state: Not("resolved") },
        { state: "resolved" },
      );
      return loadComplaint(manager, scope, id);
    });
  }

  private selectPageRows(scope: VendorScope, after: string | undefined, rowCount: number) {
    const sortKey = decodeCursor(after, sortKeySchema);
    if (!sortKey) return selectFirstPage(this.manager, [scope.vendorId, rowCount]);
    const [priority, createdAt, id] = sortKey;
    const values = [scope.vendorId, rowCount, priority, new Date(createdAt), id];
    return selectPageAfter(this.manager, values);
  }

  private async createChangePage(scope: VendorScope, rows: ComplaintRow[], since: string) {
    const today = getToday(scope);
    const items = rows.map((row) => mapComplaintRow(row, today));
    return { items, next: null, since, counts: await this.countOpenComplaints(scope) };
  }

  private async countOpenComplaints(scope: VendorScope): Promise<OpenComplaintCounts> {
    const counts = { new: 0, answered: 0 };
    for (const row of await selectOpenCounts(this.manager, [scope.vendorId])) {
      counts[row.state] = row.count;
    }
    return counts;
  }
}
