import {formatRupees, type AllowanceRun} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {SectionCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {StableHeight} from '../../components/StableHeight';
import {useQuery} from '../../hooks/useQuery';
import {describeAllowanceSplit} from '../../presentation/descriptions';
import {formatDay, joinDetails} from '../../presentation/formatters';
import {allowanceApi} from '../../services/api/allowances';
import {PayRunButton} from './PayRunButton';

const RECENT_RUN_COUNT = 4;

export const AllowanceRunRow = ({run}: {run: AllowanceRun}): ReactElement => {
  const {t} = useTranslation();
  const isSkipped = run.status === 'skipped';
  const paidLabel = run.skipReason
    ? t('allowance.paidLate')
    : t('allowance.paid');
  return (
    <StableHeight>
      <ListRow
        leading={
          <IconCircle
            icon={isSkipped ? 'calendar-alert' : 'calendar-check'}
            color={isSkipped ? 'warning' : 'positive'}
          />
        }
        title={formatDay(run.dueOn)}
        subtitle={
          isSkipped
            ? joinDetails(
                t('allowance.skipped'),
                run.skipReason && t(`skipReasons.${run.skipReason}`),
              )
            : joinDetails(
                run.status === 'paid' && paidLabel,
                describeAllowanceSplit(run),
              )
        }
        subtitleColor={isSkipped ? 'warning' : 'secondary'}
        trailing={<AppText isBold>{formatRupees(run.amountPaise)}</AppText>}
      />
      {isSkipped && (
        <View className="pb-2">
          <PayRunButton run={run} />
        </View>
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
