import {metalRequestReceiptSchema, transferSchema} from '@potli/common';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultView} from '../../components/ResultView';
import {getErrorMessage} from '../../presentation/errorMessages';
import type {ScreenProps} from '../../routes/types';
import type {WriteOutcome} from '../../services/api/moneyWrites';
import type {PendingWrite} from '../../services/storedFormats';
import {
  usePendingWriteControls,
  useTrackedWrites,
} from '../../state/pendingWrites';
import {TransferReceipt} from './TransferReceipt';

const OutcomeView = ({
  write: {kind, amountPaise},
  outcome,
}: {
  write: PendingWrite;
  outcome: WriteOutcome;
}): ReactElement => {
  const {t} = useTranslation();
  const action = t(`moneyActions.${kind}`, {amountPaise});
  if (!outcome.isSuccess) {
    return (
      <ResultView
        isSuccess={false}
        title={t('pending.failed', {action})}
        message={getErrorMessage(outcome.error)}
      />
    );
  }
  const transfer = transferSchema.safeParse(outcome.json).data;
  if (transfer && kind !== 'unknown') {
    return (
      <TransferReceipt
        transfer={transfer}
        isReturn={kind === 'return_transfer'}
      />
    );
  }
  const isRequest = metalRequestReceiptSchema.safeParse(outcome.json).success;
  return (
    <ResultView
      title={
        isRequest ? t('metal.requested') : t('pending.succeeded', {action})
      }
    />
  );
};

/** The outcome of a money write that arrived after a restart, or after its screen had closed. */
const WriteOutcomeScreen = ({
  navigation,
  route,
}: ScreenProps<'WriteOutcome'>): ReactElement | null => {
  const write = useTrackedWrites().find(
    ({key}) => key === route.params.writeKey,
  );
  const {removeWrite} = usePendingWriteControls();
  // The record stays on disk until the user leaves this screen, and so has seen it.
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => write && void removeWrite(write),
      ),
    [navigation, removeWrite, write],
  );
  return write?.outcome ? (
    <OutcomeView write={write} outcome={write.outcome} />
  ) : null;
};

export default WriteOutcomeScreen;
