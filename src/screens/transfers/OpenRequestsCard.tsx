import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {SectionCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {OutcomeLabel} from '../../components/OutcomeLabel';
import {StableHeight} from '../../components/StableHeight';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useStableRows, type StableRow} from '../../hooks/useStableRows';
import {useWrite} from '../../hooks/useWrite';
import {describeOverridePayment} from '../../presentation/cardText';
import {describeMetalOrder} from '../../presentation/metalText';
import {findOutcome} from '../../presentation/outcomes';
import {overrideApi} from '../../services/api/limitOverrides';
import {metalApi} from '../../services/api/metals';
import type {ApiRequest} from '../../services/api/requests';
import {transferApi} from '../../services/api/transfers';
import {useOwnOverview} from '../../state/session';

interface OpenRequest {
  id: string;
  title: string;
  subtitle?: string;
  cancellation: ApiRequest<unknown>;
}

const RequestRow = ({
  item,
  isRemoved,
}: StableRow<OpenRequest>): ReactElement => {
  const {id, title, subtitle, cancellation} = item;
  const {t} = useTranslation();
  const {recentOutcomes} = useOwnOverview();
  const write = useWrite();
  const cancelButton = (
    <WriteButton
      write={write}
      variant="secondary"
      isCompact
      isDisabled={write.hasSucceeded}
      label={t('actions.cancel')}
      accessibilityLabel={t('request.cancelNamed', {title})}
      onPress={() => write.sendWrite(cancellation)}
    />
  );

  return (
    <StableHeight>
      <ListRow
        title={title}
        subtitle={subtitle}
        control={
          isRemoved ? (
            <OutcomeLabel {...findOutcome(recentOutcomes, id)} />
          ) : (
            cancelButton
          )
        }
      />
      {!isRemoved && <WriteNotice write={write} />}
    </StableHeight>
  );
};

export const OpenRequestsCard = (): ReactElement | null => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {moneyRequests, metalRequests, limitOverrides} = useOwnOverview();
  const rows = useStableRows<OpenRequest>([
    ...limitOverrides
      .filter(({status}) => status === 'open')
      .map(override => ({
        id: override.id,
        title: t('override.asked', {
          payment: describeOverridePayment(override),
        }),
        subtitle: override.reason,
        cancellation: overrideApi.cancelOverride(override.id),
      })),
    ...moneyRequests.map(request => ({
      id: request.id,
      title: t('request.asked', request),
      subtitle: request.reason,
      cancellation: transferApi.cancelMoneyRequest(request.id),
    })),
    ...metalRequests.map(request => ({
      id: request.id,
      title: describeMetalOrder('asked', request),
      cancellation: metalApi.cancelRequest(request.id),
    })),
  ]);

  return rows.length === 0 ? null : (
    <SectionCard
      title={t('request.own')}
      action={{
        label: t('actions.seeAll'),
        onPress: () => navigation.navigate('Requests'),
      }}>
      {rows.map(row => (
        <RequestRow key={row.id} {...row} />
      ))}
    </SectionCard>
  );
};
