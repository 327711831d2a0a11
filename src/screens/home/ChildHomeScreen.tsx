import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BalanceCard} from '../../components/BalanceCard';
import {RowCard, SectionCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {TotalsColumns} from '../../components/SummaryColumns';
import {MoneyActionButton} from '../../components/WriteButton';
import {useQuery} from '../../hooks/useQuery';
import {describeSpendable} from '../../presentation/cardText';
import {joinDetails} from '../../presentation/formatters';
import {familyApi} from '../../services/api/families';
import {getServerDate} from '../../services/api/serverTime';
import {useOwnOverview} from '../../state/session';
import {RecentActivityCard} from '../activity/RecentActivityCard';
import {AllowanceCard} from '../allowance/AllowanceCard';
import {AlertPrompt} from '../notifications/AlertPrompt';
import {ApprovedOverrides} from '../overrides/OverrideNotice';
import {JarRow} from '../savings/JarRow';
import {SaveRewardPrompt} from '../savings/SaveRewardPrompt';
import {TodayTasksCard} from '../tasks/TodayTasksCard';
import {OpenRequestsCard} from '../transfers/OpenRequestsCard';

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
        caption={describeSpendable(overview, 'child')}>
        <MoneyActionButton
          variant="inverse"
          icon="hand-coin"
          label={t('request.ask')}
          onPress={() => navigation.navigate('MoneyRequestForm')}
        />
      </BalanceCard>
      <ApprovedOverrides child={overview} />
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
      <TodayTasksCard key={getServerDate()} />
      <QuizBanner />
      <AlertPrompt />
      <RecentActivityCard overview={overview} />
    </Screen>
  );
};

export default ChildHomeScreen;
