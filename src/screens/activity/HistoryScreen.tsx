import type {LedgerKind} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChoiceControls';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {getEntryDay} from '../../presentation/formatters';
import {ledgerApi} from '../../services/api/ledger';
import {useChildren} from '../../state/session';
import {TransactionRow} from './TransactionRow';

const WALLET_KINDS: LedgerKind[] = [
  'topup',
  'transfer',
  'allowance',
  'reward',
  'metal_buy',
  'metal_sell',
];
const CHILD_KINDS: LedgerKind[] = [
  'card_spend',
  'transfer',
  'allowance',
  'reward',
  'jar_move',
  'card_refund',
  'metal_buy',
  'metal_sell',
];

/** The history of the parent's wallet, or of one child's account. */
const HistoryList = (): ReactElement => {
  const {t} = useTranslation();
  const userId = useSubjectUserId();
  const children = useChildren();
  useChildTitle('history');
  const [kind, setKind] = useState<LedgerKind>();
  const [selectedChildId, setChildUserId] = useState<string>();
  const childUserId = children.find(({user}) => user.id === selectedChildId)
    ?.user.id;
  const result = usePagedQuery(
    ledgerApi.listEntries({userId, kind, childUserId}),
  );

  const isWallet = !children.some(child => child.user.id === userId);
  const kindChoices = (isWallet ? WALLET_KINDS : CHILD_KINDS).map(value => ({
    value,
    label: t(`ledgerKinds.${value}`),
  }));
  const childChoices = children.map(({user}) => ({
    value: user.id,
    label: user.displayName,
  }));
  const filters = (
    <>
      {isWallet && children.length > 0 && (
        <ChipGroup
          isScrollable
          label={t('ledger.childFilter')}
          choices={[
            {value: undefined, label: t('ledger.everyone')},
            ...childChoices,
          ]}
          value={childUserId}
          onChange={setChildUserId}
        />
      )}
      <ChipGroup
        isScrollable
        label={t('ledger.kindFilter')}
        choices={[
          {value: undefined, label: t('ledger.allKinds')},
          ...kindChoices,
        ]}
        value={kind}
        onChange={setKind}
      />
    </>
  );
  return (
    <PagedList
      result={result}
      header={filters}
      getGroupTitle={getEntryDay}
      renderRow={entry => <TransactionRow entry={entry} userId={userId} />}
      emptyState={
        <EmptyState
          icon="format-list-bulleted"
          title={t('ledger.empty')}
          message={
            kind || childUserId
              ? t('ledger.emptyFiltered')
              : t('ledger.emptyMessage')
          }
        />
      }
    />
  );
};

const HistoryScreen = ({
  route,
}: {
  route: {params?: {resetKey?: string; childUserId?: string}};
}): ReactElement => <HistoryList key={route.params?.resetKey} />;

export default HistoryScreen;
