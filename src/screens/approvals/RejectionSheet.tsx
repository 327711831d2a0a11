import {
  noteSchema,
  taskRejectionSchema,
  type KnownApproval,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {Sheet} from '../../components/Sheet';
import {TextField} from '../../components/TextField';
import {SubmitButton} from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import {approvalApi} from '../../services/api/approvals';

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
      title={isTask ? t('approvals.rejectTask') : t('approvals.rejectRequest')}
      footer={
        <SubmitButton
          write={write}
          variant="danger"
          label={t('approvals.rejectConfirm')}
          onPress={submitForm}
        />
      }
      onClose={onClose}>
      <TextField
        control={control}
        name="reason"
        label={isTask ? t('approvals.reason') : t('approvals.optionalReason')}
        hint={isTask ? t('approvals.reasonHint') : undefined}
      />
    </Sheet>
  );
};
