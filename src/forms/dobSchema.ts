import {
  createRuleIssue,
  dateTextSchema,
  getAgeRefusal,
  type Role,
} from '@potli/common';
import type * as z from 'zod';
import {getServerDate} from '../services/api/serverTime';

/** A typed date of birth that suits `role` today. */
export function createDobSchema(role: Role): z.ZodType<string, string> {
  return dateTextSchema.superRefine((dob, context) => {
    const refusal = getAgeRefusal(role, dob, getServerDate());
    if (refusal) {
      context.addIssue(createRuleIssue(refusal));
    }
  });
}
