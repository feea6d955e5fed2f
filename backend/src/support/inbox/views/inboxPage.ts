import { html } from '../../../http/html';
import { LOGO, type Page } from '../../../http/page';
import { SIGN_OUT_PATH } from '../paths';
import type { Conversation, ThreadList } from '../queries';
import type { InboxSession } from '../sessions';
import { renderConversation, type RejectedReply } from './conversation';
import { renderCsrfField } from './fragments';
import { INBOX_STYLES } from './styles';
import { renderThreadList } from './threadList';

const REFRESH_INTERVAL_MS = 5000;

/** Polls the current URL and replaces the `data-refresh` regions, which leaves a draft intact. */
const REFRESH_SCRIPT = `
setInterval(async () => {
  if (document.hidden) return;
  const response = await fetch(location.href).catch(() => undefined);
  if (!response?.ok) return;
  const latest = new DOMParser().parseFromString(await response.text(), 'text/html');
  const hasSessionEnded = !latest.getElementById('threads');
  document.getElementById('session-ended').hidden = !hasSessionEnded;
  if (hasSessionEnded) return;
  document.title = latest.title;
  for (const region of document.querySelectorAll('[data-refresh]')) {
    const replacement = latest.getElementById(region.id);
    if (!replacement.isEqualNode(region)) region.replaceChildren(...replacement.childNodes);
  }
}, ${REFRESH_INTERVAL_MS});
`;

interface InboxView {
  session: InboxSession;
  list: ThreadList;
  conversation?: Conversation;
  rejectedReply?: RejectedReply;
  now: Date;
}

export function renderInboxPage({
  session,
  list,
  conversation,
  rejectedReply,
  now,
}: InboxView): Page {
  const { email, csrfToken } = session;
  const countPrefix = list.unansweredCount > 0 ? `(${list.unansweredCount}) ` : '';
  return {
    title: `${countPrefix}Support inbox · Mesura`,
    styles: INBOX_STYLES,
    script: REFRESH_SCRIPT,
    body: html`<div class="inbox">
      <header>
        ${LOGO}
        <h1 class="grow">Support inbox</h1>
        <small class="member">${email}</small>
        <form method="post" action="${SIGN_OUT_PATH}">
          ${renderCsrfField(csrfToken)}
          <button>Sign out</button>
        </form>
      </header>
      <p id="session-ended" class="error" role="alert" hidden>
        Your session has ended. Copy any unsent reply, then reload to sign in again.
      </p>
      <main>
        ${renderThreadList(list, conversation?.thread.id, now)}
        ${
          conversation
            ? renderConversation(conversation, { csrfToken, rejectedReply, now })
            : html`<p class="card empty placeholder">
                Choose a conversation to read and answer it.
              </p>`
        }
      </main>
    </div>`,
  };
}
