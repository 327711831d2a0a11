import type {
  AccountStatus,
  AuditEntry,
  BudgetChange,
  CardEventResult,
  CashEntry,
  Category,
  Channel,
  DeclineCode,
  DeclineValues,
  JarIcon,
  LedgerKind,
  LedgerStatus,
  Limits,
  Locale,
  MerchantGroup,
  Metal,
  MetalOrder,
  NewQuiz,
  NotificationContent,
  Outcome,
  PaymentMethod,
  RequestStatus,
  Role,
  SkipReason,
  TaskIcon,
  TaskPause,
  TaskRepeat,
  TaskStatus,
  TradeSide,
  TradeStatus,
  User,
  WithdrawalStatus,
} from '@potli/common';
import type {Generated, JSONColumnType} from 'kysely';

export type AccountType = 'parent_wallet' | 'child_account' | 'savings_jar';

export type SystemAccount =
  | 'topup_funding'
  | 'card_settlement'
  | 'card_losses'
  | 'pending_withdrawals'
  | 'bank_payouts'
  | 'card_receivables'
  | 'metal_provider'
  | 'corrections'
  | 'gst';

/** What a transaction is for, where no user wrote a note. `type` is a key of the catalogue's `ledgerNotes`. */
export type LedgerDetails =
  | {
      type:
        | 'allowance_share'
        | 'auto_deposit'
        | 'jar_transfer'
        | 'goal_match'
        | 'goal_purchase'
        | 'auto_topup'
        | 'withdrawal_failed';
    }
  | {
      type:
        | 'limit_override'
        | 'hold_released'
        | `capture_${'lower' | 'higher' | 'late'}`;
    }
  | {type: 'collection' | 'jar_collection' | 'wallet_collection'}
  | {type: 'quiz_reward'; title: string}
  | {type: `${Metal}_trade`; milligrams: number};

/** `sequence` is the order of insertion. */
interface SequencedRow {
  id: Generated<string>;
  sequence: Generated<number>;
}

/** A child's request that waits for the parent. */
interface RequestRow extends SequencedRow {
  rejectReason: string | null;
  childUserId: string;
  status: RequestStatus;
  createdAt: Date;
}

interface TaskFields extends SequencedRow {
  familyId: string;
  childUserId: string;
  title: string;
  rewardPaise: number;
  repeat: TaskRepeat;
  dueTime: string;
  icon: TaskIcon;
}

export interface Tables {
  families: {
    id: string;
    name: string | null;
    ownerUserId: string;
    createdAt: Date;
  };
  users: SequencedRow & {
    familyId: string;
    role: Role;
    name: string;
    /** Null means `name`. */
    displayName: string | null;
    dob: string;
    phone: string | null;
    isSmsEnabled: Generated<boolean>;
    locale: Generated<Locale>;
    isLocaleChosen: Generated<boolean>;
    quizRewardPaise: Generated<number>;
    avatar: User['avatar'];
    color: User['color'];
    /** The ledger `sequence` of the newest reward whose prompt the child has answered. */
    answeredRewardSequence: Generated<number>;
    createdAt: Date;
  };
  accounts: {
    id: Generated<string>;
    familyId: string;
    /** Set for a child's account, until the child is deleted. */
    userId: string | null;
    type: AccountType;
    balancePaise: Generated<number>;
    status: Generated<AccountStatus>;
  };
  spendingLimits: Omit<Limits, 'blockedMerchantGroups'> & {
    blockedMerchantGroups: Generated<MerchantGroup[]>;
  };
  limitOverrides: RequestRow & {
    amountPaise: number;
    reason: string;
    merchantName: string | null;
    declinedTransactionId: string | null;
    savingsJarId: string | null;
    /** Set on approval. */
    expiresAt: Date | null;
    usedTransactionId: string | null;
  };
  /** A jar shares its `id` with its account. */
  savingsJars: SequencedRow & {
    childUserId: string;
    goalName: string;
    icon: JarIcon;
    targetPaise: number | null;
    isPrimary: Generated<boolean>;
    targetDate: string | null;
    autoDepositPaise: Generated<number>;
    matchPaise: Generated<number>;
    /** Set if the jar was closed to buy its goal. */
    pricePaise: number | null;
    startedAt: Date;
    reachedAt: Date | null;
    closedAt: Date | null;
  };
  invites: {
    id: Generated<string>;
    code: string;
    familyId: string;
    childName: string;
    childDisplayName: string | null;
    childDob: string;
    childUserId: string | null;
    consentedAt: Date;
    inviterUserId: string | null;
    expiresAt: Date;
    usedAt: Date | null;
  };
  parentInvites: {
    familyId: string;
    code: string;
    phone: string;
    expiresAt: Date;
  };
  otpCodes: {
    subjectHash: Buffer;
    codeHash: Buffer;
    attemptCount: number;
    isUsed: boolean;
    expiresAt: Date;
  };
  rateLimitEvents: {key: string; createdAt: Date};
  sessions: {
    id: Generated<string>;
    /** Until its number joins a family, a session has `phone` in place of `userId`. */
    userId: string | null;
    phone: string | null;
    deviceName: string | null;
    lastUsedTokenId: string | null;
    refreshedAt: Date;
  };
  sessionTokens: {
    id: Generated<string>;
    sessionId: string;
    previousTokenId: string | null;
    accessTokenHash: Buffer;
    refreshTokenHash: Buffer;
    createdAt: Date;
  };
  feedback: SequencedRow & {
    userId: string;
    topic: string;
    message: string;
    repliedAt: Date | null;
    createdAt: Date;
  };
  auditEntries: SequencedRow & Omit<AuditEntry, 'id'>;
  ledgerTransactions: SequencedRow & {
    familyId: string;
    kind: LedgerKind;
    status: LedgerStatus;
    amountPaise: number;
    childUserId: string | null;
    /** The accounts whose histories list the transaction. */
    walletAccountId: string | null;
    childAccountId: string | null;
    jarAccountId: string | null;
    note: string | null;
    details: LedgerDetails | null;
    searchText: string;
    merchantName: string | null;
    channel: Channel | null;
    category: Category | null;
    merchantCategoryCode: string | null;
    declineCode: DeclineCode | null;
    declineValues: DeclineValues | null;
    /** The card payment or metal purchase that this transaction adjusts, returns or refunds. */
    originalTransactionId: string | null;
    /** The member who made the transaction. Null for a job or a card event. */
    actorUserId: string | null;
    createdAt: Date;
  };
  ledgerEntries: {
    transactionId: string;
    sequence: Generated<number>;
    accountId: string | null;
    systemAccount: SystemAccount | null;
    amountPaise: number;
    balanceAfterPaise: number | null;
    createdAt: Date;
  };
  idempotencyRecords: {
    userId: string;
    key: string;
    status: 'pending' | 'completed' | 'cancelled';
    requestHash: Buffer | null;
    statusCode: number | null;
    bodyJson: string | null;
    createdAt: Date;
  };
  paymentMethods: SequencedRow &
    Omit<PaymentMethod, 'id'> & {
      userId: string;
      token: Generated<string>;
      /** It is `pending` until the charge that saves it succeeds, and `removed` until the gateway has deleted it. */
      status: 'pending' | 'active' | 'removed';
      nextAttemptAt: Date | null;
    };
  autoTopups: {
    familyId: string;
    paymentMethodId: string;
    amountPaise: number;
    /** The latest day whose 18:00 check has run. */
    checkedOn: string;
    pausedUntil: Date | null;
    failureCount: Generated<number>;
    /** These two are set while a notice is open. `noticeId` becomes the top-up's id. */
    noticeId: string | null;
    chargeAt: Date | null;
  };
  /** A withdrawal shares its `id` with its ledger transaction. */
  walletWithdrawals: SequencedRow & {
    familyId: string;
    userId: string;
    idempotencyKey: string;
    amountPaise: number;
    createdAt: Date;
  };
  withdrawalParts: SequencedRow & {
    withdrawalId: string;
    topupId: string | null;
    amountPaise: number;
    method: 'card' | 'bank';
    status: WithdrawalStatus;
    nextAttemptAt: Date | null;
  };
  topups: SequencedRow & {
    paymentMethodId: string | null;
    /** Set for an automatic top-up. */
    noticedAt: Date | null;
    familyId: string;
    /** The parent who pays. */
    userId: string;
    idempotencyKey: string;
    amountPaise: number;
    status: 'pending' | 'succeeded' | 'failed';
    /** When to ask the gateway for the outcome. */
    nextAttemptAt: Date | null;
    createdAt: Date;
  };
  moneyRequests: RequestRow & {amountPaise: number; reason: string};
  notifications: SequencedRow & {
    userId: string;
    childUserId: string | null;
    subjectId: string | null;
    content: JSONColumnType<NotificationContent>;
    readAt: Date | null;
    actorUserId: string | null;
    outcome: Outcome | null;
    outcomeUserId: string | null;
    handledAt: Date | null;
    /** When to send the SMS of an urgent notification. */
    nextAttemptAt: Date | null;
    smsSentAt: Date | null;
    createdAt: Date;
  };
  allowances: SequencedRow & {
    familyId: string;
    childUserId: string;
    amountPaise: number;
    weekday: number;
    savingsPercent: number;
    /** Null while the rule is off. */
    nextRunOn: string | null;
    lastRunOn: string | null;
  };
  allowanceRuns: SequencedRow & {
    childUserId: string;
    dueOn: string;
    amountPaise: number;
    savingsPaise: number;
    autoDepositPaise: number;
    status: 'paid' | 'skipped' | 'dismissed';
    skipReason: SkipReason | null;
    paidAt: Date | null;
  };
  taskDefinitions: TaskFields & {
    weekdays: number[];
    /** The occurrences up to this date have been created. */
    scheduledThroughOn: string;
  };
  taskPauses: TaskPause & {childUserId: string};
  tasks: TaskFields & {
    definitionId: string;
    occurrenceDate: string;
    status: TaskStatus;
    rejectReason: string | null;
    expiresAt: Date | null;
    submittedAt: Date | null;
    approvedAt: Date | null;
    /** These two describe the latest rejection, and stay set after a resubmission. */
    rejectedAt: Date | null;
    rejectedRewardPaise: number | null;
    /** The day whose notification reports the miss. */
    missedOn: string | null;
  };
  cards: {
    id: Generated<string>;
    familyId: string;
    accountId: string;
    childUserId: string;
    lastFour: string | null;
    closedAt: Date | null;
    /** When to ask the issuer to issue or close the card. */
    nextAttemptAt: Date | null;
  };
  cardPayments: {
    authorizationId: string;
    transactionId: string;
    familyId: string;
    cardId: string;
    capturedPaise: Generated<number>;
    /** These three are parts of `capturedPaise` that no refund has repaid: the wallet's, the family's debt, and the operator's. */
    walletPaise: Generated<number>;
    outstandingPaise: Generated<number>;
    lossPaise: Generated<number>;
    refundedPaise: Generated<number>;
    /** Set while the authorized amount is held. */
    releaseAt: Date | null;
  };
  cardEvents: {
    eventId: string;
    contentHash: Buffer;
    result: JSONColumnType<Omit<CardEventResult, 'declineReason'>>;
    createdAt: Date;
  };
  budgets: {
    childUserId: string;
    plannedPaise: JSONColumnType<BudgetChange['plannedPaise']>;
    updatedOn: string | null;
    /** The total that applied in the week before that of `updatedOn`. */
    previousTotalPaise: number | null;
  };
  cashEntries: SequencedRow &
    Omit<CashEntry, 'id' | 'kind'> & {searchText: string};
  metalPrices: {
    quoteId: Generated<string>;
    sequence: Generated<number>;
    metal: Metal;
    buyPerGramPaise: number;
    sellPerGramPaise: number;
    publishedAt: Date;
    validUntil: Date;
  };
  metalHoldings: {userId: string; metal: Metal; milligrams: number};
  /** A trade shares its `id` with its ledger transaction. */
  metalTrades: SequencedRow & {
    familyId: string;
    userId: string;
    /** The user whose account pays for a purchase or receives a sale. */
    accountUserId: string;
    actorUserId: string | null;
    metal: Metal;
    side: TradeSide;
    milligrams: number;
    amountPaise: number;
    gstPaise: number;
    quoteId: string;
    status: TradeStatus;
    createdAt: Date;
  };
  metalRequests: RequestRow & MetalOrder;
  quizzes: {
    id: Generated<string>;
    weekStart: string;
    title: string;
    questions: JSONColumnType<NewQuiz['questions']>;
  };
  /** The quiz that a child last opened, with the reward that it showed. */
  quizStarts: {userId: string; quizId: string; rewardPerAnswerPaise: number};
  quizAttempts: SequencedRow & {
    quizId: string;
    userId: string;
    answers: number[];
    score: number;
    rewardPaise: number;
    rewardStatus: 'none' | 'paid' | 'pending' | 'rejected';
    submittedAt: Date;
  };
}
