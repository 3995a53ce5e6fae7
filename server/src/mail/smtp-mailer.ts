import { Injectable, Logger } from "@nestjs/common";
import { createTransport, type Transporter } from "nodemailer";
import { z } from "zod";
import { UnavailableError } from "../http/errors.ts";
import { Settings } from "../settings.ts";
import type { Mail, Mailer } from "./mailer.service.ts";

// 550, 551 and 553 reject the mailbox itself, and 501 its syntax.
const rejectedRecipientSchema = z.object({
  command: z.literal("RCPT TO"),
  responseCode: z.literal([501, 550, 551, 553]),
});

@Injectable()
export class SmtpMailer implements Mailer {
  private readonly logger = new Logger(SmtpMailer.name);
  private readonly transporter: Transporter;

  constructor(private readonly settings: Settings) {
    this.transporter = createTransport({
      url: settings.smtpUrl,
      dnsTimeout: settings.smtpTimeoutMs,
      connectionTimeout: settings.smtpTimeoutMs,
      greetingTimeout: settings.smtpTimeoutMs,
      socketTimeout: settings.smtpTimeoutMs,
    });
  }

  async sendMail(address: string, mail: Mail): Promise<void> {
    try {
      await this.transporter.sendMail({
        from: this.settings.mailFrom,
        to: { name: "", address },
        subject: mail.subject,
        text: `${mail.paragraphs.join("\n\n")}\n`,
        headers: { "Auto-Submitted": "auto-generated" },
      });
    } catch (error) {
      const rejection = rejectedRecipientSchema.safeParse(error);
      if (!rejection.success) throw new UnavailableError("mail server", error);
      // A retry cannot succeed, and an error would tell the client which mailboxes exist.
      this.logger.warn(`The mail server rejected a recipient with ${rejection.data.responseCode}.`);
    }
  }
}
