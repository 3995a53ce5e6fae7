/** A plain-text e-mail. It has no HTML part, so users' text needs no escaping. */
export interface Mail {
  subject: string;
  paragraphs: string[];
}

/** The mail interface. It is an abstract class so that it can be an injection token. */
export abstract class Mailer {
  /** Throws `UnavailableError` when a later attempt could succeed. */
  abstract sendMail(address: string, mail: Mail): Promise<void>;
}
