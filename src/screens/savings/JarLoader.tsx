import type {SavingsJar} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {useChildOverview} from '../../hooks/useQuery';

interface Props {
  childUserId: string;
  jarId: string;
  children(jar: SavingsJar): ReactElement;
}

/** Renders `children` with the current state of a jar, once it is known to be open. */
export const JarLoader = ({
  childUserId,
  jarId,
  children,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const result = useChildOverview(childUserId);
  if (!result.data) {
    return <PlaceholderScreen result={result} />;
  }
  const jar = result.data.savingsJars.find(({id}) => id === jarId);
  return jar ? (
    children(jar)
  ) : (
    <EmptyState icon="piggy-bank" color="warning" title={t('savings.closed')} />
  );
};
