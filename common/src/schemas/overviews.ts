import * as z from 'zod';
import {
  allowanceRunSchema,
  allowanceSchema,
  allowanceShortfallSchema,
} from './allowances';
import {limitsSchema} from './cards';
import {
  accountSchema,
  inviteSchema,
  parentInviteSchema,
  userSchema,
} from './families';
import {ledgerEntrySchema} from './ledger';
import {limitOverrideSchema} from './limitOverrides';
import {metalHoldingSchema, metalRequestSchema} from './metals';
import {notificationSchema} from './notifications';
import {recentOutcomesSchema} from './outcomes';
import {idSchema} from './primitives';
import {currentQuizSchema} from './quizzes';
import {rewardPromptSchema, savingsJarSchema} from './savings';
import {totalsSchema} from './spending';
import {taskSummarySchema} from './tasks';
import {autoTopupSchema} from './topups';
import {moneyRequestSchema} from './transfers';

const childSummarySchema = z.object({
  user: userSchema,
  account: accountSchema,
  limits: limitsSchema,
  allowance: allowanceSchema.nullable(),
  weekTotals: totalsSchema,
  spendableTodayPaise: z.int(),
  dailyCapUsedPaise: z.int().default(0),
  /** True while the family owes part of one of the child's payments. */
  isCardSuspended: z.boolean().default(false),
  /** Those that are open, or approved and still usable. */
  limitOverrides: z.array(limitOverrideSchema).default([]),
});
export type ChildSummary = z.infer<typeof childSummarySchema>;

/** What Child Home and Child Detail show. */
export const childOverviewSchema = childSummarySchema.extend({
  parentName: z.string(),
  isSmsEnabled: z.boolean().default(true),
  otherParentName: z.string().nullable().default(null),
  /** Null until the issuer has issued the card. */
  cardLastFour: z.string().nullable(),
  latestAllowanceRun: allowanceRunSchema.omit({skipReason: true}).nullable(),
  savingsJars: z.array(savingsJarSchema),
  rewardPrompt: rewardPromptSchema.nullable().default(null),
  taskSummary: taskSummarySchema,
  moneyRequests: z.array(moneyRequestSchema),
  metalHoldings: z.array(metalHoldingSchema),
  metalRequests: z.array(metalRequestSchema),
  quiz: currentQuizSchema.omit({questions: true}),
  recentEntries: z.array(ledgerEntrySchema),
  recentOutcomes: recentOutcomesSchema,
});
export type ChildOverview = z.infer<typeof childOverviewSchema>;

const parentOverviewSchema = z.object({
  children: z.array(childSummarySchema),
  invites: z.array(inviteSchema),
  parents: z.array(userSchema).default([]),
  isOwner: z.boolean().default(true),
  parentInvite: parentInviteSchema
    .extend({phone: z.string()})
    .nullable()
    .default(null),
  /** The children who have neither a number nor a session, and so need an invite. */
  signedOutChildIds: z.array(idSchema).default([]),
  approvalCount: z.int(),
  allowanceShortfall: allowanceShortfallSchema.nullable(),
  /** The newest 100. */
  skippedAllowanceRuns: z.array(allowanceRunSchema),
  /** The count and sum of the skipped runs that are older than those. */
  olderSkippedRuns: z
    .object({runCount: z.int(), totalPaise: z.int()})
    .default({runCount: 0, totalPaise: 0}),
  autoTopup: autoTopupSchema.nullable().default(null),
  pendingTopupPaise: z.int(),
  /** What the family owes for card payments. */
  outstandingPaise: z.int().default(0),
  isSmsEnabled: z.boolean(),
});
export type ParentOverview = z.infer<typeof parentOverviewSchema>;

/** Everything that the home screen shows. All but `phone` is empty before joining a family. */
export const meSchema = z.object({
  phone: z.string().nullable(),
  user: userSchema.nullable(),
  account: accountSchema.nullable(),
  parentOverview: parentOverviewSchema.nullable(),
  childOverview: childOverviewSchema.nullable(),
  /** Counted up to 100. */
  unreadNotificationCount: z.int(),
  /** The newest ten, from which the app raises alerts. */
  unreadNotifications: z.array(notificationSchema),
});
export type Me = z.infer<typeof meSchema>;

/** A blocker's message, with its `reason` and the child or jar that it concerns. */
const deletionStepSchema = z.object({
  reason: z.string(),
  message: z.string(),
  subjectId: idSchema.optional(),
});
export type DeletionStep = z.infer<typeof deletionStepSchema>;

export const deletionCheckSchema = z.object({
  steps: z.array(deletionStepSchema).default([]),
  /** What still prevents the deletion, in the user's words. */
  blockers: z.array(z.string()),
  /** The open requests that the deletion would drop. */
  openRequestCount: z.int().default(0),
});
export type DeletionCheck = z.infer<typeof deletionCheckSchema>;
