import * as z from 'zod';
import {
  createLabelSchema,
  createPageSchema,
  createRequiredTextSchema,
  idSchema,
  instantSchema,
} from './primitives';

const MAX_FEEDBACK_LENGTH = 1_000;

export const newFeedbackSchema = z.object({
  topic: createLabelSchema('topic_missing'),
  message: createRequiredTextSchema(MAX_FEEDBACK_LENGTH, 'message_missing'),
});
export type NewFeedback = z.infer<typeof newFeedbackSchema>;

const feedbackSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The sender's number, so that the team can reply. */
  phone: z.string().nullable(),
  topic: z.string(),
  message: z.string(),
  createdAt: instantSchema,
});
export type Feedback = z.infer<typeof feedbackSchema>;
export const feedbackPageSchema = createPageSchema(feedbackSchema);
