import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';

export const EmptyHistory = ({
  isFiltered,
}: {
  isFiltered: boolean;
}): ReactElement => {
  const {t} = useTranslation();
  return isFiltered ? (
    <EmptyState
      icon="magnify"
      title={t('ledger.noMatch')}
      message={t('ledger.emptyFiltered')}
    />
  ) : (
    <EmptyState
      icon="format-list-bulleted"
      title={t('ledger.empty')}
      message={t('ledger.emptyMessage')}
    />
  );
};
