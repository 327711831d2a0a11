import {findNextPayday} from '@potli/common';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AmountCard} from '../../components/AmountCard';
import {IconCircle} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {QueryPlaceholder} from '../../components/QueryPlaceholder';
import {ResultView} from '../../components/ResultView';
import {Screen} from '../../components/Screen';
import {Sheet} from '../../components/Sheet';
import {SubmitButton} from '../../components/WriteButton';
import {amountFormSchema, getTypedPaise} from '../../forms/amountText';
import {isInProgress, type WriteStatus} from '../../hooks/useAsyncAction';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useUncachedQuery} from '../../hooks/useUncachedQuery';
import {useZodForm} from '../../hooks/useZodForm';
import {describeAvailableLimit} from '../../presentation/descriptions';
import {walletApi} from '../../services/api/wallet';
import {useAccount, useParentOverview} from '../../state/session';
import {WithdrawalPartRow} from './WithdrawalPartRow';

const WithdrawalSheet = ({
  amountPaise,
  write,
  onConfirm,
  onClose,
}: {
  amountPaise: number;
  write: WriteStatus;
  onConfirm(): void;
  onClose(): void;
}): ReactElement => {
  const {t} = useTranslation();
  const result = useUncachedQuery(walletApi.previewWithdrawal(amountPaise));
  const {children, autoTopup} = useParentOverview();
  const payday = findNextPayday(
    children.flatMap(child => child.allowance ?? []),
  );
  const shortfallPaise =
    (payday?.amountPaise ?? 0) + amountPaise - useAccount().balancePaise;
  return (
    <Sheet
      title={t('withdrawal.confirmTitle', {amountPaise})}
      onClose={onClose}
      footer={
        <SubmitButton
          write={write}
          label={t('withdrawal.confirm')}
          isDisabled={!result.data}
          onPress={onConfirm}
        />
      }>
      {payday && shortfallPaise > 0 && !isInProgress(write) && (
        <Notice
          tone="warning"
          message={t('withdrawal.paydayShort', {
            dueOn: payday.dueOn,
            shortfallPaise,
          })}
        />
      )}
      {autoTopup && <Notice message={t('withdrawal.pausesAutoTopup')} />}
      <View>
        {result.data ? (
          result.data.parts.map((part, index) => (
            <WithdrawalPartRow key={index} part={part} />
          ))
        ) : (
          <QueryPlaceholder result={result} />
        )}
      </View>
    </Sheet>
  );
};

const WithdrawScreen = (): ReactElement => {
  const {t} = useTranslation();
  const {balancePaise} = useAccount();
  const write = useMoneyWrite('withdrawal');
  const {isOpen, openSheet, closeSheet} = useDisclosure();
  const [withdrawnPaise, setWithdrawnPaise] = useState<number>();
  const {control, handleSubmit, watch} = useZodForm(
    amountFormSchema,
    {amountPaise: ''},
    {onEdit: write.clearError},
  );
  const amountPaise = getTypedPaise(watch('amountPaise'));
  const isOverBalance = amountPaise > balancePaise && !isInProgress(write);
  if (withdrawnPaise) {
    return (
      <ResultView
        title={t('withdrawal.done', {amountPaise: withdrawnPaise})}
        message={t('withdrawal.doneMessage')}
      />
    );
  }
  return (
    <Screen
      footer={
        !isOpen && (
          <SubmitButton
            write={write}
            label={t('actions.continue')}
            isDisabled={isOverBalance}
            onPress={handleSubmit(openSheet)}
          />
        )
      }>
      <AmountCard
        control={control}
        name="amountPaise"
        image={<IconCircle icon="bank-transfer-out" size={56} />}
        title={t('wallet.holds', {balancePaise})}
        hint={t('withdrawal.explained')}
        liveError={
          isOverBalance ? describeAvailableLimit(balancePaise) : undefined
        }
        presetsPaise={[balancePaise]}
      />
      {isOpen && (
        <WithdrawalSheet
          amountPaise={amountPaise}
          write={write}
          onClose={closeSheet}
          onConfirm={() =>
            write.sendWrite(
              walletApi.createWithdrawal(amountPaise),
              amountPaise,
              () => setWithdrawnPaise(amountPaise),
            )
          }
        />
      )}
    </Screen>
  );
};

export default WithdrawScreen;
