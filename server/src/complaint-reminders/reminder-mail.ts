import type { Language } from "@dawnstand/contract";
import type { Mail } from "../mail/mailer.service.ts";
import type { Reminder } from "./reminder-queue.ts";

// A subject holds no subscriber's text: it is a header, and it shows on a locked phone.
const TEMPLATES: Record<Language, (count: number, complaintList: string) => Mail> = {
  en: (count, complaintList) => ({
    subject:
      count === 1
        ? "A subscriber complaint needs your answer"
        : `${count} subscriber complaints need your answer`,
    paragraphs: [
      "Still waiting for your answer:",
      complaintList,
      "Open Dawnstand and go to Subscribers to reply or call.",
      "You can turn these e-mails off in Dawnstand's Settings.",
    ],
  }),
  es: (count, complaintList) => ({
    subject:
      count === 1
        ? "Una reclamación de un abonado espera tu respuesta"
        : `${count} reclamaciones de abonados esperan tu respuesta`,
    paragraphs: [
      "Todavía sin respuesta:",
      complaintList,
      "Abre Dawnstand y ve a Abonados para responder o llamar.",
      "Puedes desactivar estos correos en los Ajustes de Dawnstand.",
    ],
  }),
};

export function composeReminderMail(language: Language, reminders: Reminder[]): Mail {
  const dateFormat = new Intl.DateTimeFormat(language, { dateStyle: "long", timeZone: "UTC" });
  const lines = reminders.map(
    ({ subscriber_name, product_title, issue_date }) =>
      `- ${subscriber_name}: ${product_title}, ${dateFormat.format(new Date(issue_date))}`,
  );
  return TEMPLATES[language](reminders.length, lines.join("\n"));
}
