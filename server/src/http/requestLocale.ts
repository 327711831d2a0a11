import {DEFAULT_LOCALE, localeSchema, type Locale} from '@potli/common';
import type {FastifyRequest} from 'fastify';
import Negotiator from 'negotiator';

/** Returns the supported locale that the Accept-Language header prefers. */
export function getRequestLocale(request: FastifyRequest): Locale {
  const locale = new Negotiator(request).language(localeSchema.options);
  return localeSchema.parse(locale ?? DEFAULT_LOCALE);
}
