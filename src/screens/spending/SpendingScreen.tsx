import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {SegmentedControl} from '../../components/ChoiceControls';
import {Logo} from '../../components/Logo';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {joinDetails} from '../../presentation/formatters';
import {useChild, useOwnOverview, useUser} from '../../state/session';
import {ActivityView} from './ActivityView';
import {BudgetView} from './BudgetView';
import {InsightsView} from './InsightsView';
import {UnsentCashNotices} from './UnsentCashNotices';
import {WeekStatusCard} from './WeekStatusCard';

const SEGMENT_VIEWS = {
  activity: ActivityView,
  budget: BudgetView,
  summary: InsightsView,
};
const SEGMENTS = ['activity', 'budget', 'summary'] as const;

const SpendActions = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {cardLastFour, account} = useOwnOverview();
  return (
    <View className="flex-row gap-2">
      <Pressable
        role="button"
        className="flex-1 flex-row items-center gap-2 rounded-card bg-primary-dark p-3 active:opacity-80"
        onPress={() => navigation.navigate('Card')}>
        <Logo size={40} />
        <View className="flex-1">
          <AppText color="inverse" isBold>
            {t('card.open')}
          </AppText>
          <AppText variant="label" color="inverse">
            {joinDetails(
              cardLastFour ? `•••• ${cardLastFour}` : t('card.preparing'),
              account.status === 'frozen' && t('card.frozen'),
            )}
          </AppText>
        </View>
      </Pressable>
      <Button
        variant="secondary"
        isCompact
        className="max-w-[40%]"
        icon="cash"
        label={t('quickActions.cash')}
        onPress={() => navigation.navigate('CashForm')}
      />
    </View>
  );
};

/** The child's Spend tab, and the parent's view of it. */
const SpendingScreen = (): ReactElement => {
  const {t} = useTranslation();
  const childUserId = useSubjectUserId();
  const child = useChild(childUserId);
  const isChild = useUser().role === 'child';
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('activity');
  useChildTitle('spending');

  const SegmentView = SEGMENT_VIEWS[segment];
  const header = (
    <>
      <SegmentedControl
        label={t('titles.ChildSpending')}
        choices={SEGMENTS.map(value => ({
          value,
          label: t(`spendingSegments.${value}`),
        }))}
        value={segment}
        onChange={setSegment}
      />
      {segment !== 'summary' && <WeekStatusCard child={child} />}
      {isChild && segment === 'activity' && <SpendActions />}
      <UnsentCashNotices />
    </>
  );
  return <SegmentView childUserId={childUserId} header={header} />;
};

export default SpendingScreen;
