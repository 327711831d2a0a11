import {dateTextSchema, getAgeError, type Role} from '@potli/common';
import type * as z from 'zod';
import {getServerDate} from '../services/api/serverTime';

/** A typed date of birth that suits `role` today. */
export function createDobSchema(role: Role): z.ZodType<string, string> {
  return dateTextSchema.superRefine((dob, context) => {
    const message = getAgeError(role, dob, getServerDate());
    if (message) {
      context.addIssue(message);
    }
  });
}
