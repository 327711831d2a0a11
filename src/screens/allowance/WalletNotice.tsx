import {findNextPayday, sumBy} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {joinLines} from '../../presentation/formatters';
import {useAccount, useParentOverview} from '../../state/session';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {PayRunsButton} from './PayRunsButton';

/** Everything that the wallet is needed for, with the one top-up that covers it all. */
export const WalletNotice = (): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {balancePaise} = useAccount();
  const {
    children,
    skippedAllowanceRuns: runs,
    olderSkippedRuns,
    outstandingPaise,
    pendingTopupPaise,
  } = useParentOverview();
  const payday = findNextPayday(
    children.flatMap(child => child.allowance ?? []),
  );
  const skippedPaise =
    sumBy(runs, run => run.amountPaise) + olderSkippedRuns.totalPaise;
  const shortfallPaise =
    outstandingPaise +
    skippedPaise +
    (payday?.amountPaise ?? 0) -
    balancePaise -
    pendingTopupPaise;
  const hasOverdueAmount = outstandingPaise + skippedPaise > 0;
  const [latestRun] = runs;
  const name = children.find(({user}) => user.id === latestRun?.childUserId)
    ?.user.displayName;
  const message = joinLines(
    outstandingPaise > 0 && t('wallet.outstanding', {outstandingPaise}),
    runs.length === 1 &&
      t('notifications.allowance_skipped', {...latestRun, name}),
    runs.length > 1 &&
      t('allowance.skippedRuns', {
        runCount: runs.length + olderSkippedRuns.runCount,
        totalPaise: skippedPaise,
      }),
    payday &&
      shortfallPaise > 0 &&
      t(
        hasOverdueAmount
          ? 'allowance.shortWithPayday'
          : 'notifications.allowance_shortfall',
        {...payday, shortfallPaise},
      ),
  );
  return message ? (
    <Notice tone="warning" message={message}>
      {latestRun && (
        <Button
          variant="text"
          isCompact
          label={t('allowance.review')}
          onPress={() => navigation.navigate('SkippedRuns')}
        />
      )}
      {shortfallPaise > 0 && (
        <AddShortfallButton
          isCompact
          shortfallPaise={shortfallPaise}
          isForSkippedRuns={runs.length > 0}
        />
      )}
      {latestRun && skippedPaise <= balancePaise && (
        <PayRunsButton runs={runs} />
      )}
    </Notice>
  ) : null;
};
