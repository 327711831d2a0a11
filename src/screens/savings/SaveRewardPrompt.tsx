import {
  divideToStep,
  getRemainingPaise,
  isJarFull,
  PAISE_PER_RUPEE,
  type RewardPrompt,
  type SavingsJar,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {StableHeight} from '../../components/StableHeight';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useStableRows} from '../../hooks/useStableRows';
import {useWrite} from '../../hooks/useWrite';
import {savingsApi} from '../../services/api/savings';
import {useOwnOverview} from '../../state/session';

/** Half of the rewards, rounded up to a rupee, as far as the balance goes and the goal needs. */
function getSharePaise(
  prompt: RewardPrompt,
  jar: SavingsJar,
  balancePaise: number,
): number {
  return Math.min(
    divideToStep(prompt.amountPaise, 2, PAISE_PER_RUPEE, 'up'),
    balancePaise,
    getRemainingPaise(jar) || Infinity,
  );
}

const RewardOffer = ({
  prompt,
  jar,
  sharePaise,
}: {
  prompt: RewardPrompt;
  jar: SavingsJar;
  sharePaise: number;
}): ReactElement => {
  const {t} = useTranslation();
  const deposit = useMoneyWrite('jar_move', jar.id);
  const dismissal = useWrite();
  const {rewardId, amountPaise} = prompt;
  const isAnswered = deposit.hasSucceeded || dismissal.hasSucceeded;
  useErrorToast(dismissal.error);
  return (
    <>
      <Notice
        tone="positive"
        icon="star"
        message={t('savings.rewardPrompt', {
          amountPaise,
          goalName: jar.goalName,
        })}>
        <WriteButton
          write={dismissal}
          variant="text"
          isCompact
          isDisabled={isAnswered}
          label={t('actions.notNow')}
          onPress={() =>
            dismissal.sendWrite(savingsApi.dismissRewardPrompt(rewardId))
          }
        />
        <WriteButton
          write={deposit}
          isCompact
          isDisabled={isAnswered}
          icon="piggy-bank"
          label={t('savings.saveAmount', {sharePaise})}
          onPress={() =>
            deposit.sendWrite(
              savingsApi.moveMoney(jar.id, 'deposit', {
                amountPaise: sharePaise,
                rewardId,
              }),
              sharePaise,
            )
          }
        />
      </Notice>
      <WriteNotice write={deposit} />
    </>
  );
};

/** Offers to save part of the latest rewards: in the primary jar or, if that is full, in the oldest that is not. */
export const SaveRewardPrompt = (): ReactElement | null => {
  const {t} = useTranslation();
  const {savingsJars, rewardPrompt: prompt, account} = useOwnOverview();
  const jar = savingsJars.find(candidate => !isJarFull(candidate));
  const sharePaise =
    prompt && jar ? getSharePaise(prompt, jar, account.balancePaise) : 0;
  const [row] = useStableRows(
    prompt && jar && sharePaise > 0
      ? [{id: 'reward', prompt, jar, sharePaise}]
      : [],
  );
  const offeredJar = savingsJars.find(({id}) => id === row?.item.jar.id);
  return row && offeredJar ? (
    <StableHeight>
      {row.isRemoved ? (
        <Notice
          tone="positive"
          icon="piggy-bank"
          message={t('savings.jarHolds', offeredJar)}
        />
      ) : (
        <RewardOffer key={row.item.prompt.rewardId} {...row.item} />
      )}
    </StableHeight>
  ) : null;
};
