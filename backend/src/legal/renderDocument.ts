import { languages, type Language } from '@mesura/core/language';
import type { LegalDocument } from '@mesura/core/legal/document';
import { html, type SafeHtml } from '../http/html';
import { LOGO, type Page } from '../http/page';

const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

const STYLES = `
main { max-width: 680px; margin: 0 auto; padding: 24px 16px 48px; }
nav { display: flex; align-items: center; gap: 12px; }
nav svg { width: 36px; }
nav strong { flex: 1; font-size: 17px; }
nav a { padding: 12px 0; }
h1 { margin: 32px 0 0; font-size: 28px; letter-spacing: -0.03em; }
h2 { margin: 0; font-size: 17px; }
p { margin: 8px 0 0; overflow-wrap: anywhere; color: var(--secondary); }
.summary { margin: 16px 0 24px; font-size: 17px; color: var(--text); }
section {
  margin-top: 12px; padding: 20px; border-radius: 20px;
  background: var(--card); box-shadow: var(--card-shadow);
}
form { display: grid; gap: 8px; margin-top: 16px; }
label { font-size: 13px; font-weight: 500; color: var(--secondary); }
input, button { min-height: 48px; font: inherit; font-size: 16px; }
input {
  width: 100%; padding: 0 12px; border: 1.5px solid var(--line); border-radius: 14px;
  background: var(--inset); color: inherit;
}
button {
  margin-top: 4px; border: 0; border-radius: 999px; font-weight: 600; cursor: pointer;
  background: var(--primary); color: var(--on-primary);
}
button.danger, .error { background: var(--danger-tint); color: var(--danger); }
.error { margin: 0; padding: 10px 12px; border-radius: 14px; font-size: 13px; font-weight: 500; }
form a { padding: 12px; text-align: center; }
`;

/** `leadSection` is inserted between the summary and the sections of `document`. */
export function renderDocument(
  document: LegalDocument,
  language: Language,
  leadSection?: SafeHtml,
): Page {
  const { title, updated, summary, sections } = document;
  const languageLinks = languages
    .filter((code) => code !== language)
    .map((code) => html`<a href="?lang=${code}" lang="${code}">${LANGUAGE_NAMES[code]}</a>`);
  const sectionElements = sections.map(
    ({ id, heading, paragraphs }) =>
      html`<section id="${id}">
        <h2>${heading}</h2>
        ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
      </section>`,
  );
  const body = html`<main>
    <nav>${LOGO}<strong>Mesura</strong>${languageLinks}</nav>
    <h1>${title}</h1>
    <p>${updated}</p>
    <p class="summary">${summary}</p>
    ${leadSection} ${sectionElements}
  </main>`;
  return { title: `${title} · Mesura`, language, body, styles: STYLES };
}
