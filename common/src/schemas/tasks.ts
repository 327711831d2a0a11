import * as z from 'zod';
import {
  childQuerySchema,
  createAmountSchema,
  createLabelSchema,
  createOpenEnum,
  createPageSchema,
  createRequiredTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_NOTE_LENGTH,
  pageQuerySchema,
  timeSchema,
} from './primitives';

export const taskRepeatSchema = z.enum(['once', 'daily']);
export type TaskRepeat = z.infer<typeof taskRepeatSchema>;

const taskStatusSchema = z.enum([
  'open',
  'submitted',
  'approved',
  'rejected',
  'expired',
]);
export type TaskStatus = z.infer<typeof taskStatusSchema>;

export const newTaskSchema = z.object({
  childUserId: idSchema,
  title: createLabelSchema('title_missing'),
  rewardPaise: createAmountSchema(1_00),
  repeat: taskRepeatSchema,
  dueTime: timeSchema.optional(),
  /** The due date of a one-time task. A daily task ignores it. */
  occurrenceDate: dateSchema.optional(),
});
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskChangeSchema = newTaskSchema
  .omit({childUserId: true})
  .partial();
export type TaskChange = z.infer<typeof taskChangeSchema>;

/** A task definition, with the date and status of its latest occurrence. */
const taskDefinitionSchema = z.object({
  id: idSchema,
  childUserId: idSchema,
  title: z.string(),
  rewardPaise: z.int(),
  repeat: createOpenEnum(taskRepeatSchema, 'unknown'),
  dueTime: timeSchema,
  occurrenceDate: dateSchema,
  status: createOpenEnum(taskStatusSchema, 'unknown'),
});
export type TaskDefinition = z.infer<typeof taskDefinitionSchema>;
export const taskDefinitionPageSchema = createPageSchema(taskDefinitionSchema);

/** One occurrence of a task definition. */
export const taskSchema = taskDefinitionSchema.extend({
  definitionId: idSchema,
  rejectReason: z.string().nullable(),
  /** Set while the child can still submit the task. */
  expiresAt: instantSchema.nullable(),
  /** The streak up to this occurrence. Always 0 for a one-time task. */
  streakDayCount: z.int(),
});
export type Task = z.infer<typeof taskSchema>;
export const taskPageSchema = createPageSchema(taskSchema);

export const taskGroupSchema = z.enum(['actionable', 'submitted', 'closed']);
export type TaskGroup = z.infer<typeof taskGroupSchema>;

export const taskQuerySchema = pageQuerySchema.extend({
  ...childQuerySchema.shape,
  group: taskGroupSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const taskRejectionSchema = z.object({
  reason: createRequiredTextSchema(MAX_NOTE_LENGTH, 'rejection_reason_missing'),
});

export const taskSummarySchema = z.object({
  /** Open and rejected tasks, the nearest deadline first. */
  actionableTasks: z.array(taskSchema),
  /** The other tasks that are submitted, or were due or approved today. */
  recentTasks: z.array(taskSchema).default([]),
  submittedCount: z.int(),
  weekEarnedPaise: z.int(),
  unearnedPaise: z.int(),
});
export type TaskSummary = z.infer<typeof taskSummarySchema>;
