import type {CardAuthorization} from '@potli/common';
import {requireSuccess} from '../dev/client/ApiClient';
import type {TestMember} from '../dev/client/testFamilies';
import {setAccountStatus} from '../dev/testing/features/accounts';
import {expect, test} from './support/fixtures';
import {openChildDetail} from './support/flows';

const MERCHANT_NAMES = {online: 'GameZone', in_store: 'Sagar Cafe'};

async function simulatePayment(
  child: TestMember,
  amountPaise: number,
  channel: CardAuthorization['channel'],
): Promise<void> {
  await requireSuccess(
    child.post('/dev/card-spends', {
      childUserId: child.id,
      amountPaise,
      channel,
      merchantName: MERCHANT_NAMES[channel],
    }),
  );
}

test('check 6: a payment over the per-payment limit is declined, with the reason on both phones', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 500_00,
  });
  const parentPhone = await openPhone(parent);
  const childPhone = await openPhone(child);
  await childPhone.openTab('Spend');
  await openChildDetail(parentPhone);
  await parentPhone.tapText('Spending limits');
  await parentPhone.getField('Per-payment limit').fill('100');
  await parentPhone.tapButton('Save');
  await expect(parentPhone.getValue('Spending limits')).toContainText(
    '₹100 a payment',
  );

  await simulatePayment(child, 150_00, 'online');

  for (const phone of [parentPhone, childPhone]) {
    await expect(phone.getValue('GameZone')).toContainText(
      'Declined · Over per-payment limit',
    );
  }
  await expect(parentPhone.getValue("Kabir's balance")).toHaveText('₹500');
});

test('check 7: with online payments off, an online payment is declined and an in-store one posts', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    childBalancePaise: 500_00,
  });
  const parentPhone = await openPhone(parent);
  const childPhone = await openPhone(child);
  await childPhone.openTab('Spend');
  await openChildDetail(parentPhone);
  await parentPhone.tapText('Spending limits');
  await parentPhone.getSwitch('Online payments').tap();
  await parentPhone.tapButton('Save');
  await expect(parentPhone.getValue('Spending limits')).toContainText(
    'online off',
  );

  await simulatePayment(child, 10_00, 'online');
  await simulatePayment(child, 50_00, 'in_store');

  for (const phone of [parentPhone, childPhone]) {
    await expect(phone.getValue('GameZone')).toContainText(
      'Declined · Online payments are off',
    );
    await phone.tapText('Sagar Cafe');
    await expect(phone.getValue('Status')).toHaveText('Completed');
    await expect(phone.getValue('Balance afterwards')).toHaveText('₹450');
  }
});

test.describe("a decline in the parent's inbox", () => {
  test('leads to Edit Limits when a limit caused it', async ({
    server,
    openPhone,
  }) => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 500_00,
    });
    await simulatePayment(child, 250_00, 'online');
    const phone = await openPhone(parent);

    await phone.openInbox();
    await phone.tapButton(/Over per-payment limit/);
    await phone.tapButton('Edit Limits');

    await expect(phone.getField('Per-payment limit')).toHaveValue('200');
  });

  test('leads to Send Money when the balance caused it', async ({
    server,
    openPhone,
  }) => {
    const {parent, child} = await server.createFamily({
      childBalancePaise: 10_00,
    });
    await simulatePayment(child, 50_00, 'online');
    const phone = await openPhone(parent);

    await phone.openInbox();
    await phone.tapButton(/Not enough balance/);

    await phone.tapButton('Send Money');
    await expect(phone.getValue('Kabir')).toHaveText('Has ₹10');
  });

  test('offers Unfreeze when a freeze caused it', async ({
    server,
    openPhone,
  }) => {
    const family = await server.createFamily({childBalancePaise: 500_00});
    await setAccountStatus(family, 'frozen');
    await simulatePayment(family.child, 50_00, 'online');
    const phone = await openPhone(family.parent);

    await phone.openInbox();
    await phone.tapButton(/declined.*Account is frozen/);
    await phone.tapButton('Open account to unfreeze');

    await expect(phone.getButton('Unfreeze')).toBeVisible();
  });
});

test('a declined child asks, the parent allows it from Home, and the next try is paid', async ({
  server,
  openPhone,
}) => {
  const {parent, child} = await server.createFamily({
    walletBalancePaise: 500_00,
    childBalancePaise: 200_00,
  });
  const [parentPhone, childPhone] = await Promise.all([
    openPhone(parent),
    openPhone(child),
  ]);
  await simulatePayment(child, 350_00, 'in_store');

  await childPhone.tapText('Sagar Cafe');
  await childPhone.getField("What's it for? (optional)").fill('Birthday treat');
  await childPhone.tapButton('Ask to allow it once');
  await expect(
    parentPhone.getText(/Birthday treat\sAlso sends ₹150/),
  ).toBeVisible();
  await parentPhone.tapButton(
    'Allow once: Kabir wants to pay ₹350 at Sagar Cafe',
  );
  await expect(
    childPhone.getText(/^You can try again now\sOne payment/),
  ).toBeVisible();
  await simulatePayment(child, 350_00, 'in_store');

  await expect(childPhone.getText(/the next try went through/)).toBeVisible();
  await expect(parentPhone.getValue('Wallet balance')).toHaveText('₹350');
});
