import {randomUUID} from 'node:crypto';
import {
  DEFAULT_LIMITS,
  type CardAuthorization,
  type CardEventResult,
  type LimitOverride,
  type LimitsChange,
  type NewLimitOverride,
} from '@potli/common';
import {
  ApiClient,
  requireSuccess,
  type ApiResponse,
} from '../../client/ApiClient';
import type {TestFamily, TestMember} from '../../client/testFamilies';
import {DEV_CARD_EVENTS_TOKEN} from '../../testCredentials';
import type {TestServer} from '../testServer';

export type CardEventType = 'authorize' | 'capture' | 'reverse' | 'refund';

interface TestPayment extends CardEventResult {
  authorizationId: string;
}

/** Saves the default limits with `overrides`. */
export async function saveLimits(
  {parent, child}: TestFamily,
  overrides: Partial<LimitsChange>,
): Promise<void> {
  await requireSuccess(
    parent.put('/limits', {
      childUserId: child.id,
      ...DEFAULT_LIMITS,
      ...overrides,
    }),
  );
}

export async function getOpenCardId(
  server: TestServer,
  child: TestMember,
): Promise<string> {
  const card = await server.context.database
    .selectFrom('cards')
    .select('id')
    .where('childUserId', '=', child.id)
    .where('closedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return card.id;
}

export function createIssuerClient(serverUrl: string): ApiClient {
  return new ApiClient(serverUrl, {accessToken: DEV_CARD_EVENTS_TOKEN});
}

/** Sends the events that a card issuer would. */
export class CardEventClient {
  constructor(private readonly server: TestServer) {}

  /** The event gets a new `eventId` unless it has one. */
  sendEvent(
    type: CardEventType,
    event: Partial<CardAuthorization>,
  ): Promise<ApiResponse<CardEventResult>> {
    return createIssuerClient(this.server.url).post(
      `/operations/card-events/${type}`,
      {
        eventId: randomUUID(),
        ...event,
      },
    );
  }

  /** Builds an in-store authorization on the child's open card. */
  async buildAuthorization(
    child: TestMember,
    amountPaise: number,
  ): Promise<CardAuthorization> {
    return {
      eventId: randomUUID(),
      authorizationId: randomUUID(),
      cardId: await getOpenCardId(this.server, child),
      amountPaise,
      channel: 'in_store',
      merchantName: 'Sagar Cafe',
    };
  }

  async authorizePayment(
    child: TestMember,
    amountPaise: number,
    overrides: Partial<CardAuthorization> = {},
  ): Promise<TestPayment> {
    const event = {
      ...(await this.buildAuthorization(child, amountPaise)),
      ...overrides,
    };
    const result = await requireSuccess(this.sendEvent('authorize', event));
    return {...result, authorizationId: event.authorizationId};
  }

  capturePayment(
    {authorizationId}: TestPayment,
    amountPaise: number,
  ): Promise<CardEventResult> {
    return requireSuccess(
      this.sendEvent('capture', {authorizationId, amountPaise}),
    );
  }

  reversePayment({authorizationId}: TestPayment): Promise<CardEventResult> {
    return requireSuccess(this.sendEvent('reverse', {authorizationId}));
  }

  refundPayment(
    {authorizationId}: TestPayment,
    amountPaise: number,
  ): Promise<CardEventResult> {
    return requireSuccess(
      this.sendEvent('refund', {authorizationId, amountPaise}),
    );
  }

  /** Authorizes a payment and, if it is approved, captures it in full. */
  async makePayment(
    child: TestMember,
    amountPaise: number,
    overrides?: Partial<CardAuthorization>,
  ): Promise<TestPayment> {
    const payment = await this.authorizePayment(child, amountPaise, overrides);
    return payment.status === 'declined'
      ? payment
      : {...payment, ...(await this.capturePayment(payment, amountPaise))};
  }
}

export function requestOverride(
  child: TestMember,
  request: NewLimitOverride,
): Promise<LimitOverride> {
  return requireSuccess(
    child.post('/limit-overrides', {reason: 'Shoes', ...request}),
  );
}

export async function createApprovedOverride(
  {parent, child}: TestFamily,
  request: NewLimitOverride,
): Promise<LimitOverride> {
  const {id} = await requestOverride(child, request);
  return requireSuccess(parent.post(`/limit-overrides/${id}/approve`, {}));
}
