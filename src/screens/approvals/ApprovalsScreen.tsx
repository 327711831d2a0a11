import type {Approval} from '@potli/common';
import {useLayoutEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {SwipeList} from '../../components/SwipeList';
import {usePressCooldown} from '../../context/PressCooldownContext';
import {useQuery} from '../../hooks/useQuery';
import {approvalApi} from '../../services/api/approvals';
import {useChildren} from '../../state/session';
import {MetalApprovalCard, PayableApprovalCard} from './ApprovalCards';
import {RejectionSheet} from './RejectionSheet';

const ApprovalsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const result = useQuery(approvalApi.listApprovals());
  const children = useChildren();
  const [rejectionId, setRejectionId] = useState<string>();
  const itemToReject = result.data?.items.find(({id}) => id === rejectionId);

  // An item that arrives or leaves moves the others under the parent's finger.
  const {startCooldown} = usePressCooldown();
  const itemIds = result.data?.items.map(({id}) => id).join();
  useLayoutEffect(() => startCooldown(), [itemIds, startCooldown]);

  function renderCard(approval: Approval): ReactElement | null {
    const child = children.find(({user}) => user.id === approval.childUserId);
    if (!child) {
      return null;
    }
    const cardProps = {child, onReject: () => setRejectionId(approval.id)};
    return approval.kind === 'metal_request' ? (
      <MetalApprovalCard approval={approval} {...cardProps} />
    ) : (
      <PayableApprovalCard approval={approval} {...cardProps} />
    );
  }

  return (
    <>
      <SwipeList
        result={result}
        renderCard={renderCard}
        emptyState={
          <EmptyState
            isIllustrated
            icon="check-all"
            color="positive"
            title={t('approvals.empty')}
            message={t('approvals.emptyMessage')}
          />
        }
      />
      {itemToReject && (
        <RejectionSheet
          approval={itemToReject}
          onClose={() => setRejectionId(undefined)}
        />
      )}
    </>
  );
};

export default ApprovalsScreen;
