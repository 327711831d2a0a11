import type {LimitOverride} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/Notice';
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
    costPaise: override.shortfallPaise + override.matchPaise,
    request: overrideApi.approveOverride(override),
  });
  const isOpen = !approvalProps.outcome;
  return (
    <ApprovalRow
      {...approvalProps}
      {...(override.isJarShort && {approveButton: null, onApprove: undefined})}
      title={title}
      onReject={onReject}
      subtitle={joinLines(
        override.savingsJarId
          ? t('override.forGoal', override)
          : override.reason,
        isOpen && override.matchPaise > 0 && t('override.paysMatch', override),
        isOpen &&
          !override.isJarShort &&
          override.shortfallPaise > 0 &&
          t('override.sendsShortfall', override),
      )}>
      {isOpen && override.isJarShort && (
        <Notice
          tone="warning"
          className="mb-2"
          message={t('override.jarShort')}
        />
      )}
    </ApprovalRow>
  );
};
