import {randomUUID} from 'node:crypto';
import {requireSuccess} from '../../../dev/client/ApiClient';
import type {TestFamily} from '../../../dev/client/testFamilies';
import {TEST_CARDS} from '../../../dev/testCredentials';
import type {ServerProcess} from '../../../dev/testing/production/serverProcess';
import {createClientForServer} from '../support/deployment';
import {waitUntil} from '../support/waitUntil';

const WORKERS_PER_FAMILY = 3;
const FIRST_AMOUNT_PAISE = 10_00;

interface Write {
  family: TestFamily;
  idempotencyKey: string;
  /** Unique, so it identifies the write in the ledger. */
  amountPaise: number;
  /** Undefined while there is no response. */
  status?: number;
}

/** Sends concurrent top-ups and transfers, and records what each was answered. */
export class WriteLoad {
  private readonly writes: Write[] = [];

  constructor(private readonly families: TestFamily[]) {}

  /** Keeps `server` under load until `action` ends. */
  async sendWritesDuring(
    server: ServerProcess,
    action: () => Promise<unknown>,
  ) {
    let isRunning = true;
    const runWorker = async (family: TestFamily) => {
      while (isRunning) {
        // The transfer is created first, so the top-up is larger and covers it.
        const transfer = this.createWrite(family);
        const topup = this.createWrite(family);
        await this.sendWrite(server, topup, '/topups', {
          card: TEST_CARDS.succeeds,
        });
        await this.sendWrite(server, transfer, '/transfers', {
          childUserId: family.child.id,
        });
      }
    };
    const workers = this.families.flatMap(family =>
      Array.from({length: WORKERS_PER_FAMILY}, () => runWorker(family)),
    );
    try {
      await action();
    } finally {
      isRunning = false;
      await Promise.all(workers);
    }
  }

  /** Waits until `count` more writes have been answered 200. */
  async waitForAcknowledgements(count: number) {
    const countAcknowledged = () =>
      this.writes.filter(write => write.status === 200).length;
    const expectedCount = countAcknowledged() + count;
    await waitUntil(() => countAcknowledged() >= expectedCount);
  }

  /**
   * Returns the ascending amounts of the writes that a user is told succeeded.
   * Like the app, it resolves the key of each write that has no definite answer.
   */
  async listSucceededAmounts(server: ServerProcess) {
    const amounts: number[] = [];
    for (const write of this.writes) {
      const isDefinite = write.status === 200 || write.status === 422;
      const status = isDefinite
        ? write.status
        : await this.resolveStatus(server, write);
      if (status === 200) {
        amounts.push(write.amountPaise);
      }
    }
    return amounts;
  }

  private createWrite(family: TestFamily): Write {
    const write = {
      family,
      idempotencyKey: randomUUID(),
      amountPaise: FIRST_AMOUNT_PAISE + this.writes.length,
    };
    this.writes.push(write);
    return write;
  }

  private async sendWrite(
    server: ServerProcess,
    write: Write,
    path: string,
    fields: object,
  ) {
    const {family, amountPaise, idempotencyKey} = write;
    const response = await createClientForServer(server, family.parent)
      .post(path, {amountPaise, ...fields}, {idempotencyKey})
      .catch(() => undefined);
    write.status = response?.status;
  }

  private resolveStatus(
    server: ServerProcess,
    {family, idempotencyKey}: Write,
  ) {
    const client = createClientForServer(server, family.parent);
    return waitUntil(async () => {
      const {status, response} = await requireSuccess(
        client.post(`/idempotency-keys/${idempotencyKey}/resolve`),
      );
      return status === 'cancelled' ? status : response?.statusCode;
    });
  }
}
