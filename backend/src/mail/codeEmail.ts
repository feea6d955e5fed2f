import type { Language } from '@mesura/core/language';
import { CODE_LIFETIME_MINUTES } from '@mesura/core/signInCode';
import type { Letter } from './Mail';

const translations = {
  en: {
    subject: 'Your Mesura sign-in code',
    instruction: 'Enter this code to sign in to Mesura:',
    expiry: `It works once and expires in ${CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.`,
    footer: "If you didn't ask for it, you can ignore this email.",
  },
  es: {
    subject: 'Tu código de acceso a Mesura',
    instruction: 'Escribe este código para iniciar sesión en Mesura:',
    expiry: `Sirve una sola vez y vence en ${CODE_LIFETIME_MINUTES} minutos. No lo compartas con nadie.`,
    footer: 'Si no lo pediste, puedes ignorar este correo.',
  },
};

/** `purposeText` defaults to the sign-in wording. */
export function composeCodeEmail(
  to: string,
  code: string,
  language: Language,
  purposeText: { subject: string; instruction: string } = translations[language],
): Letter {
  const { subject, instruction } = purposeText;
  const { expiry, footer } = translations[language];
  return { to, subject, text: [instruction, code, expiry, footer].join('\n\n') };
}
