import {
  MAX_TOPUP_PAISE,
  MAX_WALLET_PAISE,
  MIN_TOPUP_PAISE,
  MINUTE_MS,
  newTopupSchema,
  rupeesTextSchema,
  SECOND_MS,
} from '@potli/common';
import {useState, type PropsWithChildren, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {AmountCard} from '../../components/AmountCard';
import {Button} from '../../components/Button';
import {RowCard} from '../../components/Card';
import {IconCircle} from '../../components/Icon';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {dismissSheets} from '../../components/Sheet';
import {SubmitButton} from '../../components/WriteButton';
import {getAmountText, getTypedPaise} from '../../forms/amountText';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useQuery} from '../../hooks/useQuery';
import {useServerTime} from '../../hooks/useServerTime';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {walletApi} from '../../services/api/wallet';
import {useTrackedWrites} from '../../state/pendingWrites';
import {useAccount, useParentOverview} from '../../state/session';
import {useSetToast} from '../../state/toast';
import {AutoTopupRow} from './AutoTopupStatus';
import {PaymentCardSheet, type PaymentSource} from './PaymentCardSheet';
import {getTopupPaise} from './useWalletShortfall';

const PRESETS_PAISE = [200_00, 500_00, 1_000_00, 2_000_00];
const PENDING_BLOCK_MS = 10 * MINUTE_MS;

const formSchema = z.object({
  amountPaise: rupeesTextSchema.pipe(newTopupSchema.shape.amountPaise),
});

/** `ignoredKeys` are the pending top-ups that the parent has chosen not to wait for. */
const AddMoneyForm = ({
  navigation,
  route: {params},
  ignoredKeys,
  children,
}: PropsWithChildren<
  ScreenProps<'AddMoney'> & {ignoredKeys: string[]}
>): ReactElement => {
  const {t} = useTranslation();
  const {balancePaise} = useAccount();
  const write = useMoneyWrite('topup', '', undefined, ignoredKeys);
  const methods = useQuery(walletApi.listPaymentMethods()).data?.items ?? [];
  const setToast = useSetToast();
  const [chargePaise, setChargePaise] = useState<number>();
  const {control, handleSubmit, watch} = useZodForm(formSchema, {
    amountPaise: getAmountText(params && getTopupPaise(params.shortfallPaise)),
  });
  const capacityPaise = Math.max(
    MAX_WALLET_PAISE - balancePaise - useParentOverview().pendingTopupPaise,
    0,
  );
  const isOverCapacity =
    getTypedPaise(watch('amountPaise')) > capacityPaise && !isInProgress(write);

  const openCardSheet = handleSubmit(({amountPaise}) => {
    if (!isOverCapacity) {
      write.clearError();
      setChargePaise(amountPaise);
    }
  });

  const payByCard = (
    amountPaise: number,
    source: PaymentSource,
  ): Promise<void> =>
    write.sendWrite(
      walletApi.createTopup({amountPaise, ...source}),
      amountPaise,
      async ({id}) => {
        await dismissSheets();
        setToast({id, title: t('wallet.added', {amountPaise})});
        setChargePaise(undefined);
        if (params?.isForSkippedRuns) {
          navigation.replace('SkippedRuns');
        } else {
          navigation.goBack();
        }
      },
    );

  return (
    <Screen
      footer={
        chargePaise === undefined && (
          <SubmitButton
            write={write}
            label={t('wallet.continue')}
            onPress={openCardSheet}
          />
        )
      }>
      {children}
      <AmountCard
        control={control}
        name="amountPaise"
        image={<IconCircle icon="wallet" size={56} />}
        title={t('wallet.holds', {balancePaise})}
        hint={t('wallet.range', {
          minimumPaise: MIN_TOPUP_PAISE,
          maximumPaise: MAX_TOPUP_PAISE,
        })}
        liveError={
          isOverCapacity
            ? t('wallet.overCapacity', {
                maximumPaise: MAX_WALLET_PAISE,
                capacityPaise,
              })
            : undefined
        }
        presetsPaise={PRESETS_PAISE}
      />
      {methods.length > 0 && (
        <RowCard>
          <AutoTopupRow />
        </RowCard>
      )}
      {chargePaise !== undefined && (
        <PaymentCardSheet
          amountPaise={chargePaise}
          methods={methods}
          write={write}
          onPay={source => payByCard(chargePaise, source)}
          onClose={() => setChargePaise(undefined)}
        />
      )}
    </Screen>
  );
};

const AddMoneyScreen = (screenProps: ScreenProps<'AddMoney'>): ReactElement => {
  const {t} = useTranslation();
  const nowMs = useServerTime(10 * SECOND_MS).getTime();
  const [ignoredKeys, setIgnoredKeys] = useState<string[]>([]);
  const stalledWrite = useTrackedWrites().find(
    ({kind, key, startedAtMs = 0}) =>
      kind === 'topup' &&
      !ignoredKeys.includes(key) &&
      nowMs - startedAtMs >= PENDING_BLOCK_MS,
  );
  return (
    <AddMoneyForm
      key={ignoredKeys.length}
      ignoredKeys={ignoredKeys}
      {...screenProps}>
      {stalledWrite && (
        <Notice
          tone="warning"
          message={t('wallet.stalled', {
            amountPaise: stalledWrite.amountPaise,
          })}>
          <Button
            variant="secondary"
            isCompact
            label={t('wallet.payAgain')}
            onPress={() => setIgnoredKeys([...ignoredKeys, stalledWrite.key])}
          />
        </Notice>
      )}
    </AddMoneyForm>
  );
};

export default AddMoneyScreen;
