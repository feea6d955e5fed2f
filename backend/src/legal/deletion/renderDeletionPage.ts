import type { Language } from '@mesura/core/language';
import { html } from '../../http/html';
import { renderDocument } from '../renderDocument';
import { translations } from './translations';

type Translation = (typeof translations)[Language];
export type FormError = keyof Translation['errors'];

export interface FormState {
  step: keyof Translation['steps'];
  email: string;
  error?: FormError;
}

function renderForm({ step, email, error }: FormState, language: Language) {
  const { labels, errors } = translations[language];
  const errorElement = error && html`<p class="error" role="alert">${errors[error]}</p>`;

  if (step === 'email') {
    return html`<form method="post" action="?lang=${language}">
      <label for="email">${labels.email}</label>
      <input id="email" name="email" type="email" autocomplete="email" value="${email}" required />
      ${errorElement}
      <button>${labels.sendCode}</button>
    </form>`;
  }
  if (step === 'code') {
    return html`<form method="post" action="?lang=${language}">
      <input type="hidden" name="email" value="${email}" />
      <label for="code">${labels.code}</label>
      <input
        id="code"
        name="code"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
      />
      ${errorElement}
      <button class="danger">${labels.confirm}</button>
      <a href="?lang=${language}">${labels.restart}</a>
    </form>`;
  }
  return undefined;
}

export function renderDeletionPage(state: FormState, language: Language) {
  const { document, steps } = translations[language];
  const { heading, formatMessage } = steps[state.step];
  const formSection = html`<section>
    <h2>${heading}</h2>
    <p>${formatMessage(state.email)}</p>
    ${renderForm(state, language)}
  </section>`;
  return renderDocument(document, language, formSection);
}
