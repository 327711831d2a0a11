import {
  getProgressPercent,
  getRemainingPaise,
  type SavingsJar,
} from '@potli/common';
import {StackActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {AmountField} from '../../components/AmountField';
import {Card, RowCard} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Notice} from '../../components/Notice';
import {Screen} from '../../components/Screen';
import {SubmitButton} from '../../components/WriteButton';
import {amountTextSchema, getTypedPaise} from '../../forms/amountText';
import {isInProgress} from '../../hooks/useAsyncAction';
import {useLiveRefusal} from '../../hooks/useLiveRefusal';
import {useMoneyWrite} from '../../hooks/useMoneyWrite';
import {useScreenTitle} from '../../hooks/useScreenTitle';
import {useZodForm} from '../../hooks/useZodForm';
import {describeForecast} from '../../presentation/descriptions';
import type {ScreenProps} from '../../routes/types';
import {savingsApi, type JarDirection} from '../../services/api/savings';
import {useChild} from '../../state/session';
import {JarLoader} from './JarLoader';
import {JarRing} from './JarRow';
import {describeMoveEffect} from './savingAdvice';

const PRESETS_PAISE = [10_00, 50_00, 100_00];
const formSchema = z.object({amountPaise: amountTextSchema});

const JarMoveForm = ({
  jar,
  childUserId,
  direction,
}: {
  jar: SavingsJar;
  childUserId: string;
  direction: JarDirection;
}): ReactElement => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {account} = useChild(childUserId);
  const write = useMoneyWrite('jar_move', jar.id, childUserId);
  const {control, handleSubmit, watch} = useZodForm(formSchema, {
    amountPaise: '',
  });
  const isDeposit = direction === 'deposit';
  useScreenTitle(t(`jarDirections.${direction}.title`));

  const availablePaise = isDeposit ? account.balancePaise : jar.balancePaise;
  const presetsPaise = [
    ...PRESETS_PAISE,
    isDeposit ? getRemainingPaise(jar) : jar.balancePaise,
  ].filter(preset => preset <= availablePaise);
  const typedPaise = getTypedPaise(watch('amountPaise'));
  const isSpendingGoal = !isDeposit && getProgressPercent(jar) === 100;

  const isOverBalance = typedPaise > availablePaise && !isInProgress(write);
  useLiveRefusal(write, isOverBalance);

  function leaveScreen(changedJar: SavingsJar): void {
    if (isSpendingGoal && getRemainingPaise(changedJar) > 0) {
      navigation.dispatch(
        StackActions.replace('JarForm', {childUserId, jar: changedJar}),
      );
    } else {
      navigation.goBack();
    }
  }
  const submitForm = handleSubmit(async ({amountPaise}) => {
    if (!isOverBalance) {
      await write.sendWrite(
        savingsApi.moveMoney(jar.id, direction, amountPaise),
        amountPaise,
        leaveScreen,
      );
    }
  });

  // In the footer, the effect on the goal stays visible above the keyboard.
  const footer = (
    <>
      {typedPaise > 0 &&
        typedPaise <= availablePaise &&
        !isInProgress(write) && (
          <Notice
            tone={isDeposit || isSpendingGoal ? 'positive' : 'warning'}
            icon="calendar-clock"
            message={describeMoveEffect(
              jar,
              isDeposit ? typedPaise : -typedPaise,
            )}
          />
        )}
      <SubmitButton
        write={write}
        label={t(`jarDirections.${direction}.submit`)}
        onPress={submitForm}
      />
    </>
  );
  return (
    <Screen footer={footer}>
      <RowCard>
        <ListRow
          leading={<JarRing jar={jar} size={48} />}
          title={jar.goalName}
          subtitle={describeForecast(jar)}
        />
      </RowCard>
      <Card>
        <AmountField
          control={control}
          name="amountPaise"
          label={t('fields.amount')}
          hint={t(`jarDirections.${direction}.available`, {availablePaise})}
          liveError={
            isOverBalance ? t('savings.tooMuch', {availablePaise}) : undefined
          }
          isLarge
          presetsPaise={presetsPaise}
        />
      </Card>
    </Screen>
  );
};

const JarMoveScreen = ({
  route: {params},
}: ScreenProps<'JarMove'>): ReactElement => (
  <JarLoader {...params}>
    {jar => <JarMoveForm jar={jar} {...params} />}
  </JarLoader>
);

export default JarMoveScreen;
