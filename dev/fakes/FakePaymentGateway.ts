import {GatewayError} from '../../server/src/gateways/gatewayRequest';
import type {
  ChargeResult,
  NewCharge,
  PaymentGateway,
} from '../../server/src/gateways/paymentGateway';
import {TEST_CARDS} from '../testCredentials';

/** Charges the test cards that are meant to be charged, and declines every other card. */
export class FakePaymentGateway implements PaymentGateway {
  readonly charges = new Map<string, ChargeResult>();
  totalChargedPaise = 0;
  isAvailable = true;

  async createCharge({
    reference,
    amountPaise,
    card,
  }: NewCharge): Promise<ChargeResult> {
    this.requireAvailable();
    const isResponseLost = card.number === TEST_CARDS.timesOut.number;
    const isCharged =
      isResponseLost || card.number === TEST_CARDS.succeeds.number;
    if (isCharged && !this.charges.has(reference)) {
      this.totalChargedPaise += amountPaise;
    }
    const result = this.recordFirstOutcome(
      reference,
      isCharged ? 'succeeded' : 'declined',
    );
    if (isResponseLost) {
      throw new GatewayError('payment gateway timed out');
    }
    return result;
  }

  async resolveCharge(reference: string): Promise<ChargeResult> {
    this.requireAvailable();
    return this.recordFirstOutcome(reference, 'cancelled');
  }

  private requireAvailable(): void {
    if (!this.isAvailable) {
      throw new GatewayError('payment gateway is unavailable');
    }
  }

  private recordFirstOutcome(
    reference: string,
    status: ChargeResult['status'],
  ): ChargeResult {
    const result = this.charges.get(reference) ?? {status};
    this.charges.set(reference, result);
    return result;
  }
}
