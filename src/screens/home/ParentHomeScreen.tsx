import type {Invite} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BalanceCard} from '../../components/BalanceCard';
import {Button} from '../../components/Button';
import {Card, RowCard, SectionCard} from '../../components/Card';
import {EmptyState} from '../../components/EmptyState';
import {IconCircle} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {MoneyActionButton} from '../../components/WriteButton';
import {useQuery} from '../../hooks/useQuery';
import {familyApi} from '../../services/api/families';
import {getServerTime} from '../../services/api/serverTime';
import {useAccount, useParentOverview} from '../../state/session';
import {WalletNotice} from '../allowance/WalletNotice';
import {OverrideRequests} from '../approvals/OverrideRequests';
import {SignedOutNotice} from '../family/SignedOutNotice';
import {AlertPrompt} from '../notifications/AlertPrompt';
import {AutoChargeNotice} from '../wallet/AutoTopupStatus';
import {ChildCard} from './ChildCard';

const InviteRow = ({invite}: {invite: Invite}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isExpired = invite.expiresAt <= getServerTime();
  return (
    <ListRow
      leading={<IconCircle icon="email-fast" />}
      title={invite.childName}
      subtitle={isExpired ? t('invite.expired') : t('invite.waiting')}
      subtitleColor={isExpired ? 'warning' : 'secondary'}
      onPress={() => navigation.navigate('Invite', {inviteId: invite.id})}
    />
  );
};

const ParentHomeScreen = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const result = useQuery(familyApi.getMe());
  const {balancePaise} = useAccount();
  const {children, invites, approvalCount, pendingTopupPaise} =
    useParentOverview();
  // `OverrideRequests` shows the rest.
  const otherApprovalCount =
    approvalCount -
    children
      .flatMap(child => child.limitOverrides)
      .filter(({status}) => status === 'open').length;
  const isNewFamily = children.length === 0 && invites.length === 0;
  const addChildButton = (
    <Button
      variant={isNewFamily ? 'primary' : 'secondary'}
      icon="account-plus"
      label={t('titles.AddChild')}
      onPress={() => navigation.navigate('AddChild')}
    />
  );
  return (
    <Screen result={result}>
      <BalanceCard
        label={t('wallet.balance')}
        balancePaise={balancePaise}
        caption={
          pendingTopupPaise > 0
            ? t('wallet.pendingTopup', {pendingTopupPaise})
            : undefined
        }>
        <View className="flex-row flex-wrap gap-2">
          <MoneyActionButton
            variant="inverse"
            className="grow"
            icon="plus"
            label={t('titles.AddMoney')}
            onPress={() => navigation.navigate('AddMoney')}
          />
          <Button
            variant="outline"
            isCompact
            className="grow"
            icon="chart-bar"
            label={t('familyMonth.open')}
            onPress={() => navigation.navigate('FamilyMonth')}
          />
        </View>
      </BalanceCard>
      <OverrideRequests />
      <WalletNotice />
      <AutoChargeNotice />
      {children.map(({user}) => (
        <SignedOutNotice key={user.id} user={user} />
      ))}
      {otherApprovalCount > 0 && (
        <RowCard>
          <ListRow
            leading={<IconCircle icon="check-decagram" color="warning" />}
            title={t(
              otherApprovalCount < approvalCount
                ? 'approvals.moreWaiting'
                : 'approvals.waiting',
              {count: otherApprovalCount},
            )}
            onPress={() =>
              navigation.navigate('ParentTabs', {screen: 'Approvals'})
            }
          />
        </RowCard>
      )}
      {children.map(child => (
        <ChildCard key={child.user.id} child={child} />
      ))}
      {invites.length > 0 && (
        <SectionCard title={t('invite.list')}>
          {invites.map(invite => (
            <InviteRow key={invite.id} invite={invite} />
          ))}
        </SectionCard>
      )}
      {isNewFamily ? (
        <Card>
          <EmptyState
            isIllustrated
            icon="account-child"
            title={t('family.firstChild')}
            message={t('family.firstChildMessage')}>
            {addChildButton}
          </EmptyState>
        </Card>
      ) : (
        addChildButton
      )}
      <AlertPrompt />
    </Screen>
  );
};

export default ParentHomeScreen;
