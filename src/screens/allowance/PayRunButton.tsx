import type {AllowanceRun} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {allowanceApi} from '../../services/api/allowances';
import {useChild} from '../../state/session';
import {useSetToast} from '../../state/toast';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';

/** Pays a skipped allowance run. If the wallet is short, it also offers the top-up. */
export const PayRunButton = ({run}: {run: AllowanceRun}): ReactElement => {
  const {t} = useTranslation();
  const write = useMoneyWrite('allowance_run', run.id, run.childUserId);
  const shortfallPaise = useWalletShortfall(run.amountPaise, write);
  const name = useChild(run.childUserId).user.displayName;
  const setToast = useSetToast();

  const payRun = (): Promise<void> =>
    write.sendWrite(allowanceApi.payRun(run.id), run.amountPaise, () =>
      setToast({id: run.id, title: t('allowance.paidTo', {...run, name})}),
    );

  return (
    <View className="grow gap-2">
      <WriteNotice write={write} />
      <View className="flex-row flex-wrap justify-end gap-2">
        {shortfallPaise > 0 && (
          <AddShortfallButton isCompact shortfallPaise={shortfallPaise} />
        )}
        <WriteButton
          write={write}
          isCompact
          isDisabled={shortfallPaise > 0 || write.hasSucceeded}
          label={t('allowance.payNow')}
          onPress={payRun}
        />
      </View>
    </View>
  );
};
