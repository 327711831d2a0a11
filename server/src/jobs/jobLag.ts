import {SECOND_MS} from '@potli/common';
import {Gauge} from 'prom-client';

const startTimesMsByJob = new Map<string, number>();

export const jobLagGauge = new Gauge({
  name: 'potli_job_lag_seconds',
  help: 'Seconds since the start of the last run that attempted all due work',
  labelNames: ['name'],
  registers: [],
  collect() {
    for (const [name, startMs] of startTimesMsByJob) {
      this.set({name}, (performance.now() - startMs) / SECOND_MS);
    }
  },
});

/** `startMs` is from `performance.now()`. */
export function recordCompleteRun(jobName: string, startMs: number): void {
  startTimesMsByJob.set(jobName, startMs);
}
