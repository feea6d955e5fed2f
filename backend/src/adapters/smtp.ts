import { createTransport } from 'nodemailer';
import { HttpError, notConfigured } from '../http/HttpError';
import type { Mail } from '../mail/Mail';

// The library waits minutes by default, and the app gives up after 20 seconds.
const STEP_TIMEOUT_MS = 8000;

export interface SmtpSettings {
  url: string;
  from: string;
}

export function createSmtpMail(settings: SmtpSettings | undefined): Mail {
  if (!settings) return { send: () => Promise.reject(notConfigured('Email')) };
  const transport = createTransport({
    url: settings.url,
    dnsTimeout: STEP_TIMEOUT_MS,
    connectionTimeout: STEP_TIMEOUT_MS,
    greetingTimeout: STEP_TIMEOUT_MS,
    socketTimeout: STEP_TIMEOUT_MS,
  });
  return {
    async send(letter) {
      await transport.sendMail({ ...letter, from: settings.from }).catch((cause: unknown) => {
        throw new HttpError(503, 'mail_unavailable', 'The email could not be sent.', {}, { cause });
      });
    },
  };
}
