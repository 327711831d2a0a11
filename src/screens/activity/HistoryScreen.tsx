import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipGroup} from '../../components/ChoiceControls';
import {PagedList} from '../../components/PagedList';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {useChildTitle} from '../../hooks/useScreenTitle';
import {useSubjectUserId} from '../../hooks/useSubjectUserId';
import {getEntryDay} from '../../presentation/formatters';
import {ledgerApi, type ActivityFilter} from '../../services/api/ledger';
import {useChildren} from '../../state/session';
import {ActivityItemRow} from './ActivityItemRow';
import {EmptyHistory} from './EmptyHistory';
import {useHistorySearch} from './useHistorySearch';

const SHARED_KINDS = [
  'card_spend',
  'cash',
  'transfer',
  'allowance',
  'reward',
  'card_refund',
  'metal_buy',
  'metal_sell',
] as const;
const FAMILY_KINDS = ['topup', ...SHARED_KINDS, 'wallet_withdrawal'] as const;
const CHILD_KINDS = [...SHARED_KINDS, 'jar_move'] as const;

/** The history of the whole family, or of one child. */
const HistoryList = (): ReactElement => {
  const {t} = useTranslation();
  const userId = useSubjectUserId();
  const children = useChildren();
  useChildTitle('history');
  const [kind, setKind] = useState<ActivityFilter['kind']>();
  const [selectedChildId, setChildUserId] = useState<string>();
  const childUserId = children.find(({user}) => user.id === selectedChildId)
    ?.user.id;
  const {filter, isFiltered, controls} = useHistorySearch(
    childUserId ?? userId,
  );
  const result = usePagedQuery(
    ledgerApi.listActivity({userId, kind, childUserId, ...filter}),
  );

  const isFamily = !children.some(child => child.user.id === userId);
  const kindChoices = (isFamily ? FAMILY_KINDS : CHILD_KINDS).map(value => ({
    value,
    label: t(`ledgerKinds.${value}`),
  }));
  const childChoices = children.map(({user}) => ({
    value: user.id,
    label: user.displayName,
  }));
  const filters = (
    <>
      {controls}
      {isFamily && children.length > 0 && (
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
      renderRow={item => (
        <ActivityItemRow item={item} hasChildName={isFamily} />
      )}
      emptyState={
        <EmptyHistory isFiltered={isFiltered || Boolean(kind ?? childUserId)} />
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
