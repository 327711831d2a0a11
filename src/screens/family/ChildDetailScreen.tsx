import type {ChildOverview} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {BalanceCard} from '../../components/BalanceCard';
import {RowCard, SectionCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {TotalsColumns} from '../../components/SummaryColumns';
import {MoneyActionButton} from '../../components/WriteButton';
import {useChildOverview} from '../../hooks/useQuery';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {describeSpendable} from '../../presentation/cardText';
import {joinDetails} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {useChild} from '../../state/session';
import {RecentActivityCard} from '../activity/RecentActivityCard';
import {MetalSummaryCard} from '../metal/MetalSummaryCard';
import {ApprovedOverrides} from '../overrides/OverrideNotice';
import {JarRow} from '../savings/JarRow';
import {ChildTasksCard} from '../tasks/ChildTasksCard';
import {FreezeButton} from './FreezeButton';

const ChildSettingsCard = ({
  overview,
}: {
  overview: ChildOverview;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {allowance, limits, quiz} = overview;
  const params = {childUserId: overview.user.id};
  return (
    <RowCard>
      <ListRow
        leading={<IconCircle icon="calendar-check" />}
        title={t('ledgerKinds.allowance')}
        subtitle={
          allowance?.nextRunOn
            ? t('allowance.summary', allowance)
            : t(allowance ? 'allowance.paused' : 'allowance.notSetUp', {
                ...allowance,
              })
        }
        onPress={() => navigation.navigate('AllowanceForm', params)}
      />
      <ListRow
        leading={<IconCircle icon="tune" />}
        title={t('limits.title')}
        subtitle={joinDetails(
          t('limits.summary', limits),
          !limits.onlineEnabled && t('limits.onlineOff'),
          !limits.inStoreEnabled && t('limits.inStoreOff'),
          limits.blockedMerchantGroups.length > 0 &&
            t('limits.blockedCount', {
              count: limits.blockedMerchantGroups.length,
            }),
        )}
        onPress={() => navigation.navigate('LimitsForm', params)}
      />
      <ListRow
        leading={<IconCircle icon="school" />}
        title={t('quiz.weekly')}
        subtitle={joinDetails(
          quiz.attempt ? t('quiz.scored', quiz.attempt) : t('quiz.notTaken'),
          quiz.rewardPerAnswerPaise > 0 && t('quiz.rewardSummary', quiz),
        )}
        onPress={() => navigation.navigate('ChildQuiz', params)}
      />
    </RowCard>
  );
};

const ChildSections = ({overview}: {overview: ChildOverview}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {childUserId: overview.user.id};
  return (
    <>
      <ChildSettingsCard overview={overview} />
      <ChildTasksCard overview={overview} />
      <SectionCard
        title={t('savings.jars')}
        action={{
          label: t('actions.manage'),
          onPress: () => navigation.navigate('ChildSavings', params),
        }}>
        {overview.savingsJars.map(jar => (
          <JarRow key={jar.id} jar={jar} {...params} />
        ))}
      </SectionCard>
      <MetalSummaryCard overview={overview} />
      <RecentActivityCard overview={overview} />
    </>
  );
};

const ChildDetailScreen = ({
  navigation,
  route: {params},
}: ScreenProps<'ChildDetail'>): ReactElement => {
  const {t} = useTranslation();
  const child = useChild(params.childUserId);
  const result = useChildOverview(params.childUserId);
  useScreenTitle(child.user.displayName);
  return (
    <Screen result={result}>
      <BalanceCard
        label={t('child.namedBalance', {name: child.user.displayName})}
        balancePaise={child.account.balancePaise}
        color={child.user.color}
        image={<Avatar user={child.user} size={52} />}
        caption={describeSpendable(child, 'parent')}>
        <View className="flex-row flex-wrap gap-2">
          <MoneyActionButton
            variant="inverse"
            isCompact
            className="grow"
            icon="send"
            label={t('titles.SendMoney')}
            onPress={() => navigation.navigate('SendMoney', params)}
          />
          <FreezeButton child={child} />
        </View>
      </BalanceCard>
      <ApprovedOverrides child={child} />
      <SectionCard
        title={t('totals.thisWeek')}
        action={{
          label: t('spending.open'),
          onPress: () => navigation.navigate('ChildSpending', params),
        }}>
        <TotalsColumns totals={child.weekTotals} />
      </SectionCard>
      {result.data ? (
        <ChildSections overview={result.data} />
      ) : (
        <QueryPlaceholder result={result} />
      )}
      <RowCard>
        <ListRow
          leading={<IconCircle icon="undo" />}
          title={t('transfer.return')}
          subtitle={t('transfer.returnDetail')}
          onPress={() => navigation.navigate('ReturnTransfer', params)}
        />
        <ListRow
          leading={<IconCircle icon="account-cog" />}
          title={t('child.manage')}
          subtitle={t('child.manageDetail')}
          onPress={() => navigation.navigate('ManageChild', params)}
        />
      </RowCard>
    </Screen>
  );
};

export default ChildDetailScreen;
