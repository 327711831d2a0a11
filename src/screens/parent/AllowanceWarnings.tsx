import type {AllowanceRun} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AddShortfallButton} from '../../components/AddShortfallButton';
import {Notice} from '../../components/Notice';
import {useChild, useParentOverview} from '../../state/session';
import {getFirstName} from '../../utils/formatters';
import {PayRunButton} from './PayRunButton';

const SkippedRunNotice = ({run}: {run: AllowanceRun}): ReactElement => {
  const {t} = useTranslation();
  const name = getFirstName(useChild(run.childUserId).user.name);
  return (
    <Notice
      tone="warning"
      message={t('notifications.allowance_skipped', {...run, name})}>
      <PayRunButton run={run} />
    </Notice>
  );
};

export const AllowanceWarnings = (): ReactElement => {
  const {t} = useTranslation();
  const {allowanceShortfall, skippedAllowanceRuns} = useParentOverview();
  return (
    <>
      {skippedAllowanceRuns.map(run => (
        <SkippedRunNotice key={run.id} run={run} />
      ))}
      {allowanceShortfall && (
        <Notice
          tone="warning"
          message={t('notifications.allowance_shortfall', allowanceShortfall)}>
          <AddShortfallButton
            isCompact
            shortfallPaise={allowanceShortfall.shortfallPaise}
          />
        </Notice>
      )}
    </>
  );
};
