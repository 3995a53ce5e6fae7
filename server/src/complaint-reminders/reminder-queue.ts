import type { CalendarDate, Language } from "@dawnstand/contract";
import { Injectable } from "@nestjs/common";
import { Any, EntityManager, Raw, type SelectQueryBuilder } from "typeorm";
import { ComplaintReminderEntity } from "../database/entities/complaint-reminder.entity.ts";
import { deleteBatch } from "../database/index.ts";

export interface Reminder {
  id: string;
  email: string;
  language: Language;
  subscriber_name: string;
  product_title: string;
  issue_date: CalendarDate;
  attempt_count: number;
}

/** The due reminders of one vendor. */
export interface ReminderLease extends Pick<Reminder, "email" | "language"> {
  reminders: Reminder[];
}

const MAIL_LANGUAGE = `coalesce(preferences.language, (
  SELECT language FROM sessions
  WHERE email = normalize_email(vendor.auth_subject) AND language IS NOT NULL
  ORDER BY last_used_at DESC LIMIT 1
), 'en')`;

const IS_DUE = { due_at: Raw((column) => `${column} <= now()`) };

/** The `complaint_reminders` table, which a trigger fills and all server processes drain. */
@Injectable()
export class ReminderQueue {
  constructor(private readonly manager: EntityManager) {}

  /** Deletes a batch of the due reminders that will never be sent. */
  async deleteObsoleteReminders(): Promise<void> {
    const sendableIds = this.selectSendableReminders().select("reminder.id");
    await deleteBatch(this.manager, ComplaintReminderEntity, {
      ...IS_DUE,
      id: Raw((column) => `${column} NOT IN (${sendableIds.getQuery()})`),
    });
  }

  /**
   * Leases all due reminders of one vendor by moving their `due_at` forward, which hides them from
   * other processes. If this process dies, they become due again when the lease ends.
   */
  async leaseNextReminders(): Promise<ReminderLease | null> {
    const reminders = await this.loadNextReminders();
    if (reminders.length === 0) return null;

    // `IS_DUE` excludes the rows that another process has leased since they were loaded.
    const result = await this.manager.update(
      ComplaintReminderEntity,
      { ...IS_DUE, id: Any(reminders.map((reminder) => reminder.id)) },
      { due_at: () => "now() + interval '2 minutes'" },
      { returning: ["id"] },
    );
    const leasedIds = new Set((result.raw as { id: string }[]).map((row) => row.id));
    const leasedReminders = reminders.filter((reminder) => leasedIds.has(reminder.id));
    if (!leasedReminders[0]) return this.leaseNextReminders();
    const { email, language } = leasedReminders[0];
    return { email, language, reminders: leasedReminders };
  }

  async deleteReminders(ids: string[]): Promise<void> {
    await this.manager.delete(ComplaintReminderEntity, { id: Any(ids) });
  }

  async scheduleRetry(ids: string[], delaySeconds: number): Promise<void> {
    await this.manager.update(
      ComplaintReminderEntity,
      { id: Any(ids) },
      {
        due_at: () => `now() + interval '${delaySeconds} seconds'`,
        attempt_count: () => "attempt_count + 1",
      },
    );
  }

  /** Loads the sendable reminders of the vendor that has waited longest. */
  private loadNextReminders(): Promise<Reminder[]> {
    const nextVendorId = this.selectSendableReminders()
      .select("vendor.id")
      .orderBy("reminder.due_at")
      .limit(1);
    return this.selectSendableReminders()
      .innerJoin("complaint.product", "product")
      .select("reminder.id", "id")
      .addSelect("normalize_email(vendor.auth_subject)", "email")
      .addSelect(MAIL_LANGUAGE, "language")
      .addSelect("reminder.attempt_count", "attempt_count")
      .addSelect("subscriber.name", "subscriber_name")
      .addSelect("product.title", "product_title")
      .addSelect("complaint.issue_date", "issue_date")
      .andWhere(`vendor.id = (${nextVendorId.getQuery()})`)
      .orderBy("reminder.id")
      .getRawMany<Reminder>();
  }

  /** The query has no parameters, so that `getQuery()` is a complete subquery. */
  private selectSendableReminders(): SelectQueryBuilder<ComplaintReminderEntity> {
    // A later row for the same complaint means that it was answered and reopened in between.
    const laterReminders = this.manager
      .createQueryBuilder(ComplaintReminderEntity, "later")
      .where("later.complaint_id = reminder.complaint_id AND later.id > reminder.id");
    return this.manager
      .createQueryBuilder(ComplaintReminderEntity, "reminder")
      .innerJoin("reminder.complaint", "complaint", "complaint.state = 'new'")
      .innerJoin("complaint.subscriber", "subscriber")
      .innerJoin("subscriber.vendor", "vendor", "vendor.active")
      .leftJoin("vendor.preferences", "preferences")
      .where(IS_DUE)
      .andWhere("preferences.complaint_emails IS NOT FALSE")
      .andWhere(`NOT EXISTS (${laterReminders.getQuery()})`);
  }
}
