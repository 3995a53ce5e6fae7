import { Module } from "@nestjs/common";
import { MailModule } from "../mail/mail.module.ts";
import { ComplaintRemindersJob } from "./complaint-reminders.job.ts";
import { ReminderQueue } from "./reminder-queue.ts";

@Module({ imports: [MailModule], providers: [ComplaintRemindersJob, ReminderQueue] })
export class ComplaintRemindersModule {}
