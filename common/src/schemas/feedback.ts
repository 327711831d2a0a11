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
  topic: createLabelSchema('Choose a topic'),
  message: createRequiredTextSchema(MAX_FEEDBACK_LENGTH, 'Write a message'),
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
