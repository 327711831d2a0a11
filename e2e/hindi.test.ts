import {generatePhone, getLatestOtp} from '../dev/client/testFamilies';
import {TEST_CARDS} from '../dev/testCredentials';
import {Phone} from './support/Phone';
import {expect, test} from './support/fixtures';

async function signInWithHindi(phone: Phone, serverUrl: string) {
  const phoneNumber = generatePhone();
  await phone.getRadio('हिन्दी').tap();
  await phone.tapButton('शुरू करें');
  await phone.getField('मोबाइल नंबर').fill(phoneNumber);
  await phone.tapButton('कोड भेजें');
  await phone.getField('6 अंकों का कोड').waitFor();
  await phone
    .getField('6 अंकों का कोड')
    .fill(await getLatestOtp(serverUrl, phoneNumber));
  await phone.tapButton('कोड जाँचें');
}

async function submitInvite(phone: Phone, inviteCode: string) {
  await phone.tapText('मैं बच्चा या टीनएजर हूँ');
  await phone.getField('इनवाइट कोड').fill(inviteCode);
  await phone.tapButton('परिवार से जुड़ें');
}

test('checks 1 to 4 in Hindi', async ({openPhone, server}) => {
  const phones = await Promise.all([openPhone(), openPhone(), openPhone()]);
  await Promise.all(phones.map(phone => signInWithHindi(phone, server.url)));
  const [parent, child, thirdPhone] = phones;

  await test.step('a parent signs up', async () => {
    await parent.tapText('मैं पैरेंट हूँ');
    await parent.getField('आपका नाम').fill('प्रिया');
    await parent.getField('जन्म की तारीख').fill('15/08/1986');
    await parent.tapButton('परिवार बनाएँ');
    await expect(parent.getValue('वॉलेट बैलेंस')).toHaveText('₹0');
    await expect(parent.getText('अपने पहले बच्चे को जोड़ें')).toBeVisible();
  });

  await test.step('a top-up', async () => {
    await parent.tapButton('पैसे डालें');
    await parent.getField('रकम').fill('500');
    await parent.tapButton('पेमेंट पर जाएँ');
    await parent.getField('कार्ड नंबर').fill(TEST_CARDS.succeeds.number);
    await parent.getField('एक्सपायरी').fill('12/40');
    await parent.getField('CVV').fill('123');
    await parent.tapButton('₹500 दें');
    await expect(parent.getValue('वॉलेट बैलेंस')).toHaveText('₹500');
  });

  await test.step('an invite works once', async () => {
    await parent.tapButton('बच्चा जोड़ें');
    await parent.getField('बच्चे का नाम').fill('कबीर');
    await parent.getField('जन्म की तारीख').fill('14/11/2012');
    await parent.getSwitch('मेरी सहमति है').tap();
    await parent.tapButton('इनवाइट बनाएँ');
    const inviteCode = await parent.getValue('कबीर का इनवाइट कोड').innerText();
    await parent.tapButton('हो गया');
    await submitInvite(child, inviteCode);
    await expect(child.getValue('आपका बैलेंस')).toHaveText('₹0');
    await submitInvite(thirdPhone, inviteCode);
    await expect(thirdPhone.getText(/^यह कोड इस्तेमाल हो चुका है/)).toBeVisible();
  });

  await test.step('a transfer', async () => {
    await parent.tapButton('कबीर को पैसे भेजें');
    await parent.getField('रकम').fill('200');
    await parent.tapButton('₹200 भेजें');
    await parent.tapButton('हो गया');
    await expect(parent.getValue('वॉलेट बैलेंस')).toHaveText('₹300');
    await expect(child.getValue('आपका बैलेंस')).toHaveText('₹200');
  });
});
