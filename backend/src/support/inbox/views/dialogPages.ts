import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@mesura/core/signInCode';
import { html, type SafeHtml } from '../../../http/html';
import { LOGO, type Page } from '../../../http/page';
import { INBOX_PATH, REQUEST_CODE_PATH, SIGN_IN_PATH } from '../paths';
import { renderError } from './fragments';
import { INBOX_STYLES } from './styles';

function renderDialogPage(title: string, message: string, content?: SafeHtml): Page {
  return {
    title: `${title} · Mesura`,
    styles: INBOX_STYLES,
    body: html`<main class="card dialog">
      ${LOGO}
      <h1>${title}</h1>
      <p class="secondary">${message}</p>
      ${content}
    </main>`,
  };
}

export const renderEmailPage = (email = '', error?: string) =>
  renderDialogPage(
    'Support inbox',
    "For the Mesura team. We'll email you a code to sign in.",
    html`<form method="post" action="${REQUEST_CODE_PATH}">
      <label for="email">Team email</label>
      <input
        id="email"
        name="email"
        type="email"
        autocomplete="email"
        value="${email}"
        required
        autofocus
      />
      ${renderError(error)}
      <button class="primary">Send code</button>
    </form>`,
  );

export const renderCodePage = (email: string, error?: string) =>
  renderDialogPage(
    'Check your email',
    `If ${email} is on the team, it has a code that works for ${CODE_LIFETIME_MINUTES} minutes.`,
    html`<form method="post" action="${SIGN_IN_PATH}">
        <input type="hidden" name="email" value="${email}" />
        <label for="code">${CODE_LENGTH}-digit code</label>
        <input
          id="code"
          name="code"
          inputmode="numeric"
          autocomplete="one-time-code"
          required
          autofocus
        />
        ${renderError(error)}
        <button class="primary">Sign in</button>
      </form>
      <a class="link" href="${INBOX_PATH}">Ask for a new code</a>`,
  );

export const renderNoticePage = (notice: { title: string; message: string }, unsentText?: string) =>
  renderDialogPage(
    notice.title,
    notice.message,
    html`${
        unsentText &&
        html`<label for="unsent">Your reply was not sent</label>
          <textarea id="unsent" rows="6" readonly>${unsentText}</textarea>`
      } <a class="link" href="${INBOX_PATH}">Go to the inbox</a>`,
  );

export const renderClosedPage = () =>
  renderDialogPage(
    'The inbox is closed',
    "To open it, list the team's addresses in the SUPPORT_TEAM_EMAILS setting.",
  );
