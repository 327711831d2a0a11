import type {LimitOverride} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {StableHeight} from '../../components/StableHeight';
import {useQuery} from '../../hooks/useQuery';
import {useStableRows} from '../../hooks/useStableRows';
import {findOutcome} from '../../presentation/outcomes';
import {approvalApi} from '../../services/api/approvals';
import {useChildren} from '../../state/session';
import {OverrideApprovalRow} from './OverrideApprovalRow';
import {RejectionSheet} from './RejectionSheet';

const HandledRequest = ({
  override,
}: {
  override: LimitOverride;
}): ReactElement => {
  const {data} = useQuery(approvalApi.listApprovals());
  return (
    <OverrideApprovalRow
      override={override}
      outcome={findOutcome(data?.recentOutcomes ?? [], override.id)}
      onReject={() => {}}
    />
  );
};

/** The open limit overrides. They are on Parent Home because a payment may be waiting for one. */
export const OverrideRequests = (): ReactElement => {
  const children = useChildren();
  const [rejectionId, setRejectionId] = useState<string>();
  const overrides = children.flatMap(child => child.limitOverrides);
  const openOverrides = overrides.filter(({status}) => status === 'open');
  const rows = useStableRows(openOverrides).filter(({item}) =>
    children.some(({user}) => user.id === item.childUserId),
  );
  const overrideToReject = openOverrides.find(({id}) => id === rejectionId);
  return (
    <>
      {rows.map(({id, item, isRemoved}) => (
        <StableHeight key={id}>
          {isRemoved ? (
            <HandledRequest override={item} />
          ) : (
            <OverrideApprovalRow
              override={item}
              outcome={undefined}
              onReject={() => setRejectionId(id)}
            />
          )}
        </StableHeight>
      ))}
      {overrideToReject && (
        <RejectionSheet
          approval={{...overrideToReject, kind: 'limit_override'}}
          onClose={() => setRejectionId(undefined)}
        />
      )}
    </>
  );
};
