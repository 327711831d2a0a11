import {sumBy} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
import {StableHeight} from '../../components/StableHeight';
import {WriteButton} from '../../components/WriteButton';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useWrite} from '../../hooks/useWrite';
import {savingsApi} from '../../services/api/savings';
import type {JarView} from './JarLoader';
import {getSavingAdvice} from './savingAdvice';

/** The advice for `jar`, with the button that follows it. */
export const AdviceNotice = ({jar, overview}: JarView): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {message, tone, autoDepositPaise} = getSavingAdvice(
    overview,
    jar,
    sumBy(
      overview.taskSummary.repeatingTasks,
      task => task.rewardPaise * task.weekdays.length,
    ),
  );
  useErrorToast(write.error);
  return (
    <StableHeight>
      <Notice icon="lightbulb-on" tone={tone} message={message}>
        {autoDepositPaise ? (
          <WriteButton
            write={write}
            variant="secondary"
            isCompact
            className="shrink"
            label={t('savingAdvice.follow', {autoDepositPaise})}
            onPress={() =>
              write.sendWrite(savingsApi.updateJar(jar.id, {autoDepositPaise}))
            }
          />
        ) : null}
      </Notice>
    </StableHeight>
  );
};
