import {z} from 'zod';
import {phoneSchema} from './auth';
import {accountSchema} from './families';
import {newFeedbackSchema} from './feedback';
import {metalSchema} from './metals';
import {
  amountSchema,
  createPageSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_NOTE_LENGTH,
  nameSchema,
} from './primitives';

/** The operations token is shared, so each support request names who sends it. */
const agentSchema = z.object({agentName: nameSchema});
const reasonSchema = createRequiredTextSchema(
  MAX_NOTE_LENGTH,
  'support_reason_missing',
);

export const familyLookupSchema = agentSchema.extend({phone: phoneSchema});
export type FamilyLookup = z.infer<typeof familyLookupSchema>;

export const familyReportSchema = z.object({
  familyId: idSchema,
  walletBalancePaise: z.int(),
  members: z.array(
    z.object({
      id: idSchema,
      role: z.string(),
      name: z.string(),
      dob: dateSchema,
      phone: z.string().nullable(),
      /** A child's own account, or for a parent the wallet. */
      account: accountSchema,
      jarBalancePaise: z.int(),
      heldMilligrams: z.record(metalSchema, z.int()),
    }),
  ),
  pendingItems: z.array(
    z.object({
      kind: z.string(),
      id: idSchema,
      userId: idSchema.nullable(),
      amountPaise: z.int().nullable(),
      createdAt: instantSchema,
    }),
  ),
});
export type FamilyReport = z.infer<typeof familyReportSchema>;

export const phoneRecoverySchema = agentSchema.extend({
  phone: phoneSchema,
  reason: reasonSchema,
});
export type PhoneRecovery = z.infer<typeof phoneRecoverySchema>;

export const newCorrectionSchema = agentSchema.extend({
  /** A child, or a parent for the wallet. */
  userId: idSchema,
  direction: z.enum(['credit', 'debit']),
  amountPaise: amountSchema,
  /** The family sees it. */
  reason: reasonSchema,
});
export type NewCorrection = z.infer<typeof newCorrectionSchema>;

export const feedbackReplySchema = agentSchema.extend({
  message: newFeedbackSchema.shape.message,
});
export type FeedbackReply = z.infer<typeof feedbackReplySchema>;

const auditEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    'family_lookup',
    'phone_recovery',
    'correction',
    'feedback_reply',
  ]),
  agentName: z.string(),
  /** Null for a lookup that found nobody. */
  userId: idSchema.nullable(),
  /** The transaction or the feedback. */
  subjectId: idSchema.nullable(),
  amountPaise: z.int().nullable(),
  reason: z.string().nullable(),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const auditPageSchema = createPageSchema(auditEntrySchema);
