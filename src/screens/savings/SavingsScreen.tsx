import {
  isJarFull,
  MAX_JAR_COUNT,
  sumBy,
  type ChildOverview,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {HintText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, RowCard} from '../../components/Card';
import {PagedList} from '../../components/PagedList';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {SummaryColumns} from '../../components/SummaryColumns';
import {MoneyActionButton} from '../../components/WriteButton';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useChildOverview} from '../../hooks/useQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {savingsApi} from '../../services/api/savings';
import {MetalSummaryCard} from '../metal/MetalSummaryCard';
import {AchievedGoalRow} from './AchievedGoals';
import {AdviceNotice} from './AdviceNotice';
import type {JarView} from './JarLoader';
import {JarRow} from './JarRow';

const JarAction = ({jar, overview}: JarView): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const params = {childUserId: overview.user.id, jarId: jar.id};
  return (
    <View className="flex-row gap-2">
      {jar.targetPaise === null && (
        <Button
          variant="secondary"
          isCompact
          className="flex-1"
          icon="bullseye-arrow"
          label={t('savings.setGoal')}
          onPress={() =>
            navigation.navigate('JarForm', {
              childUserId: params.childUserId,
              jar,
            })
          }
        />
      )}
      <MoneyActionButton
        variant={jar.isPrimary ? 'primary' : 'secondary'}
        isCompact
        className="flex-1"
        icon="plus"
        label={t('savings.addMoney')}
        accessibilityLabel={t('savings.addTo', jar)}
        onPress={() =>
          navigation.navigate('JarMove', {...params, direction: 'deposit'})
        }
      />
    </View>
  );
};

const JarCard = (view: JarView): ReactElement => (
  <RowCard>
    <JarRow jar={view.jar} childUserId={view.overview.user.id} />
    {!isJarFull(view.jar) && (
      <View className="gap-2 pb-2.5">
        {view.jar.targetPaise !== null && <AdviceNotice {...view} />}
        <JarAction {...view} />
      </View>
    )}
  </RowCard>
);

const OpenJars = ({overview}: {overview: ChildOverview}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {savingsJars, account, user} = overview;
  return (
    <>
      <Card>
        <SummaryColumns
          columns={[
            {
              label: t('savings.total'),
              amountPaise: sumBy(savingsJars, jar => jar.balancePaise),
              color: 'warning',
            },
            {label: t('savings.available'), amountPaise: account.balancePaise},
          ]}
        />
      </Card>
      {savingsJars.map(jar => (
        <JarCard key={jar.id} jar={jar} overview={overview} />
      ))}
      {savingsJars.length < MAX_JAR_COUNT ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('savings.new')}
          onPress={() => navigation.navigate('JarForm', {childUserId: user.id})}
        />
      ) : (
        <HintText className="text-center">{t('savings.full')}</HintText>
      )}
      <MetalSummaryCard overview={overview} />
    </>
  );
};

/** The child's Save tab, and the parent's view of it. The achieved goals follow the open ones. */
const SavingsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const childUserId = useSubjectUserId();
  const result = useChildOverview(childUserId);
  const goalsResult = usePagedQuery(savingsApi.listAchievedGoals(childUserId));
  useChildTitle('savings');
  return result.data ? (
    <PagedList
      result={goalsResult}
      header={<OpenJars overview={result.data} />}
      getGroupTitle={() => t('goals.achievedList')}
      renderRow={goal => <AchievedGoalRow goal={goal} />}
      emptyState={null}
    />
  ) : (
    <PlaceholderScreen result={result} />
  );
};

export default SavingsScreen;
