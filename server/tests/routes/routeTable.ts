import {DEFAULT_LIMITS} from '@potli/common';
import {TEST_CARDS} from '../../../dev/testCredentials';
import {CASH_ENTRY} from '../../../dev/testing/features/cash';
import {buildQuiz} from '../../../dev/testing/features/quizzes';
import type {Fixture} from './fixture';
import type {RouteRequest} from './routeRequest';

// One well-formed request for every route, under the access that it requires.

const PROFILE = {name: 'Priya', dob: '1985-01-01'};
const REJECTION = {reason: 'Not today'};
const AGENT = {agentName: 'Nisha'};
const AMOUNT = {amountPaise: 14_00};

function flattenTable(
  table: Record<string, [string, object?][]>,
): RouteRequest[] {
  return Object.entries(table).flatMap(([access, rows]) =>
    rows.map(([route, fields]) => ({route, access, ...fields})),
  );
}

function buildIdRequest(id: string, body?: object) {
  return {path: {id}, body};
}

/** The requests that any caller with the required access may send. */
function listGeneralRequests({
  parent,
  child,
  ids,
  quizId,
  cardId,
  payoutId,
  feedbackId,
}: Fixture) {
  const payment = {authorizationId: 'authorization-1', ...AMOUNT};
  return flattenTable({
    public: [
      ['GET /health'],
      ['GET /privacy-contact'],
      ['POST /auth/otp/verify', {body: {phone: '9876543210', code: '123456'}}],
      ['POST /auth/otp/request', {body: {phone: '9876543210'}}],
      ['POST /auth/invite-otp/request', {body: {inviteCode: 'ABCDEFGH'}}],
      [
        'POST /auth/invite-otp/verify',
        {body: {inviteCode: 'ABCDEFGH', code: '123456'}},
      ],
      ['POST /auth/refresh', {body: {refreshToken: 'unknown'}}],
    ],
    session: [
      ['GET /me'],
      ['POST /invites/redeem', {body: {code: 'ABCDEFGH'}}],
      ['POST /parent-invites/redeem', {body: {code: 'ABCDEFGH', ...PROFILE}}],
      ['POST /families', {body: PROFILE}],
      ['POST /auth/logout-others'],
      ['POST /auth/logout'],
    ],
    member: [
      ['GET /events'],
      ['GET /activity'],
      ['GET /ledger-entries'],
      ['PUT /me/locale', {body: {locale: 'en'}}],
      ['GET /notifications'],
      ['PUT /notification-settings', {body: {isSmsEnabled: false}}],
      [
        'PUT /me/phone',
        {
          body: {
            phone: child.phone,
            currentPhoneCode: '123456',
            newPhoneCode: '123456',
          },
        },
      ],
      ['GET /metal/quote', {query: {metal: 'gold'}}],
      ['GET /metal/prices', {query: {metal: 'gold', days: 7}}],
      ['POST /feedback', {body: {topic: 'Question', message: 'Hello'}}],
      ['POST /notifications/read', {body: {ids: [ids.notification]}}],
      [
        'POST /idempotency-keys/{key}/resolve',
        {path: {key: ids.idempotencyKey}},
      ],
    ],
    child: [
      ['GET /card/details'],
      ['POST /cash-entries', {body: CASH_ENTRY}],
      ['PUT /me/appearance', {body: {avatar: 'owl', color: 'teal'}}],
      ['GET /quiz/current'],
      ['POST /quiz/attempts', {body: {quizId, answers: [0, 0, 0, 0, 0]}}],
      ['POST /money-requests', {body: {...AMOUNT, reason: 'Bus'}}],
      ['PUT /budget', {body: {plannedPaise: {food: 100_00}}}],
    ],
    parent: [
      ['GET /approvals'],
      ['GET /payment-methods'],
      ['GET /auto-topup'],
      ['POST /auto-topup/cancel'],
      ['DELETE /auto-topup'],
      ['GET /wallet-withdrawals'],
      ['GET /wallet-withdrawals/preview', {query: AMOUNT}],
      ['POST /wallet-withdrawals', {body: AMOUNT}],
      ['GET /family-month', {query: {month: '2027-03'}}],
      ['POST /parent-invites', {body: {phone: '9876543210'}}],
      ['DELETE /parent-invites'],
      ['POST /topups', {body: {...AMOUNT, card: TEST_CARDS.succeeds}}],
      [
        'POST /invites',
        {body: {childName: 'Dev', childDob: '2014-01-01', hasConsent: true}},
      ],
      ['PUT /me', {body: {...PROFILE, displayName: 'Amma'}}],
    ],
    operations: [
      ['GET /operations/feedback'],
      ['GET /operations/metrics'],
      ['GET /operations/audit-entries'],
      [
        'POST /operations/family-lookups',
        {body: {...AGENT, phone: child.phone}},
      ],
      [
        'PUT /operations/parents/{id}/phone',
        buildIdRequest(parent.id, {...AGENT, ...REJECTION, phone: child.phone}),
      ],
      [
        'POST /operations/corrections',
        {
          body: {
            ...AGENT,
            ...REJECTION,
            ...AMOUNT,
            userId: child.id,
            direction: 'credit',
          },
        },
      ],
      [
        'POST /operations/feedback/{id}/replies',
        buildIdRequest(feedbackId, {...AGENT, message: 'Hello'}),
      ],
      ['GET /operations/bank-payouts'],
      [
        'POST /operations/bank-payouts/{id}/settle',
        buildIdRequest(payoutId, {status: 'done'}),
      ],
      ['GET /operations/metal-trades'],
      ['GET /operations/reconciliation'],
      [
        'POST /operations/quizzes',
        {body: buildQuiz({weekStart: '2027-03-08'})},
      ],
      [
        'POST /operations/metal-prices',
        {
          body: {
            metal: 'silver',
            buyPerGramPaise: 90_00,
            sellPerGramPaise: 87_00,
          },
        },
      ],
      [
        'POST /operations/metal-trades/{id}/settle',
        buildIdRequest(ids.trade, {status: 'done'}),
      ],
    ],
    issuer: [
      [
        'POST /operations/card-events/authorize',
        {
          body: {
            ...payment,
            eventId: '1',
            cardId,
            channel: 'online',
            merchantName: 'Shop',
          },
        },
      ],
      [
        'POST /operations/card-events/capture',
        {body: {...payment, eventId: '2'}},
      ],
      [
        'POST /operations/card-events/reverse',
        {body: {...payment, eventId: '3'}},
      ],
      [
        'POST /operations/card-events/refund',
        {body: {...payment, eventId: '4'}},
      ],
    ],
  });
}

/** The requests that name the fixture's resources. A request that removes one follows those that use it. */
export function listResourceRequests({
  secondParent,
  ids,
  paymentMethodId,
  inviteId,
  quoteId,
}: Fixture) {
  const childUserId = ids.child;
  const childQuery = {query: {childUserId}};
  const userQuery = {query: {userId: childUserId}};
  return flattenTable({
    member: [
      ['GET /children/{id}', buildIdRequest(childUserId)],
      ['GET /ledger-entries', userQuery],
      ['GET /ledger-entries', {query: {savingsJarId: ids.jar}}],
      ['GET /ledger-entries/{id}', buildIdRequest(ids.transfer)],
      ['GET /ledger-entries/{id}', {path: {id: ids.transfer}, ...userQuery}],
      [
        'PUT /ledger-entries/{id}/category',
        buildIdRequest(ids.cardPayment, {category: 'food'}),
      ],
      ['GET /tasks', childQuery],
      ['GET /task-week', childQuery],
      ['GET /requests', childQuery],
      ['GET /budget', childQuery],
      ['GET /activity', userQuery],
      ['GET /statements', {query: {userId: childUserId, month: '2027-03'}}],
      [
        'GET /insights',
        {query: {childUserId, period: 'month', date: '2027-03-01'}},
      ],
      ['GET /spending-summary', childQuery],
      ['GET /spending-calendar', {query: {childUserId, month: '2027-03'}}],
      ['GET /quiz/attempts', childQuery],
      ['GET /quiz/attempts/{id}', buildIdRequest(ids.quizAttempt)],
      ['GET /metal/holdings', userQuery],
      ['GET /sessions', userQuery],
      ['GET /metal/trades', userQuery],
      [
        'POST /metal/trades',
        {body: {childUserId, quoteId, side: 'buy', ...AMOUNT}},
      ],
      ['POST /savings-jars', {body: {childUserId, goalName: 'Bat'}}],
      ['PUT /savings-jars/{id}', buildIdRequest(ids.jar, {goalName: 'Ball'})],
      ['POST /savings-jars/{id}/deposits', buildIdRequest(ids.jar, AMOUNT)],
      ['POST /savings-jars/{id}/withdrawals', buildIdRequest(ids.jar, AMOUNT)],
      [
        'POST /savings-jars/{id}/transfers',
        buildIdRequest(ids.jar, {...AMOUNT, destinationJarId: ids.jar}),
      ],
      ['GET /achieved-goals', childQuery],
      ['POST /savings-jars/{id}/close', buildIdRequest(ids.jar)],
      ['POST /limit-overrides/{id}/cancel', buildIdRequest(ids.limitOverride)],
      ['DELETE /sessions/{id}', buildIdRequest(ids.session)],
    ],
    child: [
      [
        'POST /limit-overrides',
        {body: {...AMOUNT, declinedTransactionId: ids.decline}},
      ],
      [
        'POST /savings-jars/{id}/purchase',
        buildIdRequest(ids.primaryJar, AMOUNT),
      ],
      ['POST /reward-prompt/dismiss', {body: {rewardId: ids.transfer}}],
      ['PUT /cash-entries/{id}', buildIdRequest(ids.cashEntry, CASH_ENTRY)],
      ['DELETE /cash-entries/{id}', buildIdRequest(ids.cashEntry)],
      ['POST /tasks/{id}/unsubmit', buildIdRequest(ids.task)],
      ['POST /tasks/{id}/submit', buildIdRequest(ids.task)],
      ['POST /money-requests/{id}/cancel', buildIdRequest(ids.moneyRequest)],
      ['POST /metal/requests/{id}/cancel', buildIdRequest(ids.metalRequest)],
    ],
    parent: [
      ['POST /transfers', {body: {childUserId, ...AMOUNT}}],
      ['POST /return-transfers', {body: {childUserId, ...AMOUNT}}],
      [
        'PUT /limits',
        {
          body: {
            childUserId,
            ...DEFAULT_LIMITS,
            blockedMerchantGroups: ['restaurants'],
          },
        },
      ],
      [
        'POST /limit-overrides/{id}/approve',
        buildIdRequest(ids.limitOverride, {}),
      ],
      [
        'POST /limit-overrides/{id}/reject',
        buildIdRequest(ids.limitOverride, REJECTION),
      ],
      [
        'POST /limit-override-grants',
        {body: {declinedTransactionId: ids.decline}},
      ],
      [
        'PUT /allowance',
        {body: {childUserId, ...AMOUNT, weekday: 3, enabled: true}},
      ],
      ['GET /allowance-runs', childQuery],
      ['POST /allowance-run-payments', {body: {runIds: [ids.allowanceRun]}}],
      ['POST /allowance-runs/{id}/dismiss', buildIdRequest(ids.allowanceRun)],
      ['PUT /auto-topup', {body: {...AMOUNT, paymentMethodId, cvv: '123'}}],
      ['DELETE /payment-methods/{id}', buildIdRequest(paymentMethodId)],
      [
        'PUT /savings-jars/{id}/match',
        buildIdRequest(ids.primaryJar, {matchPaise: 0}),
      ],
      ['POST /allowance-runs/{id}/pay', buildIdRequest(ids.allowanceRun)],
      [
        'POST /tasks',
        {
          body: {
            childUserId,
            title: 'Read',
            rewardPaise: 5_00,
            repeat: 'once',
            weekdays: [1],
            siblingUserIds: [childUserId],
          },
        },
      ],
      ['POST /tasks/{id}/approve', buildIdRequest(ids.task)],
      ['POST /tasks/{id}/reject', buildIdRequest(ids.task, REJECTION)],
      ['GET /task-definitions', childQuery],
      ['POST /task-approvals', {body: {taskIds: [ids.task]}}],
      [
        'PUT /children/{id}/task-pause',
        buildIdRequest(childUserId, {
          startsOn: '2027-03-05',
          endsOn: '2027-03-06',
        }),
      ],
      ['DELETE /children/{id}/task-pause', buildIdRequest(childUserId)],
      [
        'PATCH /task-definitions/{id}',
        buildIdRequest(ids.taskDefinition, {title: 'Write', weekdays: [1]}),
      ],
      ['DELETE /task-definitions/{id}', buildIdRequest(ids.taskDefinition)],
      ['POST /money-requests/{id}/approve', buildIdRequest(ids.moneyRequest)],
      [
        'POST /money-requests/{id}/reject',
        buildIdRequest(ids.moneyRequest, REJECTION),
      ],
      [
        'POST /metal/requests/{id}/approve',
        buildIdRequest(ids.metalRequest, {quoteId}),
      ],
      [
        'POST /metal/requests/{id}/reject',
        buildIdRequest(ids.metalRequest, REJECTION),
      ],
      ['POST /quiz/attempts/{id}/approve', buildIdRequest(ids.quizAttempt)],
      [
        'POST /quiz/attempts/{id}/reject',
        buildIdRequest(ids.quizAttempt, REJECTION),
      ],
      ['POST /invites/{id}/renew', buildIdRequest(inviteId)],
      ['DELETE /invites/{id}', buildIdRequest(inviteId)],
      ['GET /deletion-check', userQuery],
      ['DELETE /parents/{id}', buildIdRequest(secondParent.id)],
      [
        'PUT /children/{id}',
        buildIdRequest(childUserId, {name: 'Ishan', dob: '2015-06-01'}),
      ],
      [
        'PUT /children/{id}/quiz-reward',
        buildIdRequest(childUserId, {rewardPerAnswerPaise: 2_00}),
      ],
      [
        'PUT /children/{id}/status',
        buildIdRequest(childUserId, {status: 'frozen'}),
      ],
      ['POST /children/{id}/reinvite', buildIdRequest(childUserId)],
      ['DELETE /children/{id}', buildIdRequest(childUserId)],
    ],
  });
}

export function listAllRequests(fixture: Fixture) {
  return [
    ...listGeneralRequests(fixture),
    ...listResourceRequests(fixture),
    // Last, because it succeeds while the second parent remains.
    {route: 'DELETE /me', access: 'parent'},
  ];
}

export function filterByAccess(
  requests: RouteRequest[],
  accessLevels: string[],
) {
  return requests.filter(request => accessLevels.includes(request.access));
}
