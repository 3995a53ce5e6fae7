import { Injectable, Logger } from "@nestjs/common";
import { Interval } from "@nestjs/schedule";
import { BackgroundJob } from "../background-job.ts";
import { Mailer, type MailOutcome } from "../mail/mailer.service.ts";
import { composeReminderMail } from "./reminder-mail.ts";
import { ReminderQueue, type ReminderLease } from "./reminder-queue.ts";

type SendOutcome = MailOutcome | "failed";

const INTERVAL_MS = 5000;
const PARALLEL_MAIL_COUNT = 5;
const FIRST_RETRY_DELAY_SECONDS = 15;
// An unconfirmed mail has probably arrived, so each further attempt is probably a duplicate.
const MAX_ATTEMPT_COUNTS: Record<SendOutcome, number> = {
  confirmed: 1,
  unconfirmed: 2,
  failed: 12,
};

/** E-mails vendors about complaints that have stayed new for two minutes, unless they opted out. */
@Injectable()
export class ComplaintRemindersJob extends BackgroundJob {
  private readonly logger = new Logger(ComplaintRemindersJob.name);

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

  /** Mails several vendors in parallel. A batch in which every mail fails ends the run. */
  protected async processBatch(): Promise<boolean> {
    await this.queue.deleteObsoleteReminders();
    const leases: ReminderLease[] = [];
    while (leases.length < PARALLEL_MAIL_COUNT) {
      const lease = await this.queue.leaseNextReminders();
      if (!lease) break;
      leases.push(lease);
    }
    const outcomes = await Promise.all(leases.map((lease) => this.sendReminders(lease)));
    return outcomes.some((outcome) => outcome !== "failed");
  }

  private async sendReminders({ email, language, reminders }: ReminderLease): Promise<SendOutcome> {
    const outcome = await this.mailer
      .sendMail(email, composeReminderMail(language, reminders))
      .catch((error: unknown) => {
        this.logger.error(error);
        return "failed" as const;
      });

    const ids = reminders.map((reminder) => reminder.id);
    // The newest reminder of a shared mail gets all of its attempts.
    const attemptCount = 1 + Math.min(...reminders.map((reminder) => reminder.attempt_count));
    if (attemptCount >= MAX_ATTEMPT_COUNTS[outcome]) await this.queue.deleteReminders(ids);
    else await this.queue.scheduleRetry(ids, FIRST_RETRY_DELAY_SECONDS * 2 ** (attemptCount - 1));
    return outcome;
  }
}
