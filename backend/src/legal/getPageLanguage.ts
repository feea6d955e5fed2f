import { preferredLanguage } from '@mesura/core/language';
import type { FastifyRequest } from 'fastify';

/** `?lang=` overrides Accept-Language. */
export function getPageLanguage({ query, headers }: FastifyRequest) {
  const { lang } = query as { lang?: unknown };
  const acceptedTags = headers['accept-language']?.split(',') ?? [];
  return preferredLanguage([String(lang), ...acceptedTags]);
}
