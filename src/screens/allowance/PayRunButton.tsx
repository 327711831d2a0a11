import type {AllowanceRun} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {WriteButton, WriteNotice} from '../../components/WriteButton';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {allowanceApi} from '../../services/api/allowances';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';

/** Pays a skipped allowance run, or first offers to add what the wallet lacks. */
export const PayRunButton = ({run}: {run: AllowanceRun}): ReactElement => {
  const {t} = useTranslation();
  const write = useMoneyWrite('allowance_run', run.id);
  const shortfallPaise = useWalletShortfall(run.amountPaise, write);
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
          isDisabled={shortfallPaise > 0}
          label={t('allowance.payNow')}
          onPress={() =>
            write.sendWrite(allowanceApi.payRun(run.id), run.amountPaise)
          }
        />
      </View>
    </View>
  );
};
