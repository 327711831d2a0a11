import {metalRequestReceiptSchema, transferSchema} from '@potli/common';
import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ResultView} from '../../components/ResultView';
import {useSession} from '../../context/SessionContext';
import {useWriteDescriber} from '../../hooks/useWriteDescriber';
import {getErrorMessage} from '../../presentation/errorMessages';
import type {ScreenProps} from '../../routes/types';
import type {WriteOutcome} from '../../services/api/moneyWrites';
import type {PendingWrite} from '../../services/storedFormats';
import {useTrackedWrites} from '../../state/pendingWrites';
import {TransferReceipt} from './TransferReceipt';

const OutcomeView = ({
  write,
  outcome,
}: {
  write: PendingWrite;
  outcome: WriteOutcome;
}): ReactElement => {
  const {t} = useTranslation();
  const describeWrite = useWriteDescriber();
  const {kind} = write;
  if (!outcome.isSuccess) {
    return (
      <ResultView
        isSuccess={false}
        title={describeWrite(write, 'failed')}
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
        isRequest ? t('metal.requested') : describeWrite(write, 'succeeded')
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
  const {moneyWrites} = useSession();
  // The record stays on disk until the user leaves this screen, and so has seen it.
  useEffect(
    () =>
      navigation.addListener(
        'beforeRemove',
        () => write && moneyWrites.removeWrite(write),
      ),
    [moneyWrites, navigation, write],
  );
  return write?.outcome ? (
    <OutcomeView write={write} outcome={write.outcome} />
  ) : null;
};

export default WriteOutcomeScreen;
