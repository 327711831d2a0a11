import type {Tokens} from '@potli/common';
import {CashOutbox} from './CashOutbox';
import {LocalStore, type StoredState} from './LocalStore';
import {MoneyWriteTracker} from './MoneyWriteTracker';
import {ApiClient} from './api/ApiClient';
import {authApi} from './api/auth';
import {createUnexpectedErrorReporter} from './api/errors';
import {restoreServerOffset} from './api/serverTime';
import type {DeviceServices} from './deviceServices';

/** Why the previous session ended. */
export type SignOutCause = 'user' | 'revoked' | 'accountDeleted';

/** The objects that live from launch, or from a sign-out, until the next sign-out. */
export interface Session {
  api: ApiClient;
  store: LocalStore;
  moneyWrites: MoneyWriteTracker;
  cashOutbox: CashOutbox;
  reportUnexpectedError(error: unknown): void;
  signOut(cause?: SignOutCause): Promise<void>;
}

export interface OpenedSession extends Session {
  storedState: StoredState;
}

/** Uses a client of its own, because the session's client has been closed. */
async function revokeOnServer(
  baseUrl: string,
  tokens: Tokens | null,
): Promise<void> {
  const api = new ApiClient({
    baseUrl,
    tokens,
    saveTokens: async () => {},
    onSessionExpired: () => {},
  });
  // Offline, the tokens are gone from the phone and the session expires unused.
  await api.fetchJson(authApi.revokeSession()).catch(() => null);
}

async function loadSession(
  services: DeviceServices,
  onClose: (cause: SignOutCause) => void,
): Promise<OpenedSession> {
  const store = new LocalStore(services.storage, services.keychain);
  const storedState = await store.loadState();
  const [, newestEntry] = storedState.cacheEntries[0] ?? [];
  restoreServerOffset(newestEntry?.serverOffsetMs ?? 0);
  // Clearing here covers every end of a session, also an interrupted sign-out.
  if (!storedState.tokens) {
    services.notifications.clearAll().catch(services.reportError);
  }
  const api = new ApiClient({
    baseUrl: services.apiUrl,
    tokens: storedState.tokens,
    saveTokens: tokens => store.saveTokens(tokens),
    onSessionExpired: () => void closeSession('revoked'),
  });

  async function closeSession(cause: SignOutCause): Promise<void> {
    if (api.signal.aborted) {
      return;
    }
    api.close();
    await store.clearSession().catch(services.reportError);
    onClose(cause);
  }

  function signOut(cause: SignOutCause = 'user'): Promise<void> {
    void revokeOnServer(services.apiUrl, api.tokens);
    return closeSession(cause);
  }

  const reportUnexpectedError = createUnexpectedErrorReporter(
    services.reportError,
  );
  const moneyWrites = new MoneyWriteTracker(
    api,
    store,
    reportUnexpectedError,
    storedState.pendingWrites,
  );
  const cashOutbox = new CashOutbox(api, store, storedState.unsentCashEntries);
  return {
    api,
    store,
    storedState,
    moneyWrites,
    cashOutbox,
    reportUnexpectedError,
    signOut,
  };
}

// A device has one open session at a time, because a second client's token refresh can revoke it.
const latestSessions = new WeakMap<DeviceServices, Promise<OpenedSession>>();

/** Closes the device's previous session, loads what the phone stored, and creates the API client. `onClose` runs after a sign-out. */
export function openSession(
  services: DeviceServices,
  onClose: (cause: SignOutCause) => void,
): Promise<OpenedSession> {
  async function replaceSession(): Promise<OpenedSession> {
    const previousSession = await latestSessions
      .get(services)
      ?.catch(() => undefined);
    previousSession?.api.close();
    await previousSession?.api.waitForRefresh();
    return loadSession(services, onClose);
  }

  const session = replaceSession();
  latestSessions.set(services, session);
  return session;
}

/** Returns the session that the screens use or, if none is mounted, opens one. */
export async function getOpenSession(
  services: DeviceServices,
): Promise<Session> {
  const latestSession = latestSessions.get(services);
  const session = await latestSession?.catch(() => undefined);
  if (latestSessions.get(services) !== latestSession) {
    return getOpenSession(services);
  }
  return session && !session.api.signal.aborted
    ? session
    : openSession(services, () =>
        services.notifications.clearAll().catch(services.reportError),
      );
}
