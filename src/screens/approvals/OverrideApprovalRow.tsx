import type {LimitOverride} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {describeOverridePayment} from '../../presentation/cardText';
import {joinLines} from '../../presentation/formatters';
import {overrideApi} from '../../services/api/limitOverrides';
import {useChild} from '../../state/session';
import {ApprovalRow, type ApprovalRowProps} from './ApprovalRow';
import {useWalletApproval} from './useWalletApproval';

export const OverrideApprovalRow = ({
  override,
  outcome,
  onReject,
}: ApprovalRowProps & {override: LimitOverride}): ReactElement => {
  const {t} = useTranslation();
  const {user} = useChild(override.childUserId);
  const title = t('notifications.override_requested', {
    context: outcome && 'ended',
    replace: {
      name: user.displayName,
      payment: describeOverridePayment(override),
    },
  });
  const approvalProps = useWalletApproval({
    ...override,
    title,
    outcome,
    label: t('override.allow'),
    costPaise: override.shortfallPaise,
    request: overrideApi.approveOverride(override),
  });
  return (
    <ApprovalRow
      {...approvalProps}
      title={title}
      subtitle={joinLines(
        override.reason,
        !approvalProps.outcome &&
          override.shortfallPaise > 0 &&
          t('override.sendsShortfall', override),
      )}
      onReject={onReject}
    />
  );
};
