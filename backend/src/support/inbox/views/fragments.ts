import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mesura/core/days';
import { html } from '../../../http/html';
import type { ThreadSummary } from '../queries';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' });

function formatAge(timestamp: number, now: Date) {
  const ageMs = now.getTime() - timestamp;
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < 2 * DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return dateFormat.format(timestamp);
}

export function renderTime(timestamp: number, now: Date) {
  const date = new Date(timestamp);
  return html`<time datetime="${date.toISOString()}" title="${date.toUTCString()}"
    >${formatAge(timestamp, now)}</time
  >`;
}

export function formatSenderName({ id, email, appleUserId }: ThreadSummary) {
  return email ?? `${appleUserId ? 'Apple user' : 'Guest'} ${id.slice(0, 6).toUpperCase()}`;
}

export const renderStatusTag = ({ unansweredSince }: ThreadSummary) =>
  unansweredSince
    ? html`<span class="tag unanswered">Unanswered</span>`
    : html`<span class="tag">Answered</span>`;

export const renderError = (message?: string) =>
  message && html`<p class="error" role="alert">${message}</p>`;

export const renderCsrfField = (csrfToken: string) =>
  html`<input type="hidden" name="csrfToken" value="${csrfToken}" />`;
