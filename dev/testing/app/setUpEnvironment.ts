import 'react-native-gesture-handler/jestSetup';
import 'react-native-css-interop/dist/runtime/components';
import {format} from 'node:util';
import {configure} from '@testing-library/react-native';
import axios from 'axios';
import {AppState} from 'react-native';
import {injectData} from 'react-native-css-interop/dist/runtime/native/styles';
import {StreamingXhr} from './StreamingXhr';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  __esModule: true,
  default: require('./fakeAppState').fakeAppState,
}));
jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  __esModule: true,
  default: require('./fakeBackHandler').fakeBackHandler,
}));

jest.mock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: require('./FakeModal').FakeModal,
}));

injectData(JSON.parse(process.env.POTLI_TEST_STYLES));
// The preset's mock records every call, and React makes one for each render.
globalThis.performance.now = () => Date.now();
// React captures a stack trace for each element, and Jest's limit is 100 frames.
Error.stackTraceLimit = 10;
globalThis.XMLHttpRequest = StreamingXhr;
// axios would otherwise choose `StreamingXhr`, which serves only the event stream.
axios.defaults.adapter = 'http';
axios.defaults.proxy = false;
configure({asyncUtilTimeout: 20_000});
// The server answers in real time, so `waitFor` must not advance fake timers.
process.env.RNTL_SKIP_AUTO_DETECT_FAKE_TIMERS = 'true';

beforeEach(() => {
  // Responses come from a real socket, so React schedules their updates itself, as on a phone.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
});

// A warning or an error from React Native, React or a library fails the test.
const loggedMessages: string[] = [];
console.warn = console.error = (...values) =>
  loggedMessages.push(format(...values));
afterEach(() => expect(loggedMessages.splice(0)).toEqual([]));
