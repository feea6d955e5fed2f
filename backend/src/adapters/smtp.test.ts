import { startMailbox } from '@mesura/dev-backend/mailbox';
import { createSmtpMail } from './smtp';

const EMAIL = { to: 'ana@mesura.test', subject: 'Tu código', text: '¿Qué tal, señora?' };

async function connectToMailbox() {
  const mailbox = await startMailbox();
  return {
    mailbox,
    mail: createSmtpMail({ url: mailbox.env.SMTP_URL, from: mailbox.env.MAIL_FROM }),
  };
}

test('delivers non-ASCII text over SMTP', async () => {
  const { mailbox, mail } = await connectToMailbox();
  await mail.send(EMAIL).finally(mailbox.close);
  expect(mailbox.letters).toMatchObject([{ ...EMAIL, text: expect.stringContaining(EMAIL.text) }]);
});

test('rejects with a 503 when the SMTP server is down', async () => {
  const { mailbox, mail } = await connectToMailbox();
  await mailbox.close();
  await expect(mail.send(EMAIL)).rejects.toMatchObject({ status: 503, code: 'mail_unavailable' });
});
