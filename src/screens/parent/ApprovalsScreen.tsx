import type {Approval} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {SwipeList} from '../../components/SwipeList';
import {useQuery} from '../../hooks/useQuery';
import {approvalRequests} from '../../services/api/approvals';
import {useChildren} from '../../state/session';
import {MetalApprovalCard, PayableApprovalCard} from './ApprovalCards';
import {RejectionSheet} from './RejectionSheet';

const ApprovalsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const result = useQuery(approvalRequests.listApprovals());
  const children = useChildren();
  const [itemToReject, setItemToReject] = useState<Approval>();

  function renderCard(approval: Approval): ReactElement | null {
    const child = children.find(({user}) => user.id === approval.childUserId);
    if (!child) {
      return null;
    }
    const cardProps = {child, onReject: () => setItemToReject(approval)};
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
          onClose={() => setItemToReject(undefined)}
        />
      )}
    </>
  );
};

export default ApprovalsScreen;
