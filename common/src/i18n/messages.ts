import {SHARED_CATALOGUES, type Locale} from './catalogues';
import type english from './en.json';
import {createTranslator} from './translator';

type Catalogue = typeof english;

/** A section of the shared catalogue and one of its keys, joined by a dot. */
export type MessageKey = {
  [
    Section in keyof Catalogue
  ]: `${Section}.${keyof Catalogue[Section] & string}`;
}[keyof Catalogue];

export type RefusalReason = keyof Catalogue['refusals'];

/** Why a rule refuses, with the values that the message of `reason` names. */
export interface Refusal {
  reason: RefusalReason;
  [valueName: string]: string | number;
}

const translator = createTranslator(SHARED_CATALOGUES);

/** Returns an empty string for a `key` that a newer release stored. */
export function translateMessage(
  locale: Locale,
  key: MessageKey,
  values: object = {},
): string {
  return translator.t(key, {lng: locale, replace: values, defaultValue: ''});
}

export function describeRefusal(locale: Locale, refusal: Refusal): string {
  return translateMessage(locale, `refusals.${refusal.reason}`, refusal);
}
