import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {formatDate} from '../../presentation/formatters';
import type {ScreenProps} from '../../routes/types';
import {allowanceApi} from '../../services/api/allowances';
import {AllowanceRunRow} from './AllowanceRunRow';

const AllowanceRunsScreen = ({
  route,
}: ScreenProps<'AllowanceRuns'>): ReactElement => {
  const {t} = useTranslation();
  useChildTitle('runs');
  const result = usePagedQuery(allowanceApi.listRuns(route.params.childUserId));
  return (
    <PagedList
      result={result}
      renderRow={run => <AllowanceRunRow run={run} />}
      getGroupTitle={run => formatDate(run.dueOn, 'MMMM YYYY')}
      emptyState={
        <EmptyState icon="calendar-check" title={t('allowance.noRuns')} />
      }
    />
  );
};

export default AllowanceRunsScreen;
