import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Letter } from '@mesura/backend/mail/Mail';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const LETTERS_KEPT = 50;
/** Never checked. It is as long as a mail provider's, so that the backend derives its key from it. */
const PASSWORD = 'password-of-the-local-dev-mailbox';

/** A real SMTP server on loopback that keeps what it receives, newest first. */
export async function startMailbox() {
  const letters: (Letter & { id: string; code?: string })[] = [];
  let lastConnectionTime = 0;
  let servingMs = 0;

  async function receive(raw: Buffer, to: string) {
    const { messageId = '', subject = '', text = '' } = await PostalMime.parse(raw);
    letters.unshift({ id: messageId, to, subject, text, code: /\b\d{6}\b/.exec(text)?.[0] });
    letters.splice(LETTERS_KEPT);
    servingMs += performance.now() - lastConnectionTime;
  }

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      const to = envelope.rcptTo.map(({ address }) => address).join(', ');
      buffer(stream)
        .then((raw) => receive(raw, to))
        .then(() => done(), done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => undefined);
  const server = smtp.listen(0, '127.0.0.1');
  server.on('connection', () => (lastConnectionTime = performance.now()));
  await once(server, 'listening');

  return {
    /** The settings that point a backend here. */
    env: {
      SMTP_URL: `smtp://dev:${PASSWORD}@127.0.0.1:${(server.address() as AddressInfo).port}`,
      MAIL_FROM: 'Mesura <hello@mesura.test>',
    },
    letters,
    codeFor: (address: string) => letters.find(({ to, code }) => to === address && code)?.code,
    /** Total time from connection to receipt. Valid while senders connect one at a time. */
    getServingMs: () => servingMs,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
