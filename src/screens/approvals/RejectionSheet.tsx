import {
  formatRupees,
  noteSchema,
  taskRejectionSchema,
  type KnownApproval,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {SubmitButton} from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {joinDetails} from '../../presentation/formatters';
import {describeMetalOrder} from '../../presentation/metalText';
import {approvalApi} from '../../services/api/approvals';
import {useChild} from '../../state/session';

const optionalReasonSchema = z.object({reason: noteSchema});

export const RejectionSheet = ({
  approval,
  onClose,
}: {
  approval: KnownApproval;
  onClose(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  const {user} = useChild(approval.childUserId);
  const name = user.displayName;
  const isTask = approval.kind === 'task';
  const {control, handleSubmit} = useZodForm(
    isTask ? taskRejectionSchema : optionalReasonSchema,
    {reason: ''},
  );
  const submitForm = handleSubmit(({reason}) =>
    write.sendWrite(approvalApi.rejectItem(approval, reason), () => onClose()),
  );
  return (
    <Sheet
      title={
        isTask
          ? t('approvals.rejectTask', {name})
          : t('approvals.rejectRequest', {name})
      }
      footer={
        <SubmitButton
          write={write}
          variant="danger"
          label={t('approvals.rejectConfirm')}
          onPress={submitForm}
        />
      }
      onClose={onClose}>
      {approval.kind === 'metal_request' ? (
        <ListRow
          leading={<Avatar user={user} />}
          title={describeMetalOrder('titled', approval)}
        />
      ) : (
        <ListRow
          leading={<Avatar user={user} />}
          title={
            approval.kind === 'limit_override'
              ? joinDetails(approval.merchantName, approval.reason)
              : approval.title
          }
          trailing={
            <AppText isBold>{formatRupees(approval.amountPaise)}</AppText>
          }
        />
      )}
      <TextField
        control={control}
        name="reason"
        label={isTask ? t('approvals.reason') : t('approvals.optionalReason')}
        hint={isTask ? t('approvals.reasonHint') : undefined}
      />
    </Sheet>
  );
};
