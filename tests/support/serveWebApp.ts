import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { expoExport } from '../../scripts/expoCli';

/** Builds an Expo root for the web as for production, and serves it on loopback. */
export async function serveWebExport(projectRoot = path.join(__dirname, '../../dev/app')) {
  expoExport(projectRoot, ['--platform', 'web']);
  const server = createServer(
    sirv(path.join(projectRoot, 'dist'), { etag: true, dotfiles: true }),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => void server.close() };
}

/** With APP_URL set to a running `npm run dev`, journeys use that and skip the build. */
export default async function serveWebApp() {
  if (process.env.APP_URL) return undefined;
  const { url, close } = await serveWebExport();
  process.env.APP_URL = url;
  return close;
}
