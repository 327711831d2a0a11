import uuid from 'react-native-uuid';
import {LocalStore} from './LocalStore';
import {ApiClient} from './api/ApiClient';
import {
  attemptMoneyWrite,
  resolveMoneyWrite,
  type WriteOutcome,
} from './api/moneyWrites';
import type {ApiRequest} from './api/requests';
import type {MoneyAction, PendingWrite} from './storedFormats';

// A list row sends these, and can unmount before the response arrives. The list shows their success.
const ROW_KINDS: MoneyAction['kind'][] = [
  'approval',
  'allowance_run',
  'jar_move',
];

export interface TrackedWrite extends PendingWrite {
  /** A write is `pending` once it got no definite answer, or once its caller has gone. */
  phase: 'sending' | 'pending';
  /** Set if no caller received the outcome. The write is then kept until `removeWrite`. */
  outcome?: WriteOutcome;
}

/**
 * Sends each money write exactly once. Its idempotency key is stored first.
 * With no definite answer, the write is pending until the server resolves the key.
 */
export class MoneyWriteTracker {
  private writes: TrackedWrite[];
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly api: ApiClient,
    private readonly store: LocalStore,
    private readonly reportError: (error: unknown) => void,
    storedWrites: PendingWrite[],
  ) {
    this.writes = storedWrites.map(write => ({...write, phase: 'pending'}));
  }

  getWrites = (): TrackedWrite[] => this.writes;

  /** Returns the function that unsubscribes. */
  subscribeToWrites = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Returns the result, or throws the refusal. Returns null if `callerSignal`
   * aborted, the session closed, or a success does not match `request.schema`.
   */
  async sendWrite<Result>(
    request: ApiRequest<Result>,
    action: Omit<PendingWrite, 'key'>,
    callerSignal: AbortSignal,
  ): Promise<Result | null> {
    const write = {...action, key: uuid.v4()};
    const markAsPending = (): void =>
      this.updateWrite(write, {phase: 'pending'});
    const isRowWrite = ROW_KINDS.includes(write.kind);
    if (!isRowWrite) {
      callerSignal.addEventListener('abort', markAsPending);
    }
    await this.addWrite(write);

    const directOutcome = await attemptMoneyWrite(this.api, request, write);
    if (!directOutcome) {
      markAsPending();
    }
    const outcome =
      directOutcome ?? (await resolveMoneyWrite(this.api, write.key));
    if (!outcome) {
      return null;
    }
    if (!callerSignal.aborted) {
      return this.deliverOutcome(request, write, outcome);
    }

    const canSkipOutcomeScreen = isRowWrite && directOutcome?.isSuccess;
    if (canSkipOutcomeScreen) {
      this.removeWrite(write);
    } else {
      this.updateWrite(write, {outcome});
    }
    return null;
  }

  /** Resolves the writes of `userId` that an earlier launch left without an outcome. */
  async resolveStoredWrites(userId: string): Promise<void> {
    const ownWrites = this.writes.filter(write => write.userId === userId);
    await Promise.all(
      ownWrites.map(async write => {
        const outcome = await resolveMoneyWrite(this.api, write.key);
        if (outcome) {
          this.updateWrite(write, {outcome});
        }
      }),
    );
  }

  /** Call once the user has seen the outcome. If storage fails, the next launch shows it again. */
  removeWrite(write: PendingWrite): void {
    this.untrackWrite(write);
    this.store.removePendingWrite(write).catch(this.reportError);
  }

  private deliverOutcome<Result>(
    request: ApiRequest<Result>,
    write: PendingWrite,
    outcome: WriteOutcome,
  ): Result | null {
    if (!outcome.isSuccess) {
      this.removeWrite(write);
      throw outcome.error;
    }
    const parsed = request.schema.safeParse(outcome.json);
    if (!parsed.success) {
      // Throwing would show a success as a failure, and the user would repeat it.
      this.reportError(parsed.error);
      this.updateWrite(write, {outcome});
      return null;
    }
    this.removeWrite(write);
    return parsed.data;
  }

  private async addWrite(write: PendingWrite): Promise<void> {
    // Tracking comes first, so that a second attempt is blocked while storage is busy.
    this.setWrites([...this.writes, {...write, phase: 'sending'}]);
    try {
      await this.store.savePendingWrite(write);
    } catch (error) {
      this.untrackWrite(write);
      throw error;
    }
  }

  private updateWrite(
    {key}: PendingWrite,
    changes: Partial<TrackedWrite>,
  ): void {
    this.setWrites(
      this.writes.map(write =>
        write.key === key ? {...write, ...changes} : write,
      ),
    );
  }

  private untrackWrite({key}: PendingWrite): void {
    this.setWrites(this.writes.filter(write => write.key !== key));
  }

  private setWrites(writes: TrackedWrite[]): void {
    this.writes = writes;
    this.listeners.forEach(listener => listener());
  }
}
