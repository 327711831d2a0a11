import {waitFor} from '@testing-library/react-native';
import {createParent} from '../../dev/client/testFamilies';
import {setUpTestApp} from '../../dev/testing/app/testApp';
import {expectText, signOut} from '../../dev/testing/app/userActions';
import {createTask} from '../../dev/testing/features/tasks';

const app = setUpTestApp();

/** Starts the app as a child who has an alert and reminders. */
async function launchWithNotifications() {
  const family = await app.server.createFamily();
  app.device.hasPermission = true;
  await app.storeSession(family.child);
  await createTask(family);
  await app.device.runBackgroundTask();
  app.launchApp();
  await app.waitForEventStream();
  expect([app.device.alerts.length, app.device.reminders.length]).not.toContain(
    0,
  );
  return family;
}

test('keeps the tokens out of storage', async () => {
  await app.launchAs(await createParent(app.server.url));

  const tokens = JSON.parse(await app.services.keychain.getSecret('tokens'));
  const storageText = JSON.stringify(await app.services.storage.getAllItems());

  expect(storageText).not.toContain(tokens.accessToken);
  expect(storageText).not.toContain(tokens.refreshToken);
});

test('starts signed out when the keychain holds tokens but storage is empty', async () => {
  await app.storeSession(await createParent(app.server.url));
  await app.services.storage.removeItems(
    Object.keys(await app.services.storage.getAllItems()),
  );

  app.launchApp();

  await expectText('Get started');
  expect(await app.services.keychain.getSecret('tokens')).toBeNull();
});

test('signing out offline clears the cache, the secrets and the local notifications', async () => {
  await launchWithNotifications();
  app.setOnline(false);

  await signOut();

  expect(app.getStoredText()).toBe('');
  expect(app.device).toMatchObject({alerts: [], reminders: []});
});

test('clears local notifications at launch after an interrupted sign-out', async () => {
  await launchWithNotifications();
  await app.services.keychain.deleteSecret('tokens');

  app.restartApp();

  await expectText('Get started');
  expect(app.device).toMatchObject({alerts: [], reminders: []});
});

test('signing out revokes the session on the server', async () => {
  const parent = await createParent(app.server.url);
  await app.launchAs(parent);
  parent.tokens = JSON.parse(await app.services.keychain.getSecret('tokens'));

  await signOut();

  await waitFor(async () => expect((await parent.get('/me')).status).toBe(401));
});

test('discards a response that arrives after signing out', async () => {
  const parent = await createParent(app.server.url);
  await app.launchAs(parent);
  app.network.setFault('GET /me', 'holdResponse');
  await parent.setBalance(500_00);
  await app.waitForHeldResponses(1);

  await signOut();
  app.network.restoreNetwork();

  await waitFor(() => expect(app.network.countOpenRequests('GET /me')).toBe(0));
  expect(app.getStoredText()).toBe('');
});

test('returns to sign-in when the server revokes the session', async () => {
  const {parent, child} = await app.server.createFamily();
  await app.launchAs(child);

  await parent.post(`/children/${child.id}/reinvite`);

  await expectText('Get started');
});
