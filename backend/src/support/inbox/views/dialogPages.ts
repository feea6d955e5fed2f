import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@mesura/core/signInCode';
import { html, type SafeHtml } from '../../../http/html';
import { LOGO, type Page } from '../../../http/page';
import { getReturnPath, REQUEST_CODE_PATH, SIGN_IN_PATH } from '../paths';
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

interface SignInForm {
  email?: string;
  error?: string;
  /** The thread to open after sign-in. */
  threadId?: string;
}

const renderThreadField = (threadId?: string) =>
  threadId && html`<input type="hidden" name="threadId" value="${threadId}" />`;

export const renderEmailPage = ({ email, error, threadId }: SignInForm) =>
  renderDialogPage(
    'Support inbox',
    "For the Mesura team. We'll email you a code to sign in.",
    html`<form method="post" action="${REQUEST_CODE_PATH}">
      ${renderThreadField(threadId)}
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

export const renderCodePage = ({ email, error, threadId }: SignInForm & { email: string }) =>
  renderDialogPage(
    'Check your email',
    `If ${email} is on the team, it has a code that works for ${CODE_LIFETIME_MINUTES} minutes.`,
    html`<form method="post" action="${SIGN_IN_PATH}">
        <input type="hidden" name="email" value="${email}" />
        ${renderThreadField(threadId)}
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
      <a class="link" href="${getReturnPath(threadId)}">Ask for a new code</a>`,
  );

export const renderNoticePage = (
  { title, message, threadId }: { title: string; message: string; threadId?: string },
  unsentText?: string,
) =>
  renderDialogPage(
    title,
    message,
    html`${
        unsentText &&
        html`<label for="unsent">Your reply was not sent</label>
          <textarea id="unsent" rows="6" readonly>${unsentText}</textarea>`
      } <a class="link" href="${getReturnPath(threadId)}">Go to the inbox</a>`,
  );

export const renderClosedPage = () =>
  renderDialogPage(
    'The inbox is closed',
    "To open it, list the team's addresses in the SUPPORT_TEAM_EMAILS setting.",
  );
