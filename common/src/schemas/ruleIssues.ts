import * as z from 'zod';
import type {Locale} from '../i18n/catalogues';
import {describeRefusal, type Refusal} from '../i18n/messages';

// A product rule in a schema fails with a `Refusal`: forms show its message beside
// the field, and the server answers 422 with it. Any other failure is a 400.

/** Returns the argument for zod's `refine` or `addIssue`. */
export function createRuleIssue(refusal: Refusal): {
  code: 'custom';
  params: Refusal;
} {
  return {code: 'custom', params: refusal};
}

/** Returns the `error` option of a parse, which gives each rule's issue its message. */
export function createErrorMap(locale: Locale): z.core.$ZodErrorMap {
  return issue =>
    issue.code === 'custom'
      ? describeRefusal(locale, issue.params as Refusal)
      : undefined;
}
