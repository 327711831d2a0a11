import type {PayableApproval} from '@potli/common';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {getErrorMessage} from '../../presentation/errorMessages';
import {approvalApi} from '../../services/api/approvals';
import {hasErrorCode} from '../../services/api/errors';
import {useChild} from '../../state/session';
import {useSetToast} from '../../state/toast';
import {PaymentLimitNotice} from '../spending/PaymentLimitNotice';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';
import {ApprovalRow, type ApprovalRowProps} from './ApprovalRow';

export const PayableApprovalRow = ({
  approval,
  outcome,
  onReject,
}: ApprovalRowProps & {approval: PayableApproval}): ReactElement => {
  const {id, kind, childUserId, title, amountPaise} = approval;
  const {t} = useTranslation();
  const child = useChild(childUserId);
  const write = useMoneyWrite('approval', id, childUserId);
  const shortfallPaise = useWalletShortfall(amountPaise, write);
  const approveItem = (): Promise<void> =>
    write.sendWrite(approvalApi.approveItem(approval), amountPaise);

  const setToast = useSetToast();

  // A notice in the row would move the rows after it.
  useEffect(() => {
    if (hasErrorCode(write.error, 'status_conflict')) {
      setToast({
        id,
        title: getErrorMessage(write.error),
        body: title,
        tone: 'warning',
      });
    }
  }, [id, setToast, title, write.error]);

  const approveButton =
    shortfallPaise > 0 ? (
      <AddShortfallButton isCompact shortfallPaise={shortfallPaise} />
    ) : (
      <WriteButton
        write={write}
        isCompact
        label={t('approvals.approve')}
        accessibilityLabel={t('approvals.approveNamed', {title})}
        onPress={approveItem}
      />
    );

  return (
    <ApprovalRow
      title={title}
      subtitle={t(`approvalKinds.${kind}`, {amountPaise})}
      outcome={
        write.hasSucceeded
          ? {id, outcome: 'approved', actorName: null}
          : outcome
      }
      approveButton={approveButton}
      onApprove={
        shortfallPaise > 0 || write.blockReason ? undefined : approveItem
      }
      onReject={onReject}>
      {kind === 'money_request' && (
        <PaymentLimitNotice
          child={child}
          amountPaise={amountPaise}
          className="mb-2"
        />
      )}
      {!hasErrorCode(write.error, 'status_conflict') && (
        <WriteNotice write={write} className="mb-2" />
      )}
    </ApprovalRow>
  );
};
