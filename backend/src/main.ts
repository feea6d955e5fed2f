import { openDatabase } from './db/database';
import { buildServer } from './server';
import { subscriptionDepsFrom } from './subscription/deps';
import { supportDepsFrom } from './support/deps';

async function main() {
  const { DATABASE_URL, PORT = '3000', HOST = '127.0.0.1' } = process.env;
  if (!DATABASE_URL) throw new Error('DATABASE_URL is not set.');
  const app = await buildServer({
    db: await openDatabase(DATABASE_URL),
    now: () => new Date(),
    subscription: subscriptionDepsFrom(process.env),
    support: supportDepsFrom(process.env),
  });
  await app.listen({ port: Number(PORT), host: HOST });
}

void main();
