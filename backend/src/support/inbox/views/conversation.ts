import { randomUUID } from 'node:crypto';
import { html } from '../../../http/html';
import { getThreadPath, INBOX_PATH } from '../paths';
import type { Conversation } from '../queries';
import {
  formatSenderName,
  renderCsrfField,
  renderError,
  renderStatusTag,
  renderTime,
} from './fragments';

const LANGUAGE_NAMES = { en: 'English', es: 'Spanish' };

/** A reply that failed validation. Its text is put back in the form. */
export interface RejectedReply {
  text: string;
  error: string;
}

const renderErrorLog = (errorLog: string) =>
  html`<figure>
    <figcaption>Attached error log</figcaption>
    <pre tabindex="0">${errorLog}</pre>
  </figure>`;

const renderMessage = (
  { role, text, errorLog, createdAt }: Conversation['messages'][number],
  now: Date,
) =>
  html`<li class="message ${role}">
    <p dir="auto">${text}</p>
    ${errorLog ? renderErrorLog(errorLog) : ''}
    <small>${role === 'team' ? 'Team' : 'User'} · ${renderTime(createdAt, now)}</small>
  </li>`;

export function renderConversation(
  { thread, messages }: Conversation,
  {
    csrfToken,
    rejectedReply,
    now,
  }: { csrfToken: string; rejectedReply?: RejectedReply; now: Date },
) {
  return html`<section class="card conversation" aria-label="Conversation">
    <header id="conversation-header" data-refresh>
      <a class="link back" href="${INBOX_PATH}">‹ Inbox</a>
      <div class="grow">
        <h2>${formatSenderName(thread)}</h2>
        <small>Uses Mesura in ${LANGUAGE_NAMES[thread.language]}</small>
      </div>
      ${renderStatusTag(thread)}
    </header>
    <div class="messages" tabindex="0">
      <ol id="messages" data-refresh>
        ${messages.map((message) => renderMessage(message, now))}
      </ol>
    </div>
    <form method="post" action="${getThreadPath(thread.id)}">
      ${renderCsrfField(csrfToken)}
      <input type="hidden" name="id" value="${randomUUID()}" />
      <label for="text">Your reply</label>
      <textarea id="text" name="text" rows="3" required>${rejectedReply?.text}</textarea>
      ${renderError(rejectedReply?.error)}
      <button class="primary">Send reply</button>
    </form>
  </section>`;
}
