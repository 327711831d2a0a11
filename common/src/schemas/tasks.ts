import * as z from 'zod';
import {MAX_CHILD_COUNT} from './families';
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
  MAX_PAGE_SIZE,
  pageQuerySchema,
  timeSchema,
} from './primitives';
import {createRuleIssue} from './ruleIssues';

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

export const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const taskIconSchema = z.enum([
  'clipboard-text',
  'bed',
  'book-open-variant',
  'bag-personal',
  'sprout',
  'silverware-fork-knife',
  'broom',
  'dog',
  'run',
  'music',
]);
export type TaskIcon = z.infer<typeof taskIconSchema>;
const openTaskIconSchema = createOpenEnum(taskIconSchema, 'clipboard-text');

export const taskFieldsSchema = z.object({
  title: createLabelSchema('title_missing'),
  rewardPaise: createAmountSchema(1_00),
  repeat: taskRepeatSchema,
  dueTime: timeSchema.optional(),
  /** The due date of a one-time task. A daily task ignores it. */
  occurrenceDate: dateSchema.optional(),
  /** The days of a daily task: all seven by default. */
  weekdays: z
    .array(z.int().min(1).max(7))
    .max(7)
    .overwrite(weekdays => [...new Set(weekdays)].sort())
    .refine(
      weekdays => weekdays.length > 0,
      createRuleIssue({reason: 'weekdays_missing'}),
    )
    .optional(),
  icon: taskIconSchema.optional(),
});

export const newTaskSchema = z.object({
  childUserId: idSchema,
  ...taskFieldsSchema.shape,
  /** These children each get a task of their own too. */
  siblingUserIds: z.array(idSchema).max(MAX_CHILD_COUNT).optional(),
});
export type NewTask = z.infer<typeof newTaskSchema>;

export const taskChangeSchema = taskFieldsSchema.partial().extend({
  /** True applies a lower `rewardPaise` also to work that was rejected. */
  isLowerRewardConfirmed: z.boolean().optional(),
});
export type TaskChange = z.infer<typeof taskChangeSchema>;

const taskBaseSchema = z.object({
  id: idSchema,
  childUserId: idSchema,
  title: z.string(),
  icon: openTaskIconSchema.default('clipboard-text'),
  rewardPaise: z.int(),
  repeat: createOpenEnum(taskRepeatSchema, 'unknown'),
  dueTime: timeSchema,
  occurrenceDate: dateSchema,
  status: createOpenEnum(taskStatusSchema, 'unknown'),
});

/** A task definition, with the date and status of its latest occurrence. */
const taskDefinitionSchema = taskBaseSchema.extend({
  weekdays: z.array(z.int()).default(ALL_WEEKDAYS),
  /** The largest reward at which work that is now rejected was submitted. */
  rejectedRewardPaise: z.int().nullable().default(null),
});
export type TaskDefinition = z.infer<typeof taskDefinitionSchema>;
export const taskDefinitionPageSchema = createPageSchema(taskDefinitionSchema);

/** One occurrence of a task definition. */
export const taskSchema = taskBaseSchema.extend({
  definitionId: idSchema,
  rejectReason: z.string().nullable(),
  /** Set while the child can still submit the task. */
  expiresAt: instantSchema.nullable(),
  /** The streak up to this occurrence. Always 0 for a one-time task. */
  streakDayCount: z.int(),
});
export type Task = z.infer<typeof taskSchema>;
export const taskPageSchema = createPageSchema(taskSchema);

/** `closed` is `approved` together with the expired tasks. */
const taskGroupSchema = z.enum([
  'actionable',
  'submitted',
  'approved',
  'closed',
]);
export type TaskGroup = z.infer<typeof taskGroupSchema>;

export const taskQuerySchema = pageQuerySchema.extend({
  ...childQuerySchema.shape,
  group: taskGroupSchema.optional(),
});
export type TaskQuery = z.infer<typeof taskQuerySchema>;

export const taskRejectionSchema = z.object({
  reason: createRequiredTextSchema(MAX_NOTE_LENGTH, 'rejection_reason_missing'),
});

export const taskApprovalSchema = z.object({
  taskIds: z.array(idSchema).min(1).max(MAX_PAGE_SIZE),
});
export const taskApprovalResultSchema = z.object({totalPaise: z.int()});

/** Both dates are included. */
export const taskPauseSchema = z.object({
  startsOn: dateSchema,
  endsOn: dateSchema,
});
export type TaskPause = z.infer<typeof taskPauseSchema>;

/** `date` is any day of the week, and defaults to today. */
export const taskWeekQuerySchema = childQuerySchema.extend({
  date: dateSchema.optional(),
});

const taskWeekRowSchema = z.object({
  definitionId: idSchema,
  title: z.string(),
  icon: openTaskIconSchema,
  tasks: z.array(taskBaseSchema),
  /** The later days of the week that will have an occurrence. */
  upcomingDates: z.array(dateSchema),
});
export type TaskWeekRow = z.infer<typeof taskWeekRowSchema>;
export const taskWeekSchema = z.object({
  weekStart: dateSchema,
  rows: z.array(taskWeekRowSchema),
});
export type TaskWeek = z.infer<typeof taskWeekSchema>;

export const taskSummarySchema = z.object({
  /** The current or coming pause. */
  pause: taskPauseSchema.nullable().default(null),
  /** Open and rejected tasks, the nearest deadline first. */
  actionableTasks: z.array(taskSchema),
  /** The other tasks that are submitted, or were due or approved today. */
  recentTasks: z.array(taskSchema).default([]),
  submittedCount: z.int(),
  /** Their occurrences after `scheduledThroughOn` have not been created yet. */
  repeatingTasks: z
    .array(
      taskDefinitionSchema
        .pick({
          id: true,
          title: true,
          rewardPaise: true,
          dueTime: true,
          weekdays: true,
        })
        .extend({scheduledThroughOn: dateSchema}),
    )
    .default([]),
  weekEarnedPaise: z.int(),
  unearnedPaise: z.int(),
});
export type TaskSummary = z.infer<typeof taskSummarySchema>;
