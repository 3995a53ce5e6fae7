import { Injectable, Logger } from "@nestjs/common";
import { createTransport, type Transporter } from "nodemailer";
import { z } from "zod";
import { UnavailableError } from "../http/errors.ts";
import { Settings } from "../settings.ts";
import type { Mail, Mailer, MailOutcome } from "./mailer.service.ts";

const smtpReplySchema = z.object({ responseCode: z.number() });

// 550, 551 and 553 reject the mailbox itself, and 501 its syntax.
const rejectedRecipientSchema = z.object({
  command: z.literal("RCPT TO"),
  responseCode: z.literal([501, 550, 551, 553]),
});

@Injectable()
export class SmtpMailer implements Mailer {
  private readonly logger = new Logger(SmtpMailer.name);

  constructor(private readonly settings: Settings) {}

  async sendMail(address: string, mail: Mail): Promise<MailOutcome> {
    const progress = { isTransmitted: false };
    const transporter = this.createTransporter(() => (progress.isTransmitted = true));
    try {
      await transporter.sendMail({
        from: this.settings.mailFrom,
        to: { name: "", address },
        subject: mail.subject,
        text: `${mail.paragraphs.join("\n\n")}\n`,
        headers: { "Auto-Submitted": "auto-generated" },
      });
    } catch (error) {
      if (progress.isTransmitted && !smtpReplySchema.safeParse(error).success) {
        this.logger.warn("The mail server received a message but did not confirm it.");
        return "unconfirmed";
      }
      const rejection = rejectedRecipientSchema.safeParse(error);
      if (!rejection.success) throw new UnavailableError("mail server", error);
      // A retry cannot succeed, and an error would tell the client which mailboxes exist.
      this.logger.warn(`The mail server rejected a recipient with ${rejection.data.responseCode}.`);
    }
    return "confirmed";
  }

  /** A timeout error does not name its SMTP step, so `onTransmitted` reports the end of the data. */
  private createTransporter(onTransmitted: () => void): Transporter {
    const { smtpUrl, smtpTimeoutMs } = this.settings;
    const transporter = createTransport({
      url: smtpUrl,
      dnsTimeout: smtpTimeoutMs,
      connectionTimeout: smtpTimeoutMs,
      greetingTimeout: smtpTimeoutMs,
      socketTimeout: smtpTimeoutMs,
    });
    transporter.use("stream", ({ message }, done) => {
      message.processFunc((stream) => stream.once("end", onTransmitted));
      done();
    });
    return transporter;
  }
}
