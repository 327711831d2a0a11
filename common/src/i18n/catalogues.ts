import {z} from 'zod';
import english from './en.json';
import hindi from './hi.json';

/** The messages that the server writes, or that it shares with the app. */
export const SHARED_CATALOGUES = {en: english, hi: hindi} satisfies Record<
  string,
  typeof english
>;

export type Locale = keyof typeof SHARED_CATALOGUES;
export const localeSchema = z.enum(Object.keys(SHARED_CATALOGUES) as Locale[]);

export const DEFAULT_LOCALE: Locale = 'en';
