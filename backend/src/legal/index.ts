import { legalDocumentNames } from '@mesura/core/legal/document';
import { getLegalDocument } from '@mesura/core/legal/getLegalDocument';
import type { Context } from '../context';
import { sendPage } from '../http/page';
import { serveDeletionPage } from './deletion';
import { getPageLanguage } from './getPageLanguage';
import { renderDocument } from './renderDocument';

/** The public pages that the store listings link to. */
export async function serveLegal(context: Context) {
  for (const name of legalDocumentNames) {
    context.app.get(`/legal/${name}`, (request, reply) => {
      const language = getPageLanguage(request);
      const page = renderDocument(getLegalDocument(name, language), language);
      return sendPage(reply.header('vary', 'accept-language'), page);
    });
  }
  await serveDeletionPage(context);
}
