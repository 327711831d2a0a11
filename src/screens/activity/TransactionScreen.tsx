import {
  type Category,
  getPaymentId,
  getTotalGroup,
  type LedgerEntry,
  ledgerEntrySchema,
} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText, HintText} from '../../components/AppText';
import {Card, SectionCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {WriteNotice} from '../../components/WriteButton';
import {useChoiceWrite} from '../../hooks/useChoiceWrite';
import {useQuery} from '../../hooks/useQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {describeDeclineCause} from '../../presentation/cardText';
import {joinLines} from '../../presentation/formatters';
import {getEntryStyle, getEntryTitle} from '../../presentation/ledgerEntries';
import type {ScreenProps} from '../../routes/types';
import {ledgerApi} from '../../services/api/ledger';
import {DeclineAdvice} from '../overrides/DeclineAdvice';
import {CategoryChips} from './CategoryChips';
import {EntryDetails} from './EntryDetails';
import {EntryAmount, TransactionRow} from './TransactionRow';

const CategoryPicker = ({
  entry,
  refetchData,
}: {
  entry: LedgerEntry;
  refetchData(): Promise<void>;
}): ReactElement => {
  const write = useChoiceWrite<Category>(
    entry.category ?? undefined,
    category => ledgerApi.setCategory(getPaymentId(entry), category),
    refetchData,
  );
  return (
    <Card>
      <CategoryChips value={write.value} onChange={write.selectValue} />
      <WriteNotice write={write} />
    </Card>
  );
};

/** The other rows of the same payment: its hold, adjustments and refunds. */
const RelatedEntries = ({
  entry,
  userId,
}: {
  entry: LedgerEntry;
  userId: string;
}): ReactElement | null => {
  const {t} = useTranslation();
  const {data} = useQuery(
    ledgerApi.listEntries({userId, paymentId: getPaymentId(entry)}),
  );
  const entries = data?.items.filter(({id}) => id !== entry.id) ?? [];
  return entries.length === 0 ? null : (
    <SectionCard title={t('ledger.related')}>
      {entries.map(other => (
        <TransactionRow key={other.id} entry={other} hasDate />
      ))}
    </SectionCard>
  );
};

const TransactionScreen = ({
  route,
}: ScreenProps<'Transaction'>): ReactElement => {
  const {transactionId, childUserId} = route.params;
  const {t} = useTranslation();
  const userId = useSubjectUserId();
  useChildTitle('transaction');
  const result = useQuery(ledgerApi.getEntry(transactionId, childUserId));
  // The row that was pressed supplies the entry, so the screen opens at once and offline.
  const entry =
    result.data ?? ledgerEntrySchema.safeParse(route.params.entryJson).data;
  if (!entry) {
    return <PlaceholderScreen result={result} />;
  }
  return (
    <Screen result={result}>
      <Card className="items-center">
        <IconCircle {...getEntryStyle(entry)} size={56} />
        <View className="items-center">
          <EntryAmount entry={entry} variant="balance" />
          <AppText className="text-center">{getEntryTitle(entry)}</AppText>
          {entry.declineReason ? (
            <AppText color="negative" isBold className="text-center">
              {entry.declineReason}
            </AppText>
          ) : null}
          {entry.status === 'declined' && (
            <HintText className="pt-1 text-center">
              {joinLines(describeDeclineCause(entry), t('ledger.notCharged'))}
            </HintText>
          )}
        </View>
      </Card>
      {entry.declineCode && childUserId ? (
        <DeclineAdvice entry={entry} childUserId={childUserId} />
      ) : null}
      <EntryDetails entry={entry} />
      {entry.kind === 'card_spend' && entry.status === 'pending' && (
        <Notice message={t('ledger.pendingExplained')} />
      )}
      {(entry.kind === 'card_spend' ||
        entry.kind === 'card_refund' ||
        entry.kind === 'metal_buy') && (
        <RelatedEntries entry={entry} userId={userId} />
      )}
      {entry.kind === 'card_spend' &&
        getTotalGroup(entry) === 'spent' &&
        (entry.status === 'pending' || entry.status === 'posted') && (
          <CategoryPicker entry={entry} refetchData={result.refetchData} />
        )}
    </Screen>
  );
};

export default TransactionScreen;
