import { Module } from "@nestjs/common";
import { MailModule } from "../mail/mail.module.ts";
import { ComplaintRemindersJob } from "./complaint-reminders.job.ts";

@Module({ imports: [MailModule], providers: [ComplaintRemindersJob] })
export class ComplaintRemindersModule {}
