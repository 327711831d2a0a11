import type {ChildSummary} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {HintText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {RowCard} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {SummaryColumns} from '../../components/SummaryColumns';
import {MoneyActionButton} from '../../components/WriteButton';

export const ChildCard = ({child}: {child: ChildSummary}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {user, account, allowance, weekTotals} = child;
  const params = {childUserId: user.id};
  return (
    <RowCard>
      <ListRow
        leading={<Avatar user={user} />}
        title={user.displayName}
        subtitle={
          account.status === 'frozen'
            ? t('child.frozen')
            : t('child.viewDetails')
        }
        subtitleColor={account.status === 'frozen' ? 'warning' : 'link'}
        control={
          <MoneyActionButton
            isCompact
            icon="send"
            label={t('transfer.send')}
            accessibilityLabel={t('transfer.sendTo', {name: user.displayName})}
            onPress={() => navigation.navigate('SendMoney', params)}
          />
        }
        onPress={() => navigation.navigate('ChildDetail', params)}
      />
      <View className="border-y border-border py-3">
        <SummaryColumns
          columns={[
            {label: t('child.balance'), amountPaise: account.balancePaise},
            {label: t('child.weekSpent'), amountPaise: weekTotals.spentPaise},
          ]}
        />
      </View>
      <Pressable
        role="button"
        className="min-h-11 flex-row items-center gap-2 pt-1 active:opacity-60"
        onPress={() => navigation.navigate('AllowanceForm', params)}>
        <Icon name="calendar-check" size={18} />
        <HintText className="flex-1">
          {allowance?.nextRunOn
            ? t('allowance.next', allowance)
            : t(allowance ? 'allowance.paused' : 'allowance.setUp', {
                ...allowance,
              })}
        </HintText>
        <Icon name="chevron-right" />
      </Pressable>
    </RowCard>
  );
};
