export interface Email {
  to: string;
  subject: string;
  /** Plain text; the mailer escapes it for HTML. */
  paragraphs: string[];
}

export interface Mailer {
  send(email: Email): Promise<void>;
  close(): void;
}
