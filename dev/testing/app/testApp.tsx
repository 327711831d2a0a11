import {act, cleanup, render, screen} from '@testing-library/react-native';
import type {AppStateStatus} from 'react-native';
import App from '../../../App';
import {LocalStore} from '../../../src/services/LocalStore';
import {signIn, type TestMember} from '../../client/testFamilies';
import {FakeDevice} from '../../device/FakeDevice';
import {setUpTestServer, type TestServer} from '../testServer';
import {fakeAppState} from './fakeAppState';
import {NetworkProxy} from './NetworkProxy';

/** The whole app on a fake device, connected through a proxy to a real server. */
export class TestApp {
  device = new FakeDevice();
  network = new NetworkProxy();

  constructor(readonly server: TestServer) {}

  /** Starts the app with what the device has stored. */
  launchApp(services = this.device.createServices(this.network.url)): void {
    render(<App services={services} />);
  }

  /** Kills the app and starts it again. */
  restartApp(): void {
    screen.unmount();
    this.launchApp();
  }

  /** Stores a new session of `member` on the device. The member's own client keeps its session. */
  async storeSession(member: TestMember): Promise<void> {
    const {tokens} = await signIn(this.server.url, member.phone);
    const {storage, keychain} = this.device.createServices(this.network.url);
    await new LocalStore(storage, keychain).saveTokens(tokens);
  }

  /** Starts the app signed in as `member`, and waits for Home. */
  async launchAs(member: TestMember): Promise<void> {
    await this.storeSession(member);
    this.launchApp();
    await screen.findByText(/^Hi, /);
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

/** Gives each test its own device, server and database. A crash report fails the test. */
export function setUpTestApp(): TestApp {
  // Registered first, so that the app stops before the server does.
  afterEach(async () => {
    cleanup();
    await app.network.stopListening();
    expect(app.device.reportedErrors).toEqual([]);
  });

  const app = new TestApp(setUpTestServer());

  beforeEach(async () => {
    app.device = new FakeDevice();
    app.network = new NetworkProxy();
    await app.network.startListening(app.server.url);
  });

  return app;
}
