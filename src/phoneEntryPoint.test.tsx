import {render, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import {AppRegistry, DeviceEventEmitter, NativeModules} from 'react-native';
import {getLatestOtp} from '../dev/client/testFamilies';
import {StreamingXhr} from '../dev/testing/app/StreamingXhr';
import {NATIVE_MODULES, nativeState} from '../dev/testing/app/nativeModules';
import {setUpTestApp} from '../dev/testing/app/testApp';
import {
  expectText,
  fillField,
  pressButton,
  signOut,
} from '../dev/testing/app/userActions';
import {sendTransfer} from '../dev/testing/features/accounts';
import {createTask} from '../dev/testing/features/tasks';

const DEBUG_API_URL = 'http://127.0.0.1:3000';
const REUSED_MODULES = [
  'react',
  'react-native',
  'react-native/Libraries/ReactNative/AppRegistry',
  'react-native-css-interop/jsx-runtime',
  '../App',
  './services/device/createDeviceServices',
  './state/systemAlerts',
];

jest.mock('../global.css', () => ({}));

const app = setUpTestApp();

let family;

/** Sends what the app addresses to the debug server to the test's server. */
function redirectNetwork() {
  const sendRequest = axios.getAdapter('http');
  axios.defaults.adapter = config =>
    sendRequest({...config, baseURL: app.network.url});
  globalThis.XMLHttpRequest = class extends StreamingXhr {
    open(method, url) {
      super.open(method, url.replace(DEBUG_API_URL, app.network.url));
    }
  };
}

/** Evaluates index.js again, as a new process does. Returns the component that it registers. */
function startProcess() {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.isolateModules(() => require('../index'));
  return registerComponent.mock.lastCall[1]();
}

function launchApp() {
  app.setAppState('active');
  const PhoneApp = startProcess();
  render(<PhoneApp />);
}

/** Kills the app, and has the system launch it for a refresh after `causeNews`. */
async function refreshKilledApp(causeNews: () => Promise<unknown>) {
  screen.unmount();
  await causeNews();
  app.setAppState('background');
  startProcess();
  DeviceEventEmitter.emit('fetch', {taskId: 'fetch', timeout: false});
  await waitFor(() => expect(nativeState.finishedTaskIds.pop()).toBe('fetch'));
}

beforeAll(() => {
  Object.assign(NativeModules, NATIVE_MODULES);
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  redirectNetwork();
  for (const name of REUSED_MODULES) {
    const loadedModule = require(name);
    jest.doMock(name, () => loadedModule);
  }
});

beforeEach(async () => {
  nativeState.storedItems.clear();
  family = await app.server.createFamily({walletBalancePaise: 500_00});
  launchApp();
  await pressButton('Get started');
  await fillField('Mobile number', family.child.phone);
  await pressButton('Send code');
  await screen.findByLabelText('6-digit code');
  await fillField(
    '6-digit code',
    await getLatestOtp(app.server.url, family.child.phone),
  );
  await pressButton('Verify');
  await expectText('Your balance');
});

test('a background refresh schedules a week of reminders', async () => {
  await refreshKilledApp(() => createTask(family, {repeat: 'daily'}));

  expect(nativeState.triggers.size).toBe(8);
});

test("pressing a background refresh's alert launches the app on its transfer", async () => {
  await refreshKilledApp(() => sendTransfer(family, 50_00));
  const [notification] = nativeState.displayedAlerts.values();
  expect(notification.title).toBe('You got ₹50!');
  nativeState.launchingAlerts.push({
    notification,
    pressAction: {id: 'default'},
  });

  launchApp();

  await expectText('Reference');
});

test('signing out leaves no token, and a later refresh shows nothing', async () => {
  await createTask(family);
  await signOut();

  await refreshKilledApp(() => sendTransfer(family, 50_00));

  const {secrets, displayedAlerts, triggers} = nativeState;
  expect([...secrets, ...displayedAlerts, ...triggers]).toEqual([]);
});
