import {sumBy, type AllowanceRun} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {
  useAccount,
  useChild,
  useChildren,
  useParentOverview,
} from '../../state/session';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {PayRunButton} from './PayRunButton';

const SkippedRunNotice = ({run}: {run: AllowanceRun}): ReactElement => {
  const {t} = useTranslation();
  const name = useChild(run.childUserId).user.displayName;
  return (
    <Notice
      tone="warning"
      message={t('notifications.allowance_skipped', {...run, name})}>
      <PayRunButton run={run} />
    </Notice>
  );
};

/** Several runs share one notice, with the shortfall for all of them. */
const SkippedRunsNotice = ({runs}: {runs: AllowanceRun[]}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const owedChildren = useChildren().filter(({user}) =>
    runs.some(run => run.childUserId === user.id),
  );
  const totalPaise = sumBy(runs, run => run.amountPaise);
  const shortfallPaise = totalPaise - useAccount().balancePaise;
  return (
    <Notice
      tone="warning"
      message={t('allowance.skippedRuns', {runCount: runs.length, totalPaise})}>
      {owedChildren.map(({user}) => (
        <Button
          key={user.id}
          variant="secondary"
          isCompact
          label={t('allowance.seeRuns', {name: user.displayName})}
          onPress={() =>
            navigation.navigate('AllowanceRuns', {childUserId: user.id})
          }
        />
      ))}
      {shortfallPaise > 0 && (
        <AddShortfallButton isCompact shortfallPaise={shortfallPaise} />
      )}
    </Notice>
  );
};

export const AllowanceWarnings = (): ReactElement => {
  const {t} = useTranslation();
  const {allowanceShortfall, skippedAllowanceRuns: runs} = useParentOverview();
  return (
    <>
      {runs.length > 1 ? (
        <SkippedRunsNotice runs={runs} />
      ) : (
        runs.map(run => <SkippedRunNotice key={run.id} run={run} />)
      )}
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
