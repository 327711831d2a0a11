import {formatRupees, type Transfer} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {ResultView} from '../../components/ResultView';
import {formatInstant, joinDetails} from '../../presentation/formatters';
import {useOptionalChild} from '../../state/session';

type Balances = Pick<
  Transfer,
  'childUserId' | 'walletBalancePaise' | 'childBalancePaise'
>;

function useChildName(childUserId: string): string {
  const {t} = useTranslation();
  const child = useOptionalChild(childUserId);
  return child ? child.user.displayName : t('inbox.formerChild');
}

export const BalancesAfterCard = ({
  childUserId,
  walletBalancePaise,
  childBalancePaise,
}: Balances): ReactElement => {
  const {t} = useTranslation();
  const name = useChildName(childUserId);
  return (
    <Card>
      <DetailRow
        label={t('transfer.walletAfter')}
        value={formatRupees(walletBalancePaise)}
        isBold
      />
      <DetailRow
        label={t('transfer.childAfter', {name})}
        value={formatRupees(childBalancePaise)}
        isBold
      />
    </Card>
  );
};

export const TransferReceipt = ({
  transfer,
  isReturn = false,
  note,
}: {
  transfer: Transfer;
  isReturn?: boolean;
  note?: string;
}): ReactElement => {
  const {t} = useTranslation();
  const values = {
    amountPaise: transfer.amountPaise,
    name: useChildName(transfer.childUserId),
  };
  return (
    <ResultView
      title={
        isReturn ? t('transfer.returned', values) : t('transfer.sent', values)
      }
      message={joinDetails(note, formatInstant(transfer.createdAt))}>
      <BalancesAfterCard {...transfer} />
    </ResultView>
  );
};
