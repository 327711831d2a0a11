import type {ComponentProps} from 'react';
import {useTranslation} from 'react-i18next';
import {WriteButton} from '../../components/WriteButton';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import type {ApiRequest} from '../../services/api/requests';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';
import {ApprovalRow, type ApprovalRowProps} from './ApprovalRow';

interface WalletApproval extends Pick<ApprovalRowProps, 'outcome'> {
  id: string;
  childUserId: string;
  title: string;
  /** The button's label. */
  label: string;
  amountPaise: number;
  /** What the approval takes from the wallet. */
  costPaise: number;
  request: ApiRequest<unknown>;
}

/** Returns the props of an `ApprovalRow` that approves in one tap, or offers a top-up while the wallet is short. */
export function useWalletApproval({
  id,
  childUserId,
  title,
  label,
  amountPaise,
  costPaise,
  request,
  outcome,
}: WalletApproval): Pick<
  ComponentProps<typeof ApprovalRow>,
  'outcome' | 'approveButton' | 'onApprove'
> {
  const {t} = useTranslation();
  const write = useMoneyWrite('approval', id, childUserId);
  const shortfallPaise = useWalletShortfall(costPaise, write);
  const approveItem = (): Promise<void> =>
    write.sendWrite(request, amountPaise);
  useErrorToast(write.error, title);

  return {
    outcome: write.hasSucceeded
      ? {id, outcome: 'approved', actorName: null}
      : outcome,
    approveButton:
      shortfallPaise > 0 ? (
        <AddShortfallButton isCompact shortfallPaise={shortfallPaise} />
      ) : (
        <WriteButton
          write={write}
          isCompact
          label={label}
          accessibilityLabel={t('actions.named', {action: label, title})}
          onPress={approveItem}
        />
      ),
    onApprove:
      shortfallPaise > 0 || write.blockReason ? undefined : approveItem,
  };
}
