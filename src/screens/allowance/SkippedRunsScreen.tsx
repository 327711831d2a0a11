import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {useQuery} from '../../hooks/useQuery';
import {useStableRows} from '../../hooks/useStableRows';
import {findOutcome} from '../../presentation/outcomes';
import {approvalApi} from '../../services/api/approvals';
import {useParentOverview} from '../../state/session';
import {AllowanceRunRow} from './AllowanceRunRow';
import {PayRunsButton} from './PayRunsButton';

/** Every child's skipped runs, with one button that pays them all. */
const SkippedRunsScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {children, skippedAllowanceRuns: runs} = useParentOverview();
  const result = useQuery(approvalApi.listApprovals());
  const stableRows = useStableRows(runs);
  const rows = children.flatMap(({user}) =>
    stableRows
      .filter(({item}) => item.childUserId === user.id)
      .map(row => ({...row, name: user.displayName})),
  );
  return (
    <PagedList
      result={{
        ...result,
        data: rows,
        hasNextPage: false,
        nextPageError: undefined,
        loadNextPage: () => {},
      }}
      getGroupTitle={row => row.name}
      renderRow={({id, item, isRemoved}) => (
        <AllowanceRunRow
          run={item}
          outcome={
            isRemoved
              ? findOutcome(result.data?.recentOutcomes ?? [], id)
              : undefined
          }
        />
      )}
      emptyState={
        <EmptyState
          icon="calendar-check"
          color="positive"
          title={t('allowance.noneSkipped')}
        />
      }
      footer={
        runs.length > 1 && <PayRunsButton runs={runs} isCompact={false} />
      }
    />
  );
};

export default SkippedRunsScreen;
