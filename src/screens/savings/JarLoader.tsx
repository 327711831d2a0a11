import type {ChildOverview, SavingsJar} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {useChildOverview} from '../../hooks/useQuery';
import {useMeFetchedAtMs} from '../../state/session';
import {ClosedJarView} from './AchievedGoals';

export interface JarView {
  jar: SavingsJar;
  overview: ChildOverview;
}

interface Props {
  childUserId: string;
  jarId: string;
  children(view: JarView): ReactElement;
}

/** Renders `children` with the current state of a jar, once it is known to be open. */
export const JarLoader = ({
  childUserId,
  jarId,
  children,
}: Props): ReactElement => {
  const result = useChildOverview(childUserId);
  const [openedAtMs] = useState(useMeFetchedAtMs() ?? 0);
  const jar = result.data?.savingsJars.find(({id}) => id === jarId);
  // An overview that was cached before this screen opened may lack a new jar.
  const isOutdated = (result.fetchedAtMs ?? 0) < openedAtMs;
  if (!result.data || (!jar && isOutdated)) {
    return <PlaceholderScreen result={result} />;
  }

  return jar ? (
    children({jar, overview: result.data})
  ) : (
    <ClosedJarView overview={result.data} jarId={jarId} />
  );
};
