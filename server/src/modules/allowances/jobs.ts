import {getLatestDueDate} from '@potli/common';
import {createQueryContext, type JobContext} from '../../core/context';
import {runFamilyJob} from '../../core/family/familyJobs';
import {processDueRuns} from './runs';
import {listOutdatedWarnings, updateWarnings} from './warnings';

export function payDueAllowances(context: JobContext): Promise<void> {
  const latestDueDate = getLatestDueDate(context.clock.getTime());
  return runFamilyJob(context, {
    listDueFamilies: () =>
      context.database
        .selectFrom('allowances')
        .select('familyId')
        .distinct()
        .where('nextRunOn', '<=', latestDueDate)
        .execute(),
    processFamilies: processDueRuns,
  });
}

export function warnOfShortfalls(context: JobContext): Promise<void> {
  return runFamilyJob(context, {
    listDueFamilies: () => listOutdatedWarnings(createQueryContext(context)),
    processFamilies: updateWarnings,
  });
}
