import {
  type ActivityItem,
  type CashEntry,
  formatSignedRupees,
  newCashEntrySchema,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AppText} from '../../components/AppText';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {CATEGORY_STYLES} from '../../presentation/categories';
import {joinDetails} from '../../presentation/formatters';
import {useOptionalChild, useUser} from '../../state/session';
import {TransactionRow} from './TransactionRow';

interface Props<Item> {
  item: Item;
  hasChildName?: boolean;
}

/** Only the child can open a cash entry, to edit it. */
const CashRow = ({item, hasChildName}: Props<CashEntry>): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const child = useOptionalChild(item.childUserId);
  const isOwn = useUser().id === item.childUserId;
  const {category, note, direction} = item;
  const label = category ? t(`categories.${category}`) : t('cash.received');
  return (
    <ListRow
      leading={
        <IconCircle
          {...(category
            ? CATEGORY_STYLES[category]
            : {icon: 'cash-plus', color: 'positive'})}
        />
      }
      title={note ?? label}
      subtitle={joinDetails(
        hasChildName && child?.user.displayName,
        t('ledgerKinds.cash'),
        note && category && label,
      )}
      trailing={
        <AppText color={direction === 'in' ? 'positive' : 'negative'} isBold>
          {formatSignedRupees(
            direction === 'in' ? item.amountPaise : -item.amountPaise,
          )}
        </AppText>
      }
      onPress={
        isOwn
          ? () =>
              navigation.navigate('CashForm', {
                entryId: item.id,
                entry: newCashEntrySchema.parse(item),
              })
          : undefined
      }
    />
  );
};

export const ActivityItemRow = ({
  item,
  hasChildName,
}: Props<ActivityItem>): ReactElement =>
  item.kind === 'cash' ? (
    <CashRow item={item} hasChildName={hasChildName} />
  ) : (
    <TransactionRow entry={item} hasChildName={hasChildName} />
  );
