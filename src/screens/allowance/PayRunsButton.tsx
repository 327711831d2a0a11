import {sumBy, type AllowanceRun} from '@potli/common';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {WriteButton} from '../../components/WriteButton';
import {useErrorToast} from '../../hooks/useErrorToast';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {allowanceApi} from '../../services/api/allowances';
import {useChildren} from '../../state/session';
import {useSetToast} from '../../state/toast';
import {AddShortfallButton} from '../wallet/AddShortfallButton';
import {useWalletShortfall} from '../wallet/useWalletShortfall';

/** Pays skipped runs together. While the wallet is short, it offers the top-up instead. */
export const PayRunsButton = ({
  runs,
  isCompact = true,
}: {
  runs: AllowanceRun[];
  isCompact?: boolean;
}): ReactElement => {
  const {t} = useTranslation();
  const onlyRun = runs.length === 1 ? runs[0] : undefined;
  const write = useMoneyWrite(
    'allowance_run',
    onlyRun?.id,
    onlyRun?.childUserId,
  );
  const amountPaise = sumBy(runs, run => run.amountPaise);
  const shortfallPaise = useWalletShortfall(amountPaise, write);
  const paidChildren = useChildren().filter(({user}) =>
    runs.some(run => run.childUserId === user.id),
  );
  const name = paidChildren.map(({user}) => user.displayName).join(', ');
  const setToast = useSetToast();
  const runIds = runs.map(run => run.id).reverse();
  useErrorToast(write.error);

  return shortfallPaise > 0 ? (
    <AddShortfallButton isCompact={isCompact} shortfallPaise={shortfallPaise} />
  ) : (
    <WriteButton
      write={write}
      isCompact={isCompact}
      label={
        onlyRun ? t('allowance.payNow') : t('allowance.payAll', {amountPaise})
      }
      onPress={() =>
        write.sendWrite(allowanceApi.payRuns(runIds), amountPaise, () =>
          setToast({
            id: runIds.join(),
            title: t('allowance.paidTo', {amountPaise, name}),
          }),
        )
      }
    />
  );
};
