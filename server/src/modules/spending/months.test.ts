import {sumBy} from '@potli/common';
import {sendTransfer} from '../../../../dev/testing/features/accounts';
import {CardEventClient} from '../../../../dev/testing/features/cards';
import {createCashEntry} from '../../../../dev/testing/features/cash';
import {buildInstant} from '../../../../dev/testing/features/dates';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
const issuer = new CardEventClient(server);

let family;
let parent;
let child;

beforeEach(async () => {
  family = await server.createFamily({walletBalancePaise: 1_000_00});
  ({parent, child} = family);
  server.clock.setTime(buildInstant('2027-03-31', '23:59'));
  await sendTransfer(family, 300_00);
  const payment = await issuer.makePayment(child, 190_00, {
    merchantName: 'Shoe Palace',
  });
  server.clock.setTime(buildInstant('2027-04-01'));
  await sendTransfer(family, 50_50, '=1+1, "or"\nmore');
  await issuer.refundPayment(payment, 190_00);
  await issuer.makePayment(child, 60_00);
  await issuer.makePayment(child, 900_00);
  await createCashEntry(child, {occurredOn: '2027-03-31'});
});

test("a month's insights hold its own rows, beside the month before", async () => {
  const {body} = await child.get('/insights?period=month&date=2027-04-15');

  expect(body).toMatchObject({
    totals: {earnedPaise: 50_50, spentPaise: 60_00, refundedPaise: 190_00},
    income: {transferPaise: 50_50},
    topMerchants: [{merchantName: 'Sagar Cafe', spentPaise: 60_00}],
  });
  expect(body.earlierPeriods[0]).toMatchObject({
    firstDate: '2027-03-01',
    earnedPaise: 300_00,
    spentPaise: 230_00,
  });
});

test('the week that holds a payment and its refund nets them', async () => {
  const {body} = await parent.get(
    `/insights?period=week&date=2027-04-01&childUserId=${child.id}`,
  );

  expect(body.totals).toMatchObject({spentPaise: 100_00, refundedPaise: 0});
  expect(sumBy(body.categories, row => row.spentPaise)).toBe(100_00);
});

test("the family's month says what was added and what went to the child", async () => {
  const {body} = await parent.get('/family-month?month=2027-03');

  expect(body).toMatchObject({
    addedPaise: 1_000_00,
    children: [{receivedPaise: 300_00, totals: {spentPaise: 230_00}}],
  });
});

test("a statement leads from the opening to the closing balance, and keeps users' text as text", async () => {
  const {body} = await parent.get(
    `/statements?userId=${child.id}&month=2027-04`,
  );

  expect(body.split('\r\n')).toEqual([
    'Date,Description,Amount (₹),Balance (₹)',
    '2027-04-01,"Transfer · Priya · =1+1, ""or""\nmore",50.50,160.50',
    '2027-04-01,Refund · Shoe Palace,190.00,350.50',
    '2027-04-01,Card payment · Sagar Cafe,-60.00,290.50',
    '',
  ]);
});
