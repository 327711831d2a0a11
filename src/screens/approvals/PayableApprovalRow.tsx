import type {PayableApproval} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../presentation/formatters';
import {approvalApi} from '../../services/api/approvals';
import {useChild} from '../../state/session';
import {PaymentLimitNotice} from '../spending/PaymentLimitNotice';
import {ApprovalRow, type ApprovalRowProps} from './ApprovalRow';
import {useWalletApproval} from './useWalletApproval';

export const PayableApprovalRow = ({
  approval,
  outcome,
  onReject,
}: ApprovalRowProps & {approval: PayableApproval}): ReactElement => {
  const {kind, childUserId, title, amountPaise} = approval;
  const {t} = useTranslation();
  const child = useChild(childUserId);
  const approvalProps = useWalletApproval({
    ...approval,
    outcome,
    label: t('approvals.approve'),
    costPaise: amountPaise,
    request: approvalApi.approveItem(approval),
  });
  return (
    <ApprovalRow
      {...approvalProps}
      title={title}
      subtitle={joinDetails(
        t(`approvalKinds.${kind}`, {amountPaise}),
        approval.isResubmission && t('approvals.secondTry'),
      )}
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
