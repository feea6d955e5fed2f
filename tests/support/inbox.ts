import { DEV_TEAM_EMAIL } from '@mesura/dev-backend/startDevBackend';
import type { TestBackend } from './backend';

export const postInboxForm = (
  backend: TestBackend,
  path: string,
  fields: Record<string, string>,
  headers = {},
) =>
  backend.as().post(path, new URLSearchParams(fields).toString(), {
    'content-type': 'application/x-www-form-urlencoded',
    ...headers,
  });

/** Signs in as the team. `headers` carries the session cookie. */
export async function startInboxSession(backend: TestBackend) {
  await postInboxForm(backend, '/inbox/code', { email: DEV_TEAM_EMAIL });
  const form = { email: DEV_TEAM_EMAIL, code: backend.mailbox.codeFor(DEV_TEAM_EMAIL) };
  const [cookie] = (await postInboxForm(backend, '/inbox/sign-in', form)).cookies;
  const headers = { cookie: `${cookie.name}=${cookie.value}` };
  const { body } = await backend.as().get('/inbox', headers);
  return { cookie, headers, csrfToken: /name="csrfToken" value="([^"]+)"/.exec(body)[1] };
}
