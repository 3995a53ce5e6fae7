import { EventEmitter, once } from "node:events";
import type { AddressInfo } from "node:net";
import { simpleParser, type ParsedMail } from "mailparser";
import { SMTPServer, type SMTPServerOptions } from "smtp-server";

const MAIL_TIMEOUT_MS = 15_000;

export interface CaughtMail {
  /** The envelope recipient. */
  to: string;
  subject: string;
  text: string;
  parsed: ParsedMail;
}

export interface MailCatcher {
  url: string;
  port: number;
  /** Every mail received, oldest first. */
  mails: CaughtMail[];
  /** Returns the oldest mail to `address` that no call has returned yet, waiting if needed. */
  takeMail(address: string): Promise<CaughtMail>;
  /** As `takeMail`, but skips mails without a code, such as complaint reminders. */
  takeSignInCode(address: string): Promise<string>;
  stop(): Promise<void>;
}

interface MailCatcherOptions {
  port?: number;
  onMail?: (mail: CaughtMail) => void;
  /** The time between keeping a mail and confirming it to the sender. */
  confirmationDelayMs?: number;
  smtpOptions?: SMTPServerOptions;
}

export function findSignInCode(mail: CaughtMail): string | undefined {
  return /\b\d{6}\b/.exec(mail.text)?.[0];
}

/** Starts a loopback SMTP server that keeps what it receives and delivers nothing. */
export async function startMailCatcher(options: MailCatcherOptions = {}): Promise<MailCatcher> {
  const mails: CaughtMail[] = [];
  const takenMails = new Set<CaughtMail>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...options.smtpOptions,
    onData(stream, session, done) {
      simpleParser(stream).then((parsed) => {
        for (const { address } of session.envelope.rcptTo) {
          const mail = {
            to: address,
            subject: parsed.subject ?? "",
            text: parsed.text ?? "",
            parsed,
          };
          mails.push(mail);
          options.onMail?.(mail);
        }
        arrivals.emit("mail");
        if (options.confirmationDelayMs) setTimeout(done, options.confirmationDelayMs).unref();
        else done();
      }, done);
    },
  });
  // A client that drops its connection raises "error", which would otherwise end the process.
  smtpServer.on("error", (error) => console.warn(`Mail catcher: ${error.message}`));
  await once(smtpServer.listen(options.port ?? 0, "127.0.0.1"), "listening");
  const { port } = smtpServer.server.address() as AddressInfo;

  async function takeMail(address: string): Promise<CaughtMail> {
    const signal = AbortSignal.timeout(MAIL_TIMEOUT_MS);
    for (;;) {
      const mail = mails.find((caught) => caught.to === address && !takenMails.has(caught));
      if (mail) {
        takenMails.add(mail);
        return mail;
      }
      await once(arrivals, "mail", { signal }).catch(() => {
        throw new Error(`No mail to ${address} arrived within ${MAIL_TIMEOUT_MS} ms`);
      });
    }
  }

  async function takeSignInCode(address: string): Promise<string> {
    return findSignInCode(await takeMail(address)) ?? takeSignInCode(address);
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    port,
    mails,
    takeMail,
    takeSignInCode,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
