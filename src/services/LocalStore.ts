import {
  localeSchema,
  tokensSchema,
  type Locale,
  type Tokens,
} from '@potli/common';
import uuid from 'react-native-uuid';
import * as z from 'zod';
import {familyApi} from './api/families';
import type {Keychain, KeyValueStorage} from './deviceServices';
import {
  appPinSchema,
  cachedUserSchema,
  cacheEntrySchema,
  moneyActionSchema,
  parseStoredValue,
  preferencesSchema,
  unsentCashEntrySchema,
  type AppPin,
  type CacheEntry,
  type PendingWrite,
  type Preferences,
  type UnsentCashEntry,
} from './storedFormats';

const SESSION_ID_KEY = 'sessionId';
const PREFERENCES_PREFIX = 'preferences:';
/** Release 1.0.0 stored one set of preferences for the phone under this key. */
const UNOWNED_PREFERENCES_KEY = 'preferences';
const UNSENT_LOCALE_KEY = 'unsentLocale';
const SESSION_PREFIX = 'session:';
const PENDING_WRITE_PREFIX = 'pendingWrite:';
const UNSENT_CASH_PREFIX = 'unsentCash:';
const MAX_CACHE_ENTRY_COUNT = 60;

type StoredItems = Record<string, string | null>;

export interface StoredState {
  tokens: Tokens | null;
  appPin: AppPin | null;
  preferencesByUserId: Record<string, Preferences | undefined>;
  cacheEntries: [url: string, entry: CacheEntry][];
  /** Null until the first notifications after signing in have been seen. */
  announcedIds: string[] | null;
  pendingWrites: PendingWrite[];
  unsentCashEntries: UnsentCashEntry[];
  /** A language that was chosen on this phone, until the server has it. */
  unsentLocale: Locale | null;
}

/** Lists the items whose key starts with `prefix`, with the prefix removed. */
function listItems(
  items: StoredItems,
  prefix: string,
): [string, string | null][] {
  return Object.entries(items)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, text]) => [key.slice(prefix.length), text]);
}

function parseUnsentLocale(items: StoredItems): Locale | null {
  return localeSchema.safeParse(items[UNSENT_LOCALE_KEY]).data ?? null;
}

function getPendingWriteKey({userId, key}: PendingWrite): string {
  return `${PENDING_WRITE_PREFIX}${userId}:${key}`;
}

/** The user and the idempotency key are in the storage key, so a damaged value loses neither. */
function parsePendingWrites(items: StoredItems): PendingWrite[] {
  return listItems(items, PENDING_WRITE_PREFIX).map(([suffix, text]) => {
    const [userId = '', key = ''] = suffix.split(':');
    return {
      userId,
      key,
      ...(parseStoredValue(moneyActionSchema, text) ??
        moneyActionSchema.parse({})),
    };
  });
}

/**
 * Reads and writes what the phone keeps. Cached data is stored under a random
 * id of one sign-in, so it is never shown to the next user. Preferences,
 * pending money writes and unsent cash entries outlast a sign-out.
 */
export class LocalStore {
  sessionId: string = uuid.v4();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly keychain: Keychain,
  ) {}

  private get cachePrefix(): string {
    return `${SESSION_PREFIX}${this.sessionId}:cache:`;
  }

  private get announcedIdsKey(): string {
    return `${SESSION_PREFIX}${this.sessionId}:announcedIds`;
  }

  private get alertedIdsKey(): string {
    return `${SESSION_PREFIX}${this.sessionId}:alertedIds`;
  }

  /** `knownIds` are the notifications that have had a toast or a system alert. */
  async loadAlertState(
    userId: string,
  ): Promise<{preferences: Preferences; knownIds: string[]}> {
    const items = await this.storage.getAllItems();
    return {
      preferences:
        parseStoredValue(
          preferencesSchema,
          items[PREFERENCES_PREFIX + userId],
        ) ?? preferencesSchema.parse({}),
      knownIds: [this.announcedIdsKey, this.alertedIdsKey].flatMap(
        key => parseStoredValue(z.array(z.string()), items[key]) ?? [],
      ),
    };
  }

  async loadUnsentLocale(): Promise<Locale | null> {
    return parseUnsentLocale(await this.storage.getAllItems());
  }

  async loadState(): Promise<StoredState> {
    const items = await this.storage.getAllItems();
    const storedSessionId = items[SESSION_ID_KEY];
    // The iOS keychain outlives an uninstall, so its secrets count only with a session id.
    const tokens = storedSessionId
      ? parseStoredValue(tokensSchema, await this.keychain.getSecret('tokens'))
      : undefined;
    if (storedSessionId && tokens) {
      this.sessionId = storedSessionId;
    } else {
      await this.clearSession();
    }
    return {
      tokens: tokens ?? null,
      appPin:
        parseStoredValue(
          appPinSchema,
          await this.keychain.getSecret('appPin'),
        ) ?? null,
      preferencesByUserId: await this.loadPreferences(items),
      cacheEntries: await this.loadCache(await this.migrateHistoryCache(items)),
      announcedIds:
        parseStoredValue(z.array(z.string()), items[this.announcedIdsKey]) ??
        null,
      pendingWrites: parsePendingWrites(items),
      unsentLocale: parseUnsentLocale(items),
      unsentCashEntries: listItems(items, UNSENT_CASH_PREFIX).flatMap(
        ([, text]) => parseStoredValue(unsentCashEntrySchema, text) ?? [],
      ),
    };
  }

  /** The next `loadState` removes the session's cached data. */
  async clearSession(): Promise<void> {
    // Either removal ends the session, so both are attempted. The PIN guards it until then.
    await Promise.all([
      this.storage.removeItems([SESSION_ID_KEY]),
      this.keychain.deleteSecret('tokens'),
    ]);
    await this.keychain.deleteSecret('appPin');
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    await this.storage.setItem(SESSION_ID_KEY, this.sessionId);
    await this.keychain.setSecret('tokens', JSON.stringify(tokens));
  }

  saveAppPin(appPin: AppPin | null): Promise<void> {
    return appPin
      ? this.keychain.setSecret('appPin', JSON.stringify(appPin))
      : this.keychain.deleteSecret('appPin');
  }

  savePreferences(userId: string, preferences: Preferences): Promise<void> {
    return this.storage.setItem(
      PREFERENCES_PREFIX + userId,
      JSON.stringify(preferences),
    );
  }

  saveUnsentLocale(locale: Locale | null): Promise<void> {
    return locale
      ? this.storage.setItem(UNSENT_LOCALE_KEY, locale)
      : this.storage.removeItems([UNSENT_LOCALE_KEY]);
  }

  saveCacheEntry(url: string, entry: CacheEntry): Promise<void> {
    return this.storage.setItem(this.cachePrefix + url, JSON.stringify(entry));
  }

  saveAnnouncedIds(ids: string[]): Promise<void> {
    return this.storage.setItem(this.announcedIdsKey, JSON.stringify(ids));
  }

  saveAlertedIds(ids: string[]): Promise<void> {
    return this.storage.setItem(this.alertedIdsKey, JSON.stringify(ids));
  }

  savePendingWrite(write: PendingWrite): Promise<void> {
    return this.storage.setItem(
      getPendingWriteKey(write),
      JSON.stringify(moneyActionSchema.parse(write)),
    );
  }

  removePendingWrite(write: PendingWrite): Promise<void> {
    return this.storage.removeItems([getPendingWriteKey(write)]);
  }

  saveUnsentCashEntry(item: UnsentCashEntry): Promise<void> {
    return this.storage.setItem(
      UNSENT_CASH_PREFIX + item.key,
      JSON.stringify(item),
    );
  }

  removeUnsentCashEntry(key: string): Promise<void> {
    return this.storage.removeItems([UNSENT_CASH_PREFIX + key]);
  }

  /** Also migrates unowned preferences to the user who is signed in, if anyone is. */
  private async loadPreferences(
    items: StoredItems,
  ): Promise<StoredState['preferencesByUserId']> {
    const preferencesByUserId = Object.fromEntries(
      listItems(items, PREFERENCES_PREFIX).map(([userId, text]) => [
        userId,
        parseStoredValue(preferencesSchema, text),
      ]),
    );
    const unownedPreferences = parseStoredValue(
      preferencesSchema,
      items[UNOWNED_PREFERENCES_KEY],
    );
    if (unownedPreferences) {
      const userId = parseStoredValue(
        cachedUserSchema,
        items[this.cachePrefix + familyApi.getMe().url],
      )?.json.user.id;
      if (userId) {
        preferencesByUserId[userId] = unownedPreferences;
        await this.savePreferences(userId, unownedPreferences);
      }
      await this.storage.removeItems([UNOWNED_PREFERENCES_KEY]);
    }
    return preferencesByUserId;
  }

  /** Release 1.0.0 cached a member's history under `/ledger-entries`, whose rows `/activity` also has. */
  private async migrateHistoryCache(items: StoredItems): Promise<StoredItems> {
    const migratedItems: StoredItems = {};
    for (const [key, text] of Object.entries(items)) {
      const newKey = key.replace(
        /:\/ledger-entries(\?userId=[^&]+)$/,
        ':/activity$1',
      );
      if (newKey !== key && text) {
        await this.storage.setItem(newKey, text);
        await this.storage.removeItems([key]);
      }
      migratedItems[newKey] = text;
    }
    return migratedItems;
  }

  /** Returns this session's newest valid entries, and removes all other cached data. */
  private async loadCache(
    items: StoredItems,
  ): Promise<StoredState['cacheEntries']> {
    const entries = listItems(items, this.cachePrefix)
      .flatMap(([url, text]): StoredState['cacheEntries'] => {
        const entry = parseStoredValue(cacheEntrySchema, text);
        return entry ? [[url, entry]] : [];
      })
      .sort(([, first], [, second]) => second.fetchedAtMs - first.fetchedAtMs)
      .filter(
        ([url], index) =>
          index < MAX_CACHE_ENTRY_COUNT || url === familyApi.getMe().url,
      );
    const retainedKeys = new Set([
      this.announcedIdsKey,
      this.alertedIdsKey,
      ...entries.map(([url]) => this.cachePrefix + url),
    ]);
    const obsoleteKeys = Object.keys(items).filter(
      key => key.startsWith(SESSION_PREFIX) && !retainedKeys.has(key),
    );
    if (obsoleteKeys.length > 0) {
      await this.storage.removeItems(obsoleteKeys);
    }
    return entries;
  }
}
