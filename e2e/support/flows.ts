import type {PaymentCard} from '@potli/common';
import {generatePhone, getLatestOtp} from '../../dev/client/testFamilies';
import {TEST_CARDS} from '../../dev/testCredentials';
import type {Phone} from './Phone';

// Steps through the screens that several tests share. As in `createFamily`,
// the parent is Priya and the child is Kabir.

export async function requestOtp(
  phone: Phone,
  phoneNumber: string,
): Promise<void> {
  await phone.tapButton('Get started');
  await phone.getField('Mobile number').fill(phoneNumber);
  await phone.tapButton('Send code');
  await phone.getField('6-digit code').waitFor();
}

export async function submitOtp(phone: Phone, code: string): Promise<void> {
  await phone.getField('6-digit code').fill(code);
  await phone.tapButton('Verify');
}

export async function signIn(
  phone: Phone,
  phoneNumber: string = generatePhone(),
): Promise<void> {
  await requestOtp(phone, phoneNumber);
  const serverUrl = new URL(phone.page.url()).origin;
  await submitOtp(phone, await getLatestOtp(serverUrl, phoneNumber));
}

export async function signUpParent(phone: Phone): Promise<void> {
  await signIn(phone);
  await phone.tapText("I'm a parent");
  await phone.getField('Your name').fill('Priya');
  await phone.getField('Date of birth').fill('15/08/1986');
  await phone.tapButton('Create family');
}

export function readInviteCode(phone: Phone): Promise<string> {
  return phone.getValue("Kabir's invite code").innerText();
}

/** Starts and ends on Home. Returns the invite code. */
export async function inviteChild(phone: Phone): Promise<string> {
  await phone.tapButton('Add Child');
  await phone.getField("Child's name").fill('Kabir');
  await phone.getField('Date of birth').fill('14/11/2012');
  await phone.getSwitch('I give my consent').tap();
  await phone.tapButton('Create invite');
  const code = await readInviteCode(phone);
  await phone.tapButton('Done');
  return code;
}

/** Signs in with a new number and submits `inviteCode`. */
export async function joinFamily(
  phone: Phone,
  inviteCode: string,
): Promise<void> {
  await signIn(phone);
  await phone.tapText("I'm a child or teen");
  await phone.getField('Invite code').fill(inviteCode);
  await phone.tapButton('Join family');
}

/** Pays the amount that Add Money shows. */
export async function payByCard(
  phone: Phone,
  card: PaymentCard = TEST_CARDS.succeeds,
): Promise<void> {
  await phone.tapButton('Continue to pay');
  await phone.getField('Card number').fill(card.number);
  await phone
    .getField('Expiry')
    .fill(`${card.expiryMonth}/${card.expiryYear % 100}`);
  await phone.getField('CVV').fill(card.cvv);
  await phone.tapButton(/^Pay ₹/);
}

export async function addMoney(
  phone: Phone,
  rupees: string,
  card?: PaymentCard,
): Promise<void> {
  await phone.tapButton('Add Money');
  await phone.getField('Amount').fill(rupees);
  await payByCard(phone, card);
}

export async function sendMoney(phone: Phone, rupees: string): Promise<void> {
  await phone.tapButton('Send Money to Kabir');
  await phone.getField('Amount').fill(rupees);
  await phone.tapButton(`Send ₹${rupees}`);
}

export function openChildDetail(phone: Phone): Promise<void> {
  return phone.tapText('Kabir');
}
