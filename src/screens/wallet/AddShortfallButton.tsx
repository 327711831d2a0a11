import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ButtonProps} from '../../components/Button';
import {Notice} from '../../components/Notice';
import {MoneyActionButton} from '../../components/WriteButton';
import type {RootStackParamList} from '../../routes/types';
import {getTopupPaise} from './useWalletShortfall';

/** Opens Add Money with `shortfallPaise` filled in. The previous screen stays mounted, with its form. */
export const AddShortfallButton = ({
  shortfallPaise,
  isForSkippedRuns,
  ...buttonProps
}: NonNullable<RootStackParamList['AddMoney']> &
  Pick<ButtonProps, 'isCompact' | 'className'>): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <MoneyActionButton
      icon="wallet-plus"
      label={t('wallet.addAmount', {
        amountPaise: getTopupPaise(shortfallPaise),
      })}
      onPress={() =>
        navigation.navigate('AddMoney', {shortfallPaise, isForSkippedRuns})
      }
      {...buttonProps}
    />
  );
};

/** Replaces a form's main button while the wallet cannot cover its amount. */
export const ShortfallFooter = ({
  shortfallPaise,
}: {
  shortfallPaise: number;
}): ReactElement => {
  const {t} = useTranslation();
  return (
    <>
      <Notice tone="warning" message={t('wallet.short', {shortfallPaise})} />
      <AddShortfallButton shortfallPaise={shortfallPaise} />
    </>
  );
};
