import {formatRupees, getIndiaDate, type WithdrawalPart} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {joinDetails} from '../../presentation/formatters';
import {useParentOverview} from '../../state/session';
import {describeCard} from './CardFields';

export const WithdrawalPartRow = ({
  part,
  hasStatus = false,
}: {
  part: WithdrawalPart;
  hasStatus?: boolean;
}): ReactElement => {
  const {t} = useTranslation();
  const payer = useParentOverview().parents.find(
    ({id}) => id === part.payerUserId,
  );
  const {method, lastFour, paidAt, status} = part;
  const isCard = method === 'card';
  return (
    <ListRow
      leading={<IconCircle icon={isCard ? 'credit-card-refund' : 'bank'} />}
      title={
        isCard
          ? t('withdrawal.card', {
              context: payer && 'named',
              replace: {name: payer?.displayName},
            })
          : t('withdrawal.bank')
      }
      subtitle={joinDetails(
        hasStatus && t(`withdrawal.statuses.${status}`),
        isCard && lastFour && describeCard({lastFour}),
        isCard &&
          paidAt &&
          t('withdrawal.usedOn', {date: getIndiaDate(paidAt)}),
        !isCard && status === 'pending' && t('withdrawal.bankDetail'),
      )}
      trailing={<AppText isBold>{formatRupees(part.amountPaise)}</AppText>}
    />
  );
};
