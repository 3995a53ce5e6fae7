import { Injectable } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { BackgroundJob } from "../background-job.ts";
import { Mailer } from "../mail/mailer.service.ts";
import { composeReminderMail } from "./reminder-mail.ts";
import { ReminderQueue } from "./reminder-queue.ts";

const INTERVAL_MS = 5000;

/** E-mails the vendors who asked for it about complaints that have stayed new for two minutes. */
@Injectable()
export class ComplaintRemindersJob extends BackgroundJob {
  constructor(
    private readonly queue: ReminderQueue,
    private readonly mailer: Mailer,
  ) {
    super();
  }

  @Interval(INTERVAL_MS)
  sendDueReminders(): Promise<void> {
    return this.runBatches();
  }

  /** Sends one e-mail with all due reminders of one vendor. */
  protected async processBatch(): Promise<boolean> {
    await this.queue.deleteObsoleteReminders();
    const reminders = await this.queue.leaseNextReminders();
    if (!reminders[0]) return false;

    const { email, language } = reminders[0];
    const ids = reminders.map((reminder) => reminder.id);
    try {
      await this.mailer.sendMail(email, composeReminderMail(language, reminders));
    } catch (error) {
      await this.queue.scheduleRetry(ids);
      throw error;
    }
    await this.queue.deleteReminders(ids);
    return true;
  }
}
