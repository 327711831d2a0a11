import {
  formatRupees,
  formatSignedRupees,
  getIndiaTime,
  ledgerEntrySchema,
  type LedgerEntry,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {
  formatTime,
  getEntryDay,
  joinDetails,
} from '../../presentation/formatters';
import {
  getAmountColor,
  getEntryStyle,
  getEntryTitle,
} from '../../presentation/ledgerEntries';
import {useChildren, useUser} from '../../state/session';

interface Props {
  entry: LedgerEntry;
  /** Names the child, for a list of the whole family. */
  hasChildName?: boolean;
  /** Shows the day in place of the time, for a list with no day headings. */
  hasDate?: boolean;
}

export const EntryAmount = ({
  entry,
  variant = 'body',
}: {
  entry: LedgerEntry;
  variant?: 'body' | 'balance';
}): ReactElement => (
  <AppText
    variant={variant}
    color={getAmountColor(entry)}
    isBold
    className={entry.status === 'declined' ? 'line-through' : ''}>
    {entry.status === 'declined'
      ? formatRupees(-entry.amountPaise)
      : formatSignedRupees(entry.amountPaise)}
  </AppText>
);

/** True unless the actor is the reader, the account's own child, or already named in the row. */
function shouldNameActor(
  {kind, actorUserId, actorName, counterpartyId}: LedgerEntry,
  readerId: string,
  accountUserId: string | undefined,
): boolean {
  if (
    actorName === null ||
    actorUserId === readerId ||
    actorUserId === accountUserId
  ) {
    return false;
  }
  return kind !== 'transfer' || actorUserId !== counterpartyId;
}

export const TransactionRow = memo(
  ({entry, hasChildName = false, hasDate = false}: Props): ReactElement => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const user = useUser();
    // Undefined for an entry of the wallet.
    const owner = useChildren().find(
      ({account}) => account.id === entry.accountId,
    )?.user;
    const childName = owner
      ? hasChildName && owner.displayName
      : entry.kind !== 'transfer' && entry.counterpartyName;
    return (
      <ListRow
        leading={<IconCircle {...getEntryStyle(entry)} />}
        title={getEntryTitle(entry)}
        subtitle={joinDetails(
          entry.status !== 'posted' &&
            entry.status !== 'unknown' &&
            entry.originalTransactionId === null &&
            t(`ledgerStatuses.${entry.status}`),
          childName,
          shouldNameActor(entry, user.id, owner?.id) && t('ledger.by', entry),
          entry.declineReason,
          entry.kind === 'reward' ? t('ledgerKinds.reward') : entry.note,
          hasDate
            ? getEntryDay(entry)
            : formatTime(getIndiaTime(entry.createdAt)),
        )}
        subtitleColor={entry.status === 'declined' ? 'negative' : 'secondary'}
        trailing={<EntryAmount entry={entry} />}
        onPress={() =>
          navigation.navigate('Transaction', {
            transactionId: entry.id,
            entryJson: ledgerEntrySchema.encode(entry),
            childUserId: owner?.id,
          })
        }
      />
    );
  },
);
