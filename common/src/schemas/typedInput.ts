import * as z from 'zod';
import {parseTypedDate} from '../values/dates';
import {parseRupees, type ParsedDecimal} from '../values/money';
import {parseGrams} from '../values/weights';
import {createRuleIssue} from './ruleIssues';

// Forms pipe these into the request schemas, so each rule is declared once.

function createDecimalTextSchema(
  parseText: (text: string) => ParsedDecimal,
): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const result = parseText(text);
    if (!result.isValid) {
      context.addIssue(createRuleIssue(result.refusal));
      return z.NEVER;
    }
    return result.value;
  });
}

export const rupeesTextSchema = createDecimalTextSchema(parseRupees);
export const gramsTextSchema = createDecimalTextSchema(parseGrams);

export const dateTextSchema = z.string().transform((text, context) => {
  const date = parseTypedDate(text);
  if (date === null || !/^(19|20)/.test(date)) {
    context.addIssue(createRuleIssue({reason: 'date_malformed'}));
    return z.NEVER;
  }
  return date;
});
