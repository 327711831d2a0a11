import {
  formatRupees,
  MAX_TOPUP_PAISE,
  MAX_WALLET_PAISE,
  MIN_TOPUP_PAISE,
  newTopupSchema,
  rupeesTextSchema,
} from '@potli/common';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {AmountField} from '../../components/AmountField';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/WriteButton';
import {getAmountText, getTypedPaise} from '../../forms/amountText';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {transferApi} from '../../services/api/transfers';
import {useAccount, useParentOverview} from '../../state/session';
import {useSetToast} from '../../state/toast';
import {PaymentCardSheet} from './PaymentCardSheet';
import {getTopupPaise} from './useWalletShortfall';

const PRESETS_PAISE = [200_00, 500_00, 1_000_00, 2_000_00];
const formSchema = z.object({
  amountPaise: rupeesTextSchema.pipe(newTopupSchema.shape.amountPaise),
});

const AddMoneyScreen = ({
  navigation,
  route,
}: ScreenProps<'AddMoney'>): ReactElement => {
  const {t} = useTranslation();
  const {balancePaise} = useAccount();
  const write = useMoneyWrite('topup');
  const setToast = useSetToast();
  const [chargePaise, setChargePaise] = useState<number>();
  const {control, handleSubmit, watch} = useZodForm(formSchema, {
    amountPaise: getAmountText(
      route.params && getTopupPaise(route.params.shortfallPaise),
    ),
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
      <Card>
        <AmountField
          control={control}
          name="amountPaise"
          label={t('fields.amount')}
          hint={t('wallet.range', {
            minimumPaise: MIN_TOPUP_PAISE,
            maximumPaise: MAX_TOPUP_PAISE,
          })}
          isLarge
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
      </Card>
      <Card>
        <DetailRow
          label={t('wallet.current')}
          value={formatRupees(balancePaise)}
          isBold
        />
      </Card>
      {chargePaise !== undefined && (
        <PaymentCardSheet
          amountPaise={chargePaise}
          write={write}
          onPay={card =>
            write.sendWrite(
              transferApi.createTopup({amountPaise: chargePaise, card}),
              chargePaise,
              ({id}) => {
                setToast({
                  id,
                  title: t('wallet.added', {amountPaise: chargePaise}),
                });
                setChargePaise(undefined);
                navigation.goBack();
              },
            )
          }
          onClose={() => setChargePaise(undefined)}
        />
      )}
    </Screen>
  );
};

export default AddMoneyScreen;
