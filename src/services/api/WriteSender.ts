import uuid from 'react-native-uuid';
import {ApiClient} from './ApiClient';
import {isRefusal} from './errors';
import {ledgerApi} from './ledger';
import {convertToOutcome, type WriteOutcome} from './moneyWrites';
import type {ApiRequest} from './requests';

/** Sends the writes of one form, so that a lost response creates nothing twice. */
export class WriteSender {
  /** The key of a request that got no answer, and whose outcome is still unknown. */
  private unconfirmedKey: string | null = null;

  constructor(private readonly api: ApiClient) {}

  /** If an earlier attempt turns out to have succeeded, returns its result and sends nothing. */
  async sendWrite<Result>(request: ApiRequest<Result>): Promise<Result> {
    if (!request.isKeyed) {
      return this.api.sendRequest(request);
    }
    const earlierOutcome = await this.resolveUnconfirmedKey();
    return request.schema.parse(
      earlierOutcome?.isSuccess
        ? earlierOutcome.json
        : await this.sendWithKey(request),
    );
  }

  private async sendWithKey(request: ApiRequest<unknown>): Promise<unknown> {
    const key = uuid.v4();
    try {
      return await this.api.fetchJson(request, key);
    } catch (error) {
      if (isRefusal(error)) {
        throw error;
      }
      this.unconfirmedKey = key;
      const outcome = await this.resolveUnconfirmedKey();
      if (outcome?.isSuccess) {
        return outcome.json;
      }
      throw outcome?.error ?? error;
    }
  }

  private async resolveUnconfirmedKey(): Promise<WriteOutcome | null> {
    if (this.unconfirmedKey === null) {
      return null;
    }
    const resolution = await this.api.sendRequest(
      ledgerApi.resolveKey(this.unconfirmedKey),
    );
    this.unconfirmedKey = null;
    return convertToOutcome(resolution);
  }
}
