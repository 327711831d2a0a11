import {
  formatRupees,
  getIndiaDate,
  getIndiaTime,
  type LedgerEntry,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {MoneyActionButton} from '../../components/WriteButton';
import {useServices} from '../../context/ServicesContext';
import {i18n} from '../../i18n/i18n';
import {
  formatDate,
  joinDetails,
  joinLines,
} from '../../presentation/formatters';
import {getEntryTitle} from '../../presentation/ledgerEntries';
import {useMe} from '../../state/session';

const REFERENCE_LENGTH = 8;

function listDetails(entry: LedgerEntry): {label: string; value: string}[] {
  const isActorSender =
    entry.amountPaise > 0 &&
    entry.counterpartyName !== null &&
    entry.actorUserId === entry.counterpartyId;
  const rows: [label: string, value: string | null][] = [
    [i18n.t('ledger.status'), i18n.t(`ledgerStatuses.${entry.status}`)],
    [i18n.t('ledger.kindFilter'), i18n.t(`ledgerKinds.${entry.kind}`)],
    [
      i18n.t(entry.amountPaise > 0 ? 'ledger.sender' : 'ledger.recipient'),
      entry.counterpartyName,
    ],
    [
      i18n.t('ledger.actor'),
      isActorSender
        ? null
        : entry.actorUserId &&
          (entry.actorName ?? i18n.t('ledger.formerMember')),
    ],
    [
      i18n.t('ledger.channel'),
      entry.channel && i18n.t(`channels.${entry.channel}`),
    ],
    [i18n.t('ledger.note'), entry.note],
    [
      i18n.t('ledger.time'),
      i18n.t('dates.instant', {
        day: formatDate(getIndiaDate(entry.createdAt), 'D MMM YYYY'),
        time: getIndiaTime(entry.createdAt),
      }),
    ],
    [
      i18n.t('ledger.reference'),
      entry.id.slice(0, REFERENCE_LENGTH).toUpperCase(),
    ],
  ];
  return rows.flatMap(([label, value]) => (value ? {label, value} : []));
}

/** The shared receipt omits the balance. */
export const EntryDetails = ({entry}: {entry: LedgerEntry}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {shareText, reportError} = useServices();
  const {parentOverview, account} = useMe();
  const details = listDetails(entry);
  const amountPaise = Math.abs(entry.amountPaise);
  const isToChild =
    entry.accountId === account?.id
      ? entry.amountPaise < 0
      : entry.amountPaise > 0;
  const recipient =
    entry.kind === 'transfer' &&
    isToChild &&
    parentOverview?.children.find(({user}) => user.id === entry.childUserId);
  const receiptText = joinLines(
    joinDetails(
      t('welcome.name'),
      formatRupees(amountPaise),
      getEntryTitle(entry),
    ),
    ...details.map(({label, value}) => `${label}: ${value}`),
  );
  return (
    <Card>
      {details.map(detail => (
        <DetailRow key={detail.label} {...detail} />
      ))}
      {entry.balanceAfterPaise !== null && (
        <DetailRow
          label={t('ledger.balanceAfter')}
          value={formatRupees(entry.balanceAfterPaise)}
        />
      )}
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          isCompact
          className="flex-1"
          icon="share-variant"
          label={t('ledger.share')}
          onPress={() => shareText(receiptText).catch(reportError)}
        />
        {recipient && (
          <MoneyActionButton
            isCompact
            className="flex-1"
            icon="send"
            label={t('ledger.sendAgain')}
            onPress={() =>
              navigation.navigate('SendMoney', {
                childUserId: recipient.user.id,
                amountPaise,
                note: entry.note ?? undefined,
              })
            }
          />
        )}
      </View>
    </Card>
  );
};
