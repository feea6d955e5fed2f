import { languages, preferredLanguage, type Language } from '@mesura/core/language';
import {
  getLegalDocument,
  legalDocumentNames,
  type LegalDocumentName,
} from '@mesura/core/legal/document';
import type { Context } from '../context';
import { html } from '../http/html';
import { LOGO, sendPage, type Page } from '../http/page';

const LANGUAGE_NAMES = { en: 'English', es: 'Español' };

const STYLES = `
main { max-width: 680px; margin: 0 auto; padding: 24px 16px 48px; }
nav { display: flex; align-items: center; gap: 12px; }
nav svg { width: 36px; }
nav strong { flex: 1; font-size: 17px; }
nav a { padding: 12px 0; }
h1 { margin: 32px 0 0; font-size: 28px; letter-spacing: -0.03em; }
h2 { margin: 0; font-size: 17px; }
p { margin: 8px 0 0; color: var(--secondary); }
.summary { margin: 16px 0 24px; font-size: 17px; color: var(--text); }
section {
  margin-top: 12px; padding: 20px; border-radius: 20px;
  background: var(--card); box-shadow: var(--card-shadow);
}
`;

function renderLegalPage(name: LegalDocumentName, language: Language): Page {
  const { title, updated, summary, sections } = getLegalDocument(name, language);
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
    ${sectionElements}
  </main>`;
  return { title: `${title} · Mesura`, language, body, styles: STYLES };
}

/** The public pages that the store listings link to. `?lang=` overrides Accept-Language. */
export function serveLegal({ app }: Context) {
  for (const name of legalDocumentNames) {
    app.get<{ Querystring: { lang?: unknown } }>(`/legal/${name}`, ({ query, headers }, reply) => {
      const acceptedTags = headers['accept-language']?.split(',') ?? [];
      const language = preferredLanguage([String(query.lang), ...acceptedTags]);
      return sendPage(reply.header('vary', 'accept-language'), renderLegalPage(name, language));
    });
  }
}
