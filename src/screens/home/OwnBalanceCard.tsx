import type {SavingsJar} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Avatar} from '../../components/Avatar';
import {BalanceCard} from '../../components/BalanceCard';
import type {ButtonProps} from '../../components/Button';
import {Icon} from '../../components/Icon';
import {useDisclosure} from '../../hooks/useDisclosure';
import {describeSpendable} from '../../presentation/cardText';
import {useIsOffline} from '../../state/connection';
import {useOwnOverview} from '../../state/session';
import type {IconName} from '../../theme/theme';
import {AppearanceSheet} from '../settings/AppearanceSheet';

const QuickAction = ({
  icon,
  label,
  accessibilityLabel = label,
  isDisabled = false,
  onPress,
}: ButtonProps & {icon: IconName}): ReactElement => (
  <Pressable
    role="button"
    aria-label={accessibilityLabel}
    disabled={isDisabled}
    className={`min-h-14 flex-1 items-center justify-center rounded-card bg-inverse px-1 py-1.5 active:opacity-70 ${isDisabled ? 'opacity-50' : ''}`}
    onPress={() => onPress()}>
    <Icon name={icon} color="primary-dark" size={22} />
    <AppText
      variant="subtitle"
      color="primary-dark"
      isBold
      className="text-center">
      {label}
    </AppText>
  </Pressable>
);

export const OwnBalanceCard = ({
  primaryJar,
}: {
  primaryJar: SavingsJar;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const overview = useOwnOverview();
  const isOffline = useIsOffline();
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  const {user, account} = overview;
  const avatarButton = (
    <Pressable
      role="button"
      aria-label={t('appearance.title')}
      className="rounded-full border-2 border-inverse active:opacity-70"
      onPress={openSheet}>
      <Avatar user={user} size={48} />
      {user.color === null && (
        <View className="absolute -bottom-1 -right-1 rounded-full bg-accent p-1">
          <Icon name="pencil" color="accent-foreground" size={12} />
        </View>
      )}
    </Pressable>
  );
  return (
    <BalanceCard
      label={t('child.ownBalance')}
      balancePaise={account.balancePaise}
      caption={describeSpendable(overview, 'child')}
      color={user.color}
      image={avatarButton}>
      <View className="flex-row gap-2">
        <QuickAction
          icon="piggy-bank"
          label={t('quickActions.save')}
          accessibilityLabel={t('quickActions.saveNamed')}
          isDisabled={isOffline}
          onPress={() =>
            navigation.navigate('JarMove', {
              childUserId: user.id,
              jarId: primaryJar.id,
              direction: 'deposit',
            })
          }
        />
        <QuickAction
          icon="cash"
          label={t('quickActions.cash')}
          onPress={() => navigation.navigate('CashForm')}
        />
        <QuickAction
          icon="hand-coin"
          label={t('quickActions.ask')}
          accessibilityLabel={t('request.ask')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('MoneyRequestForm')}
        />
      </View>
      {isOpen && <AppearanceSheet onClose={closeSheet} />}
    </BalanceCard>
  );
};
