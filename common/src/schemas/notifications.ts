import * as z from 'zod';
import {allowanceShortfallSchema, skipReasonSchema} from './allowances';
import {limitsSchema} from './cards';
import {declineCodeSchema} from './ledger';
import {metalOrderSchema, metalSchema, tradeSideSchema} from './metals';
import {openOutcomeSchema} from './outcomes';
import {
  createOpenEnum,
  createPageSchema,
  dateSchema,
  idSchema,
  instantSchema,
  MAX_PAGE_SIZE,
  timeSchema,
  unknownKindSchema,
} from './primitives';
import {taskPauseSchema} from './tasks';

const envelopeSchema = z.object({
  id: idSchema,
  /** The child whom the notification concerns. */
  childUserId: idSchema.nullable(),
  childName: z.string().nullable(),
  /** The member whose action caused it. */
  actorName: z.string().nullable().default(null),
  /** How the item ended, if the notification is about one that waited. */
  outcome: openOutcomeSchema.nullable().default(null),
  outcomeActorName: z.string().nullable().default(null),
  readAt: instantSchema.nullable(),
  createdAt: instantSchema,
});

function defineKinds<const Kind extends string, Values extends z.ZodRawShape>(
  kinds: Kind[],
  values: Values,
): z.ZodObject<
  typeof envelopeSchema.shape & {
    kind: z.ZodLiteral<Kind>;
    values: z.ZodObject<Values>;
  }
> {
  return z.object({
    ...envelopeSchema.shape,
    kind: z.literal(kinds),
    values: z.object(values),
  });
}

const amountPaise = z.int();
const optionalText = z.string().nullable();
const taskValues = {title: z.string(), amountPaise};
const jarValues = {savingsJarId: idSchema, goalName: z.string()};
const paymentValues = {
  transactionId: idSchema,
  amountPaise,
  merchantName: z.string(),
};

const declineFields = {
  declineCode: createOpenEnum(declineCodeSchema, 'unknown'),
  declineReason: z.string(),
};
const overrideValues = {amountPaise, merchantName: optionalText};

const knownNotificationSchema = z.discriminatedUnion('kind', [
  defineKinds(['child_joined', 'phone_changed'], {phone: z.string()}),
  defineKinds(['child_device_joined', 'parent_signed_in'], {
    deviceName: optionalText,
  }),
  defineKinds(['parent_joined', 'family_joined', 'parent_left'], {}),
  defineKinds(['topup_succeeded', 'topup_failed'], {amountPaise}),
  defineKinds(['auto_topup_scheduled'], {
    amountPaise,
    lastFour: z.string(),
    chargeOn: dateSchema,
    chargeTime: timeSchema,
  }),
  defineKinds(['auto_topup_failed'], {amountPaise, isTurnedOff: z.boolean()}),
  defineKinds(['auto_topup_stopped', 'allowance_paused'], {}),
  defineKinds(
    [
      'withdrawal_started',
      'withdrawal_awaits_transfer',
      'withdrawal_succeeded',
      'withdrawal_failed',
    ],
    {amountPaise},
  ),
  defineKinds(['allowance_changed'], {
    amountPaise,
    savingsPaise: z.int(),
    nextRunOn: dateSchema,
  }),
  defineKinds(['transfer_received', 'transfer_returned'], {
    transactionId: idSchema,
    amountPaise,
    note: optionalText,
  }),
  defineKinds(['money_requested'], {amountPaise, reason: optionalText}),
  defineKinds(['money_request_rejected'], {
    amountPaise,
    reason: optionalText,
    requestReason: z.string().optional(),
  }),
  defineKinds(['allowance_paid'], {
    transactionId: idSchema,
    amountPaise,
    savingsPaise: z.int(),
    autoDepositPaise: z.int().optional(),
  }),
  defineKinds(['allowance_skipped'], {
    amountPaise,
    dueOn: dateSchema,
    skipReason: createOpenEnum(skipReasonSchema, 'unknown'),
  }),
  defineKinds(['allowance_delayed'], {amountPaise, dueOn: dateSchema}),
  defineKinds(['allowance_shortfall'], allowanceShortfallSchema.shape),
  defineKinds(
    ['task_created', 'task_deleted', 'task_submitted', 'task_approved'],
    taskValues,
  ),
  defineKinds(['task_updated'], {
    ...taskValues,
    rejectedWorkPaise: z.int().optional(),
  }),
  // One notification reports all of a day's misses.
  defineKinds(['task_expired'], {
    ...taskValues,
    otherTitles: z.array(z.string()).optional(),
  }),
  defineKinds(['tasks_paused'], taskPauseSchema.shape),
  defineKinds(['tasks_resumed'], {}),
  defineKinds(['task_rejected'], {title: z.string(), reason: z.string()}),
  defineKinds(['jar_created', 'jar_closed', 'jar_goal_reached'], jarValues),
  // In these two, an optional value is present if it changed.
  defineKinds(['jar_updated'], {
    ...jarValues,
    previousGoalName: z.string().optional(),
    targetPaise: z.int().nullish(),
    isPrimary: z.boolean().optional(),
    targetDate: dateSchema.nullish(),
    autoDepositPaise: z.int().optional(),
    withdrawnMatchPaise: z.int().optional(),
  }),
  defineKinds(['limits_changed'], {
    ...limitsSchema.omit({accountId: true}).partial().shape,
    blockedMerchantGroups: limitsSchema.shape.blockedMerchantGroups
      .unwrap()
      .optional(),
  }),
  defineKinds(
    [
      'jar_deposited',
      'jar_withdrawn',
      'jar_transferred',
      'jar_purchased',
      'jar_match_offered',
      'jar_match_withdrawn',
    ],
    {...jarValues, amountPaise},
  ),
  defineKinds(
    ['card_approved', 'card_adjusted', 'card_reversed', 'card_refunded'],
    paymentValues,
  ),
  defineKinds(['card_declined'], {...paymentValues, ...declineFields}),
  defineKinds(['card_check_declined'], {
    merchantName: z.string(),
    ...declineFields,
  }),
  // A child's copy has neither optional value, and its `amountPaise` is their own part.
  defineKinds(['card_collected'], {
    ...paymentValues,
    accountPaise: z.int(),
    jarPaise: z.int(),
    walletPaise: z.int().optional(),
    outstandingPaise: z.int().optional(),
  }),
  defineKinds(['override_requested', 'override_rejected'], {
    ...overrideValues,
    reason: optionalText,
  }),
  defineKinds(['override_approved', 'override_cancelled'], overrideValues),
  defineKinds(['account_frozen', 'account_unfrozen'], {}),
  defineKinds(['correction_credited', 'correction_debited'], {
    transactionId: idSchema,
    amountPaise,
    reason: optionalText,
  }),
  defineKinds(['feedback_answered'], {topic: z.string(), note: optionalText}),
  defineKinds(['metal_traded', 'metal_trade_failed'], {
    metal: metalSchema,
    side: tradeSideSchema,
    milligrams: z.int(),
    amountPaise,
  }),
  defineKinds(['metal_requested', 'metal_request_rejected'], {
    ...metalOrderSchema.shape,
    reason: optionalText,
  }),
  defineKinds(['quiz_completed'], {
    score: z.int(),
    amountPaise,
    isRewardPending: z.boolean(),
  }),
  defineKinds(['quiz_reward_paid', 'quiz_reward_rejected'], {
    amountPaise,
    reason: optionalText,
  }),
]);

export const notificationSchema = z.union([
  knownNotificationSchema,
  envelopeSchema.extend({kind: unknownKindSchema, values: z.object({})}),
]);
export type Notification = z.infer<typeof notificationSchema>;
export type NotificationKind = Notification['kind'];
export const notificationPageSchema = createPageSchema(notificationSchema);

type SelectContent<Variant> = Variant extends Notification
  ? {kind: Variant['kind']; values: Omit<Variant['values'], 'declineReason'>}
  : never;

/** What the server stores: a `kind` with its matching `values`, and no sentence. */
export type NotificationContent = SelectContent<
  z.infer<typeof knownNotificationSchema>
>;

/** Without `ids`, every notification is marked as read. */
export const notificationReadSchema = z.object({
  ids: z.array(idSchema).max(MAX_PAGE_SIZE).optional(),
});

export const notificationSettingsSchema = z.object({isSmsEnabled: z.boolean()});
