import {
  getIndiaDate,
  sumBy,
  type Approval,
  type ChildSummary,
  type PayableApproval,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {GroupHeading, RowCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {SwipeList} from '../../components/SwipeList';
import {useQuery} from '../../hooks/useQuery';
import {useStableRows, type StableRow} from '../../hooks/useStableRows';
import {formatDay} from '../../presentation/formatters';
import {findOutcome} from '../../presentation/outcomes';
import {approvalApi} from '../../services/api/approvals';
import {useAccount, useChildren} from '../../state/session';
import {PastRequestsButton} from '../transfers/PastRequestsButton';
import type {ApprovalRowProps} from './ApprovalRow';
import {ChildHeading} from './ChildHeading';
import {MetalApprovalRow} from './MetalApprovalRow';
import {OverrideApprovalRow} from './OverrideApprovalRow';
import {PayableApprovalRow} from './PayableApprovalRow';
import {RejectionSheet} from './RejectionSheet';

function getApprovalDate(approval: Approval): string {
  return (
    (approval.kind === 'task' && approval.occurrenceDate) ||
    getIndiaDate(approval.createdAt)
  );
}

function getWalletCostPaise(approval: Approval): number {
  if (approval.kind === 'limit_override') {
    return approval.shortfallPaise + approval.matchPaise;
  }
  return 'amountPaise' in approval ? approval.amountPaise : 0;
}

/** Orders `approvals` by child, then by day with the oldest first. */
function groupApprovals(
  approvals: Approval[],
  children: ChildSummary[],
): Approval[] {
  return children.flatMap(({user}) =>
    approvals
      .filter(approval => approval.childUserId === user.id)
      .sort((first, second) =>
        getApprovalDate(first).localeCompare(getApprovalDate(second)),
      ),
  );
}

const ApprovalItem = ({
  approval,
  ...rowProps
}: ApprovalRowProps & {approval: Approval}): ReactElement => {
  const {t} = useTranslation();
  switch (approval.kind) {
    case 'unknown':
      return (
        <RowCard>
          <ListRow
            title={t('approvals.unknown')}
            subtitle={t('errors.updateApp')}
          />
        </RowCard>
      );
    case 'limit_override':
      return <OverrideApprovalRow override={approval} {...rowProps} />;
    case 'metal_request':
      return <MetalApprovalRow approval={approval} {...rowProps} />;
    default:
      return <PayableApprovalRow approval={approval} {...rowProps} />;
  }
};

const ApprovalsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const result = useQuery(approvalApi.listApprovals());
  const children = useChildren();
  const {balancePaise} = useAccount();
  const [rejectionId, setRejectionId] = useState<string>();

  const {items = [], recentOutcomes = []} = result.data ?? {};
  const rows = useStableRows(groupApprovals(items, children)).filter(row =>
    children.some(({user}) => user.id === row.item.childUserId),
  );
  const itemToReject = items.find(({id}) => id === rejectionId);
  const shortfallPaise = sumBy(items, getWalletCostPaise) - balancePaise;

  function renderRow(
    {id, item, isRemoved}: StableRow<Approval>,
    index: number,
  ): ReactElement {
    const previousItem = rows[index - 1]?.item;
    const isNewChild = previousItem?.childUserId !== item.childUserId;
    const date = getApprovalDate(item);
    return (
      <View className="gap-1.5">
        {isNewChild && (
          <ChildHeading
            childUserId={item.childUserId}
            tasks={items.filter(
              (other): other is PayableApproval =>
                other.kind === 'task' && other.childUserId === item.childUserId,
            )}
          />
        )}
        {(isNewChild || getApprovalDate(previousItem) !== date) && (
          <GroupHeading title={formatDay(date)} />
        )}
        <ApprovalItem
          approval={item}
          outcome={isRemoved ? findOutcome(recentOutcomes, id) : undefined}
          onReject={() => setRejectionId(id)}
        />
      </View>
    );
  }

  const emptyState = (
    <EmptyState
      isIllustrated
      icon="check-all"
      color="positive"
      title={t('approvals.empty')}
      message={t('approvals.emptyMessage')}
    />
  );

  return (
    <>
      <SwipeList
        result={result}
        items={rows}
        renderCard={renderRow}
        emptyState={emptyState}
        listFooter={
          <>
            {rows.length > 0 && items.length === 0 && emptyState}
            <PastRequestsButton />
          </>
        }
        footer={
          shortfallPaise > 0 && (
            <Notice
              tone="warning"
              message={t('approvals.walletShort', {
                count: items.length,
                shortfallPaise,
              })}
            />
          )
        }
      />
      {itemToReject && itemToReject.kind !== 'unknown' && (
        <RejectionSheet
          approval={itemToReject}
          onClose={() => setRejectionId(undefined)}
        />
      )}
    </>
  );
};

export default ApprovalsScreen;
