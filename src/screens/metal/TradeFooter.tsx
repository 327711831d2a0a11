import {needsTradeApproval, type TradeSide} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ShortfallFooter} from '../../components/AddShortfallButton';
import {SubmitButton} from '../../components/WriteButton';
import {useWalletShortfall} from '../../hooks/useWalletShortfall';
import type {WriteStatus} from '../../hooks/useWrite';
import {getServerDate} from '../../services/api/serverTime';
import {useUser} from '../../state/session';

interface Props {
  write: WriteStatus;
  side: TradeSide;
  /** What the wallet pays for the order. It is 0 if the wallet does not pay. */
  walletChargePaise: number;
  onSubmit(): void;
}

export const TradeFooter = ({
  write,
  side,
  walletChargePaise,
  onSubmit,
}: Props): ReactElement => {
  const {t} = useTranslation();
  const {role, dob} = useUser();
  const shortfallPaise = useWalletShortfall(walletChargePaise, write);
  if (shortfallPaise > 0) {
    return <ShortfallFooter shortfallPaise={shortfallPaise} />;
  }
  const needsApproval =
    role === 'child' && needsTradeApproval(dob, getServerDate());
  return (
    <SubmitButton
      write={write}
      label={needsApproval ? t('metal.ask') : t(`tradeSides.${side}.confirm`)}
      onPress={onSubmit}
    />
  );
};
