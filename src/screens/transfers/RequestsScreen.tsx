import {formatRupees, getIndiaTime, type ChildRequest} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {EmptyState} from '../../components/EmptyState';
import {ListRow} from '../../components/ListRow';
import {OutcomeLabel} from '../../components/OutcomeLabel';
import {PagedList} from '../../components/PagedList';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {i18n} from '../../i18n/i18n';
import {describeOverridePayment} from '../../presentation/cardText';
import {
  formatTime,
  getEntryDay,
  joinDetails,
  joinLines,
} from '../../presentation/formatters';
import {describeMetalOrder} from '../../presentation/metalText';
import {transferApi} from '../../services/api/transfers';
import {useMe} from '../../state/session';

function describeRequest(request: ChildRequest): {
  title: string;
  detail?: string;
} {
  switch (request.kind) {
    case 'money_request':
      return {
        title: request.reason,
        detail: formatRupees(request.amountPaise),
      };
    case 'limit_override':
      return {
        title: i18n.t('override.title', {
          payment: describeOverridePayment(request),
        }),
        detail: request.reason,
      };
    case 'metal_request':
      return {title: describeMetalOrder('titled', request)};
    case 'unknown':
      return {title: i18n.t('request.unknown')};
  }
}

const RequestRow = ({request}: {request: ChildRequest}): ReactElement => {
  const {t} = useTranslation();
  const child = useMe().parentOverview?.children.find(
    ({user}) => user.id === request.childUserId,
  );
  const {title, detail} = describeRequest(request);

  return (
    <ListRow
      title={title}
      subtitle={joinLines(
        joinDetails(
          child?.user.displayName,
          detail,
          formatTime(getIndiaTime(request.createdAt)),
        ),
        request.rejectReason && t('request.rejectReason', request),
      )}
      trailing={
        request.status === 'open' ? (
          <AppText variant="label" color="warning" isBold>
            {t('request.waiting')}
          </AppText>
        ) : (
          <OutcomeLabel outcome={request.status} />
        )
      }
    />
  );
};

/** The child's own requests or, for a parent, those of every child. */
const RequestsScreen = (): ReactElement => {
  const {t} = useTranslation();
  return (
    <PagedList
      result={usePagedQuery(transferApi.listRequests())}
      getGroupTitle={getEntryDay}
      renderRow={request => <RequestRow request={request} />}
      emptyState={
        <EmptyState
          icon="hand-coin"
          title={t('request.empty')}
          message={t('request.emptyMessage')}
        />
      }
    />
  );
};

export default RequestsScreen;
