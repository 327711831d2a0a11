import {getWeeklyCapPaise, type ChildSummary} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {SegmentedControl} from '../../components/ChoiceControls';
import {Icon} from '../../components/Icon';
import {DetailRow} from '../../components/ListRow';
import {Logo} from '../../components/Logo';
import {CapProgressBar} from '../../components/ProgressBar';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {joinDetails} from '../../presentation/formatters';
import {useChild, useOwnOverview, useUser} from '../../state/session';
import {ActivityView} from './ActivityView';
import {BudgetView} from './BudgetView';
import {SummaryView} from './SummaryView';

const SEGMENT_VIEWS = {
  activity: ActivityView,
  budget: BudgetView,
  summary: SummaryView,
};
const SEGMENTS = ['activity', 'budget', 'summary'] as const;

const WeeklyCapCard = ({child}: {child: ChildSummary}): ReactElement => {
  const {t} = useTranslation();
  const {spentPaise} = child.weekTotals;
  const {dailyCapPaise} = child.limits;
  const capPaise = getWeeklyCapPaise(dailyCapPaise);
  return (
    <Card>
      <DetailRow
        label={t('child.weekSpent')}
        value={t('spending.ofCap', {spentPaise, capPaise})}
        isBold
      />
      <View className="gap-1.5">
        <CapProgressBar
          spentPaise={spentPaise}
          capPaise={capPaise}
          label={t('spending.weeklyCap')}
        />
        <AppText variant="subtitle" color="secondary">
          {t('spending.capExplained', {dailyCapPaise})}
        </AppText>
      </View>
    </Card>
  );
};

const CardLink = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {cardLastFour, account} = useOwnOverview();
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 rounded-card bg-primary-dark p-4 active:opacity-80"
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
      <Icon name="chevron-right" color="inverse" />
    </Pressable>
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
      {isChild && segment === 'activity' && <CardLink />}
      {segment !== 'summary' && <WeeklyCapCard child={child} />}
    </>
  );
  return <SegmentView childUserId={childUserId} header={header} />;
};

export default SpendingScreen;
