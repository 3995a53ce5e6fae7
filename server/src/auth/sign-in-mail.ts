import type { Language } from "@dawnstand/contract";
import type { Mail } from "../mail/mailer.service.ts";
import { CODE_LIFETIME_MINUTES } from "./sign-in-limits.ts";

const TEMPLATES: Record<Language, (code: string) => Mail> = {
  en: (code) => ({
    subject: `${code} is your Dawnstand code`,
    paragraphs: [
      "Enter this code in Dawnstand to sign in:",
      code,
      `It works once, for the next ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you did not ask for it, ignore this e-mail. Nobody can sign in without the code.",
    ],
  }),
  es: (code) => ({
    subject: `${code} es tu código de Dawnstand`,
    paragraphs: [
      "Escribe este código en Dawnstand para iniciar sesión:",
      code,
      `Sirve una sola vez, durante los próximos ${CODE_LIFETIME_MINUTES} minutos.`,
      "Si no lo pediste, ignora este correo. Nadie puede entrar sin el código.",
    ],
  }),
};

export function composeSignInMail(language: Language, code: string): Mail {
  return TEMPLATES[language](code);
}
