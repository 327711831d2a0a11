import {
  act,
  cleanup,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import type {AppStateStatus} from 'react-native';
import App from '../../../App';
import {LocalStore} from '../../../src/services/LocalStore';
import {startBackgroundRefresh} from '../../../src/state/systemAlerts';
import {signIn, type TestMember} from '../../client/testFamilies';
import {FakeDevice} from '../../device/FakeDevice';
import {setUpSharedServer, type TestServer} from '../testServer';
import {NetworkProxy} from './NetworkProxy';
import {fakeAppState} from './fakeAppState';
import {fakeBackHandler} from './fakeBackHandler';

/** The whole app on a fake device, connected through a proxy to a real server. */
export class TestApp {
  device = new FakeDevice();
  network = new NetworkProxy();
  /** What the app receives. Spy on a method to make the device fail. */
  services = this.device.createServices('');

  /** How many crash reports the test expects. */
  expectedErrorCount = 0;

  constructor(readonly server: TestServer) {}

  /** Starts the app with what the device has stored. */
  launchApp(): void {
    render(<App services={this.services} />);
  }

  /** Kills the app and starts it again. */
  restartApp(): void {
    screen.unmount();
    this.launchApp();
  }

  /** Stores a new session of `member` on the device. The member's own client keeps its session. */
  async storeSession(member: TestMember): Promise<void> {
    const {tokens} = await signIn(this.server.url, member.phone);
    const {storage, keychain} = this.services;
    await new LocalStore(storage, keychain).saveTokens(tokens);
  }

  /** Starts the app signed in as `member`, and waits for Home. */
  async launchAs(member: TestMember): Promise<void> {
    await this.storeSession(member);
    this.launchApp();
    await screen.findByText(/^Hi, /, {includeHiddenElements: true});
  }

  /** Waits until the event stream is open and the refetch that follows it has been answered. */
  async waitForEventStream(): Promise<void> {
    await waitFor(() => {
      expect(this.network.countOpenRequests('GET /events')).toBe(1);
      expect(this.network.countRequests('GET /me')).toBeGreaterThan(1);
      expect(this.network.countOpenRequests('GET /me')).toBe(0);
    });
  }

  async waitForHeldResponses(count: number): Promise<void> {
    await waitFor(() =>
      expect(this.network.heldResponses.length).toBeGreaterThanOrEqual(count),
    );
  }

  /** Returns every key and value in the device's storage and keychain. */
  getStoredText(): string {
    return [...this.device.items].flat().join('\n');
  }

  /** Presses Android's back button. */
  pressBack(): void {
    act(() => fakeBackHandler.pressBack());
  }

  setAppState(state: AppStateStatus): void {
    act(() => fakeAppState.setState(state));
  }

  /** Switches the device's network, and with it the route to the server. */
  setOnline(isOnline: boolean): void {
    this.network.setReachable(isOnline);
    act(() => this.device.setConnected(isOnline));
  }
}

/** Gives each test its own device and proxy. An unexpected crash report fails the test. */
export function setUpTestApp(server = setUpSharedServer()): TestApp {
  const app = new TestApp(server);

  beforeEach(async () => {
    app.device = new FakeDevice();
    app.expectedErrorCount = 0;
    app.network = new NetworkProxy();
    await app.network.startListening(app.server.url);
    app.services = app.device.createServices(app.network.url);
    startBackgroundRefresh(app.services);
  });

  afterEach(async () => {
    cleanup();
    await app.network.stopListening();
    expect(app.device.reportedErrors).toHaveLength(app.expectedErrorCount);
  });

  return app;
}
