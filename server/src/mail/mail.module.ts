import { Module } from "@nestjs/common";
import { Mailer } from "./mailer.service.ts";
import { SmtpMailer } from "./smtp-mailer.ts";

@Module({ providers: [{ provide: Mailer, useClass: SmtpMailer }], exports: [Mailer] })
export class MailModule {}
