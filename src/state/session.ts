import type {
  Account,
  ChildOverview,
  ChildSummary,
  Me,
  ParentOverview,
  Tokens,
  User,
} from '@potli/common';
import {selector, useRecoilValue, useSetRecoilState} from 'recoil';
import {useSession} from '../context/SessionContext';
import {familyApi} from '../services/api/families';
import type {SignOutCause} from '../services/openSession';
import {parseJson} from '../utils/parseJson';
import {requireValue} from '../utils/requireValue';
import {isSignedInAtom, queryStateAtoms, signOutCauseAtom} from './atoms';

const meRequest = familyApi.getMe();
const meStateAtom = queryStateAtoms(meRequest.url);

const meSelector = selector<Me | undefined>({
  key: 'me',
  get: ({get}) => parseJson(meRequest.schema, get(meStateAtom).json).data,
  cachePolicy_UNSTABLE: {eviction: 'most-recent'},
});

export const userIdSelector = selector<string | undefined>({
  key: 'userId',
  get: ({get}) => get(meSelector)?.user?.id,
  cachePolicy_UNSTABLE: {eviction: 'most-recent'},
});

export function useIsSignedIn(): boolean {
  return useRecoilValue(isSignedInAtom);
}

export function useSignOutCause(): SignOutCause {
  return useRecoilValue(signOutCauseAtom);
}

export function useSignIn(): (tokens: Tokens) => Promise<void> {
  const {api} = useSession();
  const setIsSignedIn = useSetRecoilState(isSignedInAtom);
  return async tokens => {
    await api.setTokens(tokens);
    setIsSignedIn(true);
  };
}

export function useOptionalMe(): Me | undefined {
  return useRecoilValue(meSelector);
}

/** The cached `/me`. The navigator keeps it fresh, and shows no signed-in screen without it. */
export function useMe(): Me {
  return requireValue(useOptionalMe(), 'me');
}

export function useUser(): User {
  return requireValue(useMe().user, 'me.user');
}

/** The parent's wallet, or the child's account. */
export function useAccount(): Account {
  return requireValue(useMe().account, 'me.account');
}

export function useParentOverview(): ParentOverview {
  return requireValue(useMe().parentOverview, 'me.parentOverview');
}

export function useOwnOverview(): ChildOverview {
  return requireValue(useMe().childOverview, 'me.childOverview');
}

/** Every child for a parent; only the user for a child. */
export function useChildren(): ChildSummary[] {
  const {parentOverview, childOverview} = useMe();
  return childOverview ? [childOverview] : (parentOverview?.children ?? []);
}

/** Returns undefined unless `userId` is one of `useChildren`. */
export function useOptionalChild(
  userId: string | undefined,
): ChildSummary | undefined {
  return useChildren().find(child => child.user.id === userId);
}

export function useChild(childUserId: string): ChildSummary {
  return requireValue(useOptionalChild(childUserId), 'child');
}

export function useMeFetchedAtMs(): number | undefined {
  return useRecoilValue(meStateAtom).fetchedAtMs;
}
