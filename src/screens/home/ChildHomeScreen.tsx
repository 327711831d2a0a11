import type {ChildSummary} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {BalanceCard} from '../../components/BalanceCard';
import {RowCard, SectionCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {TotalsColumns} from '../../components/SummaryColumns';
import {MoneyActionButton} from '../../components/WriteButton';
import {useQuery} from '../../hooks/useQuery';
import {i18n} from '../../i18n/i18n';
import {joinDetails} from '../../presentation/formatters';
import {familyApi} from '../../services/api/families';
import {getServerDate} from '../../services/api/serverTime';
import {useOwnOverview} from '../../state/session';
import {RecentActivityCard} from '../activity/RecentActivityCard';
import {AllowanceCard} from '../allowance/AllowanceCard';
import {AlertPrompt} from '../notifications/AlertPrompt';
import {JarRow} from '../savings/JarRow';
import {SaveRewardPrompt} from '../savings/SaveRewardPrompt';
import {TaskRow} from '../tasks/TaskRow';
import {OpenRequestsCard} from '../transfers/OpenRequestsCard';

const VISIBLE_TASK_COUNT = 3;

function describeSpendable({
  account,
  limits,
  spendableTodayPaise,
}: ChildSummary): string {
  if (account.status === 'frozen') {
    return i18n.t('child.frozen');
  }
  return limits.onlineEnabled || limits.inStoreEnabled
    ? i18n.t('child.youCanSpend', {spendableTodayPaise})
    : i18n.t('child.channelsOff');
}

const TodayTasksCard = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {actionableTasks, submittedCount} = useOwnOverview().taskSummary;
  const todayTasks = actionableTasks.filter(
    task => task.occurrenceDate <= getServerDate(),
  );
  return (
    <SectionCard
      title={t('tasks.today')}
      action={{
        label: t('actions.seeAll'),
        onPress: () => navigation.navigate('ChildTabs', {screen: 'Tasks'}),
      }}>
      {todayTasks.slice(0, VISIBLE_TASK_COUNT).map(task => (
        <TaskRow key={task.id} task={task} />
      ))}
      {todayTasks.length === 0 && (
        <HintText>
          {submittedCount > 0
            ? t('tasks.allSubmitted', {submittedCount})
            : t('tasks.noneToday')}
        </HintText>
      )}
    </SectionCard>
  );
};

const QuizBanner = (): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {quiz} = useOwnOverview();
  if (quiz.id === null || quiz.attempt) {
    return null;
  }
  return (
    <RowCard>
      <ListRow
        leading={<IconCircle icon="lightbulb-on" color="series-2" />}
        title={t('quiz.banner')}
        subtitle={joinDetails(
          quiz.title,
          quiz.rewardPerAnswerPaise > 0 && t('quiz.rewardSummary', quiz),
        )}
        onPress={() => navigation.navigate('ChildTabs', {screen: 'Learn'})}
      />
    </RowCard>
  );
};

const ChildHomeScreen = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useQuery(familyApi.getMe());
  const overview = useOwnOverview();
  const {user, account} = overview;
  const primaryJar = overview.savingsJars.find(jar => jar.isPrimary);
  return (
    <Screen result={result}>
      <BalanceCard
        label={t('child.ownBalance')}
        balancePaise={account.balancePaise}
        caption={describeSpendable(overview)}>
        <MoneyActionButton
          variant="inverse"
          icon="hand-coin"
          label={t('request.ask')}
          onPress={() => navigation.navigate('MoneyRequestForm')}
        />
      </BalanceCard>
      <SaveRewardPrompt />
      <OpenRequestsCard />
      <AllowanceCard />
      <SectionCard title={t('totals.thisWeek')}>
        <TotalsColumns totals={overview.weekTotals} />
      </SectionCard>
      {primaryJar && (
        <RowCard>
          <JarRow jar={primaryJar} childUserId={user.id} />
        </RowCard>
      )}
      <TodayTasksCard />
      <QuizBanner />
      <AlertPrompt />
      <RecentActivityCard overview={overview} />
    </Screen>
  );
};

export default ChildHomeScreen;
