import {addMonths, getIndiaDate, type Invite, type Tokens} from '@potli/common';
import {ApiClient, requireSuccess} from '../../client/ApiClient';
import {
  generatePhone,
  loadMember,
  type TestFamily,
  type TestMember,
} from '../../client/testFamilies';
import type {FakeSmsGateway} from '../../fakes/FakeSmsGateway';
import {TEST_CARDS} from '../../testCredentials';

// These use no /dev route: codes come from the fake behind the SMS stub.

function getDobForAge(age: number): string {
  return addMonths(getIndiaDate(new Date()), -12 * age - 4);
}

export async function signInBySms(
  baseUrl: string,
  smsGateway: FakeSmsGateway,
  phone: string = generatePhone(),
): Promise<ApiClient> {
  const client = new ApiClient(baseUrl);
  await requireSuccess(client.post('/auth/otp/request', {phone}));
  const code = smsGateway.messages.find(
    sms => sms.phone === phone && sms.code,
  )?.code;
  client.tokens = await requireSuccess(
    client.post<Tokens>('/auth/otp/verify', {phone, code}),
  );
  return client;
}

export async function signUpParent(
  baseUrl: string,
  smsGateway: FakeSmsGateway,
): Promise<TestMember> {
  const client = await signInBySms(baseUrl, smsGateway);
  await requireSuccess(
    client.post('/families', {name: 'Priya', dob: getDobForAge(40)}),
  );
  return loadMember(client);
}

export async function signUpChild(
  parent: TestMember,
  smsGateway: FakeSmsGateway,
): Promise<TestMember> {
  const {code} = await requireSuccess(
    parent.post<Invite>('/invites', {
      childName: 'Kabir',
      childDob: getDobForAge(14),
      hasConsent: true,
    }),
  );
  const client = await signInBySms(parent.baseUrl, smsGateway);
  await requireSuccess(client.post('/invites/redeem', {code}));
  return loadMember(client);
}

/** Creates the parent Priya and the child Kabir, both with a zero balance. */
export async function signUpFamily(
  baseUrl: string,
  smsGateway: FakeSmsGateway,
): Promise<TestFamily> {
  const parent = await signUpParent(baseUrl, smsGateway);
  return {parent, child: await signUpChild(parent, smsGateway)};
}

export async function topUpWallet(
  parent: TestMember,
  amountPaise: number,
): Promise<void> {
  await requireSuccess(
    parent.post('/topups', {amountPaise, card: TEST_CARDS.succeeds}),
  );
}
