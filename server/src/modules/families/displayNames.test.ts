import {requireSuccess} from '../../../../dev/client/ApiClient';
import {
  addChild,
  createParent,
  loadMember,
  signIn,
} from '../../../../dev/client/testFamilies';
import {listLedgerEntries} from '../../../../dev/testing/features/accounts';
import {setUpTestServer} from '../../../../dev/testing/testServer';

const server = setUpTestServer();
let parent;
let child;

beforeEach(async () => {
  parent = await createParent(server.url, {name: 'Dr Meera Rao'});
  child = await addChild(parent, {name: 'Sai Priya'});
});

async function getDisplayName(member) {
  return (await member.getMe()).user.displayName;
}

test('defaults to the whole name', async () => {
  expect(await getDisplayName(parent)).toBe('Dr Meera Rao');
});

test("names the parent in the child's history", async () => {
  await parent.put('/me', {displayName: 'Mummy'});
  await parent.setBalance(10_00);

  await parent.post('/transfers', {childUserId: child.id, amountPaise: 10_00});

  expect(await listLedgerEntries(child)).toMatchObject([
    {counterpartyName: 'Mummy'},
  ]);
});

test('is kept by a change that omits it', async () => {
  await parent.put(`/children/${child.id}`, {displayName: 'Priya'});

  await parent.put(`/children/${child.id}`, {name: 'Sai Priya Rao'});

  expect(await getDisplayName(child)).toBe('Priya');
});

test.each([null, '', '\u00ad '])(
  'returns to the whole name when set to %j',
  async displayName => {
    await parent.put('/me', {displayName: 'Mummy'});

    await parent.put('/me', {displayName});

    expect(await getDisplayName(parent)).toBe('Dr Meera Rao');
  },
);

test.each(['Sai Priya', 'sai  PRIYA', 'Sai Pri\u00adya'])(
  "refuses %j, which is another member's",
  async displayName => {
    const {body} = await parent.put('/me', {displayName});

    expect(body).toMatchObject({
      field: 'displayName',
      values: {reason: 'display_name_taken'},
    });
  },
);

test('passes from an invite to the child who joins', async () => {
  const {code} = await requireSuccess(
    parent.post('/invites', {
      childName: 'Sai Krishna',
      childDisplayName: 'Krishna',
      childDob: '2015-01-01',
      hasConsent: true,
    }),
  );
  const client = await signIn(server.url);

  await client.post('/invites/redeem', {code});

  expect(await getDisplayName(await loadMember(client))).toBe('Krishna');
});
