import type {NewCashEntry} from '@potli/common';
import uuid from 'react-native-uuid';
import {LocalStore} from './LocalStore';
import {ApiClient} from './api/ApiClient';
import {cashApi} from './api/cashEntries';
import {isRefusal, ResponseError} from './api/errors';
import type {UnsentCashEntry} from './storedFormats';

export interface OutboxItem extends UnsentCashEntry {
  /** Set if a rule refused the entry. It then waits for the user to remove it. */
  refusal?: ResponseError;
}

/** Keeps each new cash entry on the phone until the server has it. Its key makes a repeat harmless. */
export class CashOutbox {
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly api: ApiClient,
    private readonly store: LocalStore,
    private items: OutboxItem[],
  ) {}

  getItems = (): OutboxItem[] => this.items;

  subscribeToItems = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Returns true if the server has the entry, and false if it was queued. Throws if a rule refuses it. */
  async addEntry(
    userId: string,
    entry: NewCashEntry,
    isOffline: boolean,
  ): Promise<boolean> {
    const item = {userId, key: uuid.v4(), entry};
    await this.store.saveUnsentCashEntry(item);
    const outcome = isOffline ? 'unanswered' : await this.sendItem(item);
    if (outcome === 'unanswered') {
      this.setItems([...this.items, item]);
      return false;
    }
    await this.removeItem(item.key);
    if (outcome !== 'sent') {
      throw outcome;
    }
    return true;
  }

  async sendQueuedItems(userId: string): Promise<void> {
    for (const item of this.items.filter(
      queued => queued.userId === userId && !queued.refusal,
    )) {
      const outcome = await this.sendItem(item);
      if (outcome === 'unanswered') {
        return;
      }
      if (outcome === 'sent') {
        await this.removeItem(item.key);
      } else {
        this.setItems(
          this.items.map(other =>
            other === item ? {...item, refusal: outcome} : other,
          ),
        );
      }
    }
  }

  async removeItem(key: string): Promise<void> {
    await this.store.removeUnsentCashEntry(key);
    this.setItems(this.items.filter(item => item.key !== key));
  }

  private sendItem({
    entry,
    key,
  }: UnsentCashEntry): Promise<'sent' | 'unanswered' | ResponseError> {
    return this.api.fetchJson(cashApi.createEntry(entry), key).then(
      () => 'sent',
      (error: unknown) =>
        isRefusal(error) && error.statusCode === 422 ? error : 'unanswered',
    );
  }

  private setItems(items: OutboxItem[]): void {
    this.items = items;
    this.listeners.forEach(listener => listener());
  }
}
