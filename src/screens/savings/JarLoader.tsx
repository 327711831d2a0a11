import type {SavingsJar} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {useChildOverview} from '../../hooks/useQuery';
import {useMeFetchedAtMs} from '../../state/session';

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
  const [openedAtMs] = useState(useMeFetchedAtMs() ?? 0);
  const jar = result.data?.savingsJars.find(({id}) => id === jarId);
  // An overview that was cached before this screen opened may lack a new jar.
  const isOutdated = (result.fetchedAtMs ?? 0) < openedAtMs;
  if (!jar && (!result.data || isOutdated)) {
    return <PlaceholderScreen result={result} />;
  }

  return jar ? (
    children(jar)
  ) : (
    <EmptyState icon="piggy-bank" color="warning" title={t('savings.closed')} />
  );
};
