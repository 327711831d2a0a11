import {
  countDaysBetween,
  DAYS_PER_WEEK,
  formatRupees,
  getIndiaDate,
  type AchievedGoal,
  type ChildOverview,
} from '@potli/common';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {Icon, IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {useQuery} from '../../hooks/useQuery';
import {i18n} from '../../i18n/i18n';
import {formatDate, joinDetails} from '../../presentation/formatters';
import {savingsApi} from '../../services/api/savings';
import {useUser} from '../../state/session';
import {OverrideNotice} from '../overrides/OverrideNotice';

function describeAchievement({
  pricePaise,
  startedAt,
  achievedAt,
}: AchievedGoal): string {
  const date = getIndiaDate(achievedAt);
  const dayCount = Math.max(countDaysBetween(getIndiaDate(startedAt), date), 1);
  return joinDetails(
    formatRupees(pricePaise),
    formatDate(date, 'D MMM YYYY'),
    dayCount < 2 * DAYS_PER_WEEK
      ? i18n.t('goals.savedInDays', {count: dayCount})
      : i18n.t('goals.savedInWeeks', {
          weekCount: Math.round(dayCount / DAYS_PER_WEEK),
        }),
  );
}

export const AchievedGoalRow = ({goal}: {goal: AchievedGoal}): ReactElement => (
  <ListRow
    leading={<IconCircle icon={goal.icon} color="positive" />}
    title={goal.goalName}
    subtitle={describeAchievement(goal)}
    trailing={<Icon name="trophy" color="accent" />}
  />
);

/** Opens the form for the next goal: on the primary jar if that has no target, and otherwise on a new jar. */
const NextGoalButton = ({
  overview,
}: {
  overview: ChildOverview;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const jar = overview.savingsJars.find(
    ({isPrimary, targetPaise}) => isPrimary && targetPaise === null,
  );
  return (
    <Button
      icon="bullseye-arrow"
      label={t('goals.pickNext')}
      onPress={() =>
        navigation.dispatch(
          StackActions.replace('JarForm', {childUserId: overview.user.id, jar}),
        )
      }
    />
  );
};

/** Replaces the screen of a closed jar. If its goal was bought, it says what to do next. */
export const ClosedJarView = ({
  overview,
  jarId,
}: {
  overview: ChildOverview;
  jarId: string;
}): ReactElement => {
  const {t} = useTranslation();
  const result = useQuery(savingsApi.listAchievedGoals(overview.user.id));
  const goal = result.data?.items.find(({id}) => id === jarId);
  const override = overview.limitOverrides.find(
    ({savingsJarId}) => savingsJarId === jarId,
  );
  const isChild = useUser().role === 'child';
  if (!result.data) {
    return <PlaceholderScreen result={result} />;
  }
  if (!goal) {
    return (
      <EmptyState
        icon="piggy-bank"
        color="warning"
        title={t('savings.closed')}
      />
    );
  }
  return (
    <Screen result={result}>
      <Card>
        <EmptyState
          isIllustrated
          icon="trophy"
          color="positive"
          title={t('goals.achieved')}
          message={t('goals.achievedMessage')}
        />
        <AchievedGoalRow goal={goal} />
      </Card>
      {override && <OverrideNotice override={override} />}
      {isChild && <NextGoalButton overview={overview} />}
    </Screen>
  );
};
