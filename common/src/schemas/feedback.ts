import * as z from 'zod';
import {
  createLabelSchema,
  createPageSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from './primitives';

const MAX_FEEDBACK_LENGTH = 1_000;

export const privacyContactSchema = z.object({
  grievanceContact: z.string().nullable(),
});

export const newFeedbackSchema = z.object({
  topic: createLabelSchema('topic_missing'),
  message: createRequiredTextSchema(MAX_FEEDBACK_LENGTH, 'message_missing'),
});
export type NewFeedback = z.infer<typeof newFeedbackSchema>;

const feedbackSchema = z.object({
  id: idSchema,
  userId: idSchema,
  phone: z.string().nullable(),
  topic: z.string(),
  message: z.string(),
  repliedAt: instantSchema.nullable().default(null),
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;
export const feedbackPageSchema = createPageSchema(feedbackSchema);
