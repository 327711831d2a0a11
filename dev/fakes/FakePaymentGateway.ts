import type {PaymentCard} from '@potli/common';
import {GatewayError} from '../../server/src/gateways/gatewayRequest';
import type {
  ChargeResult,
  NewCharge,
  NewMandate,
  NewRefund,
  PaymentGateway,
} from '../../server/src/gateways/paymentGateway';
import {TEST_CARDS} from '../testCredentials';

const CHARGED_CARDS = [
  TEST_CARDS.succeeds,
  TEST_CARDS.timesOut,
  TEST_CARDS.failsLater,
];

/**
 * Charges the test cards that are meant to be charged, and declines every other card.
 * It forgets everything on a restart, so it treats an unknown token or charge as `TEST_CARDS.succeeds`.
 */
export class FakePaymentGateway implements PaymentGateway {
  /** The outcome of each charge and refund, by reference. */
  readonly charges = new Map<string, ChargeResult>();
  readonly deletedTokens = new Set<string>();
  /** Charges less refunds. */
  totalChargedPaise = 0;
  isAvailable = true;
  /** By token and by charge reference. */
  private readonly cards = new Map<string, PaymentCard>();

  async createCharge({
    reference,
    amountPaise,
    card: typedCard,
    token = '',
    cvv,
  }: NewCharge): Promise<ChargeResult> {
    const card = typedCard ?? this.getCard(token);
    const isAccepted = typedCard
      ? CHARGED_CARDS.some(({number}) => number === card.number)
      : this.isTokenValid(token, cvv) &&
        card.number !== TEST_CARDS.failsLater.number;
    this.cards.set(reference, card).set(token, card);
    const result = this.recordFirstOutcome(
      reference,
      isAccepted ? 'succeeded' : 'declined',
      amountPaise,
    );
    if (typedCard?.number === TEST_CARDS.timesOut.number) {
      throw new GatewayError('payment gateway timed out');
    }
    return result;
  }

  async resolveCharge(reference: string): Promise<ChargeResult> {
    return this.recordFirstOutcome(reference, 'cancelled', 0);
  }

  async createMandate({token, cvv}: NewMandate): Promise<ChargeResult> {
    this.requireAvailable();
    return {status: this.isTokenValid(token, cvv) ? 'succeeded' : 'declined'};
  }

  async deleteToken(token: string): Promise<ChargeResult> {
    this.requireAvailable();
    this.deletedTokens.add(token);
    return {status: 'succeeded'};
  }

  async createRefund({
    reference,
    chargeReference,
    amountPaise,
  }: NewRefund): Promise<ChargeResult> {
    const isRefused =
      this.getCard(chargeReference).number === TEST_CARDS.failsLater.number;
    return this.recordFirstOutcome(
      reference,
      isRefused ? 'declined' : 'succeeded',
      -amountPaise,
    );
  }

  private getCard(key: string): PaymentCard {
    return this.cards.get(key) ?? TEST_CARDS.succeeds;
  }

  private isTokenValid(token: string, cvv: string | undefined): boolean {
    return (
      !this.deletedTokens.has(token) &&
      (cvv === undefined || cvv === this.getCard(token).cvv)
    );
  }

  private requireAvailable(): void {
    if (!this.isAvailable) {
      throw new GatewayError('payment gateway is unavailable');
    }
  }

  private recordFirstOutcome(
    reference: string,
    status: ChargeResult['status'],
    amountPaise: number,
  ): ChargeResult {
    this.requireAvailable();
    if (status === 'succeeded' && !this.charges.has(reference)) {
      this.totalChargedPaise += amountPaise;
    }
    const result = this.charges.get(reference) ?? {status};
    this.charges.set(reference, result);
    return result;
  }
}
