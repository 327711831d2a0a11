import type {PayableApproval} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WriteButton} from '../../components/WriteButton';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {joinDetails} from '../../presentation/formatters';
import {approvalApi} from '../../services/api/approvals';
import {useChild} from '../../state/session';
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

  useErrorToast(write.error, title);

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
      subtitle={joinDetails(
        t(`approvalKinds.${kind}`, {amountPaise}),
        approval.isResubmission && t('approvals.secondTry'),
      )}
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
    </ApprovalRow>
  );
};
