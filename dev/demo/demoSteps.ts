import type {FakeClock} from '../fakes/FakeClock';

export interface DemoStep {
  instant: Date;
  runStep(): Promise<unknown>;
}

/** Runs `steps` in time order, each with the clock set to its instant. */
export async function runSteps(
  clock: FakeClock,
  steps: DemoStep[],
): Promise<void> {
  for (const step of steps.toSorted(
    (first, second) => first.instant.getTime() - second.instant.getTime(),
  )) {
    clock.setTime(step.instant);
    await step.runStep();
  }
}
