import { legalDocumentNames } from '@mesura/core/legal/document';
import { getLegalDocument } from '@mesura/core/legal/getLegalDocument';
import { setUpBackend } from '../testing/fixtures';

const getBackend = setUpBackend();

test.each([
  ['/legal/terms', 'en-GB', 'Terms of Use'],
  ['/legal/terms', 'es-MX,en;q=0.8', 'Términos de uso'],
  ['/legal/privacy?lang=es', 'en', 'Política de privacidad'],
  ['/legal/privacy?lang=fr', 'fr', 'Privacy Policy'],
])('GET %s with Accept-Language %s serves "%s" without a token', async (url, tags, title) => {
  const response = await getBackend().as().get(url, { 'accept-language': tags });
  expect(response.body).toContain(`<h1>${title}</h1>`);
});

test.each(legalDocumentNames)('%s has the same structure in both languages', (name) => {
  const getOutline = (language) =>
    getLegalDocument(name, language).sections.map(({ id, paragraphs }) => [id, paragraphs.length]);
  expect(getOutline('es')).toEqual(getOutline('en'));
});
