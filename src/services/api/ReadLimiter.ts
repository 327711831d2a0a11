const MAX_OPEN_READ_COUNT = 3;

/**
 * Bounds the concurrent reads of one URL. Every event and every reconnection
 * refetches, so a slow server would otherwise receive ever more requests.
 */
export class ReadLimiter {
  private readonly openReads = new Set<Promise<void>>();
  private queuedRead: Promise<void> | null = null;

  /** Past the limit, all callers share one read, which starts when an open one ends. `read` must not reject. */
  runRead(read: () => Promise<void>): Promise<void> {
    if (this.openReads.size >= MAX_OPEN_READ_COUNT) {
      this.queuedRead ??= Promise.race(this.openReads).then(() => {
        this.queuedRead = null;
        return this.runRead(read);
      });
      return this.queuedRead;
    }
    const openRead = read().finally(() => this.openReads.delete(openRead));
    this.openReads.add(openRead);
    return openRead;
  }
}
