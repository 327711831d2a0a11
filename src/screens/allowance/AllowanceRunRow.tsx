import {formatRupees, type AllowanceRun, type ItemOutcome} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SectionCard} from '../../components/Card';
import {ConfirmWriteSheet} from '../../components/ConfirmSheet';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {OutcomeLabel} from '../../components/OutcomeLabel';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {StableHeight} from '../../components/StableHeight';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useQuery} from '../../hooks/useQuery';
import {i18n} from '../../i18n/i18n';
import {describeAllowanceSplit} from '../../presentation/descriptions';
import {formatDay, joinDetails} from '../../presentation/formatters';
import {allowanceApi} from '../../services/api/allowances';
import {useChild} from '../../state/session';
import {PayRunsButton} from './PayRunsButton';

const RECENT_RUN_COUNT = 4;

function describeRun(run: AllowanceRun): string {
  switch (run.status) {
    case 'paid':
      return joinDetails(
        i18n.t(run.skipReason ? 'allowance.paidLate' : 'allowance.paid'),
        describeAllowanceSplit(run),
      );
    case 'skipped':
      return joinDetails(
        i18n.t('allowance.skipped'),
        run.skipReason && i18n.t(`skipReasons.${run.skipReason}`),
      );
    default:
      return i18n.t(`outcomes.${run.status}`);
  }
}

/** `outcome` is set if `run` was listed as skipped and has since been handled. */
export const AllowanceRunRow = ({
  run,
  outcome,
}: {
  run: AllowanceRun;
  outcome?: ItemOutcome;
}): ReactElement => {
  const {t} = useTranslation();
  const name = useChild(run.childUserId).user.displayName;
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  const isOwed = run.status === 'skipped' && !outcome;
  return (
    <StableHeight>
      <ListRow
        leading={
          <IconCircle
            icon={isOwed ? 'calendar-alert' : 'calendar-check'}
            color={isOwed ? 'warning' : 'positive'}
          />
        }
        title={formatDay(run.dueOn)}
        subtitle={describeRun(run)}
        subtitleColor={isOwed ? 'warning' : 'secondary'}
        trailing={<AppText isBold>{formatRupees(run.amountPaise)}</AppText>}
      />
      {run.status === 'skipped' && (
        <View className="flex-row flex-wrap justify-end gap-2 pb-2">
          {outcome ? (
            <OutcomeLabel {...outcome} />
          ) : (
            <>
              <Button
                variant="text"
                isCompact
                label={t('allowance.dismiss')}
                onPress={openSheet}
              />
              <PayRunsButton runs={[run]} />
            </>
          )}
        </View>
      )}
      {isOpen && (
        <ConfirmWriteSheet
          title={t('allowance.dismissTitle', {...run, name})}
          message={t('allowance.dismissMessage')}
          confirmLabel={t('allowance.dismissConfirm')}
          request={allowanceApi.dismissRun(run.id)}
          onClose={closeSheet}
        />
      )}
    </StableHeight>
  );
};

export const RecentRunsCard = ({
  childUserId,
}: {
  childUserId: string;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useQuery(allowanceApi.listRuns(childUserId));
  return (
    <SectionCard
      title={t('allowance.history')}
      action={{
        label: t('actions.seeAll'),
        onPress: () => navigation.navigate('AllowanceRuns', {childUserId}),
      }}>
      {result.data ? (
        result.data.items
          .slice(0, RECENT_RUN_COUNT)
          .map(run => <AllowanceRunRow key={run.id} run={run} />)
      ) : (
        <QueryPlaceholder result={result} />
      )}
    </SectionCard>
  );
};
