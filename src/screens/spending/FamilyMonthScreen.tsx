import {
  formatSignedRupees,
  getMonth,
  sumBy,
  type FamilyMonth,
  type Totals,
  type User,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Avatar} from '../../components/Avatar';
import {RowCard, SectionCard} from '../../components/Card';
import {DetailRow, ListRow} from '../../components/ListRow';
import {PeriodPicker} from '../../components/PeriodPicker';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {TotalsColumns} from '../../components/SummaryColumns';
import {useQuery} from '../../hooks/useQuery';
import {getServerDate} from '../../services/api/serverTime';
import {spendingApi} from '../../services/api/spending';
import {useChildren} from '../../state/session';

const ChildMonthCard = ({
  user,
  totals,
}: {
  user: User;
  totals: Totals;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        leading={<Avatar user={user} />}
        title={user.displayName}
        subtitle={t('spending.open')}
        subtitleColor="link"
        onPress={() =>
          navigation.navigate('ChildSpending', {childUserId: user.id})
        }
      />
      <View className="border-t border-border py-3">
        <TotalsColumns totals={totals} />
      </View>
    </RowCard>
  );
};

const MonthCards = ({month}: {month: FamilyMonth}): ReactElement => {
  const {t} = useTranslation();
  const children = useChildren().flatMap(({user}) =>
    month.children
      .filter(row => row.childUserId === user.id)
      .map(row => ({...row, user})),
  );
  const otherFlows = (
    ['withdrawnPaise', 'metalPaise', 'formerChildrenPaise'] as const
  ).filter(name => month[name] !== 0);
  const changePaise =
    month.addedPaise -
    sumBy(children, child => child.receivedPaise) -
    sumBy(otherFlows, name => month[name]);
  return (
    <>
      <SectionCard title={t('statement.wallet')}>
        <View className="gap-3">
          <DetailRow
            label={t('ledgerKinds.topup')}
            value={formatSignedRupees(month.addedPaise)}
          />
          {children.map(({user, receivedPaise}) => (
            <DetailRow
              key={user.id}
              label={t(receivedPaise < 0 ? 'ledger.from' : 'ledger.to', {
                name: user.displayName,
              })}
              value={formatSignedRupees(-receivedPaise)}
            />
          ))}
          {otherFlows.map(name => (
            <DetailRow
              key={name}
              label={t(`familyMonth.${name}`)}
              value={formatSignedRupees(-month[name])}
            />
          ))}
          <View className="border-t border-border pt-3">
            <DetailRow
              label={t('familyMonth.change')}
              value={formatSignedRupees(changePaise)}
              isBold
            />
          </View>
        </View>
      </SectionCard>
      {children.map(child => (
        <ChildMonthCard key={child.user.id} {...child} />
      ))}
    </>
  );
};

const FamilyMonthScreen = (): ReactElement => {
  const [date, setDate] = useState(getServerDate);
  const result = useQuery(spendingApi.getFamilyMonth(getMonth(date)));
  return (
    <Screen result={result}>
      <RowCard>
        <PeriodPicker unit="month" date={date} onChange={setDate} />
      </RowCard>
      {result.data ? (
        <MonthCards month={result.data} />
      ) : (
        <QueryPlaceholder result={result} />
      )}
    </Screen>
  );
};

export default FamilyMonthScreen;
