import { createChatModel } from './adapters/chatCompletions';
import { createSmtpMail } from './adapters/smtp';
import { openDatabase } from './db/database';
import { buildServer } from './server';
import { readSettings } from './settings';
import { subscriptionDepsFrom } from './subscription/deps';
import { supportDepsFrom } from './support/deps';

async function main() {
  const settings = readSettings(process.env);
  const app = await buildServer({
    settings,
    db: await openDatabase(settings.databaseUrl),
    model: createChatModel(settings.model),
    mail: createSmtpMail(settings.smtp),
    now: () => new Date(),
    subscription: subscriptionDepsFrom(process.env),
    support: supportDepsFrom(process.env),
  });
  await app.listen({ port: settings.port, host: settings.host });
}

void main();
