import {
  autoTopupChangeSchema,
  type AutoTopupState,
  divideToStep,
  MAX_TOPUP_PAISE,
  type PaymentMethod,
  rupeesTextSchema,
} from '@potli/common';
import {useNavigation} from '@react-navigation/native';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AmountField} from '../../components/AmountField';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChoiceControls';
import {EmptyState} from '../../components/EmptyState';
import {FormScreen} from '../../components/FormScreen';
import {Notice} from '../../components/Notice';
import {PlaceholderScreen} from '../../components/QueryPlaceholder';
import {Screen} from '../../components/Screen';
import {FieldGroup} from '../../components/TextField';
import {MoneyActionButton, SubmitButton} from '../../components/WriteButton';
import {getAmountText, getTypedPaise} from '../../forms/amountText';
import {useQuery} from '../../hooks/useQuery';
import {useWrite} from '../../hooks/useWrite';
import {useZodForm} from '../../hooks/useZodForm';
import type {ScreenProps} from '../../routes/types';
import {walletApi} from '../../services/api/wallet';
import {useParentOverview, useUser} from '../../state/session';
import {CvvField, describeCard} from './CardFields';

const formSchema = autoTopupChangeSchema.extend({
  amountPaise: rupeesTextSchema.pipe(autoTopupChangeSchema.shape.amountPaise),
});

const TurnOffButton = (): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const write = useWrite();
  return (
    <SubmitButton
      write={write}
      variant="danger"
      label={t('autoTopup.turnOff')}
      onPress={() =>
        write.sendWrite(walletApi.deleteAutoTopup(), () => navigation.goBack())
      }
    />
  );
};

const AutoTopupForm = ({
  state: {autoTopup, weeklyNeedPaise},
  methods,
  children,
}: PropsWithChildren<{
  state: AutoTopupState;
  methods: PaymentMethod[];
}>): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const write = useWrite({isMoneyAction: true});
  const presetsPaise = [1, 2, 4].map(weekCount =>
    Math.min(
      divideToStep(weeklyNeedPaise * weekCount, 1, 100_00, 'up'),
      MAX_TOPUP_PAISE,
    ),
  );
  const {control, handleSubmit, watch, changeValues} = useZodForm(formSchema, {
    paymentMethodId: (
      methods.find(({id}) => id === autoTopup?.paymentMethodId) ?? methods[0]
    )?.id,
    amountPaise: getAmountText(autoTopup?.amountPaise ?? presetsPaise[1]),
    cvv: '',
  });
  const amountPaise = getTypedPaise(watch('amountPaise'));
  return (
    <FormScreen
      write={write}
      submitLabel={t(autoTopup ? 'actions.save' : 'autoTopup.turnOn')}
      onSubmit={handleSubmit(change =>
        write.sendWrite(walletApi.saveAutoTopup(change), () =>
          navigation.goBack(),
        ),
      )}>
      {children}
      <Notice message={t('autoTopup.explained')} />
      <Card>
        <AmountField
          control={control}
          name="amountPaise"
          label={t('autoTopup.amount')}
          hint={t('autoTopup.need', {weeklyNeedPaise})}
          presetsPaise={presetsPaise}
          isLarge
        />
        {amountPaise > 0 && amountPaise < weeklyNeedPaise && (
          <Notice tone="warning" message={t('autoTopup.tooSmall')} />
        )}
      </Card>
      <Card>
        <FieldGroup label={t('savedCards.title')}>
          <ChipGroup
            label={t('savedCards.title')}
            choices={methods.map(method => ({
              value: method.id,
              label: describeCard(method),
            }))}
            value={watch('paymentMethodId')}
            onChange={paymentMethodId => changeValues({paymentMethodId})}
          />
        </FieldGroup>
        <CvvField control={control} name="cvv" />
      </Card>
      {autoTopup && <TurnOffButton />}
    </FormScreen>
  );
};

const AutoTopupFormScreen = ({
  navigation,
}: ScreenProps<'AutoTopupForm'>): ReactElement => {
  const {t} = useTranslation();
  const userId = useUser().id;
  const {parents, autoTopup} = useParentOverview();
  const stateResult = useQuery(walletApi.getAutoTopup());
  const methodsResult = useQuery(walletApi.listPaymentMethods());
  if (!stateResult.data || !methodsResult.data) {
    return (
      <PlaceholderScreen
        result={stateResult.data ? methodsResult : stateResult}
      />
    );
  }
  const methods = methodsResult.data.items;
  const otherPayer = parents.find(
    ({id}) => id === autoTopup?.userId && id !== userId,
  );
  const otherPayerNotice = otherPayer && (
    <Notice
      message={t('autoTopup.paidByOther', {
        amountPaise: autoTopup?.amountPaise,
        name: otherPayer.displayName,
      })}
    />
  );
  return methods.length > 0 ? (
    <AutoTopupForm state={{...stateResult.data, autoTopup}} methods={methods}>
      {otherPayerNotice}
    </AutoTopupForm>
  ) : (
    <Screen>
      {otherPayerNotice}
      <Card>
        <EmptyState
          icon="credit-card-plus"
          title={t('autoTopup.needsCard')}
          message={t('savedCards.empty')}>
          <MoneyActionButton
            label={t('titles.AddMoney')}
            onPress={() => navigation.navigate('AddMoney')}
          />
        </EmptyState>
      </Card>
      {autoTopup && <TurnOffButton />}
    </Screen>
  );
};

export default AutoTopupFormScreen;
