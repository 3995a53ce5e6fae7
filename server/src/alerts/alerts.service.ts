import type { Alert, AlertReadInput, Page } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { EntityManager } from "typeorm";
import { WriteTransactions } from "../database/index.ts";
import type { VendorScope } from "../http/index.ts";
import { insertAlertReads, selectAlerts } from "./alert-queries.ts";

@Injectable()
export class AlertsService {
  constructor(
    private readonly manager: EntityManager,
    private readonly writes: WriteTransactions,
  ) {}

  async listAlerts(scope: VendorScope): Promise<Page<Alert>> {
    return { items: await selectAlerts(this.manager, scope), next: null };
  }

  /** Ignores an id that is not one of the vendor's unread alerts. */
  markAlertsRead(scope: VendorScope, { ids }: AlertReadInput): Promise<void> {
    return this.writes.run(scope, async (manager) => {
      await insertAlertReads(manager, { ...scope, ids });
    });
  }
}
