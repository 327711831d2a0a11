import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SectionCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {TotalsColumns} from '../../components/SummaryColumns';
import {useQuery} from '../../hooks/useQuery';
import {joinDetails} from '../../presentation/formatters';
import {familyApi} from '../../services/api/families';
import {getServerDate} from '../../services/api/serverTime';
import {useOwnOverview} from '../../state/session';
import {requireValue} from '../../utils/requireValue';
import {RecentActivityCard} from '../activity/RecentActivityCard';
import {AllowanceRow} from '../allowance/AllowanceRow';
import {AlertPrompt} from '../notifications/AlertPrompt';
import {ApprovedOverrides} from '../overrides/OverrideNotice';
import {GoalCard} from '../savings/GoalCard';
import {SaveRewardPrompt} from '../savings/SaveRewardPrompt';
import {TodayTasksCard} from '../tasks/TodayTasksCard';
import {OpenRequestsCard} from '../transfers/OpenRequestsCard';
import {OwnBalanceCard} from './OwnBalanceCard';

const QuizRow = (): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {quiz} = useOwnOverview();
  if (quiz.id === null || quiz.attempt) {
    return null;
  }
  return (
    <ListRow
      leading={<IconCircle icon="lightbulb-on" color="series-2" />}
      title={t('quiz.banner')}
      subtitle={joinDetails(
        quiz.title,
        quiz.rewardPerAnswerPaise > 0 && t('quiz.rewardSummary', quiz),
      )}
      onPress={() => navigation.navigate('ChildTabs', {screen: 'Learn'})}
    />
  );
};

const ChildHomeScreen = (): ReactElement => {
  const {t} = useTranslation();
  const result = useQuery(familyApi.getMe());
  const overview = useOwnOverview();
  const primaryJar = requireValue(
    overview.savingsJars.find(jar => jar.isPrimary),
    'primaryJar',
  );
  return (
    <Screen result={result}>
      <OwnBalanceCard primaryJar={primaryJar} />
      <ApprovedOverrides child={overview} />
      <GoalCard jar={primaryJar} />
      <SaveRewardPrompt />
      <TodayTasksCard key={getServerDate()} />
      <OpenRequestsCard />
      <SectionCard title={t('totals.thisWeek')}>
        <View className="pb-1">
          <TotalsColumns totals={overview.weekTotals} />
        </View>
        <AllowanceRow />
        <QuizRow />
      </SectionCard>
      <AlertPrompt />
      <RecentActivityCard overview={overview} />
    </Screen>
  );
};

export default ChildHomeScreen;
