import type {ChildOverview} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HintText} from '../../components/AppText';
import {SectionCard} from '../../components/Card';
import {TransactionRow} from './TransactionRow';

export const RecentActivityCard = ({
  overview,
}: {
  overview: ChildOverview;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const childUserId = overview.user.id;
  return (
    <SectionCard
      title={t('ledger.recent')}
      action={{
        label: t('actions.seeAll'),
        onPress: () => navigation.navigate('History', {childUserId}),
      }}>
      {overview.recentEntries.map(entry => (
        <TransactionRow key={entry.id} entry={entry} hasDate />
      ))}
      {overview.recentEntries.length === 0 && (
        <HintText>{t('ledger.emptyMessage')}</HintText>
      )}
    </SectionCard>
  );
};
