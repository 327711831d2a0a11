import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useWrite} from '../../hooks/useWrite';
import {describeMetalOrder} from '../../presentation/descriptions';
import {getFirstName} from '../../presentation/formatters';
import {metalApi} from '../../services/api/metals';
import type {ApiRequest} from '../../services/api/requests';
import {transferApi} from '../../services/api/transfers';
import {useOwnOverview} from '../../state/session';

const RequestRow = ({
  title,
  subtitle,
  cancellation,
}: {
  title: string;
  subtitle?: string;
  cancellation: ApiRequest<unknown>;
}): ReactElement => {
  const {t} = useTranslation();
  const write = useWrite();
  return (
    <>
      <ListRow
        title={title}
        subtitle={subtitle}
        control={
          <WriteButton
            write={write}
            variant="secondary"
            isCompact
            label={t('actions.cancel')}
            accessibilityLabel={t('request.cancelNamed', {title})}
            onPress={() => write.sendWrite(cancellation)}
          />
        }
      />
      <WriteNotice write={write} />
    </>
  );
};

export const OpenRequestsCard = (): ReactElement | null => {
  const {t} = useTranslation();
  const overview = useOwnOverview();
  if (overview.moneyRequests.length + overview.metalRequests.length === 0) {
    return null;
  }
  return (
    <SectionCard
      title={t('request.waitingFor', {
        name: getFirstName(overview.parentName),
      })}>
      {overview.moneyRequests.map(request => (
        <RequestRow
          key={request.id}
          title={t('request.asked', request)}
          subtitle={request.reason}
          cancellation={transferApi.cancelMoneyRequest(request.id)}
        />
      ))}
      {overview.metalRequests.map(request => (
        <RequestRow
          key={request.id}
          title={t('request.askedTo', {order: describeMetalOrder(request)})}
          cancellation={metalApi.cancelRequest(request.id)}
        />
      ))}
    </SectionCard>
  );
};
