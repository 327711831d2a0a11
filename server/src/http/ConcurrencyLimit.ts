import {ApiError} from './ApiError';

/** Bounds how many operations with the same key are open in this process. */
export class ConcurrencyLimit {
  private readonly openCounts = new Map<string, number>();

  constructor(
    private readonly operationName: string,
    private readonly maxCount: number,
  ) {}

  /** Throws a 429 at the limit. Returns the function that ends the operation. */
  acquireSlot(key: string): () => void {
    if (this.openCounts.get(key) === this.maxCount) {
      throw new ApiError(
        'too_many_requests',
        `${this.operationName} are limited to ${this.maxCount} at a time`,
        {retryAfterSeconds: 1},
      );
    }
    this.changeCount(key, 1);
    return () => this.changeCount(key, -1);
  }

  async runOperation<Result>(
    key: string,
    operation: () => Result,
  ): Promise<Awaited<Result>> {
    const releaseSlot = this.acquireSlot(key);
    try {
      return await operation();
    } finally {
      releaseSlot();
    }
  }

  private changeCount(key: string, change: number): void {
    const openCount = (this.openCounts.get(key) ?? 0) + change;
    if (openCount === 0) {
      this.openCounts.delete(key);
    } else {
      this.openCounts.set(key, openCount);
    }
  }
}
