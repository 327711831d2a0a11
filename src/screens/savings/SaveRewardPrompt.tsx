import {
  multiplyAndDivide,
  PAISE_PER_RUPEE,
  type SavingsJar,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {StableHeight} from '../../components/StableHeight';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useStableRows} from '../../hooks/useStableRows';
import {useWrite} from '../../hooks/useWrite';
import {notificationApi} from '../../services/api/notifications';
import {savingsApi} from '../../services/api/savings';
import {useRewardOffer, type Reward} from '../../state/rewardOffer';
import {useAccount, useOwnOverview} from '../../state/session';

const RewardOffer = ({
  reward,
  jar,
  onDismiss,
}: {
  reward: Reward;
  jar: SavingsJar;
  onDismiss(): void;
}): ReactElement | null => {
  const {t} = useTranslation();
  const {balancePaise} = useAccount();
  const deposit = useMoneyWrite('jar_move', jar.id);
  const dismissal = useWrite();

  // Half of the reward, rounded up to a rupee.
  const sharePaise =
    multiplyAndDivide(reward.amountPaise, 1, 2 * PAISE_PER_RUPEE, 'up') *
    PAISE_PER_RUPEE;
  if (sharePaise > balancePaise && !isInProgress(deposit)) {
    return null;
  }

  function dismissOffer(): void {
    onDismiss();
    void dismissal.sendWrite(
      notificationApi.markAsRead([reward.notificationId]),
    );
  }
  return (
    <>
      <Notice
        tone="positive"
        icon="star"
        message={t('savings.rewardPrompt', {amountPaise: reward.amountPaise})}>
        <Button
          variant="text"
          isCompact
          label={t('actions.notNow')}
          onPress={dismissOffer}
        />
        <WriteButton
          write={deposit}
          isCompact
          icon="piggy-bank"
          label={t('savings.saveAmount', {sharePaise})}
          onPress={() =>
            deposit.sendWrite(
              savingsApi.moveMoney(jar.id, 'deposit', sharePaise),
              sharePaise,
              dismissOffer,
            )
          }
        />
      </Notice>
      <WriteNotice write={deposit} />
    </>
  );
};

/** Offers to put part of the newest reward into the primary jar. */
export const SaveRewardPrompt = (): ReactElement | null => {
  const jar = useOwnOverview().savingsJars.find(({isPrimary}) => isPrimary);
  const {reward, dismissOffer} = useRewardOffer();
  const {t} = useTranslation();
  const [row] = useStableRows(reward ? [{id: 'reward'}] : []);
  if (!row || !jar) {
    return null;
  }

  return (
    <StableHeight>
      {reward ? (
        <RewardOffer
          key={reward.notificationId}
          reward={reward}
          jar={jar}
          onDismiss={dismissOffer}
        />
      ) : (
        <Notice
          tone="positive"
          icon="piggy-bank"
          message={t('savings.jarHolds', jar)}
        />
      )}
    </StableHeight>
  );
};
