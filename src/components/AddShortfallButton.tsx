import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getTopupPaise} from '../hooks/useWalletShortfall';
import type {ButtonProps} from './Button';
import {Notice} from './Notice';
import {MoneyActionButton} from './WriteButton';

/** Opens Add Money with what the wallet lacks. The screen beneath keeps its form. */
export const AddShortfallButton = ({
  shortfallPaise,
  ...buttonProps
}: {shortfallPaise: number} & Pick<
  ButtonProps,
  'isCompact' | 'className'
>): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <MoneyActionButton
      icon="wallet-plus"
      label={t('wallet.addAmount', {
        amountPaise: getTopupPaise(shortfallPaise),
      })}
      onPress={() => navigation.navigate('AddMoney', {shortfallPaise})}
      {...buttonProps}
    />
  );
};

/** Takes the place of a form's main button while the wallet cannot cover its amount. */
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
