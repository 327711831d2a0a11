import {formatRupees, type Budget} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card, SectionCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {CapProgressBar} from '../../components/ProgressBar';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {useQuery} from '../../hooks/useQuery';
import {CATEGORY_STYLES} from '../../presentation/categories';
import {spendingApi} from '../../services/api/spending';
import {useUser} from '../../state/session';
import type {SegmentProps} from './segmentProps';

const CategoryProgress = ({
  category,
  spentPaise,
  plannedPaise,
}: Budget['categories'][number]): ReactElement => {
  const {t} = useTranslation();
  const title = t(`categories.${category}`);
  const rowProps = {
    leading: <IconCircle {...CATEGORY_STYLES[category]} />,
    title,
    trailing: <AppText isBold>{formatRupees(spentPaise)}</AppText>,
  };
  if (plannedPaise === null) {
    return <ListRow {...rowProps} subtitle={t('budget.unplanned')} />;
  }
  const isOver = spentPaise > plannedPaise;
  const values = {
    plannedPaise,
    differencePaise: Math.abs(plannedPaise - spentPaise),
  };
  return (
    <View className="pb-2">
      <ListRow
        {...rowProps}
        subtitle={isOver ? t('budget.over', values) : t('budget.left', values)}
        subtitleColor={isOver ? 'negative' : 'secondary'}
      />
      <CapProgressBar
        spentPaise={spentPaise}
        capPaise={plannedPaise}
        label={title}
      />
    </View>
  );
};

const BudgetCard = ({budget}: {budget: Budget}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isChild = useUser().role === 'child';
  const openForm = (): void => navigation.navigate('BudgetForm', {budget});
  if (budget.categories.every(row => row.plannedPaise === null)) {
    return (
      <Card>
        <EmptyState
          isIllustrated
          icon="bullseye-arrow"
          title={t('budget.empty')}
          message={isChild ? t('budget.emptyChild') : t('budget.emptyParent')}>
          {isChild && <Button label={t('budget.create')} onPress={openForm} />}
        </EmptyState>
      </Card>
    );
  }
  return (
    <SectionCard
      title={t('budget.title')}
      action={
        isChild ? {label: t('actions.edit'), onPress: openForm} : undefined
      }>
      {budget.categories
        .filter(row => row.plannedPaise !== null || row.spentPaise !== 0)
        .map(row => (
          <CategoryProgress key={row.category} {...row} />
        ))}
    </SectionCard>
  );
};

const LastWeekNotice = ({
  plannedPaise,
  spentPaise,
}: NonNullable<Budget['lastWeek']>): ReactElement => {
  const {t} = useTranslation();
  const isOver = spentPaise > plannedPaise;
  return (
    <Notice
      tone={isOver ? 'warning' : 'positive'}
      icon="history"
      message={t(isOver ? 'budget.lastWeekOver' : 'budget.lastWeekWithin', {
        plannedPaise,
        spentPaise,
        differencePaise: spentPaise - plannedPaise,
      })}
    />
  );
};

export const BudgetView = ({
  childUserId,
  header,
}: SegmentProps): ReactElement => {
  const result = useQuery(spendingApi.getBudget(childUserId));
  return (
    <Screen result={result}>
      {header}
      {result.data ? (
        <>
          <BudgetCard budget={result.data} />
          {result.data.lastWeek && <LastWeekNotice {...result.data.lastWeek} />}
        </>
      ) : (
        <QueryPlaceholder result={result} />
      )}
    </Screen>
  );
};
