/** A plain-text e-mail. It has no HTML part, so users' text needs no escaping. */
export interface Mail {
  subject: string;
  paragraphs: string[];
}

/** `unconfirmed`: the mail server received the whole message but did not answer. */
export type MailOutcome = "confirmed" | "unconfirmed";

/** The mail interface. It is an abstract class so that it can be an injection token. */
export abstract class Mailer {
  /** Throws `UnavailableError` when the mail was not sent and a later attempt could succeed. */
  abstract sendMail(address: string, mail: Mail): Promise<MailOutcome>;
}
