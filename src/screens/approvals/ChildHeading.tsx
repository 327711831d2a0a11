import {sumBy, type PayableApproval} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {StableHeight} from '../../components/StableHeight';
import {WriteButton} from '../../components/WriteButton';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {taskApi} from '../../services/api/tasks';
import {useChild} from '../../state/session';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';

/** Names a child, with one button that pays all of `tasks`. */
export const ChildHeading = ({
  childUserId,
  tasks,
}: {
  childUserId: string;
  tasks: PayableApproval[];
}): ReactElement => {
  const {t} = useTranslation();
  const {user} = useChild(childUserId);
  const write = useMoneyWrite('approval', childUserId);
  const totalPaise = sumBy(tasks, task => task.amountPaise);
  const shortfallPaise = useWalletShortfall(totalPaise, write);
  const values = {totalPaise, taskCount: tasks.length, name: user.displayName};
  useErrorToast(write.error);

  const approveButton =
    shortfallPaise > 0 ? (
      <AddShortfallButton
        isCompact
        className="shrink"
        shortfallPaise={shortfallPaise}
      />
    ) : (
      <WriteButton
        write={write}
        variant="secondary"
        isCompact
        className="shrink"
        label={t('approvals.approveAll', values)}
        accessibilityLabel={t('approvals.approveAllNamed', values)}
        onPress={() =>
          write.sendWrite(
            taskApi.approveTasks(tasks.map(task => task.id)),
            totalPaise,
          )
        }
      />
    );

  return (
    <StableHeight>
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1 pl-1 pt-2">
        <Avatar user={user} />
        <AppText role="heading" variant="heading" className="min-w-24 flex-1">
          {user.displayName}
        </AppText>
        {tasks.length > 1 && approveButton}
      </View>
    </StableHeight>
  );
};
