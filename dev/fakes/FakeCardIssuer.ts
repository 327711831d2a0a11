import type {CardDetails} from '@potli/common';
import type {CardIssuer} from '../../server/src/gateways/cardIssuer';
import {GatewayError} from '../../server/src/gateways/gatewayRequest';

/** Derives each card's details from its id, so they survive a restart. */
export class FakeCardIssuer implements CardIssuer {
  readonly closedCardIds = new Set<string>();
  isAvailable = true;

  async issueCard(cardId: string): Promise<{lastFour: string}> {
    const {number} = await this.getCardDetails(cardId);
    return {lastFour: number.slice(-4)};
  }

  async getCardDetails(cardId: string): Promise<CardDetails> {
    this.requireAvailable();
    const digits = BigInt(`0x${cardId.replaceAll('-', '')}`).toString();
    return {
      number: `9999${digits.slice(-12)}`,
      expiryMonth: 8,
      expiryYear: 2035,
      cvv: digits.slice(1, 4),
    };
  }

  async closeCard(cardId: string): Promise<void> {
    this.requireAvailable();
    this.closedCardIds.add(cardId);
  }

  private requireAvailable(): void {
    if (!this.isAvailable) {
      throw new GatewayError('card issuer is unavailable');
    }
  }
}
