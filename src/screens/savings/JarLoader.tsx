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

  const jar = result.data?.savingsJars.find(({id}) => id === jarId);
  // A cached overview that is older than `/me` may lack a new jar.
  const meFetchedAtMs = useMeFetchedAtMs() ?? 0;
  const [outdatedOverview] = useState(
    (result.fetchedAtMs ?? 0) < meFetchedAtMs ? result.data : undefined,
  );
  if (!result.data || (!jar && result.data === outdatedOverview)) {
    return <PlaceholderScreen result={result} />;
  }

  return jar ? (
    children({jar, overview: result.data})
  ) : (
    <ClosedJarView overview={result.data} jarId={jarId} />
  );
};
