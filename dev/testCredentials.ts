import type {PaymentCard} from '@potli/common';

/** The demo family. Their one-time codes are random; `/dev/sms-messages` lists them. */
export const TEST_LOGINS = {
  parent: {name: 'Meera Sharma', phone: '9000000001', age: 41},
  teen: {name: 'Aarav', phone: '9000000002', age: 15},
  tween: {name: 'Diya', phone: '9000000003', age: 11},
  secondParent: {name: 'Rohan Sharma', phone: '9000000004', age: 43},
};

function buildTestCard(number: string): PaymentCard {
  return {number, expiryMonth: 12, expiryYear: 2040, cvv: '123'};
}

export const TEST_CARDS = {
  succeeds: buildTestCard('4111111111111111'),
  fails: buildTestCard('4000000000000002'),
  /** Charged, but the gateway's response is lost. */
  timesOut: buildTestCard('4000000000000119'),
  /** Charged when typed, but refuses saved-card charges and refunds. */
  failsLater: buildTestCard('4000000000000341'),
};

export const DEV_OPERATIONS_TOKEN = 'dev-operations-token-not-for-production';
export const DEV_CARD_EVENTS_TOKEN = 'dev-card-events-token-not-for-production';
export const DEV_HASH_SECRET = 'dev-hash-secret-not-for-production-use';
