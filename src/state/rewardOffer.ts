import {useEffect} from 'react';
import {atom, useRecoilState} from 'recoil';
import {useMe} from './session';

export interface Reward {
  notificationId: string;
  amountPaise: number;
  earnedAtMs: number;
}

const rewardOfferAtom = atom<{reward: Reward; isDismissed: boolean} | null>({
  key: 'rewardOffer',
  default: null,
});

/** Returns the newest reward until its offer is dismissed. Reading its notification does not dismiss it. */
export function useRewardOffer(): {
  reward: Reward | undefined;
  dismissOffer(): void;
} {
  const [offer, setOffer] = useRecoilState(rewardOfferAtom);
  const {unreadNotifications} = useMe();

  useEffect(() => {
    const [reward] = unreadNotifications.flatMap(
      ({id, kind, values, createdAt}) =>
        kind === 'task_approved' || kind === 'quiz_reward_paid'
          ? {
              notificationId: id,
              amountPaise: values.amountPaise,
              earnedAtMs: createdAt.getTime(),
            }
          : [],
    );
    setOffer(previous => {
      const isNew =
        reward &&
        reward.notificationId !== previous?.reward.notificationId &&
        reward.earnedAtMs >= (previous?.reward.earnedAtMs ?? 0);
      return isNew ? {reward, isDismissed: false} : previous;
    });
  }, [setOffer, unreadNotifications]);

  return {
    reward: offer?.isDismissed ? undefined : offer?.reward,
    dismissOffer: () =>
      setOffer(previous => previous && {...previous, isDismissed: true}),
  };
}
