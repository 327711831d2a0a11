import type {Clock} from '../../server/src/gateways/clock';

/** A settable clock. A running one advances in real time; a stopped one moves only when set. */
export class FakeClock implements Clock {
  offsetMs = 0;

  constructor(private readonly mode: 'running' | 'stopped') {}

  getTime(): Date {
    return new Date(this.getBaseMs() + this.offsetMs);
  }

  setTime(instant: Date | string): void {
    this.offsetMs = new Date(instant).getTime() - this.getBaseMs();
  }

  advanceTime(durationMs: number): void {
    this.offsetMs += durationMs;
  }

  private getBaseMs(): number {
    return this.mode === 'running' ? Date.now() : 0;
  }
}
