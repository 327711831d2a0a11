import {MINUTE_MS} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  createChildInvite,
  joinWithoutPhone,
  signIn,
} from '../../../../dev/client/testFamilies';
import {sendTransfer} from '../../../../dev/testing/features/accounts';
import {
  runJobsAfter,
  setUpTestServer,
} from '../../../../dev/testing/testServer';
import {sendRouteRequest} from '../../../tests/routes/routeRequest';

const server = setUpTestServer();

let family;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 500_00});
  await requireSuccess(family.parent.put('/me/locale', {locale: 'hi'}));
});

function getLatestText({phone}) {
  return server.smsGateway.messages.find(sms => sms.phone === phone).text;
}

test("a parent's SMS is in Hindi while the child's is in English", async () => {
  await sendTransfer(family, 50_00);
  await family.child.post('/money-requests', {
    amountPaise: 1_200_00,
    reason: 'Trip',
  });

  await runJobsAfter(server, 3 * MINUTE_MS);

  expect(getLatestText(family.parent)).toContain('Kabir ने Rs 1,200 माँगे हैं');
  expect(getLatestText(family.child)).toBe('You got Rs 50 in Potli.');
});

test('a sign-in code is sent in the chosen language, first and in Latin digits', async () => {
  await signIn(server.url, family.parent.phone);

  expect(getLatestText(family.parent)).toMatch(/^\d{6} आपका Potli OTP code/);
});

test("an invite's code is sent in the parent's language, not the child's", async () => {
  await joinWithoutPhone(
    family.parent,
    (await createChildInvite(family.parent)).code,
  );

  expect(getLatestText(family.parent)).toContain('का डिवाइस जोड़ने के लिए');
});

test.each([
  [
    'a refusal',
    {route: 'POST /wallet-withdrawals', body: {amountPaise: 600_00}},
    'वॉलेट में ₹100 कम हैं',
  ],
  [
    'a statement',
    {route: 'GET /statements', query: {month: '2027-03'}},
    'तारीख,ब्योरा',
  ],
])(
  '%s follows Accept-Language',
  async (_description, request, expectedText) => {
    const {body} = await sendRouteRequest(family.parent, {
      ...request,
      header: {'accept-language': 'hi-IN'},
    });

    expect(JSON.stringify(body)).toContain(expectedText);
  },
);

test("the default jar's name follows the child's language, and a typed name stays", async () => {
  const {child} = family;
  await requireSuccess(
    child.post('/savings-jars', {goalName: 'Bicycle', icon: 'bike'}),
  );

  await requireSuccess(child.put('/me/locale', {locale: 'hi'}));

  const {savingsJars} = (await child.getMe()).childOverview;
  expect(savingsJars.map(jar => jar.goalName).sort()).toEqual([
    'Bicycle',
    'मेरी बचत',
  ]);
});
