import {randomUUID} from 'node:crypto';
import {getIndiaDate} from '@potli/common';
import fc from 'fast-check';
import type {ApiClient, ApiResponse} from '../../../dev/client/ApiClient';
import type {FamilyModel} from './familyModel';

export const childIndexArbitrary = fc.nat(1);
export const indexArbitrary = fc.nat(1_000);
export const mostlyTrueArbitrary = fc.nat(4).map(value => value > 0);

/** An amount in paise, or a boundary that `resolveAmount` derives from a balance. */
export const amountArbitrary = fc.oneof(
  {weight: 4, arbitrary: fc.integer({min: 1, max: 250_00})},
  {weight: 1, arbitrary: fc.constantFrom('balance', 'balance + 1')},
);

export function resolveAmount(amount: number | string, balance: number) {
  if (typeof amount === 'number') {
    return amount;
  }
  return amount === 'balance' ? Math.max(balance, 1) : balance + 1;
}

/** Returns one of the last three `items`, or undefined if there is none. */
export function selectRecentItem<Item>(
  items: Item[],
  index: number,
): Item | undefined {
  const recentItems = items.slice(-3);
  return recentItems[index % recentItems.length];
}

export function getToday({server}: FamilyModel) {
  return getIndiaDate(server.clock.getTime());
}

/**
 * Returns an entry for `fc.oneof`. `runOperation` calls the API, asserts the
 * outcome that the model predicts, and updates the model. It returns 'skipped'
 * if the family has nothing for it to act on.
 */
export function defineOperation(
  weight: number,
  runOperation,
  inputArbitraries,
) {
  return {
    weight,
    arbitrary: fc
      .record(inputArbitraries)
      .map(input => ({runOperation, input})),
  };
}

/** Asserts that `response` has the error code `refusalCode`, or is a 2xx if that is null. */
export function expectOutcome(
  {status, body}: ApiResponse,
  refusalCode: string | null,
) {
  expect(status < 300 ? null : body.code).toBe(refusalCode);
}

/** Posts a write that is safe to replay. Returns its body, or null if it was refused. */
export async function postMoneyWrite(
  family: FamilyModel,
  client: ApiClient,
  path: string,
  body: object,
  refusalCode: string | null,
) {
  const idempotencyKey = randomUUID();
  const sendRequest = () => client.post(path, body, {idempotencyKey});
  const response = await sendRequest();
  expectOutcome(response, refusalCode);
  if (refusalCode) {
    return null;
  }
  family.acknowledgedWrites.push({path, sendRequest, body: response.body});
  return response.body;
}
