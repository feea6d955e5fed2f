import { html } from '../../../http/html';
import { getThreadPath, INBOX_PATH } from '../paths';
import type { ThreadList, ThreadSummary } from '../queries';
import { formatSenderName, renderStatusTag, renderTime } from './fragments';

const PREVIEW_LENGTH = 120;

export function renderThreadList(
  list: ThreadList,
  selectedThreadId: string | undefined,
  now: Date,
) {
  const { threads, pageNumber, hasNextPage, unansweredCount } = list;

  const renderThread = (thread: ThreadSummary) =>
    html`<li>
      <a
        href="${getThreadPath(thread.id)}?page=${pageNumber}"
        aria-current="${thread.id === selectedThreadId ? 'page' : 'false'}"
      >
        <strong>${formatSenderName(thread)}</strong>
        <small>${renderTime(thread.lastMessage.createdAt, now)}</small>
        <span class="preview" dir="auto">${thread.lastMessage.text.slice(0, PREVIEW_LENGTH)}</span>
        ${renderStatusTag(thread)}
      </a>
    </li>`;

  const renderPageLink = (label: string, targetPage: number) =>
    html`<a class="link" href="${INBOX_PATH}?page=${targetPage}">${label}</a>`;

  return html`<nav id="threads" class="card threads" aria-label="Conversations" data-refresh>
    <header>
      <h2 class="grow">Conversations</h2>
      <small>${unansweredCount} unanswered</small>
    </header>
    ${threads.length === 0 && html`<p class="empty">No messages yet. You'll get an email when someone writes.</p>`}
    <ul>
      ${threads.map(renderThread)}
    </ul>
    <footer>
      ${pageNumber > 1 && renderPageLink('Previous', pageNumber - 1)}
      ${hasNextPage && renderPageLink('Next', pageNumber + 1)}
    </footer>
  </nav>`;
}
