import type {LedgerEntry, Page, Transfer} from '@potli/common';
import {requireSuccess} from '../../../../dev/client/ApiClient';
import {addChild, type TestMember} from '../../../../dev/client/testFamilies';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent: TestMember;
let child: TestMember;

beforeEach(async () => {
  ({parent, child} = await server.createFamily({walletBalancePaise: 500_00}));
});

function sendTransfer(amountPaise: number, recipient = child) {
  return requireSuccess(
    parent.post<Transfer>('/transfers', {
      childUserId: recipient.id,
      amountPaise,
      note: 'Lunch',
    }),
  );
}

/** Sends 1, 2, ... `transferCount` paise, in that order and at one instant. */
async function sendTransfers(transferCount: number) {
  for (let amountPaise = 1; amountPaise <= transferCount; amountPaise++) {
    await sendTransfer(amountPaise);
  }
}

function getPage(member: TestMember, query = '') {
  return requireSuccess(
    member.get<Page<LedgerEntry>>(`/ledger-entries?${query}`),
  );
}

function listAmounts(page: Page<LedgerEntry>) {
  return page.items.map(entry => entry.amountPaise);
}

describe('an entry', () => {
  test('shows a transfer from the side of each account', async () => {
    const {id} = await sendTransfer(200_00);

    const sharedFields = {
      id,
      kind: 'transfer',
      status: 'posted',
      note: 'Lunch',
    };
    expect((await parent.get(`/ledger-entries/${id}`)).body).toMatchObject({
      ...sharedFields,
      amountPaise: -200_00,
      balanceAfterPaise: 300_00,
      counterpartyId: child.id,
      counterpartyName: 'Kabir',
    });
    expect((await child.get(`/ledger-entries/${id}`)).body).toMatchObject({
      ...sharedFields,
      amountPaise: 200_00,
      balanceAfterPaise: 200_00,
      counterpartyId: parent.id,
      counterpartyName: 'Priya',
    });
  });

  test('shows a declined payment with its reason and no balance', async () => {
    await child.post('/dev/card-spends', {
      childUserId: child.id,
      amountPaise: 40_00,
      channel: 'online',
      merchantName: 'Book Depot',
    });

    expect((await getPage(child)).items).toMatchObject([
      {
        kind: 'card_spend',
        status: 'declined',
        amountPaise: -40_00,
        balanceAfterPaise: null,
        declineReason: 'Not enough balance',
      },
    ]);
  });

  test('is not found by a sibling', async () => {
    const sibling = await addChild(parent, {name: 'Tara'});
    const {id} = await sendTransfer(200_00);

    expect((await sibling.get(`/ledger-entries/${id}`)).status).toBe(404);
    expect(
      (await sibling.get(`/ledger-entries/${id}?userId=${child.id}`)).status,
    ).toBe(404);
  });
});

describe('paging', () => {
  test('returns 50 entries by default', async () => {
    await sendTransfers(51);

    const page = await getPage(child, 'cursor=');

    expect(page.items).toHaveLength(50);
    expect(page.nextCursor).not.toBeNull();
  });

  test('has no cursor on a last page that is full', async () => {
    await sendTransfers(2);

    expect((await getPage(child, 'limit=2')).nextCursor).toBeNull();
  });

  test('neither repeats nor skips an entry when another arrives between pages', async () => {
    await sendTransfers(5);
    const firstPage = await getPage(child, 'limit=3');
    await sendTransfer(6);

    const secondPage = await getPage(
      child,
      `limit=3&cursor=${firstPage.nextCursor}`,
    );

    expect(listAmounts(firstPage)).toEqual([5, 4, 3]);
    expect(listAmounts(secondPage)).toEqual([2, 1]);
  });

  test('allows 100 rows a page', async () => {
    await sendTransfers(101);

    expect((await getPage(child, 'limit=100')).items).toHaveLength(100);
  });

  test('refuses 101 rows a page and names the limit', async () => {
    expect(await child.get('/ledger-entries?limit=101')).toMatchObject({
      status: 400,
      body: {message: expect.stringContaining('100')},
    });
  });
});

describe('filtering', () => {
  test("by userId gives the parent the child's own view", async () => {
    await sendTransfers(2);

    expect(listAmounts(await getPage(parent, `userId=${child.id}`))).toEqual([
      2, 1,
    ]);
  });

  test('by userId does not give a child the wallet', async () => {
    expect(
      (await child.get(`/ledger-entries?userId=${parent.id}`)).status,
    ).toBe(404);
  });

  test('by kind omits other kinds', async () => {
    await sendTransfers(2);

    expect(listAmounts(await getPage(parent, 'kind=topup'))).toEqual([500_00]);
  });

  test("by child omits a sibling's entries on every page", async () => {
    const sibling = await addChild(parent, {name: 'Tara'});
    await sendTransfer(1);
    await sendTransfer(2, sibling);
    await sendTransfer(3);
    await sendTransfer(4, sibling);
    const query = `childUserId=${child.id}&limit=1`;

    const firstPage = await getPage(parent, query);
    const secondPage = await getPage(
      parent,
      `${query}&cursor=${firstPage.nextCursor}`,
    );

    expect([firstPage, secondPage].map(listAmounts)).toEqual([[-3], [-1]]);
    expect(secondPage.nextCursor).toBeNull();
  });

  test('by date uses midnight in India', async () => {
    const instants = [
      '2027-03-01T23:59:59.999',
      '2027-03-02T00:00:00',
      '2027-03-02T23:59:59.999',
      '2027-03-03T00:00:00',
    ];
    for (const [index, instant] of instants.entries()) {
      server.clock.setTime(`${instant}+05:30`);
      await sendTransfer(index + 1);
    }

    expect(listAmounts(await getPage(child, 'date=2027-03-02'))).toEqual([
      3, 2,
    ]);
  });

  test("by jar lists that jar's side of each move", async () => {
    await sendTransfer(100_00);
    const jarId = (await child.getMe()).childOverview?.savingsJars[0].id;
    await child.post(`/savings-jars/${jarId}/deposits`, {amountPaise: 30_00});

    expect((await getPage(child, `savingsJarId=${jarId}`)).items).toMatchObject(
      [
        {
          kind: 'jar_move',
          amountPaise: 30_00,
          balanceAfterPaise: 30_00,
          savingsJarName: 'My savings',
        },
      ],
    );
  });
});
