import {
  categorySchema,
  formatRupees,
  isVoidStatus,
  ledgerEntrySchema,
  type Category,
  type DeclineCode,
  type LedgerEntry,
} from '@potli/common';
import {CommonActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChoiceControls';
import {IconCircle} from '../../components/Icon';
import {DetailRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {FieldGroup} from '../../components/TextField';
import {MoneyActionButton, WriteNotice} from '../../components/WriteButton';
import {useChoiceWrite} from '../../hooks/useChoiceWrite';
import {useQuery} from '../../hooks/useQuery';
import {formatInstant} from '../../presentation/formatters';
import {getEntryStyle, getEntryTitle} from '../../presentation/ledgerEntries';
import {getDeclineDestination} from '../../routes/destinations';
import type {ScreenProps} from '../../routes/types';
import {ledgerApi} from '../../services/api/ledger';
import {useChild, useUser} from '../../state/session';
import {EntryAmount} from './TransactionRow';

/** Tells the child what to do next, and takes the parent to the fix. */
const DeclineAdvice = ({
  declineCode,
  childUserId,
}: {
  declineCode: DeclineCode | 'unknown';
  childUserId: string;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {role} = useUser();
  const {limits} = useChild(childUserId);
  if (role === 'parent') {
    const {name, params} = getDeclineDestination(declineCode, childUserId);
    return (
      <Button
        label={t(`declineFixes.${declineCode}`)}
        onPress={() =>
          navigation.dispatch(CommonActions.navigate(name, params))
        }
      />
    );
  }
  return (
    <Notice message={t(`declineAdvice.${declineCode}`, limits)}>
      {declineCode === 'insufficient_balance' && (
        <MoneyActionButton
          isCompact
          label={t('request.ask')}
          onPress={() => navigation.navigate('MoneyRequestForm')}
        />
      )}
    </Notice>
  );
};

const CategoryPicker = ({
  entry,
  refetch,
}: {
  entry: LedgerEntry;
  refetch(): Promise<void>;
}): ReactElement => {
  const {t} = useTranslation();
  const write = useChoiceWrite<Category>(
    entry.category ?? undefined,
    category => ledgerApi.setCategory(entry.id, category),
    refetch,
  );
  return (
    <Card>
      <FieldGroup label={t('ledger.category')}>
        <ChipGroup
          label={t('ledger.category')}
          choices={categorySchema.options.map(value => ({
            value,
            label: t(`categories.${value}`),
          }))}
          value={write.value}
          onChange={write.selectValue}
        />
      </FieldGroup>
      <WriteNotice write={write} />
    </Card>
  );
};

const EntryDetails = ({entry}: {entry: LedgerEntry}): ReactElement => {
  const {t} = useTranslation();
  const rows: [label: string, value: string | null][] = [
    [t('ledger.status'), t(`ledgerStatuses.${entry.status}`)],
    [t('ledger.kindFilter'), t(`ledgerKinds.${entry.kind}`)],
    [
      entry.amountPaise > 0 ? t('ledger.sender') : t('ledger.recipient'),
      entry.counterpartyName,
    ],
    [
      t('ledger.actor'),
      entry.actorUserId && (entry.actorName ?? t('ledger.formerMember')),
    ],
    [t('ledger.channel'), entry.channel && t(`channels.${entry.channel}`)],
    [t('ledger.note'), entry.note],
    [t('ledger.time'), formatInstant(entry.createdAt)],
    [
      t('ledger.balanceAfter'),
      entry.balanceAfterPaise === null
        ? null
        : formatRupees(entry.balanceAfterPaise),
    ],
  ];
  return (
    <Card>
      {rows.map(([label, value]) =>
        value ? <DetailRow key={label} label={label} value={value} /> : null,
      )}
    </Card>
  );
};

const TransactionScreen = ({
  route,
}: ScreenProps<'Transaction'>): ReactElement => {
  const {transactionId, childUserId} = route.params;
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
        </View>
      </Card>
      {entry.declineCode && childUserId ? (
        <DeclineAdvice
          declineCode={entry.declineCode}
          childUserId={childUserId}
        />
      ) : null}
      <EntryDetails entry={entry} />
      {entry.kind === 'card_spend' && !isVoidStatus(entry.status) && (
        <CategoryPicker entry={entry} refetch={result.refetch} />
      )}
    </Screen>
  );
};

export default TransactionScreen;
