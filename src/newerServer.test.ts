import {waitFor} from '@testing-library/react-native';
import {setUpTestApp} from '../dev/testing/app/testApp';
import {expectText, openTab, pressButton} from '../dev/testing/app/userActions';
import {saveAllowance, WEEKDAYS} from '../dev/testing/features/allowances';
import {CardEventClient} from '../dev/testing/features/cards';
import {MetalTradeClient} from '../dev/testing/features/metals';
import {createSubmittedTask} from '../dev/testing/features/tasks';

const ENUM_FIELD_PATTERN =
  /"(kind|status|type|channel|category|declineCode|icon|repeat|skipReason|metal|side|sizeUnit|rewardStatus|outcome)":"[\w-]+"/g;

const app = setUpTestApp();
let family;

beforeEach(async () => {
  family = await app.server.createFamily({
    walletBalancePaise: 500_00,
    childBalancePaise: 100_00,
    childAge: 11,
  });
  await new CardEventClient(app.server).makePayment(family.child, 300_00);
  await new MetalTradeClient(app.server).placeOrder(family.child, {
    side: 'buy',
    amountPaise: 14_00,
  });
  await createSubmittedTask(family);
  await saveAllowance(family, {amountPaise: 900_00, weekday: WEEKDAYS.monday});
});

function replaceEnumValues(...routes) {
  for (const route of routes) {
    app.network.rewriteResponses(route, body =>
      body.replace(ENUM_FIELD_PATTERN, '"$1":"added_later"'),
    );
  }
}

test('Child Home shows a generic row when every enum value of /me is unknown', async () => {
  replaceEnumValues('GET /me');

  await app.launchAs(family.child);

  await expectText('Transaction');
});

test("a decline with an unknown code shows the server's reason", async () => {
  app.network.rewriteResponses('GET /me', body =>
    body.replaceAll('over_per_payment_limit', 'added_later'),
  );
  await app.launchAs(family.child);

  await expectText(/^Declined · Over per-payment limit/);
});

test('Child Detail shows a generic row for an unknown metal', async () => {
  replaceEnumValues('GET /me', 'GET /children/:id');
  await app.launchAs(family.parent);

  await pressButton('Kabir');

  await expectText('Other metal');
});

test('the inbox shows a generic row for an unknown kind', async () => {
  replaceEnumValues('GET /notifications');
  await app.launchAs(family.parent);

  await pressButton(/^Inbox/);

  await expectText('There is something new. Update Potli to see it');
});

test('Approvals shows a generic row for an unknown kind', async () => {
  replaceEnumValues('GET /approvals');
  await app.launchAs(family.parent);

  await openTab('Approvals');

  await expectText('Something is waiting for you');
});

describe('a response that cannot be parsed', () => {
  beforeEach(async () => {
    await app.launchAs(family.parent);
    await app.waitForEventStream();
    app.network.rewriteResponses('GET /me', () => '{"user":"Priya"}');
    app.expectedErrorCount = 1;
    await family.parent.setBalance(700_00);
    await waitFor(() => expect(app.device.reportedErrors).not.toEqual([]));
  });

  test('is reported', () => {
    expect(app.device.reportedErrors).toMatchObject([{name: 'ZodError'}]);
  });

  test('leaves the cached response in place', () => {
    expect(app.getStoredText()).toContain('"balancePaise":50000');
  });
});
