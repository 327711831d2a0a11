import type {TaskWeekRow} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {approvalApi} from '../../services/api/approvals';
import {useChild} from '../../state/session';
import {ShortfallFooter} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';

/** Pays for work that is open, missed or rejected. */
export const LateApprovalSheet = ({
  task,
  onClose,
}: {
  task: TaskWeekRow['tasks'][number];
  onClose(): void;
}): ReactElement => {
  const {id, childUserId, rewardPaise} = task;
  const {t} = useTranslation();
  const values = {...task, name: useChild(childUserId).user.displayName};
  const write = useMoneyWrite('approval', id, childUserId);
  const shortfallPaise = useWalletShortfall(rewardPaise, write);
  const footer =
    shortfallPaise > 0 ? (
      <ShortfallFooter shortfallPaise={shortfallPaise} />
    ) : (
      <SubmitButton
        write={write}
        label={t('tasks.payLate', values)}
        onPress={() =>
          write.sendWrite(
            approvalApi.approveItem({kind: 'task', id}),
            rewardPaise,
            onClose,
          )
        }
      />
    );

  return (
    <Sheet title={task.title} footer={footer} onClose={onClose}>
      <AppText>{t('tasks.payLateMessage', values)}</AppText>
    </Sheet>
  );
};
